import asyncio
import hashlib
import re
import unicodedata
from pathlib import Path, PurePosixPath
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera import limits
from cartera.attachments.file_types import detect_file_type
from cartera.attachments.models import attachments
from cartera.attachments.schemas import Attachment
from cartera.attachments.storage import flush_file, get_attachment_path, move_file
from cartera.context import Transaction
from cartera.settings import Settings
from cartera.sync.models import tombstones
from cartera.sync.revisions import insert_rows, lock_team
from cartera.sync.statements import WIRE_COLUMNS_BY_TABLE

EXTENSION_MAX_LENGTH = 11
# Control characters, and the direction overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069\ud800-\udfff]")

SELECT_ATTACHMENT = select(*WIRE_COLUMNS_BY_TABLE[attachments]).where(
    attachments.c.team_id == bindparam("team_id"), attachments.c.id == bindparam("id")
)


def normalize_file_name(name: str) -> str:
    """Drop directories and unsafe characters, and shorten the name but not its extension."""
    base_name = re.split(r"[/\\]", name)[-1]
    safe_name = unicodedata.normalize("NFC", UNSAFE_CHARACTERS.sub("", base_name)).strip()
    if len(safe_name) <= limits.NAME_MAX_LENGTH:
        return safe_name or "file"
    extension = PurePosixPath(safe_name).suffix[:EXTENSION_MAX_LENGTH]
    return safe_name[: limits.NAME_MAX_LENGTH - len(extension)] + extension


def inspect_file(path: Path, name: str) -> dict[str, Any]:
    file_type = detect_file_type(path, name)
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    return {
        "name": name,
        "mime": file_type.mime,
        "duration_sec": file_type.duration_sec,
        "size_bytes": path.stat().st_size,
        "sha256": sha256,
    }


async def find_attachment(
    connection: AsyncConnection, *, team_id: UUID, attachment_id: UUID
) -> Attachment | None:
    result = await connection.execute(SELECT_ATTACHMENT, {"team_id": team_id, "id": attachment_id})
    row = result.mappings().first()
    return None if row is None else Attachment.model_validate(dict(row))


async def store_attachment(
    transaction: Transaction,
    settings: Settings,
    *,
    team_id: UUID,
    path: Path,
    name: str,
    attachment_id: UUID | None = None,
) -> Attachment:
    """Move the file at `path`, from `reserve_temporary_path`, into the team's attachments.

    If `attachment_id` exists, return that attachment unchanged. Call this first in `transaction`:
    it reads the whole file before it takes the team's lock.
    """
    attachment_id = attachment_id or uuid4()
    columns, _ = await asyncio.gather(
        asyncio.to_thread(inspect_file, path, normalize_file_name(name)),
        asyncio.to_thread(flush_file, path),
    )
    await lock_team(transaction, team_id=team_id)
    keys = {"team_id": team_id, "attachment_id": attachment_id}
    if existing := await find_attachment(transaction.connection, **keys):
        return existing

    # A phone can retry an upload after the clean-up job has deleted its first attempt.
    await transaction.execute(
        delete(tombstones).filter_by(team_id=team_id, type=attachments.name, id=attachment_id)
    )
    await insert_rows(
        transaction, attachments, team_id=team_id, rows=[{"id": attachment_id, **columns}]
    )
    result = await transaction.execute(SELECT_ATTACHMENT, {"team_id": team_id, "id": attachment_id})
    await asyncio.to_thread(move_file, path, get_attachment_path(settings, **keys))
    return Attachment.model_validate(dict(result.mappings().one()))
