from django.urls import path

from apps.notes import views

urlpatterns = [
    path("conversations/<uuid:id>/notes", views.NoteListView.as_view()),
    path("notes/<uuid:id>", views.NoteView.as_view()),
]
