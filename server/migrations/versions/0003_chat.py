"""Create the chat tables."""

revision = "0003_chat"
down_revision = "0002_mail"


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
