"""The control API, always on loopback: the preview's panel and the app's tests call it."""

import threading

import uvicorn
from fastapi import FastAPI

from dev.databases import delete_all_rows, open_transaction
from dev.mail_sink import MailSink, RecordedMail
from dev.seed.grid import BaseMap, build_base_map
from dev.seed.movement import seed_empty_database
from dev.seed.people import DEMO_LOGINS, DemoLogin
from stoopside.auth.schemas import SignInResult
from stoopside.auth.sessions import create_session_token
from stoopside.schemas import ApiModel
from stoopside.serving import KEEP_ALIVE_TIMEOUT_SECONDS
from stoopside.settings import Settings
from stoopside.users.models import Role
from stoopside.users.schemas import UserRead
from stoopside.users.service import get_or_create_user


class AccountRequest(ApiModel):
    email: str
    display_name: str | None = None
    role: Role | None = None


def create_control_app(sink: MailSink) -> FastAPI:
    app = FastAPI()

    @app.get("/logins")
    async def list_logins() -> list[DemoLogin]:
        return DEMO_LOGINS

    @app.get("/mails")
    async def list_mails() -> list[RecordedMail]:
        """List the recorded mail, newest first."""
        return sink.mails[::-1]

    @app.get("/base-map")
    async def get_base_map() -> BaseMap:
        return build_base_map()

    return app


def add_test_routes(app: FastAPI, sink: MailSink, settings: Settings) -> None:
    """Add the routes that only a server on a temporary database offers."""

    @app.post("/reset", status_code=204)
    async def reset_server(seed: bool = False) -> None:
        sink.mails.clear()
        async with open_transaction(settings.database_url) as session:
            await delete_all_rows(session)
        if seed:
            await seed_empty_database(settings)

    @app.post("/accounts")
    async def create_account(body: AccountRequest) -> SignInResult:
        """Sign in without a code, creating the account if there is none."""
        async with open_transaction(settings.database_url) as session:
            user = await get_or_create_user(session, body.email)
            user.display_name = body.display_name or user.display_name
            user.role = body.role or user.role
            token = await create_session_token(session, settings, user)
        return SignInResult(token=token, is_new=False, user=UserRead.model_validate(user))


def start_control_server(app: FastAPI, port: int) -> None:
    config = uvicorn.Config(
        app,
        host="127.0.0.1",
        port=port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
    )
    sockets = [config.bind_socket()]
    threading.Thread(target=uvicorn.Server(config).run, args=[sockets], daemon=True).start()
