from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Response

from cartera.auth.dependencies import CurrentMember
from cartera.context import AppContext
from cartera.partial import get_set_fields
from cartera.records import service
from cartera.records.record_types import RECORD_TYPES, RecordType
from cartera.schemas import STORABLE_TEXT_PATTERN

router = APIRouter(prefix="/records", tags=["records"])

RecordId = Annotated[UUID, Path(alias="id")]
IdempotencyKey = Annotated[
    str | None,
    Header(alias="Idempotency-Key", min_length=1, max_length=200, pattern=STORABLE_TEXT_PATTERN),
]


def add_record_routes(record_type: RecordType) -> None:
    path = f"/{record_type.name}/{{id}}"
    singular_name = record_type.model.__name__.lower()

    @router.put(path, name=f"put_{singular_name}", response_model=record_type.model)
    async def put_record(
        record_id: RecordId,
        body: record_type.changes_model,  # type: ignore[name-defined]
        caller: CurrentMember,
        context: AppContext,
        idempotency_key: IdempotencyKey = None,
    ) -> Response:
        """Create the record, or change only the fields in the body.

        A request with `baseValues` never creates. A repeated `Idempotency-Key` changes nothing.
        """
        changes = get_set_fields(body)
        base_values = changes.pop("base_values", None)
        async with context.begin() as transaction:
            record_json = await service.put_record(
                transaction,
                record_type,
                team_id=caller.team_id,
                record_id=record_id,
                changes=changes,
                base_values=None if base_values is None else get_set_fields(base_values),
                idempotency_key=idempotency_key,
            )
        return Response(record_json, media_type="application/json")

    @router.delete(path, name=f"delete_{singular_name}", status_code=204)
    async def delete_record(
        record_id: RecordId, caller: CurrentMember, context: AppContext
    ) -> None:
        """Delete the record, with its cascades. An unknown id also gets 204."""
        async with context.begin() as transaction:
            await service.delete_record(
                transaction, record_type, team_id=caller.team_id, record_id=record_id
            )


for record_type in RECORD_TYPES.values():
    add_record_routes(record_type)
