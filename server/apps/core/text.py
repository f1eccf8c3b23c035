import re
from typing import Any

UNSTORABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")


def sanitize_text(value: Any) -> str:
    """Return `value` as text, with U+FFFD for NUL and lone surrogates, which PostgreSQL and UTF-8 refuse."""
    return "" if value is None else UNSTORABLE_PATTERN.sub("\ufffd", str(value))


def collapse_whitespace(text: str) -> str:
    """Trim `text` and replace each run of whitespace, line breaks included, with one space."""
    return " ".join(text.split())
