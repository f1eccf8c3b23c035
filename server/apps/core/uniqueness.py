from django.db import IntegrityError, models

from apps.core.errors import ConflictError


def save_unique(instance: models.Model, *, field_name: str) -> None:
    """Save `instance`, or raise a 409 `duplicate` when its unique constraint on `field_name` is violated."""
    try:
        instance.save()
    except IntegrityError:
        problem = f"Another {type(instance).__name__} of this studio has the same {field_name}."
        raise ConflictError(problem, code="duplicate", fields={field_name: [problem]}) from None
