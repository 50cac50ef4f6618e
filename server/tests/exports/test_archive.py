from uuid import UUID, uuid4

from sqlalchemy import insert

from cartera.chat.models import messages
from cartera.exports.archive import stream_archive
from cartera.exports.schemas import CsvOptions
from tests.support.api import DEFAULT_FIELDS, create_record, get_error
from tests.support.attachments import upload_file
from tests.support.exports import download_archive, export_rows, parse_csv
from tests.support.imports import import_file
from tests.support.rows import insert_attachment, insert_conversation

OTHER_TYPES = ["team", "members", "conversations", "messages", "attachments"]


def start_stream(context, api):
    return stream_archive(context, team_id=UUID(api.team["id"]), options=CsvOptions())


async def test_member_cannot_export_the_team(member_api):
    assert get_error(await member_api.get("/exports/team")) == (403, "forbidden", None)


async def test_archive_has_one_csv_for_each_type(owner_api):
    archive = await download_archive(owner_api)

    assert set(archive.namelist()) == {f"{name}.csv" for name in [*DEFAULT_FIELDS, *OTHER_TYPES]}


async def test_archive_has_no_credentials(owner_api):
    [member] = await export_rows(owner_api, "members.csv")

    assert list(member) == ["id", "name", "email", "role", "createdAt"]


async def test_names_stand_beside_ids(owner_api):
    await create_record(owner_api, "tasks", assigneeUid=owner_api.member["uid"])

    [task] = await export_rows(owner_api, "tasks.csv")

    assert (task["projectName"], task["assigneeName"]) == ("Website", "Marta Vidal")


async def test_names_of_a_list_follow_its_order(owner_api, member_api):
    uids = [member_api.member["uid"], owner_api.member["uid"]]
    await create_record(owner_api, "events", attendeeUids=uids)

    [event] = await export_rows(owner_api, "events.csv")

    assert event["attendeeNames"] == "Leo Paz | Marta Vidal"


async def test_time_zone_moves_times_but_not_all_day_dates(owner_api):
    await create_record(owner_api, "events")
    await create_record(owner_api, "events", allDay=True)

    events = await export_rows(owner_api, "events.csv", timeZone="America/Lima")

    assert [event["start"] for event in events] == ["2027-03-01 10:30:00", "2027-03-01"]


async def test_messages_are_exported(context, owner_api):
    message = {
        "team_id": owner_api.team["id"],
        "id": uuid4(),
        "conversation_id": await insert_conversation(context, owner_api),
        "direction": "in",
        "kind": "text",
        "status": "delivered",
        "text": "¿Mañana?",
    }
    async with context.begin() as transaction:
        await transaction.execute(insert(messages).values(message))

    [row] = await export_rows(owner_api, "messages.csv")

    assert (row["conversationName"], row["text"]) == ("Ana Ruiz", "¿Mañana?")


async def test_files_with_one_name_keep_their_own_content(owner_api):
    for content in (b"first", b"second"):
        await upload_file(owner_api, content, name="año: 2027?.txt")

    archive = await download_archive(owner_api)

    paths = [row["path"] for row in parse_csv(archive.read("attachments.csv"))]
    assert [archive.read(path) for path in paths] == [b"first", b"second"]
    assert paths[0].endswith("/año_ 2027_.txt")


async def test_missing_file_is_listed_with_no_path(context, owner_api):
    await insert_attachment(context, owner_api)

    [row] = await export_rows(owner_api, "attachments.csv")

    assert (row["name"], row["path"]) == ("a.pdf", "")


async def test_rows_past_one_batch_are_exported(owner_api):
    await import_file(owner_api, "name\n" + "".join(f"Client {n}\n" for n in range(2_500)))

    assert len(await export_rows(owner_api, "clients.csv")) == 2_500


async def test_large_file_is_streamed_in_small_chunks(context, owner_api):
    await upload_file(owner_api, b"x" * 5_000_000)

    sizes = [len(chunk) async for chunk in start_stream(context, owner_api)]

    assert sum(sizes) > 5_000_000
    assert max(sizes) < 500_000


async def test_write_during_the_download_is_left_out(context, owner_api):
    stream = start_stream(context, owner_api)
    first_chunk = await anext(stream)

    await upload_file(owner_api, name="late.pdf")

    assert b"late.pdf" not in first_chunk + b"".join([chunk async for chunk in stream])


async def test_stalled_download_holds_no_pooled_connection(context, owner_api):
    stream = start_stream(context, owner_api)
    await anext(stream)

    checked_out_count = context.engine.pool.checkedout()
    await stream.aclose()

    assert checked_out_count == 0
