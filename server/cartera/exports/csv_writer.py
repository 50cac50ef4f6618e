"""Writes rows as the CSV that Excel reads with a double click."""

import codecs
import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from cartera.exports.formulas import escape_formulas
from cartera.exports.schemas import CsvOptions

Rows = Iterable[Sequence[Any]]

DELIMITERS = {"comma": ",", "semicolon": ";"}
DECIMAL_SEPARATORS = {"comma": ".", "semicolon": ","}
# While its flag is set, only the UTC date of an instant counts.
ALL_DAY_FLAGS = {"start": "allDay", "end": "allDay", "dueDate": "dueAllDay"}


class CsvWriter:
    def __init__(self, headers: Sequence[str], options: CsvOptions) -> None:
        self.headers = headers
        self.delimiter = DELIMITERS[options.csv_format]
        self.decimal_separator = DECIMAL_SEPARATORS[options.csv_format]
        self.time_zone = ZoneInfo(options.time_zone)
        self.all_day_indexes = [
            (headers.index(header), headers.index(flag))
            for header, flag in ALL_DAY_FLAGS.items()
            if header in headers and flag in headers
        ]

    def format_value(self, value: Any) -> str:
        match value:
            case None:
                return ""
            case str():
                return escape_formulas(value)
            case datetime():
                # Excel reads a date with an offset or a "T" as text.
                return value.astimezone(self.time_zone).strftime("%Y-%m-%d %H:%M:%S")
            case bool():
                return "true" if value else "false"
            case Decimal():
                return f"{value:.3f}".removesuffix("0").replace(".", self.decimal_separator)
            case list():
                return escape_formulas(" | ".join(map(str, value)))
            case _:
                return str(value)

    def format_row(self, row: Sequence[Any]) -> list[str]:
        cells = [self.format_value(value) for value in row]
        for index, flag_index in self.all_day_indexes:
            if row[flag_index] and row[index]:
                cells[index] = row[index].astimezone(UTC).date().isoformat()
        return cells

    def encode_cells(self, rows: Iterable[Sequence[str]]) -> bytes:
        buffer = io.StringIO()
        csv.writer(buffer, delimiter=self.delimiter).writerows(rows)
        return buffer.getvalue().encode()

    def generate_chunks(self, batches: Iterable[Rows]) -> Iterator[bytes]:
        # Without the byte order mark, Excel decodes the file with the system's code page.
        yield codecs.BOM_UTF8 + self.encode_cells([self.headers])
        for rows in batches:
            yield self.encode_cells(map(self.format_row, rows))
