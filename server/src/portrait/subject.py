"""Rules that decide whether a photo has one usable subject."""

from collections.abc import Sequence

import numpy as np

from portrait.arrays import FloatArray, Mask
from portrait.box import Box
from portrait.image_ops import select_components
from studio.enhance import EnhanceError, FailureCode

MIN_FACE_WIDTH_PIXELS = 100
MAX_BYSTANDER_WIDTH_RATIO = 0.4
MAX_TOP_ROW_FACE_WIDTHS = 0.3


def select_face(faces: Sequence[Box]) -> Box:
    """Return the subject's face, ignoring distant bystanders."""
    if not faces:
        raise EnhanceError(FailureCode.NO_FACE)
    largest, *others = sorted(faces, key=lambda face: face.width, reverse=True)
    if any(face.width > MAX_BYSTANDER_WIDTH_RATIO * largest.width for face in others):
        raise EnhanceError(FailureCode.MANY_FACES)
    if largest.width < MIN_FACE_WIDTH_PIXELS:
        raise EnhanceError(FailureCode.FACE_TOO_SMALL)
    return largest


def select_person(probability: FloatArray, face: Box, threshold: float = 0.5) -> Mask:
    """Return the pixels with `probability` above `threshold` that are connected to `face`."""
    face_mask = np.zeros(probability.shape, bool)
    face_mask[face.to_slices()] = True
    return select_components(probability > threshold, face_mask)


def find_head_top(person: Mask, face: Box) -> int:
    """Return the index of the first row of `person`, a mask of the whole photo."""
    if not person.any():
        raise EnhanceError(FailureCode.NO_FACE)
    if person[0].sum() > MAX_TOP_ROW_FACE_WIDTHS * face.width:
        raise EnhanceError(FailureCode.HEAD_CUT)
    return int(person.any(axis=1).argmax())
