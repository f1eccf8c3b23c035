import pytest

from apps.payments.money import format_amount


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected"),
    [(124000, "EUR", "€1,240.00"), (3000, "JPY", "¥3,000"), (2550, "KWD", "KWD\N{NO-BREAK SPACE}2.550")],
)
def test_amount_is_formatted_in_its_minor_unit(amount_minor, currency, expected):
    assert format_amount(amount_minor, currency) == expected
