import re
import secrets
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.context import Transaction
from cartera.errors import ApiError, ForbiddenError, NotFoundError
from cartera.sync.revisions import lock_team, take_revisions, update_rows
from cartera.teams.models import members, teams
from cartera.teams.schemas import Member, OwnedTeam, Role

# No 0, O, 1, I or L, which are confused when a code is read aloud or typed.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            409, "email_taken", "An account with this email exists.", fields={"email": "taken"}
        )


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def convert_member_row(row: Row[Any]) -> Member:
    return Member.model_validate({**row._asdict(), "uid": row.id})


async def create_team(
    transaction: Transaction, *, team_id: UUID, name: str, owner_id: UUID
) -> None:
    await transaction.execute(
        insert(teams).values(
            id=team_id, name=name, owner_id=owner_id, invite_code=generate_invite_code()
        )
    )


async def get_team(connection: AsyncConnection, *, team_id: UUID) -> OwnedTeam:
    result = await connection.execute(select(teams).where(teams.c.id == team_id))
    return OwnedTeam.model_validate(result.one()._asdict())


async def lock_owned_team(transaction: Transaction, *, team_id: UUID, owner_id: UUID) -> OwnedTeam:
    """Lock the team, and refuse a caller who lost the ownership while waiting for the lock."""
    await lock_team(transaction, team_id=team_id)
    team = await get_team(transaction.connection, team_id=team_id)
    if team.owner_id != owner_id:
        raise ForbiddenError("This route requires the role owner.")
    return team


async def get_invited_team_id(connection: AsyncConnection, *, invite_code: str) -> UUID:
    normalized_code = re.sub(r"[\s-]", "", invite_code).upper()
    team_id: UUID | None = await connection.scalar(
        select(teams.c.id).where(teams.c.invite_code == normalized_code)
    )
    if team_id is None:
        raise ApiError(
            422,
            "invite_code_invalid",
            "inviteCode matches no team.",
            fields={"inviteCode": "invalid"},
        )
    return team_id


async def create_member(
    transaction: Transaction,
    *,
    team_id: UUID,
    member_id: UUID,
    email: str,
    password_hash: str,
    name: str,
    role: Role,
    locale: str = "en",
    time_zone: str = "UTC",
) -> Member:
    result = await transaction.execute(
        insert(members)
        .values(
            team_id=team_id,
            id=member_id,
            email=email,
            password_hash=password_hash,
            name=name,
            role=role,
            locale=locale,
            time_zone=time_zone,
            revision=await take_revisions(transaction, team_id=team_id),
        )
        .on_conflict_do_nothing(index_elements=[members.c.email])
        .returning(members)
    )
    row = result.one_or_none()
    if row is None:
        raise EmailTakenError
    return convert_member_row(row)


async def get_member(connection: AsyncConnection, *, team_id: UUID, member_id: UUID) -> Member:
    result = await connection.execute(
        select(members).where(members.c.team_id == team_id, members.c.id == member_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"The team has no member {member_id}.")
    return convert_member_row(row)


async def update_member(
    transaction: Transaction, *, team_id: UUID, member_id: UUID, changes: Mapping[str, Any]
) -> Member:
    await update_rows(
        transaction, members, team_id=team_id, where=members.c.id == member_id, values=changes
    )
    return await get_member(transaction.connection, team_id=team_id, member_id=member_id)
