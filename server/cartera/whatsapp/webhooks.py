"""Routes each change of a webhook to its team, and stores it before the acknowledgement."""

import hmac
import json
from collections import defaultdict
from contextlib import suppress
from typing import Any

from sqlalchemy import Row, Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from cartera.chat.incoming import store_message_event
from cartera.chat.statuses import apply_status_event
from cartera.context import Context
from cartera.errors import ApiError, ForbiddenError
from cartera.sync.revisions import TeamDeletedError, lock_team
from cartera.whatsapp.accounts import mark_revoked
from cartera.whatsapp.credentials import decrypt_credentials
from cartera.whatsapp.events import (
    MessageEvent,
    StatusEvent,
    list_message_events,
    list_status_events,
)
from cartera.whatsapp.models import whatsapp_accounts as accounts
from cartera.whatsapp.payloads import get_id, get_list, get_value
from cartera.whatsapp.service import confirm_webhook

EVENTS_PER_TRANSACTION = 20
SELECT_ACCOUNTS = select(
    accounts.c.team_id,
    accounts.c.phone_number_id,
    accounts.c.encrypted_credentials,
    accounts.c.verify_token,
    accounts.c.webhook_verified_at,
).where(accounts.c.phone_number_id == any_(bindparam("ids", type_=ARRAY(Text))))


def group_changes_by_number(body: bytes) -> dict[str, list[Any]]:
    try:
        # Unlike orjson, json accepts a lone surrogate, which would otherwise cost the whole batch.
        payload = json.loads(body)
    except (ValueError, RecursionError):
        raise ApiError(400, "bad_request", "The body is not JSON.") from None
    values_by_number = defaultdict(list)
    for entry in get_list(payload, "entry"):
        for change in get_list(entry, "changes"):
            value = get_value(change, "value")
            if phone_number_id := get_id(value, "metadata", "phone_number_id"):
                values_by_number[phone_number_id].append(value)
    return values_by_number


def is_signature_valid(body: bytes, signature: str, app_secret: str) -> bool:
    expected = "sha256=" + hmac.digest(app_secret.encode(), body, "sha256").hex()
    return hmac.compare_digest(expected.encode(), signature.encode())


async def store_changes(
    context: Context, account: Row[*tuple[Any, ...]], values: list[Any]
) -> None:
    """Commit in batches, so that a large webhook does not keep the team's other writers waiting.

    After a failure WhatsApp repeats the webhook, and the events that were stored change nothing.
    """
    team_id = account.team_id
    if account.webhook_verified_at is None:
        async with context.begin() as transaction:
            await confirm_webhook(transaction, verify_token=account.verify_token)
    events: list[MessageEvent | StatusEvent] = []
    for value in values:
        events += [*list_message_events(value), *list_status_events(value)]
    for start in range(0, len(events), EVENTS_PER_TRANSACTION):
        async with context.begin() as transaction:
            await lock_team(transaction, team_id=team_id)
            for event in events[start : start + EVENTS_PER_TRANSACTION]:
                if isinstance(event, MessageEvent):
                    await store_message_event(transaction, event, team_id=team_id)
                else:
                    await apply_status_event(transaction, event, team_id=team_id)


async def receive_webhook(context: Context, *, body: bytes, signature: str) -> None:
    """Commit each team on its own, since a transaction that locks two teams can deadlock."""
    values_by_number = group_changes_by_number(body)
    async with context.connect() as connection:
        result = await connection.execute(SELECT_ACCOUNTS, {"ids": list(values_by_number)})
    known_accounts = result.all()

    is_any_verified = False
    for account in known_accounts:
        credentials = decrypt_credentials(context.settings, account.encrypted_credentials)
        with suppress(TeamDeletedError):
            if credentials is None:
                await mark_revoked(context, account)
            elif is_signature_valid(body, signature, credentials.app_secret):
                is_any_verified = True
                await store_changes(context, account, values_by_number[account.phone_number_id])
    if known_accounts and not is_any_verified:
        raise ForbiddenError("X-Hub-Signature-256 does not match the team's appSecret.")
