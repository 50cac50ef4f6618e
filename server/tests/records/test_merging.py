import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cartera.records.merging import merge_list, merge_text
from tests.support.api import create_record, put_record


async def test_concurrent_notes_keep_every_line(owner_api, member_api):
    client = await create_record(owner_api, "clients", notes="call")
    base = {"notes": "call"}
    await put_record(owner_api, "clients", client["id"], notes="call\nsend quote", baseValues=base)

    response = await put_record(
        member_api, "clients", client["id"], notes="call\nbook room", baseValues=base
    )

    assert response.json()["notes"] == "call\nsend quote\nbook room"


async def test_notes_are_replaced_when_nobody_else_edited_them(owner_api):
    client = await create_record(owner_api, "clients", notes="call")

    response = await put_record(
        owner_api, "clients", client["id"], notes="write", baseValues={"notes": "call"}
    )

    assert response.json()["notes"] == "write"


async def test_concurrent_excluded_dates_both_survive(owner_api, member_api):
    event = await create_record(owner_api, "events", repeatWeekdays=[1])
    base = {"excludedDates": []}
    await put_record(
        owner_api, "events", event["id"], excludedDates=["2027-03-08"], baseValues=base
    )

    response = await put_record(
        member_api, "events", event["id"], excludedDates=["2027-03-15"], baseValues=base
    )

    assert response.json()["excludedDates"] == ["2027-03-08", "2027-03-15"]


@pytest.mark.parametrize(
    ("base", "stored", "edited", "expected"),
    [
        (None, "a", "b", "a\nb"),
        ("a", "a\nb", "a\nb", "a\nb"),
        ("a", "a\nb", None, "a\nb"),
        ("a", None, "a\nb", "b"),
        ("a\nb", "a\nB", "A\nb", "a\nB\nA"),
        ("a", "a\nb\n", "a\n\nc", "a\nb\n\nc"),
    ],
)
def test_merge_text(base, stored, edited, expected):
    assert merge_text(base=base, stored=stored, edited=edited) == expected


item_sets = st.sets(st.integers(0, 6))


@settings(derandomize=True, deadline=None)
@given(base=item_sets, stored=item_sets, edited=item_sets)
def test_merge_list_applies_only_additions_and_removals(base, stored, edited):
    merged = merge_list(base=list(base), stored=list(stored), edited=list(edited))

    assert sorted(merged) == sorted((stored | (edited - base)) - (base - edited))
