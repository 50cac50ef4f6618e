from sqlalchemy import BigInteger, Boolean, Column, Table, Text, Uuid, false, func, true

from cartera.database import define_synced_table, define_timestamp, metadata

teams = Table(
    "teams",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("name", Text, nullable=False),
    Column("owner_id", Uuid, nullable=False),
    Column("invite_code", Text, nullable=False, unique=True),
    Column("whatsapp_status", Text, nullable=False, server_default="disconnected"),
    Column("whatsapp_phone", Text),
    define_timestamp("created_at"),
    # `revision` versions this row. `last_revision` is the counter for all of the team's rows.
    Column("revision", BigInteger, nullable=False, server_default="1"),
    Column("last_revision", BigInteger, nullable=False, server_default="1"),
    Column("sync_epoch", Uuid, nullable=False, server_default=func.gen_random_uuid()),
)

members = define_synced_table(
    "members",
    Column("email", Text, nullable=False, unique=True),
    Column("password_hash", Text, nullable=False),
    Column("name", Text, nullable=False),
    Column("role", Text, nullable=False),
    Column("locale", Text, nullable=False, server_default="en"),
    Column("time_zone", Text, nullable=False, server_default="UTC"),
    Column("push_endpoint", Text),
    Column("notify_tasks", Boolean, nullable=False, server_default=true()),
    Column("notify_events", Boolean, nullable=False, server_default=true()),
    Column("notify_contracts", Boolean, nullable=False, server_default=true()),
    Column("notify_messages", Boolean, nullable=False, server_default=true()),
    Column("notify_by_email", Boolean, nullable=False, server_default=false()),
)

# Outlives its team, so that a phone can tell a deleted account from an expired session.
member_tombstones = Table("member_tombstones", metadata, Column("id", Uuid, primary_key=True))
