import pytest

from tests.faults.load import read_stored_state, run_load
from tests.faults.probes import drain_hints, open_chat, post_text, wait_for_last_message
from tests.faults.services import PostgresCluster
from tests.support.api import create_record, put_new_record
from tests.support.servers import receive_hint, subscribe_to_updates, wait_until


@pytest.mark.parametrize("stop_cluster", [PostgresCluster.shut_down, PostgresCluster.crash])
async def test_acknowledged_writes_survive_a_restart(deployment, owner_api, stop_cluster):
    async with run_load(owner_api) as load:
        await stop_cluster(deployment.postgres)
        await wait_until(lambda: load.failures)
        await deployment.postgres.start()
        await load.wait_for_writes()

    assert load.failures == {(503, "service_unavailable")}
    assert await read_stored_state(owner_api) == load.get_acknowledged_state()


async def test_first_request_after_a_restart_succeeds(deployment, owner_api):
    await deployment.postgres.crash()
    await deployment.postgres.start()

    response = await put_new_record(owner_api, "clients")

    assert response.status_code == 200


async def test_open_websocket_gets_hints_after_a_restart(deployment, api_server, owner_api):
    async with subscribe_to_updates(api_server.url, owner_api.token) as websocket:
        await deployment.postgres.crash()
        await deployment.postgres.start()
        await drain_hints(websocket)

        await create_record(owner_api, "clients")

        assert await receive_hint(websocket) == {"type": "sync"}


async def test_periodic_job_sends_a_message_whose_job_failed_in_the_outage(deployment, owner_api):
    team = await open_chat(owner_api)
    await post_text(team, "Before the outage")
    await deployment.postgres.crash()
    worker = await deployment.start_worker()
    await wait_until(lambda: "chat.send_messages failed, as the database" in worker.read_log())

    await deployment.postgres.start()
    await wait_for_last_message(team, "status", "sent")

    assert team.list_sent_texts() == ["Before the outage"]
