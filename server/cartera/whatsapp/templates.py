"""Reads message templates, and builds the request that sends one."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import update

from cartera.context import Context
from cartera.errors import ApiError
from cartera.whatsapp.accounts import find_account, open_cloud_api
from cartera.whatsapp.errors import WhatsAppError
from cartera.whatsapp.models import whatsapp_accounts
from cartera.whatsapp.payloads import get_list, get_text
from cartera.whatsapp.schemas import Template, TemplateField

CACHE_DURATION = timedelta(minutes=1)
PLACEHOLDER = re.compile(r"\{\{\s*(\w+)\s*\}\}")
TEXT_COMPONENTS = ("header", "body", "footer")
STATIC_BUTTON_TYPES = ("QUICK_REPLY", "PHONE_NUMBER", "URL")


@dataclass(frozen=True)
class SendableTemplate:
    template: Template
    # The component and the placeholder of each of `template.parameters`.
    slots: list[tuple[str, str]]

    def render_text(self, values: Sequence[str]) -> str:
        return PLACEHOLDER.sub(lambda match: values[int(match[1]) - 1], self.template.text)

    def build_request(self, values: Sequence[str]) -> dict[str, Any]:
        parameters: dict[str, list[dict[str, str]]] = {}
        for (component, key), value in zip(self.slots, values, strict=True):
            name = {} if key.isdecimal() else {"parameter_name": key}
            parameters.setdefault(component, []).append({"type": "text", "text": value, **name})
        return {
            "name": self.template.name,
            "language": {"code": self.template.language},
            "components": [{"type": key, "parameters": items} for key, items in parameters.items()],
        }


def is_sendable(component_type: str, component: Any) -> bool:
    """Whether text parameters are all that the component needs."""
    if component_type == "buttons":
        return all(
            get_text(button, "type") in STATIC_BUTTON_TYPES
            and not PLACEHOLDER.search(get_text(button, "url") or "")
            for button in get_list(component, "buttons")
        )
    return component_type in TEXT_COMPONENTS and get_text(component, "format") in (None, "TEXT")


def describe_field(component_type: str, component: Any, key: str) -> TemplateField:
    if key.isdecimal():
        path = ("body_text", 0) if component_type == "body" else ("header_text",)
        return TemplateField(name=None, example=get_text(component, "example", *path, int(key) - 1))
    examples = {
        get_text(item, "param_name"): get_text(item, "example")
        for item in get_list(component, "example", f"{component_type}_text_named_params")
    }
    return TemplateField(name=key, example=examples.get(key))


def parse_template(payload: Any) -> SendableTemplate | None:
    """Return None for a template that is unapproved, or needs a file, a code or a link."""
    name, language = get_text(payload, "name"), get_text(payload, "language")
    category = get_text(payload, "category") or ""
    components = {
        (get_text(item, "type") or "").lower(): item for item in get_list(payload, "components")
    }
    if (
        not (name and language)
        or get_text(payload, "status") != "APPROVED"
        or category == "AUTHENTICATION"
        or not all(is_sendable(*item) for item in components.items())
    ):
        return None

    slots: list[tuple[str, str]] = []
    paragraphs = []
    for component_type in TEXT_COMPONENTS:
        parts = PLACEHOLDER.split(get_text(components, component_type, "text") or "")
        keys = sorted(
            dict.fromkeys(parts[1::2]), key=lambda key: int(key) if key.isdecimal() else 0
        )
        slots += [(component_type, key) for key in keys]
        parts[1::2] = [f"{{{{{slots.index((component_type, key)) + 1}}}}}" for key in parts[1::2]]
        paragraphs.append("".join(parts))

    buttons = get_list(components, "buttons", "buttons")
    template = Template(
        name=name,
        language=language,
        category=category.lower(),
        text="\n\n".join(filter(None, paragraphs)),
        parameters=[describe_field(owner, components[owner], key) for owner, key in slots],
        buttons=[get_text(button, "text") or "" for button in buttons],
    )
    return SendableTemplate(template, slots)


async def fetch_templates(context: Context, *, team_id: UUID) -> list[Any]:
    try:
        async with open_cloud_api(context, team_id=team_id) as cloud_api:
            payloads = await cloud_api.list_approved_templates()
    except WhatsAppError as error:
        raise ApiError(503 if error.is_transient else 409, error.reason, str(error)) from None
    async with context.begin() as transaction:
        await transaction.execute(
            update(whatsapp_accounts)
            .where(whatsapp_accounts.c.team_id == team_id)
            .values(cached_templates=payloads, templates_fetched_at=datetime.now(UTC))
        )
    return payloads


async def list_templates(context: Context, *, team_id: UUID) -> list[SendableTemplate]:
    async with context.connect() as connection:
        account = await find_account(connection, team_id=team_id)
    if account is None:
        return []
    fetched_at = account.templates_fetched_at
    is_fresh = fetched_at is not None and datetime.now(UTC) - fetched_at < CACHE_DURATION
    payloads = (
        account.cached_templates if is_fresh else await fetch_templates(context, team_id=team_id)
    )
    return [template for payload in payloads if (template := parse_template(payload))]
