from collections.abc import Callable
from typing import Any, NamedTuple

from rest_framework import serializers


class EventDataSerializer(serializers.Serializer):
    studioId = serializers.UUIDField(source="studio_id")


class EventHandler(NamedTuple):
    """`handle_event` takes the validated fields of `serializer_class` as keyword arguments."""

    serializer_class: type[EventDataSerializer]
    handle_event: Callable[..., Any]
