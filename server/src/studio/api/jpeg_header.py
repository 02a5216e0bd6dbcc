"""Validates an upload from its JPEG header. Pixels are decoded only in the model process."""

from io import BytesIO

from PIL import Image

from studio.api.errors import ApiError, ErrorKind


def validate_jpeg_header(content: bytes, max_pixels: int) -> None:
    too_large_message = f"Image exceeds {max_pixels} pixels."
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            pixel_count = image.width * image.height
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorKind.TOO_LARGE, too_large_message) from error
    except (OSError, ValueError) as error:
        raise ApiError(ErrorKind.BAD_IMAGE, "Request body is not a JPEG image.") from error
    if pixel_count > max_pixels:
        raise ApiError(ErrorKind.TOO_LARGE, too_large_message)
