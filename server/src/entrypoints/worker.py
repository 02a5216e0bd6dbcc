"""Starts one worker with the real portrait model."""

from pathlib import Path

from entrypoints.startup import configure_logging, create_shutdown_event, load_settings
from studio.enhance import Enhance
from studio.settings import WorkerSettings
from studio.worker import run_worker

NODE_MODULES_DIRECTORY = Path(__file__).resolve().parents[3] / "node_modules"


def load_portrait_model() -> Enhance:
    # Imported here so that only the model process loads OpenCV and SciPy.
    from portrait.model import PortraitModel

    return PortraitModel(NODE_MODULES_DIRECTORY).enhance


def main() -> None:
    settings = load_settings(WorkerSettings)
    configure_logging()
    shutdown_event = create_shutdown_event()
    with run_worker(settings, load_portrait_model):
        shutdown_event.wait()


if __name__ == "__main__":
    main()
