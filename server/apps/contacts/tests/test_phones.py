import pytest

from apps.contacts.phones import parse_typed_phone
from apps.core.errors import ApiError


@pytest.mark.parametrize(
    ("text", "timezone_name", "expected"),
    [
        ("912 345 678", "Europe/Lisbon", "+351912345678"),
        ("351912345678", "Europe/Lisbon", "+351912345678"),
        ("٩١٢٣٤٥٦٧٨", "Europe/Lisbon", "+351912345678"),
        ("\u202a+351 912\u2011345\u2011678\u202c", "Europe/London", "+351912345678"),
        ("+44 (0)7700 900123", "Europe/Lisbon", "+447700900123"),
        ("0044 7700 900123", "America/New_York", "+447700900123"),
        ("4915112345678", "Europe/Lisbon", "+4915112345678"),
        ("07700 900123", "Europe/London", "+447700900123"),
        ("(212) 555-0123", "US/Eastern", "+12125550123"),
        ("+351912345678", "UTC", "+351912345678"),
        ("tel:+351-912-345-678", "UTC", "+351912345678"),
        ("tel://912345678", "Europe/Lisbon", "+351912345678"),
        ("Tel: 912 345 678", "Europe/Lisbon", "+351912345678"),
        ("tel:%2B44%207700%20900123", "Europe/Lisbon", "+447700900123"),
    ],
)
def test_typed_number_becomes_e164(text, timezone_name, expected):
    assert parse_typed_phone(text, timezone_name=timezone_name) == expected


@pytest.mark.parametrize(
    ("text", "timezone_name"),
    [
        ("912 345", "Europe/Lisbon"),
        ("912 345 6789", "Europe/Lisbon"),
        ("555-0123", "America/New_York"),
        ("912 345 678", "UTC"),
        ("91234567O", "Europe/Lisbon"),
        ("+", "Europe/Lisbon"),
        ("tel:", "Europe/Lisbon"),
        ("tel:+351912345678;ext=2", "Europe/Lisbon"),
        ("9" * 40, "Europe/Lisbon"),
    ],
)
def test_incomplete_or_mistyped_number_is_refused(text, timezone_name):
    with pytest.raises(ApiError, match="complete phone number"):
        parse_typed_phone(text, timezone_name=timezone_name)
