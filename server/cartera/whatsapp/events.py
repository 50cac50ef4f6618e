"""Reads the messages and statuses of a webhook."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from cartera import limits
from cartera.chat.schemas import Direction, ErrorCode, MessageStatus
from cartera.whatsapp.content import Content, parse_content
from cartera.whatsapp.errors import get_error_reason
from cartera.whatsapp.payloads import get_id, get_integer, get_list, get_text
from cartera.whatsapp.phones import convert_wa_id_to_phone

STATUSES_BY_NAME: dict[str | None, MessageStatus] = {
    "sent": "sent",
    "delivered": "delivered",
    "read": "read",
    "played": "read",
    "failed": "failed",
}


@dataclass(frozen=True)
class Customer:
    """A WhatsApp user, who has a phone number, a business-scoped user id, or both."""

    phone: str | None
    user_id: str | None
    name: str | None = None


@dataclass(frozen=True)
class MessageEvent:
    wa_message_id: str
    # An outgoing event echoes a message that was sent from the WhatsApp Business app.
    direction: Direction
    customer: Customer
    sent_at: datetime
    content: Content
    # Set when a system message announces the customer's new number or user id.
    new_identity: Customer | None


@dataclass(frozen=True)
class StatusEvent:
    wa_message_id: str
    status: MessageStatus
    error_code: ErrorCode | None = None
    callback_data: str | None = None


def parse_timestamp(message: Any) -> datetime:
    now = datetime.now(UTC).timestamp()
    return datetime.fromtimestamp(int(min(get_integer(message, "timestamp") or now, now)), UTC)


def index_profiles(value: Any) -> dict[str | None, Any]:
    """Return `value.contacts` by `wa_id` and by `user_id`."""
    return {
        profile_id: profile
        for profile in get_list(value, "contacts")
        for key in ("wa_id", "user_id")
        if (profile_id := get_id(profile, key))
    }


def parse_customer(message: Any, party: str, profiles: dict[str | None, Any]) -> Customer:
    wa_id = get_id(message, party)
    user_id = get_id(message, "system", "previous_user_id") or get_id(message, f"{party}_user_id")
    profile = profiles.get(user_id) or profiles.get(wa_id)
    name = get_text(profile, "profile", "name") or get_text(profile, "profile", "username")
    return Customer(
        phone=convert_wa_id_to_phone(wa_id or get_id(profile, "wa_id")),
        user_id=user_id or get_id(profile, "user_id"),
        name=name and name[: limits.NAME_MAX_LENGTH],
    )


def parse_new_identity(message: Any) -> Customer | None:
    phone = convert_wa_id_to_phone(get_id(message, "system", "wa_id"))
    user_id = get_id(message, "system", "user_id")
    return Customer(phone, user_id) if phone or user_id else None


def list_message_events(value: Any) -> list[MessageEvent]:
    profiles = index_profiles(value)
    sources: tuple[tuple[str, str, Direction], ...] = (
        ("messages", "from", "in"),
        ("message_echoes", "to", "out"),
    )
    events = []
    for key, party, direction in sources:
        for message in get_list(value, key):
            wa_message_id = get_id(message, "id")
            customer = parse_customer(message, party, profiles)
            if wa_message_id and (customer.phone or customer.user_id):
                event = MessageEvent(
                    wa_message_id=wa_message_id,
                    direction=direction,
                    customer=customer,
                    sent_at=parse_timestamp(message),
                    content=parse_content(message),
                    new_identity=parse_new_identity(message),
                )
                events.append(event)
    return events


def list_status_events(value: Any) -> list[StatusEvent]:
    events = []
    for item in get_list(value, "statuses"):
        wa_message_id, status = get_id(item, "id"), STATUSES_BY_NAME.get(get_text(item, "status"))
        if wa_message_id and status:
            reason = get_error_reason(get_integer(item, "errors", 0, "code"))
            error_code = reason if status == "failed" else None
            callback_data = get_text(item, "biz_opaque_callback_data")
            events.append(StatusEvent(wa_message_id, status, error_code, callback_data))
    return events
