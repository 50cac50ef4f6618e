import pytest

from tests.support.whatsapp import ConnectedTeam


@pytest.fixture
async def team(owner_api, context, job_queue):
    return await ConnectedTeam.connect(owner_api, context)


@pytest.fixture
async def chat(team):
    """A connected team whose one conversation has an open window."""
    await team.receive()
    return team
