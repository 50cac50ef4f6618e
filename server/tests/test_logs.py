import logging

import pytest

from cartera.logs import RedactingFormatter

PRIVATE_TEXT = "Confidential4821"


def format_record(logger_name, message, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    record = logging.LogRecord(logger_name, logging.ERROR, "", 0, message, (), exc_info)
    return RedactingFormatter("%(message)s").format(record)


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("/messages?query=hello", "/messages?[redacted]"),
        ("/join/ABCD2345", "/join/[redacted]"),
        ("/health", "/health"),
    ],
)
def test_access_log_omits_the_private_part_of_a_url(url, expected_url):
    line = format_record("uvicorn.access", f'"GET {url} HTTP/1.1" 200')

    assert line == f'"GET {expected_url} HTTP/1.1" 200'


def test_exceptions_are_logged_by_type_without_their_messages():
    error = ExceptionGroup(PRIVATE_TEXT, [ValueError(PRIVATE_TEXT)])
    error.__cause__ = KeyError(PRIVATE_TEXT)

    text = format_record("asyncio", f"Task failed\nfuture: {error!r}", error)

    assert [line for line in text.splitlines() if not line.startswith("Traceback")] == [
        "Task failed",
        "KeyError",
        "ValueError",
        "ExceptionGroup",
    ]
