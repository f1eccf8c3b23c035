from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.db import close_old_connections
from django.http import HttpRequest, HttpResponseBase


class SynchronousChainHandler(ASGIHandler):
    """Run the middleware, the view and the rendering in one call to the request's thread.

    Every view is synchronous, and Django's handler would switch threads for each middleware hook.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)

    def get_response(self, request: HttpRequest) -> HttpResponseBase:
        try:
            return super().get_response(request)
        finally:
            # Return the connection to the pool now, or a slow download would hold it until its last byte.
            close_old_connections()
