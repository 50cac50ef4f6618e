"""Loads what a plan is compared with, and writes the plan."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Table, Text, cast, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from cartera.context import Transaction
from cartera.imports.directory import Record
from cartera.imports.plan import ImportPlan
from cartera.records.models import clients, contacts
from cartera.sync.models import tombstones
from cartera.sync.revisions import insert_rows, update_rows

COLUMN_NAMES_BY_TABLE = {
    clients: ("id", "name", "company", "phone", "email", "notes"),
    contacts: ("id", "client_id", "name", "phone", "email", "role"),
}


async def load_records(transaction: Transaction, *, team_id: UUID) -> list[Record]:
    """Load the team's clients and contacts, oldest first, so that a match never depends on luck."""
    records: list[Record] = []
    for table, column_names in COLUMN_NAMES_BY_TABLE.items():
        result = await transaction.execute(
            select(*(table.c[name] for name in column_names))
            .where(table.c.team_id == team_id)
            .order_by(table.c.created_at, table.c.revision)
        )
        records += [Record(**dict(zip(column_names, row, strict=True))) for row in result.all()]
    return records


async def load_deleted_ids(transaction: Transaction, *, team_id: UUID) -> set[UUID]:
    result = await transaction.scalars(
        select(tombstones.c.id).where(
            tombstones.c.team_id == team_id, tombstones.c.type.in_([clients.name, contacts.name])
        )
    )
    return set(result)


async def update_records(
    transaction: Transaction, table: Table, *, team_id: UUID, records: Sequence[Record]
) -> None:
    """Write the changes of all `records` in one statement."""
    changes_by_id = {str(record.id): record.changes for record in records}
    if not changes_by_id:
        return
    changes: Any = cast(literal(changes_by_id, JSONB), JSONB)[cast(table.c.id, Text)]
    column_names = {name for record in records for name in record.changes}
    await update_rows(
        transaction,
        table,
        team_id=team_id,
        where=changes.is_not(None),
        values={name: func.coalesce(changes[name].astext, table.c[name]) for name in column_names},
    )


async def save_plan(transaction: Transaction, plan: ImportPlan, *, team_id: UUID) -> None:
    records_by_table = {
        clients: list(plan.contacts_by_client),
        contacts: [contact for group in plan.contacts_by_client.values() for contact in group],
    }
    for table, records in records_by_table.items():
        rows = [
            {name: getattr(record, name) for name in COLUMN_NAMES_BY_TABLE[table]}
            for record in records
            if record.is_new
        ]
        await insert_rows(transaction, table, team_id=team_id, rows=rows)
        changed_records = [record for record in records if record.changes and not record.is_new]
        await update_records(transaction, table, team_id=team_id, records=changed_records)
