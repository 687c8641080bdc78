"""Validates an uploaded image and stores it as WebP, without metadata, at two sizes."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

from awning.core.errors import PayloadTooLargeError
from awning.features.uploads.errors import ImageTooLargeError, InvalidImageError
from awning.integrations.file_storage import FileStorage

PUBLIC_URL_PREFIX = "/uploads"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTE_COUNT = 10 * 2**20
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS_BY_SUFFIX = {".webp": 1200, "-small.webp": 400}

# An image at the pixel limit takes 200 MB per decoded copy, so further uploads are queued.
encoding_executor = ThreadPoolExecutor(max_workers=2)


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(MAX_PIXEL_COUNT)
        return ImageOps.exif_transpose(image).convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(MAX_PIXEL_COUNT) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error


def encode_variants(content: bytes) -> dict[str, bytes]:
    """Return the encoded image for each file name suffix."""
    image = decode_image(content)
    image.info.clear()
    variants = {}
    for suffix, max_edge_pixels in MAX_EDGE_PIXELS_BY_SUFFIX.items():
        image.thumbnail((max_edge_pixels, max_edge_pixels))
        output = BytesIO()
        image.save(output, "WEBP", quality=82)
        variants[suffix] = output.getvalue()
    return variants


async def store_image(storage: FileStorage, content: bytes) -> str:
    """Return the file name of the large variant."""
    if len(content) > MAX_UPLOAD_BYTE_COUNT:
        raise PayloadTooLargeError(MAX_UPLOAD_BYTE_COUNT)
    stem = secrets.token_hex(16)
    variants = await asyncio.wrap_future(encoding_executor.submit(encode_variants, content))
    for suffix, variant in variants.items():
        await storage.save_file(stem + suffix, variant)
    return f"{stem}.webp"


def delete_image(storage: FileStorage, file_name: str) -> None:
    """Delete every variant of the image that `store_image` saved as `file_name`."""
    for suffix in MAX_EDGE_PIXELS_BY_SUFFIX:
        storage.delete_file(file_name.removesuffix(".webp") + suffix)
