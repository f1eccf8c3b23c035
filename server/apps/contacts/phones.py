import re

import phonenumbers

# Numbering plans in which the channel and people write the same mobile number differently.
EQUIVALENT_FORMS = [
    (re.compile(r"^\+55(\d{2})([6-9]\d{7})$"), r"+55\g<1>9\2"),  # Brazil: without the ninth digit
    (re.compile(r"^\+521(\d{10})$"), r"+52\1"),  # Mexico: with the former mobile prefix 1
    (re.compile(r"^\+549(\d{10})$"), r"+54\1"),  # Argentina: with the mobile prefix 9
]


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
