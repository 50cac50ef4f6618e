"""The production entry points, run from a copy of the server that holds no dev/ or tests/."""

import os
import shutil
import sys
from contextlib import suppress
from pathlib import Path

import httpx

from tests.faults.processes import Process, hold_port, run_command
from tests.faults.services import PostgresCluster, RedisServer
from tests.support.api import ApiClient
from tests.support.servers import get_address, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
PROGRAM_DIRECTORY = Path(sys.executable).parent
REQUEST_TIMEOUT_SECONDS = 30


def copy_release(directory):
    """Copy the files that the Dockerfile puts in the image."""
    for name in ("cartera", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "alembic.ini", directory)


class RemoteApiClient(ApiClient):
    def __init__(self, url):
        httpx.AsyncClient.__init__(
            self, base_url=url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )


class ApiServer:
    def __init__(self, deployment, name):
        self.held_socket = hold_port()
        self.url = f"http://{get_address(self.held_socket)}"
        port = self.held_socket.getsockname()[1]
        command = ["uvicorn", "--factory", "cartera.main:create_app", "--port", port]
        self.process = deployment.create_process(name, command)

    async def start(self):
        self.process.start()
        async with RemoteApiClient(self.url) as api:
            await wait_until(lambda: self.is_healthy(api))

    async def is_healthy(self, api):
        self.process.require_running()
        with suppress(httpx.TransportError):
            return (await api.get("/health")).is_success
        return False

    async def sign_up(self, **fields):
        return await RemoteApiClient(self.url).sign_up(**fields)


class Deployment:
    def __init__(self, directory, *, whatsapp_api_url, smtp_url):
        self.directory = directory
        self.release_directory = directory / "release"
        self.storage_directory = directory / "storage"
        self.postgres = PostgresCluster(directory)
        self.redis = RedisServer(directory)
        self.processes = []
        self.api_servers = []
        self.environment = {
            "PATH": f"{PROGRAM_DIRECTORY}{os.pathsep}{os.environ['PATH']}",
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "SECRET_KEY": "key-of-the-fault-tests-0123456789abcdef",
            "STORAGE_DIRECTORY": str(self.storage_directory),
            "WHATSAPP_API_URL": whatsapp_api_url,
            "SMTP_URL": smtp_url,
            "MAIL_FROM": "cartera@example.com",
            "BCRYPT_ROUNDS": "4",
            # The image runs as its own user, but a test machine may run as root.
            "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
        }

    async def install(self):
        copy_release(self.release_directory)
        await self.postgres.create()
        await self.redis.start()
        await self.run_command("alembic", "upgrade", "head")

    async def run_command(self, *command):
        return await run_command(*command, cwd=self.release_directory, env=self.environment)

    def create_process(self, name, command):
        log_path = self.directory / f"{name}.log"
        self.processes.append(
            Process(command, log_path, cwd=self.release_directory, env=self.environment)
        )
        return self.processes[-1]

    async def start_api(self, name="api"):
        server = ApiServer(self, name)
        self.api_servers.append(server)
        await server.start()
        return server

    async def start_worker(self, name="worker"):
        expected_count = self.redis.count_consumers() + 1
        worker = self.create_process(name, ["python", "-m", "cartera.worker"])
        worker.start()
        await wait_until(lambda: self.redis.count_consumers() == expected_count)
        return worker

    def read_logs(self):
        return "".join(process.read_log() for process in self.processes)

    async def close(self):
        for process in self.processes:
            process.kill()
        for server in self.api_servers:
            server.held_socket.close()
        self.redis.close()
        await self.postgres.close()
