"""Lists the API's operations from its OpenAPI file, and builds a request for any of them."""

import json
import re
from dataclasses import dataclass

from cartera.main import create_app
from dev.settings import DevSettings

OPENAPI = create_app(DevSettings()).openapi()

EXAMPLES_BY_FORMAT = {"date": "2027-03-01", "date-time": "2027-03-01T10:00:00Z"}
EXAMPLES_BY_TYPE = {"integer": 1, "number": 1, "boolean": False, "null": None}
# A string takes the first of these that its schema accepts.
STRING_EXAMPLES = (
    "example text",
    "ana@example.com",
    "+34600000001",
    "EUR",
    "10.50",
    "en",
    "ES",
    "2027-03",
    "123456",
    "example_name",
)


def resolve_schema(schema):
    """Follow a reference, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def build_string(schema):
    for example in STRING_EXAMPLES:
        has_valid_length = schema.get("minLength", 0) <= len(example) <= schema.get("maxLength", 99)
        if has_valid_length and re.search(schema.get("pattern", ""), example):
            return example
    return STRING_EXAMPLES[0]


def build_example(schema, record_id, name=""):
    """Build a value that fits `schema`, with `record_id` wherever a UUID goes."""
    schema = resolve_schema(schema)
    if "enum" in schema or "const" in schema:
        return schema.get("const") or schema["enum"][0]
    match schema.get("type"):
        case "object":
            return {
                key: build_example(value, record_id, key)
                for key, value in schema.get("properties", {}).items()
                if key != "baseValues"
            }
        case "array":
            return [build_example(schema["items"], record_id)]
        case "string" if schema.get("format") == "uuid":
            return record_id
        case "string" if name == "timeZone":
            return "UTC"
        case "string":
            return EXAMPLES_BY_FORMAT.get(schema.get("format")) or build_string(schema)
        case other_type:
            return EXAMPLES_BY_TYPE.get(other_type)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def get_body_schema(self, media_type="application/json"):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get(media_type, {}).get("schema")

    def list_parameters(self, location):
        return [item for item in self.definition.get("parameters", []) if item["in"] == location]

    def build_body(self, record_id):
        schema = self.get_body_schema()
        return build_example(schema, record_id) if schema else None

    async def send(self, api, record_id, *, body=None, query=None):
        """Send a well-formed request that names `record_id`, unless `body` or `query` is given."""
        request = {
            "params": {
                item["name"]: build_example(item["schema"], record_id)
                for item in self.list_parameters("query")
                if item.get("required")
            }
            | (query or {})
        }
        if self.get_body_schema():
            request["content"] = json.dumps(self.build_body(record_id) if body is None else body)
            request["headers"] = {"Content-Type": "application/json"}
        elif form_schema := self.get_body_schema("multipart/form-data"):
            fields = build_example(form_schema, record_id)
            request["data"] = {name: str(value) for name, value in fields.items() if name != "file"}
            request["files"] = {"file": ("clients.csv", b"name\nAna Ruiz\n")}
        return await api.request(self.method, re.sub(r"\{.+?\}", record_id, self.path), **request)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
