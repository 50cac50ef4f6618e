import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from cartera.chat.incoming import store_message_event
from cartera.errors import ApiError
from cartera.schemas import format_instant
from cartera.whatsapp.webhooks import EVENTS_PER_TRANSACTION
from dev.whatsapp.numbers import create_number
from dev.whatsapp.webhooks import build_entry, build_request
from tests.support.api import pull_records
from tests.support.servers import receive_hint, subscribe_to_updates
from tests.support.whatsapp import CUSTOMER_PHONE, ConnectedTeam, get_past_time


async def post_entries(api, app_secret, *entries):
    return await api.post("/webhooks/whatsapp", **build_request(app_secret, *entries))


async def list_texts(team):
    return [message["text"] for message in await team.list_messages()]


async def test_incoming_message_syncs_as_an_unread_conversation(team):
    sent_at = get_past_time(minutes=5)

    await team.receive(text="Hola", name="Marta", timestamp=sent_at)

    [conversation] = await pull_records(team.api, "conversations")
    assert conversation["waPhone"] == CUSTOMER_PHONE
    assert (conversation["displayName"], conversation["unread"]) == ("Marta", 1)
    assert (
        conversation["lastIncomingAt"] == conversation["lastMessageAt"] == format_instant(sent_at)
    )
    assert conversation["latestMessage"]["text"] == "Hola"


async def test_incoming_message_sends_a_hint(team, api_url):
    async with subscribe_to_updates(api_url, team.api.token) as websocket:
        conversation = await team.receive()

        hints = [await receive_hint(websocket), await receive_hint(websocket)]

    assert {"type": "message", "conversationId": conversation["id"]} in hints


async def test_message_delivered_twice_concurrently_is_stored_once(team):
    value = team.build_message(text="Hola")

    await asyncio.gather(team.post_webhook(**value), team.post_webhook(**value))

    assert await list_texts(team) == ["Hola"]
    assert (await team.get_conversation())["unread"] == 1


async def test_six_concurrent_images_from_a_new_number_share_a_conversation(team):
    await asyncio.gather(*(team.receive(sample="photo") for _ in range(6)))

    assert len(await team.list_conversations()) == 1
    assert len(await team.list_messages()) == 6


async def test_batch_is_processed_under_each_team(team, other_team_api, context, monkeypatch):
    # Both numbers belong to one Meta app.
    monkeypatch.setattr(type(team.number), "app_secret", "shared-secret")
    await team.api.put("/team/whatsapp", json=team.number.get_credentials())
    other_team = await ConnectedTeam.connect(other_team_api, context)
    entry = build_entry(team.number, **team.build_message(text="1"))
    entry["changes"][0]["value"]["messages"] += team.build_message(text="2")["messages"]
    entry["changes"] += build_entry(team.number, **team.build_message(text="3"))["changes"]
    other_entry = build_entry(other_team.number, **other_team.build_message(text="4"))

    await post_entries(team.api, "shared-secret", entry, other_entry)

    assert await list_texts(team) == ["3", "2", "1"]
    assert await list_texts(other_team) == ["4"]


async def post_until_failure(team, monkeypatch):
    """Post one message more than a transaction holds, fail at that one, and return them all."""
    texts = [*map(str, range(EVENTS_PER_TRANSACTION)), "last"]
    messages = [team.build_message(text=text)["messages"][0] for text in texts]

    async def store_or_fail(transaction, event, *, team_id):
        if event.content.text == "last":
            raise ApiError(503, "unavailable", "The database is unavailable.")
        await store_message_event(transaction, event, team_id=team_id)

    with monkeypatch.context() as patch:
        patch.setattr("cartera.whatsapp.webhooks.store_message_event", store_or_fail)
        entry = build_entry(team.number, messages=messages)
        await post_entries(team.api, team.number.app_secret, entry)
    return messages


async def test_large_webhook_commits_in_batches(team, monkeypatch):
    await post_until_failure(team, monkeypatch)

    assert len(await list_texts(team)) == EVENTS_PER_TRANSACTION


async def test_repeating_a_partly_stored_webhook_adds_only_the_rest(team, monkeypatch):
    messages = await post_until_failure(team, monkeypatch)

    await team.post_webhook(messages=messages)

    assert len(await list_texts(team)) == (await team.get_conversation())["unread"] == len(messages)


async def test_change_signed_with_another_teams_secret_is_skipped(team, other_team_api, context):
    other_team = await ConnectedTeam.connect(other_team_api, context)
    entries = [
        build_entry(item.number, **item.build_message(text="1")) for item in (team, other_team)
    ]

    response = await post_entries(team.api, team.number.app_secret, *entries)

    assert response.status_code == 200
    assert await list_texts(team) == ["1"]
    assert await other_team.list_conversations() == []


async def test_wrong_signature_is_forbidden(team):
    entry = build_entry(team.number, **team.build_message(text="Hola"))

    response = await post_entries(team.api, "wrong-secret", entry)

    assert response.status_code == 403
    assert await team.list_conversations() == []


async def test_unknown_number_is_acknowledged(anonymous_api):
    response = await post_entries(anonymous_api, "any-secret", build_entry(create_number()))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "item", [None, 7, [], {"id": "a"}, {"id": "a" * 9000, "from": "34600000101"}]
)
async def test_malformed_item_does_not_cost_the_batch(team, item):
    value = team.build_message(text="Hola")

    await team.post_webhook(messages=[item, *value["messages"]], statuses=[item], contacts=[item])

    assert await list_texts(team) == ["Hola"]


async def test_unstorable_characters_are_dropped(team):
    await team.receive(payload={"text": {"body": "a\x00b\ud800c"}})

    assert await list_texts(team) == ["abc"]


async def test_late_message_takes_its_place_in_history(team):
    newest = await team.receive(text="new")

    conversation = await team.receive(text="old", timestamp=get_past_time(hours=30))

    assert await list_texts(team) == ["new", "old"]
    assert conversation["latestMessage"]["text"] == "new"
    assert conversation["lastIncomingAt"] == newest["lastIncomingAt"]


async def test_answer_in_the_same_second_follows_the_question(chat):
    question = (await chat.post_message(text="Ready?")).json()

    await chat.receive(text="Yes", timestamp=datetime.fromisoformat(question["createdAt"]))

    assert (await list_texts(chat))[:2] == ["Yes", "Ready?"]


async def test_future_timestamp_does_not_extend_the_window(team):
    conversation = await team.receive(timestamp=datetime.now(UTC) + timedelta(days=3))

    assert datetime.fromisoformat(conversation["lastIncomingAt"]) <= datetime.now(UTC)


async def test_reply_from_the_business_app_is_outgoing_and_not_unread(chat):
    echo = {"id": "wamid.echo", "to": "34600000101", "type": "text", "text": {"body": "Sure"}}

    await chat.post_webhook(field="smb_message_echoes", message_echoes=[echo])

    message = await chat.get_last_message()
    assert (message["direction"], message["text"], message["senderUid"]) == ("out", "Sure", None)
    assert (await chat.get_conversation())["unread"] == 1
