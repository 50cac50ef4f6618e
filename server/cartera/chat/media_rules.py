"""WhatsApp's limits on the files that it sends, checked before a message is accepted."""

import asyncio
from pathlib import Path
from typing import Any
from uuid import UUID

import av
from sqlalchemy import Row, select

from cartera import limits
from cartera.attachments.file_types import OFFICE_MIME_PREFIX
from cartera.attachments.models import attachments
from cartera.attachments.storage import get_attachment_path
from cartera.chat.audio import open_media
from cartera.chat.schemas import MessageKind, MessageRequest
from cartera.context import Context
from cartera.errors import ApiError, ValidationFailedError

# Audio and video of any format are converted.
EXTENSIONS_BY_KIND: dict[MessageKind, dict[str, str]] = {
    "image": {"image/jpeg": ".jpg", "image/png": ".png"},
    "document": {
        "application/pdf": ".pdf",
        "text/plain": ".txt",
        "application/msword": ".doc",
        "application/vnd.ms-excel": ".xls",
        "application/vnd.ms-powerpoint": ".ppt",
        f"{OFFICE_MIME_PREFIX}wordprocessingml.document": ".docx",
        f"{OFFICE_MIME_PREFIX}spreadsheetml.sheet": ".xlsx",
        f"{OFFICE_MIME_PREFIX}presentationml.presentation": ".pptx",
    },
}
MAX_BYTES_BY_KIND = {
    "image": limits.WHATSAPP_IMAGE_MAX_BYTES,
    "audio": limits.WHATSAPP_AUDIO_MAX_BYTES,
    "video": limits.MESSAGE_VIDEO_MAX_BYTES,
    "document": limits.WHATSAPP_DOCUMENT_MAX_BYTES,
}
MAX_SECONDS_BY_KIND: dict[MessageKind, int] = {
    "audio": limits.VOICE_NOTE_MAX_SECONDS,
    "video": limits.MESSAGE_VIDEO_MAX_SECONDS,
}
# A recorder that stops at the limit overshoots it slightly.
DURATION_TOLERANCE_SECONDS = 5


class UnsupportedFormatError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "unsupported_format", message, fields={"attachmentId": "invalid"})


class MediaTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "media_too_large", message, fields={"attachmentId": "too_large"})


def choose_kind(requested_kind: MessageKind, mime: str) -> MessageKind:
    """A photo, video or recording that was picked as a file goes out as what it is."""
    for kind in MAX_SECONDS_BY_KIND:
        if requested_kind == kind or (requested_kind == "document" and mime.startswith(f"{kind}/")):
            return kind
    for kind, extensions in EXTENSIONS_BY_KIND.items():
        if mime in extensions and requested_kind in (kind, "document"):
            return kind
    accepted = ", ".join(EXTENSIONS_BY_KIND[requested_kind].values())
    raise UnsupportedFormatError(f"WhatsApp sends {accepted} as {requested_kind}, not {mime}.")


def check_streams(path: Path, kind: MessageKind) -> None:
    try:
        with open_media(path) as container:
            has_stream = any(stream.type == kind for stream in container.streams)
            duration_seconds = (container.duration or 0) / av.time_base
    except av.FFmpegError:
        raise UnsupportedFormatError(f"The attachment is not readable as {kind}.") from None
    if not has_stream:
        raise UnsupportedFormatError(f"The attachment has no {kind} stream.")
    if duration_seconds > MAX_SECONDS_BY_KIND[kind] + DURATION_TOLERANCE_SECONDS:
        raise MediaTooLargeError(f"The kind {kind} lasts at most {MAX_SECONDS_BY_KIND[kind]} s.")


async def get_attachment(context: Context, request: MessageRequest, *, team_id: UUID) -> Row[Any]:
    async with context.connect() as connection:
        result = await connection.execute(
            select(attachments).where(
                attachments.c.team_id == team_id, attachments.c.id == request.attachment_id
            )
        )
    attachment = result.one_or_none()
    if attachment is None:
        field_code = "not_found" if request.attachment_id else "required"
        raise ValidationFailedError(
            f"The kind {request.kind} requires the attachmentId of an uploaded file.",
            {"attachmentId": field_code},
        )
    return attachment


async def build_message_values(
    context: Context, request: MessageRequest, *, team_id: UUID
) -> dict[str, Any]:
    if request.kind == "text":
        return {"kind": "text", "text": request.text}
    attachment = await get_attachment(context, request, team_id=team_id)
    kind = choose_kind(request.kind, attachment.mime)
    if attachment.size_bytes > MAX_BYTES_BY_KIND[kind]:
        raise MediaTooLargeError(f"The kind {kind} takes up to {MAX_BYTES_BY_KIND[kind]} bytes.")
    if kind == "audio" and request.text:
        raise ValidationFailedError("text: audio takes no caption", {"text": "invalid"})
    if kind in MAX_SECONDS_BY_KIND:
        path = get_attachment_path(context.settings, team_id=team_id, attachment_id=attachment.id)
        await asyncio.to_thread(check_streams, path, kind)
    return {
        "kind": kind,
        "text": request.text,
        "attachment_id": attachment.id,
        "media_state": "ready",
    }
