import json
from collections import defaultdict
from uuid import uuid4

import pytest
from pytest_httpserver import URIPattern
from werkzeug import Response


class AnyUri(URIPattern):
    def match(self, uri):
        return True


class GatewayStub:
    """A local HTTP server that records requests and answers them as the gateway does on success."""

    def __init__(self):
        self.requests = defaultdict(list)
        self.responders = defaultdict(list)

    def queue_response(self, path, status, body=None, headers=None):
        """Answer the next request to `path` with this response. `body` is bytes or a JSON value."""
        content = body if isinstance(body, bytes) else json.dumps(body or {})
        self.responders[path].append(lambda request: Response(content, status, headers))

    def get_bodies(self, path):
        return [request.get_json() for request in self.requests[path]]

    def get_idempotency_keys(self, path):
        return [request.headers["Idempotency-Key"] for request in self.requests[path]]

    def handle_request(self, request):
        self.requests[request.path].append(request)
        if self.responders[request.path]:
            return self.responders[request.path].pop(0)(request)
        reference = str(uuid4())
        bodies = {
            "/messages": {"externalId": reference},
            "/templates": {},
            "/payment-links": {"providerLinkId": reference, "url": f"https://pay.example/{reference}"},
            "/notifications": {"invalidTokens": []},
        }
        return Response(json.dumps(bodies.get(request.path, {})), 200 if request.path in bodies else 404)


@pytest.fixture(autouse=True)
def gateway(httpserver, settings):
    stub = GatewayStub()
    httpserver.expect_request(AnyUri()).respond_with_handler(stub.handle_request)
    settings.GATEWAY_URL = httpserver.url_for("").rstrip("/")
    return stub
