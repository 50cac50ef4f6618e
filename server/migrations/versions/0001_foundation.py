"""Create teams, sessions, records and the sync tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001_foundation"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "started_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("name", name=op.f("job_runs_pkey")),
    )
    op.create_table(
        "member_tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("member_tombstones_pkey")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column("last_revision", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column(
            "sync_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("teams_pkey")),
        sa.UniqueConstraint("invite_code", name=op.f("teams_invite_code_key")),
    )
    op.create_table(
        "attachments",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column(
            "last_referenced_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("attachments_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("attachments_pkey")),
    )
    op.create_index(
        op.f("attachments_team_id_revision_idx"),
        "attachments",
        ["team_id", "revision"],
        unique=False,
    )
    op.create_table(
        "clients",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("clients_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("clients_pkey")),
    )
    op.create_index(
        op.f("clients_team_id_revision_idx"), "clients", ["team_id", "revision"], unique=False
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("idempotency_keys_team_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("team_id", "record_id", "key", name=op.f("idempotency_keys_pkey")),
    )
    op.create_table(
        "members",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), server_default="en", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("push_endpoint", sa.Text(), nullable=True),
        sa.Column("notify_tasks", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_events", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_contracts", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_messages", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_by_email", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("members_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("members_pkey")),
        sa.UniqueConstraint("email", name=op.f("members_email_key")),
    )
    op.create_index(
        op.f("members_team_id_revision_idx"), "members", ["team_id", "revision"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("tombstones_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "type", "id", name=op.f("tombstones_pkey")),
    )
    op.create_index(
        op.f("tombstones_team_id_revision_idx"), "tombstones", ["team_id", "revision"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("role", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "client_id"],
            ["clients.team_id", "clients.id"],
            name=op.f("contacts_team_id_client_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("contacts_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("contacts_pkey")),
    )
    op.create_index(
        op.f("contacts_team_id_client_id_idx"), "contacts", ["team_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("contacts_team_id_revision_idx"), "contacts", ["team_id", "revision"], unique=False
    )
    op.create_table(
        "contracts",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("renewed_from_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("reminder_days", sa.Integer(), nullable=False),
        sa.Column("attachment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "client_id"],
            ["clients.team_id", "clients.id"],
            name=op.f("contracts_team_id_client_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "renewed_from_id"],
            ["contracts.team_id", "contracts.id"],
            name=op.f("contracts_team_id_renewed_from_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("contracts_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("contracts_pkey")),
    )
    op.create_index(
        op.f("contracts_team_id_client_id_idx"), "contracts", ["team_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("contracts_team_id_renewed_from_id_idx"),
        "contracts",
        ["team_id", "renewed_from_id"],
        unique=False,
    )
    op.create_index(
        op.f("contracts_team_id_revision_idx"), "contracts", ["team_id", "revision"], unique=False
    )
    op.create_table(
        "events",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("repeat_weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("excluded_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("reminder_min", sa.Integer(), nullable=True),
        sa.Column("attendee_uids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "client_id"],
            ["clients.team_id", "clients.id"],
            name=op.f("events_team_id_client_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "series_id"],
            ["events.team_id", "events.id"],
            name=op.f("events_team_id_series_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("events_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("events_pkey")),
    )
    op.create_index(
        op.f("events_team_id_client_id_idx"), "events", ["team_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("events_team_id_revision_idx"), "events", ["team_id", "revision"], unique=False
    )
    op.create_index(
        op.f("events_team_id_series_id_idx"), "events", ["team_id", "series_id"], unique=False
    )
    op.create_table(
        "projects",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "client_id"],
            ["clients.team_id", "clients.id"],
            name=op.f("projects_team_id_client_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("projects_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("projects_pkey")),
    )
    op.create_index(
        op.f("projects_team_id_client_id_idx"), "projects", ["team_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("projects_team_id_revision_idx"), "projects", ["team_id", "revision"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "member_id"],
            ["members.team_id", "members.id"],
            name=op.f("sessions_team_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("sessions_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("sessions_pkey")),
    )
    op.create_index(
        op.f("sessions_team_id_member_id_idx"), "sessions", ["team_id", "member_id"], unique=False
    )
    op.create_table(
        "transactions",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "client_id"],
            ["clients.team_id", "clients.id"],
            name=op.f("transactions_team_id_client_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("transactions_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("transactions_pkey")),
    )
    op.create_index(
        op.f("transactions_team_id_client_id_idx"),
        "transactions",
        ["team_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("transactions_team_id_revision_idx"),
        "transactions",
        ["team_id", "revision"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("wa_phone", sa.Text(), nullable=True),
        sa.Column("wa_user_id", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "last_message_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("last_incoming_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "latest_message",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "contact_id"],
            ["contacts.team_id", "contacts.id"],
            name=op.f("conversations_team_id_contact_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("conversations_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("conversations_pkey")),
    )
    op.create_index(
        op.f("conversations_team_id_contact_id_idx"),
        "conversations",
        ["team_id", "contact_id"],
        unique=False,
    )
    op.create_index(
        op.f("conversations_team_id_revision_idx"),
        "conversations",
        ["team_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_uid", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("priority", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("due_date", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_all_day", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id", "assignee_uid"],
            ["members.team_id", "members.id"],
            name=op.f("tasks_team_id_assignee_uid_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "project_id"],
            ["projects.team_id", "projects.id"],
            name=op.f("tasks_team_id_project_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("tasks_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("tasks_pkey")),
    )
    op.create_index(
        op.f("tasks_team_id_assignee_uid_idx"), "tasks", ["team_id", "assignee_uid"], unique=False
    )
    op.create_index(
        op.f("tasks_team_id_project_id_idx"), "tasks", ["team_id", "project_id"], unique=False
    )
    op.create_index(
        op.f("tasks_team_id_revision_idx"), "tasks", ["team_id", "revision"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("tasks_team_id_revision_idx"), table_name="tasks")
    op.drop_index(op.f("tasks_team_id_project_id_idx"), table_name="tasks")
    op.drop_index(op.f("tasks_team_id_assignee_uid_idx"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("conversations_team_id_revision_idx"), table_name="conversations")
    op.drop_index(op.f("conversations_team_id_contact_id_idx"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("transactions_team_id_revision_idx"), table_name="transactions")
    op.drop_index(op.f("transactions_team_id_client_id_idx"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("sessions_team_id_member_id_idx"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("projects_team_id_revision_idx"), table_name="projects")
    op.drop_index(op.f("projects_team_id_client_id_idx"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("events_team_id_series_id_idx"), table_name="events")
    op.drop_index(op.f("events_team_id_revision_idx"), table_name="events")
    op.drop_index(op.f("events_team_id_client_id_idx"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("contracts_team_id_revision_idx"), table_name="contracts")
    op.drop_index(op.f("contracts_team_id_renewed_from_id_idx"), table_name="contracts")
    op.drop_index(op.f("contracts_team_id_client_id_idx"), table_name="contracts")
    op.drop_table("contracts")
    op.drop_index(op.f("contacts_team_id_revision_idx"), table_name="contacts")
    op.drop_index(op.f("contacts_team_id_client_id_idx"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("tombstones_team_id_revision_idx"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("members_team_id_revision_idx"), table_name="members")
    op.drop_table("members")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("clients_team_id_revision_idx"), table_name="clients")
    op.drop_table("clients")
    op.drop_index(op.f("attachments_team_id_revision_idx"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_table("teams")
    op.drop_table("rate_limit_counters")
    op.drop_table("member_tombstones")
    op.drop_table("job_runs")
