"""The server's settings for development and tests."""

from pathlib import Path

TIME_ZONE = "America/New_York"


def build_environment(
    database_url: str, public_url: str, smtp_port: int, upload_directory: Path
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_URL": public_url,
        "UPLOAD_DIRECTORY": str(upload_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Harlem Tenants Together <hello@example.org>",
        "MOVEMENT_NAME": "Harlem Tenants Together",
        "CONTACT_EMAIL": "hello@example.org",
        "TIME_ZONE": TIME_ZONE,
        "LOG_LEVEL": "warning",
    }
