from rest_framework import serializers

from apps.media.limits import MAX_UPLOAD_BYTES
from apps.media.models import Media
from apps.media.signed_urls import build_media_url


class MediaSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(Media.Kind.choices)
    status = serializers.ChoiceField(Media.Status.choices)
    mimeType = serializers.CharField(source="mime_type")
    fileName = serializers.CharField(source="file_name")
    sizeBytes = serializers.IntegerField(source="size_bytes")
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    url = serializers.SerializerMethodField()
    thumbnailUrl = serializers.SerializerMethodField(method_name="get_thumbnail_url")

    def get_url(self, media: Media) -> str | None:
        return build_media_url(media)

    def get_thumbnail_url(self, media: Media) -> str | None:
        return build_media_url(media, "thumbnail")


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField()
    kind = serializers.ChoiceField(
        list(MAX_UPLOAD_BYTES), default=None, help_text="By default, derived from the file's content type."
    )
    fileName = serializers.CharField(
        allow_blank=True,
        default="",
        source="file_name",
        help_text="Replaces the name of the file part, which React Native percent-encodes.",
    )


class SignatureQuerySerializer(serializers.Serializer):
    signature = serializers.CharField()
