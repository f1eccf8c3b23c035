"""Save an instance by a prepared statement, for the rows that every message writes."""

from functools import cache
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connections

from apps.core.models import UuidModel, list_stored_fields
from apps.core.prepared_statements import execute_prepared


def save_row(instance: UuidModel) -> None:
    """Insert a new `instance`, or update every column of a stored one.

    Unlike `Model.save`, it sends no signal, takes no F expression and does not refresh generated fields.
    It skips `Field.pre_save`, so a model with a file field or `auto_now` needs `Model.save`.
    """
    model = type(instance)
    database = connections[DEFAULT_DB_ALIAS]
    values = [
        field.get_db_prep_save(getattr(instance, field.attname), database)
        for field in list_stored_fields(model)
    ]
    if not execute_prepared(build_save_sql(model, is_insert=instance._state.adding), values):
        raise model.DoesNotExist(f"{model.__name__} with id={instance.id} was deleted before its update.")
    instance._state.adding = False
    instance._state.db = DEFAULT_DB_ALIAS


@cache
def build_save_sql(model: Any, *, is_insert: bool) -> str:
    table_name = model._meta.db_table
    column_names = [field.column for field in list_stored_fields(model)]
    columns = ", ".join(f'"{name}"' for name in column_names)
    placeholders = ", ".join(f"${index + 1}" for index in range(len(column_names)))
    if is_insert:
        return f'INSERT INTO "{table_name}" ({columns}) VALUES ({placeholders}) RETURNING id'
    id_placeholder = f"${column_names.index('id') + 1}"
    return (
        f'UPDATE "{table_name}" SET ({columns}) = ({placeholders}) WHERE id = {id_placeholder} RETURNING id'
    )
