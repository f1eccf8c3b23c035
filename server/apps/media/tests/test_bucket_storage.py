import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from apps.media.models import Media
from apps.media.tests.helpers import read_body, request_url, upload_file
from testing.gateway import AnyUri


class BucketStub:
    """The PutObject, HeadObject, GetObject and DeleteObject operations of S3, on a local HTTP server."""

    def __init__(self):
        self.objects = {}
        self.requested_ranges = []

    def handle_request(self, request):
        if request.method == "PUT":
            self.objects[request.path] = request.get_data()
            return Response()
        if request.method == "DELETE":
            del self.objects[request.path]
            return Response(status=204)
        if request.path not in self.objects:
            return Response("<Error><Code>NoSuchKey</Code></Error>", 404)
        if request.method == "GET":
            self.requested_ranges.append(request.headers.get("Range"))
        content = self.objects[request.path]
        return Response(content).make_conditional(request, accept_ranges=True, complete_length=len(content))


@pytest.fixture
def bucket(settings):
    stub = BucketStub()
    with HTTPServer(host="127.0.0.1") as server:
        server.expect_request(AnyUri()).respond_with_handler(stub.handle_request)
        options = {
            "bucket_name": "foyer",
            "endpoint_url": server.url_for(""),
            "region_name": "local",
            "access_key": "test",
            "secret_key": "test",
        }
        backend = "apps.media.storage.bucket.BucketStorage"
        settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": options}}
        yield stub


def test_range_request_reads_only_that_range_from_the_bucket(bucket, agent_api):
    media = upload_file(agent_api, b"0123456789").json()

    assert read_body(request_url(media["url"], Range="bytes=2-4")) == b"234"
    assert bucket.requested_ranges == ["bytes=2-4"]


def test_deleting_the_row_deletes_the_object(bucket, agent_api):
    upload_file(agent_api, b"0123456789")
    assert list(bucket.objects.values()) == [b"0123456789"]

    Media.objects.all().delete()

    assert bucket.objects == {}
