from uuid import UUID

import pytest

from cartera.attachments.models import attachments
from cartera.records.deletion import delete_rows
from cartera.teams.models import members
from tests.support.api import (
    create_record,
    delete_record,
    generate_id,
    get_error,
    pull_cursor,
    pull_page,
    pull_records,
    put_new_record,
    put_record,
)
from tests.support.rows import insert_attachment, insert_conversation


async def delete_row(context, api, table, row_id):
    async with context.begin() as transaction:
        await delete_rows(
            transaction, table, team_id=UUID(api.team["id"]), where=table.c.id == row_id
        )


async def test_reference_to_another_teams_record_is_unknown(owner_api, other_team_api):
    client = await create_record(other_team_api, "clients")

    response = await put_new_record(owner_api, "projects", clientId=client["id"])

    assert get_error(response) == (422, "validation_failed", {"clientId": "not_found"})


async def test_unknown_attachment_is_refused(owner_api):
    response = await put_new_record(owner_api, "contracts", attachmentIds=[generate_id()])

    assert get_error(response) == (422, "validation_failed", {"attachmentIds": "not_found"})


async def test_deleted_attachment_is_left_out(owner_api, context):
    kept_id = await insert_attachment(context, owner_api)
    deleted_id = await insert_attachment(context, owner_api)
    await delete_row(context, owner_api, attachments, deleted_id)

    contract = await create_record(owner_api, "contracts", attachmentIds=[deleted_id, kept_id])

    assert contract["attachmentIds"] == [kept_id]


async def test_optional_reference_to_a_deleted_record_becomes_null(owner_api):
    client = await create_record(owner_api, "clients")
    await delete_record(owner_api, "clients", client["id"])

    project = await create_record(owner_api, "projects", clientId=client["id"])

    assert project["clientId"] is None


async def test_required_reference_to_a_deleted_record_gets_410(owner_api):
    project = await create_record(owner_api, "projects")
    await delete_record(owner_api, "projects", project["id"])

    response = await put_new_record(owner_api, "tasks", projectId=project["id"])

    assert get_error(response) == (410, "record_deleted", {"projectId": "deleted"})


async def test_deleting_an_unknown_id_succeeds(owner_api):
    response = await owner_api.delete(f"/records/clients/{generate_id()}")

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("parent_type", "child_type", "field"),
    [
        ("clients", "contacts", "clientId"),
        ("projects", "tasks", "projectId"),
        ("events", "events", "seriesId"),
    ],
)
async def test_delete_cascades_to_children(owner_api, parent_type, child_type, field):
    parent = await create_record(owner_api, parent_type)
    child = await create_record(owner_api, child_type, **{field: parent["id"]})

    await delete_record(owner_api, parent_type, parent["id"])

    page = await pull_page(owner_api)
    assert page["records"][child_type] == []
    assert {"type": child_type, "id": child["id"]} in page["deletions"]


@pytest.mark.parametrize(
    ("parent_type", "child_type", "field"),
    [
        ("clients", "projects", "clientId"),
        ("clients", "events", "clientId"),
        ("clients", "contracts", "clientId"),
        ("clients", "transactions", "clientId"),
        ("contracts", "contracts", "renewedFromId"),
    ],
)
async def test_delete_clears_optional_references(owner_api, parent_type, child_type, field):
    parent = await create_record(owner_api, parent_type)
    child = await create_record(owner_api, child_type, **{field: parent["id"]})
    cursor = await pull_cursor(owner_api)

    await delete_record(owner_api, parent_type, parent["id"])

    [changed] = (await pull_page(owner_api, since=cursor))["records"][child_type]
    assert (changed["id"], changed[field]) == (child["id"], None)


async def test_events_that_derive_from_each_other_are_both_deleted(owner_api):
    first = await create_record(owner_api, "events")
    second = await create_record(owner_api, "events", seriesId=first["id"])
    await put_record(owner_api, "events", first["id"], seriesId=second["id"])

    await delete_record(owner_api, "events", first["id"])

    assert await pull_records(owner_api, "events") == []


async def test_conversation_outlives_its_client(owner_api, context):
    contact = await create_record(owner_api, "contacts")
    await insert_conversation(context, owner_api, contact_id=contact["id"])

    await delete_record(owner_api, "clients", contact["clientId"])

    [conversation] = await pull_records(owner_api, "conversations")
    assert conversation["contactId"] is None


async def test_departed_member_leaves_tasks_and_events(owner_api, member_api, context):
    owner_uid, member_uid = owner_api.member["uid"], member_api.member["uid"]
    await create_record(owner_api, "tasks", assigneeUid=member_uid)
    await create_record(owner_api, "events", attendeeUids=[owner_uid, member_uid])

    await delete_row(context, owner_api, members, member_uid)

    page = await pull_page(owner_api)
    assert page["records"]["tasks"][0]["assigneeUid"] is None
    assert page["records"]["events"][0]["attendeeUids"] == [owner_uid]
    assert page["deletions"] == [{"type": "members", "id": member_uid}]
