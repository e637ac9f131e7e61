"""The command line: `python -m stoopside --help`."""

import asyncio
import json
import sys
from collections.abc import Awaitable, Callable
from pathlib import Path

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.api import create_api
from stoopside.auth import codes
from stoopside.database import DATABASE_ERRORS, create_engine, create_session_factory
from stoopside.migration import migrate_database
from stoopside.schemas import Email
from stoopside.serving import run_server
from stoopside.settings import DatabaseSettings, Settings
from stoopside.users import service as users

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, no_args_is_help=True)


async def run_email_operation(
    operation: Callable[[AsyncSession, str], Awaitable[None]], email: str
) -> None:
    normalized_email = TypeAdapter(Email).validate_python(email)
    engine = create_engine(DatabaseSettings().database_url)
    async with create_session_factory(engine).begin() as session:
        await operation(session, normalized_email)
    await engine.dispose()


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema to this release."""
    migrate_database(DatabaseSettings().database_url)
    typer.echo("The database schema is current.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and /live."""
    run_server(Settings(), host, port, workers)


@cli.command()
def grant_organizer(email: str) -> None:
    """Make EMAIL an organizer, creating the account if there is none."""
    asyncio.run(run_email_operation(users.grant_organizer, email))
    typer.echo(f"{email} is an organizer.")


@cli.command()
def unlock_email(email: str) -> None:
    """Lift the sign-in lock and the code request limit of EMAIL."""
    asyncio.run(run_email_operation(codes.delete_challenge, email))
    typer.echo(f"{email} can request a new code.")


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


def main() -> None:
    try:
        cli()
    except ValidationError as error:
        for issue in error.errors():
            name = str(issue["loc"][0]).upper() if issue["loc"] else "Argument"
            typer.echo(f"{name}: {issue['msg']}", err=True)
        sys.exit(1)
    except DATABASE_ERRORS as error:
        sys.exit(f"The database at DATABASE_URL refused the command: {error}")


if __name__ == "__main__":
    main()
