import asyncio

import pytest

from cartera.auth.service import MAX_INVITE_CODE_FAILURES_PER_ADDRESS
from tests.support.api import build_sign_up, generate_email, generate_id, get_error


async def post_sign_up(api, **fields):
    return await api.post("/auth/signup", json=build_sign_up(**fields))


async def test_team_name_creates_a_team_that_the_user_owns(anonymous_api):
    api = await anonymous_api.sign_up(teamName=" Estudio Norte ")

    assert api.team["name"] == "Estudio Norte"
    assert api.member["role"] == "owner"
    assert api.team["ownerId"] == api.member["uid"] == api.member["id"]


async def test_name_defaults_to_the_local_part_of_the_email(anonymous_api):
    api = await anonymous_api.sign_up(email=f"marta@{generate_id()}.example.com")

    assert api.member["name"] == "marta"


async def test_locale_and_time_zone_are_stored(anonymous_api):
    api = await anonymous_api.sign_up(locale="es-PE", timeZone="America/Lima")

    assert (api.member["locale"], api.member["timeZone"]) == ("es-PE", "America/Lima")


async def test_invite_code_ignores_case_and_spaces(owner_api, anonymous_api):
    api = await anonymous_api.sign_up(inviteCode=f" {owner_api.team['inviteCode'].lower()} ")

    assert (api.team["id"], api.member["role"]) == (owner_api.team["id"], "member")


async def test_invited_member_does_not_receive_the_invite_code(member_api):
    assert "inviteCode" not in member_api.team


async def test_unknown_invite_code_is_refused(anonymous_api):
    response = await post_sign_up(anonymous_api, inviteCode="UNKNOWN0")

    assert get_error(response) == (422, "invite_code_invalid", {"inviteCode": "invalid"})


async def test_guessing_invite_codes_is_rate_limited(owner_api, anonymous_api):
    for _ in range(MAX_INVITE_CODE_FAILURES_PER_ADDRESS):
        await post_sign_up(anonymous_api, inviteCode="UNKNOWN0")

    response = await post_sign_up(anonymous_api, inviteCode=owner_api.team["inviteCode"])

    assert get_error(response) == (429, "rate_limited", None)


async def test_taken_email_is_refused_in_any_case(owner_api, anonymous_api):
    response = await post_sign_up(anonymous_api, email=f" {owner_api.member['email'].upper()} ")

    assert get_error(response) == (409, "email_taken", {"email": "taken"})


async def test_concurrent_sign_ups_with_one_email_create_one_account(anonymous_api):
    email = generate_email()

    responses = await asyncio.gather(*(post_sign_up(anonymous_api, email=email) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "marta", "invalid"),
        ("password", "1234567", "too_short"),
        ("password", "x" * 257, "too_long"),
        ("teamName", "N", "too_short"),
        ("teamName", "N" * 61, "too_long"),
        ("teamName", " ", "required"),
        ("timeZone", "Mars/Olympus", "invalid"),
    ],
)
async def test_invalid_field_is_named(anonymous_api, field, value, expected_code):
    response = await post_sign_up(anonymous_api, **{field: value})

    assert get_error(response) == (422, "validation_failed", {field: expected_code})


async def test_error_does_not_repeat_the_password(anonymous_api):
    response = await post_sign_up(anonymous_api, password="hunter2")

    assert "hunter2" not in response.text
