"""MediaPipe's selfie segmenter, with test-time augmentation."""

from collections.abc import Sequence
from itertools import product

import cv2
import numpy as np

from portrait.arrays import ByteImage, FloatArray
from portrait.image_ops import convert_to_float, resize_image

INPUT_SIZE = 256

# A gamma below 1 lifts the shadows, which separates dark hair from a dark background.
GAMMAS = (1.0, 0.6, 0.4)
# Input pixels added on the left and right. The network's errors vary with the person's width.
SIDE_PADDINGS = (0, 32)


class Segmenter:
    def __init__(self, network: cv2.dnn.Net) -> None:
        self._network = network

    def segment_person(self, image: ByteImage, gammas: Sequence[float] = GAMMAS) -> FloatArray:
        """Return the probability that each pixel shows a person, averaged over augmentations."""
        probability = np.zeros(image.shape[:2], np.float32)
        for padding in SIDE_PADDINGS:
            pixels = convert_to_float(resize_image(image, (INPUT_SIZE - 2 * padding, INPUT_SIZE)))
            predictions = [
                self._predict_probability(pixels**gamma, padding, is_mirrored)
                for gamma, is_mirrored in product(gammas, (False, True))
            ]
            probability += cv2.resize(np.mean(predictions, axis=0), probability.shape[::-1])
        return probability / len(SIDE_PADDINGS)

    def _predict_probability(
        self, pixels: FloatArray, padding: int, is_mirrored: bool
    ) -> FloatArray:
        padded = np.pad(pixels, ((0, 0), (padding, padding), (0, 0)), mode="edge")
        self._network.setInput(
            cv2.dnn.blobFromImage(cv2.flip(padded, 1) if is_mirrored else padded)
        )
        output = self._network.forward().reshape(INPUT_SIZE, INPUT_SIZE)
        probability = output[:, padding : INPUT_SIZE - padding]
        return np.fliplr(probability) if is_mirrored else probability
