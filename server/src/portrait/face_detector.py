"""MediaPipe's full-range face detector."""

import cv2
import numpy as np
from scipy.special import expit

from portrait.arrays import ByteImage
from portrait.box import Box

INPUT_SIZE = 192
GRID_SIZE = 48
GRID_STRIDE = INPUT_SIZE / GRID_SIZE
MIN_SCORE = 0.6
NMS_THRESHOLD = 0.3

# Fractions of the input that the photo fills. A close-up is only detected with padding around it.
FILL_RATIOS = (1.0, 0.6, 0.35)


class FaceDetector:
    def __init__(self, network: cv2.dnn.Net) -> None:
        self._network = network

    def detect_faces(self, image: ByteImage) -> list[Box]:
        for fill_ratio in FILL_RATIOS:
            if faces := self._detect_at_scale(image, fill_ratio * INPUT_SIZE / max(image.shape)):
                return faces
        return []

    def _detect_at_scale(self, image: ByteImage, scale: float) -> list[Box]:
        height, width = (max(1, round(length * scale)) for length in image.shape[:2])
        top, left = (INPUT_SIZE - height) // 2, (INPUT_SIZE - width) // 2
        padded = np.zeros((INPUT_SIZE, INPUT_SIZE, 3), np.uint8)
        padded[top : top + height, left : left + width] = cv2.resize(
            image, (width, height), interpolation=cv2.INTER_AREA
        )
        faces = self._run_network(padded)
        return [face.translate_by(-left, -top).scale_by(1 / scale) for face in faces]

    def _run_network(self, image: ByteImage) -> list[Box]:
        self._network.setInput(cv2.dnn.blobFromImage(image, 1 / 127.5, mean=(127.5,) * 3))
        outputs = self._network.forward(self._network.getUnconnectedOutLayersNames())
        # Per grid cell: one logit, and 16 values that start with x offset, y offset, width, height.
        logits, regressions = sorted(outputs, key=np.size)
        scores = expit(logits.ravel())
        cell_indices = np.flatnonzero(scores >= MIN_SCORE)

        rectangles = []
        for cell_index in cell_indices.tolist():
            row, column = divmod(cell_index, GRID_SIZE)
            offset_x, offset_y, width, height = regressions.reshape(-1, 16)[cell_index, :4].tolist()
            center_x = (column + 0.5) * GRID_STRIDE + offset_x
            center_y = (row + 0.5) * GRID_STRIDE + offset_y
            rectangles.append((center_x - width / 2, center_y - height / 2, width, height))

        kept_indices = cv2.dnn.NMSBoxes(
            rectangles, scores[cell_indices].tolist(), MIN_SCORE, NMS_THRESHOLD
        )
        return [Box(*rectangles[index]) for index in kept_indices]
