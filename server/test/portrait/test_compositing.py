import numpy as np

from portrait.compositing import composite_person

BACKDROP = np.full((80, 60, 3), 200, np.uint8)
NOISE = np.random.default_rng(seed=0).integers(0, 256, BACKDROP.shape, np.uint8)
# Opaque in columns 0..24, transparent from column 35.
ALPHA = np.tile(np.interp(np.arange(60), [24, 35], [1, 0]), (80, 1)).astype(np.float32)


def test_opaque_pixels_are_copied_exactly():
    result = composite_person(NOISE, ALPHA, BACKDROP)

    np.testing.assert_array_equal(result[:, :25], NOISE[:, :25])


def test_rows_above_a_short_image_show_the_backdrop():
    result = composite_person(NOISE[10:], ALPHA[10:], BACKDROP)

    np.testing.assert_array_equal(result[:10], BACKDROP[:10])


def test_green_background_leaves_little_fringe_on_black_hair():
    image = np.zeros_like(BACKDROP)
    image[..., 1] = 200 * (1 - ALPHA)

    result = composite_person(image, ALPHA, BACKDROP).astype(int)

    # Plain alpha blending would leave a green excess of 50.
    assert (result[..., 1] - result[..., 0]).max() < 10
