"""Sets the person on the studio backdrop."""

import cv2
import numpy as np

from portrait.arrays import ByteImage, FloatArray
from portrait.image_ops import convert_to_float

BACKDROP_CENTER_COLOR = (214, 222, 231)
BACKDROP_EDGE_COLOR = (160, 175, 195)
# (x, y) as fractions of the width and height.
BACKDROP_CENTER = (0.5, 0.4)
BLUR_FUSION_KERNEL_SIZES = (61, 7)
EPSILON = 1e-5


def create_backdrop(size: tuple[int, int]) -> ByteImage:
    """Return a radial blue-grey gradient, on which both white and black clothes stand out."""
    x, y = np.meshgrid(np.linspace(0, 1, size[0]), np.linspace(0, 1, size[1]))
    radius = np.hypot(x - BACKDROP_CENTER[0], y - BACKDROP_CENTER[1])
    edge_weight = np.sin(np.pi / 2 * radius / radius.max())[..., np.newaxis] ** 2
    colors = (1 - edge_weight) * BACKDROP_CENTER_COLOR + edge_weight * BACKDROP_EDGE_COLOR
    return np.asarray(np.rint(colors), np.uint8)


def composite_person(image: ByteImage, alpha: FloatArray, backdrop: ByteImage) -> ByteImage:
    """Blend `image` onto the bottom rows of `backdrop`. Opaque pixels are copied unchanged."""
    foreground = cv2.convertScaleAbs(_estimate_foreground(image, alpha), alpha=255)
    portrait = backdrop.copy()
    rows = slice(-len(image), None)
    portrait[rows] = cv2.blendLinear(foreground, backdrop[rows], alpha, 1 - alpha)
    return portrait


def _estimate_foreground(image: ByteImage, alpha: FloatArray) -> FloatArray:
    """Remove the old background's color from translucent pixels (Forte and Pitie's blur fusion)."""
    pixels = foreground = background = convert_to_float(image)
    opacity = cv2.merge([alpha] * 3)
    transparency = 1 - opacity
    for kernel_size in BLUR_FUSION_KERNEL_SIZES:
        foreground = _compute_local_mean(foreground, opacity, kernel_size)
        background = _compute_local_mean(background, transparency, kernel_size)
        residual = pixels - opacity * foreground - transparency * background
        foreground = np.clip(foreground + opacity * residual, 0, 1)
    return foreground


def _compute_local_mean(values: FloatArray, weights: FloatArray, kernel_size: int) -> FloatArray:
    kernel_shape = (kernel_size, kernel_size)
    return cv2.blur(values * weights, kernel_shape) / (cv2.blur(weights, kernel_shape) + EPSILON)
