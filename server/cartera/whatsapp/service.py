"""Connects and disconnects a team's number."""

import re
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.context import Transaction
from cartera.errors import ApiError
from cartera.settings import Settings
from cartera.teams.models import teams
from cartera.whatsapp.accounts import update_team
from cartera.whatsapp.client import CloudApi
from cartera.whatsapp.credentials import Credentials, encrypt_credentials
from cartera.whatsapp.errors import WhatsAppError
from cartera.whatsapp.models import whatsapp_accounts as accounts
from cartera.whatsapp.payloads import get_text
from cartera.whatsapp.schemas import ConnectionRequest, WhatsAppConnection

WEBHOOK_PATH = "/webhooks/whatsapp"


class CredentialsRejectedError(ApiError):
    def __init__(self, field: str, cause: str) -> None:
        message = f"WhatsApp rejected {field}. {cause}"
        super().__init__(422, "whatsapp_rejected", message, fields={field: "invalid"})


@contextmanager
def attribute_rejection_to(field: str) -> Iterator[None]:
    try:
        yield
    except WhatsAppError as error:
        if error.is_transient:
            raise ApiError(503, "whatsapp_unavailable", str(error)) from None
        rejected_field = "accessToken" if error.reason == "token_revoked" else field
        raise CredentialsRejectedError(rejected_field, str(error)) from None


async def verify_credentials(settings: Settings, request: ConnectionRequest) -> str:
    """Check that the token owns the number, subscribe its app, and return the number as E.164."""
    async with CloudApi(
        settings.whatsapp_api_url,
        Credentials(request.access_token, request.app_secret),
        phone_number_id=request.phone_number_id,
        business_account_id=request.business_account_id,
    ) as cloud_api:
        with attribute_rejection_to("businessAccountId"):
            numbers = await cloud_api.list_phone_numbers()
        phones_by_id = {
            get_text(item, "id"): get_text(item, "display_phone_number") for item in numbers
        }
        if request.phone_number_id not in phones_by_id:
            raise CredentialsRejectedError("phoneNumberId", "The account has no such number.")
        with attribute_rejection_to("appSecret"):
            await cloud_api.subscribe_app()
    return "+" + re.sub(r"\D", "", phones_by_id[request.phone_number_id] or "")


async def connect_number(
    transaction: Transaction,
    settings: Settings,
    request: ConnectionRequest,
    *,
    team_id: UUID,
    phone: str,
) -> None:
    """Store verified credentials. The verify token survives, so the webhook stays configured."""
    await update_team(
        transaction, team_id=team_id, whatsapp_status="connected", whatsapp_phone=phone
    )
    credentials = Credentials(request.access_token, request.app_secret)
    values = {
        "phone_number_id": request.phone_number_id,
        "business_account_id": request.business_account_id,
        "encrypted_credentials": encrypt_credentials(settings, credentials),
        "templates_fetched_at": None,
    }
    try:
        await transaction.execute(
            insert(accounts)
            .values(team_id=team_id, verify_token=secrets.token_hex(16), **values)
            .on_conflict_do_update(index_elements=[accounts.c.team_id], set_=values)
        )
    except IntegrityError:
        raise ApiError(
            409,
            "phone_number_taken",
            "Another team has connected this phoneNumberId.",
            fields={"phoneNumberId": "taken"},
        ) from None


async def disconnect_number(transaction: Transaction, *, team_id: UUID) -> None:
    await update_team(
        transaction, team_id=team_id, whatsapp_status="disconnected", whatsapp_phone=None
    )
    await transaction.execute(delete(accounts).where(accounts.c.team_id == team_id))


async def get_connection(
    connection: AsyncConnection, settings: Settings, *, team_id: UUID
) -> WhatsAppConnection:
    result = await connection.execute(
        select(
            teams.c.whatsapp_status.label("status"),
            teams.c.whatsapp_phone.label("phone"),
            accounts.c.phone_number_id,
            accounts.c.business_account_id,
            accounts.c.verify_token,
            accounts.c.webhook_verified_at,
        )
        .select_from(teams.outerjoin(accounts))
        .where(teams.c.id == team_id)
    )
    webhook_url = settings.public_url.rstrip("/") + WEBHOOK_PATH
    return WhatsAppConnection(webhook_url=webhook_url, **result.one()._asdict())


async def confirm_webhook(transaction: Transaction, *, verify_token: str) -> bool:
    """Record that WhatsApp reaches the webhook. Return whether a team has `verify_token`."""
    team_id = await transaction.scalar(
        update(accounts)
        .where(accounts.c.verify_token == verify_token)
        .values(webhook_verified_at=func.coalesce(accounts.c.webhook_verified_at, func.now()))
        .returning(accounts.c.team_id)
    )
    return team_id is not None
