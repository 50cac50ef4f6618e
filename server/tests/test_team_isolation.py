"""Walks every route of the OpenAPI file, so a new route or table is covered without a new test."""

from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

import pytest
from sqlalchemy import Enum, delete, insert, select

from cartera.models import load_metadata
from cartera.teams.models import teams
from tests.support.api import DEFAULT_FIELDS, ApiClient, generate_id, get_error
from tests.support.openapi import OPERATIONS

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /join/{code}",
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "GET /webhooks/whatsapp",
    "POST /webhooks/whatsapp",
}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]

TEAM_TABLES = [table for table in load_metadata().sorted_tables if "team_id" in table.c]
# It contains the text that generated requests search for.
SECRET_TEXT = "confidential example text"
# Every row of the target team has this id, so it fits any path parameter and any reference.
TARGET_ID = uuid4()


def build_column_value(column, team_id):
    if column.name == "team_id":
        return team_id
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    text = f"{SECRET_TEXT} {uuid4().hex}"
    return {
        UUID: TARGET_ID,
        str: text,
        bytes: text.encode(),
        int: 1,
        float: 1.0,
        Decimal: 1,
        bool: False,
        date: date(2027, 3, 1),
        datetime: datetime.now(UTC),
        list: [],
    }.get(column.type.python_type, {"text": text})


@pytest.fixture
async def target_team_id(context):
    """A team with one row in every team table, and one stored file."""
    team_id = uuid4()
    async with context.begin() as transaction:
        await transaction.execute(
            insert(teams).values(
                id=team_id, name=SECRET_TEXT, owner_id=TARGET_ID, invite_code=str(team_id)
            )
        )
        for table in TEAM_TABLES:
            values = {
                column.name: build_column_value(column, team_id)
                for column in table.c
                if column.server_default is None
            }
            await transaction.execute(insert(table).values(values))
    file_path = context.settings.storage_directory / str(team_id) / str(TARGET_ID)
    file_path.parent.mkdir()
    file_path.write_text(SECRET_TEXT)

    yield team_id

    async with context.begin() as transaction:
        await transaction.execute(delete(teams).where(teams.c.id == team_id))


async def read_team_state(context, team_id):
    directory = context.settings.storage_directory / str(team_id)
    state = {"files": {path.name: path.read_bytes() for path in directory.iterdir()}}
    async with context.connect() as connection:
        for column in (teams.c.id, *(table.c.team_id for table in TEAM_TABLES)):
            result = await connection.execute(select(column.table).where(column == team_id))
            state[column.table.name] = result.all()
    return state


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_route_requires_a_session(anonymous_api, operation):
    response = await operation.send(anonymous_api, generate_id())

    assert get_error(response) == (401, "session_expired", None)


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_route_neither_shows_nor_changes_another_team(
    app, context, target_team_id, operation
):
    # Generated bodies hold this name, so a route that asks for the team's name goes through.
    api = await ApiClient(app).sign_up(teamName="example text")
    state_before = await read_team_state(context, target_team_id)

    response = await operation.send(api, str(TARGET_ID))

    assert response.status_code < 500
    assert SECRET_TEXT.encode() not in response.content
    assert str(target_team_id).encode() not in response.content
    assert await read_team_state(context, target_team_id) == state_before


@pytest.mark.parametrize("record_type", DEFAULT_FIELDS)
async def test_edit_of_another_teams_record_gets_not_found(owner_api, target_team_id, record_type):
    response = await owner_api.put(f"/records/{record_type}/{TARGET_ID}", json={"baseValues": {}})

    assert get_error(response) == (404, "not_found", None)


@pytest.mark.parametrize(
    "operation", [item for item in PRIVATE_OPERATIONS if item.get_body_schema()], ids=str
)
async def test_body_that_names_another_team_is_forbidden(owner_api, operation):
    body = operation.build_body(generate_id()) | {"teamId": generate_id()}

    response = await operation.send(owner_api, generate_id(), body=body)

    assert get_error(response) == (403, "forbidden", None)
