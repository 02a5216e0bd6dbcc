"""Start-up steps shared by the entry points."""

import logging
import signal
import sys
import threading
from typing import TypeVar

from pydantic import ValidationError

from studio.settings import ENV_PREFIX, WorkerSettings

SettingsT = TypeVar("SettingsT", bound=WorkerSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {ENV_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(["Invalid settings (see docs/studio-server.md):", *lines]))


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")


def create_shutdown_event() -> threading.Event:
    """Return an event that is set on SIGINT or SIGTERM."""
    shutdown_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: shutdown_event.set())
    return shutdown_event
