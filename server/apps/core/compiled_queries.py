"""Compile a queryset to SQL once, for the queries that every request or inbound message runs.

Building a queryset, compiling it and planning its SQL each take longer than PostgreSQL takes to answer it.
"""

from collections.abc import Callable, Iterator, Sequence
from functools import cache, reduce, wraps
from inspect import signature
from typing import Any, ParamSpec

from django.db import DEFAULT_DB_ALIAS, connection, models
from django.db.models.expressions import RawSQL

from apps.core.models import ModelT, list_stored_fields
from apps.core.prepared_statements import execute_prepared

Parameters = ParamSpec("Parameters")


def compile_query(
    *, select_related: Sequence[str] = ()
) -> Callable[[Callable[Parameters, models.QuerySet[ModelT]]], Callable[Parameters, list[ModelT]]]:
    """Turn a function that builds a queryset into one that returns its rows, by `execute_prepared`.

    The function runs once, with an SQL expression for each of its keyword-only parameters. So it must not
    branch on a parameter or read the clock. `select_related` lists non-null relations, each after its
    parent: `["conversation", "conversation__contact"]`.
    """

    def decorate(
        build_queryset: Callable[Parameters, models.QuerySet[ModelT]],
    ) -> Callable[Parameters, list[ModelT]]:
        names = list(signature(build_queryset).parameters)

        @cache
        def get_statement() -> Statement:
            expressions = {name: RawSQL(f"${number}", []) for number, name in enumerate(names, start=1)}
            return Statement(build_queryset(**expressions), select_related)  # type: ignore[call-arg, arg-type]

        @wraps(build_queryset)
        def list_rows(*_: Parameters.args, **arguments: Parameters.kwargs) -> list[ModelT]:
            return get_statement().execute([arguments[name] for name in names])

        return list_rows

    return decorate


def get_related_model(model: Any, relation_path: str) -> Any:
    for relation_name in relation_path.split("__"):
        model = model._meta.get_field(relation_name).related_model
    return model


class Statement:
    def __init__(self, queryset: models.QuerySet[Any], relation_paths: Sequence[str]):
        self.reader = InstanceReader(queryset.model)
        self.related_readers = {
            path: InstanceReader(get_related_model(queryset.model, path)) for path in relation_paths
        }
        columns = list(self.reader.field_names)
        for path, reader in self.related_readers.items():
            columns += [f"{path}__{field_name}" for field_name in reader.field_names]
        sql, constants = queryset.values_list(*columns).query.sql_with_params()
        # Constants become literals, so that a plan for any parameters can use a partial index.
        self.sql = connection.ops.compose_sql(sql, constants)  # type: ignore[attr-defined]

    def execute(self, parameters: list[Any]) -> list[Any]:
        return [self.read_row(iter(row)) for row in execute_prepared(self.sql, parameters)]

    def read_row(self, values: Iterator[Any]) -> models.Model:
        instance = self.reader.read_instance(values)
        for path, reader in self.related_readers.items():
            *parent_names, relation_name = path.split("__")
            setattr(reduce(getattr, parent_names, instance), relation_name, reader.read_instance(values))
        return instance


class InstanceReader:
    """Build instances of `model` from column values. Its generated fields are deferred."""

    def __init__(self, model: Any):
        self.model = model
        fields = list_stored_fields(model)
        self.field_names = [field.attname for field in fields]
        self.converters = [getattr(field, "from_db_value", None) for field in fields]

    def read_instance(self, values: Iterator[Any]) -> models.Model:
        """Consume one of `values` for each field."""
        converted_values = [
            convert(value, None, connection) if convert else value
            for convert, value in zip(self.converters, values, strict=False)
        ]
        return self.model.from_db(DEFAULT_DB_ALIAS, self.field_names, converted_values)
