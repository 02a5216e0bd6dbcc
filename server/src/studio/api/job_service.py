"""The operations behind the endpoints. Every method blocks on Redis or the disk."""

import errno

from attrs import frozen
from dramatiq import Broker

from studio.api.errors import ApiError, ErrorKind
from studio.api.jpeg_header import validate_jpeg_header
from studio.api.tokens import issue_token
from studio.cleanup import delete_unused_files
from studio.job import Job, JobState
from studio.job_files import JobFiles
from studio.job_queue import enqueue_job
from studio.job_store import Clock, JobStore
from studio.quotas import build_quotas
from studio.settings import ApiSettings


@frozen
class JobCredentials:
    job_id: str
    token: str


@frozen
class JobService:
    settings: ApiSettings
    store: JobStore
    files: JobFiles
    broker: Broker
    clock: Clock

    def create_job(
        self, install_id: str, address: str, idempotency_key: str | None
    ) -> JobCredentials:
        now = self.clock()
        job_id = self.store.create_job(
            install_id,
            idempotency_key,
            upload_deadline=now + self.settings.upload_window_seconds,
            quotas=build_quotas(self.settings, install_id, address, now),
        )
        secret = self.settings.secret.get_secret_value()
        expires_at = now + self.settings.token_ttl_seconds
        return JobCredentials(job_id, issue_token(secret, install_id, job_id, expires_at))

    def get_job(self, job_id: str) -> Job:
        job = self.store.get_job(job_id)
        # A job that timed out may have no live worker to delete its input.
        delete_unused_files(self.files, job_id, job)
        if job is None:
            raise ApiError(ErrorKind.NOT_FOUND, f"Job {job_id} does not exist.")
        return job

    def check_upload_window(self, job: Job) -> None:
        if self.clock() >= job.deadline:
            message = f"Upload window of {self.settings.upload_window_seconds} seconds has expired."
            raise ApiError(ErrorKind.UPLOAD_EXPIRED, message)

    def submit_photo(self, job: Job, photo: bytes) -> None:
        """Store and enqueue `photo` once. After an error the client can upload it again."""
        validate_jpeg_header(photo, self.settings.max_upload_pixels)
        self._check_free_space()
        if not self.store.mark_processing(job.id, self.clock() + self.settings.job_timeout_seconds):
            return
        try:
            self._write_input(job.id, photo)
            enqueue_job(self.broker, job.id)
        except Exception:
            self.files.delete_directory(job.id)
            self.store.revert_to_uploading(job.id, job.deadline)
            raise

    def read_result(self, job_id: str) -> bytes:
        job = self.get_job(job_id)
        if job.state is not JobState.DONE:
            raise ApiError(ErrorKind.NOT_READY, f"Job state is '{job.state}', expected 'done'.")
        try:
            return self.files.read_result(job_id)
        except FileNotFoundError as error:
            raise ApiError(ErrorKind.NOT_FOUND, f"Result of job {job_id} was deleted.") from error

    def delete_job(self, job_id: str) -> None:
        """Delete the record and the files. The files are deleted even if Redis is unavailable."""
        try:
            self.store.delete_job(job_id)
        finally:
            self.files.delete_directory(job_id)

    def check_health(self) -> None:
        self.store.check_connection()
        self._check_free_space()

    def _check_free_space(self) -> None:
        min_free_bytes = self.settings.min_free_disk_bytes
        if self.files.get_free_bytes() < min_free_bytes:
            raise ApiError(ErrorKind.DISK_FULL, f"Free disk space is below {min_free_bytes} bytes.")

    def _write_input(self, job_id: str, photo: bytes) -> None:
        try:
            self.files.write_input(job_id, photo)
        except OSError as error:
            if error.errno in (errno.ENOSPC, errno.EDQUOT):
                raise ApiError(ErrorKind.DISK_FULL, "No disk space is left.") from error
            raise
