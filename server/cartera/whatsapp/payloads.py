"""Reads WhatsApp's JSON, in which any field can be missing or have an unexpected type."""

import re
from typing import Any

UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
ID_MAX_LENGTH = 512


def get_value(payload: Any, *path: str | int) -> Any:
    for key in path:
        if isinstance(payload, dict):
            payload = payload.get(key)
        elif isinstance(payload, list) and key in range(len(payload)):
            payload = payload[int(key)]
        else:
            return None
    return payload


def get_list(payload: Any, *path: str | int) -> list[Any]:
    value = get_value(payload, *path)
    return value if isinstance(value, list) else []


def get_text(payload: Any, *path: str | int) -> str | None:
    """Return a string or a number as text that PostgreSQL can store, or None if it is empty."""
    value = get_value(payload, *path)
    if not isinstance(value, str | int | float):
        return None
    return UNSTORABLE_CHARACTERS.sub("", str(value)) or None


def get_id(payload: Any, *path: str | int) -> str | None:
    """Return text that is short enough for an index."""
    text = get_text(payload, *path)
    return text if text and len(text) <= ID_MAX_LENGTH else None


def get_integer(payload: Any, *path: str | int) -> int | None:
    text = get_text(payload, *path) or ""
    return int(text) if re.fullmatch("[0-9]{1,18}", text) else None
