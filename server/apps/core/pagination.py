"""Keyset pagination by row comparison. DRF's CursorPagination keys on the first ordering field only."""

from collections.abc import Iterable, Sequence
from typing import Any

from django.core import signing
from django.db.models import F, Field, Func, Model, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from rest_framework import serializers

from apps.core.errors import ApiError

MAX_PAGE_SIZE = 100


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False, allow_blank=True, default="")
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=30)


def serialize_list(serializer_class: type[serializers.Serializer], rows: Iterable[Any]) -> dict[str, Any]:
    """Return a complete, unpaged list in the same shape as a page."""
    return {"results": serializer_class(rows, many=True).data, "nextCursor": None}


def serialize_page(
    serializer_class: type[serializers.Serializer],
    queryset: QuerySet[Any],
    *,
    sort_fields: Sequence[str],
    cursor: str,
    limit: int,
    is_descending: bool = True,
) -> dict[str, Any]:
    """Return the `limit` rows after `cursor`. `sort_fields` are non-null columns, unique together."""
    fields = [queryset.model._meta.get_field(name) for name in sort_fields]
    signer = signing.Signer(salt=f"cursor:{queryset.model._meta.label}:{','.join(sort_fields)}")
    if cursor:
        comparison = LessThan if is_descending else GreaterThan
        columns = build_row(F(name) for name in sort_fields)
        queryset = queryset.filter(comparison(columns, build_row(decode_cursor(signer, fields, cursor))))

    ordering = [f"-{name}" if is_descending else name for name in sort_fields]
    rows = list(queryset.order_by(*ordering)[: limit + 1])
    next_cursor = encode_cursor(signer, fields, rows[limit - 1]) if len(rows) > limit else None
    return {"results": serializer_class(rows[:limit], many=True).data, "nextCursor": next_cursor}


def build_row(expressions: Iterable[Any]) -> Func:
    return Func(*expressions, function="ROW", output_field=Field())


def encode_cursor(signer: signing.Signer, fields: Sequence[Field], row: Model) -> str:
    return signer.sign_object([field.value_to_string(row) for field in fields])


def decode_cursor(signer: signing.Signer, fields: Sequence[Field], cursor: str) -> list[Value]:
    try:
        values = signer.unsign_object(cursor)
    except signing.BadSignature:
        raise ApiError("cursor was not issued by this endpoint.", code="invalid_cursor") from None
    return [Value(field.to_python(value), field) for field, value in zip(fields, values, strict=True)]
