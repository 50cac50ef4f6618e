from collections.abc import Sequence
from typing import Any

from sqlalchemy import Label, Table, Text, Uuid, bindparam, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cartera.records.models import idempotency_keys
from cartera.sync.models import tombstones

TEAM_ID = bindparam("record_team_id", type_=Uuid)
RECORD_ID = bindparam("record_key_id", type_=Uuid)
IDEMPOTENCY_KEY = bindparam("idempotency_key", type_=Text)

STORE_IDEMPOTENCY_KEY = (
    insert(idempotency_keys)
    .from_select(
        ["team_id", "record_id", "key"],
        select(TEAM_ID, RECORD_ID, IDEMPOTENCY_KEY).where(IDEMPOTENCY_KEY.is_not(None)),
    )
    .on_conflict_do_nothing()
    .returning(idempotency_keys.c.key)
    .cte("stored_key")
)


class RecordStatements:
    """The SQL of a PUT, built once, since building a statement costs as much as running it."""

    def __init__(self, table: Table, wire_columns: Sequence[Label[Any]]) -> None:
        is_record = (table.c.team_id == TEAM_ID) & (table.c.id == RECORD_ID)
        is_deleted = exists().where(
            tombstones.c.team_id == TEAM_ID,
            tombstones.c.type == table.name,
            tombstones.c.id == RECORD_ID,
        )
        is_repeated = IDEMPOTENCY_KEY.is_not(None) & ~exists(STORE_IDEMPOTENCY_KEY.select())
        flags = select(is_deleted.label("is_deleted"), is_repeated.label("is_repeated")).subquery()

        # One round trip stores the idempotency key and reads the tombstone and the stored row.
        self.begin_write = select(flags, table).select_from(flags.outerjoin(table, is_record))
        self.select = select(*wire_columns).where(is_record)
        self.insert = table.insert().returning(*wire_columns)
        self.update = (
            update(table).where(is_record).values(updated_at=func.now()).returning(*wire_columns)
        )
