"""Route dependencies. A route that declares neither CurrentMember nor CurrentOwner is public."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cartera.auth.sessions import Caller, authenticate_token
from cartera.context import get_context
from cartera.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def reject_foreign_team_id(request: Request, caller: Caller) -> None:
    if not request.headers.get("content-type", "").startswith("application/json"):
        return
    try:
        body = await request.json()
    except (ValueError, RecursionError):
        # A route that takes a body has already refused malformed JSON. Any other ignores it.
        return
    team_id = body.get("teamId") if isinstance(body, dict) else None
    if team_id is not None and str(team_id).lower() != str(caller.team_id):
        raise ForbiddenError("teamId differs from the session's team.")


async def require_member(request: Request, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError("session_expired", "The Authorization header has no bearer token.")
    caller = await authenticate_token(await get_context(request), credentials.credentials)
    await reject_foreign_team_id(request, caller)
    return caller


CurrentMember = Annotated[Caller, Depends(require_member)]


async def require_owner(caller: CurrentMember) -> Caller:
    if caller.role != "owner":
        raise ForbiddenError("This route requires the role owner.")
    return caller


CurrentOwner = Annotated[Caller, Depends(require_owner)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
