from rest_framework import serializers


class MediaSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    mimeType = serializers.CharField(source="mime_type")
    fileName = serializers.CharField(source="file_name")
    sizeBytes = serializers.IntegerField(source="size_bytes")
