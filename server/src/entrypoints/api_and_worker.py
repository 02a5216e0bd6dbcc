"""Starts the API and one worker as child processes, and stops both when either exits."""

import subprocess
import sys

from entrypoints.startup import create_shutdown_event, load_settings
from studio.settings import ApiSettings

MODULES = ("entrypoints.api", "entrypoints.worker")
POLL_INTERVAL_SECONDS = 0.2


def main() -> None:
    # Validates before spawning, so that an invalid setting is reported once.
    load_settings(ApiSettings)
    shutdown_event = create_shutdown_event()
    processes = {module: subprocess.Popen([sys.executable, "-m", module]) for module in MODULES}
    try:
        while not shutdown_event.wait(POLL_INTERVAL_SECONDS):
            for module, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"{module} exited with code {process.returncode}.")
    finally:
        for process in processes.values():
            process.terminate()
        for process in processes.values():
            process.wait()


if __name__ == "__main__":
    main()
