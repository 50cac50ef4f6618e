from sqlalchemy import Column, DateTime, Integer, Text
from sqlalchemy.dialects.postgresql import JSONB

from cartera.database import define_reference, define_synced_table, define_timestamp

conversations = define_synced_table(
    "conversations",
    *define_reference("contact_id", "contacts"),
    Column("wa_phone", Text),
    Column("wa_user_id", Text),
    Column("display_name", Text, nullable=False),
    define_timestamp("last_message_at"),
    Column("last_incoming_at", DateTime(timezone=True)),
    Column("unread", Integer, nullable=False, server_default="0"),
    # Stored in its wire form, since sync returns it unchanged.
    Column("latest_message", JSONB(none_as_null=True)),
)
