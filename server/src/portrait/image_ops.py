"""Small image and mask operations on top of OpenCV."""

import cv2
import numpy as np

from portrait.arrays import ByteImage, FloatArray, Mask


def resize_image(image: ByteImage, size: tuple[int, int]) -> ByteImage:
    """Resize to `size`, given as (width, height)."""
    interpolation = cv2.INTER_AREA if size[0] < image.shape[1] else cv2.INTER_CUBIC
    return cv2.resize(image, size, interpolation=interpolation)


def resize_to_width(image: ByteImage, width: int) -> ByteImage:
    return resize_image(image, (width, round(image.shape[0] * width / image.shape[1])))


def convert_to_float(image: ByteImage) -> FloatArray:
    return image.astype(np.float32) / 255


def convert_to_lab(image: FloatArray) -> FloatArray:
    """Convert to CIELAB, where the Euclidean distance between two colors is their Delta E."""
    return cv2.cvtColor(image, cv2.COLOR_RGB2Lab)


def apply_gaussian_blur(values: FloatArray, sigma: float) -> FloatArray:
    return cv2.GaussianBlur(values.astype(np.float32), (0, 0), sigma)


def compute_local_contrast(lab: FloatArray, window_size: int) -> FloatArray:
    """Return the standard deviation of color, in Delta E, in the window around each pixel."""
    window_shape = (window_size, window_size)
    variances = cv2.blur(lab * lab, window_shape) - cv2.blur(lab, window_shape) ** 2
    return cv2.sqrt(np.maximum(cv2.transform(variances, np.ones((1, 3))), 0))


def stretch_range(values: FloatArray, low: float, high: float) -> FloatArray:
    """Map `low`..`high` linearly to 0..1, and clip values outside it."""
    return np.clip((values - low) / (high - low), 0, 1)


def compute_distance_to(mask: Mask) -> FloatArray:
    """Return each pixel's distance to the nearest pixel of `mask`."""
    return cv2.distanceTransform((~mask).astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5)


def dilate_mask(mask: Mask, radius: float) -> Mask:
    return compute_distance_to(mask) <= radius


def erode_mask(mask: Mask, radius: float) -> Mask:
    return ~dilate_mask(~mask, radius)


def select_components(mask: Mask, seeds: Mask) -> Mask:
    """Return the connected components of `mask` that overlap `seeds`."""
    labels = cv2.connectedComponents(mask.astype(np.uint8))[1].astype(np.int32)
    return np.isin(labels, labels[mask & seeds])
