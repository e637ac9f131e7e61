from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DatabaseSettings(BaseSettings):
    """The settings that the administration commands need."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    upload_directory: Path = SERVER_DIRECTORY / "uploads"
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    movement_name: str = "Stoopside"
    contact_email: str
    time_zone: ZoneInfo = ZoneInfo("UTC")
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    # The proxies whose X-Forwarded-For header is trusted, separated by commas.
    forwarded_allow_ips: str = "127.0.0.1,::1"
    log_level: Literal["info", "warning"] = "info"


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
