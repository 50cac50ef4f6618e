import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice

from cartera import limits
from cartera.exports.formulas import unescape_formulas
from cartera.imports.errors import UnreadableFileError
from cartera.imports.headers import count_recognized_headers
from cartera.imports.readers.rows import HEADER_SEARCH_ROW_COUNT, Sheet, collect_rows

# A tie goes to the first: names contain commas far more often than tabs or semicolons.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 100_000
# Excel's way to name the delimiter. It is not a row.
DELIMITER_DECLARATION = re.compile(r'\A"?sep=(.)"?(?:\r\n|\r|\n)', re.IGNORECASE)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int, int]:
    """Rank by recognized headers, then by even rows. csv.Sniffer fails on a title row."""
    reader = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows = list(islice(filter(any, reader), HEADER_SEARCH_ROW_COUNT))
    header_count, header_width = max(
        ((count_recognized_headers(row[: limits.IMPORT_COLUMNS_MAX]), len(row)) for row in rows),
        default=(0, 0),
    )
    [(width, row_count)] = Counter(map(len, rows)).most_common(1) or [(0, 0)]
    is_single_column = header_count > 0 and header_width == 1
    return header_count, row_count if width > 1 and not is_single_column else 0, header_width > 1


def detect_delimiter(text: str) -> str:
    return max(DELIMITERS, key=lambda delimiter: score_delimiter(text[:SAMPLE_LENGTH], delimiter))


def parse_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    # Without `strict`, an unclosed quote would swallow every row after it.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, cells in enumerate(reader, 1):
            if any(cells):
                yield number, [unescape_formulas(cell) for cell in cells]
    except csv.Error as error:
        raise UnreadableFileError(
            "invalid_quotes", f"Row {number + 1} is not valid CSV: {error}.", row=number + 1
        ) from error


def read_delimited(text: str) -> Sheet:
    declaration = DELIMITER_DECLARATION.match(text)
    if declaration and declaration[1] in DELIMITERS:
        text, delimiter = text[declaration.end() :], declaration[1]
    else:
        delimiter = detect_delimiter(text)
    return Sheet("csv", collect_rows(parse_rows(text, delimiter)))
