import re
import unicodedata
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.chat.models import messages
from cartera.chat.wire import MESSAGE_COLUMNS

MAX_RESULT_COUNT = 50
COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# Unicode gives these no decomposition. iOS types curly quotes by default.
REPLACEMENTS = str.maketrans(
    {**dict(zip("łøđðħı‘’“”", "loddhi''\"\"", strict=True)), "þ": "th", "æ": "ae", "œ": "oe"}
)


def normalize_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return COMBINING_MARKS.sub("", decomposed).translate(REPLACEMENTS)


async def search_messages(
    connection: AsyncConnection, *, team_id: UUID, query: str
) -> list[dict[str, Any]]:
    """Return the newest messages that contain every word of `query`."""
    words = normalize_text(query).split()
    if not words:
        return []
    result = await connection.execute(
        select(*MESSAGE_COLUMNS)
        .where(
            messages.c.team_id == team_id,
            *(messages.c.search_text.contains(word, autoescape=True) for word in words),
        )
        .order_by(messages.c.created_at.desc())
        .limit(MAX_RESULT_COUNT)
    )
    return [row._asdict() for row in result]
