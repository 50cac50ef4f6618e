"""What only a team's owner can do."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select, update

from cartera.accounts.deletion import delete_member
from cartera.auth.rate_limits import RateLimit, count_attempt
from cartera.auth.sessions import Caller
from cartera.context import Context, Transaction
from cartera.errors import ApiError
from cartera.mail.composition import compose_invitation_mail
from cartera.mail.outbox import enqueue_mail, require_mail
from cartera.sync.revisions import take_revisions
from cartera.teams.models import members, teams
from cartera.teams.schemas import OwnedTeam, Team
from cartera.teams.service import (
    generate_invite_code,
    get_member,
    get_team,
    lock_owned_team,
    update_member,
)

MAX_DAILY_INVITATIONS_PER_TEAM = 50
MAX_DAILY_INVITATIONS_PER_RECIPIENT = 5
INVITATION_MAIL_LIFETIME = timedelta(days=3)


async def update_team(transaction: Transaction, caller: Caller, **values: Any) -> OwnedTeam:
    await lock_owned_team(transaction, team_id=caller.team_id, owner_id=caller.member_id)
    revision = await take_revisions(transaction, team_id=caller.team_id)
    await transaction.execute(
        update(teams).where(teams.c.id == caller.team_id).values(**values, revision=revision)
    )
    return await get_team(transaction.connection, team_id=caller.team_id)


async def replace_invite_code(transaction: Transaction, caller: Caller) -> OwnedTeam:
    """The code is never synced. The team's new revision tells the owner's phones to fetch it."""
    return await update_team(transaction, caller, invite_code=generate_invite_code())


async def remove_member(transaction: Transaction, caller: Caller, *, member_id: UUID) -> OwnedTeam:
    team = await replace_invite_code(transaction, caller)
    member = await get_member(transaction.connection, team_id=team.id, member_id=member_id)
    await delete_member(transaction, team_id=team.id, member_id=member.id)
    return team


async def transfer_ownership(transaction: Transaction, caller: Caller, *, member_id: UUID) -> Team:
    team = await update_team(transaction, caller, owner_id=member_id)
    for changed_id, role in ((caller.member_id, "member"), (member_id, "owner")):
        await update_member(
            transaction, team_id=team.id, member_id=changed_id, changes={"role": role}
        )
    return Team.model_validate(team.model_dump())


async def send_invitation(
    context: Context, caller: Caller, *, email: str, locale: str | None
) -> None:
    require_mail(context.settings)
    day = timedelta(days=1)
    await count_attempt(
        context,
        RateLimit(f"invitation-team:{caller.team_id}", MAX_DAILY_INVITATIONS_PER_TEAM, day),
        RateLimit(f"invitation-recipient:{email}", MAX_DAILY_INVITATIONS_PER_RECIPIENT, day),
    )
    async with context.begin() as transaction:
        team = await lock_owned_team(transaction, team_id=caller.team_id, owner_id=caller.member_id)
        is_member = exists().where(members.c.team_id == team.id, members.c.email == email)
        if await transaction.scalar(select(is_member)):
            raise ApiError(
                409, "already_member", "email belongs to a member.", fields={"email": "taken"}
            )
        owner = await get_member(transaction.connection, team_id=team.id, member_id=team.owner_id)
        mail = compose_invitation_mail(
            context.settings, team, owner, recipient=email, locale=locale or owner.locale
        )
        await enqueue_mail(transaction, mail, member=owner, lifetime=INVITATION_MAIL_LIFETIME)
