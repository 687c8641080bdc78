"""Composes demo pictures from the Fluent Emoji illustrations in this package."""

import asyncio
from colorsys import rgb_to_hsv
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageStat

from awning.features.uploads.service import PUBLIC_URL_PREFIX, store_image
from awning.services import Services

ILLUSTRATION_DIRECTORY = Path(__file__).with_name("illustrations")
PHOTO_EDGE_PIXELS = 480
ILLUSTRATION_EDGE_PIXELS = 312


def load_illustration(illustration_name: str, edge_pixels: int) -> Image.Image:
    illustration = Image.open(ILLUSTRATION_DIRECTORY / f"{illustration_name}.webp").convert("RGBA")
    return illustration.resize((edge_pixels, edge_pixels), Image.Resampling.LANCZOS)


def upload_image(services: Services, image: Image.Image) -> str:
    content = BytesIO()
    image.save(content, "PNG", compress_level=0)
    return f"{PUBLIC_URL_PREFIX}/{asyncio.run(store_image(services.public_files, content.getvalue()))}"


def create_photo(services: Services, illustration_name: str) -> str:
    """Upload the illustration on a light tint of its own mean colour, and return the URL."""
    illustration = load_illustration(illustration_name, ILLUSTRATION_EDGE_PIXELS)
    mean_color = ImageStat.Stat(illustration.convert("RGB"), illustration.getchannel("A")).mean
    hue, _, _ = rgb_to_hsv(*mean_color)
    tint = f"hsl({hue * 360:.0f}, 80%, 92%)"
    photo = Image.new("RGB", (PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS), tint)
    margin = (PHOTO_EDGE_PIXELS - ILLUSTRATION_EDGE_PIXELS) // 2
    photo.paste(illustration, (margin, margin), illustration)
    return upload_image(services, photo)
