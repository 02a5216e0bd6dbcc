"""Stand-ins for the portrait model."""

import os
import signal
import threading

from studio.enhance import Enhance, EnhanceError, FailureCode

HANG_MESSAGE = "Fake model is hanging."


def reverse_bytes(photo: bytes) -> bytes:
    return photo[::-1]


def block_forever(_photo: bytes) -> bytes:
    print(HANG_MESSAGE, flush=True)
    threading.Event().wait()
    raise AssertionError("unreachable")


def execute_command(photo: bytes) -> bytes:
    """Treat `photo` as a command if it is one; otherwise reverse it."""
    if photo == b"pid":
        return str(os.getpid()).encode()
    if photo == b"hang":
        block_forever(photo)
    if photo == b"crash":
        os.kill(os.getpid(), signal.SIGKILL)
    if photo == b"reject":
        raise EnhanceError(FailureCode.NO_FACE)
    return reverse_bytes(photo)


def load_command_model() -> Enhance:
    return execute_command


def load_hanging_model() -> Enhance:
    return block_forever


def load_missing_model() -> Enhance:
    raise FileNotFoundError("weights are missing")
