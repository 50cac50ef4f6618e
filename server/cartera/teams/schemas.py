from typing import Annotated, Literal
from uuid import UUID

from pydantic import StrictBool

from cartera import limits
from cartera.partial import create_partial_model
from cartera.schemas import ApiModel, Instant, Locale, Name, SyncedModel, TimeZone, limit_text

Role = Literal["owner", "member"]
WhatsAppStatus = Literal["disconnected", "connected", "revoked"]
TeamName = Annotated[
    str, limit_text(limits.TEAM_NAME_MAX_LENGTH, min_length=limits.TEAM_NAME_MIN_LENGTH)
]


class Team(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    whatsapp_status: WhatsAppStatus
    whatsapp_phone: str | None
    created_at: Instant
    revision: int


class OwnedTeam(Team):
    """A team as its owner sees it."""

    invite_code: str


class AccountFields(ApiModel):
    name: Name
    locale: Locale
    time_zone: TimeZone
    push_endpoint: Annotated[str, limit_text(limits.URL_MAX_LENGTH)] | None
    notify_tasks: StrictBool
    notify_events: StrictBool
    notify_contracts: StrictBool
    notify_messages: StrictBool
    notify_by_email: StrictBool


AccountChanges = create_partial_model("AccountChanges", AccountFields)


class Member(AccountFields, SyncedModel):
    uid: UUID
    email: str
    role: Role
