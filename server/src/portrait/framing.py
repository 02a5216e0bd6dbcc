"""The 3:4 head-and-shoulders crop."""

from portrait.box import Box

ASPECT_RATIO = 3 / 4
FACE_WIDTH_RATIO = 0.38
FACE_CENTER_HEIGHT_RATIO = 0.42
MIN_HEADROOM_RATIO = 0.06
MAX_HEADROOM_RATIO = 0.18
MIN_FACE_HEIGHTS_BELOW_CHIN = 0.4


def compute_crop(photo_size: tuple[int, int], face: Box, head_top: float) -> Box:
    """Return the crop for a photo of (width, height) in which the hair starts at row `head_top`.

    The crop stays inside the left, right and bottom edges, so no cut shoulder shows. It may extend
    above the photo, where the backdrop fills it, unless the hair touches the top edge.
    """
    photo_width, photo_height = photo_size
    can_extend_upward = head_top > 0
    max_height = (
        (photo_height - head_top) / (1 - MAX_HEADROOM_RATIO) if can_extend_upward else photo_height
    )
    width = min(face.width / FACE_WIDTH_RATIO, photo_width, max_height * ASPECT_RATIO)
    height = width / ASPECT_RATIO
    left = _clamp(face.center_x - width / 2, 0, photo_width - width)

    # Each constraint overrides the ones before it.
    top = face.center_y - FACE_CENTER_HEIGHT_RATIO * height
    top = _clamp(
        top, head_top - MAX_HEADROOM_RATIO * height, head_top - MIN_HEADROOM_RATIO * height
    )
    top = max(top, min(head_top, face.bottom + MIN_FACE_HEIGHTS_BELOW_CHIN * face.height - height))
    top = min(top, photo_height - height)
    return Box(left, top if can_extend_upward else 0, width, height)


def _clamp(value: float, minimum: float, maximum: float) -> float:
    return min(max(value, minimum), maximum)
