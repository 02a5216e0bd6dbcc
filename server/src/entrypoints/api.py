"""Starts the HTTP API."""

import uvicorn

from entrypoints.startup import configure_logging, load_settings
from studio.api.app import create_app
from studio.settings import ApiSettings

SHUTDOWN_TIMEOUT_SECONDS = 10


def main() -> None:
    settings = load_settings(ApiSettings)
    configure_logging()
    uvicorn.run(
        create_app(settings),
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        log_config=None,
        # The access log would record client addresses and query strings.
        access_log=False,
        server_header=False,
    )


if __name__ == "__main__":
    main()
