import pytest

LONG_NAME = "Plaza " * 60
LOCATION = {"latitude": 40.4, "longitude": -3.7, "name": LONG_NAME, "address": "Calle Mayor 1"}
CARD = {"name": {"formatted_name": "Inés"}, "phones": [{"phone": "+34 600 000 132"}]}
ITEM = {"product_retailer_id": "lamp", "quantity": 2, "item_price": 30, "currency": "EUR"}
FORM = {"body": "Sent", "response_json": '{"flow_token": "x", "day": "Monday"}'}


@pytest.mark.parametrize(
    ("message_type", "body", "detail_type", "text"),
    [
        (
            "location",
            LOCATION,
            "location",
            f"{LONG_NAME}\nCalle Mayor 1\nhttps://maps.google.com/?q=40.4,-3.7",
        ),
        ("contacts", [CARD, {}], "contacts", "Inés\n+34 600 000 132"),
        ("reaction", {"message_id": "wamid.x", "emoji": "👍"}, "reaction", "👍"),
        ("reaction", {"message_id": "wamid.x", "emoji": ""}, "reaction_removed", None),
        ("button", {"text": "Confirm", "payload": "1"}, "button", "Confirm"),
        ("interactive", {"type": "list_reply", "list_reply": {"title": "A"}}, "interactive", "A"),
        (
            "interactive",
            {"type": "nfm_reply", "nfm_reply": FORM},
            "interactive",
            "Sent\nday: Monday",
        ),
        ("order", {"product_items": [ITEM]}, "order", "2 × lamp (30 EUR)"),
        ("system", {"body": "Marta changed her number"}, "system", "Marta changed her number"),
        ("edit", {"message": {"type": "text", "text": {"body": "At 5"}}}, "edit", "At 5"),
        ("revoke", {"original_message_id": "wamid.x"}, "revoke", None),
        ("unsupported", {"type": "poll"}, "unsupported", None),
        ("hologram", {}, "unsupported", None),
        ("image", {}, "unsupported", None),
    ],
)
async def test_incoming_type_is_readable(team, message_type, body, detail_type, text):
    await team.receive(payload={"type": message_type, message_type: body})

    message = await team.get_last_message()
    assert (message["kind"], message["detailType"], message["text"]) == ("text", detail_type, text)


async def test_reply_embeds_the_quoted_message(chat):
    quoted = await chat.send(text="Monday or Tuesday?")

    await chat.receive(text="Monday", payload={"context": {"id": quoted["waMessageId"]}})

    assert (await chat.get_last_message())["replyTo"]["text"] == "Monday or Tuesday?"


async def test_revocation_erases_the_original(team):
    await team.receive(text="Wrong chat", sample="photo", payload={"id": "wamid.original"})

    await team.receive(
        payload={"type": "revoke", "revoke": {"original_message_id": "wamid.original"}}
    )
    await team.run_jobs()

    [message] = await team.list_messages()
    assert (message["detailType"], message["text"], message["attachment"]) == ("revoke", None, None)


async def test_original_that_arrives_after_its_revocation_stays_erased(team):
    await team.receive(payload={"type": "revoke", "revoke": {"original_message_id": "wamid.late"}})

    await team.receive(text="Wrong chat", payload={"id": "wamid.late"})

    assert [message["detailType"] for message in await team.list_messages()] == ["revoke"]


async def test_system_message_neither_opens_the_window_nor_counts_as_unread(team):
    conversation = await team.receive(payload={"type": "system", "system": {"body": "Changed"}})

    assert (conversation["lastIncomingAt"], conversation["unread"]) == (None, 0)
