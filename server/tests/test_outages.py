import pytest

from cartera.jobs.queue import CeleryJobQueue
from cartera.main import create_app
from tests.support.api import ApiClient, create_record, get_error, pull_records
from tests.support.servers import receive_hint, serve_app, subscribe_to_updates, wait_until


@pytest.fixture
def settings_without_redis(settings, refusing_address):
    return settings.model_copy(update={"redis_url": f"redis://{refusing_address}"})


async def test_health_answers_while_the_database_is_up(anonymous_api):
    response = await anonymous_api.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_unreachable_database_gets_503(settings, refusing_address):
    database_url = f"postgresql://{refusing_address}/cartera"
    api = ApiClient(create_app(settings.model_copy(update={"database_url": database_url})))

    response = await api.get("/health")

    assert get_error(response) == (503, "service_unavailable", None)


async def test_records_and_hints_work_without_redis(settings_without_redis):
    app = create_app(settings_without_redis)
    async with serve_app(app) as api_url:
        api = await ApiClient(app).sign_up()
        async with subscribe_to_updates(api_url, api.token) as websocket:
            client = await create_record(api, "clients")

            assert await receive_hint(websocket) == {"type": "sync"}
            assert await pull_records(api, "clients") == [client]


async def test_job_trigger_is_dropped_with_a_warning_without_redis(settings_without_redis, caplog):
    CeleryJobQueue(settings_without_redis).enqueue("records.prune_idempotency_keys", {})

    await wait_until(lambda: "was not triggered" in caplog.text)

    assert "Redis is unavailable" in caplog.text
