"""The page and the routes with which a developer or a test drives the stand-in."""

from pathlib import Path
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Depends
from fastapi import Path as PathParameter
from fastapi.responses import FileResponse
from sqlalchemy import select

from cartera.context import AppContext
from cartera.schemas import ApiModel
from cartera.teams.models import teams
from cartera.whatsapp.models import whatsapp_accounts
from dev.whatsapp import numbers
from dev.whatsapp.customers import CustomerMessage, receive_customer_message
from dev.whatsapp.webhooks import deliver_webhook

router = APIRouter()

PAGE_PATH = Path(__file__).with_name("page.html")


class NumberOptions(ApiModel):
    statuses: list[Literal["sent", "delivered", "read"]] = ["sent", "delivered", "read"]  # noqa: RUF012
    has_templates: bool = True


async def get_addressed_number(
    number_id: Annotated[str, PathParameter(pattern=f"^{numbers.NUMBER_ID_PATTERN}$")],
) -> numbers.Number:
    return numbers.get_number(number_id)


AddressedNumber = Annotated[numbers.Number, Depends(get_addressed_number)]


@router.get("/")
async def get_page() -> FileResponse:
    return FileResponse(PAGE_PATH)


@router.get("/numbers")
async def list_connected_numbers(context: AppContext) -> list[dict[str, str]]:
    async with context.connect() as connection:
        result = await connection.execute(
            select(whatsapp_accounts.c.phone_number_id.label("id"), teams.c.name)
            .join_from(whatsapp_accounts, teams)
            .order_by(teams.c.created_at)
        )
    return [row._asdict() for row in result]


@router.post("/numbers", status_code=201)
async def create_number(options: NumberOptions) -> dict[str, str]:
    """Return the credentials of a number that no team has."""
    number = numbers.create_number()
    number.statuses, number.has_templates = list(options.statuses), options.has_templates
    return number.get_credentials()


@router.post("/numbers/{number_id}/incoming", status_code=201)
async def send_as_customer(
    message: CustomerMessage, number: AddressedNumber, context: AppContext
) -> dict[str, str]:
    """Answer once the server has acknowledged the webhook."""
    value = receive_customer_message(number, message)
    await deliver_webhook(context.settings, number, **value)
    return {"waMessageId": value["messages"][0]["id"]}


@router.get("/numbers/{number_id}/outgoing")
async def list_accepted_requests(number: AddressedNumber) -> list[dict[str, Any]]:
    return number.accepted_requests


@router.post("/numbers/{number_id}/failures", status_code=204)
async def plan_failure(failure: numbers.Failure, number: AddressedNumber) -> None:
    number.failures.append(failure)


@router.post("/numbers/{number_id}/revocations")
async def revoke_token(number: AddressedNumber) -> dict[str, str]:
    """Return credentials with the token that replaces the revoked one."""
    number.revoke_token()
    return number.get_credentials()
