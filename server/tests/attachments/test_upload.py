import asyncio
import errno
import hashlib
import os

import pytest

from cartera import limits
from tests.support.api import generate_id, get_error, pull_records
from tests.support.attachments import (
    PDF_CONTENT,
    list_stored_files,
    list_temporary_files,
    post_file,
    upload_file,
)

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
FILE_PART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n'
BODY_END = b"\r\n--b--\r\n"


async def post_body(api, content):
    return await api.post("/attachments", content=content, headers=MULTIPART_HEADERS)


async def test_upload_describes_the_stored_bytes(owner_api):
    attachment = await upload_file(owner_api)

    assert attachment["sizeBytes"] == len(PDF_CONTENT)
    assert attachment["sha256"] == hashlib.sha256(PDF_CONTENT).hexdigest()


async def test_upload_reaches_teammates_through_sync(owner_api, member_api):
    attachment = await upload_file(owner_api)

    assert await pull_records(member_api, "attachments") == [attachment]


async def test_file_of_many_batches_is_stored_intact(owner_api):
    content = os.urandom(3 * limits.MEBIBYTE + 1)

    attachment = await upload_file(owner_api, content)

    assert (await owner_api.get(attachment["fileUrl"])).content == content


async def test_repeated_id_keeps_the_first_file(owner_api, settings):
    first = await upload_file(owner_api, b"first", id=generate_id())

    second = await upload_file(owner_api, b"second", id=first["id"])

    assert second == first
    assert (await owner_api.get(first["fileUrl"])).content == b"first"
    assert list_temporary_files(settings) == []


async def test_concurrent_retries_store_one_attachment(owner_api):
    attachment_id = generate_id()

    await asyncio.gather(*(upload_file(owner_api, id=attachment_id) for _ in range(4)))

    assert len(await pull_records(owner_api, "attachments")) == 1


async def test_same_id_in_another_team_is_a_separate_file(owner_api, other_team_api):
    attachment = await upload_file(owner_api, b"ours")

    await upload_file(other_team_api, b"theirs", id=attachment["id"])

    assert (await owner_api.get(attachment["fileUrl"])).content == b"ours"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Contrato año 2027 #2 (final); v3.PDF", "Contrato año 2027 #2 (final); v3.PDF"),
        ("an\u0303o.pdf", "año.pdf"),
        ("契約書 📄.pdf", "契約書 📄.pdf"),
        ("../../plan.pdf", "plan.pdf"),
        ("photo\u202egpj.apk", "photogpj.apk"),
        ("x" * 300 + ".pdf", "x" * 196 + ".pdf"),
        (" ", "file"),
    ],
)
async def test_name_is_normalized(owner_api, name, expected):
    assert (await upload_file(owner_api, name=name))["name"] == expected


async def test_malformed_id_is_refused(owner_api):
    response = await post_file(owner_api, id="../other")

    assert get_error(response) == (422, "validation_failed", {"id": "invalid"})


async def test_missing_file_part_is_refused(owner_api):
    response = await owner_api.post("/attachments", files={"other": ("a.txt", b"text")})

    assert get_error(response) == (422, "validation_failed", {"file": "required"})


@pytest.mark.parametrize(
    "body",
    [FILE_PART_START + b"half", b"not multipart", (FILE_PART_START + b"a\r\n") * 2 + b"--b--\r\n"],
    ids=["truncated", "malformed", "two_files"],
)
async def test_invalid_body_leaves_no_file(owner_api, settings, body):
    response = await post_body(owner_api, body)

    assert response.status_code == 422
    assert list_stored_files(settings, owner_api) == list_temporary_files(settings) == []


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
async def test_size_limit_is_exact(owner_api, settings, monkeypatch, extra_bytes, expected_status):
    monkeypatch.setattr(limits, "ATTACHMENT_MAX_BYTES", 1000)

    response = await post_body(owner_api, FILE_PART_START + bytes(1000 + extra_bytes) + BODY_END)

    assert response.status_code == expected_status
    assert list_temporary_files(settings) == []


async def test_body_is_written_to_disk_while_it_arrives(owner_api, settings):
    written_sizes = []

    async def stream_body():
        yield FILE_PART_START + bytes(2 * limits.MEBIBYTE)
        written_sizes.extend(path.stat().st_size for path in list_temporary_files(settings))
        yield BODY_END

    await post_body(owner_api, stream_body())

    assert written_sizes[0] > limits.MEBIBYTE


async def test_full_disk_gets_a_clear_error_and_stores_nothing(owner_api, settings, monkeypatch):
    def fail_with_full_disk(file_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_with_full_disk)

    response = await post_file(owner_api)

    assert get_error(response) == (507, "storage_full", None)
    assert await pull_records(owner_api, "attachments") == []
    assert list_stored_files(settings, owner_api) == list_temporary_files(settings) == []
