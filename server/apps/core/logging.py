import logging
import re

QUERY_PATTERN = re.compile(r"(?<=\S)\?[^\s\"]+")


class RedactQueryFilter(logging.Filter):
    """Remove query strings from log lines: they carry tokens, sign-in codes and search terms."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = QUERY_PATTERN.sub("?[redacted]", record.getMessage())
        record.args = ()
        return True
