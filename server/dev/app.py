import sys
from collections import UserDict
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cartera.body_limits import BODY_LIMITS_BY_PATH
from cartera.jobs.queue import JobQueue
from cartera.main import create_app
from cartera.settings import Settings
from dev.mail.router import router as mail_router
from dev.seeding import router as seeding_router
from dev.whatsapp.router import router as whatsapp_router


class DevBodyLimits(UserDict[str, int]):
    """Lifts the limit of the dev routes, which take whole teams and WhatsApp's uploads."""

    def get(self, key: str, default: Any = None) -> Any:
        return sys.maxsize if key.startswith("/dev/") else super().get(key, default)


def create_dev_app(settings: Settings, *, job_queue: JobQueue | None = None) -> FastAPI:
    """Return the production app, with the routes of the stand-ins and CORS for the preview."""
    app = create_app(
        settings,
        job_queue=job_queue,
        body_limits_by_path=DevBodyLimits(BODY_LIMITS_BY_PATH),
    )
    for router in (seeding_router, whatsapp_router, mail_router):
        app.include_router(router, include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
