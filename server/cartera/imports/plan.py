"""Decides what each entry adds. It reads and writes no database."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID, uuid4, uuid5

from cartera import limits
from cartera.imports.directory import Directory, Record, list_identifiers
from cartera.imports.entries import Entry
from cartera.imports.labels import LABELS
from cartera.imports.schemas import Language, SkipCause, SkippedRow
from cartera.imports.text import fold_text
from cartera.imports.values import is_e164, is_email


def list_storable_values(entry: Entry) -> dict[str, list[str]]:
    """Return the values that the entry's contact, or else its client, accepts in each field."""
    if entry.contact_name:
        phones = list(filter(is_e164, entry.phones))
    else:
        texts = (phone for phone in entry.phones if len(phone) <= limits.PHONE_MAX_LENGTH)
        phones = sorted(texts, key=is_e164, reverse=True)
    return {
        "phone": phones,
        "email": list(filter(is_email, entry.emails)),
        "role": [entry.role] if entry.role and entry.contact_name else [],
    }


def append_lines(notes: str | None, lines: Iterable[str]) -> str | None:
    for line in lines:
        if f"\n{line}\n" not in f"\n{notes or ''}\n":
            notes = f"{notes}\n{line}" if notes else line
    return notes


class ImportPlan:
    """Stored values are never replaced: a row fills empty fields, and the rest goes to notes."""

    def __init__(
        self, stored_records: Iterable[Record], deleted_ids: Collection[UUID], language: Language
    ) -> None:
        self.directory = Directory(stored_records)
        self.deleted_ids = deleted_ids
        self.labels = LABELS[language]
        # Each client that the file adds or extends, in file order, with its contacts of that kind.
        self.contacts_by_client: dict[Record, dict[Record, None]] = {}
        self.described_records: set[Record] = set()
        self.skipped_rows: list[SkippedRow] = []

    def resolve_id(self, source_id: UUID | None) -> UUID:
        """Keep an exported id. A deleted one gets a successor, the same at every import."""
        record_id = source_id or uuid4()
        while record_id in self.deleted_ids:
            record_id = uuid5(record_id, "import")
        return record_id

    def match_record(
        self, draft: Record, namesake: Record | None, *, has_source_id: bool
    ) -> Record:
        """Return the record that `draft` repeats, or `draft` itself."""
        record = self.directory.records_by_id.get(draft.id)
        if record and bool(record.client_id) == bool(draft.client_id):
            return record
        if record:
            draft.id = uuid4()
        # Two ids of one export are two records, however alike.
        return draft if namesake is None or (has_source_id and namesake.is_new) else namesake

    def match_client(self, entry: Entry, identifiers: list[str]) -> Record:
        client_id = self.resolve_id(entry.source_client_id)
        draft = Record(client_id, entry.client_name, company=entry.company, is_new=True)
        if entry.is_company:
            namesake = self.directory.find_company(entry.client_name)
        else:
            namesake = self.directory.find_record(None, entry.client_name, identifiers)
        return self.match_record(draft, namesake, has_source_id=bool(entry.source_client_id))

    def match_contact(
        self, entry: Entry, name: str, client: Record, identifiers: list[str]
    ) -> Record:
        contact_id = self.resolve_id(entry.source_contact_id)
        draft = Record(contact_id, name, client_id=client.id, is_new=True)
        namesake = self.directory.find_record(client.id, name, identifiers)
        return self.match_record(draft, namesake, has_source_id=bool(entry.source_contact_id))

    def list_note_lines(self, entry: Entry, target: Record, changes: dict[str, str]) -> list[str]:
        """Return the entry's notes, and each of its values that `target` has no field for."""
        roles = [entry.role] if entry.role else []
        values_by_field = {"phone": entry.phones, "email": entry.emails, "role": roles}
        lines = list(entry.notes)
        for field, values in values_by_field.items():
            kept_value = (changes.get(field) or getattr(target, field) or "").casefold()
            label = self.labels[field]
            lines += [f"{label}: {text}" for text in values if text.casefold() != kept_value]
        return [f"{entry.contact_name} · {line}" for line in lines] if entry.contact_name else lines

    def change_record(self, record: Record, changes: dict[str, Any]) -> None:
        for field, value in changes.items():
            if value != getattr(record, field):
                setattr(record, field, value)
                record.changes[field] = value
        if record.id not in self.directory.records_by_id or changes.keys() - {"notes"}:
            self.directory.index_record(record)

    def apply_entry(self, entry: Entry) -> SkipCause | None:
        values = list_storable_values(entry)
        identifiers = list_identifiers(values["phone"], values["email"])
        client = target = self.match_client(entry, identifiers)
        if entry.contact_name:
            target = self.match_contact(entry, entry.contact_name, client, identifiers)

        is_stored = not target.is_new and target not in self.described_records
        is_company_row = entry.is_company and target is client
        if is_stored and (target.phone or target.email) and not is_company_row:
            return "already_exists"

        changes = {
            field: texts[0]
            for field, texts in values.items()
            if texts and getattr(target, field) is None
        }
        lines = self.list_note_lines(entry, target, changes)
        client_changes: dict[str, Any] = {}
        if entry.company and not entry.is_company:
            if client.company is None:
                client_changes["company"] = entry.company
            elif fold_text(client.company) != fold_text(entry.company):
                lines.append(f"{self.labels['company']}: {entry.company}")
        # Notes alone do not extend a stored record, or lines that the team removed would return.
        # The exception is an exported client that its contacts created, with a name only.
        is_completed = lines and target is client and entry.source_client_id and not client.notes
        if is_stored and not (changes or client_changes or is_completed):
            return "already_exists"

        client_changes["notes"] = append_lines(client.notes, lines)
        if len(client_changes["notes"] or "") > limits.NOTES_MAX_LENGTH:
            return "notes_too_long"

        self.change_record(client, client_changes)
        self.change_record(target, changes)
        contacts = self.contacts_by_client.setdefault(client, {})
        if target is not client:
            contacts[target] = None
        is_repeated = target in self.described_records
        self.described_records.add(target)
        return "repeated_in_file" if is_repeated else None

    def add_entry(self, entry: Entry | SkippedRow) -> None:
        if isinstance(entry, SkippedRow):
            self.skipped_rows.append(entry)
        elif cause := self.apply_entry(entry):
            self.skipped_rows.append(entry.to_skipped_row(cause))
