"""Finds the one conversation that a team has with a WhatsApp user."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Text, any_, bindparam, select, union_all, update
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.chat.messages import refresh_conversation
from cartera.chat.models import conversations, messages
from cartera.context import Transaction
from cartera.records.deletion import delete_rows
from cartera.whatsapp.events import Customer
from cartera.whatsapp.phones import list_phone_variants

SELECT_OF_TEAM = select(conversations).where(conversations.c.team_id == bindparam("team_id"))
SELECT_CANDIDATES = union_all(
    SELECT_OF_TEAM.where(conversations.c.wa_user_id == bindparam("user_id")),
    SELECT_OF_TEAM.where(conversations.c.wa_id == bindparam("wa_id")),
    SELECT_OF_TEAM.where(conversations.c.wa_phone == any_(bindparam("phones", type_=ARRAY(Text)))),
)
# The caller gives the row its revision when it updates it.
INSERT_CONVERSATION = conversations.insert().values(revision=0).returning(conversations)


def get_wa_id(customer: Customer) -> str | None:
    return customer.phone and customer.phone.removeprefix("+")


async def list_candidates(
    transaction: Transaction, customer: Customer, *, team_id: UUID
) -> list[Row[Any]]:
    result = await transaction.execute(
        SELECT_CANDIDATES,
        {
            "team_id": team_id,
            "user_id": customer.user_id,
            "wa_id": get_wa_id(customer),
            "phones": list_phone_variants(customer.phone) if customer.phone else [],
        },
    )
    return list({row.id: row for row in result}.values())


async def merge_conversations(
    transaction: Transaction, candidates: list[Row[Any]], *, team_id: UUID
) -> None:
    """Keep one of `candidates`, preferably a linked one, with the messages of all."""
    kept, *others = sorted(candidates, key=lambda row: (row.contact_id is None, row.created_at))
    other_ids = [row.id for row in others]
    await transaction.execute(
        update(messages)
        .where(messages.c.team_id == team_id, messages.c.conversation_id.in_(other_ids))
        .values(conversation_id=kept.id)
    )
    where = conversations.c.id.in_(other_ids)
    await delete_rows(transaction, conversations, team_id=team_id, where=where)
    await refresh_conversation(
        transaction,
        team_id=team_id,
        conversation_id=kept.id,
        unread=sum(row.unread for row in candidates),
        last_incoming_at=max(
            filter(None, (row.last_incoming_at for row in candidates)), default=None
        ),
    )


async def resolve_conversation(
    transaction: Transaction, customer: Customer, *, team_id: UUID
) -> Row[Any]:
    """Return the customer's conversation, which may be new. The caller holds the team's lock.

    A user who hides their number can have two, until one message carries both identifiers.
    """
    candidates = await list_candidates(transaction, customer, team_id=team_id)
    if len(candidates) > 1:
        await merge_conversations(transaction, candidates, team_id=team_id)
        candidates = await list_candidates(transaction, customer, team_id=team_id)
    if candidates:
        return candidates[0]
    values = {
        "team_id": team_id,
        "id": uuid4(),
        "wa_phone": customer.phone,
        "wa_user_id": customer.user_id,
        "display_name": customer.name or customer.phone or "",
    }
    return (await transaction.execute(INSERT_CONVERSATION, values)).one()
