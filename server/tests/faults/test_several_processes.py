"""Two API processes and two workers."""

import asyncio
from collections import Counter

import pytest
from websockets.exceptions import ConnectionClosed

from cartera.jobs.queue import create_celery
from cartera.jobs.registry import load_jobs
from cartera.jobs.service import PERIOD_ORIGIN
from cartera.settings import Settings
from dev.mail.inbox import inbox
from tests.faults.probes import drain_hints, open_chat, post_text, wait_for_last_message
from tests.support.api import create_record, generate_email
from tests.support.servers import receive_hint, subscribe_to_updates, wait_until

TEAM_COUNT = 6
TEXTS = [f"Message {index}" for index in range(8)]
DUPLICATE_TRIGGER_COUNT = 6
SETTING_NAMES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY")

CREATE_RUN_HISTORY = """
CREATE TABLE run_history (name text, started_at timestamptz);
CREATE FUNCTION record_run() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  INSERT INTO run_history VALUES (NEW.name, NEW.started_at);
  RETURN NULL;
END $$;
CREATE TRIGGER record_run AFTER INSERT OR UPDATE ON job_runs
  FOR EACH ROW EXECUTE FUNCTION record_run()
"""


@pytest.fixture
async def other_server(deployment):
    return await deployment.start_api("other-api")


async def start_workers(deployment):
    return [await deployment.start_worker(name) for name in ("worker", "other-worker")]


def trigger_repeatedly(deployment, name, **arguments):
    settings = Settings(**{key.lower(): deployment.environment[key] for key in SETTING_NAMES})
    with create_celery(settings) as celery:
        for _ in range(DUPLICATE_TRIGGER_COUNT):
            celery.send_task(name, kwargs=arguments)


async def finish_jobs(deployment, workers):
    """Wait for an empty queue. A worker then finishes its running jobs before it stops."""
    await wait_until(lambda: not deployment.redis.client.keys("cartera-*-jobs"))
    await asyncio.gather(*(worker.stop() for worker in workers))


async def test_write_reaches_a_teammate_on_the_other_process(owner_api, other_server):
    member_api = await other_server.sign_up(inviteCode=owner_api.team["inviteCode"])
    async with subscribe_to_updates(other_server.url, member_api.token) as websocket:
        await drain_hints(websocket)

        await create_record(owner_api, "clients")

        assert await receive_hint(websocket) == {"type": "sync"}


async def test_sign_out_ends_the_session_on_the_other_process(owner_api, other_server):
    async with subscribe_to_updates(other_server.url, owner_api.token) as websocket:
        await owner_api.post("/auth/signout")

        with pytest.raises(ConnectionClosed, match="session_expired"):
            await drain_hints(websocket)
    assert (await owner_api.get(f"{other_server.url}/sync")).status_code == 401


async def test_hint_of_a_worker_reaches_an_api_process(deployment, api_server, owner_api):
    team = await open_chat(owner_api)
    await post_text(team, "On it")
    conversation = await team.get_conversation()
    async with subscribe_to_updates(api_server.url, owner_api.token) as websocket:
        await deployment.start_worker()

        hints = [await receive_hint(websocket), await receive_hint(websocket)]

    assert {"type": "message", "conversationId": conversation["id"]} in hints


async def test_each_message_is_sent_once_and_in_order(deployment, api_server, other_server):
    workers = await start_workers(deployment)

    async def send_texts(server):
        team = await open_chat(await server.sign_up())
        key = {
            "team_id": team.api.team["id"],
            "conversation_id": (await team.get_conversation())["id"],
        }
        for text in TEXTS:
            await post_text(team, text)
            trigger_repeatedly(deployment, "chat.send_messages", **key)
        await wait_for_last_message(team, "status", "sent")
        return team

    teams = await asyncio.gather(*map(send_texts, [api_server, other_server] * (TEAM_COUNT // 2)))
    await finish_jobs(deployment, workers)

    assert [team.list_sent_texts() for team in teams] == [TEXTS] * TEAM_COUNT


async def test_each_mail_is_sent_once(deployment, owner_api):
    recipients = [generate_email() for _ in range(20)]
    for recipient in recipients:
        await owner_api.post("/team/invitations", json={"email": recipient})
    mail_keys = deployment.postgres.execute("SELECT team_id, id FROM pending_mails")
    deployment.redis.client.flushall()
    workers = await start_workers(deployment)

    for team_id, mail_id in mail_keys:
        trigger_repeatedly(deployment, "mail.send", team_id=team_id, mail_id=mail_id)
    await wait_until(lambda: all(map(inbox.list_mails, recipients)))
    await finish_jobs(deployment, workers)

    assert [len(inbox.list_mails(recipient)) for recipient in recipients] == [1] * len(recipients)


async def test_periodic_job_runs_once_in_each_period(deployment):
    deployment.postgres.execute(CREATE_RUN_HISTORY)
    workers = await start_workers(deployment)
    intervals = {name: job.interval for name, job in load_jobs().items() if job.interval}

    for name in intervals:
        trigger_repeatedly(deployment, name)
    await wait_until(lambda: len(deployment.postgres.execute("TABLE job_runs")) == len(intervals))
    await finish_jobs(deployment, workers)

    runs = deployment.postgres.execute("SELECT name, started_at FROM run_history")
    counts = Counter((name, (time - PERIOD_ORIGIN) // intervals[name]) for name, time in runs)
    assert {name for name, _ in counts} == set(intervals)
    assert set(counts.values()) == {1}
