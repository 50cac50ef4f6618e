from typing import Literal

from cartera import limits
from cartera.errors import ApiError

FileErrorCode = Literal[
    "file_empty",
    "file_damaged",
    "unsupported_format",
    "invalid_quotes",
    "too_many_rows",
    "too_many_columns",
    "workbook_too_large",
]


class UnreadableFileError(ApiError):
    """Refuses the whole file. `fields.row` holds the row number when one row is the cause."""

    def __init__(self, code: FileErrorCode, message: str, *, row: int | None = None) -> None:
        super().__init__(422, code, message, fields={"row": str(row)} if row else None)


class TooManyRowsError(UnreadableFileError):
    def __init__(self) -> None:
        super().__init__("too_many_rows", f"file has more than {limits.IMPORT_ROWS_MAX} rows.")
