from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from cartera import limits
from cartera.attachments import service
from cartera.attachments.multipart import receive_upload
from cartera.attachments.schemas import Attachment
from cartera.attachments.storage import get_attachment_path, reserve_temporary_path
from cartera.auth.dependencies import CurrentMember
from cartera.context import AppContext
from cartera.errors import NotFoundError

router = APIRouter(tags=["attachments"])

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": BINARY_SCHEMA,
        "id": {"type": "string", "format": "uuid", "description": "Makes a retry idempotent."},
    },
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


class AttachmentResponse(FileResponse):
    # Each chunk costs a round trip to a thread.
    chunk_size = limits.MEBIBYTE // 2


@router.post("/attachments", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_attachment(
    request: Request, caller: CurrentMember, context: AppContext
) -> Attachment:
    async with reserve_temporary_path(context.settings) as path:
        upload = await receive_upload(request, path)
        async with context.begin() as transaction:
            return await service.store_attachment(
                transaction,
                context.settings,
                team_id=caller.team_id,
                path=path,
                name=upload.name,
                attachment_id=upload.attachment_id,
            )


@router.get(
    "/attachments/{id}/file",
    response_class=FileResponse,
    responses={200: {"content": {"*/*": {"schema": BINARY_SCHEMA}}}},
)
async def download_attachment(
    id: UUID,  # noqa: A002
    caller: CurrentMember,
    context: AppContext,
) -> FileResponse:
    """Stream the file. A `Range` header selects a part of it."""
    keys = {"team_id": caller.team_id, "attachment_id": id}
    async with context.connect() as connection:
        attachment = await service.find_attachment(connection, **keys)
    path = get_attachment_path(context.settings, **keys)
    if attachment is None or not await aiofiles.os.path.isfile(path):
        raise NotFoundError(f"No attachment file has the id {id}.")

    headers = {
        # Set here, or Starlette would declare every text file to be UTF-8.
        "Content-Type": attachment.mime,
        "Cache-Control": "private, no-store",
        "Content-Security-Policy": "sandbox",
        "ETag": f'"{attachment.sha256}"',
        "X-Content-Type-Options": "nosniff",
    }
    return AttachmentResponse(path, headers=headers, filename=attachment.name)
