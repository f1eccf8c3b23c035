from typing import Any
from uuid import UUID

from django.db import connection
from django.http import HttpResponseBase
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.access import MemberView
from apps.core.models import get_or_raise
from apps.core.serializers import validate_input
from apps.core.views import PublicView
from apps.media.attachments import retry_download
from apps.media.models import Media
from apps.media.serializers import MediaSerializer, SignatureQuerySerializer, UploadSerializer
from apps.media.signed_urls import verify_signature
from apps.media.streaming import build_file_response
from apps.media.thumbnails import THUMBNAIL_MIME_TYPE
from apps.media.uploads import create_upload


class MediaUploadView(MemberView):
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="uploadMedia", request=UploadSerializer, responses={201: MediaSerializer})
    def post(self, request: Request) -> Response:
        """Store an image of up to 5 MB, a video of up to 16 MB or a document of up to 100 MB."""
        media = create_upload(studio_id=self.studio_id, **validate_input(UploadSerializer, request.data))
        return Response(MediaSerializer(media).data, status=201)


class MediaDetailView(MemberView):
    @extend_schema(operation_id="getMedia", responses=MediaSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """Return the media with URLs that are valid for at least an hour."""
        return Response(MediaSerializer(Media.get_in_studio(self.studio_id, id)).data)


class MediaRetryView(MemberView):
    @extend_schema(operation_id="retryMediaDownload", request=None, responses=MediaSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        return Response(MediaSerializer(retry_download(studio_id=self.studio_id, media_id=id)).data)


class MediaFileView(PublicView):
    variant = "file"

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # Image loaders and players send an Accept header without JSON, which DRF answers with 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getMediaFile",
        parameters=[SignatureQuerySerializer],
        responses={(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> HttpResponseBase:
        """The signature authorizes the request. One byte range may be requested."""
        query = validate_input(SignatureQuerySerializer, request.query_params)
        remaining_seconds = verify_signature(id, self.variant, query["signature"])
        media = get_or_raise(Media.objects.all(), id)
        # Django would return the connection to the pool only after a slow client has read the whole file.
        connection.close()
        response = build_file_response(
            getattr(media, self.variant),
            mime_type=media.mime_type if self.variant == "file" else THUMBNAIL_MIME_TYPE,
            file_name=media.file_name if self.variant == "file" else "thumbnail.webp",
            range_header=request.headers.get("Range", ""),
            has_body=request.method == "GET",
        )
        patch_cache_control(response, private=True, max_age=remaining_seconds, immutable=True)
        return response


@extend_schema_view(get=extend_schema(operation_id="getMediaThumbnail"))
class MediaThumbnailView(MediaFileView):
    variant = "thumbnail"
