"""The references between synced tables: checked on a write, and followed on a delete."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, Table, Uuid, any_, bindparam, false, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.attachments.models import attachments
from cartera.chat.models import conversations
from cartera.context import Transaction
from cartera.errors import ApiError, ValidationFailedError
from cartera.records.models import (
    clients,
    contacts,
    contracts,
    events,
    projects,
    tasks,
    transactions,
)
from cartera.sync.models import tombstones
from cartera.teams.models import members


class Reference:
    """A column that holds an id, or a list of ids, of rows in `target`.

    Deleting the target deletes the referring row if `cascades`, and clears the reference otherwise.
    """

    def __init__(self, column: Column[Any], target: Table, *, cascades: bool = False) -> None:
        self.column = column
        self.target = target
        self.cascades = cascades
        self.is_list = isinstance(column.type, ARRAY)

        team_id = bindparam("team_id", type_=Uuid)
        ids = any_(bindparam("ids", type_=ARRAY(Uuid)))
        self.select_deletion_flags = union_all(
            select(target.c.id, false()).where(target.c.team_id == team_id, target.c.id == ids),
            select(tombstones.c.id, true()).where(
                tombstones.c.team_id == team_id,
                tombstones.c.type == target.name,
                tombstones.c.id == ids,
            ),
        )


REFERENCES = (
    Reference(contacts.c.client_id, clients, cascades=True),
    Reference(projects.c.client_id, clients),
    Reference(tasks.c.project_id, projects, cascades=True),
    Reference(tasks.c.assignee_uid, members),
    Reference(events.c.client_id, clients),
    Reference(events.c.series_id, events, cascades=True),
    Reference(events.c.attendee_uids, members),
    Reference(contracts.c.client_id, clients),
    Reference(contracts.c.renewed_from_id, contracts),
    Reference(contracts.c.attachment_ids, attachments),
    Reference(transactions.c.client_id, clients),
    Reference(conversations.c.contact_id, contacts),
)


async def resolve_reference(
    transaction: Transaction, reference: Reference, *, team_id: UUID, value: Any
) -> Any:
    """Return `value` without its deleted targets. Raise for an unknown or a required target."""
    ids = value if reference.is_list else [value]
    result = await transaction.execute(
        reference.select_deletion_flags, {"team_id": team_id, "ids": ids}
    )
    is_deleted_by_id: dict[UUID, bool] = dict(result.all())
    field = to_camel(reference.column.name)

    if len(is_deleted_by_id) < len(ids):
        raise ValidationFailedError(
            f"{field} holds an id that is not in {reference.target.name}.", {field: "not_found"}
        )
    if reference.is_list:
        return [target_id for target_id in ids if not is_deleted_by_id[target_id]]
    if not is_deleted_by_id[value]:
        return value
    if reference.column.nullable:
        return None
    raise ApiError(
        410, "record_deleted", f"{field} names a deleted record.", fields={field: "deleted"}
    )


async def resolve_references(
    transaction: Transaction,
    table: Table,
    *,
    team_id: UUID,
    values: Mapping[str, Any],
    stored: Mapping[str, Any],
) -> dict[str, Any]:
    """Resolve each reference that changed. A stored one is valid, since deletes clear them."""
    resolved_values = dict(values)
    for reference in REFERENCES:
        name = reference.column.name
        if reference.column.table is table and values[name] and values[name] != stored.get(name):
            resolved_values[name] = await resolve_reference(
                transaction, reference, team_id=team_id, value=values[name]
            )
    return resolved_values
