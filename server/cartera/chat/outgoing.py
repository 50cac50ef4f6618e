"""Accepts a member's message or retry, and queues it for the worker."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from cartera import limits
from cartera.auth.sessions import Caller
from cartera.chat.linking import resolve_link
from cartera.chat.messages import find_message, insert_message, refresh_conversation, update_message
from cartera.chat.models import messages
from cartera.chat.queues import queue_send, restart_download
from cartera.chat.schemas import TemplateMessageRequest
from cartera.chat.service import get_row, lock_conversation
from cartera.context import Transaction
from cartera.errors import ApiError, NotFoundError, ValidationFailedError
from cartera.whatsapp.accounts import require_connection
from cartera.whatsapp.templates import SendableTemplate

WINDOW_DURATION = timedelta(hours=limits.WHATSAPP_WINDOW_HOURS)


async def require_sendable(
    transaction: Transaction, conversation: Row[Any], *, is_template: bool
) -> None:
    opened_at = conversation.last_incoming_at
    if not is_template and (opened_at is None or datetime.now(UTC) - opened_at >= WINDOW_DURATION):
        message = f"lastIncomingAt is not within the last {limits.WHATSAPP_WINDOW_HOURS} hours."
        raise ApiError(409, "window_closed", message)
    await require_connection(transaction.connection, team_id=conversation.team_id)


def build_template_values(
    templates: Sequence[SendableTemplate], request: TemplateMessageRequest
) -> dict[str, Any]:
    by_key = {(item.template.name, item.template.language): item for item in templates}
    template = by_key.get((request.name, request.language))
    if template is None:
        message = "name and language match no approved template."
        raise ApiError(422, "template_unavailable", message, fields={"name": "not_found"})
    if len(request.parameters) != len(template.slots):
        raise ValidationFailedError(
            f"parameters: expected {len(template.slots)} values", {"parameters": "invalid"}
        )
    return {
        "kind": "text",
        "detail_type": "template",
        "text": template.render_text(request.parameters),
        "wa_template": template.build_request(request.parameters),
    }


async def create_message(
    transaction: Transaction,
    caller: Caller,
    *,
    conversation_id: UUID,
    message_id: UUID,
    values: dict[str, Any],
) -> None:
    """Store and queue the message, unless `message_id` is already stored."""
    team_id = caller.team_id
    key = {"team_id": team_id, "conversation_id": conversation_id}
    conversation = await lock_conversation(transaction, **key)
    if stored := await find_message(transaction.connection, team_id=team_id, message_id=message_id):
        if stored["conversationId"] != conversation_id:
            raise ApiError(409, "id_taken", "id names a message of another conversation.")
        return
    await require_sendable(transaction, conversation, is_template="wa_template" in values)

    await insert_message(
        transaction,
        team_id=team_id,
        conversation_id=conversation_id,
        sent_at=datetime.now(UTC),
        id=message_id,
        direction="out",
        status="sending",
        sender_uid=caller.member_id,
        **values,
    )
    link = {}
    if conversation.contact_id is None and conversation.wa_phone:
        link = await resolve_link(transaction, team_id=team_id, phone=conversation.wa_phone)
    await refresh_conversation(transaction, **key, **link)
    await queue_send(transaction, **key, message_id=message_id)


async def retry_message(
    transaction: Transaction, *, team_id: UUID, conversation_id: UUID, message_id: UUID
) -> None:
    """Repeat a failed send or a failed download. Any other message is left as it is."""
    key = {"team_id": team_id, "conversation_id": conversation_id}
    conversation = await lock_conversation(transaction, **key)
    message = await get_row(transaction.connection, messages, team_id=team_id, row_id=message_id)
    if message.conversation_id != conversation_id:
        raise NotFoundError(f"messages/{message_id} is not in this conversation.")

    if message.media_state == "failed":
        await restart_download(transaction, team_id=team_id, message_id=message_id)
    elif message.status == "failed":
        await require_sendable(transaction, conversation, is_template=bool(message.wa_template))
        await update_message(
            transaction,
            team_id=team_id,
            message_id=message_id,
            status="sending",
            error_code=None,
            wa_message_id=None,
            retry_count=message.retry_count + 1,
        )
        await queue_send(transaction, **key, message_id=message_id)
