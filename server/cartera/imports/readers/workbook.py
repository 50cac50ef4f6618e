import io
import zipfile
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime, time
from itertools import islice
from typing import Any

import openpyxl
from openpyxl.utils.escape import unescape

from cartera import limits
from cartera.errors import ApiError, ValidationFailedError
from cartera.exports.formulas import unescape_formulas
from cartera.imports.errors import UnreadableFileError
from cartera.imports.headers import count_recognized_headers
from cartera.imports.readers.rows import HEADER_SEARCH_ROW_COUNT, Sheet, collect_rows

# The parser pads a sparse sheet with empty rows and cells, which the file's size does not bound.
PADDED_CELLS_MAX = 12_000_000
PADDED_ROW_COST = 8
SEARCHED_SHEET_COUNT = 10


class WorkbookTooLargeError(UnreadableFileError):
    def __init__(self, cause: str) -> None:
        super().__init__("workbook_too_large", f"The workbook expands past {cause}.")


def check_archive(content: bytes) -> None:
    # zipfile never returns more than a member's declared size.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if not any(name.startswith("xl/") for name in archive.namelist()):
            raise UnreadableFileError("unsupported_format", "file is a ZIP archive but not XLSX.")
        if sum(item.file_size for item in archive.infolist()) > limits.IMPORT_WORKBOOK_MAX_BYTES:
            raise WorkbookTooLargeError(f"{limits.IMPORT_WORKBOOK_MAX_BYTES} bytes")


def format_cell(value: Any) -> str:
    match value:
        case None:
            return ""
        case str():
            # Excel stores a carriage return as "_x000D_".
            return unescape_formulas(unescape(value).encode(errors="replace").decode())
        case float() if value.is_integer():
            return str(int(value))
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
        case _:
            return str(value)


def parse_rows(worksheet: Any) -> Iterator[tuple[int, list[str]]]:
    # Some programs declare a wrong size, which would cut the rows off.
    worksheet.reset_dimensions()
    cell_count = 0
    for number, values in enumerate(worksheet.iter_rows(values_only=True), 1):
        cell_count += len(values) + PADDED_ROW_COST
        if cell_count > PADDED_CELLS_MAX:
            raise WorkbookTooLargeError(f"{PADDED_CELLS_MAX} cells")
        if any(values):
            yield number, [format_cell(value) for value in values]


def score_worksheet(worksheet: Any) -> int:
    rows = collect_rows(islice(parse_rows(worksheet), HEADER_SEARCH_ROW_COUNT))
    return max((count_recognized_headers(row.cells) for row in rows), default=-1)


def read_worksheet(content: bytes, sheet_index: int | None) -> Sheet:
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=True, data_only=True, keep_links=False
    )
    with closing(workbook):
        worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if sheet_index is None:
            scores = [score_worksheet(sheet) for sheet in worksheets[:SEARCHED_SHEET_COUNT]]
            sheet_index = scores.index(max(scores))
        if sheet_index >= len(worksheets):
            raise ValidationFailedError(
                f"sheetIndex must be below {len(worksheets)}.", {"sheetIndex": "too_large"}
            )
        rows = collect_rows(parse_rows(worksheets[sheet_index]))
    sheet_names = [sheet.title for sheet in worksheets]
    return Sheet("xlsx", rows, sheet_names=sheet_names, sheet_index=sheet_index)


def read_workbook(content: bytes, sheet_index: int | None) -> Sheet:
    """Read the sheet at `sheet_index`, or else the one with the most recognized headers."""
    try:
        check_archive(content)
        return read_worksheet(content, sheet_index)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl passes on whatever its ZIP, XML and value parsers raise.
        raise UnreadableFileError(
            "file_damaged", f"file is not a readable workbook ({type(error).__name__})."
        ) from error
