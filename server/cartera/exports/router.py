from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import StreamingResponse

from cartera.auth.dependencies import CurrentMember, CurrentOwner
from cartera.context import AppContext
from cartera.exports.archive import stream_archive
from cartera.exports.month import build_month_csv
from cartera.exports.schemas import CsvOptions, MonthOptions

router = APIRouter(tags=["exports"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


class CsvResponse(Response):
    media_type = "text/csv"


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }


@router.get("/exports/team", response_class=ZipResponse)
async def export_team(
    caller: CurrentOwner, context: AppContext, options: Annotated[CsvOptions, Query()]
) -> ZipResponse:
    """Stream a ZIP archive with one CSV file for each type, the messages and every file."""
    chunks = stream_archive(context, team_id=caller.team_id, options=options)
    return ZipResponse(chunks, headers=build_download_headers("cartera-export.zip"))


@router.get("/exports/transactions", response_class=CsvResponse)
async def export_transactions(
    caller: CurrentMember, context: AppContext, options: Annotated[MonthOptions, Query()]
) -> CsvResponse:
    """Return the transactions dated in `month`, oldest first."""
    async with context.connect() as connection:
        content = await build_month_csv(connection, team_id=caller.team_id, options=options)
    return CsvResponse(content, headers=build_download_headers(f"transactions-{options.month}.csv"))
