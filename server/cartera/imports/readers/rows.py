from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Literal, NamedTuple

from cartera import limits
from cartera.imports.errors import TooManyRowsError, UnreadableFileError
from cartera.imports.schemas import SkippedRow

# The header is searched for in this many rows, which leaves room for a title above it.
HEADER_SEARCH_ROW_COUNT = 25


class Row(NamedTuple):
    number: int
    cells: list[str]


@dataclass
class Sheet:
    """The rows of a file that hold any text."""

    file_format: Literal["csv", "xlsx", "vcard"]
    rows: list[Row]
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0


def collect_rows(numbered_cells: Iterable[tuple[int, Sequence[str]]]) -> list[Row]:
    """Drop empty rows and trailing empty cells, and stop reading as soon as a limit is passed."""
    rows: list[Row] = []
    for number, cells in numbered_cells:
        if not "".join(cells).strip():
            continue
        if "".join(cells[limits.IMPORT_COLUMNS_MAX :]).strip():
            raise UnreadableFileError(
                "too_many_columns",
                f"Row {number} has more than {limits.IMPORT_COLUMNS_MAX} columns.",
                row=number,
            )
        if len(rows) >= limits.IMPORT_ROWS_MAX + HEADER_SEARCH_ROW_COUNT:
            raise TooManyRowsError
        kept_cells = list(cells[: limits.IMPORT_COLUMNS_MAX])
        while not kept_cells[-1]:
            kept_cells.pop()
        rows.append(Row(number, kept_cells))
    return rows
