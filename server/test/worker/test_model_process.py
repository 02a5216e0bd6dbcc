import os
import signal
from contextlib import closing, suppress

import pytest
from pebble import ProcessExpired

from studio.enhance import EnhanceError
from studio.model_process import ModelProcess
from test.support.fake_models import load_command_model, load_missing_model


@pytest.fixture(scope="module")
def model():
    with closing(ModelProcess(load_command_model, timeout_seconds=90)) as model:
        yield model


def test_result_is_returned_from_the_child_process(model):
    assert model.enhance(b"abc") == b"cba"


def test_rejection_is_raised_with_its_code(model):
    with pytest.raises(EnhanceError) as error:
        model.enhance(b"reject")

    assert error.value.code == "no_face"


def test_child_process_is_replaced_after_a_crash(model):
    with pytest.raises(ProcessExpired):
        model.enhance(b"crash")

    assert model.enhance(b"abc") == b"cba"


def test_child_process_is_replaced_after_it_is_killed_while_idle(model):
    os.kill(int(model.enhance(b"pid")), signal.SIGKILL)
    # A call that is made before the pool notices the kill may fail.
    with suppress(RuntimeError, ProcessExpired):
        model.enhance(b"abc")

    assert model.enhance(b"abc") == b"cba"


def test_hanging_model_times_out():
    model = ModelProcess(load_command_model, timeout_seconds=0.01)

    with closing(model), pytest.raises(EnhanceError, match="timeout"):
        model.enhance(b"hang")


def test_preload_raises_the_error_of_the_loader():
    model = ModelProcess(load_missing_model, timeout_seconds=90)

    with closing(model), pytest.raises(FileNotFoundError, match="weights are missing"):
        model.preload_model()
