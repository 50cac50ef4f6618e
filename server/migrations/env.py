from alembic import context
from sqlalchemy import NullPool, create_engine

from cartera.database import parse_database_url
from cartera.models import load_metadata
from cartera.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
