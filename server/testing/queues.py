import json
from typing import Any, NamedTuple

import pytest
from celery import Task

from apps.realtime import publishing


class QueuedTask(NamedTuple):
    task: Task
    arguments: tuple[Any, ...]
    countdown: float


class TaskQueue(list):
    """The tasks that were handed to the broker. They run only when the test says so."""

    def run_queued(self):
        """Run the tasks that are queued now, whatever their countdown, but not the tasks that they queue."""
        queued_tasks = self.copy()
        self.clear()
        for queued in queued_tasks:
            queued.task(*json.loads(json.dumps(queued.arguments)))

    def run_until_empty(self):
        while self:
            self.run_queued()


@pytest.fixture(autouse=True)
def task_queue(monkeypatch):
    queue = TaskQueue()

    def record_task(task, args=(), countdown=0):
        queue.append(QueuedTask(task, args, countdown))

    monkeypatch.setattr(Task, "apply_async", record_task)
    return queue


@pytest.fixture
def published_frames(monkeypatch):
    """The frames handed to the channel layer since the fixture was set up, as a client decodes them."""
    frames = []
    build_frames_event = publishing.build_frames_event

    def record_frames(new_frames):
        event = build_frames_event(new_frames)
        frames.extend(json.loads(frame) for frame in event["frames"])
        return event

    monkeypatch.setattr(publishing, "build_frames_event", record_frames)
    return frames
