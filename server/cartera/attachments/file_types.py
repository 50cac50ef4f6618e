"""Detects a file's type from its content. The name decides only what the content leaves open."""

import codecs
import re
from pathlib import Path, PurePosixPath

from cartera import limits
from cartera.attachments.media import FileType, probe_media

HEAD_BYTES = 8192
UNKNOWN_MIME = "application/octet-stream"
OFFICE_MIME_PREFIX = "application/vnd.openxmlformats-officedocument."

MIME_TYPES_BY_SIGNATURE = {
    rb"\xff\xd8\xff": "image/jpeg",
    rb"\x89PNG\r\n": "image/png",
    rb"GIF8[79]a": "image/gif",
    rb"RIFF....WEBP": "image/webp",
    rb"BM....\0\0\0\0": "image/bmp",
    rb"II\*\0|MM\0\*": "image/tiff",
    rb"....ftypavi[fs]": "image/avif",
    rb"....ftyp(hei[cx]|mif1|msf1)": "image/heic",
    rb"\{\\rtf": "application/rtf",
    rb"Rar!\x1a\x07": "application/vnd.rar",
    rb"7z\xbc\xaf\x27\x1c": "application/x-7z-compressed",
    rb"\x1f\x8b\x08": "application/gzip",
    rb"(\xef\xbb\xbf)?BEGIN:VCARD": "text/vcard",
    rb"(\xef\xbb\xbf)?BEGIN:VCALENDAR": "text/calendar",
    # PDF readers accept up to 1 KB of other bytes before the header.
    rb"(?!PK\x03\x04).{0,1024}?%PDF-\d\.\d\s*[\r\n%]": "application/pdf",
}
OFFICE_TYPES_BY_DIRECTORY = {
    b"word/": f"{OFFICE_MIME_PREFIX}wordprocessingml.document",
    b"xl/": f"{OFFICE_MIME_PREFIX}spreadsheetml.sheet",
    b"ppt/": f"{OFFICE_MIME_PREFIX}presentationml.presentation",
}
LEGACY_OFFICE_TYPES_BY_EXTENSION = {
    ".doc": "application/msword",
    ".xls": "application/vnd.ms-excel",
    ".ppt": "application/vnd.ms-powerpoint",
    ".pps": "application/vnd.ms-powerpoint",
}
TEXT_TYPES_BY_EXTENSION = {".csv": "text/csv", ".tsv": "text/csv", ".svg": "image/svg+xml"}

ZIP_SIGNATURE = b"PK\x03\x04"
ZIP_END_SIGNATURE = b"PK\x05\x06"
ZIP64_END_RECORDS_BYTES = 76
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
OPEN_DOCUMENT_PATTERN = rb".{30}mimetype(application/vnd\.oasis\.opendocument\.[a-z]{4,12})"
CONTROL_BYTE_PATTERN = rb"[\x00-\x08\x0e-\x19\x1c-\x1f]"


def read_zip_directory(path: Path) -> bytes:
    """Read at most the last MiB of the listing. `zipfile` would load millions of entries."""
    with path.open("rb") as file:
        file.seek(max(0, path.stat().st_size - limits.MEBIBYTE))
        tail = file.read()
    end = max(0, tail.rfind(ZIP_END_SIGNATURE))
    size = int.from_bytes(tail[end + 12 : end + 16], "little") + ZIP64_END_RECORDS_BYTES
    return tail[max(0, end - size) : end]


def detect_zip_mime(path: Path, head: bytes) -> str:
    if match := re.match(OPEN_DOCUMENT_PATTERN, head, re.DOTALL):
        return match[1].decode()
    directory = read_zip_directory(path)
    if b"[Content_Types].xml" in directory:
        for prefix, mime in OFFICE_TYPES_BY_DIRECTORY.items():
            if re.search(rb"PK\x01\x02.{42}" + prefix, directory, re.DOTALL):
                return mime
    return "application/zip"


def is_text(head: bytes) -> bool:
    has_utf16_mark = head.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    return has_utf16_mark or not re.search(CONTROL_BYTE_PATTERN, head)


def is_table(head: bytes) -> bool:
    """Whether the first lines all have the same, nonzero number of one separator."""
    lines = re.sub(rb'"[^"]*"', b"", head).splitlines()[:10]
    return len(lines) > 1 and any(
        separator in lines[0] and len({line.count(separator) for line in lines}) == 1
        for separator in (b",", b";", b"\t")
    )


def detect_text_mime(head: bytes, extension: str) -> str:
    if not extension and is_table(head):
        return "text/csv"
    return TEXT_TYPES_BY_EXTENSION.get(extension, "text/plain")


def detect_file_type(path: Path, name: str) -> FileType:
    with path.open("rb") as file:
        head = file.read(HEAD_BYTES)
    extension = PurePosixPath(name).suffix.lower()

    for signature, mime in MIME_TYPES_BY_SIGNATURE.items():
        if re.match(signature, head, re.DOTALL):
            return FileType(mime)
    if head.startswith(ZIP_SIGNATURE):
        return FileType(detect_zip_mime(path, head))
    if head.startswith(OLE_SIGNATURE):
        return FileType(LEGACY_OFFICE_TYPES_BY_EXTENSION.get(extension, UNKNOWN_MIME))
    if is_text(head):
        return FileType(detect_text_mime(head, extension))
    return probe_media(path) or FileType(UNKNOWN_MIME)
