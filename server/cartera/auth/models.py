from sqlalchemy import Column, DateTime, ForeignKeyConstraint, Index, Integer, Table, Text, Uuid

from cartera.database import define_team_table, define_timestamp, metadata


def define_member_key() -> ForeignKeyConstraint:
    """Define the key that deletes a row together with the member in its `member_id`."""
    return ForeignKeyConstraint(
        ["team_id", "member_id"], ["members.team_id", "members.id"], ondelete="CASCADE"
    )


sessions = define_team_table(
    "sessions",
    Column("id", Uuid, primary_key=True),
    Column("member_id", Uuid, nullable=False),
    define_timestamp("created_at"),
    define_member_key(),
    Index(None, "team_id", "member_id"),
)

password_reset_codes = define_team_table(
    "password_reset_codes",
    Column("member_id", Uuid, primary_key=True),
    Column("code_hash", Text, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
    define_member_key(),
)

rate_limit_counters = Table(
    "rate_limit_counters",
    metadata,
    Column("key_hash", Text, primary_key=True),
    Column("attempt_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)
