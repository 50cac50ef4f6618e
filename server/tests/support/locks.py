from sqlalchemy import text

from tests.support.servers import wait_until

COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_queries(context, count=1):
    async def has_blocked_queries():
        async with context.connect() as connection:
            return await connection.scalar(COUNT_BLOCKED_QUERIES) >= count

    await wait_until(has_blocked_queries)
