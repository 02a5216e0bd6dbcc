"""Closed-form alpha matting (Levin, Lischinski and Weiss, 2008) with a per-pixel prior.

PyMatting's `estimate_alpha_cf` takes no prior, and the package compiles with numba on first import.
"""

import cv2
import numpy as np
from scipy import sparse
from scipy.sparse.linalg import cg

from portrait.arrays import FloatArray, Mask

WINDOW_AREA = 9
REGULARIZATION = 1e-5
SOLVER_TOLERANCE = 1e-4
MAX_ITERATIONS = 300


def solve_alpha(
    image: FloatArray, unknown: Mask, prior: FloatArray, prior_weight: FloatArray
) -> FloatArray:
    """Minimize `alpha' L alpha + sum(prior_weight * (alpha - prior)^2)` over the `unknown` pixels.

    `L` is the matting Laplacian of `image`. Outside `unknown`, alpha equals `prior`.
    """
    laplacian_rows = _build_laplacian(image, unknown)[np.flatnonzero(unknown)]
    weights = prior_weight[unknown].astype(np.float64)
    matrix = laplacian_rows[:, np.flatnonzero(unknown)] + sparse.diags_array(weights)
    known_alpha = np.where(unknown, 0, prior).ravel()
    right_hand_side = weights * prior[unknown] - laplacian_rows @ known_alpha

    # The solver starts from the prior, so its last iterate is usable even if it has not converged.
    solution, _ = cg(
        matrix,
        right_hand_side,
        x0=prior[unknown],
        rtol=SOLVER_TOLERANCE,
        maxiter=MAX_ITERATIONS,
        M=sparse.diags_array(1 / matrix.diagonal()),
    )
    alpha = prior.astype(np.float32)
    alpha[unknown] = np.clip(solution, 0, 1)
    return alpha


def _build_laplacian(image: FloatArray, unknown: Mask) -> "sparse.csr_array[np.float64]":
    """Build the matting Laplacian from the 3x3 windows that contain an `unknown` pixel."""
    height, width = unknown.shape
    pixel_indices = np.arange(height * width, dtype=np.int32).reshape(height, width)
    is_center = cv2.dilate(unknown.astype(np.uint8), np.ones((3, 3), np.uint8))[1:-1, 1:-1] > 0
    windows = np.lib.stride_tricks.sliding_window_view(pixel_indices, (3, 3))
    window_indices = windows[is_center].reshape(-1, WINDOW_AREA)

    colors = image.reshape(-1, 3)[window_indices].astype(np.float64)
    deviations = colors - colors.mean(axis=1, keepdims=True)
    covariances = (deviations.mT @ deviations + REGULARIZATION * np.eye(3)) / WINDOW_AREA
    affinities = (1 + deviations @ np.linalg.inv(covariances) @ deviations.mT) / WINDOW_AREA
    values = np.eye(WINDOW_AREA) - affinities

    rows = np.repeat(window_indices, WINDOW_AREA, axis=1)
    columns = np.tile(window_indices, WINDOW_AREA)
    return sparse.csr_array(
        (values.ravel(), (rows.ravel(), columns.ravel())), shape=(unknown.size, unknown.size)
    )
