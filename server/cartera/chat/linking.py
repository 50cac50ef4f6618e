"""Keeps each conversation linked to the contact that has its number."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Text, Uuid, any_, bindparam, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.chat.models import CLIENT_PHONE_SUFFIX, PHONE_SUFFIX_LENGTH, conversations
from cartera.context import Transaction
from cartera.records.models import clients, contacts
from cartera.sync.revisions import insert_rows, update_rows
from cartera.teams.models import teams
from cartera.whatsapp.phones import get_phone_region, list_phone_variants, parse_phone

TEAM_ID = bindparam("team_id", type_=Uuid)
PHONES = any_(bindparam("phones", type_=ARRAY(Text)))

SELECT_CONTACTS = (
    select(contacts.c.id, contacts.c.name, contacts.c.phone)
    .where(contacts.c.team_id == TEAM_ID, contacts.c.phone == PHONES)
    .order_by(contacts.c.created_at, contacts.c.id)
)
SELECT_CLIENTS = (
    select(clients.c.id, clients.c.name, clients.c.phone, clients.c.email, teams.c.whatsapp_phone)
    .join_from(clients, teams)
    .where(clients.c.team_id == TEAM_ID, bindparam("suffix") == CLIENT_PHONE_SUFFIX)
    .order_by(clients.c.created_at, clients.c.id)
)
SELECT_LINKS = select(
    conversations.c.id, conversations.c.contact_id, conversations.c.wa_phone
).where(conversations.c.team_id == TEAM_ID)
SELECT_UNLINKED = SELECT_LINKS.where(conversations.c.contact_id.is_(None))
SELECT_AFFECTED = union_all(
    SELECT_LINKS.where(conversations.c.contact_id == bindparam("contact_id")),
    SELECT_UNLINKED.where(conversations.c.wa_phone == PHONES),
)
SELECT_LINKABLE = SELECT_UNLINKED.where(
    func.right(conversations.c.wa_phone, PHONE_SUFFIX_LENGTH).in_(
        union_all(
            select(func.right(contacts.c.phone, PHONE_SUFFIX_LENGTH)).where(
                contacts.c.team_id == TEAM_ID
            ),
            select(CLIENT_PHONE_SUFFIX).where(clients.c.team_id == TEAM_ID),
        )
    )
)


async def find_contact(
    transaction: Transaction, *, team_id: UUID, phone: str
) -> Row[*tuple[Any, ...]] | None:
    parameters = {"team_id": team_id, "phones": list_phone_variants(phone)}
    return (await transaction.execute(SELECT_CONTACTS, parameters)).first()


async def create_client_contact(
    transaction: Transaction, client: Row[*tuple[Any, ...]], *, team_id: UUID, phone: str
) -> UUID:
    contact_id = uuid4()
    row = {"id": contact_id, "client_id": client.id, "name": client.name, "email": client.email}
    await insert_rows(transaction, contacts, team_id=team_id, rows=[{**row, "phone": phone}])
    return contact_id


async def resolve_link(transaction: Transaction, *, team_id: UUID, phone: str) -> dict[str, Any]:
    """Return the columns that link a conversation with `phone`, or none if nobody has it.

    A client that has the number, and no contact for it, gets one.
    """
    if contact := await find_contact(transaction, team_id=team_id, phone=phone):
        return {"contact_id": contact.id, "display_name": contact.name}
    parameters = {"team_id": team_id, "suffix": phone[-PHONE_SUFFIX_LENGTH:]}
    for client in (await transaction.execute(SELECT_CLIENTS, parameters)).all():
        client_phone = parse_phone(client.phone, get_phone_region(client.whatsapp_phone))
        if client_phone and client_phone in list_phone_variants(phone):
            contact_id = await create_client_contact(
                transaction, client, team_id=team_id, phone=client_phone
            )
            return {"contact_id": contact_id, "display_name": client.name}
    return {}


async def update_conversation(
    transaction: Transaction, *, team_id: UUID, conversation_id: UUID, **values: Any
) -> None:
    where = conversations.c.id == conversation_id
    await update_rows(transaction, conversations, team_id=team_id, where=where, values=values)


async def update_contact_links(
    transaction: Transaction,
    *,
    team_id: UUID,
    contact_id: UUID,
    values: Mapping[str, Any],
    stored: Mapping[str, Any],
) -> None:
    """Follow a contact's write from `stored` to `values`. Most writes cost one query or none."""
    name, phone = values["name"], values["phone"]
    is_phone_changed = phone != stored.get("phone")
    if not is_phone_changed and name == stored.get("name", name):
        return
    phones = list_phone_variants(phone) if phone else []
    result = await transaction.execute(
        SELECT_AFFECTED, {"team_id": team_id, "contact_id": contact_id, "phones": phones}
    )
    for conversation in result.all():
        link = {"contact_id": contact_id, "display_name": name}
        # A reply to the old number would reach someone who is no longer this contact.
        if is_phone_changed and conversation.wa_phone and conversation.wa_phone not in phones:
            other = await find_contact(transaction, team_id=team_id, phone=conversation.wa_phone)
            link = {"contact_id": None, "display_name": conversation.wa_phone}
            if other:
                link = {"contact_id": other.id, "display_name": other.name}
        await update_conversation(
            transaction, team_id=team_id, conversation_id=conversation.id, **link
        )


async def link_conversations(transaction: Transaction, *, team_id: UUID) -> None:
    """Link the team's unlinked conversations. Call it after writing clients or contacts in bulk."""
    for conversation in (await transaction.execute(SELECT_LINKABLE, {"team_id": team_id})).all():
        if link := await resolve_link(transaction, team_id=team_id, phone=conversation.wa_phone):
            await update_conversation(
                transaction, team_id=team_id, conversation_id=conversation.id, **link
            )
