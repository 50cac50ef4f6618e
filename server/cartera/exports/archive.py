"""Streams the team archive. Memory holds one batch of rows and the list of files."""

import logging
import re
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import partial
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED

from anyio import from_thread
from sqlalchemy import Connection, Result, Row, select, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncResult
from starlette.concurrency import iterate_in_threadpool
from zipstream import ZipStream

from cartera.attachments.storage import get_attachment_path
from cartera.context import Context
from cartera.exports.csv_writer import CsvWriter, Rows
from cartera.exports.schemas import CsvOptions
from cartera.exports.statements import SELECT_ATTACHMENTS, STATEMENTS_BY_FILE_NAME
from cartera.teams.models import teams

logger = logging.getLogger(__name__)

FORMAT_VERSION = 1
BATCH_ROW_COUNT = 1_000
FILE_STEM_MAX_BYTES = 120
# What Windows refuses in a file name, which includes the path separators.
RESERVED_CHARACTERS = re.compile(r'[<>:"/\\|?*\x00-\x1f]')


@asynccontextmanager
async def open_snapshot(context: Context) -> AsyncIterator[AsyncConnection]:
    """Yield a connection outside the pool, since the receiver's speed sets how long it is held."""
    async with context.engine.connect() as connection:
        await connection.execution_options(isolation_level="REPEATABLE READ")
        await connection.run_sync(Connection.detach)
        await connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = '2min'"))
        yield connection


def fetch_batches(result: AsyncResult[Any]) -> Iterator[Rows]:
    """Read `result` from a worker thread, where formatting and compression run."""
    return iter(partial(from_thread.run, result.fetchmany, BATCH_ROW_COUNT), [])


def build_archive_path(attachment: Row[Any]) -> str:
    name = PurePosixPath(RESERVED_CHARACTERS.sub("_", attachment.name).strip(". ") or "file")
    stem = name.stem.encode()[:FILE_STEM_MAX_BYTES].decode(errors="ignore")
    return f"files/{attachment.id}/{stem}{name.suffix[:20]}"


def generate_files(
    archive: ZipStream,
    context: Context,
    *,
    team_id: UUID,
    attachments: Result[Any],
    options: CsvOptions,
) -> Iterator[bytes]:
    """Yield every stored file, then the list that gives each attachment's path in the archive."""
    rows: list[Sequence[Any]] = []
    for attachment in attachments:
        path = get_attachment_path(context.settings, team_id=team_id, attachment_id=attachment.id)
        if not path.is_file():
            logger.error("Attachment %s has no file at %s", attachment.id, path)
            rows.append((*attachment, None))
            continue
        archive_path = build_archive_path(attachment)
        rows.append((*attachment, archive_path))
        # Documents and media are compressed already. Unlike ZIP_STORED, a deflate stream marks
        # its own end, which readers that do not seek require.
        archive.add_path(path, archive_path, compress_type=ZIP_DEFLATED, compress_level=0)
        yield from archive.all_files()
    writer = CsvWriter([*attachments.keys(), "path"], options)
    archive.add(writer.generate_chunks([rows]), "attachments.csv")
    yield from archive.finalize()


async def stream_archive(
    context: Context, *, team_id: UUID, options: CsvOptions
) -> AsyncIterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED)
    parameters = {"team_id": team_id}

    async with open_snapshot(context) as connection:
        team_name = await connection.scalar(select(teams.c.name).where(teams.c.id == team_id))
        summary = {
            "name": team_name,
            "exportedAt": datetime.now(UTC),
            "timeZone": options.time_zone,
            "formatVersion": FORMAT_VERSION,
        }
        writer = CsvWriter(list(summary), options)
        archive.add(writer.generate_chunks([[list(summary.values())]]), "team.csv")

        for file_name, statement in STATEMENTS_BY_FILE_NAME.items():
            result = await connection.stream(statement, parameters)
            try:
                writer = CsvWriter(list(result.keys()), options)
                archive.add(writer.generate_chunks(fetch_batches(result)), file_name)
                async for chunk in iterate_in_threadpool(archive.all_files()):
                    yield chunk
            finally:
                # The result's own context manager ignores the GeneratorExit of a lost receiver.
                await result.close()
        attachments = await connection.execute(SELECT_ATTACHMENTS, parameters)

    chunks = generate_files(
        archive, context, team_id=team_id, attachments=attachments, options=options
    )
    async for chunk in iterate_in_threadpool(chunks):
        yield chunk
