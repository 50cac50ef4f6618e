import random
import shutil

import pytest

from cartera.limits import MEBIBYTE
from tests.faults.load import SEED, read_stored_state
from tests.faults.probes import open_chat, wait_for_last_message
from tests.faults.services import mount_small_volume
from tests.support.api import create_record, get_error, pull_records
from tests.support.attachments import post_file
from tests.support.servers import wait_until

VOLUME_BYTES = 4 * MEBIBYTE
FILE_BYTES = 300_000


@pytest.fixture
async def volume(deployment):
    async with mount_small_volume(deployment.directory, size_bytes=VOLUME_BYTES) as path:
        deployment.environment["STORAGE_DIRECTORY"] = str(path)
        yield path


@pytest.fixture
async def api_server(deployment, volume):
    return await deployment.start_api()


def fill_volume(volume):
    filler_path = volume / "filler"
    filler_path.write_bytes(bytes(shutil.disk_usage(volume).free))
    return filler_path


async def test_uploads_that_fit_survive_and_the_next_gets_a_clear_error(volume, owner_api):
    generator, contents_by_id = random.Random(SEED), {}

    for _ in range(VOLUME_BYTES // FILE_BYTES + 1):
        content = generator.randbytes(FILE_BYTES)
        response = await post_file(owner_api, content)
        if response.is_success:
            contents_by_id[response.json()["id"]] = content

    assert get_error(response) == (507, "storage_full", None)
    assert len(contents_by_id) == VOLUME_BYTES // FILE_BYTES
    assert await read_stored_state(owner_api) == ({}, contents_by_id)
    assert list((volume / "temporary").iterdir()) == []


@pytest.mark.parametrize("size_bytes", [10, 20 * MEBIBYTE])
async def test_upload_of_any_size_is_refused_while_the_volume_is_full(
    volume, owner_api, size_bytes
):
    fill_volume(volume)

    response = await post_file(owner_api, bytes(size_bytes))

    assert get_error(response) == (507, "storage_full", None)


async def test_records_are_stored_while_the_volume_is_full(volume, owner_api):
    fill_volume(volume)

    client = await create_record(owner_api, "clients")

    assert await pull_records(owner_api, "clients") == [client]


async def test_uploads_resume_once_there_is_space(volume, owner_api):
    filler_path = fill_volume(volume)
    refused_response = await post_file(owner_api)

    filler_path.unlink()
    response = await post_file(owner_api)

    assert (refused_response.status_code, response.status_code) == (507, 201)


async def test_incoming_file_is_downloaded_once_there_is_space(deployment, volume, owner_api):
    worker, team = await deployment.start_worker(), await open_chat(owner_api)
    filler_path = fill_volume(volume)
    await team.receive(sample="pdf")
    await wait_until(lambda: "is full" in worker.read_log())

    filler_path.unlink()
    await wait_for_last_message(team, "mediaState", "ready")

    _, contents_by_id = await read_stored_state(owner_api)
    assert list(contents_by_id.values()) == [item.content for item in team.number.media.values()]
