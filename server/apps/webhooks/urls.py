from django.urls import path

from apps.webhooks.views import GatewayWebhookView

urlpatterns = [path("webhooks/gateway", GatewayWebhookView.as_view())]
