from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from cartera.database import parse_database_url
from cartera.models import load_metadata
from dev.databases import create_alembic_config, create_temporary_database


def connect(database_url):
    return create_engine(parse_database_url(database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(settings):
    with connect(settings.database_url) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, load_metadata()) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        with connect(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
