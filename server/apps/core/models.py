import uuid
from functools import cache
from typing import Any, Self, TypeVar

from django.db import models

from apps.core.clock import get_current_time
from apps.core.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=models.Model)


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=get_current_time)

    class Meta:
        abstract = True


class StudioModel(UuidModel):
    """A row that belongs to one studio. Read it through `for_studio` or `get_in_studio`."""

    studio = models.ForeignKey("accounts.Studio", on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True

    @classmethod
    def for_studio(cls, studio_id: uuid.UUID) -> models.QuerySet[Self]:
        return cls._default_manager.filter(studio_id=studio_id)

    @classmethod
    def get_in_studio(cls, studio_id: uuid.UUID, object_id: uuid.UUID) -> Self:
        """Fetch and authorize in one call: an id of another studio raises NotFoundError."""
        return get_or_raise(cls.for_studio(studio_id), object_id)


def get_or_raise(queryset: models.QuerySet[ModelT], object_id: uuid.UUID) -> ModelT:
    instance = queryset.filter(pk=object_id).first()
    if instance is None:
        raise NotFoundError(f"{queryset.model.__name__} with id={object_id} does not exist.")
    return instance


@cache
def list_stored_fields(model: Any) -> list[Any]:
    """Return the fields of `model` that have a column, without those that the database generates."""
    return [field for field in model._meta.concrete_fields if not field.generated]
