from uuid import UUID

import pytest
from pydantic import SecretStr

from cartera.whatsapp.accounts import find_account
from dev.whatsapp.numbers import create_number
from tests.support.api import get_error, pull_cursor, pull_page, pull_records


async def get_synced_status(api):
    return (await pull_records(api, "teams"))[0]["whatsappStatus"]


async def request_handshake(api, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "1158"}
    return await api.get("/webhooks/whatsapp", params=query)


async def test_new_team_is_disconnected(owner_api):
    assert (await owner_api.get("/team/whatsapp")).json()["status"] == "disconnected"


async def test_connecting_returns_the_webhook_and_subscribes_the_app(owner_api, api_url):
    number = create_number()

    response = await owner_api.put("/team/whatsapp", json=number.get_credentials())

    assert response.json()["webhookUrl"] == f"{api_url}/webhooks/whatsapp"
    assert number.is_subscribed


async def test_member_syncs_the_status_and_the_number(owner_api, member_api):
    number = create_number()
    cursor = await pull_cursor(member_api)

    await owner_api.put("/team/whatsapp", json=number.get_credentials())

    [team] = (await pull_page(member_api, since=cursor))["records"]["teams"]
    assert team["whatsappStatus"] == "connected"
    assert team["whatsappPhone"] == number.display_phone.replace(" ", "")


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_member_cannot_manage_the_connection(member_api, method):
    credentials = create_number().get_credentials()

    response = await member_api.request(method, "/team/whatsapp", json=credentials)

    assert response.status_code == 403


async def test_credentials_are_neither_returned_nor_stored_in_clear(team, context):
    async with context.connect() as connection:
        account = await find_account(connection, team_id=UUID(team.api.team["id"]))
    exposed_text = (await team.api.get("/team/whatsapp")).text + repr(account._asdict())

    assert team.number.get_credentials()["accessToken"] not in exposed_text
    assert team.number.app_secret not in exposed_text


@pytest.mark.parametrize(
    "field", ["phoneNumberId", "businessAccountId", "accessToken", "appSecret"]
)
async def test_wrong_credential_is_named(owner_api, field):
    credentials = create_number().get_credentials() | {field: "12345"}

    response = await owner_api.put("/team/whatsapp", json=credentials)

    assert get_error(response) == (422, "whatsapp_rejected", {field: "invalid"})


async def test_unreachable_whatsapp_is_not_blamed_on_the_credentials(
    owner_api, settings, monkeypatch, refusing_address
):
    monkeypatch.setattr(settings, "whatsapp_api_url", f"http://{refusing_address}")

    response = await owner_api.put("/team/whatsapp", json=create_number().get_credentials())

    assert get_error(response) == (503, "whatsapp_unavailable", None)


async def test_number_of_another_team_is_refused(team, other_team_api):
    response = await other_team_api.put("/team/whatsapp", json=team.number.get_credentials())

    assert get_error(response) == (409, "phone_number_taken", {"phoneNumberId": "taken"})


async def test_handshake_returns_the_bare_challenge_and_is_recorded(team, anonymous_api):
    verify_token = (await team.api.get("/team/whatsapp")).json()["verifyToken"]

    response = await request_handshake(anonymous_api, verify_token)

    assert response.text == "1158"
    assert (await team.api.get("/team/whatsapp")).json()["webhookVerifiedAt"] is not None


async def test_handshake_with_an_unknown_token_is_forbidden(anonymous_api):
    assert (await request_handshake(anonymous_api, "unknown")).status_code == 403


async def test_revoked_token_fails_the_send_and_marks_the_team(chat):
    chat.number.revoke_token()

    await chat.send()

    assert await chat.get_last_outcome() == ("failed", "token_revoked")
    assert await get_synced_status(chat.api) == "revoked"
    assert get_error(await chat.post_message()) == (409, "token_revoked", None)


async def test_new_token_restores_sending_and_keeps_the_verify_token(chat):
    before = (await chat.api.get("/team/whatsapp")).json()
    chat.number.revoke_token()
    await chat.send()

    after = (await chat.api.put("/team/whatsapp", json=chat.number.get_credentials())).json()

    assert after == before
    assert (await chat.send())["status"] == "sent"


async def test_changed_secret_key_marks_the_team_as_revoked(chat, settings, monkeypatch):
    await chat.post_message()
    with monkeypatch.context() as patch:
        patch.setattr(settings, "secret_key", SecretStr("another-key-of-at-least-32-characters"))
        await chat.run_jobs()

    assert await get_synced_status(chat.api) == "revoked"


async def test_disconnecting_keeps_the_history_and_refuses_sends(chat):
    await chat.api.delete("/team/whatsapp")

    assert len(await chat.list_messages()) == 1
    assert get_error(await chat.post_message()) == (409, "whatsapp_not_connected", None)


async def test_disconnecting_fails_a_queued_send(chat):
    await chat.post_message()

    await chat.api.delete("/team/whatsapp")
    await chat.run_jobs()

    assert await chat.get_last_outcome() == ("failed", "whatsapp_not_connected")
