from sqlalchemy import Boolean, Column, Date, DateTime, Index, Integer, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.database import (
    define_reference,
    define_synced_table,
    define_team_table,
    define_timestamp,
)

clients = define_synced_table(
    "clients",
    Column("name", Text, nullable=False),
    Column("company", Text),
    Column("email", Text),
    Column("phone", Text),
    Column("notes", Text),
)

contacts = define_synced_table(
    "contacts",
    *define_reference("client_id", "clients", nullable=False),
    Column("name", Text, nullable=False),
    Column("phone", Text),
    Column("email", Text),
    Column("role", Text),
    Index(None, "team_id", "phone"),
)

projects = define_synced_table(
    "projects",
    *define_reference("client_id", "clients"),
    Column("name", Text, nullable=False),
    Column("status", Text, nullable=False),
    Column("due_date", Date),
)

tasks = define_synced_table(
    "tasks",
    *define_reference("project_id", "projects", nullable=False),
    *define_reference("assignee_uid", "members"),
    Column("title", Text, nullable=False),
    Column("priority", Text, nullable=False),
    Column("status", Text, nullable=False),
    Column("due_date", DateTime(timezone=True)),
    Column("due_all_day", Boolean, nullable=False),
    Column("notes", Text),
    Column("completed_at", DateTime(timezone=True)),
)

events = define_synced_table(
    "events",
    *define_reference("client_id", "clients"),
    *define_reference("series_id", "events"),
    Column("title", Text, nullable=False),
    Column("start", DateTime(timezone=True), nullable=False),
    Column("end", DateTime(timezone=True), nullable=False),
    Column("all_day", Boolean, nullable=False),
    Column("time_zone", Text, nullable=False),
    Column("repeat_weekdays", ARRAY(Integer), nullable=False),
    Column("repeat_until", Date),
    Column("excluded_dates", ARRAY(Date), nullable=False),
    Column("reminder_min", Integer),
    Column("attendee_uids", ARRAY(Uuid), nullable=False),
    Column("notes", Text),
)

contracts = define_synced_table(
    "contracts",
    *define_reference("client_id", "clients"),
    *define_reference("renewed_from_id", "contracts"),
    Column("title", Text, nullable=False),
    Column("start", Date, nullable=False),
    Column("end", Date, nullable=False),
    Column("amount", Numeric(12, 3), nullable=False),
    Column("currency", Text, nullable=False),
    Column("reminder_days", Integer, nullable=False),
    Column("attachment_ids", ARRAY(Uuid), nullable=False),
)

transactions = define_synced_table(
    "transactions",
    *define_reference("client_id", "clients"),
    Column("type", Text, nullable=False),
    Column("amount", Numeric(12, 3), nullable=False),
    Column("currency", Text, nullable=False),
    Column("date", Date, nullable=False),
    Column("category", Text, nullable=False),
    Column("note", Text),
)

idempotency_keys = define_team_table(
    "idempotency_keys",
    Column("record_id", Uuid, primary_key=True),
    Column("key", Text, primary_key=True),
    define_timestamp("created_at"),
)
