"""The development entry point: `python -m dev`. Prints one JSON line once the API is serving."""

import argparse
import json
import os
import signal
import socket
import sys
import tempfile
import threading
from contextlib import ExitStack

import uvicorn

from dev.app import create_dev_app
from dev.databases import create_temporary_database, prepare_database
from dev.mail.inbox import run_smtp_server
from dev.settings import DevSettings
from dev.worker import run_worker_process

SHUTDOWN_TIMEOUT_SECONDS = 3
# Longer than the idle timeout of HTTP clients, so that they never reuse a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


class AnnouncingServer(uvicorn.Server):
    def __init__(self, config: uvicorn.Config, announcement: dict[str, str]) -> None:
        super().__init__(config)
        self.announcement = announcement

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        if self.started:
            print(json.dumps(self.announcement), flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 picks a free port")
    parser.add_argument("--with-worker", action="store_true", help="also run a Celery worker")
    parser.add_argument(
        "--temporary", action="store_true", help="use a database and files that are dropped at exit"
    )
    parser.add_argument(
        "--exit-with-parent", action="store_true", help="exit when standard input closes"
    )
    return parser.parse_args()


def create_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(f"Cannot listen on {host}:{port}: {error.strerror}.") from None


def terminate_when_input_closes() -> None:
    while os.read(sys.stdin.fileno(), 1024):
        pass
    os.kill(os.getpid(), signal.SIGTERM)


def main() -> None:
    arguments = parse_arguments()
    # uvicorn raises the signal again after its shutdown. The default action would skip clean-up.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    if arguments.exit_with_parent:
        threading.Thread(target=terminate_when_input_closes, daemon=True).start()

    with ExitStack() as stack:
        listener = stack.enter_context(create_listener(arguments.host, arguments.port))
        host = "127.0.0.1" if arguments.host == "0.0.0.0" else arguments.host
        api_url = f"http://{host}:{listener.getsockname()[1]}"

        # The worker process reads the same settings from the environment.
        os.environ.setdefault("PUBLIC_URL", api_url)
        os.environ["WHATSAPP_API_URL"] = f"{api_url}/dev/whatsapp"
        os.environ.setdefault("SMTP_URL", stack.enter_context(run_smtp_server()))
        if arguments.temporary:
            os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
            directory = stack.enter_context(tempfile.TemporaryDirectory(prefix="cartera-"))
            os.environ.setdefault("STORAGE_DIRECTORY", directory)
        else:
            prepare_database(DevSettings().database_url)
        settings = DevSettings()

        if arguments.with_worker:
            stack.enter_context(run_worker_process())
        config = uvicorn.Config(
            create_dev_app(settings),
            log_level="warning",
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        announcement = {
            "apiUrl": api_url,
            "databaseUrl": settings.database_url,
            "storageDirectory": str(settings.storage_directory),
        }
        try:
            AnnouncingServer(config, announcement).run([listener])
        finally:
            # A second signal, as from Ctrl-C and then the parent, must not interrupt clean-up.
            for signal_number in (signal.SIGINT, signal.SIGTERM):
                signal.signal(signal_number, signal.SIG_IGN)


if __name__ == "__main__":
    main()
