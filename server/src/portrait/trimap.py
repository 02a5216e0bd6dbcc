"""Splits an image into certain foreground, certain background and an unknown band."""

from attrs import frozen

from portrait.arrays import FloatArray, Mask
from portrait.box import Box
from portrait.image_ops import dilate_mask, erode_mask
from portrait.subject import select_person

FOREGROUND_PROBABILITY = 0.85
BACKGROUND_PROBABILITY = 0.2
FOREGROUND_MARGIN_PIXELS = 9
BACKGROUND_MARGIN_PIXELS = 9
ORNAMENT_MARGIN_PIXELS = 4
ORNAMENT_INSET_PIXELS = 1.5
FACE_INSET_RATIO = 0.2
CERTAIN_COLOR_SCORE = 0.5
CERTAIN_COLOR_MARGIN_PIXELS = 3


@frozen
class Trimap:
    foreground: Mask
    background: Mask

    @property
    def unknown(self) -> Mask:
        return ~(self.foreground | self.background)


def build_trimap(probability: FloatArray, ornaments: Mask, face: Box) -> Trimap:
    certain_person = select_person(probability, face, FOREGROUND_PROBABILITY)
    foreground = erode_mask(certain_person, FOREGROUND_MARGIN_PIXELS)
    foreground |= erode_mask(ornaments, ORNAMENT_INSET_PIXELS)
    # The eyes, nose and mouth are opaque regardless of the segmenter's output.
    foreground[face.expand_by(-FACE_INSET_RATIO * face.width).to_slices()] = True

    possible_person = select_person(probability, face, BACKGROUND_PROBABILITY)
    background = ~(
        foreground
        | dilate_mask(possible_person, BACKGROUND_MARGIN_PIXELS)
        | dilate_mask(ornaments, ORNAMENT_MARGIN_PIXELS)
    )
    return Trimap(foreground, background)


def narrow_trimap(trimap: Trimap, person: Mask, color_score: FloatArray) -> Trimap:
    """Resolve the pixels on which `person` and `color_score` agree, to shrink the linear system."""
    foreground = trimap.foreground | (person & (color_score > CERTAIN_COLOR_SCORE))
    background = trimap.background | (~person & (color_score < -CERTAIN_COLOR_SCORE))
    return Trimap(
        trimap.foreground | erode_mask(foreground, CERTAIN_COLOR_MARGIN_PIXELS),
        trimap.background | erode_mask(background, CERTAIN_COLOR_MARGIN_PIXELS),
    )
