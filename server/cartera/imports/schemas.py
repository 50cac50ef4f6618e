from typing import Annotated, Literal

from fastapi import UploadFile
from pydantic import Field, TypeAdapter, ValidationError

from cartera.errors import ValidationFailedError
from cartera.schemas import ApiModel, BlankAsNone

ImportField = Literal[
    "name",
    "firstName",
    "middleName",
    "lastName",
    "company",
    "clientName",
    "phone",
    "email",
    "role",
    "notes",
    "ignore",
]
SkipCause = Literal[
    "already_exists",
    "repeated_in_file",
    "name_missing",
    "name_too_long",
    "notes_too_long",
    "not_a_client",
    "card_damaged",
]
DUPLICATE_CAUSES: tuple[SkipCause, ...] = ("already_exists", "repeated_in_file")
Language = Literal["en", "es"]

COLUMN_MAPPING_ADAPTER = TypeAdapter(dict[int, ImportField])


class ImportOptions(ApiModel):
    phone_region: Annotated[Annotated[str, Field(pattern=r"^[A-Za-z]{2}$")] | None, BlankAsNone] = (
        Field(default=None, description="The ISO country of national phone numbers.")
    )
    dry_run: bool = False
    column_mapping: str | None = Field(
        default=None,
        description='JSON that replaces the field of columns, by index: `{"2": "phone"}`.',
    )
    has_header: bool | None = Field(default=None, description="Detected when it is left out.")
    sheet_index: int | None = Field(default=None, ge=0, description="An index of `sheetNames`.")
    language: Language = Field(default="en", description="Of the labels that notes receive.")

    def parse_column_mapping(self) -> dict[int, ImportField]:
        try:
            return COLUMN_MAPPING_ADAPTER.validate_json(self.column_mapping or "{}")
        except ValidationError as error:
            raise ValidationFailedError(
                "columnMapping must be a JSON object from column index to field.",
                {"columnMapping": "invalid"},
            ) from error


class ImportRequest(ImportOptions):
    file: UploadFile


class ImportColumn(ApiModel):
    index: int
    header: str | None
    field: ImportField
    samples: list[str]


class ContactPreview(ApiModel):
    name: str
    phone: str | None
    email: str | None
    role: str | None


class ClientPreview(ApiModel):
    name: str
    company: str | None
    phone: str | None
    email: str | None
    notes: str | None
    is_new: bool = Field(description="False for a stored client that the file adds to.")
    contacts: list[ContactPreview] = Field(description="The first of those that the file adds.")
    contact_count: int


class SkippedRow(ApiModel):
    row: int = Field(description="As a spreadsheet numbers it, or the position of a vCard.")
    cause: SkipCause
    label: str = Field(description="Text that identifies the row.")


class ImportResult(ApiModel):
    file_format: Literal["csv", "xlsx", "vcard"]
    sheet_names: list[str]
    sheet_index: int
    has_header: bool
    columns: list[ImportColumn] = Field(description="Columns with no value are left out.")
    clients: list[ClientPreview] = Field(description="The first 20 that the file adds or extends.")
    created_count: int = Field(description="New clients.")
    created_contact_count: int
    updated_count: int = Field(description="Stored clients that gain a contact or a detail.")
    duplicate_count: int
    errors: list[SkippedRow] = Field(description="Every skipped row, duplicates included.")
