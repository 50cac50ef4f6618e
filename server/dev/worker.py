"""The production worker with the development settings: `python -m dev.worker`."""

from cartera.worker import run_worker
from dev.settings import DevSettings

if __name__ == "__main__":
    run_worker(DevSettings())
