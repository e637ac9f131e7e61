"""The development server: `python -m dev serve`. It runs the production app and a mail sink."""

import asyncio
import os
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from sqlalchemy import make_url

from dev.control import add_test_routes, create_control_app, start_control_server
from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.environment import build_environment
from dev.mail_sink import RecordedMail, run_mail_sink
from dev.seed.movement import seed_empty_database
from dev.seed.people import DEMO_LOGINS
from stoopside.database import DATABASE_ERRORS
from stoopside.serving import run_server
from stoopside.settings import SERVER_DIRECTORY, Settings

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def print_mail(mail: RecordedMail) -> None:
    if mail.code:
        typer.echo(f"Sign-in code for {mail.recipient}: {mail.code}")
    else:
        typer.echo(f"Mail to {mail.recipient}: {mail.subject}")


def prepare_storage(stack: ExitStack, temporary: bool) -> tuple[str, Path]:
    """Return the database URL and the upload directory, or exit with what to do."""
    database_url = get_database_url()
    try:
        if temporary:
            upload_directory = Path(stack.enter_context(TemporaryDirectory()))
            return stack.enter_context(create_temporary_database()), upload_directory
        prepare_database(database_url)
    except DATABASE_ERRORS as error:
        cause = str(error).partition("\n")[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST/stoopside_dev."
        )
    return database_url, SERVER_DIRECTORY / "uploads"


@cli.command("prepare")
def prepare_development_database() -> None:
    """Create the development database if it is missing, and migrate it."""
    with ExitStack() as stack:
        prepare_storage(stack, temporary=False)


@cli.command("serve")
def run_development_server(
    host: Annotated[str, typer.Option(envvar="DEV_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    control_port: Annotated[int, typer.Option(envvar="CONTROL_PORT")] = 8001,
    workers: Annotated[int, typer.Option(envvar="API_WORKERS")] = 1,
    seed: Annotated[bool, typer.Option(help="Seed the database if it is empty.")] = True,
    temporary: Annotated[
        bool, typer.Option(help="Use a database that is dropped on exit.")
    ] = False,
) -> None:
    # Exit through SystemExit, so that the temporary database is dropped.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    with ExitStack() as stack:
        database_url, upload_directory = prepare_storage(stack, temporary)
        sink = stack.enter_context(run_mail_sink(print_mail))
        api_url = f"http://{host}:{port}"
        os.environ.update(build_environment(database_url, api_url, sink.port, upload_directory))
        settings = Settings()
        if seed:
            asyncio.run(seed_empty_database(settings))
            for login in DEMO_LOGINS:
                typer.echo(f"Demo login: {login.email} ({login.description})")
        control_app = create_control_app(sink)
        if temporary:
            add_test_routes(control_app, sink, settings)
        start_control_server(control_app, control_port)
        typer.echo(f"API: {api_url}")
        typer.echo(
            f"SMTP sink: 127.0.0.1:{sink.port}, read at http://127.0.0.1:{control_port}/mails"
        )
        run_server(settings, host, port, workers)


if __name__ == "__main__":
    cli()
