"""Builds, signs and delivers the stand-in's webhooks."""

import asyncio
import hmac
import json
import time
from collections.abc import Mapping
from contextlib import suppress
from typing import Any

import httpx

from cartera.settings import Settings
from cartera.whatsapp.client import get_ssl_context
from dev.whatsapp.numbers import Number

STATUS_DELAYS_SECONDS = {"sent": 0.2, "failed": 0.2, "delivered": 0.8, "read": 2.0}
TIMEOUT_SECONDS = 30

_status_tasks: set[asyncio.Task[None]] = set()


def build_entry(number: Number, field: str = "messages", **value: Any) -> dict[str, Any]:
    metadata = {
        "display_phone_number": "".join(filter(str.isdigit, number.display_phone)),
        "phone_number_id": number.id,
    }
    change = {
        "field": field,
        "value": {"messaging_product": "whatsapp", "metadata": metadata, **value},
    }
    return {"id": number.business_account_id, "changes": [change]}


def build_request(app_secret: str, *entries: dict[str, Any]) -> dict[str, Any]:
    """Return the `content` and `headers` of a signed webhook."""
    content = json.dumps({"object": "whatsapp_business_account", "entry": entries}).encode()
    signature = hmac.digest(app_secret.encode(), content, "sha256").hex()
    headers = {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}
    return {"content": content, "headers": headers}


async def deliver_webhook(settings: Settings, number: Number, **value: Any) -> None:
    request = build_request(number.app_secret, build_entry(number, **value))
    async with httpx.AsyncClient(
        verify=get_ssl_context(), timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        response = await client.post(f"{settings.public_url}/webhooks/whatsapp", **request)
    response.raise_for_status()


def build_status(
    send: Mapping[str, Any], status: str, error_code: int | None = None
) -> dict[str, Any]:
    """`send` is an accepted request, with its `id`."""
    item = {"id": send["id"], "status": status, "timestamp": str(int(time.time()))}
    if "to" in send:
        item["recipient_id"] = send["to"].removeprefix("+")
    else:
        item["recipient_user_id"] = send["recipient"]
    if "biz_opaque_callback_data" in send:
        item["biz_opaque_callback_data"] = send["biz_opaque_callback_data"]
    if error_code is not None:
        item["errors"] = [{"code": error_code, "title": "The message was not delivered"}]
    return item


def schedule_statuses(
    settings: Settings, number: Number, send: Mapping[str, Any], error_code: int | None
) -> None:
    statuses = ["failed"] if error_code else list(number.statuses)

    async def deliver_statuses() -> None:
        for status in statuses:
            await asyncio.sleep(STATUS_DELAYS_SECONDS[status])
            # The server can stop first.
            with suppress(httpx.HTTPError):
                item = build_status(send, status, error_code)
                await deliver_webhook(settings, number, statuses=[item])

    task = asyncio.create_task(deliver_statuses())
    _status_tasks.add(task)
    task.add_done_callback(_status_tasks.discard)
