import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, union_all, update

from cartera.attachments.models import attachments
from cartera.attachments.storage import delete_files, delete_stale_temporary_files
from cartera.chat.models import messages
from cartera.context import Context
from cartera.jobs.registry import define_job
from cartera.records.deletion import delete_rows
from cartera.records.models import contracts
from cartera.sync.revisions import TeamDeletedError, lock_team

CLEAN_UP_INTERVAL = timedelta(days=1)
# A reference can have ended up to one interval after the run that last saw it.
UNREFERENCED_RETENTION = timedelta(days=30) + CLEAN_UP_INTERVAL
TEMPORARY_FILE_RETENTION = timedelta(days=1)


async def delete_unreferenced_attachments(context: Context, *, team_id: UUID) -> None:
    referenced_ids = union_all(
        select(func.unnest(contracts.c.attachment_ids)).where(contracts.c.team_id == team_id),
        select(messages.c.attachment_id).where(
            messages.c.team_id == team_id, messages.c.attachment_id.is_not(None)
        ),
    )
    async with context.begin() as transaction:
        # No contract or message can gain a reference while the team is locked.
        await lock_team(transaction, team_id=team_id)
        await transaction.execute(
            update(attachments)
            .where(attachments.c.team_id == team_id, attachments.c.id.in_(referenced_ids))
            .values(last_referenced_at=func.now())
        )
        is_expired = attachments.c.last_referenced_at < func.now() - UNREFERENCED_RETENTION
        ids = await delete_rows(transaction, attachments, team_id=team_id, where=is_expired)
    await delete_files(context.settings, team_id=team_id, attachment_ids=ids)


@define_job("attachments.delete_unused_files", interval=CLEAN_UP_INTERVAL)
async def delete_unused_files(context: Context) -> None:
    await asyncio.to_thread(
        delete_stale_temporary_files, context.settings, max_age=TEMPORARY_FILE_RETENTION
    )
    async with context.connect() as connection:
        team_ids = (await connection.scalars(select(attachments.c.team_id).distinct())).all()
    for team_id in team_ids:
        with suppress(TeamDeletedError):
            await delete_unreferenced_attachments(context, team_id=team_id)
