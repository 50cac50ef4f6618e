import asyncio

import pytest

from tests.support.servers import wait_until


@pytest.mark.parametrize(
    ("statuses", "expected"),
    [
        (["delivered", "sent"], "delivered"),
        (["read", "delivered"], "read"),
        (["played"], "read"),
        (["failed", "sent"], "failed"),
        (["failed", "delivered"], "delivered"),
        (["delivered", "failed"], "delivered"),
        (["deleted"], "sent"),
    ],
)
async def test_status_only_advances(chat, statuses, expected):
    await chat.send()

    for status in statuses:
        await chat.post_status(status)

    assert (await chat.get_last_message())["status"] == expected
    assert (await chat.get_conversation())["latestMessage"]["status"] == expected


@pytest.mark.parametrize(
    ("code", "reason"), [(131047, "window_closed"), (131053, "unsupported_format")]
)
async def test_failure_after_acceptance_shows_its_reason(chat, code, reason):
    await chat.send()

    await chat.post_status("failed", code=code)

    assert await chat.get_last_outcome() == ("failed", reason)


@pytest.mark.parametrize("has_callback_data", [True, False])
async def test_status_before_the_send_response_is_applied(chat, has_callback_data):
    gate = chat.number.gates["send"] = asyncio.Event()
    sending = asyncio.create_task(chat.send())
    await wait_until(lambda: chat.number.accepted_requests)
    if not has_callback_data:
        del chat.number.accepted_requests[0]["biz_opaque_callback_data"]

    await chat.post_status("delivered")
    gate.set()

    assert (await sending)["status"] == "delivered"


async def test_late_status_corrects_an_unknown_outcome(chat):
    chat.plan_failure(mode="gateway")
    await chat.send()
    await chat.run_delayed_jobs()

    await chat.post_status("sent")

    assert await chat.get_last_outcome() == ("sent", None)


async def test_repeated_failure_of_the_first_send_spares_its_retry(chat):
    await chat.send()
    await chat.post_status("failed", code=131026)
    await chat.retry_last_message()
    await chat.run_jobs()

    await chat.post_status("failed", code=131026, send_index=0)

    assert await chat.get_last_outcome() == ("sent", None)


async def test_delivery_of_the_first_send_cancels_a_queued_retry(chat):
    chat.plan_failure(mode="gateway")
    await chat.send()
    await chat.run_delayed_jobs()
    await chat.retry_last_message()

    await chat.post_status("delivered")
    await chat.run_jobs()

    assert chat.list_sent_texts() == ["On it"]


async def test_stand_in_reports_each_status_by_webhook(chat):
    chat.number.statuses = ["sent", "delivered"]

    await chat.send()

    async def is_delivered():
        return await chat.get_last_outcome() == ("delivered", None)

    await wait_until(is_delivered)
