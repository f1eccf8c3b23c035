from typing import Any

from django.db.models import QuerySet

from apps.core.errors import ApiError


def verify_row_limit(rows: QuerySet[Any], *, max_count: int, resource_name: str) -> None:
    """Raise a 400 `too_many_<resource_name>` unless one more row fits. Call it under the studio lock."""
    if rows.count() >= max_count:
        problem = f"A studio has at most {max_count} {resource_name.replace('_', ' ')}."
        raise ApiError(problem, code=f"too_many_{resource_name}")
