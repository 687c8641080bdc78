"""Reads the cells that are not numbers."""

import html
import re
from typing import Any
from uuid import UUID

from pydantic_core import from_json

from awning.features.catalog_csv.errors import CellError
from awning.features.catalog_csv.schemas import ProblemCode

SOLD_OUT = "Sold out"
# More than an item keeps, so that the excess is noticed and reported.
MAX_READ_URL_COUNT = 20
TRUE_WORDS = {"yes", "y", "true", "1", "1.0"}
FALSE_WORDS = {"no", "n", "false", "0", "0.0"}
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
HTML_EVIDENCE_PATTERN = re.compile(r"</\w+>|<(br|p|li|img|meta|div)\b|&#?\w+;", re.IGNORECASE)
HIDDEN_HTML_PATTERN = re.compile(r"<(script|style)\b.*?(</\1>|\Z)|<!--.*?(-->|\Z)", re.IGNORECASE | re.DOTALL)
BLOCK_TAG_PATTERN = re.compile(r"</?(br|p|div|li|tr|h\d)\b[^<>]*>", re.IGNORECASE)
TAG_PATTERN = re.compile(r"</?[a-z][^<>]*>", re.IGNORECASE)
# A comma separates addresses only before a space or another address, since one may contain commas.
PHOTO_SEPARATOR_PATTERN = re.compile(r"[,;|]?\s+|[,;|](?=https?://)")
ROUNDED_SKU_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
TEXT_FORMULA_PATTERN = re.compile(r'^="(.*)"$|^\'(\d+)$')


def clean_label(text: str) -> str:
    """Return `text` on one line, with ordinary spaces and no control characters."""
    return " ".join(CONTROL_CHARACTER_PATTERN.sub(" ", text).split())


def convert_html_to_text(text: str) -> str:
    if not HTML_EVIDENCE_PATTERN.search(text):
        return text
    visible_html = HIDDEN_HTML_PATTERN.sub("", text).replace("</td>", " ").replace("</th>", " ")
    lines = html.unescape(TAG_PATTERN.sub("", BLOCK_TAG_PATTERN.sub("\n", visible_html))).splitlines()
    return "\n".join(" ".join(line.split()) for line in lines if line.strip())


def split_photo_urls(text: str) -> list[str]:
    urls = PHOTO_SEPARATOR_PATTERN.split(text, maxsplit=MAX_READ_URL_COUNT)[:MAX_READ_URL_COUNT]
    return list(dict.fromkeys(filter(None, urls)))


def parse_boolean(text: str) -> bool:
    if text.casefold() not in TRUE_WORDS | FALSE_WORDS:
        raise CellError(ProblemCode.INVALID_BOOLEAN)
    return text.casefold() in TRUE_WORDS


def parse_sku(text: str) -> str:
    """Return the SKU without the wrapping that keeps it text in a spreadsheet: ="0123" or '123."""
    if ROUNDED_SKU_PATTERN.fullmatch(text):
        raise CellError(ProblemCode.ROUNDED_SKU)
    return TEXT_FORMULA_PATTERN.sub(r"\1\2", text)


def parse_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise CellError(ProblemCode.INVALID_VALUE) from error


def parse_json(text: str) -> Any:
    try:
        return from_json(text)
    except ValueError as error:
        raise CellError(ProblemCode.INVALID_VALUE) from error
