"""Resets a password with a mailed code. A member has at most one code, and it works once."""

import hmac
import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, insert, select, update

from cartera import limits
from cartera.auth.models import password_reset_codes as codes
from cartera.auth.passwords import hash_password
from cartera.auth.rate_limits import RateLimit, clear_attempts, count_attempt, limit_failures
from cartera.auth.schemas import PasswordResetConfirmation
from cartera.auth.service import list_sign_in_limits
from cartera.auth.sessions import end_sessions
from cartera.context import Context, Transaction
from cartera.errors import ApiError
from cartera.mail.composition import compose_reset_mail
from cartera.mail.outbox import enqueue_mail, require_mail
from cartera.settings import Settings
from cartera.sync.revisions import lock_team
from cartera.teams.models import members
from cartera.teams.schemas import Member
from cartera.teams.service import convert_member_row

CODE_LIFETIME = timedelta(minutes=30)
MAX_REQUESTS_PER_EMAIL = 3
MAX_REQUESTS_PER_ADDRESS = 20
MAX_FAILURES_PER_EMAIL = 5
MAX_FAILURES_PER_ADDRESS = 20


def hash_code(settings: Settings, code: str) -> str:
    """A keyed hash, since a plain hash of so few digits is reversed at once."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"password-reset:{code}".encode(), "sha256").hex()


async def lock_account(transaction: Transaction, *, email: str) -> Member | None:
    """Lock the team of the account with `email`, and return the account as it is under the lock."""
    team_id = await transaction.scalar(select(members.c.team_id).where(members.c.email == email))
    if team_id is None:
        return None
    await lock_team(transaction, team_id=team_id)
    result = await transaction.execute(
        select(members).where(members.c.team_id == team_id, members.c.email == email)
    )
    row = result.one_or_none()
    return convert_member_row(row) if row else None


async def revoke_reset_code(transaction: Transaction, *, team_id: UUID, member_id: UUID) -> None:
    await transaction.execute(
        delete(codes).where(codes.c.team_id == team_id, codes.c.member_id == member_id)
    )


async def replace_password(
    transaction: Transaction,
    *,
    team_id: UUID,
    member_id: UUID,
    password_hash: str,
    kept_session_id: UUID | None = None,
) -> None:
    """Store `password_hash`, and revoke the member's reset code and sessions."""
    await lock_team(transaction, team_id=team_id)
    await transaction.execute(
        update(members)
        .where(members.c.team_id == team_id, members.c.id == member_id)
        .values(password_hash=password_hash)
    )
    await revoke_reset_code(transaction, team_id=team_id, member_id=member_id)
    await end_sessions(
        transaction, team_id=team_id, member_id=member_id, kept_session_id=kept_session_id
    )


async def send_reset_code(context: Context, *, email: str, client_address: str) -> None:
    require_mail(context.settings)
    await count_attempt(
        context,
        RateLimit(f"reset-request-address:{client_address}", MAX_REQUESTS_PER_ADDRESS),
        RateLimit(f"reset-request-email:{email}", MAX_REQUESTS_PER_EMAIL),
    )
    async with context.begin() as transaction:
        member = await lock_account(transaction, email=email)
        if member is None:
            return
        code = str(secrets.randbelow(10**limits.RESET_CODE_LENGTH)).zfill(limits.RESET_CODE_LENGTH)
        await revoke_reset_code(transaction, team_id=member.team_id, member_id=member.id)
        await transaction.execute(
            insert(codes).values(
                team_id=member.team_id,
                member_id=member.id,
                code_hash=hash_code(context.settings, code),
                expires_at=func.now() + CODE_LIFETIME,
            )
        )
        mail = compose_reset_mail(member, code=code, lifetime=CODE_LIFETIME)
        await enqueue_mail(transaction, mail, member=member, lifetime=CODE_LIFETIME)


async def is_code_valid(transaction: Transaction, member: Member, *, code_hash: str) -> bool:
    stored_hash = await transaction.scalar(
        select(codes.c.code_hash).where(
            codes.c.team_id == member.team_id,
            codes.c.member_id == member.id,
            codes.c.expires_at > func.now(),
        )
    )
    return stored_hash is not None and hmac.compare_digest(stored_hash, code_hash)


async def reset_password(
    context: Context, request: PasswordResetConfirmation, *, client_address: str
) -> None:
    code_hash = hash_code(context.settings, re.sub(r"[\s-]", "", request.code))
    async with limit_failures(
        context,
        RateLimit(f"reset-confirm-address:{client_address}", MAX_FAILURES_PER_ADDRESS),
        RateLimit(f"reset-confirm-email:{request.email}", MAX_FAILURES_PER_EMAIL),
    ):
        password_hash = await hash_password(request.password, rounds=context.settings.bcrypt_rounds)
        async with context.begin() as transaction:
            member = await lock_account(transaction, email=request.email)
            if member is None or not await is_code_valid(transaction, member, code_hash=code_hash):
                raise ApiError(
                    422,
                    "reset_code_invalid",
                    "code is incorrect, used or expired.",
                    fields={"code": "invalid"},
                )
            await replace_password(
                transaction,
                team_id=member.team_id,
                member_id=member.id,
                password_hash=password_hash,
            )
            # The failures that led to the reset must not block the sign-in that follows it.
            await clear_attempts(
                transaction, *list_sign_in_limits(email=member.email, client_address=client_address)
            )
