from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.db import close_old_connections
from django.http import HttpRequest, HttpResponseBase

# More than the database pool has connections, so that a request waits there, with the pool's timeout.
THREAD_COUNT = 40

request_executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="request")


class SynchronousChainHandler(ASGIHandler):
    """Run the middleware, the view and the rendering in one call to a pooled thread.

    Every view is synchronous. Django's handler would switch threads for each middleware hook, and start a
    thread for each request, which then builds its own database and Celery clients.
    """

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Without Django's ThreadSensitiveContext, which is what starts that thread.
        await self.handle(scope, receive, send)

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response, thread_sensitive=False, executor=request_executor)(
            request
        )

    def get_response(self, request: HttpRequest) -> HttpResponseBase:
        try:
            return super().get_response(request)
        finally:
            # Return the connection to the pool now, or a slow download would hold it until its last byte.
            close_old_connections()
