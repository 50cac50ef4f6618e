import random

import pytest

from tests.support.attachments import (
    PDF_CONTENT,
    build_audio,
    build_image,
    build_video,
    build_zip,
    upload_file,
)

OFFICE = "application/vnd.openxmlformats-officedocument"
OPEN_DOCUMENT = "application/vnd.oasis.opendocument.text"
OLE_CONTENT = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504)


def build_office_file(part_name):
    return build_zip({"[Content_Types].xml": "<Types/>", part_name: "<part/>"})


DOCX_CONTENT = build_office_file("word/document.xml")

CASES = [
    ("Contrato año 2027 #2 (final).PDF", PDF_CONTENT, "application/pdf"),
    ("renamed.jpg", PDF_CONTENT, "application/pdf"),
    ("leading-bytes", b"\xef\xbb\xbf\r\n" + PDF_CONTENT, "application/pdf"),
    ("document", DOCX_CONTENT, f"{OFFICE}.wordprocessingml.document"),
    ("sheet.xls", build_office_file("xl/workbook.xml"), f"{OFFICE}.spreadsheetml.sheet"),
    ("slides", build_office_file("ppt/presentation.xml"), f"{OFFICE}.presentationml.presentation"),
    ("open-document", build_zip({"mimetype": OPEN_DOCUMENT, "a.xml": ""}), OPEN_DOCUMENT),
    ("holds-docx.zip", build_zip({"a.docx": DOCX_CONTENT}), "application/zip"),
    ("holds-pdf.zip", build_zip({"a.pdf": PDF_CONTENT}), "application/zip"),
    ("truncated.docx", DOCX_CONTENT[:60], "application/zip"),
    ("legacy.DOC", OLE_CONTENT, "application/msword"),
    ("legacy.xls", OLE_CONTENT, "application/vnd.ms-excel"),
    ("png.jpg", build_image("PNG"), "image/png"),
    ("jpeg", build_image("JPEG"), "image/jpeg"),
    ("webp", build_image("WEBP"), "image/webp"),
    ("heic", b"\0\0\0\x18ftypheic" + bytes(12), "image/heic"),
    ("windows.CSV", "nombre;año\r\nInés;2027".encode("cp1252"), "text/csv"),
    ("utf-16.csv", "name\tyear\nInés\t2027".encode("utf-16"), "text/csv"),
    ("table", b'name,company\nAna,"Faro, SL"\n', "text/csv"),
    ("notes.txt", "Hola, Inés\nAdiós, Inés".encode(), "text/plain"),
    ("bmw.txt", b"BMW leasing terms", "text/plain"),
    ("page.html", b"<html><script>alert(1)</script>", "text/plain"),
    ("empty.txt", b"", "text/plain"),
    ("random.mp4", random.Random(1).randbytes(20_000), "application/octet-stream"),
]


@pytest.mark.parametrize(("name", "content", "expected"), CASES, ids=[case[0] for case in CASES])
async def test_type_is_detected_from_the_content(owner_api, name, content, expected):
    attachment = await upload_file(owner_api, content, name=name)

    assert (attachment["mime"], attachment["durationSec"]) == (expected, None)


@pytest.mark.parametrize(
    ("container_format", "codec", "expected"),
    [
        ("ogg", "libopus", "audio/ogg"),
        ("mp4", "aac", "audio/mp4"),
        ("mp3", "mp3", "audio/mpeg"),
        ("wav", "pcm_s16le", "audio/wav"),
    ],
)
async def test_audio_gets_its_type_and_duration(owner_api, container_format, codec, expected):
    content = build_audio(container_format, codec, seconds=7)

    attachment = await upload_file(owner_api, content, name="recording")

    assert (attachment["mime"], attachment["durationSec"]) == (expected, 7)


@pytest.mark.parametrize(
    ("container_format", "expected"), [("mp4", "video/mp4"), ("mov", "video/quicktime")]
)
async def test_video_gets_its_type_and_duration(owner_api, container_format, expected):
    attachment = await upload_file(owner_api, build_video(container_format, seconds=3), name="clip")

    assert (attachment["mime"], attachment["durationSec"]) == (expected, 3)


async def test_media_with_metadata_in_another_encoding_is_detected(owner_api):
    content = build_audio("wav", "pcm_s16le", seconds=2).replace(b"Lavf", b"A\xf1o\xff")

    assert (await upload_file(owner_api, content, name="a.wav"))["mime"] == "audio/wav"
