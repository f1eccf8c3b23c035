from typing import Any
from uuid import UUID

from apps.core.errors import NotFoundError
from apps.core.models import ModelT


def find_repeated_row(model: type[ModelT], client_id: UUID | None, **expected_values: Any) -> ModelT | None:
    """Return the row that an earlier request created with `client_id`, or None if the id is new.

    `expected_values` identify that request, and so its studio. A row with other values raises NotFoundError.
    """
    row = model._default_manager.filter(pk=client_id).first() if client_id else None
    if row and any(getattr(row, name) != value for name, value in expected_values.items()):
        raise NotFoundError(f"{model.__name__} with id={client_id} was created by a different request.")
    return row
