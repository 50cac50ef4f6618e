"""Builds a request that succeeds, with every field and parameter of the OpenAPI file."""

from uuid import UUID

from cartera.chat.statuses import format_callback_data
from dev.whatsapp import webhooks
from tests.support.api import PASSWORD, generate_email, generate_id
from tests.support.openapi import build_example, resolve_schema
from tests.support.whatsapp import CUSTOMER_PHONE

CSV_CONTENT = "name,phone,email\nAna Ruiz,600000001,ana@example.com\n"
# The valid values that a schema does not imply.
FIXED_VALUES = {
    "X-Hub-Signature-256": None,
    "columnMapping": '{"1": "phone"}',
    "currentPassword": PASSWORD,
    "file": {"name": "clients.csv", "content": CSV_CONTENT},
    "hub.mode": "subscribe",
    "inviteCode": None,
    "password": PASSWORD,
    "sheetIndex": 0,
    "timeZone": "Europe/Madrid",
}
LOGIN_PATHS = ("/auth/signin", "/auth/password-reset", "/auth/password-reset/confirm")
CUSTOMER_MESSAGES = {
    "text": {"text": "Hello", "name": "Ana", "user_id": "ES.1"},
    "document": {
        "text": "Plan",
        "file": {"name": "a.txt", "mime": "text/plain", "base64": "UGxhbg=="},
    },
    "location": {
        "payload": {"type": "location", "location": {"latitude": 40.4, "longitude": -3.7}}
    },
}
MERGED_FIELDS = {"attachmentIds", "attendeeUids", "excludedDates", "note", "notes"}


def list_schemas(operation):
    """Return the schema of each parameter and each top-level field, by source and name."""
    schemas = {
        source: {item["name"]: item["schema"] for item in operation.list_parameters(source)}
        for source in ("path", "query", "header")
    }
    for source, media_type in (("body", "application/json"), ("form", "multipart/form-data")):
        if schema := operation.get_body_schema(media_type):
            schemas[source] = resolve_schema(schema)["properties"]
    return schemas


def list_variants(operation):
    """Return the names of the requests that take different paths through `operation`."""
    if is_record_write(operation):
        return ["create", "edit"]
    if str(operation) == "POST /webhooks/whatsapp":
        return [*CUSTOMER_MESSAGES, "status"]
    return ["default"]


def is_record_write(operation):
    return operation.method == "PUT" and operation.path.startswith("/records/")


def build_webhook(team, variant):
    if variant == "status":
        callback_data = format_callback_data(UUID(team.values["messageId"]), 0)
        send = {
            "id": generate_id(),
            "to": CUSTOMER_PHONE,
            "biz_opaque_callback_data": callback_data,
        }
        value = {"statuses": [webhooks.build_status(send, "failed", 131026)]}
    else:
        value = team.chat.build_message(**CUSTOMER_MESSAGES[variant])
    return {"entry": [webhooks.build_entry(team.chat.number, **value)]}


def build_valid_request(operation, team, variant):
    values = FIXED_VALUES | team.values | {"id": generate_id(), "Idempotency-Key": generate_id()}
    values["email"] = (
        team.api.member["email"] if operation.path in LOGIN_PATHS else generate_email()
    )
    if operation.path.endswith("/template-messages"):
        values |= {"name": "follow_up", "language": "en", "parameters": ["Ana", "the site"]}
    if operation.path.endswith("/messages"):
        values["kind"] = "document"

    request = {
        source: {
            name: values[name] if name in values else build_example(schema, None, name)
            for name, schema in schemas.items()
        }
        for source, schemas in list_schemas(operation).items()
    }
    if "id" in request["path"] and variant != "create":
        request["path"]["id"] = team.record_ids[operation.path.partition("/{id}")[0].split("/")[-1]]
    if is_record_write(operation):
        body = request["body"]
        del body["baseValues"]
        if variant == "edit":
            body["baseValues"] = {name: body[name] for name in body if name in MERGED_FIELDS}
    if str(operation) == "POST /webhooks/whatsapp":
        request["body"] = build_webhook(team, variant)
    return request
