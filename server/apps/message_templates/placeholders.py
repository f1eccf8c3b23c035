"""A template's text marks its variables with `{{1}}`, `{{2}}` and so on. A number may repeat."""

import re

PLACEHOLDER_PATTERN = re.compile(r"\{\{\s*([1-9][0-9]?)\s*\}\}")
MAX_VARIABLE_COUNT = 10


def list_variable_numbers(body_text: str) -> list[int]:
    """Return the number of each placeholder, in the order of the text."""
    return [int(number) for number in PLACEHOLDER_PATTERN.findall(body_text)]


def count_variables(body_text: str) -> int:
    return max(list_variable_numbers(body_text), default=0)


def normalize_placeholders(body_text: str) -> str:
    """Return `body_text` without whitespace inside placeholders. Raise ValueError if one is not valid."""
    if re.search(r"\{\{|\}\}", PLACEHOLDER_PATTERN.sub(" ", body_text)):
        raise ValueError("A placeholder is a number in double braces, such as {{1}}.")
    variable_count = count_variables(body_text)
    if variable_count > MAX_VARIABLE_COUNT:
        raise ValueError(f"Has {variable_count} variables; the limit is {MAX_VARIABLE_COUNT}.")
    if len(set(list_variable_numbers(body_text))) != variable_count:
        raise ValueError(f"Placeholders must use every number from 1 to {variable_count}.")
    return PLACEHOLDER_PATTERN.sub(r"{{\1}}", body_text)
