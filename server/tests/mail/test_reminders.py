from datetime import datetime

import pytest

from cartera.mail.due_records import MAX_LISTED_ITEMS
from cartera.mail.reminders import enqueue_reminder_mails
from tests.support.api import create_record

# 09:00 on 1 March in Mexico City.
REMINDER_INSTANT = "2027-03-01T15:00:00Z"


@pytest.fixture
async def receive_reminders(context, mailbox, owner_api):
    """Subscribes the owner. The function runs the job at `instant` and returns the owner's mail."""

    async def receive(instant=REMINDER_INSTANT):
        await enqueue_reminder_mails(context, now=datetime.fromisoformat(instant))
        return await mailbox.receive_mails(owner_api.member["email"])

    changes = {"notifyByEmail": True, "timeZone": "America/Mexico_City"}
    await owner_api.patch("/account", json=changes)
    yield receive
    await owner_api.patch("/account", json={"notifyByEmail": False})


async def create_task(api, **fields):
    due_today = {"dueDate": "2027-03-01T00:00:00Z", "dueAllDay": True}
    return await create_record(api, "tasks", **due_today | fields)


async def test_mail_waits_for_nine_in_the_members_time_zone(owner_api, receive_reminders):
    await create_task(owner_api)

    assert await receive_reminders("2027-03-01T14:59:00Z") == []
    assert len(await receive_reminders()) == 1


async def test_mail_is_sent_once_a_day(owner_api, receive_reminders):
    await create_task(owner_api)
    await receive_reminders()

    assert len(await receive_reminders("2027-03-02T01:00:00Z")) == 1
    assert len(await receive_reminders("2027-03-02T15:00:00Z")) == 2


async def test_member_who_turned_it_off_gets_no_mail(owner_api, receive_reminders):
    await create_task(owner_api)
    await owner_api.patch("/account", json={"notifyByEmail": False})

    assert await receive_reminders() == []


@pytest.mark.parametrize(
    ("due_date", "is_all_day", "expected"),
    [
        ("2027-03-01T00:00:00Z", True, "Due today"),
        ("2027-03-02T05:00:00Z", False, "Due today"),
        ("2027-03-01T05:00:00Z", False, "Due yesterday"),
        ("2027-02-26T00:00:00Z", True, "3 days overdue"),
    ],
)
async def test_mail_lists_a_due_task(owner_api, receive_reminders, due_date, is_all_day, expected):
    await create_task(
        owner_api, dueDate=due_date, dueAllDay=is_all_day, assigneeUid=owner_api.member["uid"]
    )

    [mail] = await receive_reminders()

    assert f"- Send the quote ({expected} · Website)" in mail.text


async def test_tasks_that_need_no_attention_send_no_mail(
    owner_api, member_api, other_team_api, receive_reminders
):
    archived_project = await create_record(owner_api, "projects", status="archived")
    await create_task(owner_api, projectId=archived_project["id"])
    await create_task(owner_api, status="done")
    await create_task(owner_api, assigneeUid=member_api.member["uid"])
    await create_task(owner_api, dueDate="2027-03-02T00:00:00Z")
    await create_task(other_team_api)

    assert await receive_reminders() == []


async def test_mail_lists_a_contract_from_its_reminder_day(owner_api, receive_reminders):
    await create_record(owner_api, "contracts", end="2027-03-31", reminderDays=30)

    [mail] = await receive_reminders()

    assert "- Design retainer (Ends in 30 days)" in mail.text


async def test_contracts_that_need_no_attention_send_no_mail(owner_api, receive_reminders):
    await create_record(owner_api, "contracts", end="2027-04-01", reminderDays=30)
    await create_record(owner_api, "contracts", end="2027-02-28")
    renewed_contract = await create_record(owner_api, "contracts", end="2027-03-05")
    await create_record(owner_api, "contracts", renewedFromId=renewed_contract["id"])

    assert await receive_reminders() == []


async def test_long_list_keeps_todays_tasks_and_counts_the_rest(owner_api, receive_reminders):
    for _ in range(MAX_LISTED_ITEMS + 1):
        await create_task(owner_api, dueDate="2027-02-01T00:00:00Z")
    await create_task(owner_api)

    [mail] = await receive_reminders()

    assert "Due today" in mail.text
    assert "And 2 more in the app." in mail.text
