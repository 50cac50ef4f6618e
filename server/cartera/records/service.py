"""The one write path of all record types."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from cartera.chat.linking import update_contact_links
from cartera.context import Transaction
from cartera.errors import ApiError, NotFoundError, convert_validation_issues
from cartera.records.deletion import delete_rows
from cartera.records.merging import merge_changes
from cartera.records.models import contacts, tasks
from cartera.records.record_types import RecordType
from cartera.records.references import resolve_references
from cartera.sync.revisions import advance_counter


def validate_fields(record_type: RecordType, values: Mapping[str, Any]) -> dict[str, Any]:
    """Validate a whole record, and return its editable columns with defaults filled in."""
    try:
        return dict(record_type.fields_model.model_validate(values))
    except ValidationError as error:
        raise convert_validation_issues(
            [{**issue, "loc": (to_camel(str(issue["loc"][0])),)} for issue in error.errors()]
        ) from None


def get_completion_time(*, status: str, completed_at: datetime | None) -> datetime | None:
    return (completed_at or datetime.now(UTC)) if status == "done" else None


async def put_record(
    transaction: Transaction,
    record_type: RecordType,
    *,
    team_id: UUID,
    record_id: UUID,
    changes: Mapping[str, Any],
    base_values: Mapping[str, Any] | None = None,
    idempotency_key: str | None = None,
) -> str:
    """Create the record or apply `changes` to it, and return it as JSON text."""
    statements = record_type.statements
    record_key = {"record_team_id": team_id, "record_key_id": record_id}

    state = await advance_counter(
        transaction,
        statements.begin_write,
        team_id=team_id,
        count=1,
        record_key_id=record_id,
        idempotency_key=idempotency_key,
    )
    stored = state._asdict()
    if state.revision is None:
        # Only a new statement sees a row or a tombstone committed during the wait for the lock.
        row = (await transaction.execute(statements.select_stored, record_key)).one()
        if row.is_deleted:
            raise ApiError(410, "record_deleted", f"{record_type.name}/{record_id} was deleted.")
        stored = {} if row.revision is None else row._asdict()

    if stored and state.is_repeated:
        return (await transaction.execute(statements.select_json, record_key)).scalar_one()
    if base_values is not None:
        if not stored:
            raise NotFoundError(f"{record_type.name}/{record_id} does not exist.")
        changes = merge_changes(stored=stored, changes=changes, base_values=base_values)

    values = validate_fields(record_type, {**stored, **changes})
    values = await resolve_references(
        transaction, record_type.table, team_id=team_id, values=values, stored=stored
    )
    values["revision"] = state.last_revision
    if record_type.table is tasks:
        values["completed_at"] = get_completion_time(
            status=values["status"], completed_at=stored.get("completed_at")
        )

    if stored:
        changed_values = {name: value for name, value in values.items() if value != stored[name]}
        result = await transaction.execute(statements.update, changed_values | record_key)
    else:
        result = await transaction.execute(
            statements.insert, values | {"team_id": team_id, "id": record_id}
        )
    if record_type.table is contacts:
        await update_contact_links(
            transaction, team_id=team_id, contact_id=record_id, values=values, stored=stored
        )
    return result.scalar_one()


async def delete_record(
    transaction: Transaction, record_type: RecordType, *, team_id: UUID, record_id: UUID
) -> None:
    table = record_type.table
    await delete_rows(transaction, table, team_id=team_id, where=table.c.id == record_id)
