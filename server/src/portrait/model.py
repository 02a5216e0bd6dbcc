"""The pipeline behind `enhance`."""

from pathlib import Path

import cv2
import numpy as np
from threadpoolctl import threadpool_limits

from portrait.arrays import ByteImage, FloatArray
from portrait.box import Box
from portrait.codec import decode_photo, encode_jpeg
from portrait.compositing import composite_person, create_backdrop
from portrait.face_detector import FaceDetector
from portrait.framing import compute_crop
from portrait.image_ops import apply_gaussian_blur, resize_to_width
from portrait.matte import estimate_alpha
from portrait.segmenter import Segmenter
from portrait.subject import find_head_top, select_face, select_person
from portrait.weights import FACE_DETECTOR_WEIGHTS, SEGMENTER_WEIGHTS, load_network

OUTPUT_WIDTH = 900
OUTPUT_HEIGHT = 1200
MATTE_WIDTH = 600
ANTIALIAS_SIGMA = 0.7
# Margin around the face box, in face widths, that contains a tall bun or a turban.
HEAD_SEARCH_MARGIN = 1.25
# Framing needs only a coarse outline, so it runs fewer augmentations than the matte.
HEAD_SEARCH_GAMMAS = (0.6,)


class PortraitModel:
    """Not thread-safe: an OpenCV network holds its input."""

    def __init__(self, node_modules_directory: Path) -> None:
        # One core per worker; throughput scales with the number of workers.
        cv2.setNumThreads(1)
        threadpool_limits(1)
        self._detector = FaceDetector(load_network(node_modules_directory, FACE_DETECTOR_WEIGHTS))
        self._segmenter = Segmenter(load_network(node_modules_directory, SEGMENTER_WEIGHTS))
        self._backdrop = create_backdrop((OUTPUT_WIDTH, OUTPUT_HEIGHT))

    def enhance(self, content: bytes) -> bytes:
        """Return a 900x1200 JPEG portrait, or raise `EnhanceError`."""
        photo = decode_photo(content)
        face = select_face(self._detector.detect_faces(photo))
        photo_size = (photo.shape[1], photo.shape[0])
        crop = compute_crop(photo_size, face, self._locate_head_top(photo, face))
        cropped, cropped_face = _crop_photo(photo, face, crop)

        image = resize_to_width(cropped, OUTPUT_WIDTH)[:OUTPUT_HEIGHT]
        alpha = self._compute_alpha(image, cropped_face.scale_by(OUTPUT_WIDTH / cropped.shape[1]))
        return encode_jpeg(composite_person(image, alpha, self._backdrop))

    def _locate_head_top(self, photo: ByteImage, face: Box) -> int:
        search_box = face.expand_by(HEAD_SEARCH_MARGIN * face.width)
        region, region_face = _crop_photo(photo, face, search_box)
        probability = self._segmenter.segment_person(region, HEAD_SEARCH_GAMMAS)
        person = np.zeros(photo.shape[:2], bool)
        person[search_box.to_slices()] = select_person(probability, region_face)
        return find_head_top(person, face)

    def _compute_alpha(self, image: ByteImage, face: Box) -> FloatArray:
        reduced = resize_to_width(image, MATTE_WIDTH)
        probability = self._segmenter.segment_person(reduced)
        alpha = estimate_alpha(reduced, probability, face.scale_by(MATTE_WIDTH / OUTPUT_WIDTH))
        alpha = cv2.resize(alpha, (image.shape[1], image.shape[0]))
        return apply_gaussian_blur(alpha, ANTIALIAS_SIGMA)


def _crop_photo(photo: ByteImage, face: Box, crop: Box) -> tuple[ByteImage, Box]:
    """Return the part of `photo` inside `crop`, and `face` relative to that part."""
    rows, columns = crop.to_slices()
    return photo[rows, columns], face.translate_by(-columns.start, -rows.start)
