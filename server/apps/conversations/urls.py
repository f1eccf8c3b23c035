from django.urls import path

from apps.conversations.views import conversations, messages

urlpatterns = [
    path("conversations", conversations.ConversationListView.as_view()),
    path("conversations/counts", conversations.ConversationCountsView.as_view()),
    path("conversations/changes", conversations.ConversationChangesView.as_view()),
    path("conversations/bulk", conversations.ConversationBulkView.as_view()),
    path("conversations/<uuid:id>", conversations.ConversationView.as_view()),
    path("conversations/<uuid:id>/messages", messages.MessageListView.as_view()),
    path("messages/<uuid:id>/retry", messages.MessageRetryView.as_view()),
]
