"""Expiring job records in Redis. Every state transition is atomic."""

import hashlib
import json
import time
from collections.abc import Callable, Sequence
from importlib.resources import files
from itertools import chain

import attrs
import cattrs
from redis import Redis

from studio.enhance import FailureCode
from studio.job import Job, JobState, generate_job_id
from studio.quotas import Quota, QuotaExceededError

Clock = Callable[[], float]
"""Return the current Unix time in seconds."""


class JobStore:
    def __init__(self, redis: Redis, retention_seconds: int, clock: Clock = time.time) -> None:
        """`redis` must be created with `decode_responses=True`."""
        self._redis = redis
        self._retention_seconds = retention_seconds
        self._clock = clock
        self._create_script = redis.register_script(_read_script("create_job.lua"))
        self._transition_script = redis.register_script(_read_script("transition_job.lua"))

    def create_job(
        self,
        install_id: str,
        idempotency_key: str | None,
        upload_deadline: float,
        quotas: Sequence[Quota],
    ) -> str:
        """Return the id of a new job, or of the install's earlier job with `idempotency_key`."""
        job = Job(generate_job_id(), JobState.UPLOADING, upload_deadline)
        request = {
            "job": attrs.asdict(job),
            "ttl_seconds": self._retention_seconds,
            "quotas": [attrs.asdict(quota) for quota in quotas],
        }
        outcome, value = self._create_script(
            keys=[
                _format_job_key(job.id),
                _format_idempotency_key(install_id, idempotency_key or job.id),
                *(f"studio:quota:{quota.key}" for quota in quotas),
            ],
            args=[json.dumps(request)],
        )
        if outcome == "exceeded":
            raise QuotaExceededError(quotas[value])
        return str(value)

    def get_job(self, job_id: str) -> Job | None:
        """Return the job, after failing it with `timeout` if its processing is overdue."""
        job = self._read_job(job_id)
        if job and job.state is JobState.PROCESSING and self._clock() >= job.deadline:
            self.mark_failed(job_id, FailureCode.TIMEOUT)
            return self._read_job(job_id)
        return job

    def mark_processing(self, job_id: str, deadline: float) -> bool:
        """Return whether this call made the transition; one of any concurrent callers does."""
        return self._transition_job(
            job_id, JobState.UPLOADING, state=JobState.PROCESSING, deadline=deadline
        )

    def revert_to_uploading(self, job_id: str, deadline: float) -> None:
        self._transition_job(
            job_id, JobState.PROCESSING, state=JobState.UPLOADING, deadline=deadline
        )

    def mark_done(self, job_id: str) -> None:
        self._transition_job(job_id, JobState.PROCESSING, state=JobState.DONE)

    def mark_failed(self, job_id: str, code: FailureCode) -> None:
        self._transition_job(job_id, JobState.PROCESSING, state=JobState.FAILED, failure_code=code)

    def delete_job(self, job_id: str) -> None:
        self._redis.delete(_format_job_key(job_id))

    def check_connection(self) -> None:
        self._redis.ping()

    def _read_job(self, job_id: str) -> Job | None:
        fields = self._redis.hgetall(_format_job_key(job_id))
        return cattrs.structure(fields, Job) if fields else None

    def _transition_job(self, job_id: str, expected_state: JobState, **fields: str | float) -> bool:
        arguments = [expected_state, *chain.from_iterable(fields.items())]
        return bool(self._transition_script(keys=[_format_job_key(job_id)], args=arguments))


def _read_script(filename: str) -> str:
    return (files("studio") / "lua" / filename).read_text()


def _format_job_key(job_id: str) -> str:
    return f"studio:job:{job_id}"


def _format_idempotency_key(install_id: str, idempotency_key: str) -> str:
    digest = hashlib.sha256(json.dumps([install_id, idempotency_key]).encode()).hexdigest()
    return f"studio:idempotency:{digest}"
