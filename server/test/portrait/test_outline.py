import numpy as np

from portrait.outline import smooth_outline

SPIKE = np.s_[30:32, 30:35]


def smooth_spiked_edge(lightness_difference):
    alpha = np.zeros((60, 60), np.float32)
    alpha[:, :30] = 1
    alpha[SPIKE] = 1
    lab = np.zeros((60, 60, 3), np.float32)
    lab[..., 0] = alpha * lightness_difference
    return smooth_outline(alpha, lab)


def test_spike_on_a_low_contrast_edge_is_removed():
    assert smooth_spiked_edge(lightness_difference=3)[SPIKE][:, -1].max() == 0


def test_spike_on_a_high_contrast_edge_is_kept():
    assert smooth_spiked_edge(lightness_difference=60)[SPIKE].min() == 1
