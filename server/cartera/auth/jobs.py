from datetime import timedelta

from sqlalchemy import delete, func

from cartera.auth.models import password_reset_codes, rate_limit_counters
from cartera.context import Context
from cartera.jobs.registry import define_job


@define_job("auth.prune_rate_limit_counters", interval=timedelta(hours=1))
async def prune_rate_limit_counters(context: Context) -> None:
    async with context.begin() as transaction:
        await transaction.execute(
            delete(rate_limit_counters).where(rate_limit_counters.c.expires_at < func.now())
        )


@define_job("auth.prune_password_reset_codes", interval=timedelta(hours=1))
async def prune_password_reset_codes(context: Context) -> None:
    async with context.begin() as transaction:
        await transaction.execute(
            delete(password_reset_codes).where(password_reset_codes.c.expires_at < func.now())
        )
