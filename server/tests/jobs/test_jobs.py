import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from cartera.jobs.models import job_runs
from cartera.jobs.registry import Job
from cartera.jobs.service import run_job
from cartera.records.jobs import IDEMPOTENCY_KEY_RETENTION, prune_idempotency_keys
from cartera.records.models import idempotency_keys
from tests.support.api import create_record

# Long enough that no test run crosses the start of a period.
INTERVAL = timedelta(days=100_000)


class CountingJob:
    def __init__(self, failure_count=0):
        self.run_count = 0
        self.failure_count = failure_count
        self.job = Job(f"test.{uuid4().hex}", self.run, INTERVAL)

    async def run(self, context):
        self.run_count += 1
        if self.run_count <= self.failure_count:
            raise RuntimeError("job failure")


async def test_periodic_job_runs_once_for_concurrent_and_late_triggers(context):
    counter = CountingJob()

    await asyncio.gather(*(run_job(context, counter.job, {}) for _ in range(4)))
    await run_job(context, counter.job, {})

    assert counter.run_count == 1


async def test_periodic_job_runs_again_in_the_next_period(context):
    counter = CountingJob()
    await run_job(context, counter.job, {})
    async with context.begin() as transaction:
        await transaction.execute(
            update(job_runs)
            .where(job_runs.c.name == counter.job.name)
            .values(started_at=func.now() - INTERVAL)
        )

    await run_job(context, counter.job, {})

    assert counter.run_count == 2


async def test_failed_periodic_job_is_repeated(context):
    counter = CountingJob(failure_count=1)
    with pytest.raises(RuntimeError):
        await run_job(context, counter.job, {})

    await run_job(context, counter.job, {})

    assert counter.run_count == 2


async def test_job_is_triggered_only_after_the_commit(context, job_queue):
    message_id = uuid4()

    async with context.begin() as transaction:
        transaction.enqueue_job("test.send", message_id=message_id)
        assert job_queue.jobs == []

    assert job_queue.jobs == [("test.send", {"message_id": message_id})]


async def test_pruning_removes_only_expired_idempotency_keys(owner_api, context):
    await create_record(owner_api, "clients", idempotency_key="expired")
    await create_record(owner_api, "clients", idempotency_key="recent")
    is_own_key = idempotency_keys.c.team_id == owner_api.team["id"]
    async with context.begin() as transaction:
        await transaction.execute(
            update(idempotency_keys)
            .where(is_own_key, idempotency_keys.c.key == "expired")
            .values(created_at=func.now() - IDEMPOTENCY_KEY_RETENTION)
        )

    await prune_idempotency_keys(context)

    async with context.connect() as connection:
        keys = await connection.scalars(select(idempotency_keys.c.key).where(is_own_key))
    assert keys.all() == ["recent"]
