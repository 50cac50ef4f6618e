import asyncio

import pytest

from tests.support.api import (
    ApiClient,
    build_sign_up,
    generate_id,
    get_error,
    pull_cursor,
    pull_page,
    pull_records,
)


async def join_team(app, invite_code):
    return await ApiClient(app).post("/auth/signup", json=build_sign_up(inviteCode=invite_code))


async def transfer_ownership(api, uid):
    return await api.put("/team/owner", json={"uid": uid})


async def list_owner_uids(api):
    members = await pull_records(api, "members")
    return [member["uid"] for member in members if member["role"] == "owner"]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/team", {"name": "Mine"}),
        ("POST", "/team/invite-code", None),
        ("POST", "/team/invitations", {"email": "ana@example.com"}),
        ("PUT", "/team/owner", {"uid": generate_id()}),
        ("DELETE", f"/team/members/{generate_id()}", None),
    ],
    ids=["rename", "replace code", "invite", "transfer", "remove"],
)
async def test_member_cannot_manage_the_team(member_api, method, path, body):
    assert get_error(await member_api.request(method, path, json=body)) == (403, "forbidden", None)


async def test_new_name_syncs_to_members(owner_api, member_api):
    cursor = await pull_cursor(member_api)

    await owner_api.patch("/team", json={"name": "Estudio Sur"})

    [team] = (await pull_page(member_api, since=cursor))["records"]["teams"]
    assert team["name"] == "Estudio Sur"


async def test_only_the_replacement_code_joins_the_team(app, owner_api):
    team = (await owner_api.post("/team/invite-code")).json()

    assert (await join_team(app, owner_api.team["inviteCode"])).status_code == 422
    assert (await join_team(app, team["inviteCode"])).status_code == 201


async def test_code_replacement_syncs_a_revision_without_the_code(owner_api, member_api):
    cursor = await pull_cursor(member_api)

    await owner_api.post("/team/invite-code")

    [team] = (await pull_page(member_api, since=cursor))["records"]["teams"]
    assert "inviteCode" not in team


async def test_removed_members_phone_is_told_to_erase_its_copy(owner_api, member_api):
    await owner_api.delete(f"/team/members/{member_api.member['uid']}")

    assert get_error(await member_api.get("/sync")) == (401, "account_deleted", None)


async def test_removed_member_cannot_rejoin_with_the_old_code(app, owner_api, member_api):
    await owner_api.delete(f"/team/members/{member_api.member['uid']}")

    assert (await join_team(app, owner_api.team["inviteCode"])).status_code == 422


async def test_removal_of_an_unknown_member_keeps_the_code(owner_api, other_team_api):
    response = await owner_api.delete(f"/team/members/{other_team_api.member['uid']}")

    assert get_error(response) == (404, "not_found", None)
    assert (await owner_api.get("/team")).json()["inviteCode"] == owner_api.team["inviteCode"]


async def test_owner_cannot_be_removed(owner_api):
    response = await owner_api.delete(f"/team/members/{owner_api.member['uid']}")

    assert get_error(response) == (409, "owner_cannot_leave", None)


async def test_transfer_swaps_the_roles(owner_api, member_api):
    team = (await transfer_ownership(owner_api, member_api.member["uid"])).json()

    assert await list_owner_uids(owner_api) == [team["ownerId"]] == [member_api.member["uid"]]
    assert (await owner_api.get("/team")).status_code == 403
    assert (await member_api.get("/team")).status_code == 200


async def test_transfer_to_a_member_of_another_team_changes_nothing(owner_api, other_team_api):
    response = await transfer_ownership(owner_api, other_team_api.member["uid"])

    assert get_error(response) == (404, "not_found", None)
    assert await list_owner_uids(owner_api) == [owner_api.member["uid"]]


async def test_concurrent_transfers_leave_one_owner(app, owner_api, member_api):
    third_member = (await join_team(app, owner_api.team["inviteCode"])).json()["member"]

    responses = await asyncio.gather(
        transfer_ownership(owner_api, member_api.member["uid"]),
        transfer_ownership(owner_api, third_member["uid"]),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]
    assert len(await list_owner_uids(owner_api)) == 1
