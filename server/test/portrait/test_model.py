"""The whole pipeline, with the real weights, on the drawn sample portrait."""

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageEnhance

from portrait.compositing import create_backdrop
from portrait.image_ops import convert_to_float, convert_to_lab
from studio.enhance import EnhanceError
from test.support.images import create_blank_jpeg, decode_image, encode_image


@pytest.fixture(scope="module")
def portrait(enhance, sample):
    """The result for a landscape photo with EXIF data, in which the person is off-center."""
    pixels = np.pad(np.asarray(sample), ((200, 0), (700, 100), (0, 0)), mode="edge")
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Test camera"
    return decode_image(enhance(encode_image(Image.fromarray(pixels), exif=exif)))


@pytest.fixture(scope="module")
def portrait_face(detector, portrait):
    [face] = detector.detect_faces(np.asarray(portrait))
    return face


def measure_skin_color(image, face):
    face_center = np.asarray(image)[face.expand_by(-0.25 * face.width).to_slices()]
    return np.median(convert_to_lab(convert_to_float(face_center)), axis=(0, 1))


def test_result_is_a_900_by_1200_jpeg(portrait):
    assert (portrait.format, portrait.size) == ("JPEG", (900, 1200))


def test_result_has_no_exif_data(portrait):
    assert dict(portrait.getexif()) == {}


def test_face_is_centered(portrait, portrait_face):
    assert portrait_face.center_x / portrait.width == pytest.approx(0.5, abs=0.03)


def test_face_is_sized_for_head_and_shoulders(portrait, portrait_face):
    assert portrait_face.width / portrait.width == pytest.approx(0.38, abs=0.05)


def test_background_beside_the_head_is_replaced(portrait):
    difference = np.asarray(portrait, int) - create_backdrop(portrait.size)

    assert np.abs(difference[:500, :120]).max() <= 5
    assert np.abs(difference[:500, -120:]).max() <= 5


@pytest.mark.parametrize("brightness", [1.0, 0.5])
def test_skin_color_is_unchanged(enhance, detector, sample, sample_face, brightness):
    photo = ImageEnhance.Brightness(sample).enhance(brightness)

    result = decode_image(enhance(encode_image(photo)))

    [result_face] = detector.detect_faces(np.asarray(result))
    expected = measure_skin_color(photo, sample_face)
    assert measure_skin_color(result, result_face) == pytest.approx(expected, abs=1)


def test_close_up_face_is_detected(detector, sample, sample_face):
    close_up = np.asarray(sample)[sample_face.expand_by(0.15 * sample_face.width).to_slices()]

    assert len(detector.detect_faces(close_up)) == 1


@pytest.mark.parametrize("size", [(900, 1200), (1, 1), (4000, 2)])
def test_blank_photo_is_rejected(enhance, size):
    with pytest.raises(EnhanceError, match="no_face"):
        enhance(create_blank_jpeg(*size))


def test_two_faces_are_rejected(enhance, sample):
    photo = Image.fromarray(np.hstack([sample, sample]))

    with pytest.raises(EnhanceError, match="many_faces"):
        enhance(encode_image(photo))


def test_low_resolution_face_is_rejected(enhance, sample):
    with pytest.raises(EnhanceError, match="face_too_small"):
        enhance(encode_image(sample.reduce(6)))


def test_photo_cropped_at_the_forehead_is_rejected(enhance, sample, sample_face):
    photo = sample.crop((0, sample_face.top - 20, sample.width, sample.height))

    with pytest.raises(EnhanceError, match="head_cut"):
        enhance(encode_image(photo))
