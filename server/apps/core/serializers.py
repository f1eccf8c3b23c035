from collections.abc import Callable
from datetime import UTC, datetime
from functools import cache
from operator import attrgetter
from typing import Any

from rest_framework import serializers

from apps.core.text import collapse_whitespace, sanitize_text


@cache
def get_shared_serializer(serializer_class: type[serializers.Serializer]) -> serializers.Serializer:
    """Return an instance without data or context. Each new one would copy all of its fields."""
    return serializer_class()


def validate_input(serializer_class: type[serializers.Serializer], data: Any) -> dict[str, Any]:
    """Return the validated values of `data`, keyed by each field's `source`, or raise a 400."""
    return dict(get_shared_serializer(serializer_class).run_validation(data))


def serialize_entity(serializer_class: type[serializers.Serializer], instance: Any) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).to_representation(instance)


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class TimestampField(serializers.DateTimeField):
    """UTC with exactly three decimals, so that timestamps also sort as strings."""

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


@cache
def build_field_readers(
    serializer_class: type[serializers.Serializer],
) -> list[tuple[str, Callable[[Any], Any], Callable[[Any], Any]]]:
    """Return each field's name, the function that reads its value, and the function that formats it."""
    return [
        (
            name,
            attrgetter(str(field.source)) if field.source != "*" else lambda row: row,
            field.to_representation,
        )
        for name, field in get_shared_serializer(serializer_class).fields.items()
    ]


class EntitySerializer(serializers.Serializer):
    # For output that reads plain attributes and takes no context. DRF would copy the fields for each
    # instance and inspect each value. (A docstring here would describe every subclass in the schema.)

    def to_representation(self, instance: Any) -> dict[str, Any]:
        return {
            name: None if (value := read_value(instance)) is None else format_value(value)
            for name, read_value, format_value in build_field_readers(type(self))
        }


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return collapse_whitespace(super().to_internal_value(data))


class ExternalTextField(serializers.CharField):
    """Text from outside that is never refused: characters that PostgreSQL cannot store are replaced."""

    def __init__(self, **kwargs: Any):
        super().__init__(required=False, default="", allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return "" if data is serializers.empty else sanitize_text(data).strip()


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
