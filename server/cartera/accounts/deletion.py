"""A deleted account leaves a tombstone, which tells its phones to erase their copy."""

import logging
import unicodedata
from uuid import UUID

from sqlalchemy import delete, insert, select

from cartera.accounts.models import pending_file_deletions
from cartera.attachments.storage import delete_team_files
from cartera.auth.sessions import end_sessions
from cartera.context import Context, Transaction
from cartera.errors import ApiError, ValidationFailedError
from cartera.records.deletion import delete_rows
from cartera.sync.revisions import lock_team
from cartera.teams.models import member_tombstones, members, teams
from cartera.teams.service import get_team, lock_owned_team

logger = logging.getLogger(__name__)


async def delete_member(transaction: Transaction, *, team_id: UUID, member_id: UUID) -> None:
    """Delete the account and keep the team's records."""
    await lock_team(transaction, team_id=team_id)
    team = await get_team(transaction.connection, team_id=team_id)
    if team.owner_id == member_id:
        raise ApiError(
            409, "owner_cannot_leave", "The owner must transfer the ownership or delete the team."
        )
    await end_sessions(transaction, team_id=team_id, member_id=member_id)
    if await delete_rows(transaction, members, team_id=team_id, where=members.c.id == member_id):
        await transaction.execute(insert(member_tombstones).values(id=member_id))


def normalize_team_name(name: str) -> str:
    """Drop the differences that a user cannot see: Unicode composition and repeated spaces."""
    return " ".join(unicodedata.normalize("NFC", name).split())


async def delete_team(context: Context, *, team_id: UUID, owner_id: UUID, team_name: str) -> None:
    async with context.begin() as transaction:
        team = await lock_owned_team(transaction, team_id=team_id, owner_id=owner_id)
        if normalize_team_name(team_name) != normalize_team_name(team.name):
            raise ValidationFailedError(
                "teamName differs from the team's name.", {"teamName": "invalid"}
            )
        await end_sessions(transaction, team_id=team_id)
        member_ids = select(members.c.id).where(members.c.team_id == team_id)
        await transaction.execute(insert(member_tombstones).from_select(["id"], member_ids))
        await transaction.execute(delete(teams).where(teams.c.id == team_id))
        await transaction.execute(insert(pending_file_deletions).values(id=team_id))
    await finish_file_deletion(context, team_id=team_id)


async def finish_file_deletion(context: Context, *, team_id: UUID) -> None:
    """Delete a deleted team's files. After a failure, the periodic job tries again."""
    try:
        await delete_team_files(context.settings, team_id=team_id)
    except OSError:
        logger.exception("The files of the deleted team %s remain", team_id)
        return
    async with context.begin() as transaction:
        await transaction.execute(
            delete(pending_file_deletions).where(pending_file_deletions.c.id == team_id)
        )
