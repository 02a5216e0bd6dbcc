"""Entry point of a worker that never finishes its first job."""

import signal

from entrypoints.startup import load_settings
from studio.settings import WorkerSettings
from studio.worker import run_worker
from test.support.fake_models import load_hanging_model

if __name__ == "__main__":
    with run_worker(load_settings(WorkerSettings), load_hanging_model):
        signal.pause()
