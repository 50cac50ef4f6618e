import os
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert, update

from cartera.attachments.jobs import delete_unused_files
from cartera.attachments.models import attachments
from cartera.attachments.storage import reserve_temporary_path
from cartera.chat.models import messages
from tests.support.api import create_record, delete_record, pull_cursor, pull_page
from tests.support.attachments import list_stored_files, upload_file
from tests.support.rows import insert_conversation


async def advance_days(context, api, day_count):
    async with context.begin() as transaction:
        await transaction.execute(
            update(attachments)
            .filter_by(team_id=UUID(api.team["id"]))
            .values(last_referenced_at=attachments.c.last_referenced_at - timedelta(day_count))
        )


async def run_job_after(context, api, *, day_count):
    await advance_days(context, api, day_count)
    await delete_unused_files(context)


async def test_unreferenced_file_is_kept_for_30_days(owner_api, context, settings):
    attachment = await upload_file(owner_api)

    await run_job_after(context, owner_api, day_count=30)

    assert list_stored_files(settings, owner_api) == [attachment["id"]]


async def test_older_unreferenced_file_is_deleted(owner_api, context, settings):
    attachment = await upload_file(owner_api)
    cursor = await pull_cursor(owner_api)

    await run_job_after(context, owner_api, day_count=32)

    assert list_stored_files(settings, owner_api) == []
    deletions = (await pull_page(owner_api, since=cursor))["deletions"]
    assert deletions == [{"type": "attachments", "id": attachment["id"]}]


async def test_file_of_a_contract_is_kept(owner_api, context, settings):
    attachment = await upload_file(owner_api)
    await create_record(owner_api, "contracts", attachmentIds=[attachment["id"]])

    await run_job_after(context, owner_api, day_count=400)

    assert list_stored_files(settings, owner_api) == [attachment["id"]]


async def test_file_of_a_message_is_kept(owner_api, context, settings):
    attachment = await upload_file(owner_api)
    message = insert(messages).values(
        team_id=UUID(owner_api.team["id"]),
        id=uuid4(),
        conversation_id=UUID(await insert_conversation(context, owner_api)),
        attachment_id=UUID(attachment["id"]),
        direction="in",
        kind="document",
        status="delivered",
    )
    async with context.begin() as transaction:
        await transaction.execute(message)

    await run_job_after(context, owner_api, day_count=400)

    assert list_stored_files(settings, owner_api) == [attachment["id"]]


async def test_retention_starts_when_the_last_reference_ends(owner_api, context, settings):
    attachment = await upload_file(owner_api)
    contract = await create_record(owner_api, "contracts", attachmentIds=[attachment["id"]])
    await run_job_after(context, owner_api, day_count=400)
    await delete_record(owner_api, "contracts", contract["id"])

    await run_job_after(context, owner_api, day_count=30)

    assert list_stored_files(settings, owner_api) == [attachment["id"]]


async def test_deleted_id_can_be_uploaded_again(owner_api, context):
    attachment_id = (await upload_file(owner_api))["id"]
    await run_job_after(context, owner_api, day_count=32)

    await upload_file(owner_api, id=attachment_id)

    contract = await create_record(owner_api, "contracts", attachmentIds=[attachment_id])
    assert contract["attachmentIds"] == [attachment_id]


async def test_only_stale_partial_files_are_deleted(context, settings):
    async with (
        reserve_temporary_path(settings) as stale_path,
        reserve_temporary_path(settings) as active_path,
    ):
        active_path.touch()
        stale_path.touch()
        os.utime(stale_path, (0, 0))

        await delete_unused_files(context)

        assert (stale_path.exists(), active_path.exists()) == (False, True)
