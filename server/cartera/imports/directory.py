"""The team's clients and contacts, stored and planned, indexed to find what a row repeats."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from cartera.imports.text import fold_text
from cartera.imports.values import get_digits


@dataclass(slots=True, eq=False)
class Record:
    """A client, or the contact of the client `client_id`."""

    id: UUID
    name: str
    phone: str | None = None
    email: str | None = None
    company: str | None = None
    notes: str | None = None
    role: str | None = None
    client_id: UUID | None = None
    is_new: bool = False
    changes: dict[str, Any] = field(default_factory=dict)


def list_identifiers(phones: Iterable[str | None], emails: Iterable[str | None]) -> list[str]:
    return [
        *(get_digits(phone) or phone for phone in phones if phone),
        *(email.casefold() for email in emails if email),
    ]


class Directory:
    """Namesakes are the same record unless each has a phone or an email and they share none."""

    def __init__(self, records: Iterable[Record]) -> None:
        self.records_by_id: dict[UUID, Record] = {}
        self.namesakes: dict[tuple[UUID | None, str], Record] = {}
        self.records_by_identifier: dict[tuple[UUID | None, str, str], Record] = {}
        self.clients_by_company: dict[str, Record] = {}
        for record in records:
            self.index_record(record)

    def index_record(self, record: Record) -> None:
        key = (record.client_id, fold_text(record.name))
        self.records_by_id[record.id] = record
        self.namesakes.setdefault(key, record)
        for identifier in list_identifiers([record.phone], [record.email]):
            self.records_by_identifier.setdefault((*key, identifier), record)
        if record.company:
            self.clients_by_company.setdefault(fold_text(record.company), record)

    def find_company(self, name: str) -> Record | None:
        folded_name = fold_text(name)
        return self.namesakes.get((None, folded_name)) or self.clients_by_company.get(folded_name)

    def find_record(
        self, client_id: UUID | None, name: str, identifiers: list[str]
    ) -> Record | None:
        """Find a contact of the client `client_id`, or a client if it is None."""
        key = (client_id, fold_text(name))
        for identifier in identifiers:
            if record := self.records_by_identifier.get((*key, identifier)):
                return record
        namesake = self.namesakes.get(key)
        is_distinct = namesake and identifiers and (namesake.phone or namesake.email)
        return None if is_distinct else namesake
