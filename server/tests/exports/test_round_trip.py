import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cartera.exports.formulas import escape_formulas, unescape_formulas
from tests.support.api import create_record, delete_record
from tests.support.exports import download_archive, export_rows
from tests.support.imports import import_clients, import_file, pull_clients

CLIENTS = [
    {"name": "=1+1", "phone": "+34600111222", "email": "-a@example.com"},
    {"name": "Lumen", "company": "Lumen Iluminación", "phone": "0034 600 111 222"},
    {"name": "Lumen", "company": "Lumen Iluminación", "phone": "0034 600 111 222"},
    {"name": '\'=Faro;  "Norte", SL', "notes": "  - one\r\n- two;=A1 ::: 🌻\n\n"},
    {"name": "Total", "notes": "0/0/00"},
]
CELL_TEXTS = st.text(alphabet="=+-@'\",;\t\r\n 01a", max_size=14)


@pytest.fixture
async def archive_api(owner_api):
    for fields in CLIENTS:
        client = await create_record(owner_api, "clients", **fields)
        await create_record(
            owner_api, "contacts", clientId=client["id"], name="Lumen", phone="+34600111222"
        )
    return owner_api


async def import_archive(api, archive, file_names=("clients.csv", "contacts.csv")):
    for file_name in file_names:
        await import_file(api, archive.read(file_name))


@pytest.mark.parametrize("csv_format", ["comma", "semicolon"])
async def test_clients_and_contacts_import_back_unchanged(archive_api, other_team_api, csv_format):
    archive = await download_archive(archive_api, csvFormat=csv_format)

    await import_archive(other_team_api, archive)

    assert await pull_clients(other_team_api) == await pull_clients(archive_api)


async def test_contacts_can_be_imported_before_their_clients(archive_api, other_team_api):
    archive = await download_archive(archive_api)

    await import_archive(other_team_api, archive, ["contacts.csv", "clients.csv"])

    assert await pull_clients(other_team_api) == await pull_clients(archive_api)


async def test_export_adds_nothing_to_its_own_team(archive_api):
    clients = await pull_clients(archive_api)

    await import_archive(archive_api, await download_archive(archive_api))

    assert await pull_clients(archive_api) == clients


async def test_deleted_client_is_restored_once(owner_api):
    client = await create_record(owner_api, "clients")
    content = (await download_archive(owner_api)).read("clients.csv")
    await delete_record(owner_api, "clients", client["id"])

    await import_file(owner_api, content)

    assert await import_clients(owner_api, content) == [{"name": "Lumen SA"}]


async def test_formula_and_phone_are_exported_as_text(archive_api):
    row, *_ = await export_rows(archive_api, "clients.csv")

    assert (row["name"], row["phone"]) == ("'=1+1", "'+34600111222")


@settings(derandomize=True, max_examples=500, deadline=None)
@given(CELL_TEXTS)
def test_escape_is_reversible(text):
    assert unescape_formulas(escape_formulas(text)) == text


@settings(derandomize=True, max_examples=500, deadline=None)
@given(CELL_TEXTS)
def test_no_delimiter_exposes_a_formula(text):
    parts = re.split(r"[,;\t\r\n]", escape_formulas(text))

    assert not any(part.lstrip('"').startswith(tuple("=+-@")) for part in parts)
