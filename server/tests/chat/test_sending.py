import asyncio
from uuid import UUID

import httpx
import pytest
from sqlalchemy import update

from cartera.chat.models import conversations
from cartera.chat.sending import MAX_ATTEMPT_COUNT, send_pending_messages
from cartera.whatsapp import client
from tests.support.api import generate_id, get_error
from tests.support.servers import wait_until
from tests.support.whatsapp import CUSTOMER_PHONE, get_past_time


async def test_message_is_sending_until_the_worker_sends_it(chat):
    accepted = (await chat.post_message(text="On it")).json()
    await chat.run_jobs()

    [request] = chat.number.accepted_requests
    message = await chat.get_last_message()
    assert (accepted["status"], accepted["senderUid"]) == ("sending", chat.api.member["uid"])
    assert (request["to"], request["text"]["body"]) == (CUSTOMER_PHONE, "On it")
    assert (message["status"], message["waMessageId"]) == ("sent", request["id"])


@pytest.mark.parametrize(("age_minutes", "status_code"), [(24 * 60 - 1, 201), (24 * 60, 409)])
async def test_window_lasts_24_hours(team, age_minutes, status_code):
    await team.receive(timestamp=get_past_time(minutes=age_minutes))

    assert (await team.post_message()).status_code == status_code


@pytest.mark.parametrize(
    ("body", "fields"),
    [
        ({"kind": "text", "text": " "}, {"text": "required"}),
        ({"kind": "text", "text": "a" * 4097}, {"text": "too_long"}),
        ({"kind": "image", "text": "a" * 1025}, {"text": "too_long"}),
        ({"kind": "image"}, {"attachmentId": "required"}),
        ({"kind": "image", "attachmentId": str(UUID(int=1))}, {"attachmentId": "not_found"}),
    ],
)
async def test_invalid_message_names_its_field(chat, body, fields):
    assert get_error(await chat.post_message(**body)) == (422, "validation_failed", fields)


async def test_repeated_id_sends_once(chat):
    message_id = generate_id()

    await asyncio.gather(chat.post_message(id=message_id), chat.post_message(id=message_id))
    await chat.run_jobs()
    await chat.send(id=message_id)

    assert chat.list_sent_texts() == ["On it"]


async def test_concurrent_workers_send_each_message_once_and_in_order(chat, context):
    texts = [str(index) for index in range(6)]
    for text in texts:
        message = (await chat.post_message(text=text)).json()
    key = {"team_id": UUID(message["teamId"]), "conversation_id": UUID(message["conversationId"])}

    await asyncio.gather(*(send_pending_messages(context, **key) for _ in range(3)))

    assert chat.list_sent_texts() == texts


async def test_periodic_job_sends_a_message_whose_task_was_lost(chat, job_queue):
    await chat.post_message()
    job_queue.jobs.clear()

    await chat.run_delayed_jobs()

    assert await chat.get_last_outcome() == ("sent", None)


async def test_throttled_message_holds_back_later_ones(chat):
    chat.plan_failure(code=131056)
    await chat.post_message(text="first")
    await chat.post_message(text="second")

    await chat.run_jobs()
    await chat.run_delayed_jobs()

    assert chat.list_sent_texts() == ["first", "second"]


async def test_refused_connection_is_retried(chat, settings, monkeypatch, refusing_address):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "whatsapp_api_url", f"http://{refusing_address}")
        await chat.send()

    await chat.run_delayed_jobs()

    assert await chat.get_last_outcome() == ("sent", None)


async def test_lasting_outage_fails_the_message(chat):
    for _ in range(MAX_ATTEMPT_COUNT):
        chat.plan_failure(code=131016)
    await chat.post_message()

    for _ in range(MAX_ATTEMPT_COUNT):
        await chat.run_delayed_jobs()

    assert await chat.get_last_outcome() == ("failed", "whatsapp_unavailable")


@pytest.mark.parametrize(
    ("code", "reason"),
    [
        (131026, "undeliverable"),
        (131047, "window_closed"),
        (131042, "account_restricted"),
        (100, "rejected"),
    ],
)
async def test_refused_message_fails_with_its_reason(chat, code, reason):
    chat.plan_failure(code=code)

    await chat.send()

    assert await chat.get_last_outcome() == ("failed", reason)


async def test_failed_message_does_not_block_the_next(chat):
    chat.plan_failure()
    await chat.post_message(text="first")

    await chat.send(text="second")

    assert chat.list_sent_texts() == ["second"]


async def test_timeout_is_never_resent(chat, monkeypatch):
    monkeypatch.setattr(client, "TIMEOUT", httpx.Timeout(5, read=0.5))
    gate = chat.number.gates["send"] = asyncio.Event()
    await chat.send()
    gate.set()

    await chat.run_delayed_jobs()

    assert await chat.get_last_outcome() == ("failed", "unknown_outcome")
    assert chat.list_sent_texts() == ["On it"]


async def test_status_settles_an_unknown_outcome_and_releases_the_queue(chat):
    chat.plan_failure(mode="gateway")
    await chat.send(text="first")
    await chat.send(text="second")
    assert chat.list_sent_texts() == ["first"]

    await chat.post_status("sent")
    await chat.run_jobs()

    assert [message["status"] for message in (await chat.list_messages())[:2]] == ["sent", "sent"]


async def test_retry_sends_a_failed_message_once(chat):
    chat.plan_failure()
    await chat.send()

    await asyncio.gather(chat.retry_last_message(), chat.retry_last_message())
    await chat.run_jobs()
    await chat.retry_last_message()
    await chat.run_jobs()

    assert chat.list_sent_texts() == ["On it"]
    assert await chat.get_last_outcome() == ("sent", None)


async def test_retry_outside_the_window_is_refused(chat, context):
    chat.plan_failure()
    message = await chat.send()
    async with context.begin() as transaction:
        await transaction.execute(
            update(conversations)
            .filter_by(id=message["conversationId"])
            .values(last_incoming_at=get_past_time(hours=25))
        )

    assert get_error(await chat.retry_last_message()) == (409, "window_closed", None)


async def test_window_that_only_whatsapp_sees_as_closed_fails_the_message(chat):
    chat.number.last_incoming_times[CUSTOMER_PHONE] = get_past_time(hours=25).timestamp()

    await chat.send()

    async def has_failed():
        return await chat.get_last_outcome() == ("failed", "window_closed")

    await wait_until(has_failed)
