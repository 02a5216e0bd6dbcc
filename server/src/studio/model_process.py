"""Runs the model in a child process, which is replaced after a timeout or a crash."""

import multiprocessing
from collections.abc import Callable
from functools import cache

from pebble import ProcessPool

from studio.enhance import Enhance, EnhanceError, FailureCode

LoadModel = Callable[[], Enhance]
"""A module-level function, so that it can be pickled and called in the child process."""


class ModelProcess:
    def __init__(self, load_model: LoadModel, timeout_seconds: float) -> None:
        self._load_model = load_model
        self._timeout_seconds = timeout_seconds
        self._pool = _create_pool()

    def preload_model(self) -> None:
        """Block until the model is loaded, and re-raise any error from `load_model`."""
        self._pool.schedule(_preload_in_child, args=[self._load_model]).result()

    def enhance(self, photo: bytes) -> bytes:
        if not self._pool.active:
            # Pebble replaces a child that dies during a task, but not one that dies while idle.
            self.close()
            self._pool = _create_pool()
        future = self._pool.schedule(
            _enhance_in_child, args=[self._load_model, photo], timeout=self._timeout_seconds
        )
        try:
            portrait: bytes = future.result()
        except TimeoutError as error:
            raise EnhanceError(FailureCode.TIMEOUT) from error
        return portrait

    def close(self) -> None:
        self._pool.stop()  # type: ignore[no-untyped-call]
        self._pool.join()


def _create_pool() -> ProcessPool:
    return ProcessPool(max_workers=1, context=multiprocessing.get_context("spawn"))


@cache
def _get_model(load_model: LoadModel) -> Enhance:
    return load_model()


def _preload_in_child(load_model: LoadModel) -> None:
    _get_model(load_model)


def _enhance_in_child(load_model: LoadModel, photo: bytes) -> bytes:
    return _get_model(load_model)(photo)
