"""Reads each data row into an entry: a client, and the contact person if the row names one."""

import re
from collections import defaultdict
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from cartera import limits
from cartera.imports.headers import is_mobile_header, recognize_header
from cartera.imports.layout import SAMPLE_MAX_LENGTH, Layout
from cartera.imports.readers.rows import Row
from cartera.imports.schemas import SkipCause, SkippedRow
from cartera.imports.text import clean_text, collapse_whitespace, fold_text
from cartera.imports.values import VALUE_SEPARATOR, is_placeholder, split_emails, split_phones

TOTAL_LABEL = re.compile(r"(grand )?total(es|s)?( general| de clientes| clients)?:?( [0-9]+)?")
NAME_FIELDS = ("clientName", "company", "name", "firstName", "middleName", "lastName", "role")


@dataclass(slots=True)
class Entry:
    row: int
    client_name: str
    company: str | None
    contact_name: str | None
    role: str | None
    phones: list[str]
    emails: list[str]
    notes: list[str]
    # True when the client is known only as a company, which all of its rows share.
    is_company: bool
    source_client_id: UUID | None = None
    source_contact_id: UUID | None = None

    def to_skipped_row(self, cause: SkipCause) -> SkippedRow:
        label = " · ".join(filter(None, (self.contact_name, self.client_name)))
        return SkippedRow(row=self.row, cause=cause, label=label[:SAMPLE_MAX_LENGTH])


def skip_row(row: Row, cause: SkipCause) -> SkippedRow:
    label = " · ".join(filter(None, map(collapse_whitespace, row.cells)))
    return SkippedRow(row=row.number, cause=cause, label=label[:SAMPLE_MAX_LENGTH])


def build_person_name(values: dict[str, list[str]]) -> str:
    """Join the parts of a name, except those that a column with the full name has already."""
    full_name = "".join(values["name"])
    first_names, middle_names, last_names = (
        [part for part in values[field] if part.casefold() not in full_name.casefold()]
        for field in ("firstName", "middleName", "lastName")
    )
    return " ".join(filter(None, [*first_names, full_name, *middle_names, *last_names]))


class EntryReader:
    def __init__(self, layout: Layout, phone_region: str | None) -> None:
        self.layout = layout
        self.phone_region = phone_region.upper() if phone_region else None
        # The first number fills the phone field, and a mobile one also serves for WhatsApp.
        self.columns = sorted(
            (column for column in layout.columns if column.field != "ignore"),
            key=lambda column: not is_mobile_header(column.header),
        )
        self.note_prefixes = {
            column.index: f"{column.header.rstrip(':')}: "
            for column in self.columns
            if column.header and recognize_header(column.header) != "notes"
        }

    def group_values(self, row: Row) -> dict[str, list[str]]:
        values: dict[str, list[str]] = defaultdict(list)
        for column in self.columns:
            cell = row.cells[column.index] if column.index < len(row.cells) else ""
            if not cell or (not self.layout.is_export and is_placeholder(cell)):
                continue
            field = column.field
            if self.layout.is_export:
                cell = cell if field == "notes" else cell.strip()
            elif field in NAME_FIELDS:
                cell = collapse_whitespace(clean_text(cell))
            else:
                cell = clean_text(cell)
                cell = cell.replace(VALUE_SEPARATOR, "; ") if field == "notes" else cell
            if field in ("clientName", "company", "name", "role") and values[field]:
                # The field holds one value, so a second column's goes to the notes.
                field = "notes"
            if cell:
                prefix = self.note_prefixes.get(column.index, "") if field == "notes" else ""
                values[field].append(prefix + cell)
        return values

    def read_id(self, row: Row, header: str) -> UUID | None:
        with suppress(ValueError, IndexError):
            if self.layout.is_export and self.layout.header:
                return UUID(row.cells[self.layout.header.cells.index(header)])
        return None

    def read_phones(self, cells: list[str]) -> list[str]:
        if self.layout.is_export:
            return cells
        return [phone for cell in cells for phone in split_phones(cell, self.phone_region)]

    def read_entry(self, row: Row) -> Entry | SkippedRow:
        if self.layout.header and row.cells == self.layout.header.cells:
            return skip_row(row, "not_a_client")
        if sum(map(len, row.cells)) > 2 * limits.NOTES_MAX_LENGTH:
            return skip_row(row, "notes_too_long")

        values = self.group_values(row)
        person_name = build_person_name(values)
        own_name, company, role = (
            "".join(values[key]) for key in ("clientName", "company", "role")
        )
        client_name = own_name or company or person_name
        if not client_name:
            return skip_row(row, "name_missing")
        if max(map(len, (own_name, company, person_name, role))) > limits.NAME_MAX_LENGTH:
            return skip_row(row, "name_too_long")
        if self.is_total_row(row, client_name):
            return skip_row(row, "not_a_client")

        client_id = self.read_id(row, "clientId")
        # An address book repeats the company as the name of a card with no person.
        has_contact = person_name and (
            client_id or fold_text(person_name) != fold_text(client_name)
        )
        return Entry(
            row=row.number,
            client_name=client_name,
            company=company or None,
            contact_name=person_name if has_contact else None,
            role=role or None,
            phones=self.read_phones(values["phone"]),
            emails=[email for cell in values["email"] for email in split_emails(cell)],
            notes=values["notes"],
            is_company=bool(has_contact or (company and not own_name)),
            source_client_id=client_id or self.read_id(row, "id"),
            source_contact_id=self.read_id(row, "id") if client_id else None,
        )

    def is_total_row(self, row: Row, client_name: str) -> bool:
        return (
            row is self.layout.rows[-1]
            and not self.layout.is_export
            and TOTAL_LABEL.fullmatch(fold_text(client_name)) is not None
            and not any("@" in cell for cell in row.cells)
        )
