from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: Task, *arguments: Any, countdown_seconds: float = 0) -> None:
    """Queue `task` after commit. A broker failure is logged and does not fail the caller."""

    def enqueue_task() -> None:
        task.apply_async(arguments, countdown=countdown_seconds)

    transaction.on_commit(enqueue_task, robust=True)
