import time
from collections.abc import Sequence
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connections
from psycopg import RawCursor


def execute_prepared(sql: str, parameters: Sequence[Any]) -> list[tuple[Any, ...]]:
    """Return the rows of `sql`, a SELECT or a write with RETURNING. Its placeholders are $1, $2 and so on.

    The connection keeps the statement until its next rollback, and PostgreSQL may use one plan for all
    `parameters`. Leave to the ORM a query whose best plan depends on its values, such as the contact search.
    """
    database = connections[DEFAULT_DB_ALIAS]
    database.ensure_connection()
    start_time = time.monotonic()
    # Django's own cursors never prepare. Its wrapper refuses a query in a transaction that has failed.
    with database.wrap_database_errors, RawCursor(database.connection) as cursor:
        database.make_cursor(cursor).execute(sql, parameters)  # type: ignore[arg-type]
        rows = cursor.fetchall()
    if database.queries_logged:
        database.queries_log.append({"sql": sql, "time": f"{time.monotonic() - start_time:.3f}"})
    return rows
