import pytest

from tests.support.api import get_error
from tests.support.imports import (
    build_workbook,
    import_clients,
    import_file,
    list_skipped_rows,
    post_file,
)

HEADER = ["Nombre", "Teléfono", "Correo"]
INES = ["Inés Peña", "600 111 222", "ines@example.com"]
OSCAR = ["Óscar Muñoz", "+52 55 1234 5678", ""]
EXPECTED_CLIENTS = [
    {"name": "Inés Peña", "phone": "+34600111222", "email": "ines@example.com"},
    {"name": "Óscar Muñoz", "phone": "+525512345678"},
]


def build_csv(rows=(HEADER, INES, OSCAR), delimiter=",", newline="\n"):
    return "".join(delimiter.join(row) + newline for row in rows)


def replace_phones(ines_phone, oscar_phone):
    return [HEADER, [INES[0], ines_phone, INES[2]], [OSCAR[0], oscar_phone]]


VARIATIONS = {
    "clean": build_csv(),
    "semicolons": build_csv(delimiter=";"),
    "tabs": build_csv(delimiter="\t"),
    "spaces after commas": build_csv(delimiter=", "),
    "declared delimiter": "sep=;\r\n" + build_csv(delimiter=";"),
    "CRLF": build_csv(newline="\r\n"),
    "CR": build_csv(newline="\r"),
    "byte order mark": build_csv().encode("utf-8-sig"),
    "Windows-1252": build_csv(delimiter=";").encode("cp1252"),
    "UTF-16": build_csv(delimiter="\t").encode("utf-16"),
    "title": "Clientes, enero de 2027\n\n" + build_csv(delimiter=";"),
    "title that is a header word": "Clientes,,\n" + build_csv(),
    "empty rows": build_csv([[], HEADER, [], INES, ["", " ", ""], OSCAR, []]),
    "empty first column": build_csv([["", *row] for row in (HEADER, INES, OSCAR)]),
    "stray NUL": build_csv().replace("Peña", "Pe\x00ña"),
    "placeholders": build_csv([[*HEADER, "Empresa"], [*INES, "-"], [*OSCAR[:2], "N/A", "-"]]),
    "repeated header": build_csv([HEADER, INES, HEADER, OSCAR]),
    "total row": build_csv([HEADER, INES, OSCAR, ["Total", "2"]]),
    "English upper-case headers": build_csv([["NAME", "PHONE_NUMBER", "E-MAIL"], INES, OSCAR]),
    "unknown headers": build_csv([["Kunde", "Rufnummer", "Post"], INES, OSCAR]),
    "no header": build_csv([INES, OSCAR]),
    "no header, semicolons": build_csv([INES, OSCAR], delimiter=";"),
    "name in two columns": build_csv(
        [["Apellidos", *HEADER], ["Peña", "Inés", *INES[1:]], ["Muñoz", "Óscar", *OSCAR[1:]]]
    ),
    "phones saved as numbers": build_csv(replace_phones("600111222.0", "525512345678")),
    "workbook": build_workbook(Clientes=[HEADER, INES, OSCAR]),
    "workbook with numbers": build_workbook(Clientes=replace_phones(600111222, 525512345678.0)),
    "workbook with a title": build_workbook(Clientes=[["Cartera 2027"], [], HEADER, INES, OSCAR]),
    "workbook with a cover": build_workbook(Portada=[["Resumen"]], Datos=[HEADER, INES, OSCAR]),
}


@pytest.mark.parametrize("variation", VARIATIONS)
async def test_variation_gives_the_result_of_the_clean_file(owner_api, variation):
    assert await import_clients(owner_api, VARIATIONS[variation]) == EXPECTED_CLIENTS


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252", "utf-16"])
@pytest.mark.parametrize("name", ["Ñu", "Íñigo", "Mª José O’Neil", "Ç€ ¿¡!? «º»", "ÁÉÍÓÚ ÜÑ"])
async def test_short_file_is_decoded(owner_api, name, encoding):
    assert await import_clients(owner_api, f"name\n{name}".encode(encoding)) == [{"name": name}]


@pytest.mark.parametrize("encoding", ["utf-16-le", "utf-16-be"])
async def test_utf_16_without_a_byte_order_mark_is_refused(owner_api, encoding):
    response = await post_file(owner_api, build_csv().encode(encoding))

    assert get_error(response)[:2] == (422, "unsupported_format")


async def test_home_phone_of_spanish_outlook_is_a_phone(owner_api):
    content = "Nombre,Teléfono del trabajo,Particular\nInés,,910000111\nÓscar,910000112,"

    assert (await import_clients(owner_api, content))[0]["phone"] == "+34910000111"


async def test_byte_order_mark_does_not_hide_the_first_header(owner_api):
    result = await import_file(owner_api, "name,email\nAna,a@example.com".encode("utf-8-sig"))

    assert (result["columns"][0]["header"], result["columns"][0]["field"]) == ("name", "name")


async def test_comma_stays_in_a_file_with_semicolons(owner_api):
    [client] = await import_clients(owner_api, "name;company\nAna Ruiz;Faro, SL")

    assert client["company"] == "Faro, SL"


async def test_comma_stays_in_a_single_column(owner_api):
    clients = await import_clients(owner_api, "Nombre\nRuiz, Ana\nPaz, Leo\n")

    assert clients == [{"name": "Ruiz, Ana"}, {"name": "Paz, Leo"}]


async def test_row_numbers_count_titles_and_empty_rows(owner_api):
    result = await import_file(owner_api, 'Title\n\nname,notes\nAna,"two\nlines"\n\n,no name\n')

    assert list_skipped_rows(result) == [(6, "name_missing")]


async def test_caller_chooses_the_sheet(owner_api):
    workbook = build_workbook(Clientes=[HEADER, INES], Antiguos=[HEADER, OSCAR])

    assert await import_clients(owner_api, workbook, sheetIndex=1) == EXPECTED_CLIENTS[1:]


async def test_caller_declares_a_header(owner_api):
    assert await import_clients(owner_api, "Kunde\nAna", hasHeader=True) == [{"name": "Ana"}]
