"""The real API, Celery workers and Redis, against the stand-in."""

import asyncio
import os
import signal
import subprocess
import sys
from contextlib import suppress

import pytest

from cartera.jobs.queue import CeleryJobQueue
from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.worker import SERVER_DIRECTORY
from tests.support.api import ApiClient
from tests.support.attachments import upload_file
from tests.support.servers import get_address, reserve_port, serve_app, wait_until
from tests.support.whatsapp import ConnectedTeam


@pytest.fixture
async def team(settings):
    """A team on a database of its own, so that the workers run no other test's jobs."""
    with create_temporary_database() as database_url:
        api_socket = reserve_port()
        api_url = f"http://{get_address(api_socket)}"
        changes = {
            "database_url": database_url,
            "public_url": api_url,
            "whatsapp_api_url": f"{api_url}/dev/whatsapp",
        }
        own_settings = settings.model_copy(update=changes)
        app = create_dev_app(own_settings, job_queue=CeleryJobQueue(own_settings))
        async with serve_app(app, api_socket):
            yield await ConnectedTeam.connect(await ApiClient(app).sign_up(), app.state.context)


def kill_worker(worker):
    # The group also holds the worker's scheduler process.
    with suppress(ProcessLookupError):
        os.killpg(worker.pid, signal.SIGKILL)
    worker.wait()


@pytest.fixture
def start_worker(team):
    names = ("database_url", "redis_url", "storage_directory", "whatsapp_api_url")
    overrides = {name.upper(): str(getattr(team.context.settings, name)) for name in names}
    workers = []

    def start_worker_process():
        worker = subprocess.Popen(
            [sys.executable, "-m", "dev.worker"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | overrides,
            start_new_session=True,
        )
        workers.append(worker)
        # Spares the wait for the scheduler's first tick.
        team.context.job_queue.enqueue("chat.trigger_due_work", {})
        return worker

    yield start_worker_process
    for worker in workers:
        if worker.poll() is None:
            kill_worker(worker)


async def wait_for_statuses(team, expected):
    async def has_statuses():
        messages = reversed(await team.list_messages())
        return [item["status"] for item in messages if item["direction"] == "out"] == expected

    await wait_until(has_statuses)


async def test_two_workers_download_a_voice_note_and_send_replies_in_order(team, start_worker):
    start_worker()
    start_worker()
    team.number.statuses = ["sent", "delivered"]
    texts = [str(index) for index in range(8)]
    await team.receive(voice_note_seconds=7)

    for text in texts:
        await team.post_message(text=text)

    async def is_downloaded():
        return (await team.list_messages())[-1]["mediaState"] == "ready"

    await wait_for_statuses(team, ["delivered"] * len(texts))
    await wait_until(is_downloaded)
    assert team.list_sent_texts() == texts


async def test_worker_killed_during_a_send_loses_nothing_and_repeats_nothing(team, start_worker):
    gate = team.number.gates["send"] = asyncio.Event()
    worker = start_worker()
    await team.receive()
    for text in ("first", "second"):
        await team.post_message(text=text)
    await wait_until(lambda: team.number.accepted_requests)

    kill_worker(worker)
    gate.set()
    await team.expire_delays()
    start_worker()

    await wait_for_statuses(team, ["failed", "sent"])
    await team.post_status("delivered", send_index=0)
    await wait_for_statuses(team, ["delivered", "sent"])
    assert team.list_sent_texts() == ["first", "second"]


async def test_worker_killed_during_an_upload_leaves_the_send_to_the_next(team, start_worker):
    gate = team.number.gates["upload"] = asyncio.Event()
    worker = start_worker()
    await team.receive()
    await team.post_message(kind="document", attachmentId=(await upload_file(team.api))["id"])
    await wait_until(lambda: team.number.media)

    kill_worker(worker)
    gate.set()
    start_worker()

    await wait_for_statuses(team, ["sent"])
    assert len(team.number.accepted_requests) == 1
