from typing import Any
from uuid import UUID

from cartera.schemas import Instant, SyncedModel


class Conversation(SyncedModel):
    contact_id: UUID | None
    wa_phone: str | None
    wa_user_id: str | None
    display_name: str
    last_message_at: Instant
    last_incoming_at: Instant | None
    unread: int
    latest_message: dict[str, Any] | None
