"""HTTP clients of the app under test, and builders for its records."""

from uuid import uuid4

import httpx

PASSWORD = "correct horse battery"

DEFAULT_FIELDS = {
    "clients": {"name": "Lumen SA"},
    "contacts": {"name": "Ana Ruiz"},
    "projects": {"name": "Website"},
    "tasks": {"title": "Send the quote"},
    "events": {"title": "Review", "start": "2027-03-01T15:30:00Z", "end": "2027-03-01T16:30:00Z"},
    "contracts": {
        "title": "Design retainer",
        "start": "2027-01-01",
        "end": "2027-12-31",
        "amount": "1200.00",
        "currency": "EUR",
    },
    "transactions": {
        "type": "income",
        "amount": "1500.10",
        "currency": "EUR",
        "date": "2027-03-01",
        "category": "Services",
    },
}
REQUIRED_PARENTS = {"contacts": ("clientId", "clients"), "tasks": ("projectId", "projects")}


class ApiClient(httpx.AsyncClient):
    """Calls `app` in process, from an address of its own so that rate limits never cross tests.

    After `sign_up` it holds the session's `token`, `member` and `team`.
    """

    def __init__(self, app):
        transport = httpx.ASGITransport(app, client=(f"client-{uuid4().hex}", 0))
        super().__init__(transport=transport, base_url="http://testserver")

    def use_session(self, session):
        self.token = session["token"]
        self.member = session["member"]
        self.team = session["team"]
        self.headers["Authorization"] = f"Bearer {self.token}"
        return self

    async def sign_up(self, **fields):
        response = await self.post("/auth/signup", json=build_sign_up(**fields))
        assert response.status_code == 201, response.text
        return self.use_session(response.json())


def generate_id():
    return str(uuid4())


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_sign_up(**fields):
    team = {} if "inviteCode" in fields else {"teamName": "Estudio Norte"}
    return {"email": generate_email(), "password": PASSWORD, **team, **fields}


async def put_record(api, record_type, record_id, *, idempotency_key=None, **fields):
    """Send exactly `fields`, and return the response."""
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return await api.put(f"/records/{record_type}/{record_id}", json=fields, headers=headers)


async def put_new_record(api, record_type, **fields):
    """Send a valid new record with `fields` on top, and return the response."""
    if record_type in REQUIRED_PARENTS:
        field, parent_type = REQUIRED_PARENTS[record_type]
        if field not in fields:
            fields[field] = (await create_record(api, parent_type))["id"]
    return await put_record(api, record_type, generate_id(), **DEFAULT_FIELDS[record_type] | fields)


async def create_record(api, record_type, **fields):
    response = await put_new_record(api, record_type, **fields)
    assert response.status_code == 200, response.text
    return response.json()


async def delete_record(api, record_type, record_id):
    response = await api.delete(f"/records/{record_type}/{record_id}")
    assert response.status_code == 204, response.text


async def pull_page(api, **parameters):
    response = await api.get("/sync", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def pull_records(api, record_type):
    return (await pull_page(api))["records"][record_type]


async def pull_cursor(api):
    return (await pull_page(api))["cursor"]


def get_error(response):
    """Return the status, the code and the field codes of an error response."""
    body = response.json()
    return response.status_code, body.get("code"), body.get("fields")
