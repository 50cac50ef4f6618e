"""Reads phone numbers and email addresses as people type them."""

import re
from collections.abc import Callable
from contextlib import suppress

import phonenumbers

from cartera import limits
from cartera.schemas import EMAIL_PATTERN

PhoneCheck = Callable[[phonenumbers.PhoneNumber], bool]

# Google Contacts joins a cell's values with it.
VALUE_SEPARATOR = " ::: "

PHONE_TEXT = re.compile(r"\(?\+?[0-9 ()./\-\u2010-\u2015]{5,40}")
PHONE_SEPARATOR = re.compile(r"[;,/|\n]| (?:-|y|o|and|or) ")
# How a spreadsheet writes a phone number that it holds as a number.
SPREADSHEET_NUMBER = re.compile(r"([0-9]{7,}|[0-9]{1,3}(?:[.,][0-9]{3}){2,})(?:[.,]0{1,2})?")
INTERNATIONAL_PREFIX = re.compile(r"\A\(?(?:\+|00)")
INTERNATIONAL_MIN_DIGITS = 11
E164_LENGTHS = range(8, 17)
EMAIL = re.compile(EMAIL_PATTERN)
EMAIL_SEPARATOR = re.compile(r"[\s,;<>]+|mailto:|:::", re.IGNORECASE)
DATE = re.compile(r"[0-9]{4}([-/.])[0-9]{1,2}\1[0-9]{1,2}|[0-9]{1,2}([-/.])[0-9]{1,2}\2[0-9]{2,4}")
# What stands for "no value". Outlook writes 0/0/00 for a date that is not set.
PLACEHOLDER = re.compile(r"[-–—_.?*`]*|#?n/[ad]|null|0+/0+/0+", re.IGNORECASE)


def is_placeholder(cell: str) -> bool:
    return PLACEHOLDER.fullmatch(cell.strip()) is not None


def get_digits(text: str) -> str:
    return re.sub(r"[^0-9]", "", text)


def parse_phone(text: str, region: str | None, is_accepted: PhoneCheck) -> str | None:
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(text, region)
        phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        if len(phone) in E164_LENGTHS and is_accepted(number):
            return phone
    return None


def has_full_length(number: phonenumbers.PhoneNumber) -> bool:
    possibility = phonenumbers.is_possible_number_with_reason(number)
    return possibility == phonenumbers.ValidationResult.IS_POSSIBLE


def normalize_phone(text: str, region: str | None) -> str | None:
    """Return `text` as E.164, or None if that would lose any of it, such as an extension."""
    text = " ".join(text.removeprefix("tel:").split())
    if match := SPREADSHEET_NUMBER.fullmatch(text):
        text = get_digits(match[1])
    if not PHONE_TEXT.fullmatch(text):
        return None
    if INTERNATIONAL_PREFIX.match(text) and (
        phone := parse_phone(INTERNATIONAL_PREFIX.sub("+", text), None, has_full_length)
    ):
        return phone
    # The country is a guess from here on, so only a number that it has assigned confirms it.
    phone = parse_phone(text, region, phonenumbers.is_valid_number)
    if phone is None and len(get_digits(text)) >= INTERNATIONAL_MIN_DIGITS:
        # A spreadsheet drops the plus sign of a number.
        return parse_phone(f"+{text}", None, phonenumbers.is_valid_number)
    return phone


def split_phones(cell: str, region: str | None) -> list[str]:
    """Return each number of `cell` as E.164, or as the text that cannot be normalized."""
    phones: list[str] = []
    for text in cell.split(VALUE_SEPARATOR, maxsplit=10):
        parts = [part for part in PHONE_SEPARATOR.split(text, maxsplit=5) if part.strip()]
        part_phones = [normalize_phone(part, region) for part in parts] if len(parts) > 1 else []
        if part_phones and all(part_phones):
            phones.extend(filter(None, part_phones))
        else:
            phones.append(normalize_phone(text, region) or text)
    return phones


def is_e164(text: str) -> bool:
    return len(text) in E164_LENGTHS and re.fullmatch(r"\+[1-9][0-9]+", text) is not None


def is_email(text: str) -> bool:
    return len(text) <= limits.EMAIL_MAX_LENGTH and EMAIL.fullmatch(text) is not None


def split_emails(cell: str) -> list[str]:
    """Return the addresses in `cell`, followed by the whole cell if it holds anything else."""
    parts = [part for part in EMAIL_SEPARATOR.split(cell) if part]
    emails = [part for part in parts if is_email(part)]
    return emails if len(emails) == len(parts) else [*emails, cell]


def resembles_phone(text: str) -> bool:
    return bool(PHONE_TEXT.fullmatch(text)) and len(get_digits(text)) >= 7 and not DATE.match(text)
