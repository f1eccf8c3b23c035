import re
from urllib.parse import unquote

import phonenumbers
from babel.core import get_global

from apps.core.errors import ApiError

# Numbering plans in which the channel and people write the same mobile number differently.
EQUIVALENT_FORMS = [
    (re.compile(r"^\+55(\d{2})([6-9]\d{7})$"), r"+55\g<1>9\2"),  # Brazil: without the ninth digit
    (re.compile(r"^\+521(\d{10})$"), r"+52\1"),  # Mexico: with the former mobile prefix 1
    (re.compile(r"^\+549(\d{10})$"), r"+54\1"),  # Argentina: with the mobile prefix 9
]
# Digits of any script, separators, and the direction marks that come with a number copied from a phone.
TYPED_PHONE_PATTERN = re.compile(r"[\d\s+\uff0b()./\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069-]+")
TEL_SCHEME_PATTERN = re.compile(r"tel:", re.IGNORECASE)


def normalize_international_phone(text: str) -> str:
    """Return the E.164 form of an international number, written with or without "+".

    A number that the numbering plans do not know keeps its digits: the channel has delivered from it.
    """
    digits = phonenumbers.normalize_digits_only(text).removeprefix("00")
    if not 5 <= len(digits) <= 17:
        raise ValueError(f"Expected an international phone number of 5 to 17 digits, got {len(digits)}.")
    try:
        number = phonenumbers.parse(f"+{digits}")
    except phonenumbers.NumberParseException:
        return f"+{digits}"
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def build_phone_key(phone: str) -> str:
    """Return the value on which two E.164 spellings of one number are equal."""
    for pattern, replacement in EQUIVALENT_FORMS:
        phone = pattern.sub(replacement, phone)
    return phone


def get_phone_region(timezone_name: str) -> str | None:
    """Return the country code of a time zone, such as "PT", or None for a zone such as UTC."""
    canonical_name = get_global("zone_aliases").get(timezone_name, timezone_name)
    return get_global("zone_territories").get(canonical_name)


def parse_complete_number(text: str, region: str | None) -> phonenumbers.PhoneNumber | None:
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    result = phonenumbers.is_possible_number_with_reason(number)
    return number if result == phonenumbers.ValidationResult.IS_POSSIBLE else None


def strip_tel_scheme(text: str) -> str:
    """Return the number of a copied link such as "tel:%2B351-912-345-678", or else `text` unchanged."""
    scheme = TEL_SCHEME_PATTERN.match(text)
    return unquote(text[scheme.end() :]) if scheme else text


def parse_typed_phone(text: str, *, timezone_name: str) -> str:
    """Return the E.164 form of a number that staff typed. A national number is in the time zone's country."""
    text = strip_tel_scheme(text)
    if TYPED_PHONE_PATTERN.fullmatch(text):
        digits = phonenumbers.normalize_digits_only(text)
        has_plus = "+" in text or "\uff0b" in text
        national = None if has_plus else parse_complete_number(digits, get_phone_region(timezone_name))
        international = parse_complete_number(f"+{digits.removeprefix('00')}", None)
        # A national number with a typo often has the length of a foreign one, so length alone is not enough.
        is_international = has_plus or digits.startswith("00")
        if international and not is_international and not phonenumbers.is_valid_number(international):
            international = None
        if number := national or international:
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    problem = "Expected a complete phone number, national or with a country code."
    raise ApiError(f"phone: {problem}", code="invalid_phone", fields={"phone": [problem]})


def list_digit_variants(text: str) -> list[str]:
    """Return the digits to search for, with and without leading zeros; none unless `text` is a number."""
    text = strip_tel_scheme(text)
    if not TYPED_PHONE_PATTERN.fullmatch(text):
        return []
    digits = phonenumbers.normalize_digits_only(text.replace("(0)", ""))
    return sorted({digits, re.sub(r"^0{1,2}(?=\d{3})", "", digits)} - {""})
