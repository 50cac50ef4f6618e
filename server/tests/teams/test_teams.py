from tests.support.api import get_error, pull_cursor, pull_page


async def test_owner_reads_the_invite_code(owner_api):
    response = await owner_api.get("/team")

    assert response.json()["inviteCode"] == owner_api.team["inviteCode"]


async def test_member_cannot_read_the_team(member_api):
    assert get_error(await member_api.get("/team")) == (403, "forbidden", None)


async def test_account_update_changes_only_the_fields_in_the_body(owner_api):
    member = (await owner_api.patch("/account", json={"notifyTasks": False})).json()

    assert (member["notifyTasks"], member["notifyEvents"]) == (False, True)
    assert member["name"] == owner_api.member["name"]


async def test_account_update_cannot_change_the_role(member_api):
    response = await member_api.patch("/account", json={"role": "owner"})

    assert response.json()["role"] == "member"


async def test_account_name_cannot_be_cleared(owner_api):
    response = await owner_api.patch("/account", json={"name": None})

    assert get_error(response) == (422, "validation_failed", {"name": "required"})


async def test_account_update_syncs_to_teammates(owner_api, member_api):
    cursor = await pull_cursor(owner_api)

    member = (await member_api.patch("/account", json={"name": "Leonardo"})).json()

    assert (await pull_page(owner_api, since=cursor))["records"]["members"] == [member]
