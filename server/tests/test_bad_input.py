import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from cartera import limits
from tests.support.api import DEFAULT_FIELDS, create_record, generate_id, get_error, put_record
from tests.support.openapi import OPENAPI, OPERATIONS, resolve_schema

JSON_HEADERS = {"Content-Type": "application/json"}

HOSTILE_TEXTS = [
    "",
    "a\x00b",
    "x" * 30_000,
    "9" * 40,
    "-1",
    "NaN",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "0000-00-00",
    "../../name",
]
HOSTILE_VALUES = [
    *HOSTILE_TEXTS,
    "lone \ud800 surrogate",
    None,
    True,
    10**30,
    float("inf"),
    ["a\x00", "\ud800", None],
    {"\ud800": "\x00", "notes": "\ud800"},
]


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item.get_body_schema()], ids=str
)
async def test_hostile_body_field_never_gets_a_server_error(owner_api, operation):
    record_id = generate_id()
    valid_body = operation.build_body(record_id)

    for field in resolve_schema(operation.get_body_schema()).get("properties", {}):
        for value in HOSTILE_VALUES:
            response = await operation.send(owner_api, record_id, body=valid_body | {field: value})

            assert response.status_code < 500, (field, value)


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item.list_parameters("query")], ids=str
)
async def test_hostile_query_parameter_never_gets_a_server_error(owner_api, operation):
    for parameter in operation.list_parameters("query"):
        for value in HOSTILE_TEXTS:
            query = {parameter["name"]: value}

            response = await operation.send(owner_api, generate_id(), query=query)

            assert response.status_code < 500, query


@pytest.mark.parametrize("record_type", DEFAULT_FIELDS)
async def test_generated_edit_is_stored_or_refused(owner_api, record_type):
    record = await create_record(owner_api, record_type)
    definition = OPENAPI["paths"][f"/records/{record_type}/{{id}}"]["put"]
    schema = resolve_schema(definition["requestBody"]["content"]["application/json"]["schema"])
    bodies = []

    @hypothesis_settings(
        max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(
        st.fixed_dictionaries(
            {},
            optional={
                name: from_schema(field_schema, custom_formats={"uuid": st.uuids().map(str)})
                for name, field_schema in schema["properties"].items()
                if name != "baseValues"
            },
        )
    )
    def collect_body(body):
        bodies.append(body)

    collect_body()

    for body in bodies:
        response = await put_record(owner_api, record_type, record["id"], **body)

        assert response.status_code in (200, 422), body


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
