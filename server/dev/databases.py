"""Creates, migrates and drops the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///cartera_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def connect_to_server(database_url: str) -> psycopg.Connection[tuple[object, ...]]:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to {make_url(database_url)}. "
            f"Start PostgreSQL or set DATABASE_URL ({cause})."
        ) from None


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database unless it exists, and migrate it."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    database_url = replace_database_name(server_url, f"cartera_test_{uuid4().hex[:12]}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
