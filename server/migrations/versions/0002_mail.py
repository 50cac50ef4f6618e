"""Create the tables of mail, password resets and team deletion."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0002_mail"
down_revision = "0001_foundation"


def create_member_table(name: str, *items: SchemaItem, key_column: str = "member_id") -> None:
    op.create_table(
        name,
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        *items,
        sa.PrimaryKeyConstraint("team_id", key_column, name=op.f(f"{name}_pkey")),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f(f"{name}_team_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "member_id"],
            ["members.team_id", "members.id"],
            name=op.f(f"{name}_team_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
    )


def upgrade() -> None:
    op.create_table(
        "pending_file_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pending_file_deletions_pkey")),
    )
    create_member_table(
        "password_reset_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_member_table("reminder_mail_dates", sa.Column("date", sa.Date(), nullable=False))
    create_member_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        key_column="id",
    )
    op.create_index(
        op.f("pending_mails_team_id_member_id_idx"), "pending_mails", ["team_id", "member_id"]
    )


def downgrade() -> None:
    op.drop_table("pending_mails")
    op.drop_table("reminder_mail_dates")
    op.drop_table("password_reset_codes")
    op.drop_table("pending_file_deletions")
