"""The server's log. It holds no token, sign-in code, email address or client address."""

import logging
import re
from typing import Any

# An exception's message can quote its input, so redaction applies to the formatted record.
PRIVATE_TEXT = re.compile(
    r"""
    (?<=DETAIL:\ \ ).*              # the values that PostgreSQL quotes
    | (?<=input_value=).*           # the value that pydantic quotes
    | eyJ[\w.-]+                    # a session token
    | [^\s@]{1,254}@[\w-]+\.[\w.-]+ # an email address
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return PRIVATE_TEXT.sub("[redacted]", super().format(record))


def omit_handshakes(record: logging.LogRecord) -> bool:
    """uvicorn logs a socket's client address and query string even without an access log."""
    return '"WebSocket %s"' not in str(record.msg)


def build_log_config() -> dict[str, Any]:
    formatter = {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s"}
    handler = {"()": logging.StreamHandler, "formatter": "redacting", "filters": [omit_handshakes]}
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"redacting": formatter},
        "handlers": {"stderr": handler},
        "root": {"handlers": ["stderr"], "level": "WARNING"},
    }
