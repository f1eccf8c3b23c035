from django.urls import path

from apps.media import views

urlpatterns = [
    path("media", views.MediaUploadView.as_view()),
    path("media/<uuid:id>", views.MediaDetailView.as_view()),
    path("media/<uuid:id>/retry", views.MediaRetryView.as_view()),
    path("media/<uuid:id>/file", views.MediaFileView.as_view()),
    path("media/<uuid:id>/thumbnail", views.MediaThumbnailView.as_view()),
]
