"""Builds the webhook of a message that a customer sends."""

import time
from datetime import datetime
from typing import Any

from pydantic import Base64Bytes, Field

from cartera.schemas import ApiModel
from dev.whatsapp import samples
from dev.whatsapp.numbers import Number, generate_message_id
from dev.whatsapp.rules import MIME_TYPES_BY_MESSAGE_TYPE


class CustomerFile(ApiModel):
    name: str
    mime: str
    base64: Base64Bytes


class CustomerMessage(ApiModel):
    """`text` is the caption of a `file` or a `sample`."""

    phone: str | None = "+34600000101"
    user_id: str | None = None
    name: str | None = None
    timestamp: datetime | None = None
    text: str | None = None
    file: CustomerFile | None = None
    sample: samples.SampleName | None = None
    voice_note_seconds: int | None = Field(default=None, ge=1, le=600)
    # Fields of the webhook's message, such as `type` and `location`. They override the others.
    payload: dict[str, Any] = Field(default_factory=dict)


def build_content(number: Number, message: CustomerMessage) -> dict[str, Any]:
    if message.voice_note_seconds:
        mime = "audio/ogg; codecs=opus"
        media_id = number.add_media(samples.build_audio(message.voice_note_seconds), mime)
        return {"type": "audio", "audio": {"id": media_id, "mime_type": mime, "voice": True}}
    if message.sample:
        build_sample, name, mime = samples.SAMPLES[message.sample]
        content = build_sample()
    elif message.file:
        content, name, mime = message.file.base64, message.file.name, message.file.mime
    else:
        return {"type": "text", "text": {"body": message.text}} if message.text else {}

    matching_types = (key for key, types in MIME_TYPES_BY_MESSAGE_TYPE.items() if mime in types)
    message_type = next(matching_types, "document")
    media = {"id": number.add_media(content, mime), "mime_type": mime}
    if message.text and message_type != "audio":
        media["caption"] = message.text
    if message_type == "document":
        media["filename"] = name
    return {"type": message_type, message_type: media}


def omit_missing(fields: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in fields.items() if value is not None}


def receive_customer_message(number: Number, message: CustomerMessage) -> dict[str, Any]:
    """Open the customer's window, and return the webhook's `contacts` and `messages`."""
    timestamp = int(message.timestamp.timestamp() if message.timestamp else time.time())
    for address in filter(None, (message.phone, message.user_id)):
        number.last_incoming_times[address] = max(
            timestamp, number.last_incoming_times.get(address, 0)
        )
    wa_id = message.phone and message.phone.removeprefix("+")
    profile = message.name and {"name": message.name}
    item = {
        "id": generate_message_id(),
        "from": wa_id,
        "from_user_id": message.user_id,
        "timestamp": str(timestamp),
        **build_content(number, message),
        **message.payload,
    }
    return {
        "contacts": [
            omit_missing({"wa_id": wa_id, "user_id": message.user_id, "profile": profile})
        ],
        "messages": [omit_missing(item)],
    }
