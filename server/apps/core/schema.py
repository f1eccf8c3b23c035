from functools import cache
from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from apps.core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Add the error body to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_reference = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["default"] = {
                "description": "An error, identified by `code`.",
                "content": {"application/json": {"schema": error_reference}},
            }
        return operation


@cache
def build_page_serializer(item_serializer: type[serializers.Serializer]) -> type[serializers.Serializer]:
    """Return the schema of a `{results, nextCursor}` response."""
    name = item_serializer.__name__.removesuffix("Serializer")
    fields = {"results": item_serializer(many=True), "nextCursor": serializers.CharField(allow_null=True)}
    return type(f"{name}PageSerializer", (serializers.Serializer,), fields)
