from django.urls import path

from apps.metrics import views

urlpatterns = [path("home/metrics", views.HomeMetricsView.as_view())]
