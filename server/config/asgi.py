import gc
import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These modules import models, so they load after Django is set up.
from apps.core.body_limit import BodyLimitMiddleware  # noqa: E402
from apps.core.http_handler import SynchronousChainHandler  # noqa: E402
from apps.media.body_limit import get_body_limit  # noqa: E402
from apps.realtime.consumers import StudioConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(SynchronousChainHandler(), get_body_limit),
        "websocket": URLRouter([path("ws", StudioConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)

# A full garbage collection stalls a process with 1,000 sockets for 300 ms, and the default threshold of 700
# would start one every 15 s under load. Frozen objects, here the imported modules, are never scanned.
gc.freeze()
gc.set_threshold(10_000)
