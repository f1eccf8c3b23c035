from django.urls import path

from apps.notifications.views import DeviceView

urlpatterns = [path("devices", DeviceView.as_view())]
