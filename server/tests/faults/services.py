"""A PostgreSQL cluster, a Redis server and a small volume that belong to one test."""

import os
import shutil
import signal
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import psycopg
import redis

from tests.faults.processes import Process, hold_port, run_command
from tests.support.servers import wait_until

# PostgreSQL refuses to run as root.
POSTGRES_OPTIONS = {"user": "nobody"} if os.getuid() == 0 else {}


def find_postgres_program(name):
    """Debian keeps the server's programs off the PATH."""
    paths = [shutil.which(name), *sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))[::-1]]
    path = next(filter(None, paths), None)
    assert path, f"{name} was not found. Add PostgreSQL's bin directory to PATH."
    return path


class PostgresCluster:
    def __init__(self, directory):
        self.data_directory = directory / "postgres"
        self.held_socket = hold_port()
        port = self.held_socket.getsockname()[1]
        self.server_url = f"postgresql://cartera@127.0.0.1:{port}/postgres"
        self.url = f"postgresql://cartera@127.0.0.1:{port}/cartera"
        command = [
            *(find_postgres_program("postgres"), "-D", self.data_directory),
            *("-h", "127.0.0.1", "-p", port, "-k", "", "-c", "log_error_verbosity=terse"),
        ]
        self.process = Process(command, directory / "postgres.log", cwd="/", **POSTGRES_OPTIONS)

    async def create(self):
        self.data_directory.mkdir()
        if POSTGRES_OPTIONS:
            shutil.chown(self.data_directory, **POSTGRES_OPTIONS)
        await run_command(
            *(find_postgres_program("initdb"), "-D", self.data_directory, "--username=cartera"),
            *("--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync"),
            cwd="/",
            **POSTGRES_OPTIONS,
        )
        await self.start()
        await self.recreate_database()

    async def recreate_database(self):
        option = f"--maintenance-db={self.server_url}"
        await run_command("dropdb", option, "--if-exists", "--force", "cartera")
        await run_command("createdb", option, "cartera")

    async def start(self):
        self.process.start()
        await wait_until(self.is_ready)

    def is_ready(self):
        self.process.require_running()
        with suppress(psycopg.OperationalError), psycopg.connect(self.server_url):
            return True
        return False

    async def shut_down(self):
        await self.process.stop(signal.SIGINT)

    async def crash(self):
        """End every backend without a checkpoint, so that the next start replays the log."""
        await self.process.stop(signal.SIGQUIT)

    def execute(self, statement):
        with psycopg.connect(self.url) as connection:
            cursor = connection.execute(statement)
            return cursor.fetchall() if cursor.description else None

    async def close(self):
        if self.process.child:
            await self.crash()
        self.held_socket.close()


class RedisServer:
    def __init__(self, directory):
        self.held_socket = hold_port()
        port = self.held_socket.getsockname()[1]
        self.url = f"redis://127.0.0.1:{port}/0"
        self.client = redis.Redis.from_url(self.url, retry=None)
        command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
        self.process = Process(command, directory / "redis.log", cwd=directory)

    async def start(self):
        self.process.start()
        await wait_until(self.is_ready)

    def is_ready(self):
        self.process.require_running()
        with suppress(redis.ConnectionError):
            return self.client.ping()
        return False

    def count_consumers(self):
        return sum(client["cmd"] == "brpop" for client in self.client.client_list())

    def close(self):
        self.process.kill()
        self.held_socket.close()


@asynccontextmanager
async def mount_small_volume(directory, *, size_bytes):
    """Yield the path of a tmpfs. It lives in a namespace of its own, so it needs no root."""
    mount_point = directory / "volume"
    mount_point.mkdir()
    script = f'mount -t tmpfs -o size={size_bytes} tmpfs "$0" && echo mounted && exec sleep 600'
    command = ["unshare", "--user", "--map-root-user", "--mount", "sh", "-c", script, mount_point]
    holder = Process(command, directory / "volume.log")

    def is_mounted():
        holder.require_running()
        return holder.read_log() == "mounted\n"

    holder.start()
    try:
        await wait_until(is_mounted)
        yield Path(f"/proc/{holder.child.pid}/root{mount_point}")
    finally:
        holder.kill()
