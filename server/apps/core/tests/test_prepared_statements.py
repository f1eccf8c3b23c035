import pytest
from django.db import DataError, connection, transaction
from django.test.utils import CaptureQueriesContext

from apps.accounts.models import Studio
from apps.core.prepared_statements import execute_prepared

pytestmark = pytest.mark.django_db

SQL = "SELECT 12 / $1::int"


def list_prepared_sql():
    with connection.cursor() as cursor:
        cursor.execute("SELECT statement FROM pg_prepared_statements")
        return [sql for [sql] in cursor.fetchall()]


def test_statement_is_prepared_once():
    assert [execute_prepared(SQL, [divisor]) for divisor in (3, 4)] == [[(4,)], [(3,)]]
    assert list_prepared_sql().count(SQL) == 1


def test_orm_query_is_not_prepared():
    expected_sql = list_prepared_sql()

    Studio.objects.filter(name="Northlight").count()

    assert list_prepared_sql() == expected_sql


def test_statement_runs_again_after_its_error_is_rolled_back():
    with pytest.raises(DataError), transaction.atomic():
        execute_prepared(SQL, [0])

    assert execute_prepared(SQL, [6]) == [(2,)]


def test_statement_is_in_the_query_log():
    with CaptureQueriesContext(connection) as queries:
        execute_prepared(SQL, [1])

    assert [query["sql"] for query in queries] == [SQL]
