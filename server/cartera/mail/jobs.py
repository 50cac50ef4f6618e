from datetime import UTC, datetime, timedelta
from uuid import UUID

from cartera.context import Context
from cartera.jobs.registry import define_job
from cartera.mail import outbox, reminders


@define_job(outbox.SEND_JOB_NAME)
async def send_mail(context: Context, *, team_id: UUID, mail_id: UUID) -> None:
    await outbox.deliver_mail(context, team_id=team_id, mail_id=mail_id)


@define_job("mail.retry_pending", interval=timedelta(minutes=1))
async def retry_pending_mails(context: Context) -> None:
    await outbox.retry_pending_mails(context)


@define_job("mail.enqueue_reminders", interval=timedelta(minutes=5))
async def enqueue_reminder_mails(context: Context) -> None:
    await reminders.enqueue_reminder_mails(context, now=datetime.now(UTC))
