"""An amount is an integer in its currency's minor unit: 2550 is EUR 25.50, JPY 2,550 or KWD 2.550."""

import re
from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision

from apps.core.errors import ApiError

MIN_AMOUNT_MAJOR = 1
MAX_AMOUNT_MAJOR = 10_000
CURRENCY_CODE_END_PATTERN = re.compile(r"(?<=[A-Za-z])(?=\d)")


def convert_to_minor(amount_major: int, currency: str) -> int:
    return int(amount_major * 10 ** get_currency_precision(currency))


def format_amount(amount_minor: int, currency: str) -> str:
    """Return "€25.50", "¥2,550" or "KWD 2.550", as the app's `formatAmount` does."""
    amount = Decimal(amount_minor).scaleb(-get_currency_precision(currency))
    return CURRENCY_CODE_END_PATTERN.sub("\N{NO-BREAK SPACE}", format_currency(amount, currency, locale="en"))


def validate_amount(amount_minor: int, currency: str, *, field_name: str) -> None:
    minimum = convert_to_minor(MIN_AMOUNT_MAJOR, currency)
    maximum = convert_to_minor(MAX_AMOUNT_MAJOR, currency)
    if not minimum <= amount_minor <= maximum:
        problem = f"{field_name} must be from {minimum} to {maximum} for currency={currency}."
        raise ApiError(problem, code="amount_out_of_range", fields={field_name: [problem]})
