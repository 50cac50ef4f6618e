import re

import pytest

from cartera.accounts.team_settings import MAX_DAILY_INVITATIONS_PER_RECIPIENT
from cartera.mail.rendering import load_texts
from tests.support.api import generate_email, get_error


async def send_invitation(api, email, **fields):
    return await api.post("/team/invitations", json={"email": email, **fields})


async def receive_invitation(mailbox, api, **fields):
    email = generate_email()
    assert (await send_invitation(api, email, **fields)).status_code == 204
    [mail] = await mailbox.receive_mails(email)
    return mail


async def test_invitation_links_to_a_page_that_opens_sign_up(mailbox, owner_api, anonymous_api):
    mail = await receive_invitation(mailbox, owner_api)

    page = await anonymous_api.get(re.search(r'href="(http[^"]+)"', mail.html)[1])

    assert f'href="cartera://invite?code={owner_api.team["inviteCode"]}"' in page.text


async def test_invitation_is_in_the_chosen_language(mailbox, owner_api):
    mail = await receive_invitation(mailbox, owner_api, locale="es")

    assert mail.subject == "Únete a Estudio Norte en Cartera"


@pytest.mark.parametrize(
    "name", ["Norte\r\nBcc: ana@example.com", "=?utf-8?q?Sur?=", "{sender} {{ 7 * 7 }}", "<b>Ñ</b>"]
)
async def test_team_name_stays_text_in_the_subject(mailbox, owner_api, name):
    await owner_api.patch("/team", json={"name": name})

    mail = await receive_invitation(mailbox, owner_api)

    assert mail.subject == f"Join {' '.join(name.split())} on Cartera"
    assert len(mail.recipients) == 1


async def test_sender_name_stays_text_in_the_bodies(mailbox, owner_api):
    await owner_api.patch("/account", json={"name": "<b>Marta</b> & Co"})

    mail = await receive_invitation(mailbox, owner_api)

    assert "<b>Marta</b> & Co" in mail.text
    assert "&lt;b&gt;Marta&lt;/b&gt; &amp; Co" in mail.html


@pytest.mark.parametrize("email", ["ana<leo@example.com>", "ana,leo@example.com", "ana"])
async def test_recipient_must_be_one_address(mailbox, owner_api, email):
    response = await send_invitation(owner_api, email)

    assert get_error(response) == (422, "validation_failed", {"email": "invalid"})


async def test_member_is_not_invited_again(mailbox, owner_api, member_api):
    response = await send_invitation(owner_api, member_api.member["email"])

    assert get_error(response) == (409, "already_member", {"email": "taken"})


async def test_invitations_are_limited(mailbox, owner_api):
    email = generate_email()
    for _ in range(MAX_DAILY_INVITATIONS_PER_RECIPIENT):
        await send_invitation(owner_api, email)

    assert (await send_invitation(owner_api, email)).status_code == 429


async def test_server_without_mail_says_so(owner_api):
    response = await send_invitation(owner_api, generate_email())

    assert get_error(response) == (409, "mail_not_configured", None)
    assert (await owner_api.get("/mail/status")).json() == {"isConfigured": False}


async def test_invite_page_follows_the_browsers_language(anonymous_api):
    headers = {"Accept-Language": "ca, es-ES;q=0.9, en;q=0.8"}

    assert "Abrir Cartera" in (await anonymous_api.get("/join/ABCD2345", headers=headers)).text


async def test_invite_page_shows_nothing_but_a_code(anonymous_api):
    assert (await anonymous_api.get("/join/<b>call us")).status_code == 404


async def test_development_inbox_shows_each_mail(mailbox, owner_api, anonymous_api):
    mail = await receive_invitation(mailbox, owner_api)

    assert mail.recipients[0] in (await anonymous_api.get("/dev/mail")).text


def test_both_languages_have_the_same_texts():
    assert load_texts("es").keys() == load_texts("en").keys()
