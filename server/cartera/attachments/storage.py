"""Where attachments live on disk: `<STORAGE_DIRECTORY>/<teamId>/<id>`."""

import asyncio
import errno
import logging
import os
import shutil
import time
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from cartera.errors import ApiError
from cartera.settings import Settings

logger = logging.getLogger(__name__)

TEMPORARY_DIRECTORY_NAME = "temporary"


class StorageFullError(ApiError):
    def __init__(self) -> None:
        super().__init__(507, "storage_full", "STORAGE_DIRECTORY has no space left for the file.")


def get_attachment_path(settings: Settings, *, team_id: UUID, attachment_id: UUID) -> Path:
    return settings.storage_directory / str(team_id) / str(attachment_id)


@asynccontextmanager
async def reserve_temporary_path(settings: Settings) -> AsyncIterator[Path]:
    """Yield an unused path on the storage volume, and delete what is left there afterwards.

    A full disk inside the block raises StorageFullError.
    """
    path = settings.storage_directory / TEMPORARY_DIRECTORY_NAME / str(uuid4())
    try:
        await asyncio.to_thread(path.parent.mkdir, parents=True, exist_ok=True)
        yield path
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("STORAGE_DIRECTORY %s is full", settings.storage_directory)
        raise StorageFullError from error
    finally:
        await asyncio.to_thread(path.unlink, missing_ok=True)


def flush_file(path: Path) -> None:
    """Write `path` through to the disk, since the phone may delete its copy after the response."""
    with path.open("r+b") as file:
        os.fsync(file.fileno())


def move_file(source: Path, destination: Path) -> None:
    destination.parent.mkdir(parents=True, exist_ok=True)
    source.replace(destination)
    # A rename survives a power failure only once its directory is flushed.
    descriptor = os.open(destination.parent, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def delete_files(
    settings: Settings, *, team_id: UUID, attachment_ids: Iterable[UUID]
) -> None:
    for attachment_id in attachment_ids:
        path = get_attachment_path(settings, team_id=team_id, attachment_id=attachment_id)
        await asyncio.to_thread(path.unlink, missing_ok=True)


async def delete_team_files(settings: Settings, *, team_id: UUID) -> None:
    """Call it after the team's deletion commits. Repeating it is harmless."""
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, settings.storage_directory / str(team_id))


def delete_stale_temporary_files(settings: Settings, *, max_age: timedelta) -> None:
    """Delete the partial files that a killed process left behind."""
    oldest_timestamp = time.time() - max_age.total_seconds()
    for path in (settings.storage_directory / TEMPORARY_DIRECTORY_NAME).glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < oldest_timestamp:
                path.unlink()
