import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import APIRouter, File

from cartera import limits
from cartera.auth.dependencies import CurrentMember
from cartera.body_limits import PayloadTooLargeError
from cartera.context import AppContext
from cartera.imports.schemas import ImportRequest, ImportResult
from cartera.imports.service import import_file, parse_file

router = APIRouter(tags=["imports"])

# Parsing holds the interpreter lock and the whole file, so more threads would only cost memory.
PARSER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="import")


@router.post("/imports/clients")
async def import_clients(
    caller: CurrentMember, context: AppContext, body: Annotated[ImportRequest, File()]
) -> ImportResult:
    """Import clients and contacts from CSV, XLSX or vCard, in one transaction."""
    content = await body.file.read()
    if len(content) > limits.IMPORT_MAX_BYTES:
        raise PayloadTooLargeError(limits.IMPORT_MAX_BYTES)
    file = await asyncio.get_running_loop().run_in_executor(
        PARSER_EXECUTOR, parse_file, content, body
    )
    async with context.begin() as transaction:
        return await import_file(transaction, team_id=caller.team_id, file=file, options=body)
