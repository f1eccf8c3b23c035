import io
import logging

import pytest
from django.db import IntegrityError

from apps.conversations.models import Message
from testing.factories import create_conversation


@pytest.fixture
def console_output():
    """What the configured handler writes."""
    handler = logging.getLogger("uvicorn").handlers[0]
    output = io.StringIO()
    previous_stream = handler.setStream(output)
    yield output
    handler.setStream(previous_stream)


@pytest.mark.parametrize("logger_name", ["uvicorn.error", "uvicorn.access", "django.request"])
def test_query_string_is_redacted(console_output, logger_name):
    logging.getLogger(logger_name).error('%s - "WebSocket %s" [accepted]', "127.0.0.1", "/ws?token=secret")

    assert console_output.getvalue().endswith('"WebSocket /ws?[redacted]" [accepted]\n')


def test_row_values_in_a_database_error_are_redacted(console_output, studio):
    create_conversation(studio, body="My back\n\nhurts")

    with pytest.raises(IntegrityError, match="hurts") as raised:
        Message.objects.update(status=None)
    logging.getLogger("django.request").error("Failed: %s", raised.value, exc_info=raised.value)

    assert "violates not-null constraint" in console_output.getvalue()
    assert "hurts" not in console_output.getvalue()
