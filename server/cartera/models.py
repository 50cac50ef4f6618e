"""Loads every domain's tables into `metadata`, for Alembic."""

from importlib import import_module

from sqlalchemy import MetaData

from cartera.database import metadata

DOMAINS_WITH_TABLES = (
    "accounts",
    "attachments",
    "auth",
    "chat",
    "jobs",
    "mail",
    "records",
    "sync",
    "teams",
    "whatsapp",
)


def load_metadata() -> MetaData:
    for domain in DOMAINS_WITH_TABLES:
        import_module(f"cartera.{domain}.models")
    return metadata
