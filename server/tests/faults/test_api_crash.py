from tests.faults.load import CONNECTION_FAILURE, read_stored_state, run_load

KILL_COUNT = 3


async def test_acknowledged_writes_survive_kills_of_the_api(api_server, owner_api):
    async with run_load(owner_api) as load:
        for _ in range(KILL_COUNT):
            api_server.process.kill()
            await api_server.start()
            await load.wait_for_writes()

    assert load.failures == {CONNECTION_FAILURE}
    assert await read_stored_state(owner_api) == load.get_acknowledged_state()
