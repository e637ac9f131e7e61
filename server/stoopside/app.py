import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from stoopside.api import create_api
from stoopside.body_limit import BodyLimitMiddleware
from stoopside.database import create_engine, create_session_factory
from stoopside.error_handlers import add_error_handlers
from stoopside.live.hub import LiveHub
from stoopside.live.listener import run_listener
from stoopside.live.publisher import EventPublisher
from stoopside.mail.mailer import Mailer
from stoopside.maintenance.scheduler import run_scheduler
from stoopside.notifications.gateway import InboxPushGateway, PushGateway
from stoopside.settings import Settings

# At the default of 700, broadcasts to thousands of sockets keep triggering full collections.
GC_THRESHOLD = 10_000


def create_app(settings: Settings, push_gateway: PushGateway | None = None) -> FastAPI:
    engine = create_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    publisher = EventPublisher(engine)
    hub = LiveHub(session_factory)

    @asynccontextmanager
    async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
        async with run_listener(engine, hub), run_scheduler(session_factory, settings):
            yield
        await engine.dispose()

    app = create_api(run_background_services)
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.publisher = publisher
    app.state.hub = hub
    app.state.mailer = Mailer(settings)
    app.state.push_gateway = push_gateway or InboxPushGateway(session_factory, publisher)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    return app


def create_app_from_environment() -> FastAPI:
    gc.set_threshold(GC_THRESHOLD)
    app = create_app(Settings())
    # A full collection stops all requests, and would spend most of its time on startup objects.
    gc.freeze()
    return app
