from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    Table,
    Text,
    Uuid,
    bindparam,
    exists,
    func,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from cartera.records.models import idempotency_keys
from cartera.sync.models import tombstones
from cartera.sync.revisions import ADVANCE_COUNTER
from cartera.sync.wire import build_json_object

TEAM_ID = bindparam("record_team_id", type_=Uuid)
RECORD_ID = bindparam("record_key_id", type_=Uuid)
IDEMPOTENCY_KEY = bindparam("idempotency_key", type_=Text)

BOOKKEEPING_COLUMN_NAMES = {"team_id", "id", "created_at", "updated_at"}

# The other parts of `begin_write` select from this one, so the team's lock is taken first.
LOCKED_TEAM = ADVANCE_COUNTER.cte("locked_team")

STORE_IDEMPOTENCY_KEY = (
    insert(idempotency_keys)
    .from_select(
        ["team_id", "record_id", "key"],
        select(LOCKED_TEAM.c.id, RECORD_ID, IDEMPOTENCY_KEY).where(IDEMPOTENCY_KEY.is_not(None)),
    )
    .on_conflict_do_nothing()
    .returning(idempotency_keys.c.key)
    .cte("stored_key")
)
IS_REPEATED = IDEMPOTENCY_KEY.is_not(None) & ~exists(STORE_IDEMPOTENCY_KEY.select())


class RecordStatements:
    """The SQL of a PUT, built once, since building a statement costs as much as running it."""

    def __init__(self, table: Table, wire_columns: Sequence[Label[Any]]) -> None:
        def filter_record(team_id: ColumnElement[Any]) -> ColumnElement[bool]:
            return (table.c.team_id == team_id) & (table.c.id == RECORD_ID)

        is_record = filter_record(TEAM_ID)
        stored_columns = [item for item in table.c if item.name not in BOOKKEEPING_COLUMN_NAMES]

        # A statement's snapshot predates its wait for the team's lock. Locking the row as well
        # makes PostgreSQL return its latest version, or nothing if it was deleted meanwhile.
        locked_row = (
            select(*stored_columns)
            .where(filter_record(LOCKED_TEAM.c.id))
            .with_for_update(key_share=True)
            .lateral()
        )
        self.begin_write = select(
            LOCKED_TEAM.c.last_revision, IS_REPEATED.label("is_repeated"), locked_row
        ).select_from(LOCKED_TEAM.outerjoin(locked_row, true()))

        is_deleted = exists().where(
            tombstones.c.team_id == TEAM_ID,
            tombstones.c.type == table.name,
            tombstones.c.id == RECORD_ID,
        )
        flags = select(is_deleted.label("is_deleted")).subquery()
        self.select_stored = select(flags, *stored_columns).select_from(
            flags.outerjoin(table, is_record)
        )

        json_text = build_json_object(wire_columns)
        self.select_json = select(json_text).where(is_record)
        self.insert = table.insert().returning(json_text)
        self.update = (
            update(table).where(is_record).values(updated_at=func.now()).returning(json_text)
        )
