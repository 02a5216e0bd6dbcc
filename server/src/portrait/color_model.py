"""Nearest-neighbor color models of image regions."""

import numpy as np
from scipy.spatial import KDTree

from portrait.arrays import FloatArray, Mask

SAMPLE_STRIDE = 3
NEIGHBOR_COUNT = 4
SEARCH_TOLERANCE = 1.0


def compute_color_distance(
    lab: FloatArray, sample_mask: Mask, query_mask: Mask, spatial_weight: float
) -> FloatArray:
    """Return the Delta E from each queried pixel to its most similar samples, and 0 elsewhere.

    One pixel of displacement counts as `spatial_weight` Delta E, so nearby samples are preferred.
    """
    distances = np.zeros(query_mask.shape, np.float32)
    grid = np.zeros_like(sample_mask)
    grid[::SAMPLE_STRIDE, ::SAMPLE_STRIDE] = True
    samples = _extract_features(lab, sample_mask & grid, spatial_weight)
    if query_mask.any() and len(samples) >= NEIGHBOR_COUNT:
        neighbor_distances, _ = KDTree(samples, balanced_tree=False).query(
            _extract_features(lab, query_mask, spatial_weight), NEIGHBOR_COUNT, eps=SEARCH_TOLERANCE
        )
        distances[query_mask] = np.mean(neighbor_distances, axis=1)
    return distances


def _extract_features(lab: FloatArray, mask: Mask, spatial_weight: float) -> FloatArray:
    return np.column_stack([lab[mask], np.argwhere(mask) * spatial_weight])
