"""Test images."""

from io import BytesIO
from pathlib import Path

from PIL import Image

SAMPLE_PORTRAIT_PATH = Path(__file__).parents[3] / "assets/generated/sample-portrait.jpg"


def read_sample_portrait() -> bytes:
    if not SAMPLE_PORTRAIT_PATH.is_file():
        raise FileNotFoundError(f"{SAMPLE_PORTRAIT_PATH} is missing; run `npm run generate:art`.")
    return SAMPLE_PORTRAIT_PATH.read_bytes()


def encode_image(image: Image.Image, image_format: str = "JPEG", **options) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=90, **options)
    return buffer.getvalue()


def decode_image(content: bytes) -> Image.Image:
    return Image.open(BytesIO(content))


def create_blank_jpeg(width: int = 30, height: int = 40) -> bytes:
    return encode_image(Image.new("RGB", (width, height), "gray"))
