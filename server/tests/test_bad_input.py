import pytest

from cartera import limits
from tests.support.api import generate_id, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b'{"name":' * 900 + b"1" + b"}" * 900],
    ids=["empty", "truncated", "array", "not UTF-8", "too deep", "deep"],
)
async def test_malformed_body_is_refused_in_the_error_shape(owner_api, content):
    response = await owner_api.put(
        f"/records/clients/{generate_id()}", content=content, headers=JSON_HEADERS
    )

    assert response.status_code in (400, 422)
    assert {"code", "message"} <= response.json().keys()


async def test_oversized_body_is_refused_before_it_is_read(anonymous_api):
    read_chunks = []

    async def stream_body():
        read_chunks.append(1)
        yield b"{}"

    headers = {"Content-Length": str(limits.JSON_BODY_MAX_BYTES + 1)}
    response = await anonymous_api.post("/auth/signin", content=stream_body(), headers=headers)

    assert get_error(response) == (413, "payload_too_large", None)
    assert read_chunks == []


async def test_endless_chunked_body_is_refused(anonymous_api):
    async def stream_body():
        while True:
            yield b" " * 65_536

    response = await anonymous_api.post("/auth/signin", content=stream_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large", None)


async def test_unknown_route_gets_the_error_shape(anonymous_api):
    response = await anonymous_api.get("/unknown")

    assert get_error(response) == (404, "not_found", None)
