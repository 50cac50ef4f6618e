"""One database and one app for each test process. Tests are isolated by having their own teams."""

import pytest

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.mail.inbox import inbox, run_smtp_server
from dev.settings import DevSettings
from tests.support.api import ApiClient
from tests.support.jobs import RecordingJobQueue
from tests.support.mail import Mailbox
from tests.support.servers import get_address, reserve_port, serve_app


@pytest.fixture(scope="session")
def api_socket():
    with reserve_port() as bound_socket:
        yield bound_socket


@pytest.fixture(scope="session")
def settings(api_socket, tmp_path_factory):
    api_url = f"http://{get_address(api_socket)}"
    with create_temporary_database() as database_url:
        yield DevSettings(
            database_url=database_url,
            storage_directory=tmp_path_factory.mktemp("storage"),
            public_url=api_url,
            whatsapp_api_url=f"{api_url}/dev/whatsapp",
            smtp_url=None,
        )


@pytest.fixture(scope="session")
async def app(settings, api_socket):
    """The dev app. It also listens at `api_url`, for WebSockets and for its stand-ins."""
    app = create_dev_app(settings, job_queue=RecordingJobQueue())
    async with serve_app(app, api_socket):
        yield app


@pytest.fixture
def api_url(app, settings):
    return settings.public_url


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def job_queue(context):
    """The jobs that this test triggers. `await job_queue.run_jobs(context)` runs them."""
    context.job_queue.jobs.clear()
    return context.job_queue


@pytest.fixture
def mailbox(context, job_queue, monkeypatch):
    """Configures mail. Without this fixture, the app has none."""
    with run_smtp_server() as smtp_url:
        monkeypatch.setattr(context.settings, "smtp_url", smtp_url)
        yield Mailbox(inbox, context, job_queue)


@pytest.fixture
def refusing_address():
    """A host and port that refuse connections, to stand for a service that is down."""
    with reserve_port() as bound_socket:
        yield get_address(bound_socket)


@pytest.fixture
def anonymous_api(app):
    return ApiClient(app)


@pytest.fixture
async def owner_api(app):
    return await ApiClient(app).sign_up(teamName="Estudio Norte", name="Marta Vidal")


@pytest.fixture
async def member_api(app, owner_api):
    """A second member of `owner_api`'s team."""
    return await ApiClient(app).sign_up(inviteCode=owner_api.team["inviteCode"], name="Leo Paz")


@pytest.fixture
async def other_team_api(app):
    """The owner of an unrelated team."""
    return await ApiClient(app).sign_up(teamName="Taller Sur")
