"""The job record and its states."""

import re
import uuid
from enum import StrEnum

from attrs import frozen

from studio.enhance import FailureCode

JOB_ID_PATTERN = re.compile(r"[0-9a-f]{32}")


class JobState(StrEnum):
    UPLOADING = "uploading"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


@frozen
class Job:
    """`deadline` is the Unix time by which the upload, and then the processing, must finish."""

    id: str
    state: JobState
    deadline: float
    failure_code: FailureCode | None = None


def generate_job_id() -> str:
    return uuid.uuid4().hex
