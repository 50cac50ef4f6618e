import json
from uuid import UUID, uuid4

import pytest
from redis.asyncio import Redis
from sqlalchemy import make_url
from websockets.exceptions import ConnectionClosed

from cartera.database import get_namespace
from cartera.main import create_app
from cartera.sync.hints import create_message_hint
from tests.support.api import create_record, put_new_record
from tests.support.servers import (
    connect_to_updates,
    receive_hint,
    serve_app,
    subscribe_to_updates,
    wait_until,
)


async def publish_message_hint(context, api):
    hint = create_message_hint(uuid4())
    async with context.begin() as transaction:
        transaction.publish_hint(UUID(api.team["id"]), hint)
    return hint


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_hint(websocket)
    return closure.value.rcvd.code


@pytest.fixture
async def redis(settings):
    async with Redis.from_url(settings.redis_url) as client:
        yield client


@pytest.fixture
async def second_server(app, settings, redis):
    """A second API process on the same database, whose Redis connections have a unique name."""
    client_name = f"second-server-{uuid4().hex}"
    redis_url = make_url(settings.redis_url).update_query_dict({"client_name": client_name})
    second_app = create_app(
        settings.model_copy(update={"redis_url": redis_url.render_as_string(hide_password=False)})
    )

    async def is_subscribed():
        [(_, subscriber_count)] = await redis.pubsub_numsub(f"{get_namespace(settings)}:hints")
        return subscriber_count == 2

    async with serve_app(second_app) as url:
        await wait_until(is_subscribed)
        yield url, client_name


async def test_write_sends_a_sync_hint_to_a_teammate(api_url, owner_api, member_api):
    async with subscribe_to_updates(api_url, member_api.token) as websocket:
        await create_record(owner_api, "clients")

        assert await receive_hint(websocket) == {"type": "sync"}


async def test_write_of_another_team_sends_no_hint(api_url, context, owner_api, other_team_api):
    async with subscribe_to_updates(api_url, owner_api.token) as websocket:
        await create_record(other_team_api, "clients")
        next_hint = await publish_message_hint(context, owner_api)

        assert await receive_hint(websocket) == next_hint


async def test_rejected_write_sends_no_hint(api_url, context, owner_api):
    async with subscribe_to_updates(api_url, owner_api.token) as websocket:
        await put_new_record(owner_api, "projects", clientId=str(uuid4()))
        next_hint = await publish_message_hint(context, owner_api)

        assert await receive_hint(websocket) == next_hint


async def test_hint_crosses_processes(owner_api, second_server, context):
    second_url, _ = second_server
    async with subscribe_to_updates(second_url, owner_api.token) as websocket:
        hint = await publish_message_hint(context, owner_api)

        assert await receive_hint(websocket) == hint


async def test_lost_redis_subscription_resumes_with_a_sync_hint(owner_api, second_server, redis):
    second_url, client_name = second_server
    [client] = [item for item in await redis.client_list("pubsub") if item["name"] == client_name]
    async with subscribe_to_updates(second_url, owner_api.token) as websocket:
        await redis.client_kill_filter(_id=client["id"])

        assert await receive_hint(websocket) == {"type": "sync"}


async def test_open_socket_holds_no_database_connection(api_url, context, owner_api):
    async with subscribe_to_updates(api_url, owner_api.token):
        assert context.engine.pool.checkedout() == context.read_engine.pool.checkedout() == 0


async def test_sign_out_closes_the_socket(api_url, owner_api):
    async with subscribe_to_updates(api_url, owner_api.token) as websocket:
        await owner_api.post("/auth/signout")

        assert await receive_close_code(websocket) == 4401


async def test_teammates_sign_out_leaves_the_socket_open(api_url, context, owner_api, member_api):
    async with subscribe_to_updates(api_url, owner_api.token) as websocket:
        await member_api.post("/auth/signout")
        next_hint = await publish_message_hint(context, owner_api)

        assert await receive_hint(websocket) == next_hint


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [(json.dumps({"token": "invalid"}), 4401), ("not JSON", 1008), (b"\x00", 1008)],
)
async def test_bad_first_frame_closes_the_socket(api_url, frame, expected_code):
    async with connect_to_updates(api_url) as websocket:
        await websocket.send(frame)

        assert await receive_close_code(websocket) == expected_code
