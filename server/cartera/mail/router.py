import re
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from cartera.auth.dependencies import CurrentMember
from cartera.context import AppContext
from cartera.errors import NotFoundError
from cartera.mail.composition import compose_invite_page
from cartera.schemas import ApiModel
from cartera.teams.service import INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH

router = APIRouter(tags=["mail"])

INVITE_CODE_PATTERN = re.compile(f"[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}")
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Robots-Tag": "noindex",
}


class MailStatus(ApiModel):
    is_configured: bool


@router.get("/mail/status")
async def get_mail_status(caller: CurrentMember, context: AppContext) -> MailStatus:
    return MailStatus(is_configured=context.settings.smtp_url is not None)


@router.get("/join/{code}", response_class=HTMLResponse)
async def get_invite_page(
    code: str, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    """The page behind an invite link. It reads no team, so it cannot be used to test codes."""
    invite_code = code.upper()
    if not INVITE_CODE_PATTERN.fullmatch(invite_code):
        raise NotFoundError("code does not have the form of an invite code.")
    locales = [item.partition(";")[0].strip() for item in accept_language.split(",")]
    return HTMLResponse(compose_invite_page(invite_code, locales=locales), headers=PAGE_HEADERS)
