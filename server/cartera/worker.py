"""The background worker: `python -m cartera.worker`. Any number of them can run."""

import asyncio
import logging
from datetime import timedelta
from typing import Any

from celery import Celery, signals
from sqlalchemy.exc import OperationalError

from cartera.context import Context
from cartera.jobs.queue import CeleryJobQueue, JobQueue, create_celery
from cartera.jobs.registry import Job, load_jobs
from cartera.jobs.service import run_job
from cartera.logs import configure_logging, describe_exception
from cartera.settings import Settings, load_settings

logger = logging.getLogger(__name__)

THREAD_COUNT = 4
# PostgreSQL decides whether a periodic job is due, so a restart never postpones a daily job.
MAX_TRIGGER_INTERVAL = timedelta(minutes=1)


def register_task(celery: Celery, job: Job, settings: Settings, job_queue: JobQueue) -> None:
    async def run_in_new_context(arguments: dict[str, Any]) -> None:
        # Connections belong to one event loop, and each task runs its own.
        context = Context(settings, job_queue)
        try:
            await run_job(context, job, arguments)
        finally:
            await context.close()

    @celery.task(name=job.name, shared=False)
    def run_task(**arguments: Any) -> None:
        # Celery's own report would quote the exception's message, which can hold users' text.
        try:
            asyncio.run(run_in_new_context(arguments))
        except OperationalError as error:
            cause = describe_exception(error.__cause__ or error)
            logger.error("Job %s failed, as the database is unavailable: %s", job.name, cause)
        except Exception:
            logger.exception("Job %s failed", job.name)

    if job.interval is not None:
        seconds = min(job.interval, MAX_TRIGGER_INTERVAL).total_seconds()
        celery.add_periodic_task(seconds, run_task.s(), name=job.name, expires=seconds)


def run_worker(settings: Settings) -> None:
    celery = create_celery(settings)
    job_queue = CeleryJobQueue(settings)
    for job in load_jobs().values():
        register_task(celery, job, settings, job_queue)
    celery.Worker(
        pool="threads",
        concurrency=THREAD_COUNT,
        beat=True,
        scheduler="celery.beat:Scheduler",
        loglevel="WARNING",
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    ).start()


if __name__ == "__main__":
    signals.setup_logging.connect(lambda **_: configure_logging(), weak=False)
    run_worker(load_settings())
