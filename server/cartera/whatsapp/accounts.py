"""Reads a team's WhatsApp account, and keeps the status that its members see."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from cartera.context import Context, Transaction
from cartera.errors import ApiError
from cartera.sync.revisions import lock_team, take_revisions
from cartera.teams.models import teams
from cartera.whatsapp.client import CloudApi
from cartera.whatsapp.credentials import decrypt_credentials
from cartera.whatsapp.errors import WhatsAppError
from cartera.whatsapp.models import whatsapp_accounts


async def find_account(connection: AsyncConnection, *, team_id: UUID) -> Row[Any] | None:
    statement = select(whatsapp_accounts).where(whatsapp_accounts.c.team_id == team_id)
    return (await connection.execute(statement)).one_or_none()


async def update_team(transaction: Transaction, *, team_id: UUID, **values: str | None) -> None:
    revision = await take_revisions(transaction, team_id=team_id)
    await transaction.execute(
        update(teams).where(teams.c.id == team_id).values(**values, revision=revision)
    )


async def require_connection(connection: AsyncConnection, *, team_id: UUID) -> None:
    status = await connection.scalar(select(teams.c.whatsapp_status).where(teams.c.id == team_id))
    if status == "revoked":
        raise ApiError(409, "token_revoked", "WhatsApp no longer accepts the team's accessToken.")
    if status != "connected":
        raise ApiError(409, "whatsapp_not_connected", "The team has no WhatsApp number.")


async def mark_revoked(context: Context, account: Row[*tuple[Any, ...]]) -> None:
    """Mark the team as revoked, unless its owner has replaced the credentials of `account`."""
    async with context.begin() as transaction:
        await lock_team(transaction, team_id=account.team_id)
        current = await find_account(transaction.connection, team_id=account.team_id)
        if current and current.encrypted_credentials == account.encrypted_credentials:
            await update_team(transaction, team_id=account.team_id, whatsapp_status="revoked")


@asynccontextmanager
async def open_cloud_api(context: Context, *, team_id: UUID) -> AsyncIterator[CloudApi]:
    """Yield the team's client. A `token_revoked` error in the block marks the team as revoked."""
    async with context.connect() as connection:
        account = await find_account(connection, team_id=team_id)
    if account is None:
        raise WhatsAppError("whatsapp_not_connected", "The team has no WhatsApp number.")
    try:
        credentials = decrypt_credentials(context.settings, account.encrypted_credentials)
        if credentials is None:
            raise WhatsAppError("token_revoked", "SECRET_KEY cannot decrypt the credentials.")
        async with CloudApi(
            context.settings.whatsapp_api_url,
            credentials,
            phone_number_id=account.phone_number_id,
            business_account_id=account.business_account_id,
        ) as cloud_api:
            yield cloud_api
    except WhatsAppError as error:
        if error.reason == "token_revoked":
            await mark_revoked(context, account)
        raise
