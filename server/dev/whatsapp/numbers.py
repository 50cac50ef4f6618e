"""The state of the stand-in's business numbers.

A number's credentials follow from its id, so a team stays connected when the server restarts.
"""

import asyncio
import re
import secrets
from dataclasses import dataclass, field
from typing import Any, Literal

from cartera.schemas import ApiModel

NUMBER_ID_PATTERN = r"1[0-9]{14}"


class Failure(ApiModel):
    """How one request fails.

    `response` refuses it with `code`. `status` accepts a send, then reports `code` by webhook.
    `gateway` processes a send, but answers 502 without a body.
    """

    operation: Literal["send", "upload", "download"] = "send"
    mode: Literal["response", "status", "gateway"] = "response"
    code: int = 131026


@dataclass(frozen=True)
class Media:
    content: bytes
    mime: str


@dataclass
class Number:
    id: str
    # The statuses that follow each accepted send.
    statuses: list[str] = field(default_factory=lambda: ["sent", "delivered", "read"])
    has_templates: bool = True
    is_subscribed: bool = False
    token_generation: int = 1
    failures: list[Failure] = field(default_factory=list)
    last_incoming_times: dict[str, float] = field(default_factory=dict)
    media: dict[str, Media] = field(default_factory=dict)
    accepted_requests: list[dict[str, Any]] = field(default_factory=list)
    read_message_ids: list[str] = field(default_factory=list)
    # An operation with a gate does its work, then waits for the gate before it answers.
    gates: dict[str, asyncio.Event] = field(default_factory=dict)

    @property
    def business_account_id(self) -> str:
        return f"2{self.id[1:]}"

    @property
    def display_phone(self) -> str:
        return f"+34 911 {self.id[-6:-3]} {self.id[-3:]}"

    @property
    def app_secret(self) -> str:
        return f"secret-{self.id}"

    def get_credentials(self) -> dict[str, str]:
        """Return the body of `PUT /team/whatsapp`."""
        return {
            "phoneNumberId": self.id,
            "businessAccountId": self.business_account_id,
            "accessToken": f"token-{self.id}-{self.token_generation}",
            "appSecret": self.app_secret,
        }

    def revoke_token(self) -> None:
        self.token_generation += 1

    def add_media(self, content: bytes, mime: str) -> str:
        media_id = generate_id("3")
        self.media[media_id] = Media(content, mime)
        return media_id

    def take_failure(self, operation: str) -> Failure | None:
        failure = next((item for item in self.failures if item.operation == operation), None)
        if failure:
            self.failures.remove(failure)
        return failure

    async def wait_for_gate(self, operation: str) -> None:
        if operation in self.gates:
            await self.gates[operation].wait()


_numbers_by_id: dict[str, Number] = {}


def generate_id(prefix: str) -> str:
    return f"{prefix}{secrets.randbelow(10**14):014}"


def generate_message_id() -> str:
    return f"wamid.{secrets.token_urlsafe(24)}"


def get_number(number_id: str) -> Number:
    return _numbers_by_id.setdefault(number_id, Number(number_id))


def create_number() -> Number:
    return get_number(generate_id("1"))


def find_token_owner(access_token: str) -> Number | None:
    match = re.fullmatch(rf"token-({NUMBER_ID_PATTERN})-([0-9]{{1,9}})", access_token)
    if match is None or int(match[2]) < get_number(match[1]).token_generation:
        return None
    return get_number(match[1])
