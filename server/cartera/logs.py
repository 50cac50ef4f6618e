"""Production logging. It keeps tokens, passwords and users' text out of every line."""

import logging
import re
import traceback

import psycopg

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# A query string can hold search text or a verify token, and an invite link holds its code.
PRIVATE_URL_PART = re.compile(r"(?<=\?)[^\s\"]+|(?<=/join/)[^\s\"]+")


def describe_exception(error: BaseException) -> str:
    """Return the type of `error`, and only those details that cannot quote a request's values."""
    name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    match error:
        case psycopg.OperationalError(sqlstate=None):
            # The server never received a statement, so the message is about the connection.
            return f"{name}: {' '.join(str(error).split())}"
        case psycopg.Error(sqlstate=str()):
            diagnostic = error.diag
            names = (diagnostic.table_name, diagnostic.column_name, diagnostic.constraint_name)
            return " ".join(filter(None, (f"{name}: SQLSTATE {error.sqlstate}", *names)))
        case OSError(strerror=str()):
            return f"{name}: {error.strerror}"
        case _:
            return name


def format_exception_chain(error: BaseException | None, visited_ids: set[int]) -> list[str]:
    """Format `error` after its causes, as `traceback` does, but without their messages."""
    if error is None or id(error) in visited_ids:
        return []
    visited_ids.add(id(error))
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    return [
        *(line for item in (cause, *members) for line in format_exception_chain(item, visited_ids)),
        "Traceback (most recent call last):\n",
        *traceback.format_tb(error.__traceback__),
        f"{describe_exception(error)}\n",
    ]


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        if record.name.startswith("uvicorn"):
            message = PRIVATE_URL_PART.sub("[redacted]", message)
        if record.exc_info:
            # asyncio and Celery repeat the exception's message below their first line.
            summary = message.partition("\n")[0]
            message = "".join([summary, "\n", *format_exception_chain(record.exc_info[1], set())])
        record.message, record.asctime = message.rstrip(), self.formatTime(record)
        return self.formatMessage(record)


def configure_logging() -> None:
    """Log warnings to standard error. uvicorn keeps its handlers, so its options still apply."""
    # At INFO, httpx would log each request's URL.
    logging.basicConfig(level=logging.WARNING)
    for logger_name in ("", "uvicorn", "uvicorn.access"):
        for handler in logging.getLogger(logger_name).handlers:
            handler.setFormatter(RedactingFormatter(LOG_FORMAT))
