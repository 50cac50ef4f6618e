"""For each record type: the fields that members edit, and the record that the API returns."""

from datetime import UTC, date, datetime, time
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from cartera import limits
from cartera.schemas import (
    Amount,
    ApiModel,
    BlankAsNone,
    Currency,
    Date,
    E164Phone,
    Email,
    FreeTextPhone,
    Instant,
    Name,
    Notes,
    OptionalName,
    SyncedModel,
    TimeZone,
)


def remove_duplicates(items: list[Any]) -> list[Any]:
    return list(dict.fromkeys(items))


def truncate_to_date(instant: datetime) -> datetime:
    """Return midnight UTC of the date as written, which is how an all-day instant is stored."""
    return datetime.combine(instant.date(), time.min, UTC)


def check_end_after_start(end: date, info: ValidationInfo) -> None:
    if "start" in info.data and end < info.data["start"]:
        raise PydanticCustomError("before_start", "end must be at or after start")


Unique = AfterValidator(remove_duplicates)
Weekday = Annotated[StrictInt, Field(ge=0, le=6)]
ReminderMinutes = Annotated[StrictInt, Field(ge=0, le=limits.REMINDER_MINUTES_MAX)]


class ClientFields(ApiModel):
    name: Name
    company: OptionalName = None
    email: Annotated[Email | None, BlankAsNone] = None
    phone: Annotated[FreeTextPhone | None, BlankAsNone] = None
    notes: Notes = None


class ContactFields(ApiModel):
    client_id: UUID
    name: Name
    phone: Annotated[E164Phone | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    role: OptionalName = None


class ProjectFields(ApiModel):
    client_id: UUID | None = None
    name: Name
    status: Literal["active", "done", "archived"] = "active"
    due_date: Date | None = None


class TaskFields(ApiModel):
    project_id: UUID
    title: Name
    assignee_uid: UUID | None = None
    priority: Literal["low", "medium", "high"] = "medium"
    status: Literal["todo", "doing", "done"] = "todo"
    due_all_day: StrictBool = False
    due_date: Instant | None = None
    notes: Notes = None

    @field_validator("due_date")
    @classmethod
    def normalize_due_date(cls, value: datetime | None, info: ValidationInfo) -> datetime | None:
        return truncate_to_date(value) if value and info.data.get("due_all_day") else value


class EventFields(ApiModel):
    title: Name
    all_day: StrictBool = False
    start: Instant
    end: Instant
    time_zone: TimeZone = "UTC"
    repeat_weekdays: Annotated[list[Weekday], Field(max_length=7), Unique] = []
    repeat_until: Date | None = None
    excluded_dates: Annotated[list[Date], Field(max_length=limits.EXCLUDED_DATES_MAX), Unique] = []
    series_id: UUID | None = None
    client_id: UUID | None = None
    reminder_min: ReminderMinutes | None = None
    attendee_uids: Annotated[list[UUID], Field(max_length=limits.ATTENDEES_MAX), Unique] = []
    notes: Notes = None

    @field_validator("start", "end")
    @classmethod
    def normalize_bound(cls, value: datetime, info: ValidationInfo) -> datetime:
        return truncate_to_date(value) if info.data.get("all_day") else value

    @field_validator("end")
    @classmethod
    def check_end(cls, end: datetime, info: ValidationInfo) -> datetime:
        check_end_after_start(end, info)
        return end


class ContractFields(ApiModel):
    client_id: UUID | None = None
    title: Name
    start: Date
    end: Date
    amount: Amount
    currency: Currency
    reminder_days: Annotated[StrictInt, Field(ge=0, le=limits.REMINDER_DAYS_MAX)] = 30
    attachment_ids: Annotated[
        list[UUID], Field(max_length=limits.ATTACHMENTS_PER_CONTRACT_MAX), Unique
    ] = []
    renewed_from_id: UUID | None = None

    @field_validator("end")
    @classmethod
    def check_end(cls, end: date, info: ValidationInfo) -> date:
        check_end_after_start(end, info)
        return end


class TransactionFields(ApiModel):
    type: Literal["income", "expense"]
    amount: Amount
    currency: Currency
    date: Date
    category: Name
    client_id: UUID | None = None
    note: Notes = None


class Client(ClientFields, SyncedModel):
    pass


class Contact(ContactFields, SyncedModel):
    pass


class Project(ProjectFields, SyncedModel):
    pass


class Task(TaskFields, SyncedModel):
    completed_at: Instant | None


class Event(EventFields, SyncedModel):
    pass


class Contract(ContractFields, SyncedModel):
    pass


class Transaction(TransactionFields, SyncedModel):
    pass
