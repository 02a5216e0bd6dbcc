"""Sets the person on the studio backdrop."""

import cv2
import numpy as np

from portrait.arrays import ByteImage, FloatArray
from portrait.image_ops import convert_to_float

BACKDROP_CENTER_COLOR = (214, 222, 231)
BACKDROP_EDGE_COLOR = (160, 175, 195)
# (x, y) as fractions of the width and height.
BACKDROP_CENTER = (0.5, 0.4)
# Local mean colors are computed on every second row and column.
COLOR_STRIDE = 2
COARSE_KERNEL_SIZE = 31
FINE_KERNEL_SIZE = 3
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
    foreground = _remove_background_color(image, alpha)
    portrait = backdrop.copy()
    rows = slice(-len(image), None)
    portrait[rows] = cv2.blendLinear(foreground, backdrop[rows], alpha, 1 - alpha)
    return portrait


def _remove_background_color(image: ByteImage, alpha: FloatArray) -> ByteImage:
    """Remove the old background's color from translucent pixels (Forte and Pitie's blur fusion)."""
    rows, columns = np.nonzero((alpha > 0) & (alpha < 1))
    subsampled = np.s_[::COLOR_STRIDE, ::COLOR_STRIDE]
    foreground, background = (
        colors[rows // COLOR_STRIDE, columns // COLOR_STRIDE]
        for colors in _estimate_local_colors(convert_to_float(image[subsampled]), alpha[subsampled])
    )
    pixels = convert_to_float(image[rows, columns])
    opacity = alpha[rows, columns, np.newaxis]
    result = image.copy()
    result[rows, columns] = np.rint(
        255 * _refine_foreground(pixels, opacity, foreground, background)
    )
    return result


def _estimate_local_colors(pixels: FloatArray, alpha: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the mean foreground and background colors around each pixel."""
    opacity = cv2.merge([alpha] * 3)
    foreground = _compute_local_mean(pixels, opacity, COARSE_KERNEL_SIZE)
    background = _compute_local_mean(pixels, 1 - opacity, COARSE_KERNEL_SIZE)
    foreground = _refine_foreground(pixels, opacity, foreground, background)
    return _compute_local_mean(foreground, opacity, FINE_KERNEL_SIZE), background


def _refine_foreground(
    pixels: FloatArray, opacity: FloatArray, foreground: FloatArray, background: FloatArray
) -> FloatArray:
    residual = pixels - opacity * foreground - (1 - opacity) * background
    refined: FloatArray = np.clip(foreground + opacity * residual, 0, 1)
    return refined


def _compute_local_mean(values: FloatArray, weights: FloatArray, kernel_size: int) -> FloatArray:
    kernel_shape = (kernel_size, kernel_size)
    return cv2.blur(values * weights, kernel_shape) / (cv2.blur(weights, kernel_shape) + EPSILON)
