"""Sends a conversation's pending messages one at a time, and each at most once.

WhatsApp has no idempotency key. A send is therefore marked as dispatched before its request
leaves. If the outcome is lost, to a timeout or a killed worker, a status webhook can still settle
it; otherwise it fails as `unknown_outcome`, and only a member retries it.
"""

import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select, update

from cartera.chat.messages import update_message
from cartera.chat.models import conversations, messages, pending_sends
from cartera.chat.queues import postpone_entry, remove_entry, try_exclusive_lock
from cartera.chat.schemas import ErrorCode
from cartera.chat.statuses import apply_status_event, apply_unmatched_statuses, format_callback_data
from cartera.chat.uploads import upload_attachment
from cartera.context import Context, Transaction
from cartera.sync.revisions import lock_team
from cartera.whatsapp.accounts import open_cloud_api
from cartera.whatsapp.client import CloudApi
from cartera.whatsapp.errors import WhatsAppError
from cartera.whatsapp.events import StatusEvent
from cartera.whatsapp.payloads import get_id

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 6
# Longer than a request's timeouts, so a status has time to arrive after them.
OUTCOME_TIMEOUT = timedelta(seconds=45)

Send = Row[Any]

SELECT_FIRST_SEND = (
    select(
        messages,
        conversations.c.wa_phone,
        conversations.c.wa_user_id,
        pending_sends.c.position,
        pending_sends.c.attempt_count,
        pending_sends.c.dispatched_at,
        (pending_sends.c.next_attempt_at <= func.now()).label("is_due"),
    )
    .select_from(pending_sends.join(messages).join(conversations))
    .where(
        pending_sends.c.team_id == bindparam("team_id"),
        messages.c.conversation_id == bindparam("conversation_id"),
    )
    .order_by(pending_sends.c.position)
    .limit(1)
)


async def find_due_send(context: Context, key: dict[str, UUID]) -> Send | None:
    async with context.connect() as connection:
        send: Any = (await connection.execute(SELECT_FIRST_SEND, key)).first()
    return send if send and send.is_due else None


async def build_request(context: Context, cloud_api: CloudApi, send: Send) -> dict[str, Any]:
    if send.wa_template:
        message_type, content = "template", send.wa_template
    elif send.kind == "text":
        message_type, content = "text", {"body": send.text, "preview_url": True}
    else:
        message_type, content = send.kind, await upload_attachment(context, cloud_api, send)
    return {
        **({"to": send.wa_phone} if send.wa_phone else {"recipient": send.wa_user_id}),
        "type": message_type,
        message_type: content,
        "biz_opaque_callback_data": format_callback_data(send.id, send.retry_count),
    }


async def mark_dispatched(context: Context, send: Send) -> bool:
    """Return whether this worker, and no other, may issue the request."""
    async with context.begin() as transaction:
        result = await transaction.execute(
            update(pending_sends)
            .filter_by(team_id=send.team_id, position=send.position, dispatched_at=None)
            .values(dispatched_at=func.now(), next_attempt_at=func.now() + OUTCOME_TIMEOUT)
        )
        return result.rowcount > 0


async def store_acceptance(context: Context, send: Send, response: Any) -> None:
    wa_message_id = get_id(response, "messages", 0, "id")
    if wa_message_id is None:
        raise WhatsAppError("unknown_outcome", "The response has no message id.")
    team_id, callback_data = send.team_id, format_callback_data(send.id, send.retry_count)
    async with context.begin() as transaction:
        await lock_team(transaction, team_id=team_id)
        event = StatusEvent(wa_message_id, "sent", callback_data=callback_data)
        await apply_status_event(transaction, event, team_id=team_id)
        await apply_unmatched_statuses(transaction, team_id=team_id, wa_message_id=wa_message_id)
        if wa_id := get_id(response, "contacts", 0, "wa_id"):
            await transaction.execute(
                update(conversations)
                .filter_by(team_id=team_id, id=send.conversation_id)
                .values(wa_id=wa_id)
            )


async def lock_pending_send(transaction: Transaction, send: Send) -> bool:
    """Take the team's lock, and return whether no status has settled `send` in the meantime."""
    await lock_team(transaction, team_id=send.team_id)
    entry = select(pending_sends).filter_by(team_id=send.team_id, position=send.position)
    return await transaction.scalar(entry) is not None


async def store_failure(context: Context, send: Send, reason: ErrorCode) -> None:
    key = {"team_id": send.team_id, "message_id": send.id}
    async with context.begin() as transaction:
        if await lock_pending_send(transaction, send):
            await remove_entry(transaction, pending_sends, **key)
            await update_message(transaction, **key, status="failed", error_code=reason)


async def postpone_send(context: Context, send: Send) -> None:
    key = {"team_id": send.team_id, "message_id": send.id}
    async with context.begin() as transaction:
        if await lock_pending_send(transaction, send):
            await postpone_entry(transaction, pending_sends, **key, dispatched_at=None)


async def attempt_send(context: Context, send: Send) -> None:
    if send.dispatched_at is not None:
        await store_failure(context, send, "unknown_outcome")
        return
    try:
        async with open_cloud_api(context, team_id=send.team_id) as cloud_api:
            try:
                request = await build_request(context, cloud_api, send)
            except WhatsAppError:
                raise
            except Exception as error:
                # An unforeseen fault in one file must not block the conversation for good.
                logger.exception("The file of messages/%s could not be prepared", send.id)
                raise WhatsAppError("whatsapp_unavailable", type(error).__name__) from None
            if await mark_dispatched(context, send):
                await store_acceptance(context, send, await cloud_api.send_message(request))
    except WhatsAppError as error:
        logger.warning("The send of messages/%s ended as %s. %s", send.id, error.reason, error)
        if error.is_transient and send.attempt_count + 1 < MAX_ATTEMPT_COUNT:
            await postpone_send(context, send)
        elif error.reason != "unknown_outcome":
            await store_failure(context, send, error.reason)


async def send_pending_messages(context: Context, *, team_id: UUID, conversation_id: UUID) -> None:
    key = {"team_id": team_id, "conversation_id": conversation_id}
    # The holder looks again after it releases the lock, so a worker that misses it can leave.
    while await find_due_send(context, key):
        async with try_exclusive_lock(context, f"send:{conversation_id}") as is_locked:
            if not is_locked:
                return
            if send := await find_due_send(context, key):
                await attempt_send(context, send)
