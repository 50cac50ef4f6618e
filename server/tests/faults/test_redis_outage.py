from dev.mail.inbox import inbox
from tests.faults.load import read_stored_state, run_load
from tests.faults.probes import drain_hints, open_chat, post_text, wait_for_last_message
from tests.support.api import create_record, generate_email
from tests.support.servers import receive_hint, subscribe_to_updates, wait_until


async def test_no_write_fails_while_redis_is_flushed_and_stopped(deployment, owner_api):
    async with run_load(owner_api) as load:
        deployment.redis.client.flushall()
        await load.wait_for_writes()
        deployment.redis.process.kill()
        await load.wait_for_writes()
        await deployment.redis.start()
        await load.wait_for_writes()

    assert load.failures == set()
    assert await read_stored_state(owner_api) == load.get_acknowledged_state()


async def test_messages_and_mail_from_an_outage_are_sent_after_it(deployment, worker, owner_api):
    team, recipient = await open_chat(owner_api), generate_email()
    deployment.redis.process.kill()
    await post_text(team, "First")
    await post_text(team, "Second")
    await owner_api.post("/team/invitations", json={"email": recipient})
    await wait_until(lambda: "mail.send was not triggered" in deployment.read_logs())

    await deployment.redis.start()
    await wait_for_last_message(team, "status", "sent")
    await wait_until(lambda: inbox.list_mails(recipient))

    assert team.list_sent_texts() == ["First", "Second"]
    assert len(inbox.list_mails(recipient)) == 1


async def test_message_whose_trigger_was_flushed_is_sent(deployment, owner_api):
    team = await open_chat(owner_api)
    await post_text(team, "Queued")
    await wait_until(lambda: deployment.redis.client.keys("cartera-*-jobs"))

    deployment.redis.client.flushall()
    await deployment.start_worker()
    await wait_for_last_message(team, "status", "sent")

    assert team.list_sent_texts() == ["Queued"]


async def test_running_worker_takes_jobs_after_a_flush(deployment, worker, owner_api):
    team = await open_chat(owner_api)

    deployment.redis.client.flushall()
    await post_text(team, "After the flush")
    await wait_for_last_message(team, "status", "sent")

    assert team.list_sent_texts() == ["After the flush"]


async def test_hint_that_was_lost_in_an_outage_is_replaced_after_it(deployment, owner_api):
    other_server = await deployment.start_api("other-api")
    async with subscribe_to_updates(other_server.url, owner_api.token) as websocket:
        deployment.redis.process.kill()
        await create_record(owner_api, "clients")
        await drain_hints(websocket)

        await deployment.redis.start()

        assert await receive_hint(websocket) == {"type": "sync"}


async def test_hints_cross_processes_again_after_an_outage(deployment, owner_api):
    other_server = await deployment.start_api("other-api")
    async with subscribe_to_updates(other_server.url, owner_api.token) as websocket:
        await create_record(owner_api, "clients")
        await receive_hint(websocket)
        deployment.redis.process.kill()
        await deployment.redis.start()
        await receive_hint(websocket)
        await drain_hints(websocket)

        await create_record(owner_api, "clients")

        assert await receive_hint(websocket) == {"type": "sync"}
