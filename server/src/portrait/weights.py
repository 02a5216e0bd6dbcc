"""Loads MediaPipe's networks from Google's npm packages."""

import hashlib
from pathlib import Path

import cv2
from attrs import frozen


@frozen
class Weights:
    relative_path: str
    sha256: str


FACE_DETECTOR_WEIGHTS = Weights(
    "@mediapipe/face_detection/face_detection_full_range.tflite",
    "99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3",
)
SEGMENTER_WEIGHTS = Weights(
    "@mediapipe/selfie_segmentation/selfie_segmentation.tflite",
    "8d13b7fae74af625c641226813616a2117bd6bca19eb3b75574621fc08557f27",
)


def load_network(node_modules_directory: Path, weights: Weights) -> cv2.dnn.Net:
    path = node_modules_directory / weights.relative_path
    if not path.is_file():
        raise FileNotFoundError(f"Model weights {path} do not exist; run `npm ci`.")
    actual_sha256 = hashlib.sha256(path.read_bytes()).hexdigest()
    if actual_sha256 != weights.sha256:
        raise ValueError(f"SHA-256 of {path} is {actual_sha256}, expected {weights.sha256}.")
    return cv2.dnn.readNetFromTFLite(str(path))
