import psycopg

from cartera.jobs.queue import CeleryJobQueue
from dev.databases import create_temporary_database
from dev.worker import run_worker_process
from tests.support.servers import wait_until

JOB_NAME = "records.prune_idempotency_keys"


async def test_worker_process_runs_a_triggered_job(settings, monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        def count_runs():
            with psycopg.connect(database_url) as connection:
                return connection.execute(
                    "SELECT FROM job_runs WHERE name = %s", [JOB_NAME]
                ).rowcount

        with run_worker_process():
            worker_settings = settings.model_copy(update={"database_url": database_url})
            CeleryJobQueue(worker_settings).enqueue(JOB_NAME, {})
            await wait_until(count_runs)

        assert count_runs() == 1
