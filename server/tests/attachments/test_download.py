from uuid import UUID

from cartera.attachments.storage import delete_team_files
from tests.support.api import get_error
from tests.support.attachments import PDF_CONTENT, list_stored_files, upload_file


async def test_file_needs_a_session(owner_api, anonymous_api):
    attachment = await upload_file(owner_api)

    assert (await anonymous_api.get(attachment["fileUrl"])).status_code == 401


async def test_file_of_another_team_is_not_found(owner_api, other_team_api):
    attachment = await upload_file(owner_api)

    assert get_error(await other_team_api.get(attachment["fileUrl"])) == (404, "not_found", None)


async def test_file_is_sent_as_a_download_under_its_name(owner_api):
    attachment = await upload_file(owner_api, name="año.pdf")

    headers = (await owner_api.get(attachment["fileUrl"])).headers

    assert headers["content-type"] == "application/pdf"
    assert headers["content-disposition"] == "attachment; filename*=utf-8''a%C3%B1o.pdf"
    assert headers["x-content-type-options"] == "nosniff"


async def test_range_returns_part_of_the_file(owner_api):
    attachment = await upload_file(owner_api)

    response = await owner_api.get(attachment["fileUrl"], headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, PDF_CONTENT[100:200])


async def test_range_past_the_end_is_refused(owner_api):
    attachment = await upload_file(owner_api)

    response = await owner_api.get(attachment["fileUrl"], headers={"Range": "bytes=99999-"})

    assert response.status_code == 416


async def test_file_missing_from_the_disk_is_not_found(owner_api, settings):
    attachment = await upload_file(owner_api)
    await delete_team_files(settings, team_id=UUID(owner_api.team["id"]))

    assert (await owner_api.get(attachment["fileUrl"])).status_code == 404


async def test_deleting_team_files_keeps_those_of_other_teams(owner_api, other_team_api, settings):
    attachment = await upload_file(other_team_api)

    await delete_team_files(settings, team_id=UUID(owner_api.team["id"]))

    assert list_stored_files(settings, other_team_api) == [attachment["id"]]
