"""A token is a JWT that names a session row. Deleting the row revokes the token."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, insert, select

from cartera.auth.models import sessions
from cartera.context import Context, Transaction
from cartera.errors import UnauthorizedError
from cartera.settings import Settings
from cartera.sync.hints import create_session_ended_hint
from cartera.teams.models import member_tombstones, members
from cartera.teams.schemas import Role

JWT_ALGORITHM = "HS256"

SELECT_SESSION_ROLE = (
    select(members.c.role)
    .join_from(sessions, members)
    .where(sessions.c.team_id == bindparam("team_id"), sessions.c.id == bindparam("session_id"))
)


@dataclass(frozen=True, slots=True)
class Caller:
    """The signed-in member behind a request."""

    team_id: UUID
    member_id: UUID
    session_id: UUID
    role: Role


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), JWT_ALGORITHM)


async def create_session_token(
    transaction: Transaction, settings: Settings, *, team_id: UUID, member_id: UUID
) -> str:
    session_id = uuid4()
    await transaction.execute(
        insert(sessions).values(team_id=team_id, id=session_id, member_id=member_id)
    )
    claims = {"sub": str(member_id), "tid": str(team_id), "sid": str(session_id)}
    return jwt.encode(claims, load_signing_key(settings.secret_key), JWT_ALGORITHM)


# Decoding takes a tenth of a write's CPU time. The session row is still read on every request.
@lru_cache(maxsize=4096)
def decode_token(token: str, secret_key: SecretStr) -> tuple[UUID, UUID, UUID]:
    """Return the team id, member id and session id of a correctly signed token."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            [JWT_ALGORITHM],
            options={"require": ["tid", "sub", "sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError("session_expired", "The bearer token is invalid.") from None
    return UUID(claims["tid"]), UUID(claims["sub"]), UUID(claims["sid"])


async def authenticate_token(context: Context, token: str) -> Caller:
    team_id, member_id, session_id = decode_token(token, context.settings.secret_key)
    async with context.connect() as connection:
        role = await connection.scalar(
            SELECT_SESSION_ROLE, {"team_id": team_id, "session_id": session_id}
        )
        if role is not None:
            return Caller(team_id, member_id, session_id, role)
        if await connection.scalar(select(exists().where(member_tombstones.c.id == member_id))):
            raise UnauthorizedError("account_deleted", "The token's account was deleted.")
    raise UnauthorizedError("session_expired", "The token's session has ended.")


async def end_sessions(
    transaction: Transaction,
    *,
    team_id: UUID,
    member_id: UUID | None = None,
    session_id: UUID | None = None,
    kept_session_id: UUID | None = None,
) -> None:
    """End the team's sessions, or only those that match, and close their WebSockets."""
    statement = delete(sessions).where(sessions.c.team_id == team_id).returning(sessions.c.id)
    if member_id is not None:
        statement = statement.where(sessions.c.member_id == member_id)
    if session_id is not None:
        statement = statement.where(sessions.c.id == session_id)
    if kept_session_id is not None:
        statement = statement.where(sessions.c.id != kept_session_id)
    for ended_session_id in await transaction.scalars(statement):
        transaction.publish_hint(team_id, create_session_ended_hint(ended_session_id))
