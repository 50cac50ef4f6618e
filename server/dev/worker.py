"""The production worker with the development settings: `python -m dev.worker`."""

import subprocess
import sys
import warnings
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil

from cartera.worker import run_worker
from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
SHUTDOWN_TIMEOUT_SECONDS = 3


@contextmanager
def run_worker_process() -> Iterator[None]:
    """Run a worker on this process's environment for the duration of the block."""
    worker = psutil.Popen(
        [sys.executable, "-m", "dev.worker"], cwd=SERVER_DIRECTORY, stdin=subprocess.DEVNULL
    )
    try:
        yield
    finally:
        processes = [worker, *worker.children(recursive=True)] if worker.poll() is None else []
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.terminate()
        for process in psutil.wait_procs(processes, timeout=SHUTDOWN_TIMEOUT_SECONDS)[1]:
            process.kill()


if __name__ == "__main__":
    # CI and development containers run as root. In production the warning stays.
    warnings.filterwarnings("ignore", "You're running the worker with superuser privileges")
    run_worker(DevSettings())
