"""Create the chat tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003_chat"
down_revision = "0002_mail"


def upgrade() -> None:
    # Both are trusted extensions, so the database's owner can create them. They index the search.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "unmatched_statuses",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("wa_message_id", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("unmatched_statuses_team_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "team_id", "wa_message_id", "status", name=op.f("unmatched_statuses_pkey")
        ),
    )
    op.create_table(
        "whatsapp_accounts",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("phone_number_id", sa.Text(), nullable=False),
        sa.Column("business_account_id", sa.Text(), nullable=False),
        sa.Column("encrypted_credentials", sa.LargeBinary(), nullable=False),
        sa.Column("verify_token", sa.Text(), nullable=False),
        sa.Column("webhook_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cached_templates",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("templates_fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("whatsapp_accounts_team_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("team_id", name=op.f("whatsapp_accounts_pkey")),
        sa.UniqueConstraint("phone_number_id", name=op.f("whatsapp_accounts_phone_number_id_key")),
        sa.UniqueConstraint("verify_token", name=op.f("whatsapp_accounts_verify_token_key")),
    )
    op.create_table(
        "messages",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("sender_uid", sa.Uuid(), nullable=True),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("detail_type", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("media_state", sa.Text(), nullable=True),
        sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("wa_message_id", sa.Text(), nullable=True),
        sa.Column("wa_media_id", sa.Text(), nullable=True),
        sa.Column("wa_file_name", sa.Text(), nullable=True),
        sa.Column(
            "wa_template", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("retry_count", sa.Integer(), server_default="0", nullable=False),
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
        sa.ForeignKeyConstraint(
            ["team_id", "attachment_id"],
            ["attachments.team_id", "attachments.id"],
            name=op.f("messages_team_id_attachment_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "conversation_id"],
            ["conversations.team_id", "conversations.id"],
            name=op.f("messages_team_id_conversation_id_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("messages_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "id", name=op.f("messages_pkey")),
    )
    op.create_index(
        op.f("messages_team_id_attachment_id_idx"),
        "messages",
        ["team_id", "attachment_id"],
        unique=False,
    )
    op.create_index(
        op.f("messages_team_id_conversation_id_created_at_id_idx"),
        "messages",
        ["team_id", "conversation_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("messages_team_id_created_at_idx"), "messages", ["team_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("messages_team_id_search_text_idx"),
        "messages",
        ["team_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("messages_team_id_wa_message_id_idx"),
        "messages",
        ["team_id", "wa_message_id"],
        unique=True,
    )
    op.create_table(
        "pending_downloads",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "message_id"],
            ["messages.team_id", "messages.id"],
            name=op.f("pending_downloads_team_id_message_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"],
            ["teams.id"],
            name=op.f("pending_downloads_team_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("team_id", "message_id", name=op.f("pending_downloads_pkey")),
    )
    op.create_table(
        "pending_sends",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("dispatched_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["team_id", "message_id"],
            ["messages.team_id", "messages.id"],
            name=op.f("pending_sends_team_id_message_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("pending_sends_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "message_id", name=op.f("pending_sends_pkey")),
    )
    op.create_index(
        "clients_team_id_phone_suffix_idx",
        "clients",
        ["team_id", sa.literal_column("right(regexp_replace(phone, '[^0-9]', '', 'g'), 7)")],
        unique=False,
    )
    op.create_index(
        op.f("contacts_team_id_phone_idx"), "contacts", ["team_id", "phone"], unique=False
    )
    op.add_column("conversations", sa.Column("wa_id", sa.Text(), nullable=True))
    op.create_index(
        op.f("conversations_team_id_wa_id_idx"), "conversations", ["team_id", "wa_id"], unique=False
    )
    op.create_index(
        op.f("conversations_team_id_wa_phone_idx"),
        "conversations",
        ["team_id", "wa_phone"],
        unique=False,
    )
    op.create_index(
        op.f("conversations_team_id_wa_user_id_idx"),
        "conversations",
        ["team_id", "wa_user_id"],
        unique=False,
    )
    op.add_column(
        "teams",
        sa.Column("whatsapp_status", sa.Text(), server_default="disconnected", nullable=False),
    )
    op.add_column("teams", sa.Column("whatsapp_phone", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("teams", "whatsapp_phone")
    op.drop_column("teams", "whatsapp_status")
    op.drop_index(op.f("conversations_team_id_wa_user_id_idx"), table_name="conversations")
    op.drop_index(op.f("conversations_team_id_wa_phone_idx"), table_name="conversations")
    op.drop_index(op.f("conversations_team_id_wa_id_idx"), table_name="conversations")
    op.drop_column("conversations", "wa_id")
    op.drop_index(op.f("contacts_team_id_phone_idx"), table_name="contacts")
    op.drop_index("clients_team_id_phone_suffix_idx", table_name="clients")
    op.drop_table("pending_sends")
    op.drop_table("pending_downloads")
    op.drop_index(op.f("messages_team_id_wa_message_id_idx"), table_name="messages")
    op.drop_index(
        op.f("messages_team_id_search_text_idx"),
        table_name="messages",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("messages_team_id_created_at_idx"), table_name="messages")
    op.drop_index(op.f("messages_team_id_conversation_id_created_at_id_idx"), table_name="messages")
    op.drop_index(op.f("messages_team_id_attachment_id_idx"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("whatsapp_accounts")
    op.drop_table("unmatched_statuses")
