from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from cartera.accounts.router import router as accounts_router
from cartera.attachments.router import router as attachments_router
from cartera.auth.router import router as auth_router
from cartera.body_limits import BODY_LIMITS_BY_PATH, BodyLimitMiddleware
from cartera.cache_control import NoStoreMiddleware
from cartera.chat.router import router as chat_router
from cartera.context import Context
from cartera.errors import ERROR_RESPONSES, install_error_handlers
from cartera.exports.router import router as exports_router
from cartera.health.router import router as health_router
from cartera.imports.router import router as imports_router
from cartera.jobs.queue import CeleryJobQueue, JobQueue
from cartera.limits import get_exported_limits
from cartera.logs import configure_logging
from cartera.mail.router import router as mail_router
from cartera.records.router import router as records_router
from cartera.settings import Settings, load_settings
from cartera.sync.router import router as sync_router
from cartera.teams.router import router as teams_router
from cartera.whatsapp.router import router as whatsapp_router

# Routes are matched in order, so the most frequent come first.
ROUTERS = (
    records_router,
    sync_router,
    chat_router,
    attachments_router,
    whatsapp_router,
    auth_router,
    teams_router,
    accounts_router,
    mail_router,
    imports_router,
    exports_router,
    health_router,
)


class Application(FastAPI):
    def openapi(self) -> dict[str, object]:
        return super().openapi() | {"x-limits": get_exported_limits()}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(
    settings: Settings | None = None,
    *,
    job_queue: JobQueue | None = None,
    body_limits_by_path: Mapping[str, int] = BODY_LIMITS_BY_PATH,
) -> FastAPI:
    """Without `settings`, this is the production entry point, which also sets up logging."""
    if settings is None:
        configure_logging()
        settings = load_settings()
    context = Context(settings, job_queue or CeleryJobQueue(settings))

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        context.hint_broker.start_listening()
        yield
        await context.close()

    app = Application(
        title="Cartera",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
        docs=None,
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware, limits_by_path=body_limits_by_path)
    app.add_middleware(NoStoreMiddleware)
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
