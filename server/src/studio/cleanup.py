"""Deletion of job files that are expired or no longer needed."""

import logging
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager

from studio.job import Job, JobState
from studio.job_files import JobFiles
from studio.job_store import JobStore
from studio.settings import WorkerSettings

logger = logging.getLogger(__name__)


def delete_unused_files(files: JobFiles, job_id: str, job: Job | None) -> None:
    """Keep only the result of a done job, and nothing of a failed or deleted (`None`) job."""
    if job is None or job.state is JobState.FAILED:
        files.delete_directory(job_id)
    elif job.state is JobState.DONE:
        files.delete_input(job_id)


def clean_data_directory(store: JobStore, files: JobFiles, retention_seconds: int) -> None:
    # Expiry runs first and does not query Redis, so it also works during an outage.
    cutoff = time.time() - retention_seconds
    for job_id, modified_at in files.get_modification_times().items():
        if modified_at <= cutoff:
            try:
                files.delete_directory(job_id)
            except OSError:
                logger.exception("Failed to delete the expired directory of job %s.", job_id)

    for job_id in files.get_modification_times():
        delete_unused_files(files, job_id, store.get_job(job_id))


@contextmanager
def run_periodic_cleanup(
    store: JobStore, files: JobFiles, settings: WorkerSettings
) -> Iterator[None]:
    """Clean on entry and then every `cleanup_interval_seconds`, on a background thread."""
    stop_event = threading.Event()

    def run_loop() -> None:
        while not stop_event.is_set():
            try:
                clean_data_directory(store, files, settings.retention_seconds)
            except Exception:
                logger.exception("Cleanup failed; it runs again at the next interval.")
            stop_event.wait(settings.cleanup_interval_seconds)

    thread = threading.Thread(target=run_loop, name="cleanup", daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()
