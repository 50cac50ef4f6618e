from cartera.main import create_app
from tests.support.api import (
    PASSWORD,
    ApiClient,
    generate_email,
    generate_id,
    get_error,
    pull_records,
)


async def post_team(api, records, *, email=None):
    owner = {"name": "Marta", "email": email or generate_email(), "password": PASSWORD}
    body = {"teamName": "Estudio Norte", "members": [owner], "records": records}
    return await api.post("/dev/teams", json=body)


async def test_seeded_records_sync_with_their_ids_and_times(anonymous_api):
    project = {"id": generate_id(), "name": "Website"}
    task = {
        "id": generate_id(),
        "projectId": project["id"],
        "title": "Launch",
        "status": "done",
        "createdAt": "2026-01-01T09:00:00.000Z",
        "completedAt": "2026-02-01T09:00:00.000Z",
    }

    response = await post_team(anonymous_api, {"tasks": [task], "projects": [project]})

    [synced] = await pull_records(
        anonymous_api.use_session(response.json()["sessions"][0]), "tasks"
    )
    assert synced.items() >= task.items()


async def test_seeding_refuses_a_taken_email(owner_api):
    response = await post_team(owner_api, {}, email=owner_api.member["email"])

    assert response.status_code == 409


async def test_seeding_refuses_a_dangling_reference(anonymous_api):
    contact = {"id": generate_id(), "clientId": generate_id(), "name": "Ana"}

    response = await post_team(anonymous_api, {"contacts": [contact]})

    assert get_error(response) == (422, "validation_failed", None)


async def test_production_app_has_no_seeding_route(settings):
    response = await post_team(ApiClient(create_app(settings)), {})

    assert response.status_code == 404
