import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules import models, so they load after get_asgi_application has set Django up.
from apps.core.body_limit import BodyLimitMiddleware  # noqa: E402
from apps.media.body_limit import get_body_limit  # noqa: E402
from apps.realtime.consumers import StudioConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application, get_body_limit),
        "websocket": URLRouter([path("ws", StudioConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
