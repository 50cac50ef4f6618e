"""Finds a sheet's header and data rows, and the field that each column fills."""

from collections.abc import Sequence
from dataclasses import dataclass

from cartera import limits
from cartera.errors import ValidationFailedError
from cartera.imports.errors import TooManyRowsError, UnreadableFileError
from cartera.imports.headers import count_recognized_headers, recognize_headers
from cartera.imports.readers.rows import HEADER_SEARCH_ROW_COUNT, Row, Sheet
from cartera.imports.schemas import ImportColumn, ImportField, ImportOptions
from cartera.imports.text import clean_text, collapse_whitespace
from cartera.imports.values import VALUE_SEPARATOR, is_email, is_placeholder, resembles_phone

SAMPLE_COUNT = 3
SAMPLE_MAX_LENGTH = 80
INFERENCE_VALUE_COUNT = 50
NAME_FIELDS = {"name", "firstName", "lastName", "company", "clientName"}

# Cartera's own files. Their `name` differs in meaning, and their ids identify the records.
EXPORT_LAYOUTS: list[dict[str, ImportField]] = [
    {"id": "ignore", "name": "clientName", "company": "company", "createdAt": "ignore"},
    {"id": "ignore", "clientId": "ignore", "clientName": "clientName", "createdAt": "ignore"},
]


@dataclass
class Layout:
    header: Row | None
    rows: list[Row]
    columns: list[ImportColumn]
    is_export: bool


def has_contact_details(row: Row) -> bool:
    return any(is_email(cell.strip()) or resembles_phone(cell.strip()) for cell in row.cells)


def count_values(row: Row) -> int:
    return sum(bool(cell.strip()) for cell in row.cells)


def find_recognized_header(rows: Sequence[Row]) -> int | None:
    best_index, best_count = None, 0
    for index, row in enumerate(rows):
        count = 0 if has_contact_details(row) else count_recognized_headers(row.cells)
        # One recognized word can also be a title ("Clients") or a value ("Mobile").
        is_below_titles = all(count_values(title) == 1 for title in rows[:index])
        is_as_wide_as_data = all(count_values(row) * 2 > count_values(item) for item in rows)
        if count > best_count and (count > 1 or (is_below_titles and is_as_wide_as_data)):
            best_index, best_count = index, count
    return best_index


def find_table_start(rows: Sequence[Row]) -> int:
    """Return the index after any title: single cells that an empty row or a header follows."""
    index = next((index for index, row in enumerate(rows) if count_values(row) > 1), 0)
    is_title = index > 0 and (
        rows[index].number > rows[index - 1].number + 1 or resembles_header(rows[index:])
    )
    return index if is_title else 0


def resembles_header(rows: Sequence[Row]) -> bool:
    first_row, *other_rows = rows
    return (
        not has_contact_details(first_row)
        and any(map(has_contact_details, other_rows))
        and all(count_values(row) <= count_values(first_row) for row in other_rows)
    )


def split_header(rows: list[Row], has_header: bool | None) -> tuple[Row | None, list[Row]]:
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    index = find_recognized_header(first_rows)
    is_header = index is not None
    if index is None:
        index = find_table_start(first_rows)
        is_header = resembles_header(first_rows[index:])
    if is_header if has_header is None else has_header:
        return rows[index], rows[index + 1 :]
    return None, rows[index:]


def collect_values(rows: Sequence[Row], *, is_export: bool) -> dict[int, list[str]]:
    """Return the first values of each column that has any."""
    values_by_index: dict[int, list[str]] = {}
    for row in rows:
        for index, cell in enumerate(row.cells):
            if not cell or len(values_by_index.get(index, ())) >= INFERENCE_VALUE_COUNT:
                continue
            if is_export or not is_placeholder(cell):
                values_by_index.setdefault(index, []).append(clean_text(cell))
    return dict(sorted(values_by_index.items()))


def infer_field(values: Sequence[str], assigned_fields: set[ImportField | None]) -> ImportField:
    """Choose the field of a column with no recognized header. It never displaces one that has."""
    majority = len(values) / 2
    if sum(map(is_email, values)) > majority:
        return "notes" if "email" in assigned_fields else "email"
    if sum(map(resembles_phone, values)) > majority:
        return "notes" if "phone" in assigned_fields else "phone"
    is_text = sum(any(map(str.isalpha, value)) for value in values) > majority
    return "name" if is_text and not assigned_fields & NAME_FIELDS else "notes"


def find_export_fields(headers: dict[int, str]) -> dict[int, ImportField] | None:
    for layout in EXPORT_LAYOUTS:
        if layout.keys() <= set(headers.values()):
            fields: dict[str, ImportField] = {**layout, "updatedAt": "ignore"}
            return {index: fields[header] for index, header in headers.items() if header in fields}
    return None


def list_samples(values: Sequence[str]) -> list[str]:
    texts = (collapse_whitespace(value.replace(VALUE_SEPARATOR, ", ")) for value in values)
    return [text[:SAMPLE_MAX_LENGTH] for text in dict.fromkeys(texts)][:SAMPLE_COUNT]


def detect_layout(sheet: Sheet, options: ImportOptions) -> Layout:
    has_header = True if sheet.file_format == "vcard" else options.has_header
    header, rows = split_header(sheet.rows, has_header) if sheet.rows else (None, [])
    if not rows and not sheet.skipped_rows:
        raise UnreadableFileError("file_empty", "file has no data rows.")
    if len(rows) > limits.IMPORT_ROWS_MAX:
        raise TooManyRowsError

    header_cells = header.cells if header else []
    headers = {
        index: collapse_whitespace(clean_text(cell))[:SAMPLE_MAX_LENGTH]
        for index, cell in enumerate(header_cells)
    }
    export_fields = find_export_fields(headers)
    values_by_index = collect_values(rows, is_export=export_fields is not None)
    column_mapping = options.parse_column_mapping()
    if any(index not in values_by_index and index not in headers for index in column_mapping):
        raise ValidationFailedError(
            "columnMapping names a column that the file lacks.", {"columnMapping": "not_found"}
        )

    fields = recognize_headers(headers) | (export_fields or {})
    columns = []
    for index, values in values_by_index.items():
        field = fields.get(index) or infer_field(values, set(fields.values()))
        fields[index] = field
        columns.append(
            ImportColumn(
                index=index,
                header=headers.get(index) or None,
                field=column_mapping.get(index, field),
                samples=list_samples(values),
            )
        )
    return Layout(header, rows, columns, is_export=export_fields is not None)
