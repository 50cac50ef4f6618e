"""The backup and the restore of docs/deployment.md."""

import copy
import shutil

from tests.faults.load import Load, read_stored_state, run_load
from tests.faults.probes import open_chat, post_text, wait_for_last_message
from tests.support.api import get_error, pull_cursor

ARCHIVE_FILES = "find . -path ./temporary -prune -o -type f -print | tar --create --files-from=-"


async def create_backup(deployment):
    deployment.storage_directory.mkdir(exist_ok=True)
    await deployment.run_command(
        "pg_dump", "--format=custom", "--file=database.dump", deployment.postgres.url
    )
    script = f'(cd "$STORAGE_DIRECTORY" && {ARCHIVE_FILES}) > files.tar'
    await deployment.run_command("sh", "-c", script)


async def restore_backup(deployment, api_server):
    await api_server.process.stop()
    await deployment.postgres.recreate_database()
    shutil.rmtree(deployment.storage_directory)
    deployment.storage_directory.mkdir()

    await deployment.run_command(
        *("pg_restore", "--single-transaction", "--no-owner"),
        *(f"--dbname={deployment.postgres.url}", "database.dump"),
    )
    await deployment.run_command(
        "tar", "--extract", "--file=files.tar", f"--directory={deployment.storage_directory}"
    )
    await deployment.run_command("alembic", "upgrade", "head")
    await deployment.run_command("python", "-m", "cartera.finish_restore")
    await api_server.start()


async def test_restore_returns_the_records_and_files_of_the_backup(
    deployment, api_server, owner_api
):
    async with run_load(owner_api) as load:
        await load.wait_for_writes()
    await create_backup(deployment)
    expected_state = copy.deepcopy(load.get_acknowledged_state())
    await load.create_client()
    await load.upload_file(b"after the backup")

    await restore_backup(deployment, api_server)

    assert await read_stored_state(owner_api) == expected_state


async def test_backup_under_load_holds_the_file_of_each_attachment(
    deployment, api_server, owner_api
):
    async with run_load(owner_api) as load:
        await create_backup(deployment)

    await restore_backup(deployment, api_server)

    _, contents_by_id = await read_stored_state(owner_api)
    assert contents_by_id
    assert contents_by_id.items() <= load.contents_by_attachment_id.items()


async def test_cursor_from_after_the_backup_is_refused_once_its_revision_is_reused(
    deployment, api_server, owner_api
):
    await create_backup(deployment)
    await Load(owner_api).create_client()
    cursor = await pull_cursor(owner_api)
    await restore_backup(deployment, api_server)

    await Load(owner_api).create_client()
    response = await owner_api.get("/sync", params={"since": cursor})

    assert get_error(response) == (409, "cursor_invalid", None)


async def test_message_that_was_pending_at_the_backup_is_not_sent_again(
    deployment, api_server, owner_api
):
    team = await open_chat(owner_api)
    await post_text(team, "Only once")
    await create_backup(deployment)
    worker = await deployment.start_worker()
    await wait_for_last_message(team, "status", "sent")
    await worker.stop()

    await restore_backup(deployment, api_server)
    await deployment.start_worker()
    await wait_for_last_message(team, "errorCode", "unknown_outcome")

    assert team.list_sent_texts() == ["Only once"]
