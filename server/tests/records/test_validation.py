import pytest

from tests.support.api import create_record, generate_id, get_error, put_new_record, put_record


@pytest.mark.parametrize(
    ("record_type", "field", "value", "expected_code"),
    [
        ("clients", "name", "  ", "required"),
        ("clients", "name", None, "required"),
        ("clients", "name", "x" * 201, "too_long"),
        ("clients", "name", "a\x00b", "invalid"),
        ("clients", "email", "ana", "invalid"),
        ("contacts", "phone", "600 000 001", "invalid"),
        ("projects", "status", "paused", "invalid"),
        ("projects", "dueDate", "2027-02-30", "invalid"),
        ("projects", "dueDate", "0001-01-01", "out_of_range"),
        ("tasks", "dueDate", "2027-03-01T10:00:00", "invalid"),
        ("tasks", "dueDate", 1_800_000_000, "invalid"),
        ("events", "end", "2027-03-01T15:29:59Z", "before_start"),
        ("events", "repeatWeekdays", [7], "too_large"),
        ("events", "reminderMin", -1, "too_small"),
        ("events", "timeZone", "Madrid", "invalid"),
        ("contracts", "end", "2026-12-31", "before_start"),
        ("contracts", "currency", "euro", "invalid"),
        ("transactions", "amount", "0.00", "too_small"),
        ("transactions", "amount", "1000000000", "too_large"),
        ("transactions", "amount", "-5", "invalid"),
        ("transactions", "amount", "1e3", "invalid"),
        ("transactions", "amount", "1.2345", "invalid"),
        ("transactions", "amount", 1.5, "invalid"),
    ],
)
async def test_invalid_field_is_named(owner_api, record_type, field, value, expected_code):
    response = await put_new_record(owner_api, record_type, **{field: value})

    assert get_error(response) == (422, "validation_failed", {field: expected_code})


async def test_missing_fields_are_named_in_camel_case(owner_api):
    response = await put_record(owner_api, "tasks", generate_id())

    assert response.json()["fields"] == {"projectId": "required", "title": "required"}


async def test_edit_is_validated_with_the_stored_fields(owner_api):
    event = await create_record(owner_api, "events")

    response = await put_record(owner_api, "events", event["id"], start="2027-04-01T00:00:00Z")

    assert get_error(response) == (422, "validation_failed", {"end": "before_start"})


@pytest.mark.parametrize(
    ("record_type", "field", "value", "expected"),
    [
        ("clients", "name", " Óscar 🌻 ", "Óscar 🌻"),
        ("clients", "email", "", None),
        ("clients", "phone", "ext. 12, ask for Ana", "ext. 12, ask for Ana"),
        ("clients", "notes", "  indented\n", "  indented\n"),
        ("tasks", "dueDate", "2027-03-01T10:30:00-05:00", "2027-03-01T15:30:00.000Z"),
        ("tasks", "dueDate", "2027-03-01T15:30:00.123999Z", "2027-03-01T15:30:00.123Z"),
        ("events", "repeatWeekdays", [1, 3, 1], [1, 3]),
        ("transactions", "amount", "5", "5.00"),
        ("transactions", "amount", "0.5", "0.50"),
        ("transactions", "amount", "12.345", "12.345"),
        ("transactions", "amount", "999999999.990", "999999999.99"),
    ],
)
async def test_value_is_returned_in_its_normal_form(owner_api, record_type, field, value, expected):
    record = await create_record(owner_api, record_type, **{field: value})

    assert record[field] == expected


async def test_all_day_instant_keeps_only_its_date(owner_api):
    task = await create_record(
        owner_api, "tasks", dueAllDay=True, dueDate="2027-03-01T00:00:00+13:00"
    )

    assert task["dueDate"] == "2027-03-01T00:00:00.000Z"
