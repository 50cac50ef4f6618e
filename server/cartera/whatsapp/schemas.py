from typing import Annotated

from pydantic import Field, StringConstraints

from cartera.schemas import ApiModel, Instant
from cartera.teams.schemas import WhatsAppStatus

GraphId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{1,32}$")]
# Printable ASCII without spaces, since a token travels in a header.
Secret = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2_048, pattern=r"^[!-~]+$")
]


class ConnectionRequest(ApiModel):
    phone_number_id: GraphId
    business_account_id: GraphId
    access_token: Secret = Field(repr=False)
    app_secret: Secret = Field(repr=False)


class WhatsAppConnection(ApiModel):
    """Every field but `status` and `webhookUrl` is null while the team is disconnected."""

    status: WhatsAppStatus
    phone: str | None
    phone_number_id: str | None
    business_account_id: str | None
    webhook_url: str
    verify_token: str | None
    webhook_verified_at: Instant | None = Field(
        description="When WhatsApp first reached the webhook. Null until it has."
    )


class TemplateField(ApiModel):
    name: str | None = Field(description="Such as `first_name`. Null in a positional template.")
    example: str | None


class Template(ApiModel):
    name: str
    language: str
    category: str
    text: str = Field(
        description="Header, body and footer. `{{1}}` stands for the first of `parameters`."
    )
    parameters: list[TemplateField]
    buttons: list[str]


class TemplateList(ApiModel):
    items: list[Template]
