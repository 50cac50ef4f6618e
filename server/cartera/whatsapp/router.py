from typing import Annotated

from fastapi import APIRouter, Header, Query, Request, Response
from fastapi.responses import PlainTextResponse

from cartera.auth.dependencies import CurrentMember, CurrentOwner
from cartera.chat.queues import resume_downloads
from cartera.context import AppContext
from cartera.errors import ForbiddenError
from cartera.whatsapp import service, templates, webhooks
from cartera.whatsapp.schemas import ConnectionRequest, TemplateList, WhatsAppConnection

router = APIRouter(tags=["whatsapp"])


@router.post(service.WEBHOOK_PATH, response_class=Response)
async def receive_whatsapp_webhook(
    request: Request,
    context: AppContext,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> None:
    """Store the messages and statuses of every change whose team's app secret signed the body."""
    await webhooks.receive_webhook(context, body=await request.body(), signature=signature)


@router.get(service.WEBHOOK_PATH, response_class=PlainTextResponse)
async def verify_whatsapp_webhook(
    context: AppContext,
    mode: Annotated[str, Query(alias="hub.mode")],
    verify_token: Annotated[str, Query(alias="hub.verify_token")],
    challenge: Annotated[str, Query(alias="hub.challenge")],
) -> PlainTextResponse:
    """Answer WhatsApp's handshake with the bare challenge."""
    async with context.begin() as transaction:
        if mode != "subscribe" or not await service.confirm_webhook(
            transaction, verify_token=verify_token
        ):
            raise ForbiddenError("hub.mode or hub.verify_token is invalid.")
    return PlainTextResponse(challenge, headers={"X-Content-Type-Options": "nosniff"})


@router.get("/team/whatsapp")
async def get_whatsapp_connection(caller: CurrentOwner, context: AppContext) -> WhatsAppConnection:
    async with context.connect() as connection:
        return await service.get_connection(connection, context.settings, team_id=caller.team_id)


@router.put("/team/whatsapp")
async def connect_whatsapp(
    body: ConnectionRequest, caller: CurrentOwner, context: AppContext
) -> WhatsAppConnection:
    """Connect a number, or replace its credentials.

    Errors: 422 `whatsapp_rejected` with the field at fault, 409 `phone_number_taken`, and 503
    `whatsapp_unavailable`.
    """
    settings, team_id = context.settings, caller.team_id
    phone = await service.verify_credentials(settings, body)
    async with context.begin() as transaction:
        await service.connect_number(transaction, settings, body, team_id=team_id, phone=phone)
        await resume_downloads(transaction, team_id=team_id)
        return await service.get_connection(transaction.connection, settings, team_id=team_id)


@router.delete("/team/whatsapp", status_code=204)
async def disconnect_whatsapp(caller: CurrentOwner, context: AppContext) -> None:
    """Erase the credentials. Conversations stay."""
    async with context.begin() as transaction:
        await service.disconnect_number(transaction, team_id=caller.team_id)


@router.get("/team/whatsapp/templates")
async def list_whatsapp_templates(caller: CurrentMember, context: AppContext) -> TemplateList:
    """List the approved templates whose parameters are all text. Empty without a number."""
    items = await templates.list_templates(context, team_id=caller.team_id)
    return TemplateList(items=[item.template for item in items])
