from django.urls import path

from apps.tags import views

urlpatterns = [path("tags", views.TagListView.as_view())]
