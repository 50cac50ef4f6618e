import io
import zipfile

import pytest

from cartera import limits
from tests.support.api import get_error
from tests.support.imports import build_workbook, import_file, post_file

WORKBOOK = build_workbook(Clients=[["name"], ["Ana"]])
SHEET_PATH = "xl/worksheets/sheet1.xml"


def rewrite_sheet(old, new):
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(WORKBOOK)) as source,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, content.replace(old, new) if name == SHEET_PATH else content)
    return buffer.getvalue()


def build_rows(row_count):
    return "name\n" + "".join(f"Client {number}\n" for number in range(row_count))


CASES = {
    "empty": (lambda: b"", "file_empty"),
    "header only": (lambda: "name,email\n", "file_empty"),
    "PDF": (lambda: b"%PDF-1.7\nname", "unsupported_format"),
    "XLS": (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64), "unsupported_format"),
    "truncated workbook": (lambda: WORKBOOK[:-200], "file_damaged"),
    "malformed sheet": (lambda: rewrite_sheet(b"</row>", b""), "file_damaged"),
    "rows": (lambda: build_rows(limits.IMPORT_ROWS_MAX + 1), "too_many_rows"),
    "cards": (lambda: "BEGIN:VCARD\n" * (limits.IMPORT_ROWS_MAX + 1), "too_many_rows"),
    "columns": (lambda: "name\t" * (limits.IMPORT_COLUMNS_MAX + 1), "too_many_columns"),
    "expansion": (
        lambda: rewrite_sheet(b"</sheetData>", b" " * limits.IMPORT_WORKBOOK_MAX_BYTES),
        "workbook_too_large",
    ),
    "distant row": (
        lambda: rewrite_sheet(b'row r="2"', b'row r="9999999999"'),
        "workbook_too_large",
    ),
}


@pytest.mark.parametrize("case", CASES)
async def test_unreadable_file_is_refused_with_its_cause(owner_api, case):
    build_content, code = CASES[case]

    response = await post_file(owner_api, build_content())

    assert get_error(response)[:2] == (422, code)


async def test_file_at_the_row_limit_is_accepted(owner_api):
    result = await import_file(owner_api, build_rows(limits.IMPORT_ROWS_MAX), dryRun=True)

    assert result["createdCount"] == limits.IMPORT_ROWS_MAX


async def test_oversized_file_is_refused(owner_api):
    response = await post_file(owner_api, b"x" * (limits.IMPORT_MAX_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large", None)


async def test_unclosed_quote_is_refused_with_its_row(owner_api):
    response = await post_file(owner_api, 'name,notes\nAna,ok\nLeo,"open\nEva,lost')

    assert get_error(response) == (422, "invalid_quotes", {"row": "3"})


@pytest.mark.parametrize("mapping", [{0: "age"}, {7: "name"}, ["name"]])
async def test_invalid_column_mapping_is_refused(owner_api, mapping):
    response = await post_file(owner_api, "name\nAna", mapping=mapping)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["columnMapping"])
