from django.urls import path

from apps.tags import views

urlpatterns = [path("tags", views.TagListView.as_view()), path("tags/<uuid:id>", views.TagView.as_view())]
