"""A write that waits for the team's lock must see what the lock's holder committed."""

import asyncio
from uuid import UUID

import pytest

from cartera.sync.revisions import lock_team
from tests.support.api import create_record, generate_id, get_error, put_record
from tests.support.locks import wait_for_blocked_queries


@pytest.fixture
def send_queued(context, owner_api):
    async def send_requests(*requests):
        """Start every request before the first one commits, and return the last response."""
        tasks = []
        async with context.begin() as transaction:
            await lock_team(transaction, team_id=UUID(owner_api.team["id"]))
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_blocked_queries(context, len(tasks))
        return (await asyncio.gather(*tasks))[-1]

    return send_requests


async def test_waiting_edit_merges_with_the_edit_before_it(owner_api, send_queued):
    client = await create_record(owner_api, "clients", notes="call")
    base = {"notes": "call"}

    response = await send_queued(
        put_record(owner_api, "clients", client["id"], notes="call\nquote", baseValues=base),
        put_record(owner_api, "clients", client["id"], notes="call\nvisit", baseValues=base),
    )

    assert response.json()["notes"] == "call\nquote\nvisit"


async def test_waiting_edit_restores_a_value_that_the_edit_before_it_changed(
    owner_api, send_queued
):
    client = await create_record(owner_api, "clients", name="Lumen")

    response = await send_queued(
        put_record(owner_api, "clients", client["id"], name="Faro"),
        put_record(owner_api, "clients", client["id"], name="Lumen"),
    )

    assert response.json()["name"] == "Lumen"


async def test_waiting_edit_finds_the_record_created_before_it(owner_api, send_queued):
    client_id = generate_id()

    response = await send_queued(
        put_record(owner_api, "clients", client_id, name="Lumen"),
        put_record(owner_api, "clients", client_id, company="Lumen SL", baseValues={}),
    )

    assert (response.json()["name"], response.json()["company"]) == ("Lumen", "Lumen SL")


async def test_waiting_write_does_not_restore_the_record_deleted_before_it(owner_api, send_queued):
    client = await create_record(owner_api, "clients")

    response = await send_queued(
        owner_api.delete(f"/records/clients/{client['id']}"),
        put_record(owner_api, "clients", client["id"], name="Lumen"),
    )

    assert get_error(response)[:2] == (410, "record_deleted")


async def test_waiting_retry_of_a_creation_changes_nothing(owner_api, send_queued):
    client_id = generate_id()

    response = await send_queued(
        put_record(owner_api, "clients", client_id, name="First", idempotency_key="create-1"),
        put_record(owner_api, "clients", client_id, name="Second", idempotency_key="create-1"),
    )

    assert response.json()["name"] == "First"
