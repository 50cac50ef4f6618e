from typing import Annotated, Any
from uuid import UUID

import orjson
from fastapi import APIRouter, Path, Query, Response

from cartera import limits
from cartera.auth.dependencies import CurrentMember
from cartera.auth.sessions import Caller
from cartera.chat import media_rules, messages, outgoing, schemas, search, service
from cartera.chat.models import conversations
from cartera.context import AppContext, Context
from cartera.schemas import STORABLE_TEXT_PATTERN
from cartera.whatsapp.accounts import require_connection
from cartera.whatsapp.templates import list_templates

router = APIRouter(tags=["chat"])

DEFAULT_PAGE_SIZE = 50

ConversationId = Annotated[UUID, Path(alias="id")]
MessageId = Annotated[UUID, Path(alias="messageId")]


def create_response(body: Any, status_code: int = 200) -> Response:
    """`body` is already in its wire form, so it skips the response model."""
    return Response(orjson.dumps(body), status_code, media_type="application/json")


async def accept_message(
    context: Context,
    caller: Caller,
    conversation_id: UUID,
    message_id: UUID,
    values: dict[str, Any],
) -> Response:
    async with context.begin() as transaction:
        await outgoing.create_message(
            transaction,
            caller,
            conversation_id=conversation_id,
            message_id=message_id,
            values=values,
        )
        message = await messages.find_message(
            transaction.connection, team_id=caller.team_id, message_id=message_id
        )
    return create_response(message, 201)


@router.get("/conversations/{id}/messages", response_model=schemas.MessagePage)
async def list_messages(
    conversation_id: ConversationId,
    caller: CurrentMember,
    context: AppContext,
    before: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=limits.MESSAGE_PAGE_MAX)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """List messages, newest first. `before` is a message's id, such as `nextCursor`."""
    team_id = caller.team_id
    async with context.connect() as connection:
        page = await messages.list_messages(
            connection, team_id=team_id, conversation_id=conversation_id, before=before, limit=limit
        )
        if not page["items"]:
            await service.get_row(
                connection, conversations, team_id=team_id, row_id=conversation_id
            )
    return create_response(page)


@router.post("/conversations/{id}/messages", status_code=201, response_model=schemas.Message)
async def send_message(
    conversation_id: ConversationId,
    body: schemas.MessageRequest,
    caller: CurrentMember,
    context: AppContext,
) -> Response:
    """Queue a message. A photo, video or recording sent as `document` gets its own kind.

    Errors: 409 `window_closed`, `whatsapp_not_connected` or `token_revoked`, and 422
    `media_too_large` or `unsupported_format`.
    """
    values = await media_rules.build_message_values(context, body, team_id=caller.team_id)
    return await accept_message(context, caller, conversation_id, body.id, values)


@router.post(
    "/conversations/{id}/template-messages", status_code=201, response_model=schemas.Message
)
async def send_template_message(
    conversation_id: ConversationId,
    body: schemas.TemplateMessageRequest,
    caller: CurrentMember,
    context: AppContext,
) -> Response:
    """Queue an approved template, inside or outside the window. 422 `template_unavailable`."""
    team_id = caller.team_id
    async with context.connect() as connection:
        await service.get_row(connection, conversations, team_id=team_id, row_id=conversation_id)
        await require_connection(connection, team_id=team_id)
    values = outgoing.build_template_values(await list_templates(context, team_id=team_id), body)
    return await accept_message(context, caller, conversation_id, body.id, values)


@router.post("/conversations/{id}/messages/{messageId}/retry", response_model=schemas.Message)
async def retry_message(
    conversation_id: ConversationId,
    message_id: MessageId,
    caller: CurrentMember,
    context: AppContext,
) -> Response:
    """Repeat a failed send or a failed download. Any other message is returned unchanged."""
    key = {"team_id": caller.team_id, "message_id": message_id}
    async with context.begin() as transaction:
        await outgoing.retry_message(transaction, conversation_id=conversation_id, **key)
        return create_response(await messages.find_message(transaction.connection, **key))


@router.post("/conversations/{id}/read", status_code=204)
async def mark_conversation_read(
    conversation_id: ConversationId, caller: CurrentMember, context: AppContext
) -> None:
    async with context.begin() as transaction:
        await service.mark_read(
            transaction, team_id=caller.team_id, conversation_id=conversation_id
        )


@router.post("/conversations/{id}/unread", status_code=204)
async def mark_conversation_unread(
    conversation_id: ConversationId, caller: CurrentMember, context: AppContext
) -> None:
    async with context.begin() as transaction:
        await service.mark_unread(
            transaction, team_id=caller.team_id, conversation_id=conversation_id
        )


@router.get("/conversations", response_model=schemas.ConversationList)
async def list_conversations(caller: CurrentMember, context: AppContext) -> Response:
    async with context.connect() as connection:
        items = await service.list_conversations(connection, team_id=caller.team_id)
    return create_response({"items": items})


@router.post("/conversations", response_model=schemas.Conversation)
async def open_conversation(
    body: schemas.ConversationRequest, caller: CurrentMember, context: AppContext
) -> Response:
    """Return the existing or a new conversation. A client gets a contact for its own phone.

    Errors: 404 for an unknown id, and 422 `phone_invalid`.
    """
    async with context.begin() as transaction:
        conversation_id = await service.open_conversation(transaction, body, team_id=caller.team_id)
        conversation = await service.get_conversation(
            transaction.connection, team_id=caller.team_id, conversation_id=conversation_id
        )
    return create_response(conversation)


@router.patch("/conversations/{id}", response_model=schemas.Conversation)
async def link_conversation(
    conversation_id: ConversationId,
    body: schemas.ConversationChanges,
    caller: CurrentMember,
    context: AppContext,
) -> Response:
    """Link a sender who hides their number to a contact. A number links itself."""
    key = {"team_id": caller.team_id, "conversation_id": conversation_id}
    async with context.begin() as transaction:
        await service.link_contact(transaction, contact_id=body.contact_id, **key)
        return create_response(await service.get_conversation(transaction.connection, **key))


@router.get("/messages", response_model=schemas.MessageList)
async def search_messages(
    query: Annotated[str, Query(max_length=limits.NAME_MAX_LENGTH, pattern=STORABLE_TEXT_PATTERN)],
    caller: CurrentMember,
    context: AppContext,
) -> Response:
    """List the 50 newest messages that contain every word of `query`, ignoring case and accents."""
    async with context.connect() as connection:
        items = await search.search_messages(connection, team_id=caller.team_id, query=query)
    return create_response({"items": items})
