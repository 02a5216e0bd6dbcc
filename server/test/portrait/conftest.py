import numpy as np
import pytest

from entrypoints.worker import NODE_MODULES_DIRECTORY, load_portrait_model
from portrait.face_detector import FaceDetector
from portrait.weights import FACE_DETECTOR_WEIGHTS, load_network
from test.support.images import decode_image, read_sample_portrait


@pytest.fixture(scope="session")
def enhance():
    return load_portrait_model()


@pytest.fixture(scope="session")
def detector():
    return FaceDetector(load_network(NODE_MODULES_DIRECTORY, FACE_DETECTOR_WEIGHTS))


@pytest.fixture(scope="session")
def sample():
    return decode_image(read_sample_portrait())


@pytest.fixture(scope="session")
def sample_face(detector, sample):
    [face] = detector.detect_faces(np.asarray(sample))
    return face
