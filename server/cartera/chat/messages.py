"""Reads and writes message rows, and keeps each conversation's summary in step with them."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Uuid, bindparam, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.chat.models import conversations, messages
from cartera.chat.search import normalize_text
from cartera.chat.wire import MESSAGE_COLUMNS, previewed, select_preview
from cartera.context import Transaction
from cartera.sync.hints import create_message_hint
from cartera.sync.revisions import take_revisions

MILLISECOND = timedelta(milliseconds=1)

TEAM_ID = bindparam("key_team_id", type_=Uuid)
CONVERSATION_ID = bindparam("key_conversation_id", type_=Uuid)
MESSAGE_ID = bindparam("key_message_id", type_=Uuid)
SENT_AT = bindparam("sent_at", type_=DateTime(timezone=True))

IS_MESSAGE = (messages.c.team_id == TEAM_ID) & (messages.c.id == MESSAGE_ID)
IS_IN_CONVERSATION = (messages.c.team_id == TEAM_ID) & (
    messages.c.conversation_id == CONVERSATION_ID
)

SELECT_MESSAGE = select(*MESSAGE_COLUMNS).where(IS_MESSAGE)
SELECT_NEWEST_PAGE = (
    select(*MESSAGE_COLUMNS)
    .where(IS_IN_CONVERSATION)
    .order_by(messages.c.created_at.desc(), messages.c.id.desc())
    .limit(bindparam("limit", type_=BigInteger))
)
CURSOR_TIME = select(messages.c.created_at).where(IS_MESSAGE).correlate(None).scalar_subquery()
SELECT_OLDER_PAGE = SELECT_NEWEST_PAGE.where(
    tuple_(messages.c.created_at, messages.c.id) < tuple_(CURSOR_TIME, MESSAGE_ID)
)

# WhatsApp's timestamps are whole seconds. Within a second, messages keep their order of arrival.
NEXT_FREE_TIME = (
    select(func.greatest(func.max(messages.c.created_at) + MILLISECOND, SENT_AT))
    .where(IS_IN_CONVERSATION, messages.c.created_at < SENT_AT + timedelta(seconds=1))
    .scalar_subquery()
)
INSERT_MESSAGE = messages.insert().values(
    team_id=TEAM_ID, conversation_id=CONVERSATION_ID, created_at=NEXT_FREE_TIME
)
UPDATE_MESSAGE = (
    update(messages)
    .where(IS_MESSAGE)
    .values(updated_at=func.now())
    .returning(messages.c.conversation_id)
)

LATEST_PREVIEW = (
    select_preview()
    .where(previewed.c.team_id == TEAM_ID, previewed.c.conversation_id == CONVERSATION_ID)
    .order_by(previewed.c.created_at.desc(), previewed.c.id.desc())
    .limit(1)
    .scalar_subquery()
)
LATEST_TIME = select(func.max(messages.c.created_at)).where(IS_IN_CONVERSATION).scalar_subquery()
REFRESH_CONVERSATION = (
    update(conversations)
    .where(conversations.c.team_id == TEAM_ID, conversations.c.id == CONVERSATION_ID)
    .values(
        latest_message=LATEST_PREVIEW,
        last_message_at=func.coalesce(LATEST_TIME, conversations.c.last_message_at),
        updated_at=func.now(),
    )
)


async def find_message(
    connection: AsyncConnection, *, team_id: UUID, message_id: UUID
) -> dict[str, Any] | None:
    key = {"key_team_id": team_id, "key_message_id": message_id}
    row = (await connection.execute(SELECT_MESSAGE, key)).one_or_none()
    return row._asdict() if row else None


async def list_messages(
    connection: AsyncConnection,
    *,
    team_id: UUID,
    conversation_id: UUID,
    before: UUID | None,
    limit: int,
) -> dict[str, Any]:
    result = await connection.execute(
        SELECT_OLDER_PAGE if before else SELECT_NEWEST_PAGE,
        {
            "key_team_id": team_id,
            "key_conversation_id": conversation_id,
            "key_message_id": before,
            "limit": limit + 1,
        },
    )
    rows = result.all()
    return {
        "items": [row._asdict() for row in rows[:limit]],
        "nextCursor": rows[limit - 1].id if len(rows) > limit else None,
    }


async def refresh_conversation(
    transaction: Transaction, *, team_id: UUID, conversation_id: UUID, **values: Any
) -> None:
    """Set `values`, recompute the latest message, and tell the team's phones."""
    revision = await take_revisions(transaction, team_id=team_id)
    key = {"key_team_id": team_id, "key_conversation_id": conversation_id}
    await transaction.execute(REFRESH_CONVERSATION, {**key, **values, "revision": revision})
    transaction.publish_hint(team_id, create_message_hint(conversation_id))


async def insert_message(
    transaction: Transaction,
    *,
    team_id: UUID,
    conversation_id: UUID,
    sent_at: datetime,
    text: str | None,
    **values: Any,
) -> None:
    """Insert a row. The caller holds the team's lock, and refreshes the conversation."""
    await transaction.execute(
        INSERT_MESSAGE,
        {
            "key_team_id": team_id,
            "key_conversation_id": conversation_id,
            "sent_at": sent_at.replace(microsecond=sent_at.microsecond // 1000 * 1000),
            "text": text,
            "search_text": text and normalize_text(text),
            **values,
        },
    )


async def update_message(
    transaction: Transaction, *, team_id: UUID, message_id: UUID, **values: Any
) -> UUID:
    """Set `values` and return the conversation's id. The caller holds the team's lock."""
    key = {"key_team_id": team_id, "key_message_id": message_id}
    conversation_id: UUID = (await transaction.execute(UPDATE_MESSAGE, key | values)).scalar_one()
    await refresh_conversation(transaction, team_id=team_id, conversation_id=conversation_id)
    return conversation_id
