import pytest

from cartera import limits
from cartera.imports.values import split_phones
from tests.support.api import pull_records
from tests.support.imports import import_clients, import_file, list_skipped_rows, pull_clients
from tests.support.rows import insert_conversation


async def test_rows_of_one_company_share_a_client(owner_api):
    content = 'name,company,phone\nAna,"Faro, S.L.",600111222\nLeo,FARO SL,\n,Faro SL,910000111'

    assert await import_clients(owner_api, content) == [
        {
            "name": "Faro, S.L.",
            "company": "Faro, S.L.",
            "phone": "+34910000111",
            "contacts": [{"name": "Ana", "phone": "+34600111222"}, {"name": "Leo"}],
        }
    ]


async def test_name_beside_a_contact_column_is_the_client(owner_api):
    clients = await import_clients(owner_api, "Nombre,Persona de contacto\nFaro,Ana")

    assert clients == [{"name": "Faro", "contacts": [{"name": "Ana"}]}]


async def test_name_parts_are_joined_whatever_the_column_order(owner_api):
    clients = await import_clients(owner_api, "Last Name,Middle Name,First Name\nPeña,María,Inés")

    assert clients == [{"name": "Inés María Peña"}]


async def test_unrecognized_column_goes_to_notes(owner_api):
    [client] = await import_clients(owner_api, "name,CIF,notes\nFaro,B123,Paga tarde")

    assert client["notes"] == "CIF: B123\nPaga tarde"


async def test_column_mapping_replaces_the_recognized_fields(owner_api):
    mapping = {0: "ignore", 1: "name"}

    assert await import_clients(owner_api, "name,alias\nA1,Ana", mapping=mapping) == [
        {"name": "Ana"}
    ]


async def test_client_keeps_an_invalid_phone_as_text(owner_api):
    [client] = await import_clients(owner_api, "name,phone\nAna,910 000 111 ext. 4")

    assert client["phone"] == "910 000 111 ext. 4"


async def test_invalid_phone_and_email_of_a_contact_go_to_notes(owner_api):
    [client] = await import_clients(owner_api, "name,company,phone,email\nAna,Faro,12 34,ana@")

    assert client["notes"] == "Ana · Phone: 12 34\nAna · Email: ana@"


@pytest.mark.parametrize(
    ("cell", "region", "expected"),
    [
        ("0034 600 111 222", "MX", ["+34600111222"]),
        ("34600111222", "ES", ["+34600111222"]),
        ("600.111.222", "ES", ["+34600111222"]),
        ("(202) 555-0143", "US", ["+12025550143"]),
        ("7911123456", "GB", ["+447911123456"]),
        ("600111222 / 910000111", "ES", ["+34600111222", "+34910000111"]),
        ("600111222 / 23", "ES", ["600111222 / 23"]),
        ("600111222", "GB", ["600111222"]),
        ("600111222", None, ["600111222"]),
        ("3,46E+10", "ES", ["3,46E+10"]),
    ],
)
def test_phone_is_normalized_or_kept(cell, region, expected):
    assert split_phones(cell, region) == expected


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (",note", "name_missing"),
        ("x" * (limits.NAME_MAX_LENGTH + 1), "name_too_long"),
        ("Ana," + "x" * (limits.NOTES_MAX_LENGTH + 1), "notes_too_long"),
    ],
    ids=lambda value: value[:14],
)
async def test_unusable_row_is_skipped_with_its_cause(owner_api, row, cause):
    result = await import_file(owner_api, f"name,notes\n{row}\nLeo")

    assert (result["createdCount"], list_skipped_rows(result)) == (1, [(2, cause)])


async def test_dry_run_previews_twenty_clients_and_stores_none(owner_api):
    content = "name\n" + "".join(f"Client {number}\n" for number in range(25))

    result = await import_file(owner_api, content, dryRun=True)

    assert (result["createdCount"], len(result["clients"])) == (25, 20)
    assert await pull_clients(owner_api) == []


async def test_imported_contact_is_linked_to_its_conversation(context, owner_api):
    await insert_conversation(context, owner_api)

    await import_file(owner_api, "name,company,phone\nAna,Faro,600000001")

    [contact] = await pull_records(owner_api, "contacts")
    [conversation] = await pull_records(owner_api, "conversations")
    assert conversation["contactId"] == contact["id"]
