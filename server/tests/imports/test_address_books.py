from pathlib import Path

import pytest

from tests.support.imports import import_clients, import_file, list_skipped_rows

SAMPLE_PATHS = sorted((Path(__file__).parent / "files").iterdir())

# Every sample file holds these two people.
EXPECTED_CLIENTS = [
    {
        "name": "Faro",
        "company": "Faro",
        "notes": "Inés María Peña · Phone: +34910000111",
        "contacts": [
            {
                "name": "Inés María Peña",
                "phone": "+34600111222",
                "email": "ines@faro.example",
                "role": "Directora",
            }
        ],
    },
    {
        "name": "Óscar Muñoz",
        "phone": "+525512345678",
        "email": "oscar@example.com",
        "notes": "Llamar en marzo",
    },
]


def build_card(*lines):
    return "\r\n".join(["BEGIN:VCARD", "VERSION:2.1", *lines, "END:VCARD", ""])


@pytest.mark.parametrize("path", SAMPLE_PATHS, ids=lambda path: path.name)
async def test_address_book_export_is_recognized(owner_api, path):
    assert await import_clients(owner_api, path.read_bytes()) == EXPECTED_CLIENTS


async def test_same_people_from_another_address_book_add_nothing(owner_api):
    for path in SAMPLE_PATHS:
        clients = await import_clients(owner_api, path.read_bytes())

    assert clients == EXPECTED_CLIENTS


@pytest.mark.parametrize("padding", ["", "  "])
async def test_quoted_printable_character_is_joined_across_lines(owner_api, padding):
    card = build_card(f"FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=49=6E=C3={padding}", "=A9=73")

    assert await import_clients(owner_api, card) == [{"name": "Inés"}]


async def test_company_card_has_no_contact(owner_api):
    card = build_card("FN:Faro\\, SL", "ORG:Faro\\, SL;", "TEL;VALUE=uri:tel:+34-910-000-111")

    assert await import_clients(owner_api, card) == [
        {"name": "Faro, SL", "company": "Faro, SL", "phone": "+34910000111"}
    ]


async def test_other_properties_go_to_notes_in_the_requested_language(owner_api):
    card = build_card("FN:Ana", "TEL;WORK;FAX:910000111", "ADR;WORK:;;Mayor 1;Madrid;;28013;")

    assert await import_clients(owner_api, card, language="es") == [
        {"name": "Ana", "notes": "Fax: 910000111\nDirección: Mayor 1, Madrid, 28013"}
    ]


async def test_damaged_card_is_skipped_alone(owner_api):
    damaged_card = build_card("FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C3")

    result = await import_file(owner_api, damaged_card + build_card("FN:Ana"))

    assert (result["createdCount"], list_skipped_rows(result)) == (1, [(1, "card_damaged")])
