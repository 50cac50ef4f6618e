import pytest

from tests.support.api import create_record, delete_record, get_error, pull_records, put_record
from tests.support.whatsapp import CUSTOMER_PHONE

USER_ID = "ES.1349120865530274"


async def create_contact(team, phone=CUSTOMER_PHONE, **fields):
    return await create_record(team.api, "contacts", phone=phone, **fields)


async def open_conversation(team, **body):
    return await team.api.post("/conversations", json=body)


async def test_incoming_message_links_to_the_contact(team):
    contact = await create_contact(team, name="Marta Gil")

    conversation = await team.receive(name="marta🌻")

    assert (conversation["contactId"], conversation["displayName"]) == (contact["id"], "Marta Gil")


@pytest.mark.parametrize(
    ("contact_phone", "sender_phone"),
    [
        ("+525500000101", "+5215500000101"),
        ("+5541980000102", "+554180000102"),
        ("+541100000103", "+5491100000103"),
        ("+5491100000103", "+541100000103"),
    ],
)
async def test_reply_from_a_variant_joins_the_contacts_conversation(
    team, contact_phone, sender_phone
):
    contact = await create_contact(team, contact_phone)
    opened = (await open_conversation(team, contactId=contact["id"])).json()

    await team.receive(phone=sender_phone)

    assert [(item["id"], item["unread"]) for item in await team.list_conversations()] == [
        (opened["id"], 1)
    ]


async def test_brazilian_landline_is_not_taken_for_a_mobile(team):
    await create_contact(team, "+5541930000102")

    assert (await team.receive(phone="+554130000102"))["contactId"] is None


async def test_contact_added_later_is_linked(chat):
    contact = await create_contact(chat)

    assert (await chat.get_conversation())["contactId"] == contact["id"]


async def test_contact_imported_later_is_linked(chat):
    card = f"BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Marta Gil\r\nTEL:{CUSTOMER_PHONE}\r\nEND:VCARD\r\n"

    await chat.api.post(
        "/imports/clients", files={"file": ("marta.vcf", card.encode())}, data={"phoneRegion": "ES"}
    )

    [contact] = await pull_records(chat.api, "contacts")
    assert (await chat.get_conversation())["contactId"] == contact["id"]


async def test_contact_that_takes_the_number_is_linked(chat):
    contact = await create_contact(chat, "+34600000999")

    await put_record(chat.api, "contacts", contact["id"], phone=CUSTOMER_PHONE)

    assert (await chat.get_conversation())["contactId"] == contact["id"]


async def test_contact_that_changes_number_opens_a_chat_with_the_new_one(chat):
    contact = await create_contact(chat)

    await put_record(chat.api, "contacts", contact["id"], phone="+34600000999")

    response = await open_conversation(chat, contactId=contact["id"])
    assert response.json()["waPhone"] == "+34600000999"


async def test_renamed_contact_renames_the_conversation(chat):
    contact = await create_contact(chat)

    await put_record(chat.api, "contacts", contact["id"], name="Marta Gil Soto")

    assert (await chat.get_conversation())["displayName"] == "Marta Gil Soto"


async def test_deleted_client_leaves_the_conversation_without_a_contact(chat):
    contact = await create_contact(chat)

    await delete_record(chat.api, "clients", contact["clientId"])

    assert (await chat.get_conversation())["contactId"] is None


@pytest.mark.parametrize("client_phone", [CUSTOMER_PHONE, "600 00 01 01", "0034 600-000-101"])
async def test_client_that_writes_gets_a_contact(team, client_phone):
    client = await create_record(team.api, "clients", phone=client_phone)

    conversation = await team.receive()

    [contact] = await pull_records(team.api, "contacts")
    assert (contact["clientId"], contact["phone"]) == (client["id"], CUSTOMER_PHONE)
    assert conversation["contactId"] == contact["id"]


async def test_client_whose_number_only_ends_alike_is_not_linked(team):
    await create_record(team.api, "clients", phone="+33600000101")

    assert (await team.receive())["contactId"] is None


async def test_opening_a_clients_chat_twice_creates_one_contact(team):
    client = await create_record(team.api, "clients", phone="(202) 555-0143")

    first = await open_conversation(team, clientId=client["id"], phoneRegion="US")
    second = await open_conversation(team, clientId=client["id"], phoneRegion="US")

    assert first.json()["id"] == second.json()["id"]
    assert [item["phone"] for item in await pull_records(team.api, "contacts")] == ["+12025550143"]


async def test_opened_conversation_syncs(team):
    contact = await create_contact(team)

    response = await open_conversation(team, contactId=contact["id"])

    assert await pull_records(team.api, "conversations") == [response.json()]


@pytest.mark.parametrize(
    ("record_type", "key"), [("contacts", "contactId"), ("clients", "clientId")]
)
async def test_record_without_a_phone_has_no_chat(team, record_type, key):
    record = await create_record(team.api, record_type)

    response = await open_conversation(team, **{key: record["id"]})

    assert get_error(response) == (422, "phone_invalid", None)


async def test_reply_to_a_sender_without_a_number_uses_recipient(team):
    conversation = await team.receive(phone=None, user_id=USER_ID)

    await team.send()

    [request] = team.number.accepted_requests
    assert (conversation["waPhone"], conversation["waUserId"]) == (None, USER_ID)
    assert (request.get("to"), request["recipient"]) == (None, USER_ID)


async def test_sender_without_a_number_can_be_linked_by_hand(team):
    conversation = await team.receive(phone=None, user_id=USER_ID)
    contact = await create_contact(team, None)

    await team.api.patch(f"/conversations/{conversation['id']}", json={"contactId": contact["id"]})

    response = await open_conversation(team, contactId=contact["id"])
    assert response.json()["id"] == conversation["id"]


async def test_message_with_both_identifiers_merges_their_conversations(team):
    await team.receive(phone=None, user_id=USER_ID)
    await team.receive()

    await team.receive(user_id=USER_ID)

    assert [item["unread"] for item in await team.list_conversations()] == [3]
    assert len(await team.list_messages()) == 3


async def test_customer_who_changes_number_keeps_the_conversation(chat):
    system = {"type": "user_changed_number", "body": "Changed", "wa_id": "34600000777"}

    await chat.receive(payload={"type": "system", "system": system})

    assert [item["waPhone"] for item in await chat.list_conversations()] == ["+34600000777"]
