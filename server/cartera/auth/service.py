from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, select

from cartera import limits
from cartera.auth.passwords import hash_password, verify_password
from cartera.auth.rate_limits import RateLimit, limit_failures
from cartera.auth.schemas import Session, SignInRequest, SignUpRequest
from cartera.auth.sessions import create_session_token
from cartera.context import Context, Transaction
from cartera.errors import UnauthorizedError, ValidationFailedError
from cartera.settings import Settings
from cartera.sync.revisions import lock_team
from cartera.teams import service as teams_service
from cartera.teams.models import members
from cartera.teams.schemas import Member, Team

MAX_SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS = 10
# Higher, so that one stranger cannot lock a member out.
MAX_SIGN_IN_FAILURES_PER_EMAIL = 50
MAX_SIGN_IN_FAILURES_PER_ADDRESS = 200
MAX_INVITE_CODE_FAILURES_PER_ADDRESS = 20


async def start_session(transaction: Transaction, settings: Settings, member: Member) -> Session:
    token = await create_session_token(
        transaction, settings, team_id=member.team_id, member_id=member.id
    )
    team = await teams_service.get_team(transaction.connection, team_id=member.team_id)
    visible_team = team if member.role == "owner" else Team.model_validate(team.model_dump())
    return Session(token=token, member=member, team=visible_team)


async def resolve_invite_code(context: Context, *, invite_code: str, client_address: str) -> UUID:
    rate_limit = RateLimit(f"invite-code:{client_address}", MAX_INVITE_CODE_FAILURES_PER_ADDRESS)
    async with limit_failures(context, rate_limit), context.connect() as connection:
        return await teams_service.get_invited_team_id(connection, invite_code=invite_code)


async def create_account(
    transaction: Transaction,
    request: SignUpRequest,
    *,
    password_hash: str,
    invited_team_id: UUID | None,
) -> Member:
    member_id = uuid4()
    team_id = invited_team_id or uuid4()
    if invited_team_id is None:
        if request.team_name is None:
            raise ValidationFailedError(
                "teamName or inviteCode is required.", {"teamName": "required"}
            )
        await teams_service.create_team(
            transaction, team_id=team_id, name=request.team_name, owner_id=member_id
        )
    return await teams_service.create_member(
        transaction,
        team_id=team_id,
        member_id=member_id,
        email=request.email,
        password_hash=password_hash,
        name=request.name or request.email.partition("@")[0][: limits.NAME_MAX_LENGTH],
        role="member" if invited_team_id else "owner",
        locale=request.locale,
        time_zone=request.time_zone,
    )


def list_sign_in_limits(*, email: str, client_address: str) -> list[RateLimit]:
    return [
        RateLimit(f"sign-in-email:{email}", MAX_SIGN_IN_FAILURES_PER_EMAIL),
        RateLimit(f"sign-in:{client_address}:{email}", MAX_SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS),
    ]


async def is_password_current(transaction: Transaction, member_row: Row[Any]) -> bool:
    """Lock the team, and check that no password change or deletion overtook the verification."""
    await lock_team(transaction, team_id=member_row.team_id)
    password_hash = await transaction.scalar(
        select(members.c.password_hash).where(
            members.c.team_id == member_row.team_id, members.c.id == member_row.id
        )
    )
    return bool(password_hash == member_row.password_hash)


async def sign_in(context: Context, request: SignInRequest, *, client_address: str) -> Session:
    async with limit_failures(
        context,
        RateLimit(f"sign-in-address:{client_address}", MAX_SIGN_IN_FAILURES_PER_ADDRESS),
        *list_sign_in_limits(email=request.email, client_address=client_address),
    ):
        async with context.connect() as connection:
            result = await connection.execute(
                select(members).where(members.c.email == request.email)
            )
        row = result.one_or_none()
        if row is None:
            # An unknown email takes as long as a wrong password.
            await hash_password(request.password, rounds=context.settings.bcrypt_rounds)
        elif await verify_password(request.password, row.password_hash):
            async with context.begin() as transaction:
                if await is_password_current(transaction, row):
                    member = teams_service.convert_member_row(row)
                    return await start_session(transaction, context.settings, member)
        raise UnauthorizedError("invalid_credentials", "email or password is incorrect.")
