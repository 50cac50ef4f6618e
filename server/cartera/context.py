"""The collaborators that a request or a job works with, and its transaction."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.database import create_database_engine, get_namespace, propagate_disconnects
from cartera.jobs.queue import JobQueue
from cartera.settings import Settings
from cartera.sync.hints import Hint, HintBroker


class Transaction:
    """A database transaction, with the hints and jobs that are released once it commits."""

    def __init__(self, connection: AsyncConnection) -> None:
        self.connection = connection
        self.execute = connection.execute
        self.scalar = connection.scalar
        self.scalars = connection.scalars
        self.hints: list[tuple[UUID, Hint]] = []
        self.jobs: list[tuple[str, dict[str, Any]]] = []

    def publish_hint(self, team_id: UUID, hint: Hint) -> None:
        if (team_id, hint) not in self.hints:
            self.hints.append((team_id, hint))

    def enqueue_job(self, name: str, /, **arguments: Any) -> None:
        """Trigger the job `name`. The trigger can be lost, so store the pending work in a table."""
        self.jobs.append((name, arguments))


class Context:
    def __init__(self, settings: Settings, job_queue: JobQueue) -> None:
        self.settings = settings
        self.job_queue = job_queue
        self.engine = create_database_engine(settings, pool_size=settings.database_pool_size)
        # With their own pool, reads never queue behind writers that wait for a team's lock.
        self.read_engine = create_database_engine(
            settings,
            pool_size=math.ceil(settings.database_pool_size / 2),
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
        )
        propagate_disconnects(source=self.engine, target=self.read_engine)
        propagate_disconnects(source=self.read_engine, target=self.engine)
        self.hint_broker = HintBroker(settings.redis_url, f"{get_namespace(settings)}:hints")

    def connect(self) -> AsyncConnection:
        """Return a connection for reads, which spares the round trips of BEGIN and COMMIT."""
        return self.read_engine.connect()

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Transaction]:
        """Commit when the block ends, or roll back if it raises."""
        async with self.engine.begin() as connection:
            transaction = Transaction(connection)
            yield transaction
        for team_id, hint in transaction.hints:
            self.hint_broker.publish(team_id, hint)
        for name, arguments in transaction.jobs:
            self.job_queue.enqueue(name, arguments)

    async def close(self) -> None:
        await self.hint_broker.close()
        await self.engine.dispose()
        await self.read_engine.dispose()


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
