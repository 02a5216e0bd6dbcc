"""Recovers earrings and flowers in the hair, which the segmenter often labels as background.

An ornament is a region that is attached to the head, ends close to it, and has colors that occur
nowhere in the background. Pixel constants assume an image about 600 pixels wide.
"""

import numpy as np

from portrait.arrays import FloatArray, Mask
from portrait.box import Box
from portrait.color_model import compute_color_distance
from portrait.image_ops import (
    compute_distance_to,
    compute_local_contrast,
    dilate_mask,
    select_components,
)

SEARCH_RADIUS_FACE_WIDTHS = 0.35
EARLOBE_FACE_HEIGHTS = 0.7
SPATIAL_WEIGHT = 0.02

# Hysteresis thresholds on the Delta E from the most similar background color.
LOW_COLOR_DISTANCE = 7
HIGH_COLOR_DISTANCE = 13

# Pixels this close to an outline mix both sides' colors, and would join unrelated regions.
OUTLINE_MARGIN_PIXELS = 4
MAX_ATTACHMENT_GAP_PIXELS = 8
MIN_PROTRUSION_PIXELS = 10

# Ornaments are thin or textured. A uniform area of this size is background, such as a switchboard.
TEXTURE_WINDOW_PIXELS = 25
MIN_TEXTURE_CONTRAST = 1.5


def find_ornaments(lab: FloatArray, person: Mask, face: Box) -> Mask:
    """Return the ornament pixels outside `person`."""
    head_distance = compute_distance_to(_select_head(person, face))
    person_distance = compute_distance_to(person)
    is_exterior = person_distance > MIN_PROTRUSION_PIXELS
    is_near_head = head_distance <= SEARCH_RADIUS_FACE_WIDTHS * face.width
    search_boundary = dilate_mask(~is_near_head, 2)

    def filter_candidates(candidates: Mask) -> Mask:
        background = is_exterior & ~dilate_mask(candidates, OUTLINE_MARGIN_PIXELS)
        color_distance = compute_color_distance(lab, background, candidates, SPATIAL_WEIGHT)
        is_distinct = color_distance > LOW_COLOR_DISTANCE
        regions = is_distinct & (person_distance > OUTLINE_MARGIN_PIXELS)
        regions = select_components(regions, is_exterior & (color_distance > HIGH_COLOR_DISTANCE))
        regions = select_components(regions, head_distance <= MAX_ATTACHMENT_GAP_PIXELS)
        regions &= ~select_components(regions, search_boundary)
        return is_distinct & dilate_mask(regions, MAX_ATTACHMENT_GAP_PIXELS)

    is_textured = compute_local_contrast(lab, TEXTURE_WINDOW_PIXELS) > MIN_TEXTURE_CONTRAST
    # The second pass also samples the background next to each region, which rejects a region that
    # is only the brightest or darkest part of a background object.
    return filter_candidates(filter_candidates(is_near_head & is_textured & ~person))


def _select_head(person: Mask, face: Box) -> Mask:
    """Return the part of `person` that is above the earlobes or inside the face box."""
    head_area = np.zeros_like(person)
    head_area[: round(face.top + EARLOBE_FACE_HEIGHTS * face.height)] = True
    head_area[face.to_slices()] = True
    return person & head_area
