from datetime import timedelta

from sqlalchemy import select

from cartera.accounts.deletion import finish_file_deletion
from cartera.accounts.models import pending_file_deletions
from cartera.context import Context
from cartera.jobs.registry import define_job


@define_job("accounts.finish_file_deletions", interval=timedelta(minutes=5))
async def finish_file_deletions(context: Context) -> None:
    async with context.connect() as connection:
        team_ids = (await connection.scalars(select(pending_file_deletions.c.id))).all()
    for team_id in team_ids:
        await finish_file_deletion(context, team_id=team_id)
