"""Child processes that a test starts, stops and kills."""

import asyncio
import os
import signal
import socket
import subprocess
from contextlib import suppress

STOP_TIMEOUT_SECONDS = 30


def hold_port():
    """Return a socket that keeps its port from other programs while the service is down.

    The service can still listen there, as it also sets SO_REUSEADDR.
    """
    held_socket = socket.socket()
    held_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    held_socket.bind(("127.0.0.1", 0))
    return held_socket


async def run_command(*command, **options):
    result = await asyncio.to_thread(
        subprocess.run, command, capture_output=True, text=True, timeout=120, **options
    )
    assert result.returncode == 0, f"{command} failed: {result.stderr}"
    return result.stdout + result.stderr


class Process:
    """A command in its own process group, with its output appended to `log_path`."""

    def __init__(self, command, log_path, **options):
        self.command = [str(item) for item in command]
        self.log_path = log_path
        self.options = options
        self.child = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.child = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.options,
            )

    def require_running(self):
        assert self.child.poll() is None, f"{self.command} exited: {self.read_log()}"

    async def stop(self, signal_number=signal.SIGTERM):
        """Signal the main process only, as a service manager does, and return its exit code."""
        self.child.send_signal(signal_number)
        exit_code = await asyncio.to_thread(self.child.wait, STOP_TIMEOUT_SECONDS)
        self.kill()
        return exit_code

    def kill(self):
        if self.child is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
            self.child.wait()
            self.child = None

    def read_log(self):
        return self.log_path.read_text(errors="replace")
