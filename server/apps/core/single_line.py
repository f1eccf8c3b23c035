from typing import Any

from rest_framework import serializers


def collapse_whitespace(text: str) -> str:
    """Trim `text` and replace each run of whitespace, line breaks included, with one space."""
    return " ".join(text.split())


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return collapse_whitespace(super().to_internal_value(data))
