from uuid import UUID

import pytest
from sqlalchemy import text

from cartera.accounts import deletion
from cartera.accounts.jobs import finish_file_deletions
from tests.support.api import (
    DEFAULT_FIELDS,
    PASSWORD,
    build_sign_up,
    create_record,
    delete_record,
    get_error,
    pull_cursor,
    pull_page,
    pull_records,
)
from tests.support.rows import insert_attachment, insert_conversation


def get_team_directory(context, api):
    return context.settings.storage_directory / api.team["id"]


async def fill_team(context, api):
    for record_type in DEFAULT_FIELDS:
        await create_record(api, record_type)
    await delete_record(api, "clients", (await create_record(api, "clients"))["id"])
    await insert_conversation(context, api)
    get_team_directory(context, api).mkdir()
    (get_team_directory(context, api) / await insert_attachment(context, api)).write_text("file")


async def find_rows(context, value):
    """Return the rows that hold `value` in any column, for each table that PostgreSQL lists."""
    rows_by_table = {}
    async with context.connect() as connection:
        tables = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for name in (await connection.scalars(tables)).all():
            statement = text(f"SELECT t::text FROM {name} t WHERE strpos(t::text, :value) > 0")
            if rows := (await connection.scalars(statement, {"value": str(value)})).all():
                rows_by_table[name] = sorted(rows)
    return rows_by_table


async def delete_team(api, team_name="Estudio Norte"):
    return await api.request("DELETE", "/team", json={"teamName": team_name})


async def test_deleted_team_leaves_no_row_and_no_file(context, owner_api, member_api):
    await fill_team(context, owner_api)
    assert len(await find_rows(context, owner_api.team["id"])) > len(DEFAULT_FIELDS)

    assert (await delete_team(owner_api)).status_code == 204

    assert await find_rows(context, owner_api.team["id"]) == {}
    assert await find_rows(context, member_api.member["email"]) == {}
    assert list(await find_rows(context, member_api.member["uid"])) == ["member_tombstones"]
    assert not get_team_directory(context, owner_api).exists()


async def test_only_tables_without_team_data_outlive_a_team(context):
    statement = text(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' EXCEPT "
        "SELECT conrelid::regclass::text FROM pg_constraint "
        "WHERE confrelid = 'teams'::regclass AND confdeltype = 'c'"
    )

    async with context.connect() as connection:
        table_names = set(await connection.scalars(statement))

    assert table_names == {
        "alembic_version",
        "job_runs",
        "member_tombstones",
        "pending_file_deletions",
        "rate_limit_counters",
        "teams",
    }


async def test_team_deletion_leaves_another_team_intact(context, owner_api, other_team_api):
    await fill_team(context, owner_api)
    await fill_team(context, other_team_api)
    rows_before = await find_rows(context, other_team_api.team["id"])

    await delete_team(owner_api)

    assert await find_rows(context, other_team_api.team["id"]) == rows_before
    assert len(list(get_team_directory(context, other_team_api).iterdir())) == 1


async def test_files_are_deleted_after_a_crash_that_follows_the_commit(
    context, owner_api, monkeypatch
):
    async def crash(*_, **__):
        raise RuntimeError("process killed")

    await fill_team(context, owner_api)
    with monkeypatch.context() as patch:
        patch.setattr(deletion, "delete_team_files", crash)
        with pytest.raises(RuntimeError):
            await deletion.delete_team(
                context,
                team_id=UUID(owner_api.team["id"]),
                owner_id=UUID(owner_api.member["uid"]),
                team_name="Estudio Norte",
            )

    await finish_file_deletions(context)

    assert not get_team_directory(context, owner_api).exists()
    assert await find_rows(context, owner_api.team["id"]) == {}


async def test_team_deletion_tells_each_phone_to_erase_its_copy(owner_api, member_api):
    await delete_team(owner_api)

    for api in (owner_api, member_api):
        assert get_error(await api.get("/sync")) == (401, "account_deleted", None)


async def test_owner_cannot_sign_in_after_deleting_the_team(owner_api, anonymous_api):
    await delete_team(owner_api)

    login = {"email": owner_api.member["email"], "password": PASSWORD}
    assert (await anonymous_api.post("/auth/signin", json=login)).status_code == 401


@pytest.mark.parametrize("team_name", ["Estudio", "estudio norte", ""])
async def test_team_deletion_requires_the_team_name(owner_api, team_name):
    assert (await delete_team(owner_api, team_name)).status_code == 422
    assert (await owner_api.get("/team")).status_code == 200


async def test_team_name_ignores_repeated_and_surrounding_spaces(owner_api):
    assert (await delete_team(owner_api, " Estudio  Norte ")).status_code == 204


async def test_member_cannot_delete_the_team(member_api):
    assert get_error(await delete_team(member_api)) == (403, "forbidden", None)


async def test_owner_cannot_delete_only_the_account(owner_api):
    assert get_error(await owner_api.delete("/account")) == (409, "owner_cannot_leave", None)


async def test_departed_member_leaves_unassigned_tasks(owner_api, member_api):
    task = await create_record(member_api, "tasks", assigneeUid=member_api.member["uid"])

    assert (await member_api.delete("/account")).status_code == 204

    tasks = await pull_records(owner_api, "tasks")
    assert [(item["id"], item["assigneeUid"]) for item in tasks] == [(task["id"], None)]


async def test_departure_syncs_to_teammates(owner_api, member_api):
    cursor = await pull_cursor(owner_api)

    await member_api.delete("/account")

    deletions = (await pull_page(owner_api, since=cursor))["deletions"]
    assert deletions == [{"type": "members", "id": member_api.member["uid"]}]


async def test_email_of_a_deleted_account_can_sign_up_again(member_api, anonymous_api):
    await member_api.delete("/account")

    body = build_sign_up(email=member_api.member["email"])
    assert (await anonymous_api.post("/auth/signup", json=body)).status_code == 201
