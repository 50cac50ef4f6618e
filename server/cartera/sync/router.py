import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, WebSocket
from isal import igzip

from cartera import limits
from cartera.auth.dependencies import CurrentMember
from cartera.context import AppContext
from cartera.sync import service
from cartera.sync.schemas import SyncPage
from cartera.sync.updates import serve_updates

router = APIRouter(tags=["sync"])

MIN_COMPRESSED_BYTES = 1024
# With zlib instead of ISA-L, compression would be the API's largest share of a page's time.
GZIP_LEVEL = 1


async def create_compressed_response(request: Request, body: bytes) -> Response:
    """Compress here, since GZipMiddleware would also compress files and their byte ranges."""
    headers = {"Vary": "Accept-Encoding"}
    if len(body) >= MIN_COMPRESSED_BYTES and "gzip" in request.headers.get("accept-encoding", ""):
        body = await asyncio.to_thread(igzip.compress, body, GZIP_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type="application/json")


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    request: Request,
    caller: CurrentMember,
    context: AppContext,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=limits.SYNC_PAGE_MAX)] = limits.SYNC_PAGE_MAX,
) -> Response:
    """Return the team's changes after the cursor `since`, in commit order."""
    cursor = service.parse_cursor(since) if since else None
    async with context.connect() as connection:
        body = await service.read_page(
            connection, team_id=caller.team_id, since=cursor, limit=limit
        )
    return await create_compressed_response(request, body)


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, context: AppContext) -> None:
    await serve_updates(websocket, context)
