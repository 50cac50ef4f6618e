from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from cartera import limits
from cartera.attachments.schemas import Attachment
from cartera.schemas import ApiModel, BlankAsNone, Instant, SyncedModel, limit_text

Direction = Literal["in", "out"]
MessageKind = Literal["text", "image", "audio", "video", "document"]
MessageStatus = Literal["sending", "sent", "delivered", "read", "failed"]
MediaState = Literal["downloading", "ready", "failed"]
DetailType = Literal[
    "template",
    "sticker",
    "location",
    "contacts",
    "reaction",
    "reaction_removed",
    "button",
    "interactive",
    "order",
    "system",
    "edit",
    "revoke",
    "unsupported",
]
ErrorCode = Literal[
    "window_closed",
    "undeliverable",
    "media_too_large",
    "unsupported_format",
    "media_unavailable",
    "template_unavailable",
    "rate_limited",
    "whatsapp_unavailable",
    "whatsapp_not_connected",
    "token_revoked",
    "account_restricted",
    "rejected",
    "unknown_outcome",
]


class MessagePreview(ApiModel):
    """What a list row or a quotation shows of a message."""

    id: UUID
    direction: Direction
    kind: MessageKind
    detail_type: DetailType | None
    text: str | None = Field(description="The first 200 characters.")
    status: MessageStatus
    sender_uid: UUID | None
    file_name: str | None
    duration_sec: int | None
    created_at: Instant


class Message(ApiModel):
    id: UUID
    team_id: UUID
    conversation_id: UUID
    direction: Direction
    kind: MessageKind
    detail_type: DetailType | None = Field(
        description="Names content that `kind` cannot. `text` holds what is readable of it."
    )
    text: str | None = Field(description="The body, or the caption of a file.")
    attachment_id: UUID | None
    attachment: Attachment | None
    media_state: MediaState | None = Field(description="Null for the kind `text`.")
    waveform: list[int] | None = Field(description="For audio: 32 peaks, each from 0 to 100.")
    reply_to: MessagePreview | None = Field(
        description="The message that this one quotes, reacts to or edits."
    )
    wa_message_id: str | None
    status: MessageStatus = Field(description="Always `delivered` for an incoming message.")
    error_code: ErrorCode | None = Field(description="Why `status` or `mediaState` is `failed`.")
    sender_uid: UUID | None = Field(
        description="Null for an incoming message, and for one sent from the WhatsApp Business app."
    )
    created_at: Instant
    updated_at: Instant


class MessageList(ApiModel):
    items: list[Message]


class MessagePage(MessageList):
    next_cursor: UUID | None = Field(description="The `before` of the next, older page.")


class Conversation(SyncedModel):
    contact_id: UUID | None
    wa_phone: str | None
    wa_user_id: str | None
    display_name: str = Field(
        description="The contact's name, else the WhatsApp profile name, else the number."
    )
    last_message_at: Instant
    last_incoming_at: Instant | None
    unread: int
    latest_message: MessagePreview | None


class ConversationList(ApiModel):
    items: list[Conversation]


class ConversationRequest(ApiModel):
    contact_id: UUID | None = None
    client_id: UUID | None = Field(default=None, description="Read if `contactId` is absent.")
    phone_region: str | None = Field(
        default=None,
        pattern=r"^[A-Z]{2}$",
        description="The ISO country of a client's national number. Default: the team's number's.",
    )

    @model_validator(mode="after")
    def require_id(self) -> Self:
        if self.contact_id is None and self.client_id is None:
            raise ValueError("expected contactId or clientId")
        return self


class ConversationChanges(ApiModel):
    contact_id: UUID


MessageText = Annotated[str, limit_text(limits.MESSAGE_TEXT_MAX_LENGTH)]


class MessageRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id sends nothing.")
    kind: MessageKind
    text: Annotated[MessageText | None, BlankAsNone] = Field(default=None, validate_default=True)
    attachment_id: UUID | None = None

    @field_validator("text")
    @classmethod
    def check_text(cls, text: str | None, info: ValidationInfo) -> str | None:
        kind = info.data.get("kind")
        if kind == "text" and text is None:
            raise PydanticCustomError("required", "The kind text requires a text")
        if kind == "audio" and text is not None:
            raise ValueError("the kind audio takes no caption")
        if kind != "text" and len(text or "") > limits.MESSAGE_CAPTION_MAX_LENGTH:
            raise PydanticCustomError(
                "too_long",
                "A caption has at most {max} characters",
                {"max": limits.MESSAGE_CAPTION_MAX_LENGTH},
            )
        return text


def collapse_whitespace(value: object) -> object:
    """WhatsApp refuses a parameter with a line break, a tab or a run of spaces."""
    return " ".join(value.split()) if isinstance(value, str) else value


TemplateParameter = Annotated[
    str,
    limit_text(limits.TEMPLATE_PARAMETER_MAX_LENGTH, min_length=1),
    BeforeValidator(collapse_whitespace),
]


class TemplateMessageRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id sends nothing.")
    name: Annotated[str, limit_text(512, min_length=1)]
    language: Annotated[str, limit_text(16, min_length=1)]
    parameters: list[TemplateParameter] = Field(
        default_factory=list, description="One value for each of the template's `parameters`."
    )
