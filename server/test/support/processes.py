"""Throwaway Redis, API and worker processes on the loopback interface."""

import os
import signal
import socket
import subprocess
import sys
import uuid
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from pathlib import Path

from attrs import frozen

from test.support.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
API_READY_MESSAGE = "Uvicorn running on"
WORKER_READY_MESSAGE = "Worker is ready."


@frozen
class LoggedProcess:
    popen: subprocess.Popen
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def wait_for_log(self, message: str) -> None:
        wait_until(lambda: message in self.read_log() or self.popen.poll() is not None)
        if message not in self.read_log():
            raise RuntimeError(f"Process exited before logging {message!r}:\n{self.read_log()}")

    def kill_group(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.popen.pid, signal.SIGKILL)
        self.popen.wait()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_process(
    command: Sequence[str], log_directory: Path, environment: Mapping[str, str] | None = None
) -> Iterator[LoggedProcess]:
    log_path = log_directory / f"{uuid.uuid4().hex}.log"
    with log_path.open("w") as log_file:
        popen = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    process = LoggedProcess(popen, log_path)
    try:
        yield process
    finally:
        process.kill_group()


@contextmanager
def run_redis(port: int, directory: Path) -> Iterator[LoggedProcess]:
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--dir", str(directory)]
    with run_process(["redis-server", *options], directory) as process:
        process.wait_for_log("Ready to accept connections")
        yield process


def format_redis_url(port: int) -> str:
    return f"redis://127.0.0.1:{port}"


def run_module(
    module: str, log_directory: Path, **settings: object
) -> AbstractContextManager[LoggedProcess]:
    """Run `python -m module` with `settings` as its entire environment."""
    environment = {f"STUDIO_{name.upper()}": str(value) for name, value in settings.items()}
    return run_process([sys.executable, "-m", module], log_directory, environment)
