"""Writes to synced tables. Each changed row takes its own revision, under the team's lock.

The lock is held until commit, so revisions become visible in order and a cursor never skips one.
Take it before any other row lock of the team, or two transactions can deadlock.
"""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Executable,
    Row,
    Table,
    Uuid,
    bindparam,
    cast,
    func,
    insert,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.context import Transaction
from cartera.errors import UnauthorizedError
from cartera.sync.hints import SYNC_HINT
from cartera.sync.models import tombstones
from cartera.teams.models import teams

LOCK_TEAM = (
    select(teams.c.id).where(teams.c.id == bindparam("team_id")).with_for_update(key_share=True)
)
ADVANCE_COUNTER = (
    update(teams)
    .where(teams.c.id == bindparam("team_id"))
    .values(last_revision=teams.c.last_revision + bindparam("count"))
    .returning(teams.c.id, teams.c.last_revision)
)


class TeamDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session_expired", "The team was deleted during the request.")


async def lock_team(transaction: Transaction, *, team_id: UUID) -> None:
    """Wait for the team's other writers, and block them until commit."""
    if await transaction.scalar(LOCK_TEAM, {"team_id": team_id}) is None:
        raise TeamDeletedError


async def advance_counter(
    transaction: Transaction, statement: Executable, *, team_id: UUID, count: int, **parameters: Any
) -> Row[*tuple[Any, ...]]:
    """Run `statement`, which is or contains ADVANCE_COUNTER. Phones get a sync hint."""
    result = await transaction.execute(statement, parameters | {"team_id": team_id, "count": count})
    row = result.first()
    if row is None:
        raise TeamDeletedError
    transaction.publish_hint(team_id, SYNC_HINT)
    return row


async def take_revisions(transaction: Transaction, *, team_id: UUID, count: int = 1) -> int:
    """Lock the team, reserve `count` revisions and return the first."""
    counter = await advance_counter(transaction, ADVANCE_COUNTER, team_id=team_id, count=count)
    last_revision: int = counter.last_revision
    return last_revision - count + 1


async def insert_rows(
    transaction: Transaction, table: Table, *, team_id: UUID, rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert validated `rows`, which all have the same column names, in one statement."""
    if not rows:
        return
    first_revision = await take_revisions(transaction, team_id=team_id, count=len(rows))
    numbered_rows = [
        {**row, "team_id": team_id, "revision": revision}
        for revision, row in enumerate(rows, first_revision)
    ]
    column_names = list(numbered_rows[0])
    recordset = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(numbered_rows, JSON)
    ).table_valued(*column_names)
    await transaction.execute(insert(table).from_select(column_names, select(recordset)))


async def update_rows(
    transaction: Transaction,
    table: Table,
    *,
    team_id: UUID,
    where: ColumnElement[bool],
    values: Mapping[str, Any],
) -> Sequence[UUID]:
    """Set `values` on the team's rows that match `where`, and return their ids."""
    await lock_team(transaction, team_id=team_id)
    result = await transaction.scalars(select(table.c.id).where(table.c.team_id == team_id, where))
    ids = result.all()
    if ids:
        first_revision = await take_revisions(transaction, team_id=team_id, count=len(ids))
        numbered_ids = (
            func.unnest(literal(ids, ARRAY(Uuid)))
            .table_valued("id", with_ordinality="number")
            .render_derived()
        )
        revision = numbered_ids.c.number + (first_revision - 1)
        await transaction.execute(
            update(table)
            .where(table.c.team_id == team_id, table.c.id == numbered_ids.c.id)
            .values({**values, "revision": revision, "updated_at": func.now()})
        )
    return ids


async def write_tombstones(
    transaction: Transaction, table: Table, *, team_id: UUID, ids: Sequence[UUID]
) -> None:
    rows = [{"type": table.name, "id": row_id} for row_id in ids]
    await insert_rows(transaction, tombstones, team_id=team_id, rows=rows)
