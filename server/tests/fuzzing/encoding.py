"""Encodes a request without the checks with which an HTTP client would refuse a bad value.

A request is a dictionary with the keys `path`, `query` and `header`, and `body` or `form`.
"""

import hmac
import json
import re
from urllib.parse import quote

from tests.fuzzing.values import NestedJson

BOUNDARY = b"boundary-of-the-test"


def list_locations(value, prefix=()):
    """Return the key sequence of each value that is nested in `value`."""
    if isinstance(value, dict):
        items = value.items()
    else:
        items = enumerate(value) if isinstance(value, list) else ()
    return [
        location
        for key, item in items
        for location in [(*prefix, key), *list_locations(item, (*prefix, key))]
    ]


def replace_value(container, location, value):
    key, *nested_keys = location
    result = container.copy()
    result[key] = replace_value(container[key], nested_keys, value) if nested_keys else value
    return result


def encode_json(value):
    fragments = []

    def create_marker(nested_json):
        fragments.append(str(nested_json))
        return "nested-json-marker"

    text = json.dumps(value, default=create_marker)
    return re.sub('"nested-json-marker"', lambda _: fragments.pop(0), text).encode()


def encode_text(value):
    if isinstance(value, str | NestedJson):
        return str(value).encode(errors="surrogatepass")
    return encode_json(value)


def encode_form(form):
    parts = []
    for name, value in form.items():
        disposition = b'Content-Disposition: form-data; name="%b"' % name.encode()
        if isinstance(value, dict) and value.keys() == {"name", "content"}:
            disposition += b'; filename="%b"' % encode_text(value["name"])
            value = value["content"]
        parts.append(b"--%b\r\n%b\r\n\r\n%b\r\n" % (BOUNDARY, disposition, encode_text(value)))
    return b"".join(parts) + b"--%b--\r\n" % BOUNDARY


def encode_request(operation, request, *, app_secret=None):
    """Return the arguments of `httpx.AsyncClient.request`. `app_secret` signs a webhook."""
    path_values, query_values = (
        {name: quote(encode_text(value), safe="") for name, value in request[source].items()}
        for source in ("path", "query")
    )
    query = "&".join(f"{name}={value}" for name, value in query_values.items())
    headers = {
        name: encode_text(value) for name, value in request["header"].items() if value is not None
    }
    content = b""
    if "body" in request:
        content, headers["Content-Type"] = encode_json(request["body"]), "application/json"
    if "form" in request:
        content = encode_form(request["form"])
        headers["Content-Type"] = b"multipart/form-data; boundary=" + BOUNDARY
    if app_secret:
        signature = hmac.digest(app_secret.encode(), content, "sha256").hex()
        headers.setdefault("X-Hub-Signature-256", f"sha256={signature}")
    url = f"{operation.path.format_map(path_values)}?{query}"
    return {"method": operation.method, "url": url, "headers": headers, "content": content}
