"""Reads an upload straight to the storage volume.

FastAPI's `UploadFile` would first spool the body to the system's temporary directory, which can be
in memory, and would do so before the route's authentication runs.
"""

import asyncio
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from fastapi import Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from cartera import limits
from cartera.body_limits import PayloadTooLargeError
from cartera.errors import ApiError, ValidationFailedError

WRITE_BATCH_BYTES = limits.MEBIBYTE
TEXT_MAX_BYTES = 4096


@dataclass(frozen=True)
class Upload:
    name: str
    attachment_id: UUID | None


class UploadReader:
    """Writes the part `file` to `output`, keeps the part `id`, and skips any other."""

    def __init__(self, output: BinaryIO, boundary: bytes) -> None:
        self.output = output
        self.header_line = b""
        self.part_name = b""
        self.file_name: bytes | None = None
        self.id_text = b""
        self.is_complete = False
        self.parser = MultipartParser(
            boundary,
            {
                "on_part_begin": self.begin_part,
                "on_header_field": self.extend_header,
                "on_header_value": self.extend_header,
                "on_header_end": self.end_header,
                "on_part_data": self.extend_part,
                "on_end": self.end_body,
            },
        )

    def begin_part(self) -> None:
        self.part_name = b""

    def extend_header(self, data: bytes, start: int, end: int) -> None:
        self.header_line = (self.header_line + data[start:end])[:TEXT_MAX_BYTES]

    def end_header(self) -> None:
        line, self.header_line = self.header_line, b""
        if not line.lower().startswith(b"content-disposition"):
            return
        _, options = parse_options_header(line)
        self.part_name = options.get(b"name", b"")
        if self.part_name != b"file":
            return
        if self.file_name is not None:
            raise ValidationFailedError("file: expected one part.", {"file": "invalid"})
        self.file_name = options.get(b"filename", b"")

    def extend_part(self, data: bytes, start: int, end: int) -> None:
        if self.part_name == b"id":
            self.id_text = (self.id_text + data[start:end])[:TEXT_MAX_BYTES]
        elif self.part_name == b"file":
            if self.output.tell() + end - start > limits.ATTACHMENT_MAX_BYTES:
                raise PayloadTooLargeError(limits.ATTACHMENT_MAX_BYTES)
            self.output.write(memoryview(data)[start:end])

    def end_body(self) -> None:
        self.is_complete = True

    def get_upload(self) -> Upload:
        if not self.is_complete:
            raise ValidationFailedError("The body ends before its closing multipart boundary.")
        if self.file_name is None:
            raise ValidationFailedError("file: the part is required.", {"file": "required"})
        try:
            attachment_id = UUID(self.id_text.decode()) if self.id_text else None
        except ValueError:
            raise ValidationFailedError("id: expected a UUID.", {"id": "invalid"}) from None
        return Upload(self.file_name.decode(errors="replace"), attachment_id)


async def feed_parser(request: Request, parser: MultipartParser) -> None:
    batch = bytearray()
    async for chunk in request.stream():
        batch += chunk
        if len(batch) >= WRITE_BATCH_BYTES:
            await asyncio.to_thread(parser.write, bytes(batch))
            batch.clear()
    await asyncio.to_thread(parser.write, bytes(batch))


async def receive_upload(request: Request, path: Path) -> Upload:
    """Stream the multipart part `file` of `request` to `path`."""
    content_type, options = parse_options_header(request.headers.get("content-type"))
    if content_type.lower() != b"multipart/form-data" or b"boundary" not in options:
        raise ValidationFailedError(
            "Content-Type must be multipart/form-data with a boundary.", {"file": "required"}
        )
    with await asyncio.to_thread(path.open, "wb") as output:
        try:
            reader = UploadReader(output, options[b"boundary"])
            await feed_parser(request, reader.parser)
        except FormParserError as error:
            raise ValidationFailedError(f"The multipart body is malformed: {error}") from None
        except ClientDisconnect:
            raise ApiError(400, "bad_request", "The connection closed mid-upload.") from None
    return reader.get_upload()
