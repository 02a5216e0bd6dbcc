import pytest

from portrait.box import Box
from portrait.framing import compute_crop

with_each_layout = pytest.mark.parametrize(
    ("photo_size", "face", "head_top"),
    [
        pytest.param((900, 1200), Box(380, 200, 140, 140), 150, id="distant"),
        pytest.param((900, 1200), Box(150, 300, 600, 600), 20, id="close-up"),
        pytest.param((900, 1200), Box(10, 300, 200, 200), 220, id="left edge"),
        pytest.param((900, 1200), Box(690, 950, 200, 200), 880, id="bottom right"),
        pytest.param((900, 1200), Box(350, 500, 200, 200), 260, id="tall bun"),
        pytest.param((1200, 600), Box(450, 150, 300, 300), 40, id="landscape"),
        pytest.param((1200, 600), Box(450, 110, 300, 300), 0, id="hair at the top edge"),
    ],
)


@with_each_layout
def test_crop_is_three_by_four(photo_size, face, head_top):
    crop = compute_crop(photo_size, face, head_top)

    assert crop.width / crop.height == pytest.approx(3 / 4)


@with_each_layout
def test_crop_stays_inside_the_sides_and_bottom(photo_size, face, head_top):
    crop = compute_crop(photo_size, face, head_top)

    assert crop.left >= 0
    assert round(crop.right) <= photo_size[0]
    assert round(crop.bottom) <= photo_size[1]


@with_each_layout
def test_crop_contains_the_head(photo_size, face, head_top):
    crop = compute_crop(photo_size, face, head_top)

    assert crop.top <= head_top < face.bottom < crop.bottom
    assert crop.left < face.left < face.right < crop.right


def test_tight_photo_gains_headroom():
    assert compute_crop((900, 1200), Box(200, 250, 500, 500), head_top=10).top < 0


def test_hair_at_the_top_edge_gains_no_headroom():
    assert compute_crop((900, 1200), Box(200, 250, 500, 500), head_top=0).top == 0
