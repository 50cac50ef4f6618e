from typing import Any

from sqlalchemy import (
    BigInteger,
    Column,
    DateTime,
    ForeignKeyConstraint,
    Identity,
    Index,
    Integer,
    SmallInteger,
    Table,
    Text,
    Uuid,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from cartera.database import (
    define_reference,
    define_synced_table,
    define_team_table,
    define_timestamp,
)
from cartera.records.models import clients

# The shortest national number that a contact's phone can end in.
PHONE_SUFFIX_LENGTH = 7

conversations = define_synced_table(
    "conversations",
    *define_reference("contact_id", "contacts"),
    Column("wa_phone", Text),
    Column("wa_user_id", Text),
    # WhatsApp's own form of the number, which can differ from the dialled one.
    Column("wa_id", Text),
    Column("display_name", Text, nullable=False),
    define_timestamp("last_message_at"),
    Column("last_incoming_at", DateTime(timezone=True)),
    Column("unread", Integer, nullable=False, server_default="0"),
    # Stored in its wire form, since sync returns it unchanged.
    Column("latest_message", JSONB(none_as_null=True)),
    Index(None, "team_id", "wa_phone"),
    Index(None, "team_id", "wa_user_id"),
    Index(None, "team_id", "wa_id"),
)

messages = define_team_table(
    "messages",
    Column("id", Uuid, primary_key=True),
    Column("conversation_id", Uuid, nullable=False),
    *define_reference("attachment_id", "attachments"),
    Column("reply_to_id", Uuid),
    # Not a foreign key: a message outlives the account of its sender.
    Column("sender_uid", Uuid),
    Column("direction", Text, nullable=False),
    Column("kind", Text, nullable=False),
    Column("detail_type", Text),
    Column("text", Text),
    Column("search_text", Text),
    Column("status", Text, nullable=False),
    Column("error_code", Text),
    Column("media_state", Text),
    Column("waveform", ARRAY(SmallInteger)),
    Column("wa_message_id", Text),
    Column("wa_media_id", Text),
    Column("wa_file_name", Text),
    # The `template` object of the send request.
    Column("wa_template", JSONB(none_as_null=True)),
    # Tells the statuses of the current send from those of a send that a member retried.
    Column("retry_count", Integer, nullable=False, server_default="0"),
    define_timestamp("created_at"),
    define_timestamp("updated_at"),
    ForeignKeyConstraint(
        ["team_id", "conversation_id"],
        ["conversations.team_id", "conversations.id"],
        deferrable=True,
        initially="DEFERRED",
    ),
    Index(None, "team_id", "conversation_id", "created_at", "id"),
    Index(None, "team_id", "created_at"),
    Index(None, "team_id", "wa_message_id", unique=True),
    Index(
        None,
        "team_id",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    ),
)


def define_message_queue(name: str, *columns: Column[Any]) -> Table:
    return define_team_table(
        name,
        Column("message_id", Uuid, primary_key=True),
        Column("attempt_count", Integer, nullable=False, server_default="0"),
        define_timestamp("next_attempt_at"),
        *columns,
        ForeignKeyConstraint(
            ["team_id", "message_id"], ["messages.team_id", "messages.id"], ondelete="CASCADE"
        ),
    )


pending_sends = define_message_queue(
    "pending_sends",
    Column("position", BigInteger, Identity(), nullable=False),
    # Committed before the request leaves. While it is set, WhatsApp may have the message.
    Column("dispatched_at", DateTime(timezone=True)),
)

pending_downloads = define_message_queue("pending_downloads")

# Statuses that arrived before the message that they describe was stored under its WhatsApp id.
unmatched_statuses = define_team_table(
    "unmatched_statuses",
    Column("wa_message_id", Text, primary_key=True),
    Column("status", Text, primary_key=True),
    Column("error_code", Text),
    define_timestamp("created_at"),
)

# A client's phone is free text, so an incoming number finds it by its last digits.
CLIENT_PHONE_SUFFIX = func.right(
    func.regexp_replace(clients.c.phone, *map(literal_column, ("'[^0-9]'", "''", "'g'"))),
    literal_column(str(PHONE_SUFFIX_LENGTH)),
)
Index("clients_team_id_phone_suffix_idx", clients.c.team_id, CLIENT_PHONE_SUFFIX)
