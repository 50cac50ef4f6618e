"""Input limits. The OpenAPI file exports them, and the app's forms read the same values."""

from pydantic.alias_generators import to_camel

MEBIBYTE = 1024 * 1024

JSON_BODY_MAX_BYTES = MEBIBYTE
WEBHOOK_BODY_MAX_BYTES = 4 * MEBIBYTE
IMPORT_MAX_BYTES = 20 * MEBIBYTE
IMPORT_WORKBOOK_MAX_BYTES = 60 * MEBIBYTE
ATTACHMENT_MAX_BYTES = 100 * MEBIBYTE

TEAM_NAME_MIN_LENGTH = 2
TEAM_NAME_MAX_LENGTH = 60
NAME_MAX_LENGTH = 200
NOTES_MAX_LENGTH = 20_000
EMAIL_MAX_LENGTH = 254
PHONE_MAX_LENGTH = 50
URL_MAX_LENGTH = 2_000
PASSWORD_MIN_LENGTH = 8
PASSWORD_MAX_LENGTH = 256
INVITE_CODE_MAX_LENGTH = 32
MESSAGE_TEXT_MAX_LENGTH = 4_096

AMOUNT_UPPER_BOUND = 1_000_000_000
AMOUNT_DECIMAL_PLACES_MAX = 3
REMINDER_DAYS_MAX = 3_650
REMINDER_MINUTES_MAX = 28 * 24 * 60
YEAR_MIN = 1900
YEAR_MAX = 2999

ATTACHMENTS_PER_CONTRACT_MAX = 100
ATTENDEES_MAX = 500
EXCLUDED_DATES_MAX = 5_000
SYNC_PAGE_MAX = 5_000
IMPORT_ROWS_MAX = 20_000
IMPORT_COLUMNS_MAX = 300


def get_exported_limits() -> dict[str, int]:
    """Return every limit of this module under its camelCase name."""
    return {
        to_camel(name.lower()): value
        for name, value in sorted(globals().items())
        if name.isupper() and name != "MEBIBYTE"
    }
