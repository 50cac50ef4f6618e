import pytest

from cartera.accounts.credentials import MAX_CREDENTIAL_CHANGES_PER_MEMBER
from cartera.auth import service as auth_service
from tests.support.api import (
    PASSWORD,
    ApiClient,
    generate_email,
    get_error,
    pull_cursor,
    pull_page,
)

NEW_PASSWORD = "a new long password"


async def sign_in(app, email, password=PASSWORD):
    return await ApiClient(app).post("/auth/signin", json={"email": email, "password": password})


async def change_credential(api, field, value, current_password=PASSWORD):
    body = {field: value, "currentPassword": current_password}
    return await api.put(f"/account/{field}", json=body)


async def test_new_email_replaces_the_old_one_at_sign_in(app, owner_api):
    email = generate_email()

    await change_credential(owner_api, "email", f" {email.upper()} ")

    assert (await sign_in(app, email)).status_code == 200
    assert (await sign_in(app, owner_api.member["email"])).status_code == 401


async def test_new_email_syncs_to_teammates(owner_api, member_api):
    cursor = await pull_cursor(owner_api)

    member = (await change_credential(member_api, "email", generate_email())).json()

    assert (await pull_page(owner_api, since=cursor))["records"]["members"] == [member]


async def test_email_of_another_account_is_refused(owner_api, other_team_api):
    response = await change_credential(owner_api, "email", other_team_api.member["email"])

    assert get_error(response) == (409, "email_taken", {"email": "taken"})


async def test_new_password_replaces_the_old_one(app, owner_api):
    await change_credential(owner_api, "password", NEW_PASSWORD)

    assert (await sign_in(app, owner_api.member["email"], NEW_PASSWORD)).status_code == 200
    assert (await sign_in(app, owner_api.member["email"])).status_code == 401


async def test_password_change_ends_only_the_members_other_sessions(app, owner_api, member_api):
    other_phone = ApiClient(app).use_session((await sign_in(app, owner_api.member["email"])).json())

    await change_credential(owner_api, "password", NEW_PASSWORD)

    assert get_error(await other_phone.get("/sync")) == (401, "session_expired", None)
    assert (await owner_api.get("/sync")).status_code == 200
    assert (await member_api.get("/sync")).status_code == 200


async def test_password_change_refuses_a_sign_in_that_is_under_way(app, owner_api, monkeypatch):
    async def verify_during_change(*_):
        await change_credential(owner_api, "password", NEW_PASSWORD)
        return True

    monkeypatch.setattr(auth_service, "verify_password", verify_during_change)

    assert (await sign_in(app, owner_api.member["email"])).status_code == 401


@pytest.mark.parametrize("field", ["email", "password"])
async def test_change_requires_the_current_password(app, owner_api, field):
    response = await change_credential(owner_api, field, generate_email(), "incorrect")

    assert get_error(response) == (422, "password_incorrect", {"currentPassword": "invalid"})
    assert (await sign_in(app, owner_api.member["email"])).status_code == 200


async def test_attempts_at_the_current_password_are_limited(owner_api):
    for _ in range(MAX_CREDENTIAL_CHANGES_PER_MEMBER):
        await change_credential(owner_api, "email", generate_email(), "incorrect")

    assert (await change_credential(owner_api, "password", NEW_PASSWORD)).status_code == 429
