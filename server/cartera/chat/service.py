"""Lists, opens and marks conversations."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Table, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.chat.customers import resolve_conversation
from cartera.chat.linking import create_client_contact, update_conversation
from cartera.chat.models import conversations
from cartera.chat.queues import READ_RECEIPT_JOB
from cartera.chat.schemas import ConversationRequest
from cartera.chat.wire import CONVERSATION_COLUMNS
from cartera.context import Transaction
from cartera.errors import ApiError, NotFoundError
from cartera.records.models import clients, contacts
from cartera.sync.revisions import lock_team
from cartera.teams.models import teams
from cartera.whatsapp.events import Customer
from cartera.whatsapp.phones import get_phone_region, list_phone_variants, parse_phone

SELECT_CONVERSATIONS = (
    select(*CONVERSATION_COLUMNS)
    .where(conversations.c.team_id == bindparam("team_id"))
    .order_by(conversations.c.last_message_at.desc())
)


async def get_row(
    connection: AsyncConnection, table: Table, *, team_id: UUID, row_id: UUID | None
) -> Row[Any]:
    statement = select(table).where(table.c.team_id == team_id, table.c.id == row_id)
    row = (await connection.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"{table.name}/{row_id} does not exist.")
    return row


async def lock_conversation(
    transaction: Transaction, *, team_id: UUID, conversation_id: UUID
) -> Row[Any]:
    await lock_team(transaction, team_id=team_id)
    return await get_row(
        transaction.connection, conversations, team_id=team_id, row_id=conversation_id
    )


async def list_conversations(connection: AsyncConnection, *, team_id: UUID) -> list[dict[str, Any]]:
    result = await connection.execute(SELECT_CONVERSATIONS, {"team_id": team_id})
    return [row._asdict() for row in result]


async def get_conversation(
    connection: AsyncConnection, *, team_id: UUID, conversation_id: UUID
) -> dict[str, Any]:
    statement = SELECT_CONVERSATIONS.where(conversations.c.id == conversation_id)
    return (await connection.execute(statement, {"team_id": team_id})).one()._asdict()


async def resolve_client_contact(
    transaction: Transaction, request: ConversationRequest, *, team_id: UUID
) -> UUID:
    """Return the id of the client's contact for the client's own phone, which may be new."""
    client = await get_row(
        transaction.connection, clients, team_id=team_id, row_id=request.client_id
    )
    team_phone = await transaction.scalar(
        select(teams.c.whatsapp_phone).where(teams.c.id == team_id)
    )
    phone = parse_phone(client.phone, request.phone_region or get_phone_region(team_phone))
    if phone is None:
        raise ApiError(422, "phone_invalid", f"clients/{client.id} has no valid phone.")
    contact_id: UUID | None = await transaction.scalar(
        select(contacts.c.id).where(
            contacts.c.team_id == team_id,
            contacts.c.client_id == client.id,
            contacts.c.phone.in_(list_phone_variants(phone)),
        )
    )
    return contact_id or await create_client_contact(
        transaction, client, team_id=team_id, phone=phone
    )


async def open_conversation(
    transaction: Transaction, request: ConversationRequest, *, team_id: UUID
) -> UUID:
    await lock_team(transaction, team_id=team_id)
    contact_id = request.contact_id or await resolve_client_contact(
        transaction, request, team_id=team_id
    )
    linked_id: UUID | None = await transaction.scalar(
        select(conversations.c.id)
        .where(conversations.c.team_id == team_id, conversations.c.contact_id == contact_id)
        .order_by(conversations.c.last_message_at.desc())
    )
    if linked_id:
        return linked_id
    contact = await get_row(transaction.connection, contacts, team_id=team_id, row_id=contact_id)
    if contact.phone is None:
        raise ApiError(422, "phone_invalid", f"contacts/{contact_id} has no phone.")
    customer = Customer(contact.phone, user_id=None)
    conversation = await resolve_conversation(transaction, customer, team_id=team_id)
    conversation_id: UUID = conversation.id
    if conversation.contact_id is None:
        await link_contact(
            transaction, team_id=team_id, conversation_id=conversation_id, contact_id=contact_id
        )
    return conversation_id


async def link_contact(
    transaction: Transaction, *, team_id: UUID, conversation_id: UUID, contact_id: UUID
) -> None:
    await lock_conversation(transaction, team_id=team_id, conversation_id=conversation_id)
    contact = await get_row(transaction.connection, contacts, team_id=team_id, row_id=contact_id)
    await update_conversation(
        transaction,
        team_id=team_id,
        conversation_id=conversation_id,
        contact_id=contact_id,
        display_name=contact.name,
    )


async def mark_read(transaction: Transaction, *, team_id: UUID, conversation_id: UUID) -> None:
    key = {"team_id": team_id, "conversation_id": conversation_id}
    if (await lock_conversation(transaction, **key)).unread > 0:
        await update_conversation(transaction, **key, unread=0)
        transaction.enqueue_job(READ_RECEIPT_JOB, **key)


async def mark_unread(transaction: Transaction, *, team_id: UUID, conversation_id: UUID) -> None:
    key = {"team_id": team_id, "conversation_id": conversation_id}
    if (await lock_conversation(transaction, **key)).unread == 0:
        await update_conversation(transaction, **key, unread=1)
