from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Table, Uuid, any_, delete, func, literal
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.context import Transaction
from cartera.records.references import REFERENCES, Reference
from cartera.sync.revisions import lock_team, update_rows, write_tombstones


async def delete_rows(
    transaction: Transaction, table: Table, *, team_id: UUID, where: ColumnElement[bool]
) -> Sequence[UUID]:
    """Delete rows of any synced table, with their tombstones and cascades. Return their ids."""
    await lock_team(transaction, team_id=team_id)
    result = await transaction.scalars(
        delete(table).where(table.c.team_id == team_id, where).returning(table.c.id)
    )
    ids = result.all()
    if ids:
        await write_tombstones(transaction, table, team_id=team_id, ids=ids)
        for reference in REFERENCES:
            if reference.target is table:
                await remove_references(transaction, reference, team_id=team_id, target_ids=ids)
    return ids


async def remove_references(
    transaction: Transaction, reference: Reference, *, team_id: UUID, target_ids: Sequence[UUID]
) -> None:
    column = reference.column
    if reference.is_list:
        for target_id in target_ids:
            await update_rows(
                transaction,
                column.table,
                team_id=team_id,
                where=column.contains([target_id]),
                values={column.name: func.array_remove(column, target_id)},
            )
        return

    is_referring = column == any_(literal(target_ids, ARRAY(Uuid)))
    if reference.cascades:
        await delete_rows(transaction, column.table, team_id=team_id, where=is_referring)
    else:
        await update_rows(
            transaction,
            column.table,
            team_id=team_id,
            where=is_referring,
            values={column.name: None},
        )
