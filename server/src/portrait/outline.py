"""Smooths the matte's outline where the photo has too little contrast to define it."""

import numpy as np

from portrait.arrays import FloatArray
from portrait.image_ops import apply_gaussian_blur, compute_local_contrast, stretch_range

CONTRAST_WINDOW_PIXELS = 11
# Delta E below which the outline is fully smoothed, and above which it is unchanged.
CONTRAST_RANGE = (5, 11)
SMOOTHING_SIGMA = 4
SMOOTHED_ALPHA_RANGE = (0.35, 0.65)


def smooth_outline(alpha: FloatArray, lab: FloatArray) -> FloatArray:
    """Remove the jagged edge that the solver derives from noise, as on dark hair on a dark wall."""
    contrast = compute_local_contrast(lab, CONTRAST_WINDOW_PIXELS)
    smoothing_weight = 1 - stretch_range(contrast, *CONTRAST_RANGE)
    smoothed = stretch_range(apply_gaussian_blur(alpha, SMOOTHING_SIGMA), *SMOOTHED_ALPHA_RANGE)
    return np.asarray(alpha + smoothing_weight * (smoothed - alpha), np.float32)
