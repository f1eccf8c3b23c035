"""The lease, backoff and recovery of every background call to the gateway. None takes the studio lock."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from celery import Task
from django.db.models import F, QuerySet
from django.utils import timezone

from apps.core.queueing import enqueue_on_commit
from apps.gateway.client import TIMEOUT_SECONDS, GatewayError, GatewayRejectedError, GatewayUnavailableError
from apps.gateway.models import RetriedModel

RowT = TypeVar("RowT", bound=RetriedModel)

# The first attempt and five retries.
MAX_ATTEMPT_COUNT = 6
LEASE_DURATION = timedelta(seconds=2 * TIMEOUT_SECONDS)


def acquire_lease(rows: QuerySet[RowT], duration: timedelta = LEASE_DURATION) -> RowT | None:
    """Return the one row of `rows`, unless another worker holds its lease or its backoff is running."""
    now = timezone.now()
    leased_count = rows.filter(next_attempt_at__lte=now).update(
        next_attempt_at=now + duration, attempt_count=F("attempt_count") + 1
    )
    return rows.first() if leased_count else None


def run_attempt(
    row: RowT, *, call_gateway: Callable[[RowT], None], record_failure: Callable[[RowT, GatewayError], None]
) -> int | None:
    """Make the call for the leased `row`. Return the seconds until a retry, or None once the call has ended.

    `call_gateway` records its own success. `record_failure` runs after a rejection or the last attempt.
    """
    try:
        if row.attempt_count > MAX_ATTEMPT_COUNT:
            raise GatewayUnavailableError("The lease of the last attempt expired without an outcome.")
        call_gateway(row)
    except GatewayUnavailableError as error:
        if row.attempt_count < MAX_ATTEMPT_COUNT:
            delay_seconds = error.get_retry_delay(row.attempt_count)
            start_backoff(row, delay_seconds)
            return delay_seconds
        record_failure(row, error)
    except GatewayRejectedError as error:
        record_failure(row, error)
    return None


def start_backoff(row: RetriedModel, delay_seconds: int) -> None:
    """Has no effect once the lease has ended, such as by a webhook that preceded the response."""
    leased_rows = type(row)._default_manager.filter(pk=row.pk, next_attempt_at=row.next_attempt_at)
    leased_rows.update(next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds))


def enqueue_retry(task: Task, argument: str, delay_seconds: int | None) -> None:
    if delay_seconds is not None:
        enqueue_on_commit(task, argument, countdown_seconds=delay_seconds)


def requeue_due_rows(task: Task, rows: QuerySet[RowT], *, argument_field: str = "pk") -> None:
    """Queue `task` for the due rows, in case the broker lost their task or their worker crashed."""
    due_rows = rows.filter(next_attempt_at__lte=timezone.now())
    for argument in due_rows.values_list(argument_field, flat=True).distinct():
        enqueue_on_commit(task, str(argument))
