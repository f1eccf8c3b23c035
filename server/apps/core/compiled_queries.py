"""Compile a queryset to SQL once, for the queries that every request or inbound message runs.

Building and compiling a queryset takes several times longer than PostgreSQL takes to answer it.
"""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import cache, reduce, wraps
from inspect import signature
from typing import Any, ParamSpec

from django.db import connection, models
from django.db.models.expressions import RawSQL

from apps.core.models import ModelT

Parameters = ParamSpec("Parameters")


@dataclass(frozen=True)
class Placeholder:
    parameter_name: str


def compile_query(
    *, select_related: Sequence[str] = ()
) -> Callable[[Callable[Parameters, models.QuerySet[ModelT]]], Callable[Parameters, list[ModelT]]]:
    """Turn a function that builds a queryset into one that returns its rows.

    The function runs once, with an SQL expression for each of its keyword-only parameters. So it must not
    branch on a parameter or read the clock. `select_related` lists non-null relations, each after its
    parent: `["conversation", "conversation__contact"]`.
    """

    def decorate(
        build_queryset: Callable[Parameters, models.QuerySet[ModelT]],
    ) -> Callable[Parameters, list[ModelT]]:
        @cache
        def get_statement() -> Statement:
            names = signature(build_queryset).parameters
            expressions = {name: RawSQL("%s", [Placeholder(name)]) for name in names}
            return Statement(build_queryset(**expressions), select_related)  # type: ignore[call-arg, arg-type]

        @wraps(build_queryset)
        def list_rows(*_: Parameters.args, **arguments: Parameters.kwargs) -> list[ModelT]:
            return get_statement().execute(arguments)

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
        self.sql, self.parameters = queryset.values_list(*columns).query.sql_with_params()

    def execute(self, arguments: dict[str, Any]) -> list[Any]:
        parameters = [
            arguments[value.parameter_name] if isinstance(value, Placeholder) else value
            for value in self.parameters
        ]
        with connection.cursor() as cursor:
            cursor.execute(self.sql, parameters)
            return [self.read_row(iter(row)) for row in cursor.fetchall()]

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
        fields = [field for field in model._meta.concrete_fields if not field.generated]
        self.field_names = [field.attname for field in fields]
        self.converters = [getattr(field, "from_db_value", None) for field in fields]

    def read_instance(self, values: Iterator[Any]) -> models.Model:
        """Consume one of `values` for each field."""
        converted_values = [
            convert(value, None, connection) if convert else value
            for convert, value in zip(self.converters, values, strict=False)
        ]
        return self.model.from_db(connection.alias, self.field_names, converted_values)
