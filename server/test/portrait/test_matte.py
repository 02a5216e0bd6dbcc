"""Matting of a synthetic silhouette, for which the segmenter has missed every ornament."""

import cv2
import numpy as np
import pytest

from portrait.box import Box
from portrait.image_ops import apply_gaussian_blur, dilate_mask, erode_mask
from portrait.matte import estimate_alpha

SHAPE = (500, 500)
FACE = Box(left=150, top=130, width=200, height=200)
CREAM = (215, 200, 170)
HAIR_BLACK = (18, 14, 14)
GOLD = (200, 150, 40)


def draw_circle(center, radius, thickness=cv2.FILLED):
    return cv2.circle(np.zeros(SHAPE, np.uint8), center, radius, 1, thickness) > 0


def draw_rectangle(top_left, bottom_right):
    return cv2.rectangle(np.zeros(SHAPE, np.uint8), top_left, bottom_right, 1, cv2.FILLED) > 0


HEAD = draw_circle((250, 200), 120)
NECK = draw_rectangle((205, 300), (295, 420))
SHOULDERS = draw_rectangle((60, 420), (440, 500))
PERSON = HEAD | NECK | SHOULDERS
HOOP = draw_circle((368, 275), 25, thickness=4)


def compute_matte(*layers, wall_color=CREAM, segmented=PERSON):
    """Paint the (mask, color) `layers` between the wall and the person, and return the alpha."""
    image = np.full((*SHAPE, 3), wall_color, np.uint8)
    for mask, color in [*layers, (PERSON, HAIR_BLACK)]:
        image[mask] = color
    return estimate_alpha(image, apply_gaussian_blur(segmented, sigma=4), FACE)


def test_hoop_earring_is_kept():
    assert compute_matte((HOOP, GOLD))[HOOP].mean() > 0.9


def test_wall_inside_a_hoop_earring_is_removed():
    assert compute_matte((HOOP, GOLD))[draw_circle((372, 278), 12)].max() < 0.1


def test_jhumka_on_a_thin_chain_is_kept():
    chain = draw_rectangle((139, 245), (142, 285))
    bell = draw_circle((140, 295), 14)

    assert compute_matte((chain | bell, GOLD))[bell].mean() > 0.9


def test_white_gajra_on_a_cream_wall_is_kept():
    centers = [(338, 108), (350, 120), (360, 134), (368, 149), (374, 165)]
    gajra = np.any([draw_circle(center, 13) for center in centers], axis=0) & ~PERSON

    assert compute_matte((gajra, (250, 250, 245)))[gajra].mean() > 0.9


@pytest.mark.parametrize(
    "background_object",
    [
        pytest.param(draw_circle((410, 200), 12), id="detached from the head"),
        pytest.param(draw_rectangle((350, 195), (500, 205)), id="extends far from the head"),
        pytest.param(draw_circle((400, 410), 14), id="attached to a shoulder"),
        pytest.param(draw_rectangle((355, 160), (425, 240)), id="large and uniform"),
        pytest.param(draw_circle((380, 200), 14) | draw_circle((470, 60), 14), id="wall pattern"),
    ],
)
def test_background_object_is_removed(background_object):
    alpha = compute_matte((background_object, GOLD))

    assert alpha[background_object & ~dilate_mask(PERSON, 3)].mean() < 0.05


def test_dark_hair_that_the_segmenter_misses_on_a_dark_wall_is_kept():
    segmented = erode_mask(PERSON, 6)

    alpha = compute_matte(wall_color=(30, 32, 48), segmented=segmented)

    assert alpha[erode_mask(HEAD, 2) & ~segmented].mean() > 0.9


def test_wall_that_the_segmenter_includes_is_removed():
    segmented = dilate_mask(PERSON, 6)

    alpha = compute_matte(segmented=segmented)

    assert alpha[segmented & ~dilate_mask(PERSON, 2)].mean() < 0.05
