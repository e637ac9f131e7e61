import uvicorn

from stoopside.logs import build_log_config
from stoopside.settings import Settings

MAX_FRAME_SIZE = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than the idle timeout of clients and proxies, so that they close connections first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def run_server(settings: Settings, host: str, port: int, worker_count: int) -> None:
    uvicorn.run(
        "stoopside.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        log_config=build_log_config(),
        log_level=settings.log_level,
        # A member search puts email addresses in the query string.
        access_log=False,
        ws_max_size=MAX_FRAME_SIZE,
        # Compression state would more than double the memory of each connection.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
