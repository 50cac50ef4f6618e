"""The engine, and the building blocks that every table shares."""

import hashlib
import select
from typing import Any

import orjson
from sqlalchemy import (
    URL,
    BigInteger,
    Column,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Table,
    Uuid,
    event,
    func,
    make_url,
)
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.schema import SchemaItem

from cartera.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 15

metadata = MetaData(
    naming_convention={
        "pk": "%(table_name)s_pkey",
        "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
        "uq": "%(table_name)s_%(column_0_N_name)s_key",
        "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    }
)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: Any, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, as in a restart.

    An idle socket is readable only once it is closed. `pool_pre_ping` would cost a round trip.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the pooled connection.")


def create_database_engine(
    settings: DatabaseSettings, *, pool_size: int, **options: Any
) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        json_serializer=lambda value: orjson.dumps(value, default=str).decode(),
        # Parameters hold users' text and password hashes, which must stay out of logs.
        hide_parameters=True,
        **options,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def propagate_disconnects(*, source: AsyncEngine, target: AsyncEngine) -> None:
    """Replace `target`'s pool when `source` loses a connection, as after a database restart."""

    @event.listens_for(source.sync_engine, "handle_error")
    def replace_pool(error: ExceptionContext) -> None:
        if error.is_disconnect:
            target.sync_engine.dispose()


def get_namespace(settings: DatabaseSettings) -> str:
    """Return the prefix of Redis channels and queues, which is distinct for each database name."""
    database_name = make_url(settings.database_url).database or ""
    return f"cartera-{hashlib.sha256(database_name.encode()).hexdigest()[:12]}"


def define_timestamp(name: str) -> Column[Any]:
    return Column(name, DateTime(timezone=True), nullable=False, server_default=func.now())


def define_team_table(name: str, *items: SchemaItem) -> Table:
    """Define a table whose primary key starts with `team_id` and whose rows go with the team."""
    team_id = Column("team_id", Uuid, ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True)
    return Table(name, metadata, team_id, *items)


def define_synced_table(name: str, *items: SchemaItem) -> Table:
    """Define a team table that `GET /sync` reads in `revision` order."""
    return define_team_table(
        name,
        Column("id", Uuid, primary_key=True),
        *items,
        define_timestamp("created_at"),
        define_timestamp("updated_at"),
        Column("revision", BigInteger, nullable=False),
        Index(None, "team_id", "revision"),
    )


def define_reference(name: str, target_table: str, *, nullable: bool = True) -> list[SchemaItem]:
    """Define a column whose foreign key includes `team_id`, so it cannot point across teams.

    The key is checked at commit, after the cascades that give each affected row a revision.
    """
    return [
        Column(name, Uuid, nullable=nullable),
        ForeignKeyConstraint(
            ["team_id", name],
            [f"{target_table}.team_id", f"{target_table}.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "team_id", name),
    ]
