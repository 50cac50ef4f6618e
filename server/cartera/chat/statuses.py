"""Applies WhatsApp's statuses, which arrive late, twice and in any order.

Every function runs under the team's lock.
"""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from cartera.chat.messages import update_message
from cartera.chat.models import messages, pending_sends, unmatched_statuses
from cartera.chat.queues import remove_entry, trigger_sends
from cartera.context import Transaction
from cartera.whatsapp.events import StatusEvent

# Delivery overrides a failure, since a customer with several devices can produce both.
STATUS_ORDER = ("sending", "sent", "failed", "delivered", "read")
CALLBACK_DATA = re.compile(r"([0-9a-f]{32}):([0-9]{1,9})")

SELECT_OUTGOING = select(
    messages.c.id, messages.c.status, messages.c.error_code, messages.c.retry_count
).where(messages.c.team_id == bindparam("team_id"), messages.c.direction == "out")
SELECT_BY_ID = SELECT_OUTGOING.where(messages.c.id == bindparam("id"))
SELECT_BY_WA_ID = SELECT_OUTGOING.where(messages.c.wa_message_id == bindparam("id"))


def format_callback_data(message_id: UUID, retry_count: int) -> str:
    """Return the `biz_opaque_callback_data` by which a status finds its send."""
    return f"{message_id.hex}:{retry_count}"


def is_advance(message: Row[*tuple[Any, ...]], status: str, *, is_current_send: bool) -> bool:
    if not is_current_send and status not in ("delivered", "read"):
        return False
    current_status = "sending" if message.error_code == "unknown_outcome" else message.status
    return STATUS_ORDER.index(status) > STATUS_ORDER.index(current_status)


async def apply_status_event(
    transaction: Transaction, event: StatusEvent, *, team_id: UUID
) -> None:
    callback = CALLBACK_DATA.fullmatch(event.callback_data or "")
    result = await transaction.execute(
        SELECT_BY_ID if callback else SELECT_BY_WA_ID,
        {"team_id": team_id, "id": UUID(callback[1]) if callback else event.wa_message_id},
    )
    message = result.one_or_none()
    if message is None:
        await retain_status(transaction, event, team_id=team_id)
        return
    is_current_send = callback is None or int(callback[2]) == message.retry_count
    if not is_advance(message, event.status, is_current_send=is_current_send):
        return

    conversation_id = await update_message(
        transaction,
        team_id=team_id,
        message_id=message.id,
        status=event.status,
        error_code=event.error_code,
        wa_message_id=event.wa_message_id,
    )
    if await remove_entry(transaction, pending_sends, team_id=team_id, message_id=message.id):
        trigger_sends(transaction, team_id=team_id, conversation_id=conversation_id)


async def retain_status(transaction: Transaction, event: StatusEvent, *, team_id: UUID) -> None:
    await transaction.execute(
        insert(unmatched_statuses)
        .values(
            team_id=team_id,
            wa_message_id=event.wa_message_id,
            status=event.status,
            error_code=event.error_code,
        )
        .on_conflict_do_nothing()
    )


async def apply_unmatched_statuses(
    transaction: Transaction, *, team_id: UUID, wa_message_id: str
) -> None:
    result = await transaction.execute(
        delete(unmatched_statuses)
        .where(
            unmatched_statuses.c.team_id == team_id,
            unmatched_statuses.c.wa_message_id == wa_message_id,
        )
        .returning(unmatched_statuses.c.status, unmatched_statuses.c.error_code)
    )
    for row in result.all():
        event = StatusEvent(wa_message_id, row.status, row.error_code)
        await apply_status_event(transaction, event, team_id=team_id)
