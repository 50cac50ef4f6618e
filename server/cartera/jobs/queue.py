import logging
from concurrent.futures import ThreadPoolExecutor
from typing import Any, Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from cartera.database import get_namespace
from cartera.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2


class JobQueue(Protocol):
    def enqueue(self, name: str, arguments: dict[str, Any]) -> None:
        """Trigger the job `name`, without blocking and without raising."""


def create_celery(settings: Settings) -> Celery:
    celery = Celery("cartera", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_default_queue=f"{get_namespace(settings)}-jobs",
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
        # No task is acknowledged late, so this only ends a deprecation warning at each outage.
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    """Publishes from a thread, since Celery's client blocks while Redis is unreachable."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        self._celery.conf.broker_transport_options.update(
            max_retries=0, socket_timeout=REDIS_TIMEOUT_SECONDS
        )
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-queue")

    def enqueue(self, name: str, arguments: dict[str, Any]) -> None:
        self._executor.submit(self._send_task, name, arguments)

    def _send_task(self, name: str, arguments: dict[str, Any]) -> None:
        try:
            self._celery.send_task(name, kwargs=arguments)
        except OperationalError as error:
            logger.warning("Job %s was not triggered, as Redis is unavailable: %s", name, error)
        except Exception:
            logger.exception("Job %s was not triggered", name)
