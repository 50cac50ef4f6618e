import charset_normalizer

from cartera.imports.errors import UnreadableFileError
from cartera.imports.readers.delimited import read_delimited
from cartera.imports.readers.rows import Sheet
from cartera.imports.readers.vcard import is_vcard, read_vcards
from cartera.imports.readers.workbook import read_workbook
from cartera.imports.schemas import ImportOptions

ZIP_SIGNATURE = b"PK\x03\x04"
# What Excel, Outlook and phones write in English and Spanish. A short file fits many others too.
# UTF-16 needs its byte order mark: without one, short cp1252 files also pass as UTF-16.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
NUL_SHARE_MAX = 0.02
# The PDF, HTML and XML that some programs save under a spreadsheet's extension.
FOREIGN_PREFIXES = ("%pdf", "<!doctype", "<html", "<?xml", "<table", "{\\rtf", "{", "[{")


def decode_text(content: bytes) -> str | None:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=10, preemptive_behaviour=False
    ).best()
    return None if match is None else str(match)


def is_foreign_format(text: str) -> bool:
    # A database export can hold a stray NUL, and binary data holds many.
    is_binary = text.count("\x00") > len(text) * NUL_SHARE_MAX
    return is_binary or text.lstrip()[:10].lower().startswith(FOREIGN_PREFIXES)


def read_sheet(content: bytes, options: ImportOptions) -> Sheet:
    """Read `content` by what it holds, since phones report names and types unreliably."""
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, options.sheet_index)
    text = decode_text(content)
    if text is None or is_foreign_format(text):
        raise UnreadableFileError(
            "unsupported_format", "file is not XLSX, or CSV or vCard in UTF-8, UTF-16 or cp1252."
        )
    text = text.replace("\x00", "")
    return read_vcards(text, options.language) if is_vcard(text) else read_delimited(text)
