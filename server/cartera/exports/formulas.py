"""Keeps text as text in a spreadsheet, with an apostrophe that the import removes again."""

import re

FORMULA_START = r"[=+\-@＝＋－＠]"
# Spreadsheets also drop leading zeros and show long digit strings in scientific notation.
# Apostrophes that the text already has are matched too, which makes the escape reversible.
UNSAFE_CELL = rf"(?='*(?:\"*{FORMULA_START}|\s|0[0-9]+\Z|[0-9]{{12,}}\Z))"
# A spreadsheet that expects another delimiter starts a cell after each of these, even in quotes.
DELIMITER = r"(?<=[,;\t\r\n])"
UNSAFE_PART = rf"(?='*\"*{FORMULA_START})"

UNSAFE_POSITION = re.compile(rf"\A{UNSAFE_CELL}|{DELIMITER}{UNSAFE_PART}")
ESCAPE_CHARACTER = re.compile(rf"\A'{UNSAFE_CELL}|{DELIMITER}'{UNSAFE_PART}")


def escape_formulas(text: str) -> str:
    return UNSAFE_POSITION.sub("'", text)


def unescape_formulas(text: str) -> str:
    return ESCAPE_CHARACTER.sub("", text) if "'" in text else text
