from django.urls import path

from apps.message_templates import views

urlpatterns = [
    path("templates", views.TemplateListView.as_view()),
    path("templates/<uuid:id>", views.TemplateView.as_view()),
    path("quick-replies", views.QuickReplyListView.as_view()),
    path("quick-replies/<uuid:id>", views.QuickReplyView.as_view()),
]
