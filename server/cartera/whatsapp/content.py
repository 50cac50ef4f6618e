"""Turns each type of WhatsApp message into a kind and readable text."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from cartera.chat.schemas import DetailType, MessageKind
from cartera.whatsapp.payloads import get_id, get_list, get_text, get_value

KINDS_BY_MEDIA_TYPE: dict[str, MessageKind] = {
    "image": "image",
    "sticker": "image",
    "audio": "audio",
    "video": "video",
    "document": "document",
}


@dataclass(frozen=True)
class Content:
    kind: MessageKind = "text"
    text: str | None = None
    detail_type: DetailType | None = None
    media_id: str | None = None
    file_name: str | None = None
    # The WhatsApp id of the message that this one quotes, reacts to, edits or revokes.
    target_id: str | None = None


def join_lines(*lines: str | None) -> str | None:
    return "\n".join(filter(None, lines)) or None


def describe_location(location: Any) -> str | None:
    latitude, longitude = get_text(location, "latitude"), get_text(location, "longitude")
    map_url = (
        f"https://maps.google.com/?q={latitude},{longitude}" if latitude and longitude else None
    )
    return join_lines(get_text(location, "name"), get_text(location, "address"), map_url)


def describe_contacts(cards: Any) -> str | None:
    descriptions = (
        join_lines(
            get_text(card, "name", "formatted_name") or get_text(card, "name", "first_name"),
            get_text(card, "org", "company"),
            *(get_text(phone, "phone") for phone in get_list(card, "phones")),
            *(get_text(email, "email") for email in get_list(card, "emails")),
        )
        for card in get_list(cards)
    )
    return "\n\n".join(filter(None, descriptions)) or None


def describe_form_answers(response_json: str | None) -> list[str]:
    try:
        answers = json.loads(response_json or "").items()
    except (ValueError, AttributeError, RecursionError):
        return []
    return [f"{name}: {value}" for name, value in answers if name != "flow_token"]


def describe_interactive(interactive: Any) -> str | None:
    reply = get_value(interactive, get_text(interactive, "type") or "")
    answers = describe_form_answers(get_text(reply, "response_json"))
    lines = (get_text(reply, key) for key in ("title", "description", "body", "response"))
    return join_lines(*lines, *map(get_text, answers))


def describe_order(order: Any) -> str | None:
    def describe_item(item: Any) -> str:
        product = f"{get_text(item, 'quantity') or 1} × {get_text(item, 'product_retailer_id')}"
        price = get_text(item, "item_price")
        return f"{product} ({price} {get_text(item, 'currency')})" if price else product

    items = get_list(order, "product_items")
    return join_lines(get_text(order, "text"), *map(describe_item, items))


def describe_edit(edit: Any) -> str | None:
    replacement = get_value(edit, "message", get_text(edit, "message", "type") or "")
    return get_text(replacement, "body") or get_text(replacement, "caption")


DESCRIBERS_BY_TYPE: dict[DetailType, Callable[[Any], str | None]] = {
    "location": describe_location,
    "contacts": describe_contacts,
    "reaction": lambda reaction: get_text(reaction, "emoji"),
    "button": lambda button: get_text(button, "text") or get_text(button, "payload"),
    "interactive": describe_interactive,
    "order": describe_order,
    "system": lambda system: get_text(system, "body"),
    "edit": describe_edit,
    "revoke": lambda revoke: None,
}


def parse_content(message: Any) -> Content:
    message_type = get_text(message, "type") or ""
    body = get_value(message, message_type)
    target_id = (
        get_id(body, "message_id")
        or get_id(body, "original_message_id")
        or get_id(message, "context", "id")
    )
    if message_type == "text" and (text := get_text(body, "body")):
        return Content(text=text, target_id=target_id)
    if message_type in KINDS_BY_MEDIA_TYPE and (media_id := get_id(body, "id")):
        return Content(
            kind=KINDS_BY_MEDIA_TYPE[message_type],
            text=get_text(body, "caption"),
            detail_type="sticker" if message_type == "sticker" else None,
            media_id=media_id,
            file_name=get_text(body, "filename"),
            target_id=target_id,
        )
    if message_type == "reaction" and get_text(body, "emoji") is None:
        return Content(detail_type="reaction_removed", target_id=target_id)
    for detail_type, describe in DESCRIBERS_BY_TYPE.items():
        if detail_type == message_type:
            return Content(text=describe(body), detail_type=detail_type, target_id=target_id)
    return Content(detail_type="unsupported", target_id=target_id)
