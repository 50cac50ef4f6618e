"""The Cloud API's documented rules, written apart from the server's so that they check it."""

import re
from collections.abc import Mapping
from io import BytesIO
from typing import Any

import av
from PIL import Image

from dev.whatsapp.numbers import Media, Number
from dev.whatsapp.templates import TEMPLATES

MEGABYTE = 1_000_000
OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument."
MIME_TYPES_BY_MESSAGE_TYPE = {
    "image": {"image/jpeg", "image/png"},
    "audio": {"audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"},
    "video": {"video/mp4", "video/3gpp"},
    "document": {
        "application/pdf",
        "text/plain",
        "application/msword",
        "application/vnd.ms-excel",
        "application/vnd.ms-powerpoint",
        f"{OFFICE_PREFIX}wordprocessingml.document",
        f"{OFFICE_PREFIX}spreadsheetml.sheet",
        f"{OFFICE_PREFIX}presentationml.presentation",
    },
}
MAX_MEGABYTES_BY_MESSAGE_TYPE = {"image": 5, "audio": 16, "video": 16, "document": 100}
HTTP_STATUSES_BY_CODE = {0: 401, 190: 401, 10: 403, 132001: 404, 131000: 500, 131016: 500, 2: 503}


class GraphError(Exception):
    def __init__(self, code: int, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.http_status = HTTP_STATUSES_BY_CODE.get(code, 400)


def require(condition: object, message: str, code: int = 100) -> None:
    if not condition:
        raise GraphError(code, message)


def check_upload(content: bytes, mime: str) -> None:
    for message_type, mime_types in MIME_TYPES_BY_MESSAGE_TYPE.items():
        if mime in mime_types:
            max_bytes = MAX_MEGABYTES_BY_MESSAGE_TYPE[message_type] * MEGABYTE
            require(len(content) <= max_bytes, "File too large")
            return
    raise GraphError(100, f"Param file must be of a supported type, not {mime}")


def is_media_valid(media: Media) -> bool:
    """Whether the bytes fit the type. WhatsApp checks this only after it accepts the send."""
    try:
        if media.mime.startswith("image/"):
            image = Image.open(BytesIO(media.content))
            return image.get_format_mimetype() == media.mime and image.mode in ("RGB", "RGBA")
        if media.mime == "audio/ogg":
            with av.open(BytesIO(media.content), "r") as container:
                codec = container.streams.audio[0].codec_context
                return (container.format.name, codec.name, codec.channels) == ("ogg", "opus", 1)
    except (OSError, av.FFmpegError):
        return False
    return True


def check_template(number: Number, request: Mapping[str, Any]) -> None:
    key = (request.get("name"), request.get("language", {}).get("code"), "APPROVED")
    matches = [
        item for item in TEMPLATES if (item["name"], item["language"], item["status"]) == key
    ]
    require(matches and number.has_templates, "Template does not exist", 132001)
    given = {item["type"]: item["parameters"] for item in request.get("components", [])}
    for component in matches[0]["components"]:
        keys = set(re.findall(r"{{(\w+)}}", component.get("text", "")))
        parameters = given.get(component["type"].lower(), [])
        require(len(parameters) == len(keys), "Number of parameters does not match", 132000)
        if matches[0].get("parameter_format") == "NAMED":
            names = {parameter.get("parameter_name") for parameter in parameters}
            require(names == keys, "Parameter name is missing or empty")
        for parameter in parameters:
            require(not re.search(r"[\n\t]| {5}", parameter["text"]), "Invalid parameter text")


def check_send(number: Number, body: Mapping[str, Any]) -> None:
    require(body.get("messaging_product") == "whatsapp", "messaging_product is required")
    if "to" in body:
        require(re.fullmatch(r"\+[1-9][0-9]{6,14}", body["to"]), "to needs + and a country code")
    else:
        require(re.fullmatch(r"[A-Z]{2}\.\w+", body.get("recipient") or ""), "Invalid recipient")
    require(len(body.get("biz_opaque_callback_data", "")) <= 512, "Callback data is too long")

    message_type = body.get("type", "text")
    content = body.get(message_type) or {}
    if message_type == "text":
        require(0 < len(content.get("body") or "") <= 4096, "Invalid text.body")
    elif message_type == "template":
        check_template(number, content)
    else:
        media = number.media.get(content.get("id", ""))
        mime_types = MIME_TYPES_BY_MESSAGE_TYPE.get(message_type, set())
        require(media and media.mime in mime_types, f"Invalid {message_type}.id")
        require(len(content.get("caption", "")) <= 1024, "The caption is too long")
        require(message_type != "audio" or "caption" not in content, "Audio takes no caption")
