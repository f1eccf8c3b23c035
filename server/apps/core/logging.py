import logging
import re

QUERY_PATTERN = re.compile(r"(?<=\S)\?[^\s\"]+")
# PostgreSQL quotes the values of the offending row after these labels, to the end of its message.
ROW_VALUES_PATTERN = re.compile(
    r"^(DETAIL|CONTEXT):.*?(?=\n\nThe above exception|\Z)", re.MULTILINE | re.DOTALL
)


def redact_text(text: str) -> str:
    return ROW_VALUES_PATTERN.sub(r"\1: [redacted]", QUERY_PATTERN.sub("?[redacted]", text))


class RedactQueryFilter(logging.Filter):
    """Remove query strings and row values from logs: they carry tokens, sign-in codes and message bodies."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = redact_text(record.getMessage())
        record.args = ()
        if record.exc_info:
            record.exc_text = redact_text(logging.Formatter().formatException(record.exc_info))
        return True
