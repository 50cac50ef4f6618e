import asyncio
import random

import pytest

from tests.support.api import create_record, pull_cursor
from tests.support.imports import import_clients, import_file, list_skipped_rows, pull_clients

REPEATED_PERSON = "name,phone\nAna Ruiz,600111222\nANA RUÍZ,+34 600 111 222\n"


async def test_repeated_row_is_reported(owner_api):
    result = await import_file(owner_api, REPEATED_PERSON)

    assert (result["createdCount"], result["duplicateCount"]) == (1, 1)
    assert list_skipped_rows(result) == [(3, "repeated_in_file")]


async def test_second_import_reports_every_row(owner_api):
    await import_file(owner_api, REPEATED_PERSON)

    result = await import_file(owner_api, REPEATED_PERSON)

    assert (result["createdCount"], result["duplicateCount"]) == (0, 2)
    assert list_skipped_rows(result) == [(2, "already_exists"), (3, "already_exists")]


@pytest.mark.parametrize("seed", range(20))
async def test_second_import_of_overlapping_rows_writes_nothing(owner_api, seed):
    choices = [
        ["Ana", "Leo", "Faro", ""],
        ["Faro", "Ana", "", ""],
        ["600111222", "600111333", "600111333 / 600111222", "12", ""],
        ["a@example.com", "b@example.com", "invalid", "", ""],
        ["CEO", ""],
    ]
    generator = random.Random(seed)
    rows = [",".join(map(generator.choice, choices)) for _ in range(25)]
    content = "\n".join(["name,company,phone,email,role", *rows])
    await import_file(owner_api, content)
    cursor = await pull_cursor(owner_api)

    await import_file(owner_api, content)

    assert await pull_cursor(owner_api) == cursor


async def test_concurrent_imports_create_each_client_once(owner_api, member_api):
    await asyncio.gather(*(import_file(api, REPEATED_PERSON) for api in (owner_api, member_api)))

    assert len(await pull_clients(owner_api)) == 1


async def test_namesakes_with_different_phones_are_two_clients(owner_api):
    clients = await import_clients(owner_api, "name,phone\nAna,600111222\nAna,600111333")

    assert [client["phone"] for client in clients] == ["+34600111222", "+34600111333"]


async def test_repeated_row_contributes_its_other_details(owner_api):
    content = "name,phone,email,notes\nAna,600111222,,one\nAna,600111222,a@example.com,two"

    assert await import_clients(owner_api, content) == [
        {"name": "Ana", "phone": "+34600111222", "email": "a@example.com", "notes": "one\ntwo"}
    ]


async def test_row_fills_only_the_empty_fields_of_a_stored_client(owner_api):
    await create_record(owner_api, "clients", name="Faro", email="old@example.com")

    clients = await import_clients(owner_api, "company,phone,email\nFaro,600111222,n@example.com")

    assert clients == [
        {
            "name": "Faro",
            "phone": "+34600111222",
            "email": "old@example.com",
            "notes": "Email: n@example.com",
        }
    ]


async def test_contact_joins_the_stored_client_of_its_company(owner_api):
    await create_record(owner_api, "clients", name="Faro", company="Faro Norte SL")

    result = await import_file(owner_api, "name,company\nAna,Faro Norte SL")

    counts = [result[name] for name in ("createdCount", "createdContactCount", "updatedCount")]
    assert counts == [0, 1, 1]


async def test_client_of_another_team_is_no_duplicate(owner_api, other_team_api):
    await import_file(other_team_api, REPEATED_PERSON)

    assert (await import_file(owner_api, REPEATED_PERSON))["createdCount"] == 1


async def test_failed_import_stores_nothing(owner_api, monkeypatch):
    async def fail_linking(*arguments, **options):
        raise RuntimeError("The last step of the import failed.")

    monkeypatch.setattr("cartera.imports.service.link_conversations", fail_linking)

    with pytest.raises(RuntimeError):
        await import_file(owner_api, "name,company\nAna,Faro")

    assert await pull_clients(owner_api) == []
