"""Stores the messages that a webhook carries. Every function runs under the team's lock."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.chat.customers import get_wa_id, resolve_conversation
from cartera.chat.linking import resolve_link
from cartera.chat.messages import insert_message, refresh_conversation, update_message
from cartera.chat.models import messages
from cartera.chat.queues import queue_download, remove_download
from cartera.chat.statuses import apply_unmatched_statuses
from cartera.context import Transaction
from cartera.whatsapp.events import MessageEvent

SELECT_STORED_IDS = select(messages.c.wa_message_id, messages.c.id).where(
    messages.c.team_id == bindparam("team_id"),
    messages.c.wa_message_id == any_(bindparam("ids", type_=ARRAY(Text))),
)
# These neither count as unread nor open the 24-hour window.
SILENT_DETAIL_TYPES = ("system", "reaction_removed", "revoke")
ERASED_COLUMNS = (
    "text",
    "search_text",
    "attachment_id",
    "reply_to_id",
    "media_state",
    "error_code",
    "waveform",
    "wa_media_id",
    "wa_file_name",
)


async def erase_message(transaction: Transaction, *, team_id: UUID, message_id: UUID) -> None:
    await remove_download(transaction, team_id=team_id, message_id=message_id)
    await update_message(
        transaction,
        team_id=team_id,
        message_id=message_id,
        kind="text",
        detail_type="revoke",
        **dict.fromkeys(ERASED_COLUMNS),
    )


async def get_identity_changes(
    transaction: Transaction, conversation: Row[Any], event: MessageEvent
) -> dict[str, Any]:
    customer = event.new_identity or event.customer
    phone = (customer.phone if event.new_identity else None) or conversation.wa_phone
    changes = {
        "wa_phone": phone or customer.phone,
        "wa_id": get_wa_id(customer) or conversation.wa_id,
        "wa_user_id": customer.user_id or conversation.wa_user_id,
    }
    if conversation.contact_id is None:
        changes["display_name"] = customer.name or conversation.display_name
        if changes["wa_phone"]:
            changes |= await resolve_link(
                transaction, team_id=conversation.team_id, phone=changes["wa_phone"]
            )
    return changes


async def store_message_event(
    transaction: Transaction, event: MessageEvent, *, team_id: UUID
) -> None:
    content = event.content
    is_revocation = content.detail_type == "revoke"
    # A revocation is stored as the message that it erases, so a late original is a duplicate.
    wa_message_id = (is_revocation and content.target_id) or event.wa_message_id
    result = await transaction.execute(
        SELECT_STORED_IDS, {"team_id": team_id, "ids": [wa_message_id, content.target_id]}
    )
    stored_ids = {row.wa_message_id: row.id for row in result}
    if wa_message_id in stored_ids:
        if is_revocation:
            await erase_message(transaction, team_id=team_id, message_id=stored_ids[wa_message_id])
        return

    conversation = await resolve_conversation(transaction, event.customer, team_id=team_id)
    message_id = uuid4()
    is_incoming = event.direction == "in"
    await insert_message(
        transaction,
        team_id=team_id,
        conversation_id=conversation.id,
        sent_at=event.sent_at,
        id=message_id,
        direction=event.direction,
        kind=content.kind,
        detail_type=content.detail_type,
        text=content.text,
        status="delivered" if is_incoming else "sent",
        reply_to_id=stored_ids.get(content.target_id),
        media_state=content.media_id and "downloading",
        wa_message_id=wa_message_id,
        wa_media_id=content.media_id,
        wa_file_name=content.file_name,
    )
    if content.media_id:
        await queue_download(transaction, team_id=team_id, message_id=message_id)

    changes = await get_identity_changes(transaction, conversation, event)
    if is_incoming and content.detail_type not in SILENT_DETAIL_TYPES:
        changes["unread"] = conversation.unread + 1
        changes["last_incoming_at"] = max(
            conversation.last_incoming_at or event.sent_at, event.sent_at
        )
    await refresh_conversation(
        transaction, team_id=team_id, conversation_id=conversation.id, **changes
    )
    if not is_incoming:
        await apply_unmatched_statuses(transaction, team_id=team_id, wa_message_id=wa_message_id)
