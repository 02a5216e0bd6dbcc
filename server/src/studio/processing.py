"""Processing of one queued job."""

import logging

from studio.cleanup import delete_unused_files
from studio.enhance import Enhance, EnhanceError, FailureCode
from studio.job import JobState
from studio.job_files import JobFiles
from studio.job_store import JobStore

logger = logging.getLogger(__name__)


def process_job(job_id: str, store: JobStore, files: JobFiles, enhance: Enhance) -> None:
    """Run `enhance` on the job's input. Idempotent, because delivery is at least once."""
    job = store.get_job(job_id)
    if job and job.state is JobState.PROCESSING:
        failure_code = _produce_result(job_id, files, enhance)
        if failure_code:
            store.mark_failed(job_id, failure_code)
        else:
            store.mark_done(job_id)
        # The job may have been deleted, or have timed out, while `enhance` ran.
        job = store.get_job(job_id)

    delete_unused_files(files, job_id, job)
    logger.info("Job %s: %s", job_id, (job.failure_code or job.state) if job else "deleted")


def _produce_result(job_id: str, files: JobFiles, enhance: Enhance) -> FailureCode | None:
    try:
        files.write_result(job_id, enhance(files.read_input(job_id)))
    except EnhanceError as error:
        return error.code
    except FileNotFoundError as error:
        # Expected when the client deletes the job during processing.
        logger.warning("Job %s: %s", job_id, error)
        return FailureCode.SERVER
    except Exception:
        logger.exception("Job %s raised an unexpected error.", job_id)
        return FailureCode.SERVER
    return None
