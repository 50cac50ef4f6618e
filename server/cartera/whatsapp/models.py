from sqlalchemy import Column, DateTime, LargeBinary, Text
from sqlalchemy.dialects.postgresql import JSONB

from cartera.database import define_team_table

whatsapp_accounts = define_team_table(
    "whatsapp_accounts",
    Column("phone_number_id", Text, nullable=False, unique=True),
    Column("business_account_id", Text, nullable=False),
    Column("encrypted_credentials", LargeBinary, nullable=False),
    Column("verify_token", Text, nullable=False, unique=True),
    Column("webhook_verified_at", DateTime(timezone=True)),
    # WhatsApp allows as few as 200 template listings an hour.
    Column("cached_templates", JSONB(none_as_null=True)),
    Column("templates_fetched_at", DateTime(timezone=True)),
)
