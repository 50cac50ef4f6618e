"""Mail waits in `pending_mails` until an SMTP server accepts it, or until it expires."""

import logging
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID, uuid4

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from email_validator import EmailNotValidError
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import delete, func, insert, select, update

from cartera.context import Context, Transaction
from cartera.errors import ApiError
from cartera.mail.models import pending_mails
from cartera.mail.rendering import Mail
from cartera.mail.smtp import send_mail
from cartera.settings import Settings
from cartera.teams.schemas import Member

logger = logging.getLogger(__name__)

SEND_JOB_NAME = "mail.send"
# Each attempt waits one step longer. A step outlasts a send, so two workers never send one mail.
RETRY_DELAY_STEP = timedelta(minutes=3)
MIN_PERMANENT_REPLY_CODE = 500

IS_DUE = (pending_mails.c.next_attempt_at <= func.now()) & (pending_mails.c.expires_at > func.now())


def require_mail(settings: Settings) -> None:
    if settings.smtp_url is None:
        raise ApiError(409, "mail_not_configured", "SMTP_URL is not set, so no mail can be sent.")


async def enqueue_mail(
    transaction: Transaction, mail: Mail, *, member: Member, lifetime: timedelta
) -> None:
    """Store `mail`. It is dropped if `member` is deleted or `lifetime` passes before it is sent."""
    mail_id = uuid4()
    await transaction.execute(
        insert(pending_mails).values(
            team_id=member.team_id,
            id=mail_id,
            member_id=member.id,
            expires_at=func.now() + lifetime,
            **asdict(mail),
        )
    )
    transaction.enqueue_job(SEND_JOB_NAME, team_id=member.team_id, mail_id=mail_id)


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(refusal.code >= MIN_PERMANENT_REPLY_CODE for refusal in error.recipients)
    return isinstance(error, EmailNotValidError)


async def deliver_mail(context: Context, *, team_id: UUID, mail_id: UUID) -> None:
    is_mail = (pending_mails.c.team_id == team_id) & (pending_mails.c.id == mail_id)
    attempt_count = pending_mails.c.attempt_count + 1
    async with context.begin() as transaction:
        result = await transaction.execute(
            update(pending_mails)
            .where(is_mail, IS_DUE)
            .values(
                attempt_count=attempt_count,
                next_attempt_at=func.now() + attempt_count * RETRY_DELAY_STEP,
            )
            .returning(pending_mails)
        )
        row = result.one_or_none()
    if row is None:
        return

    try:
        await send_mail(
            context.settings, Mail(row.recipient, row.subject, row.text_body, row.html_body)
        )
    except (ConnectionErrors, SMTPException, EmailNotValidError) as error:
        if not is_permanent_failure(error):
            logger.warning("Mail %s will be retried: %s", mail_id, error)
            return
        logger.warning("Mail %s is dropped, as its recipient is refused", mail_id)
    async with context.begin() as transaction:
        await transaction.execute(delete(pending_mails).where(is_mail))


async def retry_pending_mails(context: Context) -> None:
    """Drop expired mail, and trigger the mail whose job was lost or whose send failed."""
    async with context.begin() as transaction:
        await transaction.execute(
            delete(pending_mails).where(pending_mails.c.expires_at <= func.now())
        )
        due_mails = select(pending_mails.c.team_id, pending_mails.c.id).where(IS_DUE)
        for team_id, mail_id in await transaction.execute(due_mails):
            transaction.enqueue_job(SEND_JOB_NAME, team_id=team_id, mail_id=mail_id)
