"""Each test has a deployment of its own, and touches no service that was already running."""

import tempfile
from contextlib import AsyncExitStack
from pathlib import Path
from types import SimpleNamespace

import pytest
from fastapi import FastAPI

from dev.mail.inbox import run_smtp_server
from dev.whatsapp.router import PATH_PREFIX
from dev.whatsapp.router import router as whatsapp_router
from tests.faults.deployment import Deployment
from tests.support import servers

# Celery waits up to 30 s between two attempts to reach Redis.
RECOVERY_TIMEOUT_SECONDS = 90


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    monkeypatch.setattr(servers, "TIMEOUT_SECONDS", RECOVERY_TIMEOUT_SECONDS)


@pytest.fixture
async def deployment(extend_timeouts):
    whatsapp_stand_in = FastAPI()
    whatsapp_stand_in.include_router(whatsapp_router)
    # A ConnectedTeam gets no status webhooks, so the stand-in reads no setting.
    whatsapp_stand_in.state.context = SimpleNamespace(settings=None)

    async with AsyncExitStack() as stack:
        # Unlike pytest's tmp_path, this directory can be opened to PostgreSQL's user.
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix="cartera-")))
        directory.chmod(0o755)  # noqa: ASYNC240
        stand_in_url = await stack.enter_async_context(servers.serve_app(whatsapp_stand_in))
        deployment = Deployment(
            directory,
            whatsapp_api_url=f"{stand_in_url}{PATH_PREFIX}",
            smtp_url=stack.enter_context(run_smtp_server()),
        )
        stack.push_async_callback(deployment.close)
        await deployment.install()
        yield deployment
        # pytest shows this only for a failed test.
        lines = deployment.read_logs().splitlines()
        print(*(line for line in lines if "uvicorn.access" not in line), sep="\n")


@pytest.fixture
async def api_server(deployment):
    return await deployment.start_api()


@pytest.fixture
async def worker(deployment):
    return await deployment.start_worker()


@pytest.fixture
async def owner_api(api_server):
    return await api_server.sign_up()
