"""Static files, the stylesheet, and the content security policy that allows them."""

import hashlib
from base64 import b64encode
from functools import cache
from pathlib import Path
from typing import Any

from fastapi import Response
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_snake

from awning.core.palettes import BANNER_GRADIENTS, PALETTES
from awning.features.uploads.service import PUBLIC_URL_PREFIX

STATIC_DIRECTORY = Path(__file__).with_name("static")
STYLE_DIRECTORY = Path(__file__).with_name("styles")
STYLE_FILE_NAMES = (
    "fonts.css",
    "base.css",
    "controls.css",
    "layout.css",
    "landing.css",
    "catalog.css",
    "ordering.css",
    "account.css",
)


class ImmutableFiles(StaticFiles):
    """Serves files whose URL changes whenever their content does."""

    def file_response(self, *args: Any, **kwargs: Any) -> Response:
        response = super().file_response(*args, **kwargs)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def hash_directory(directory: Path) -> str:
    content = b"".join(path.read_bytes() for path in sorted(directory.rglob("*.*")))
    return hashlib.sha256(content).hexdigest()[:10]


STATIC_URL_PREFIX = f"/static/{hash_directory(STATIC_DIRECTORY)}"


def get_thumbnail_url(image_url: str) -> str:
    return image_url.replace(".webp", "-small.webp") if image_url.startswith(PUBLIC_URL_PREFIX) else image_url


@cache
def build_stylesheet(palette: str) -> str:
    """Return the CSS that each page embeds, so that its first paint needs no second request."""
    colors = "".join(f"--{to_snake(name).replace('_', '-')}:{color};" for name, color in PALETTES[palette].items())
    rules = [f":root{{{colors}}}"]
    rules += [f".theme-{name}{{--gradient:{start},{end}}}" for name, (start, end) in BANNER_GRADIENTS.items()]
    rules += [(STYLE_DIRECTORY / file_name).read_text("utf-8") for file_name in STYLE_FILE_NAMES]
    return " ".join("".join(rules).replace("../static", STATIC_URL_PREFIX).split())


@cache
def build_content_security_policy(palette: str, public_base_url: str) -> str:
    style_hash = b64encode(hashlib.sha256(build_stylesheet(palette).encode()).digest()).decode()
    directives = (
        "default-src 'self'",
        f"style-src 'sha256-{style_hash}'",
        # An imported catalog links to photos on other hosts.
        "img-src 'self' https:",
        # Browsers also apply this to the redirect from checkout to the gateway's page.
        f"form-action 'self' {public_base_url} https:",
        "base-uri 'none'",
        "frame-ancestors 'none'",
        "object-src 'none'",
    )
    return "; ".join(directives)
