"""A dramatiq worker that processes one job at a time."""

import logging
from collections.abc import Iterator
from contextlib import closing, contextmanager

import dramatiq

from studio.cleanup import run_periodic_cleanup
from studio.job_files import JobFiles
from studio.job_queue import ACTOR_NAME, QUEUE_NAME, create_broker
from studio.job_store import JobStore
from studio.model_process import LoadModel, ModelProcess
from studio.processing import process_job
from studio.redis_client import create_redis_client
from studio.settings import WorkerSettings

logger = logging.getLogger(__name__)

MAX_POLL_INTERVAL_MILLISECONDS = 250


@contextmanager
def run_worker(settings: WorkerSettings, load_model: LoadModel) -> Iterator[None]:
    """Consume jobs on background threads. On exit, finish the current job and requeue the rest."""
    redis = create_redis_client(settings, decode_responses=True)
    store = JobStore(redis, settings.retention_seconds)
    files = JobFiles(settings.data_dir)
    broker = create_broker(settings)
    model = ModelProcess(load_model, settings.job_timeout_seconds)

    @dramatiq.actor(broker=broker, actor_name=ACTOR_NAME, queue_name=QUEUE_NAME)
    def handle_message(job_id: str) -> None:
        process_job(job_id, store, files, model.enhance)

    with closing(model), run_periodic_cleanup(store, files, settings):
        model.preload_model()
        worker = dramatiq.Worker(
            broker, worker_threads=1, worker_timeout=MAX_POLL_INTERVAL_MILLISECONDS
        )
        worker.start()
        logger.info("Worker is ready.")
        try:
            yield
        finally:
            worker.stop()
