import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from cartera.chat.downloads import download_pending_media
from cartera.chat.models import messages, pending_downloads, pending_sends, unmatched_statuses
from cartera.chat.queues import DOWNLOAD_JOB, READ_RECEIPT_JOB, SEND_JOB
from cartera.chat.sending import send_pending_messages
from cartera.context import Context
from cartera.jobs.registry import define_job
from cartera.sync.revisions import TeamDeletedError
from cartera.whatsapp.accounts import open_cloud_api
from cartera.whatsapp.errors import WhatsAppError

logger = logging.getLogger(__name__)

# WhatsApp repeats an unacknowledged webhook for this long.
UNMATCHED_STATUS_RETENTION = timedelta(days=7)


@define_job(SEND_JOB)
async def send_messages(context: Context, *, team_id: UUID, conversation_id: UUID) -> None:
    with suppress(TeamDeletedError):
        await send_pending_messages(context, team_id=team_id, conversation_id=conversation_id)


@define_job(DOWNLOAD_JOB)
async def download_media(context: Context, *, team_id: UUID, message_id: UUID) -> None:
    with suppress(TeamDeletedError):
        await download_pending_media(context, team_id=team_id, message_id=message_id)


@define_job(READ_RECEIPT_JOB)
async def send_read_receipt(context: Context, *, team_id: UUID, conversation_id: UUID) -> None:
    """Not retried: the next receipt also covers every earlier message."""
    async with context.connect() as connection:
        wa_message_id = await connection.scalar(
            select(messages.c.wa_message_id)
            .filter_by(team_id=team_id, conversation_id=conversation_id, direction="in")
            .order_by(messages.c.created_at.desc())
            .limit(1)
        )
    if wa_message_id is None:
        return
    try:
        async with open_cloud_api(context, team_id=team_id) as cloud_api:
            await cloud_api.mark_as_read(wa_message_id)
    except WhatsAppError as error:
        logger.info("The read receipt of conversations/%s failed. %s", conversation_id, error)


@define_job("chat.trigger_due_work", interval=timedelta(seconds=5))
async def trigger_due_work(context: Context) -> None:
    """Trigger the retries that are due, and the work whose task or worker was lost."""
    async with context.begin() as transaction:
        sends = await transaction.execute(
            select(messages.c.team_id, messages.c.conversation_id)
            .join_from(pending_sends, messages)
            .where(pending_sends.c.next_attempt_at <= func.now())
            .distinct()
        )
        downloads = await transaction.execute(
            select(pending_downloads.c.team_id, pending_downloads.c.message_id).where(
                pending_downloads.c.next_attempt_at <= func.now()
            )
        )
        for name, rows in ((SEND_JOB, sends), (DOWNLOAD_JOB, downloads)):
            for row in rows:
                transaction.enqueue_job(name, **row._asdict())


@define_job("chat.prune_unmatched_statuses", interval=timedelta(days=1))
async def prune_unmatched_statuses(context: Context) -> None:
    is_expired = unmatched_statuses.c.created_at < func.now() - UNMATCHED_STATUS_RETENTION
    async with context.begin() as transaction:
        await transaction.execute(delete(unmatched_statuses).where(is_expired))
