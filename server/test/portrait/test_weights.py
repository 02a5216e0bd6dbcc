import pytest

from portrait.weights import Weights, load_network

WEIGHTS = Weights("model.tflite", sha256="0" * 64)


def test_missing_weights_error_names_the_install_command(tmp_path):
    with pytest.raises(FileNotFoundError, match="npm ci"):
        load_network(tmp_path, WEIGHTS)


def test_weights_with_another_checksum_are_rejected(tmp_path):
    (tmp_path / WEIGHTS.relative_path).write_bytes(b"other weights")

    with pytest.raises(ValueError, match="SHA-256"):
        load_network(tmp_path, WEIGHTS)
