from datetime import timedelta

import pytest

from cartera.auth import password_reset
from cartera.auth.service import MAX_SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS
from tests.support.api import PASSWORD, generate_email, get_error

NEW_PASSWORD = "a new long password"
INVALID_CODE_ERROR = (422, "reset_code_invalid", {"code": "invalid"})


@pytest.fixture
def email(owner_api):
    return owner_api.member["email"]


@pytest.fixture
async def code(mailbox, anonymous_api, email):
    await request_code(anonymous_api, email)
    return await mailbox.receive_reset_code(email)


async def request_code(api, email):
    return await api.post("/auth/password-reset", json={"email": email})


async def confirm_reset(api, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await api.post("/auth/password-reset/confirm", json=body)


async def sign_in(api, email, password):
    return await api.post("/auth/signin", json={"email": email, "password": password})


async def test_mailed_code_sets_the_password(anonymous_api, email, code):
    assert (await confirm_reset(anonymous_api, email, code)).status_code == 204

    assert (await sign_in(anonymous_api, email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_api, email, PASSWORD)).status_code == 401


async def test_reset_ends_every_session(owner_api, anonymous_api, email, code):
    await confirm_reset(anonymous_api, email, code)

    assert get_error(await owner_api.get("/sync")) == (401, "session_expired", None)


async def test_reset_lifts_the_sign_in_limit(anonymous_api, email, code):
    for _ in range(MAX_SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS):
        await sign_in(anonymous_api, email, "forgotten")

    await confirm_reset(anonymous_api, email, code)

    assert (await sign_in(anonymous_api, email, NEW_PASSWORD)).status_code == 200


async def test_code_works_once(anonymous_api, email, code):
    await confirm_reset(anonymous_api, email, code)

    assert get_error(await confirm_reset(anonymous_api, email, code)) == INVALID_CODE_ERROR


async def test_code_expires(context, anonymous_api, email, code):
    codes = password_reset.codes
    async with context.begin() as transaction:
        await transaction.execute(
            codes.update().values(expires_at=codes.c.expires_at - timedelta(minutes=31))
        )

    assert get_error(await confirm_reset(anonymous_api, email, code)) == INVALID_CODE_ERROR


async def test_new_code_replaces_the_previous_one(anonymous_api, email, code):
    await request_code(anonymous_api, email)

    assert get_error(await confirm_reset(anonymous_api, email, code)) == INVALID_CODE_ERROR


async def test_code_does_not_fit_a_teammate(member_api, anonymous_api, code):
    response = await confirm_reset(anonymous_api, member_api.member["email"], code)

    assert get_error(response) == INVALID_CODE_ERROR


async def test_email_change_revokes_the_code(owner_api, anonymous_api, code):
    new_email = generate_email()
    await owner_api.put("/account/email", json={"email": new_email, "currentPassword": PASSWORD})

    assert get_error(await confirm_reset(anonymous_api, new_email, code)) == INVALID_CODE_ERROR


async def test_attempts_at_the_code_are_limited(anonymous_api, email, code):
    for _ in range(password_reset.MAX_FAILURES_PER_EMAIL):
        await confirm_reset(anonymous_api, email, "0")

    assert (await confirm_reset(anonymous_api, email, code)).status_code == 429


async def test_requests_for_a_code_are_limited(mailbox, anonymous_api, email):
    for _ in range(password_reset.MAX_REQUESTS_PER_EMAIL):
        await request_code(anonymous_api, email)

    assert (await request_code(anonymous_api, email)).status_code == 429


async def test_unknown_email_gets_the_same_answer_and_no_mail(mailbox, anonymous_api):
    email = generate_email()

    assert (await request_code(anonymous_api, email)).status_code == 204
    assert await mailbox.receive_mails(email) == []


async def test_mail_is_in_the_members_language(mailbox, owner_api, anonymous_api, email):
    await owner_api.patch("/account", json={"locale": "es-MX"})

    await request_code(anonymous_api, email)

    [mail] = await mailbox.receive_mails(email)
    assert mail.subject == "Restablece tu contraseña de Cartera"


async def test_server_without_mail_says_so(anonymous_api, email):
    assert get_error(await request_code(anonymous_api, email)) == (409, "mail_not_configured", None)
