"""Observations that several fault tests share."""

import asyncio
from contextlib import suppress

from tests.support.servers import wait_until
from tests.support.whatsapp import ConnectedTeam

IDLE_SECONDS = 1


async def open_chat(api):
    """Connect the team of `api` to the WhatsApp stand-in, with one open conversation."""
    team = await ConnectedTeam.connect(api, context=None)
    await team.receive()
    return team


async def post_text(team, text):
    response = await team.post_message(text=text)
    assert response.status_code == 201, response.text


async def wait_for_last_message(team, field, expected_value):
    async def has_value():
        return (await team.get_last_message())[field] == expected_value

    await wait_until(has_value)


async def drain_hints(websocket):
    """Read until the socket is idle, so that the next hint belongs to the next write."""
    with suppress(TimeoutError):
        while True:
            await asyncio.wait_for(websocket.recv(), IDLE_SECONDS)
