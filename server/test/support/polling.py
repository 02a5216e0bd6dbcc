"""Waits for a condition in another thread or process."""

import time
from collections.abc import Callable

# Only bounds a hang; no test depends on how long a wait takes.
TIMEOUT_SECONDS = 120


def wait_until(condition: Callable[[], object], interval_seconds: float = 0.02) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {TIMEOUT_SECONDS} seconds.")
        time.sleep(interval_seconds)
