"""Downloads an incoming message's file into the team's attachments."""

import asyncio
import logging
import mimetypes
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select

from cartera.attachments.service import store_attachment
from cartera.attachments.storage import reserve_temporary_path
from cartera.chat import audio
from cartera.chat.media_rules import EXTENSIONS_BY_KIND
from cartera.chat.messages import update_message
from cartera.chat.models import messages, pending_downloads
from cartera.chat.queues import filter_entry, postpone_entry, remove_download, try_exclusive_lock
from cartera.context import Context
from cartera.sync.revisions import lock_team
from cartera.whatsapp.accounts import open_cloud_api
from cartera.whatsapp.errors import WhatsAppError

logger = logging.getLogger(__name__)

# With the queue's backoff, the attempts span about six hours.
MAX_ATTEMPT_COUNT = 12
NAME_PREFIXES_BY_KIND = {"image": "IMG", "audio": "AUD", "video": "VID", "document": "DOC"}
EXTENSIONS_BY_MIME = {"image/webp": ".webp", "audio/mp4": ".m4a"} | EXTENSIONS_BY_KIND["document"]

Download = Row[Any]


def build_file_name(download: Download, declared_mime: str | None) -> str:
    mime = (declared_mime or "").split(";")[0]
    extension = EXTENSIONS_BY_MIME.get(mime) or mimetypes.guess_extension(mime) or ""
    name = f"{NAME_PREFIXES_BY_KIND[download.kind]}-{download.created_at:%Y%m%d-%H%M%S}{extension}"
    return download.wa_file_name or name


def convert_for_playback(path: Path, scratch_path: Path) -> list[int]:
    """Replace the audio at `path` with AAC, and return its waveform."""
    waveform = audio.compute_waveform(path)
    if not audio.is_playback_format(path):
        audio.convert_audio(path, scratch_path, audio.PLAYBACK_FORMAT)
        scratch_path.replace(path)
    return waveform


async def fetch_file(context: Context, download: Download) -> None:
    settings, team_id = context.settings, download.team_id
    values: dict[str, Any] = {"media_state": "ready"}
    async with (
        reserve_temporary_path(settings) as path,
        reserve_temporary_path(settings) as scratch,
    ):
        async with open_cloud_api(context, team_id=team_id) as cloud_api:
            mime = await cloud_api.download_media(download.wa_media_id, path)
        if download.kind == "audio":
            try:
                values["waveform"] = await asyncio.to_thread(convert_for_playback, path, scratch)
                mime = "audio/mp4"
            except audio.UnreadableMediaError:
                # A member can still share the file to another app.
                values["kind"] = "document"

        key = {"team_id": team_id, "message_id": download.id}
        async with context.begin() as transaction:
            attachment = await store_attachment(
                transaction,
                settings,
                team_id=team_id,
                path=path,
                name=build_file_name(download, mime),
            )
            if await remove_download(transaction, **key):
                await update_message(transaction, **key, attachment_id=attachment.id, **values)


async def store_failure(context: Context, download: Download, error: WhatsAppError) -> None:
    key = {"team_id": download.team_id, "message_id": download.id}
    async with context.begin() as transaction:
        await lock_team(transaction, team_id=download.team_id)
        if error.is_transient and download.attempt_count + 1 < MAX_ATTEMPT_COUNT:
            await postpone_entry(transaction, pending_downloads, **key)
        elif await remove_download(transaction, **key):
            reason = "media_unavailable" if error.reason == "rejected" else error.reason
            await update_message(transaction, **key, media_state="failed", error_code=reason)


async def download_pending_media(context: Context, *, team_id: UUID, message_id: UUID) -> None:
    select_due_download = (
        select(messages, pending_downloads.c.attempt_count)
        .join_from(pending_downloads, messages)
        .where(
            filter_entry(pending_downloads, team_id=team_id, message_id=message_id),
            pending_downloads.c.next_attempt_at <= func.now(),
        )
    )
    async with try_exclusive_lock(context, f"download:{message_id}") as is_locked:
        async with context.connect() as connection:
            download: Any = (await connection.execute(select_due_download)).first()
        if not (is_locked and download):
            return
        try:
            await fetch_file(context, download)
        except WhatsAppError as error:
            logger.warning("The download of messages/%s failed. %s", message_id, error)
            await store_failure(context, download, error)
        except Exception as error:
            # A full disk, for example. The attempt counts, so that the retries back off and end.
            logger.exception("The file of messages/%s could not be stored", message_id)
            await store_failure(
                context, download, WhatsAppError("whatsapp_unavailable", str(error))
            )
