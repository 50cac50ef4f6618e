import asyncio

import pytest

from tests.support.api import (
    DEFAULT_FIELDS,
    create_record,
    delete_record,
    generate_id,
    get_error,
    pull_records,
    put_record,
)


@pytest.mark.parametrize("record_type", DEFAULT_FIELDS)
async def test_put_and_sync_return_the_same_record(owner_api, record_type):
    record = await create_record(owner_api, record_type)

    assert await pull_records(owner_api, record_type) == [record]


@pytest.mark.parametrize("record_type", DEFAULT_FIELDS)
async def test_returned_record_can_be_sent_back(owner_api, record_type):
    record = await create_record(owner_api, record_type)

    updated = (await put_record(owner_api, record_type, record["id"], **record)).json()

    assert updated == record | {"revision": updated["revision"], "updatedAt": updated["updatedAt"]}


@pytest.mark.parametrize(
    ("record_type", "expected"),
    [
        ("projects", {"status": "active", "clientId": None}),
        ("tasks", {"status": "todo", "priority": "medium", "dueAllDay": False}),
        ("events", {"timeZone": "UTC", "allDay": False, "repeatWeekdays": []}),
        ("contracts", {"reminderDays": 30, "attachmentIds": []}),
    ],
)
async def test_omitted_fields_get_their_defaults(owner_api, record_type, expected):
    record = await create_record(owner_api, record_type)

    assert {name: record[name] for name in expected} == expected


async def test_edits_of_different_fields_both_survive(owner_api, member_api):
    task = await create_record(owner_api, "tasks")

    await asyncio.gather(
        put_record(owner_api, "tasks", task["id"], title="Call Ana", baseValues={}),
        put_record(member_api, "tasks", task["id"], priority="high", baseValues={}),
    )

    [stored] = await pull_records(owner_api, "tasks")
    assert (stored["title"], stored["priority"]) == ("Call Ana", "high")


async def test_null_clears_an_optional_field(owner_api):
    client = await create_record(owner_api, "clients", company="Lumen")

    response = await put_record(owner_api, "clients", client["id"], company=None)

    assert response.json()["company"] is None


async def test_edit_with_base_values_never_creates(owner_api):
    response = await put_record(owner_api, "clients", generate_id(), name="Lumen", baseValues={})

    assert get_error(response) == (404, "not_found", None)


async def test_edit_of_a_deleted_record_gets_410(owner_api, member_api):
    task = await create_record(owner_api, "tasks")
    await delete_record(owner_api, "tasks", task["id"])

    response = await put_record(member_api, "tasks", task["id"], title="Call", baseValues={})

    assert get_error(response) == (410, "record_deleted", None)
    assert await pull_records(owner_api, "tasks") == []


async def test_retry_after_a_lost_response_keeps_a_teammates_edit(owner_api, member_api):
    client = await create_record(owner_api, "clients")
    await put_record(owner_api, "clients", client["id"], name="First", idempotency_key="edit-1")
    edited = (await put_record(member_api, "clients", client["id"], name="Second")).json()

    response = await put_record(
        owner_api, "clients", client["id"], name="First", idempotency_key="edit-1"
    )

    assert response.json() == edited


async def test_key_of_a_rejected_write_can_be_used_again(owner_api):
    event = await create_record(owner_api, "events")
    early_end = "2020-01-01T00:00:00Z"
    await put_record(owner_api, "events", event["id"], end=early_end, idempotency_key="edit-1")

    response = await put_record(
        owner_api, "events", event["id"], title="Fixed", idempotency_key="edit-1"
    )

    assert response.json()["title"] == "Fixed"


async def test_completion_time_survives_later_edits(owner_api):
    task = await create_record(owner_api, "tasks", status="done")

    edited = (await put_record(owner_api, "tasks", task["id"], title="Renamed")).json()

    assert task["completedAt"] is not None
    assert edited["completedAt"] == task["completedAt"]


async def test_reopening_a_task_clears_its_completion_time(owner_api):
    task = await create_record(owner_api, "tasks", status="done")

    response = await put_record(owner_api, "tasks", task["id"], status="doing")

    assert response.json()["completedAt"] is None


async def test_two_teams_can_hold_the_same_id(owner_api, other_team_api):
    client = await create_record(owner_api, "clients")

    response = await put_record(other_team_api, "clients", client["id"], name="Faro")

    assert response.json()["name"] == "Faro"
    assert await pull_records(owner_api, "clients") == [client]
