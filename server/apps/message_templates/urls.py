from django.urls import path

from apps.message_templates.views import quick_replies, templates

urlpatterns = [
    path("templates", templates.TemplateListView.as_view()),
    path("templates/<uuid:id>", templates.TemplateView.as_view()),
    path("quick-replies", quick_replies.QuickReplyListView.as_view()),
    path("quick-replies/<uuid:id>", quick_replies.QuickReplyView.as_view()),
]
