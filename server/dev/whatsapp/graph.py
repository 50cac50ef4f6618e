"""The Graph API routes that the server calls."""

import hashlib
import hmac
import time
from collections.abc import Awaitable, Callable
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Form, Header, Request, Response, UploadFile
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from sqlalchemy import func, select

from cartera.chat.models import conversations
from cartera.context import AppContext, Context
from cartera.whatsapp.models import whatsapp_accounts
from cartera.whatsapp.phones import list_phone_variants
from dev.whatsapp import rules
from dev.whatsapp.numbers import Number, find_token_owner, generate_message_id
from dev.whatsapp.rules import GraphError, require
from dev.whatsapp.templates import TEMPLATES
from dev.whatsapp.webhooks import schedule_statuses

WINDOW_SECONDS = 24 * 60 * 60
# Smaller than any limit that the server asks for, so that its paging always runs.
TEMPLATE_PAGE_SIZE = 4


class GraphRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Any]:
        handle: Callable[[Request], Awaitable[Response]] = super().get_route_handler()

        async def handle_with_graph_errors(request: Request) -> Response:
            try:
                return await handle(request)
            except GraphError as error:
                body = {"code": error.code, "message": str(error), "type": "OAuthException"}
                return JSONResponse({"error": body}, error.http_status)

        return handle_with_graph_errors


router = APIRouter(route_class=GraphRoute)


async def authenticate(authorization: Annotated[str, Header()] = "") -> Number:
    number = find_token_owner(authorization.removeprefix("Bearer "))
    if number is None:
        raise GraphError(190, "Invalid OAuth access token")
    return number


TokenOwner = Annotated[Number, Depends(authenticate)]


def raise_planned_failure(number: Number, operation: str) -> None:
    if failure := number.take_failure(operation):
        raise GraphError(failure.code, "Planned failure")


async def is_window_open(context: Context, number: Number, address: str) -> bool:
    addresses = list_phone_variants(address)
    times = [number.last_incoming_times.get(item) for item in addresses]
    if not any(times):
        # Seeded conversations, and those from before a restart, exist only in the database.
        async with context.connect() as connection:
            stored_time = await connection.scalar(
                select(func.max(conversations.c.last_incoming_at)).where(
                    conversations.c.team_id == whatsapp_accounts.c.team_id,
                    whatsapp_accounts.c.phone_number_id == number.id,
                    (conversations.c.wa_phone == address) | (conversations.c.wa_user_id == address),
                )
            )
        times = [stored_time and stored_time.timestamp()]
    return any(item and time.time() - item < WINDOW_SECONDS for item in times)


async def find_delivery_error(context: Context, number: Number, body: dict[str, Any]) -> int | None:
    if body["type"] == "template":
        return None
    if not await is_window_open(context, number, body.get("to") or body["recipient"]):
        return 131047
    media = number.media.get(body[body["type"]].get("id"))
    return 131053 if media and not rules.is_media_valid(media) else None


@router.post("/{number_id}/messages")
async def send_message(
    number_id: str, body: dict[str, Any], number: TokenOwner, context: AppContext
) -> Response:
    require(number_id == number.id, "Unsupported post request")
    if body.get("status") == "read":
        number.read_message_ids.append(body["message_id"])
        return JSONResponse({"success": True})
    rules.check_send(number, body)
    failure = number.take_failure("send")
    if failure and failure.mode == "response":
        raise GraphError(failure.code, "Planned failure")

    send = {"id": generate_message_id(), **body}
    error_code = await find_delivery_error(context, number, body)
    if failure and failure.mode == "status":
        error_code = failure.code
    number.accepted_requests.append(send)
    schedule_statuses(context.settings, number, send, error_code)
    await number.wait_for_gate("send")
    if failure and failure.mode == "gateway":
        return Response(status_code=502)
    if "to" in body:
        contact = {"input": body["to"], "wa_id": body["to"].removeprefix("+")}
    else:
        contact = {"input": body["recipient"], "user_id": body["recipient"]}
    return JSONResponse({"contacts": [contact], "messages": [{"id": send["id"]}]})


@router.post("/{number_id}/media")
async def upload_media(
    number_id: str, messaging_product: Annotated[str, Form()], file: UploadFile, number: TokenOwner
) -> dict[str, str]:
    require((number_id, messaging_product) == (number.id, "whatsapp"), "Unsupported post request")
    raise_planned_failure(number, "upload")
    content, mime = await file.read(), file.content_type or ""
    rules.check_upload(content, mime)
    media_id = number.add_media(content, mime)
    await number.wait_for_gate("upload")
    return {"id": media_id}


@router.get("/{account_id}/phone_numbers")
async def list_phone_numbers(account_id: str, number: TokenOwner) -> dict[str, Any]:
    require(account_id == number.business_account_id, "Unsupported get request")
    return {"data": [{"id": number.id, "display_phone_number": number.display_phone}]}


@router.post("/{account_id}/subscribed_apps")
async def subscribe_app(
    account_id: str,
    number: TokenOwner,
    authorization: Annotated[str, Header()],
    appsecret_proof: str | None = None,
) -> dict[str, bool]:
    require(account_id == number.business_account_id, "Unsupported post request")
    token = authorization.removeprefix("Bearer ")
    expected_proof = hmac.digest(number.app_secret.encode(), token.encode(), "sha256").hex()
    require(appsecret_proof in (None, expected_proof), "Invalid appsecret_proof")
    number.is_subscribed = True
    return {"success": True}


@router.get("/{account_id}/message_templates")
async def list_templates(
    account_id: str, request: Request, number: TokenOwner, status: str = "", after: int = 0
) -> dict[str, Any]:
    require(account_id == number.business_account_id, "Unsupported get request")
    available = TEMPLATES if number.has_templates else []
    templates = [item for item in available if status.upper() in ("", item["status"])]
    end = after + TEMPLATE_PAGE_SIZE
    paging: dict[str, Any] = {"cursors": {"after": str(end)}}
    if end < len(templates):
        paging["next"] = str(request.url.include_query_params(after=end))
    return {"data": templates[after:end], "paging": paging}


@router.get("/{media_id}/content")
async def download_media(media_id: str, number: TokenOwner) -> Response:
    require(media_id in number.media, "Unsupported get request")
    return Response(number.media[media_id].content, media_type=number.media[media_id].mime)


@router.get("/{media_id}")
async def resolve_media(media_id: str, request: Request, number: TokenOwner) -> dict[str, Any]:
    raise_planned_failure(number, "download")
    require(media_id in number.media, "Unsupported get request")
    media = number.media[media_id]
    return {
        "id": media_id,
        "url": f"{request.url}/content",
        "mime_type": media.mime,
        "sha256": hashlib.sha256(media.content).hexdigest(),
        "file_size": len(media.content),
    }
