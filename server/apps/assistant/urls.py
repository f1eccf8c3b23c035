from django.urls import path

from apps.assistant.views import control, learnings

urlpatterns = [
    path("assistant/settings", control.AssistantSettingsView.as_view()),
    path("conversations/<uuid:id>/pause", control.PauseAssistantView.as_view()),
    path("conversations/<uuid:id>/resume", control.ResumeAssistantView.as_view()),
    path("conversations/<uuid:id>/ask-assistant", control.AskAssistantView.as_view()),
    path("conversations/<uuid:id>/assistant-activity", control.AssistantActivityView.as_view()),
    path("learnings", learnings.LearningListView.as_view()),
    path("learnings/counts", learnings.LearningCountsView.as_view()),
    path("learnings/<uuid:id>/approve", learnings.ApproveLearningView.as_view()),
    path("learnings/<uuid:id>/reject", learnings.RejectLearningView.as_view()),
    path("learnings/<uuid:id>/reopen", learnings.ReopenLearningView.as_view()),
]
