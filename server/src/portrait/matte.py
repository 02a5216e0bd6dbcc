"""Refines the segmenter's coarse probability into an alpha matte."""

import numpy as np

from portrait.arrays import ByteImage, FloatArray, Mask
from portrait.box import Box
from portrait.closed_form import solve_alpha
from portrait.color_model import compute_color_distance
from portrait.image_ops import convert_to_float, convert_to_lab, dilate_mask, stretch_range
from portrait.ornaments import find_ornaments
from portrait.outline import smooth_outline
from portrait.subject import select_person
from portrait.trimap import Trimap, build_trimap, narrow_trimap

# Weights of the priors, relative to the matting Laplacian. The segmenter's is small, so it decides
# only where the photo has neither an edge nor a color difference, as with dark hair on a dark wall.
SEGMENTER_WEIGHT = 0.004
COLOR_WEIGHT = 0.1
ORNAMENT_WEIGHT = 0.02

SEGMENTER_RANGE = (0.35, 0.65)
COLOR_CONFIDENCE_RANGE = (0.25, 0.75)
ALPHA_RANGE = (0.15, 0.85)

SAMPLE_RADIUS_PIXELS = 60
SPATIAL_WEIGHT = 0.1
# Delta E attributable to sensor noise and JPEG artifacts.
COLOR_NOISE = 8
MAX_ISLAND_GAP_PIXELS = 3


def estimate_alpha(image: ByteImage, probability: FloatArray, face: Box) -> FloatArray:
    guide = _expand_shadows_and_highlights(convert_to_float(image))
    lab = convert_to_lab(guide)
    person = select_person(probability, face)
    ornaments = find_ornaments(lab, person, face)

    trimap = build_trimap(probability, ornaments, face)
    color_score = _compute_color_score(lab, trimap)
    trimap = narrow_trimap(trimap, person | ornaments, color_score)

    prior, prior_weight = _combine_priors(probability, color_score, ornaments)
    prior[trimap.foreground] = 1
    prior[trimap.background] = 0
    alpha = stretch_range(solve_alpha(guide, trimap.unknown, prior, prior_weight), *ALPHA_RANGE)
    return _remove_islands(smooth_outline(alpha, lab), face)


def _expand_shadows_and_highlights(pixels: FloatArray) -> FloatArray:
    """Separate dark hair from a dark wall, and white flowers from a light one."""
    expanded: FloatArray = (np.sqrt(pixels) + 1 - np.sqrt(1 - pixels)) / 2
    return expanded


def _compute_color_score(lab: FloatArray, trimap: Trimap) -> FloatArray:
    """Score each unknown pixel from -1 (a nearby background color) to 1 (a foreground color)."""
    is_nearby = dilate_mask(trimap.unknown, SAMPLE_RADIUS_PIXELS)
    foreground_distance, background_distance = (
        compute_color_distance(lab, region & is_nearby, trimap.unknown, SPATIAL_WEIGHT)
        for region in (trimap.foreground, trimap.background)
    )
    total_distance = background_distance + foreground_distance + COLOR_NOISE
    score: FloatArray = (background_distance - foreground_distance) / total_distance
    return score


def _combine_priors(
    probability: FloatArray, color_score: FloatArray, ornaments: Mask
) -> tuple[FloatArray, FloatArray]:
    """Return the weighted mean of the three alpha estimates, and the sum of their weights."""
    color_weight = COLOR_WEIGHT * stretch_range(np.abs(color_score), *COLOR_CONFIDENCE_RANGE) ** 2
    ornament_weight = ORNAMENT_WEIGHT * ornaments
    weighted_sum = (
        SEGMENTER_WEIGHT * stretch_range(probability, *SEGMENTER_RANGE)
        + color_weight * (color_score > 0)
        + ornament_weight
    )
    total_weight = SEGMENTER_WEIGHT + color_weight + ornament_weight
    return weighted_sum / total_weight, total_weight


def _remove_islands(alpha: FloatArray, face: Box) -> FloatArray:
    is_connected = select_person(dilate_mask(alpha > 0, MAX_ISLAND_GAP_PIXELS), face)
    return np.where(is_connected, alpha, 0)
