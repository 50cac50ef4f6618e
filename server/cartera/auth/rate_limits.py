"""Rate limits, counted in PostgreSQL so that they hold while Redis is down."""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert

from cartera.auth.models import rate_limit_counters as counters
from cartera.context import Context, Transaction
from cartera.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)

    @property
    def key_hash(self) -> str:
        """Keys hold emails and IP addresses, which are not stored."""
        return hashlib.sha256(self.key.encode()).hexdigest()


async def count_attempt(context: Context, *rate_limits: RateLimit) -> None:
    """Count one attempt against each limit, or raise 429. Call it outside any transaction."""
    is_expired = counters.c.expires_at <= func.now()
    async with context.begin() as transaction:
        for rate_limit in rate_limits:
            expires_at = func.now() + rate_limit.window
            result = await transaction.execute(
                insert(counters)
                .values(key_hash=rate_limit.key_hash, attempt_count=1, expires_at=expires_at)
                .on_conflict_do_update(
                    index_elements=[counters.c.key_hash],
                    set_={
                        "attempt_count": case((is_expired, 1), else_=counters.c.attempt_count + 1),
                        "expires_at": case((is_expired, expires_at), else_=counters.c.expires_at),
                    },
                )
                .returning(counters.c.attempt_count, counters.c.expires_at - func.now())
            )
            attempt_count, remaining_time = result.one()
            if attempt_count > rate_limit.max_attempts:
                seconds = math.ceil(remaining_time.total_seconds())
                raise ApiError(
                    429,
                    "rate_limited",
                    f"Too many attempts. Retry after {seconds} seconds.",
                    headers={"Retry-After": str(seconds)},
                )


async def clear_attempts(transaction: Transaction, *rate_limits: RateLimit) -> None:
    for rate_limit in rate_limits:
        await transaction.execute(
            delete(counters).where(counters.c.key_hash == rate_limit.key_hash)
        )


@asynccontextmanager
async def limit_failures(context: Context, *rate_limits: RateLimit) -> AsyncIterator[None]:
    """Count the block as an attempt only if it raises.

    The attempt is counted first and refunded on success, so parallel guesses cannot pass a limit.
    """
    await count_attempt(context, *rate_limits)
    yield
    async with context.begin() as transaction:
        for rate_limit in rate_limits:
            await transaction.execute(
                update(counters)
                .where(counters.c.key_hash == rate_limit.key_hash, counters.c.attempt_count > 0)
                .values(attempt_count=counters.c.attempt_count - 1)
            )
