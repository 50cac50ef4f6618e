import asyncio
from datetime import timedelta

import pytest
from pydantic import ValidationError
from sqlalchemy import select, update

from cartera.mail.models import pending_mails
from cartera.mail.outbox import deliver_mail, retry_pending_mails
from cartera.mail.smtp import create_connection_config
from dev.mail.inbox import Inbox, run_smtp_server
from dev.settings import DevSettings
from tests.support.api import generate_email


class RefusingInbox(Inbox):
    def __init__(self, reply):
        self.reply = reply

    async def handle_RCPT(self, *_):  # noqa: N802
        return self.reply


@pytest.fixture
async def recipient(mailbox, owner_api):
    """An address with one pending mail."""
    email = generate_email()
    await owner_api.post("/team/invitations", json={"email": email})
    return email


async def advance_time(context, recipient, duration):
    async with context.begin() as transaction:
        await transaction.execute(
            update(pending_mails)
            .where(pending_mails.c.recipient == recipient)
            .values(
                next_attempt_at=pending_mails.c.next_attempt_at - duration,
                expires_at=pending_mails.c.expires_at - duration,
            )
        )


async def is_pending(context, recipient):
    async with context.connect() as connection:
        statement = select(pending_mails.c.id).where(pending_mails.c.recipient == recipient)
        return await connection.scalar(statement) is not None


async def test_mail_is_sent_after_its_trigger_is_lost(context, job_queue, mailbox, recipient):
    job_queue.jobs.clear()

    await retry_pending_mails(context)

    assert len(await mailbox.receive_mails(recipient)) == 1
    assert not await is_pending(context, recipient)


async def test_two_workers_send_one_mail(context, job_queue, mailbox, recipient):
    [(_, arguments)] = job_queue.jobs

    await asyncio.gather(deliver_mail(context, **arguments), deliver_mail(context, **arguments))

    assert len(await mailbox.receive_mails(recipient)) == 1


async def test_mail_is_retried_after_an_smtp_outage(
    context, mailbox, recipient, refusing_address, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(context.settings, "smtp_url", f"smtp://{refusing_address}")
        assert await mailbox.receive_mails(recipient) == []

    await advance_time(context, recipient, timedelta(minutes=5))
    await retry_pending_mails(context)

    assert len(await mailbox.receive_mails(recipient)) == 1


@pytest.mark.parametrize(("reply", "is_kept"), [("450 Try later", True), ("550 No user", False)])
async def test_only_a_temporary_refusal_is_retried(
    context, job_queue, recipient, monkeypatch, reply, is_kept
):
    with run_smtp_server(RefusingInbox(reply)) as smtp_url:
        monkeypatch.setattr(context.settings, "smtp_url", smtp_url)
        await job_queue.run_jobs(context)

    assert await is_pending(context, recipient) is is_kept


async def test_expired_mail_is_dropped(context, mailbox, recipient):
    await advance_time(context, recipient, timedelta(days=4))

    await retry_pending_mails(context)

    assert await mailbox.receive_mails(recipient) == []
    assert not await is_pending(context, recipient)


@pytest.mark.parametrize(
    ("smtp_url", "expected"),
    [
        ("smtp://mail.example.com", (587, False, True)),
        ("smtps://mail.example.com", (465, True, False)),
        ("smtp://relay:25?starttls=false", (25, False, False)),
    ],
)
def test_smtp_url_selects_the_port_and_encryption(smtp_url, expected):
    config = create_connection_config(DevSettings(smtp_url=smtp_url))

    assert expected == (config.MAIL_PORT, config.MAIL_SSL_TLS, config.MAIL_STARTTLS)


def test_smtp_url_holds_percent_encoded_credentials():
    config = create_connection_config(DevSettings(smtp_url="smtp://a%40b:p%2Fw@mail.example.com"))

    assert (config.MAIL_USERNAME, config.MAIL_PASSWORD.get_secret_value()) == ("a@b", "p/w")


def test_smtp_url_requires_a_sender():
    with pytest.raises(ValidationError, match="SMTP_URL"):
        DevSettings(smtp_url="smtp://mail.example.com", mail_from=None)
