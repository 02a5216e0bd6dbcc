"""The interface between the job queue and a portrait model."""

from collections.abc import Callable
from enum import StrEnum

Enhance = Callable[[bytes], bytes]
"""Convert a JPEG photo to a JPEG portrait, or raise `EnhanceError`."""


class FailureCode(StrEnum):
    """The `errorCode` of a failed job."""

    BAD_IMAGE = "bad_image"
    NO_FACE = "no_face"
    MANY_FACES = "many_faces"
    FACE_TOO_SMALL = "face_too_small"
    HEAD_CUT = "head_cut"
    TIMEOUT = "timeout"
    SERVER = "server"


class EnhanceError(Exception):
    """No portrait was produced, for the reason given by `code`."""

    def __init__(self, code: FailureCode) -> None:
        super().__init__(code)
        self.code = code
