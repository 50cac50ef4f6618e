"""Create the mail tables."""

revision = "0002_mail"
down_revision = "0001_foundation"


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
