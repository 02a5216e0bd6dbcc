import pytest
from PIL import ExifTags, Image, ImageCms

from portrait.codec import decode_photo
from studio.enhance import EnhanceError
from test.support.images import encode_image, read_sample_portrait

RED_IMAGE = Image.new("RGB", (40, 30), "red")


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # Rotate 90 degrees clockwise.

    assert decode_photo(encode_image(RED_IMAGE, exif=exif)).shape == (40, 30, 3)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_other_color_modes_decode_to_rgb(mode):
    assert decode_photo(encode_image(RED_IMAGE.convert(mode))).shape == (30, 40, 3)


def test_icc_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_and_blue_swapped = (
        srgb.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    pixels = decode_photo(encode_image(RED_IMAGE, icc_profile=red_and_blue_swapped))

    assert pixels[0, 0].tolist() == pytest.approx([0, 0, 255], abs=3)


def test_invalid_icc_profile_is_ignored():
    pixels = decode_photo(encode_image(RED_IMAGE, icc_profile=b"invalid"))

    assert pixels[0, 0].tolist() == pytest.approx([255, 0, 0], abs=3)


def test_truncated_jpeg_is_rejected():
    content = read_sample_portrait()

    with pytest.raises(EnhanceError, match="bad_image"):
        decode_photo(content[: len(content) // 2])
