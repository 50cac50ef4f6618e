from sqlalchemy import Column, Date, DateTime, Index, Integer, Text, Uuid

from cartera.auth.models import define_member_key
from cartera.database import define_team_table, define_timestamp

# A row is deleted once it is sent. `member_id` is the recipient, or the sender of an invitation.
pending_mails = define_team_table(
    "pending_mails",
    Column("id", Uuid, primary_key=True),
    Column("member_id", Uuid, nullable=False),
    Column("recipient", Text, nullable=False),
    Column("subject", Text, nullable=False),
    Column("text_body", Text, nullable=False),
    Column("html_body", Text, nullable=False),
    Column("attempt_count", Integer, nullable=False, server_default="0"),
    define_timestamp("next_attempt_at"),
    Column("expires_at", DateTime(timezone=True), nullable=False),
    define_member_key(),
    Index(None, "team_id", "member_id"),
)

# The last day, in the member's time zone, for which a reminder mail was considered.
reminder_mail_dates = define_team_table(
    "reminder_mail_dates",
    Column("member_id", Uuid, primary_key=True),
    Column("date", Date, nullable=False),
    define_member_key(),
)
