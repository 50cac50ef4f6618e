"""Relates the number that a person dials to the `wa_id` that WhatsApp reports for it."""

import re

import phonenumbers

# Each pair rewrites one form of a number to the other.
VARIANT_RULES = (
    (r"\+52(\d{10})", r"+521\1"),
    (r"\+521(\d{10})", r"+52\1"),
    (r"\+54(\d{10})", r"+549\1"),
    (r"\+549(\d{10})", r"+54\1"),
    (r"\+55(\d\d)([6-9]\d{7})", r"+55\g<1>9\2"),
    (r"\+55(\d\d)9([6-9]\d{7})", r"+55\1\2"),
)


def list_phone_variants(phone: str) -> list[str]:
    """Return the E.164 `phone`, followed by its other form in Mexico, Argentina or Brazil."""
    variants = [phone]
    for pattern, replacement in VARIANT_RULES:
        if match := re.fullmatch(pattern, phone):
            variants.append(match.expand(replacement))
    return variants


def convert_wa_id_to_phone(wa_id: str | None) -> str | None:
    digits = (wa_id or "").removeprefix("+")
    return f"+{digits}" if re.fullmatch("[1-9][0-9]{6,14}", digits) else None


def parse_phone(text: str | None, region: str | None) -> str | None:
    """Return free text as E.164, or None. `region` is the ISO country of a national number."""
    try:
        number = phonenumbers.parse(re.sub(r"^\W*00(?!11)", "+", text or ""), region)
    except phonenumbers.NumberParseException:
        return None
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE or number.extension:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def get_phone_region(phone: str | None) -> str | None:
    try:
        country_code = phonenumbers.parse(phone or "").country_code
    except phonenumbers.NumberParseException:
        return None
    return phonenumbers.region_code_for_country_code(country_code or 0)
