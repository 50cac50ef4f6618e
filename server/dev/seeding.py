"""Loads a whole team in one request, for demo data, tests and benchmarks."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field, ValidationError
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from cartera.auth.passwords import hash_password
from cartera.auth.schemas import AccountEmail, Password, Session
from cartera.auth.service import start_session
from cartera.context import AppContext, Transaction
from cartera.errors import ValidationFailedError, convert_validation_issues
from cartera.records.record_types import RECORD_TYPES, RecordType
from cartera.records.service import get_completion_time
from cartera.schemas import ApiModel, Instant, Locale, Name, TimeZone
from cartera.settings import Settings
from cartera.sync.revisions import insert_rows
from cartera.teams import service as teams_service
from cartera.teams.schemas import OwnedTeam, Role, TeamName

router = APIRouter(prefix="/dev")

# After a load of this size, PostgreSQL plans badly until its statistics are refreshed.
MIN_ANALYZED_ROW_COUNT = 1000

RecordTypeName = Literal[
    "clients", "contacts", "projects", "tasks", "events", "contracts", "transactions"
]


class SeedMember(ApiModel):
    uid: UUID = Field(default_factory=uuid4)
    name: Name
    email: AccountEmail
    password: Password
    role: Role = "member"
    locale: Locale = "en"
    time_zone: TimeZone = "UTC"


class SeedMetadata(ApiModel):
    id: UUID
    created_at: Instant | None = None
    updated_at: Instant | None = None
    completed_at: Instant | None = None


class SeedRequest(ApiModel):
    team_name: TeamName
    members: list[SeedMember] = Field(min_length=1)
    records: dict[RecordTypeName, list[dict[str, Any]]] = Field(default_factory=dict)


class SeededTeam(ApiModel):
    team: OwnedTeam
    sessions: list[Session]


def convert_record(record_type: RecordType, record: Mapping[str, Any]) -> dict[str, Any]:
    try:
        row = dict(record_type.fields_model.model_validate(record))
        metadata = SeedMetadata.model_validate(record)
    except ValidationError as error:
        cause = convert_validation_issues(error.errors())
        raise ValidationFailedError(
            f"{record_type.name}/{record.get('id')}: {cause.detail}", cause.fields
        ) from None
    row["id"] = metadata.id
    row["created_at"] = metadata.created_at or datetime.now(UTC)
    row["updated_at"] = metadata.updated_at or row["created_at"]
    if record_type.name == "tasks":
        row["completed_at"] = get_completion_time(
            status=row["status"], completed_at=metadata.completed_at
        )
    return row


async def insert_team(
    transaction: Transaction, settings: Settings, body: SeedRequest
) -> SeededTeam:
    team_id = uuid4()
    owner = next((member for member in body.members if member.role == "owner"), body.members[0])
    await teams_service.create_team(
        transaction, team_id=team_id, name=body.team_name, owner_id=owner.uid
    )
    sessions = []
    for seed_member in body.members:
        member = await teams_service.create_member(
            transaction,
            team_id=team_id,
            member_id=seed_member.uid,
            email=seed_member.email,
            password_hash=await hash_password(seed_member.password, rounds=settings.bcrypt_rounds),
            name=seed_member.name,
            role="owner" if seed_member is owner else "member",
            locale=seed_member.locale,
            time_zone=seed_member.time_zone,
        )
        sessions.append(await start_session(transaction, settings, member))

    for name, records in body.records.items():
        record_type = RECORD_TYPES[name]
        rows = [convert_record(record_type, record) for record in records]
        await insert_rows(transaction, record_type.table, team_id=team_id, rows=rows)
        if len(rows) >= MIN_ANALYZED_ROW_COUNT:
            await transaction.execute(text(f"ANALYZE (SKIP_LOCKED) {name}"))

    team = await teams_service.get_team(transaction.connection, team_id=team_id)
    return SeededTeam(team=team, sessions=sessions)


@router.post("/teams", status_code=201)
async def seed_team(body: SeedRequest, context: AppContext) -> SeededTeam:
    try:
        async with context.begin() as transaction:
            return await insert_team(transaction, context.settings, body)
    except IntegrityError as error:
        raise ValidationFailedError(f"records are inconsistent: {error.orig}") from None
