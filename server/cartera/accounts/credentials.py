from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from cartera.auth.password_reset import revoke_reset_code
from cartera.auth.passwords import verify_password
from cartera.auth.rate_limits import RateLimit, count_attempt
from cartera.auth.sessions import Caller
from cartera.context import Context, Transaction
from cartera.errors import ApiError
from cartera.teams.models import members
from cartera.teams.schemas import Member
from cartera.teams.service import EmailTakenError, update_member

MAX_CREDENTIAL_CHANGES_PER_MEMBER = 10


async def verify_current_password(context: Context, caller: Caller, *, password: str) -> None:
    """Raise 422 for a wrong password. A 401 would tell the app that its session has ended."""
    await count_attempt(
        context, RateLimit(f"credentials:{caller.member_id}", MAX_CREDENTIAL_CHANGES_PER_MEMBER)
    )
    async with context.connect() as connection:
        password_hash = await connection.scalar(
            select(members.c.password_hash).where(
                members.c.team_id == caller.team_id, members.c.id == caller.member_id
            )
        )
    if password_hash is None or not await verify_password(password, password_hash):
        raise ApiError(
            422,
            "password_incorrect",
            "currentPassword is incorrect.",
            fields={"currentPassword": "invalid"},
        )


async def change_email(transaction: Transaction, caller: Caller, *, email: str) -> Member:
    try:
        member = await update_member(
            transaction,
            team_id=caller.team_id,
            member_id=caller.member_id,
            changes={"email": email},
        )
    except IntegrityError:
        raise EmailTakenError from None
    # Whoever reads the previous mailbox must not be able to reset the password.
    await revoke_reset_code(transaction, team_id=caller.team_id, member_id=caller.member_id)
    return member
