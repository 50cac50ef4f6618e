from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from importlib import import_module
from typing import TypeVar

DOMAINS_WITH_JOBS = ("accounts", "attachments", "auth", "chat", "mail", "records")

JobFunction = TypeVar("JobFunction", bound=Callable[..., Awaitable[None]])


@dataclass(frozen=True)
class Job:
    name: str
    function: Callable[..., Awaitable[None]]
    interval: timedelta | None


_jobs_by_name: dict[str, Job] = {}


def define_job(
    name: str, *, interval: timedelta | None = None
) -> Callable[[JobFunction], JobFunction]:
    """Register `async def function(context, **arguments)` with the worker.

    A job with an `interval` is periodic. Any other is triggered by `Transaction.enqueue_job`.
    """

    def register_job(function: JobFunction) -> JobFunction:
        _jobs_by_name[name] = Job(name, function, interval)
        return function

    return register_job


def load_jobs() -> dict[str, Job]:
    for domain in DOMAINS_WITH_JOBS:
        import_module(f"cartera.{domain}.jobs")
    return _jobs_by_name
