from sqlalchemy import Column, DateTime, ForeignKeyConstraint, Index, Integer, Table, Text, Uuid

from cartera.database import define_team_table, define_timestamp, metadata

sessions = define_team_table(
    "sessions",
    Column("id", Uuid, primary_key=True),
    Column("member_id", Uuid, nullable=False),
    define_timestamp("created_at"),
    ForeignKeyConstraint(
        ["team_id", "member_id"], ["members.team_id", "members.id"], ondelete="CASCADE"
    ),
    Index(None, "team_id", "member_id"),
)

rate_limit_counters = Table(
    "rate_limit_counters",
    metadata,
    Column("key_hash", Text, primary_key=True),
    Column("attempt_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)
