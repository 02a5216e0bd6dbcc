"""JPEG decoding and encoding."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageCms, ImageOps

from portrait.arrays import ByteImage
from studio.enhance import EnhanceError, FailureCode

JPEG_QUALITY = 92


def decode_photo(content: bytes) -> ByteImage:
    """Decode to sRGB, with the EXIF orientation applied."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            return np.asarray(_convert_to_srgb(ImageOps.exif_transpose(image)))
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        raise EnhanceError(FailureCode.BAD_IMAGE) from error


def encode_jpeg(image: ByteImage) -> bytes:
    """Encode from pixels, so that no metadata of the upload is retained."""
    buffer = BytesIO()
    Image.fromarray(image).save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return buffer.getvalue()


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Treat an image whose ICC profile is missing or invalid as sRGB."""
    icc_profile = image.info.get("icc_profile")
    if not icc_profile:
        return image.convert("RGB")
    try:
        converted = ImageCms.profileToProfile(
            image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        converted = None
    return converted or image.convert("RGB")
