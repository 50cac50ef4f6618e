"""Turns vCard 2.1, 3.0 and 4.0 into rows, one for each card, under headers that are recognized."""

import io
import re
from collections import defaultdict

from vobject.base import ParseError, getLogicalLines, textLineToContentLine
from vobject.icalendar import stringToTextValues

from cartera import limits
from cartera.imports.errors import TooManyRowsError
from cartera.imports.labels import LABELS
from cartera.imports.readers.rows import Row, Sheet
from cartera.imports.schemas import Language, SkippedRow
from cartera.imports.values import VALUE_SEPARATOR

CARD_START = re.compile(r"^[\ufeff \t]*BEGIN:VCARD", re.IGNORECASE | re.MULTILINE)
COLUMNS_BY_PROPERTY = {
    "FN": "name",
    "ORG": "company",
    "TITLE": "role",
    "TEL": "phone",
    "FAX": "fax",
    "EMAIL": "email",
    "ADR": "address",
    "URL": "website",
    "BDAY": "birthday",
    "NICKNAME": "nickname",
    "NOTE": "notes",
}
# Other properties are never parsed, so a photo costs no time and cannot spoil its card.
READ_PROPERTY = re.compile(
    rf"(?:[\w-]{{1,40}}\.)?(?:{'|'.join(COLUMNS_BY_PROPERTY)}|N)[;:]", re.IGNORECASE
)
# Quoted-printable allows white space after the "=" that continues a line, and vobject does not.
PADDED_SOFT_BREAK = re.compile(r"=[ \t]+\n")
ESCAPED_CHARACTERS = '\\;,:nN"'
NAME_COMPONENT_ORDER = (1, 2, 0)


def parse_properties(card: str) -> dict[str, list[list[str]]]:
    """Return the values of each property, split into their components."""
    properties: dict[str, list[list[str]]] = defaultdict(list)
    has_mobile = False
    for text, line_number in getLogicalLines(io.StringIO(PADDED_SOFT_BREAK.sub("=\n", card))):
        if not READ_PROPERTY.match(text):
            continue
        # vobject's complete parser rejects a card for one irregular property, and is far slower.
        line = textLineToContentLine(text, line_number)
        separator = ";" if line.name in ("N", "ORG", "ADR") else None
        components = stringToTextValues(line.value, separator, ESCAPED_CHARACTERS)
        types = ",".join([*line.params.get("TYPE", []), *line.singletonparams]).upper()
        values = properties["FAX" if line.name == "TEL" and "FAX" in types else line.name]
        # The first number fills the phone field, and a mobile one also serves for WhatsApp.
        is_first_mobile = "CELL" in types and not has_mobile
        has_mobile = has_mobile or is_first_mobile
        values.insert(0 if is_first_mobile else len(values), components)
    return properties


def build_cells(properties: dict[str, list[list[str]]]) -> list[str]:
    values = {
        name: [", ".join(filter(None, components)) for components in properties[name]]
        for name in COLUMNS_BY_PROPERTY
    }
    values["ORG"] = [components[0] for components in properties["ORG"][:1]]
    values["TITLE"] = values["TITLE"][:1]
    values["FN"] = values["FN"][:1]
    if not any(values["FN"]) and properties["N"]:
        components = [*properties["N"][0], "", ""]
        values["FN"] = [" ".join(components[index] for index in NAME_COMPONENT_ORDER).strip()]
    return [VALUE_SEPARATOR.join(filter(None, texts)) for texts in values.values()]


def is_vcard(text: str) -> bool:
    return text.lstrip()[:11].upper() == "BEGIN:VCARD"


def read_vcards(text: str, language: Language) -> Sheet:
    _, *cards = CARD_START.split(text.replace("\r\n", "\n").replace("\r", "\n").lstrip())
    if len(cards) > limits.IMPORT_ROWS_MAX:
        raise TooManyRowsError

    headers = [LABELS[language][column] for column in COLUMNS_BY_PROPERTY.values()]
    sheet = Sheet("vcard", [Row(0, headers)])
    for number, card in enumerate(cards, 1):
        try:
            sheet.rows.append(Row(number, build_cells(parse_properties(card))))
        except (ParseError, ValueError, LookupError, TypeError):
            sheet.skipped_rows.append(SkippedRow(row=number, cause="card_damaged", label=""))
    return sheet
