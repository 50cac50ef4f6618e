import asyncio

import jwt
from sqlalchemy import func, insert, update

from cartera.auth.models import rate_limit_counters
from cartera.auth.service import MAX_SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS as MAX_FAILURES
from cartera.teams.models import member_tombstones
from tests.support.api import PASSWORD, generate_email, get_error


async def post_sign_in(api, email, password=PASSWORD):
    return await api.post("/auth/signin", json={"email": email, "password": password})


async def exhaust_attempts(api, email):
    for _ in range(MAX_FAILURES):
        await post_sign_in(api, email, "wrong password")


async def test_sign_in_ignores_the_case_of_the_email(owner_api, anonymous_api):
    response = await post_sign_in(anonymous_api, f" {owner_api.member['email'].upper()}")

    assert response.json()["member"] == owner_api.member


async def test_wrong_password_and_unknown_email_get_the_same_answer(owner_api):
    wrong_password = await post_sign_in(owner_api, owner_api.member["email"], "wrong password")
    unknown_email = await post_sign_in(owner_api, generate_email())

    assert get_error(wrong_password) == (401, "invalid_credentials", None)
    assert unknown_email.json() == wrong_password.json()


async def test_password_counts_beyond_72_bytes(anonymous_api):
    api = await anonymous_api.sign_up(password="ñ" * 100 + "a")

    correct = await post_sign_in(api, api.member["email"], "ñ" * 100 + "a")
    incorrect = await post_sign_in(api, api.member["email"], "ñ" * 100 + "b")

    assert (correct.status_code, incorrect.status_code) == (200, 401)


async def test_repeated_failures_are_rate_limited(owner_api):
    await exhaust_attempts(owner_api, owner_api.member["email"])

    response = await post_sign_in(owner_api, owner_api.member["email"])

    assert get_error(response) == (429, "rate_limited", None)
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60 + 1


async def test_parallel_guesses_cannot_pass_the_limit(anonymous_api):
    email = generate_email()

    responses = await asyncio.gather(
        *(post_sign_in(anonymous_api, email) for _ in range(MAX_FAILURES * 2))
    )

    assert [response.status_code for response in responses].count(401) == MAX_FAILURES


async def test_failures_from_one_address_do_not_lock_out_another(owner_api, anonymous_api):
    await exhaust_attempts(anonymous_api, owner_api.member["email"])

    response = await post_sign_in(owner_api, owner_api.member["email"])

    assert response.status_code == 200


async def test_rate_limit_ends_with_its_window(owner_api, context):
    await exhaust_attempts(owner_api, owner_api.member["email"])
    async with context.begin() as transaction:
        await transaction.execute(update(rate_limit_counters).values(expires_at=func.now()))

    response = await post_sign_in(owner_api, owner_api.member["email"])

    assert response.status_code == 200


async def test_successful_sign_ins_are_not_rate_limited(owner_api):
    for _ in range(MAX_FAILURES + 1):
        response = await post_sign_in(owner_api, owner_api.member["email"])

        assert response.status_code == 200


async def test_sign_out_revokes_the_token(owner_api):
    await owner_api.post("/auth/signout")

    assert get_error(await owner_api.get("/sync")) == (401, "session_expired", None)


async def test_sign_out_keeps_the_sessions_of_other_phones(owner_api, anonymous_api):
    session = (await post_sign_in(anonymous_api, owner_api.member["email"])).json()

    await owner_api.post("/auth/signout")

    assert (await anonymous_api.use_session(session).get("/sync")).status_code == 200


async def test_token_signed_with_another_key_is_refused(owner_api):
    claims = jwt.decode(owner_api.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("another key" * 4, "HS256"))
    owner_api.headers["Authorization"] = f"Bearer {token}"

    assert get_error(await owner_api.get("/sync")) == (401, "session_expired", None)


async def test_token_of_a_member_with_a_tombstone_gets_account_deleted(member_api, context):
    await member_api.post("/auth/signout")
    async with context.begin() as transaction:
        await transaction.execute(insert(member_tombstones).values(id=member_api.member["uid"]))

    assert get_error(await member_api.get("/sync")) == (401, "account_deleted", None)
