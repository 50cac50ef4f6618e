"""The pending sends and downloads. PostgreSQL holds them, and a job only triggers the work."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Table, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cartera.chat.messages import update_message
from cartera.chat.models import messages, pending_downloads, pending_sends
from cartera.context import Context, Transaction

SEND_JOB = "chat.send_messages"
DOWNLOAD_JOB = "chat.download_media"
READ_RECEIPT_JOB = "chat.send_read_receipt"

BACKOFF_BASE = 4
MAX_BACKOFF_SECONDS = 3_600
# WhatsApp keeps an incoming file for this long.
MEDIA_RETENTION = timedelta(days=7)


def filter_entry(queue: Table, *, team_id: UUID, message_id: UUID) -> ColumnElement[bool]:
    return (queue.c.team_id == team_id) & (queue.c.message_id == message_id)


def trigger_sends(transaction: Transaction, *, team_id: UUID, conversation_id: UUID) -> None:
    transaction.enqueue_job(SEND_JOB, team_id=team_id, conversation_id=conversation_id)


async def queue_send(
    transaction: Transaction, *, team_id: UUID, conversation_id: UUID, message_id: UUID
) -> None:
    await transaction.execute(insert(pending_sends), {"team_id": team_id, "message_id": message_id})
    trigger_sends(transaction, team_id=team_id, conversation_id=conversation_id)


async def queue_download(transaction: Transaction, *, team_id: UUID, message_id: UUID) -> None:
    key = {"team_id": team_id, "message_id": message_id}
    await transaction.execute(insert(pending_downloads), key)
    transaction.enqueue_job(DOWNLOAD_JOB, **key)


async def remove_entry(
    transaction: Transaction, queue: Table, *, team_id: UUID, message_id: UUID
) -> bool:
    """Return whether the message was still in `queue`."""
    where = filter_entry(queue, team_id=team_id, message_id=message_id)
    return (await transaction.execute(delete(queue).where(where))).rowcount > 0


async def remove_download(transaction: Transaction, *, team_id: UUID, message_id: UUID) -> bool:
    return await remove_entry(
        transaction, pending_downloads, team_id=team_id, message_id=message_id
    )


async def postpone_entry(
    transaction: Transaction, queue: Table, *, team_id: UUID, message_id: UUID, **values: None
) -> None:
    """Count a failed attempt, and wait 4^n seconds, as WhatsApp asks after throttling."""
    seconds = func.least(func.power(BACKOFF_BASE, queue.c.attempt_count), MAX_BACKOFF_SECONDS)
    await transaction.execute(
        update(queue)
        .where(filter_entry(queue, team_id=team_id, message_id=message_id))
        .values(
            attempt_count=queue.c.attempt_count + 1,
            next_attempt_at=func.now() + func.make_interval(0, 0, 0, 0, 0, 0, seconds),
            **values,
        )
    )


async def restart_download(transaction: Transaction, *, team_id: UUID, message_id: UUID) -> None:
    await update_message(
        transaction,
        team_id=team_id,
        message_id=message_id,
        media_state="downloading",
        error_code=None,
    )
    await queue_download(transaction, team_id=team_id, message_id=message_id)


async def resume_downloads(transaction: Transaction, *, team_id: UUID) -> None:
    """Fetch the files that arrived while the team's token did not work."""
    message_ids = await transaction.scalars(
        select(messages.c.id).where(
            messages.c.team_id == team_id,
            messages.c.created_at > func.now() - MEDIA_RETENTION,
            messages.c.media_state == "failed",
            messages.c.error_code.in_(["token_revoked", "whatsapp_not_connected"]),
        )
    )
    for message_id in message_ids.all():
        await restart_download(transaction, team_id=team_id, message_id=message_id)


@asynccontextmanager
async def try_exclusive_lock(context: Context, key: str) -> AsyncIterator[bool]:
    """Yield whether this worker holds `key`. PostgreSQL releases it if the worker dies."""
    async with context.begin() as transaction:
        try_lock = func.pg_try_advisory_xact_lock(func.hashtextextended(key, 0))
        yield bool(await transaction.scalar(select(try_lock)))
