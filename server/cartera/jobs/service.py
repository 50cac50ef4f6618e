from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from cartera.context import Context
from cartera.jobs.models import job_runs
from cartera.jobs.registry import Job

PERIOD_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


async def run_job(context: Context, job: Job, arguments: dict[str, Any]) -> None:
    if job.interval is None:
        await job.function(context, **arguments)
    else:
        await run_once_per_period(context, job, job.interval)


async def run_once_per_period(context: Context, job: Job, interval: timedelta) -> None:
    """Run `job`, unless another worker is running it or has finished it in the current period.

    The claim commits after the job, so a run that fails or is killed is repeated.
    """
    period_start = func.date_bin(interval, func.now(), PERIOD_ORIGIN)
    claim = (
        insert(job_runs)
        .values(name=job.name)
        .on_conflict_do_update(
            index_elements=[job_runs.c.name],
            set_={"started_at": func.now()},
            where=job_runs.c.started_at < period_start,
        )
        .returning(job_runs.c.name)
    )
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended(job.name, 0)))
    async with context.begin() as transaction:
        if await transaction.scalar(try_lock) and await transaction.scalar(claim):
            await job.function(context)
