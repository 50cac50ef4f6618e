from datetime import timedelta

from sqlalchemy import delete, func

from cartera.context import Context
from cartera.jobs.registry import define_job
from cartera.records.models import idempotency_keys

# A phone that lost a response can stay offline for months before it retries.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=180)


@define_job("records.prune_idempotency_keys", interval=timedelta(days=1))
async def prune_idempotency_keys(context: Context) -> None:
    is_expired = idempotency_keys.c.created_at < func.now() - IDEMPOTENCY_KEY_RETENTION
    async with context.begin() as transaction:
        await transaction.execute(delete(idempotency_keys).where(is_expired))
