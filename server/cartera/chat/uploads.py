"""Prepares an outgoing message's file, and uploads it to WhatsApp."""

import asyncio
from contextlib import suppress
from pathlib import Path, PurePosixPath
from typing import Any

from PIL import Image, ImageOps
from sqlalchemy import Row

from cartera.attachments.models import attachments
from cartera.attachments.service import store_attachment
from cartera.attachments.storage import get_attachment_path, reserve_temporary_path
from cartera.chat import audio
from cartera.chat.media_rules import EXTENSIONS_BY_KIND
from cartera.chat.messages import update_message
from cartera.chat.service import get_row
from cartera.chat.video import convert_video
from cartera.context import Context
from cartera.sync.revisions import lock_team
from cartera.whatsapp.client import CloudApi
from cartera.whatsapp.errors import WhatsAppError

JPEG_QUALITY = 90


def replace_extension(name: str, extension: str) -> str:
    """WhatsApp fails a file whose name and type disagree."""
    if name.lower().endswith(extension):
        return name
    suffix = PurePosixPath(name).suffix
    return (name.removesuffix(suffix) if suffix[1:].isalpha() else name) + extension


def convert_to_rgb(source: Path, destination: Path) -> Path:
    """Return the path of the image in 8-bit RGB or RGBA, the only modes that WhatsApp takes."""
    with suppress(OSError, Image.DecompressionBombError), Image.open(source) as image:
        if image.mode not in ("RGB", "RGBA"):
            mode = "RGBA" if image.has_transparency_data else "RGB"
            converted = ImageOps.exif_transpose(image).convert(mode)
            converted.save(destination, image.format, quality=JPEG_QUALITY)
            return destination
    return source


async def store_playback_details(
    context: Context, message: Row[Any], *, source: Path, name: str
) -> None:
    """Give the message its waveform and, unless `source` is AAC, a copy that both phones play."""
    team_id = message.team_id
    values: dict[str, Any] = {"waveform": await asyncio.to_thread(audio.compute_waveform, source)}
    is_playable = await asyncio.to_thread(audio.is_playback_format, source)
    async with reserve_temporary_path(context.settings) as path:
        if not is_playable:
            await asyncio.to_thread(audio.convert_audio, source, path, audio.PLAYBACK_FORMAT)
        async with context.begin() as transaction:
            if not is_playable:
                name = replace_extension(name, ".m4a")
                copy = await store_attachment(
                    transaction, context.settings, team_id=team_id, path=path, name=name
                )
                values["attachment_id"] = copy.id
            await lock_team(transaction, team_id=team_id)
            await update_message(transaction, team_id=team_id, message_id=message.id, **values)


async def upload_voice_note(
    context: Context, cloud_api: CloudApi, message: Row[Any], *, source: Path, name: str
) -> dict[str, Any]:
    async with reserve_temporary_path(context.settings) as path:
        try:
            if message.waveform is None:
                await store_playback_details(context, message, source=source, name=name)
            await asyncio.to_thread(audio.convert_audio, source, path, audio.VOICE_NOTE_FORMAT)
        except audio.UnreadableMediaError as error:
            raise WhatsAppError("unsupported_format", str(error)) from None
        media_id = await cloud_api.upload_media(path, name="voice-note.ogg", mime="audio/ogg")
    return {"id": media_id, "voice": True}


async def upload_video(context: Context, cloud_api: CloudApi, source: Path) -> dict[str, Any]:
    async with reserve_temporary_path(context.settings) as path:
        try:
            await asyncio.to_thread(convert_video, source, path)
        except audio.UnreadableMediaError as error:
            raise WhatsAppError("unsupported_format", str(error)) from None
        return {"id": await cloud_api.upload_media(path, name="video.mp4", mime="video/mp4")}


async def upload_attachment(
    context: Context, cloud_api: CloudApi, message: Row[Any]
) -> dict[str, Any]:
    """Return the media object of the send request."""
    team_id, attachment_id = message.team_id, message.attachment_id
    async with context.connect() as connection:
        attachment = await get_row(connection, attachments, team_id=team_id, row_id=attachment_id)
    source = get_attachment_path(context.settings, team_id=team_id, attachment_id=attachment_id)
    if not await asyncio.to_thread(source.is_file):
        raise WhatsAppError("media_unavailable", f"attachments/{attachment_id} has no file.")
    if message.kind == "audio":
        return await upload_voice_note(
            context, cloud_api, message, source=source, name=attachment.name
        )

    caption = {"caption": message.text} if message.text else {}
    if message.kind == "video":
        return await upload_video(context, cloud_api, source) | caption
    name = replace_extension(attachment.name, EXTENSIONS_BY_KIND[message.kind][attachment.mime])
    async with reserve_temporary_path(context.settings) as path:
        if message.kind == "image":
            source = await asyncio.to_thread(convert_to_rgb, source, path)
        media = {"id": await cloud_api.upload_media(source, name=name, mime=attachment.mime)}
    if message.kind == "document":
        media["filename"] = name
    return media | caption
