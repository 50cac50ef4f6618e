import pytest

from cartera.chat.schemas import Conversation, Message
from tests.support.api import generate_id


async def search_texts(api, query):
    response = await api.get("/messages", params={"query": query})
    return [message["text"] for message in response.json()["items"]]


async def test_pages_run_from_newest_to_oldest_without_gaps(team):
    for index in range(5):
        await team.receive(text=str(index))
    path = await team.get_path("messages")

    pages, query = [], {"limit": 2}
    while query.get("before", True):
        page = (await team.api.get(path, params=query)).json()
        pages.append([message["text"] for message in page["items"]])
        query["before"] = page["nextCursor"]

    assert pages == [["4", "3"], ["2", "1"], ["0"]]


async def test_responses_match_the_published_schemas(chat):
    quoted_id = (await chat.get_last_message())["waMessageId"]
    await chat.receive(voice_note_seconds=1, payload={"context": {"id": quoted_id}})
    await chat.run_jobs()

    message, conversation = await chat.get_last_message(), await chat.get_conversation()

    assert Message.model_validate(message).model_dump(mode="json") == message
    assert Conversation.model_validate(conversation).model_dump(mode="json") == conversation


async def test_unknown_conversation_is_not_found(owner_api):
    assert (await owner_api.get(f"/conversations/{generate_id()}/messages")).status_code == 404


async def test_reading_clears_the_count_and_tells_whatsapp(chat):
    await chat.api.post(await chat.get_path("read"))
    await chat.run_jobs()

    assert (await chat.get_conversation())["unread"] == 0
    assert chat.number.read_message_ids == [(await chat.get_last_message())["waMessageId"]]


async def test_read_conversation_can_be_marked_unread(chat):
    await chat.api.post(await chat.get_path("read"))

    await chat.api.post(await chat.get_path("unread"))

    assert (await chat.get_conversation())["unread"] == 1


async def test_message_outlives_its_senders_account(chat, member_api):
    await member_api.post(await chat.get_path("messages"), json={"kind": "text", "text": "Bye"})

    await member_api.delete("/account")

    assert (await chat.get_last_message())["text"] == "Bye"


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Óscar Muñoz", "munoz OSCAR"),
        ("Łukasz y Søren", "lukasz soren"),
        ("C++ (50%)", "(50%"),
        ("It’s ready", "it's"),
    ],
)
async def test_search_ignores_case_and_accents(chat, text, query):
    await chat.receive(text=text)

    assert await search_texts(chat.api, query) == [text]


@pytest.mark.parametrize("query", ["%", "h_llo", " "])
async def test_search_query_is_literal_text(chat, query):
    assert await search_texts(chat.api, query) == []


async def test_search_omits_messages_of_another_team(chat, other_team_api):
    assert await search_texts(other_team_api, "hello") == []
