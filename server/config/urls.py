from django.urls import include, path

# Django tries the patterns in order, so the most frequent request is first.
urlpatterns = [
    path("", include("apps.webhooks.urls")),
    path("", include("apps.core.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.conversations.urls")),
    path("", include("apps.tags.urls")),
    path("", include("apps.notes.urls")),
    path("", include("apps.contacts.urls")),
    path("", include("apps.media.urls")),
    path("", include("apps.message_templates.urls")),
    path("", include("apps.payments.urls")),
    path("", include("apps.assistant.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.metrics.urls")),
]

handler400 = "apps.core.views.respond_bad_request"
handler404 = "apps.core.views.respond_not_found"
handler500 = "apps.core.views.respond_server_error"
