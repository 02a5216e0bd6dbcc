"""Nearest-neighbor color models of image regions."""

import numpy as np
from scipy.spatial import KDTree

from portrait.arrays import FloatArray, Mask

SAMPLE_STRIDE = 3
NEIGHBOR_COUNT = 4
SEARCH_TOLERANCE = 1.0
# Queries within one cell of this size, in Delta E, share a single search.
QUANTIZATION_STEP = 2


def compute_color_distance(
    lab: FloatArray, sample_mask: Mask, query_mask: Mask, spatial_weight: float
) -> FloatArray:
    """Return the Delta E from each queried pixel to its most similar samples.

    One pixel of displacement counts as `spatial_weight` Delta E, so nearby samples are preferred.
    The result is 0 outside `query_mask`, and everywhere if there are too few samples.
    """
    distances = np.zeros(query_mask.shape, np.float32)
    grid = np.zeros_like(sample_mask)
    grid[::SAMPLE_STRIDE, ::SAMPLE_STRIDE] = True
    samples = _extract_features(lab, sample_mask & grid, spatial_weight)
    if query_mask.any() and len(samples) >= NEIGHBOR_COUNT:
        queries = _extract_features(lab, query_mask, spatial_weight)
        distances[query_mask] = _compute_neighbor_distance(samples, queries)
    return distances


def _extract_features(lab: FloatArray, mask: Mask, spatial_weight: float) -> FloatArray:
    rows, columns = np.nonzero(mask)
    return np.column_stack([lab[rows, columns], rows * spatial_weight, columns * spatial_weight])


def _compute_neighbor_distance(samples: FloatArray, queries: FloatArray) -> FloatArray:
    cells = ((queries - queries.min()) / QUANTIZATION_STEP).astype(np.intp)
    cell_ids = np.ravel_multi_index(tuple(cells.T), [cells.max() + 1] * cells.shape[1])
    _, unique_indices, inverse_indices = np.unique(cell_ids, return_index=True, return_inverse=True)
    tree = KDTree(samples, balanced_tree=False)
    distances, _ = tree.query(queries[unique_indices], NEIGHBOR_COUNT, eps=SEARCH_TOLERANCE)
    return np.asarray(np.mean(distances, axis=1)[inverse_indices])
