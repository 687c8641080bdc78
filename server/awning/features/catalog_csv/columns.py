"""Recognises a file's format and columns from its header row."""

import re
from collections.abc import Sequence
from uuid import UUID

from awning.core.languages import LANGUAGES
from awning.features.catalog.rules import normalize_name
from awning.features.catalog_csv.errors import DuplicateColumnError
from awning.features.catalog_csv.schemas import FileFormat
from awning.models.stores import Outlet

# The normalized headers of each field, the preferred one first.
HEADERS_BY_FORMAT = {
    FileFormat.SHOPIFY: {
        "handle": ["handle", "url handle"],
        "name": ["title"],
        "price": ["variant price", "price"],
        "description": ["body (html)", "description"],
        "category": ["type"],
        "fallback_category": ["product category"],
        "sku": ["variant sku", "sku"],
        "stock": ["variant inventory qty", "inventory quantity"],
        "tracker": ["variant inventory tracker", "inventory tracker"],
        "visible": ["published", "published on online store"],
        "status": ["status"],
        "photos": ["image src", "product image url"],
        "variant_photo": ["variant image", "variant image url"],
        "option1": ["option1 value"],
        "option2": ["option2 value"],
        "option3": ["option3 value"],
    },
    FileFormat.WOOCOMMERCE: {
        "product_id": ["id"],
        "type": ["type"],
        "parent": ["parent"],
        "name": ["name"],
        "price": ["regular price"],
        "sale_price": ["sale price"],
        "sale_start": ["date sale price starts"],
        "sale_end": ["date sale price ends"],
        "description": ["description"],
        "short_description": ["short description"],
        "category": ["categories", "category"],
        "sku": ["sku"],
        "stock": ["stock"],
        "in_stock": ["in stock?"],
        "visible": ["published"],
        "visibility": ["visibility in catalog", "visibility in catalogue"],
        "photos": ["images"],
        "option1": ["attribute 1 value(s)"],
        "option2": ["attribute 2 value(s)"],
        "option3": ["attribute 3 value(s)"],
    },
    FileFormat.SQUARE: {
        "name": ["item name"],
        "option1": ["variation name"],
        "price": ["price"],
        "sale_price": ["online sale price"],
        "description": ["description"],
        "category": ["categories", "category"],
        "fallback_category": ["reporting category"],
        "sku": ["sku"],
        "stock": ["current quantity"],
        "archived": ["archived"],
        "sellable": ["sellable"],
        "visibility": ["square online item visibility"],
    },
    FileFormat.AWNING: {
        "name": ["name", "item name", "product name", "title", "item", "product", "service"],
        "price": ["price", "selling price", "retail price", "unit price", "regular price"],
        "stock": ["stock", "quantity", "qty", "inventory"],
        "category": ["category"],
        "sku": ["sku"],
        "pack_size": ["pack size"],
        "description": ["description"],
        "photos": ["photos", "photo", "photo url", "images", "image", "image url"],
        "visible": ["visible", "active"],
        "tax_rate": ["tax rate", "vat rate"],
        "duration": ["duration", "duration min"],
        "options": ["option groups"],
        "vendor": ["sold by"],
        "id": ["awning id"],
    },
}
REQUIRED_FIELDS = {
    FileFormat.SHOPIFY: {"name", "price", "handle"},
    FileFormat.WOOCOMMERCE: {"name", "price", "type"},
    FileFormat.SQUARE: {"name", "price", "option1"},
    FileFormat.AWNING: {"name", "price"},
}
LANGUAGE_CODES = {
    normalize_name(name): language.code
    for language in LANGUAGES.values()
    for name in (language.code, language.english_name, language.native_name)
}
UNIT_PATTERN = re.compile(r"(?<=price) ?\(.*\)$| ?\((%|min|mins|minutes)\)$")
TRANSLATION_PATTERN = re.compile(r"name ?\((.+)\)")
OUTLET_STOCK_PATTERN = re.compile(r"stock ?\((.+)\)|current quantity (.+)")


def normalize_header(header: str) -> str:
    return UNIT_PATTERN.sub("", normalize_name(header.replace("_", " ")).rstrip(" *:"))


def find_qualified_field(header: str) -> str | None:
    """Return the field of a normalized `header` that names a language or an outlet."""
    if (match := TRANSLATION_PATTERN.fullmatch(header)) and match[1] in LANGUAGE_CODES:
        return f"name:{LANGUAGE_CODES[match[1]]}"
    if match := OUTLET_STOCK_PATTERN.fullmatch(header):
        return f"stock:{match[1] or match[2]}"
    return None


def detect_format(headers: Sequence[str]) -> FileFormat | None:
    normalized_headers = set(map(normalize_header, headers))
    for file_format, field_names in REQUIRED_FIELDS.items():
        if all(normalized_headers.intersection(HEADERS_BY_FORMAT[file_format][name]) for name in field_names):
            return file_format
    return None


def map_columns(file_format: FileFormat, headers: Sequence[str]) -> dict[int, str]:
    """Return the field of each recognised column, by column index."""
    normalized_headers = list(map(normalize_header, headers))
    fields_by_header = {
        next((header for header in accepted_headers if header in normalized_headers), None): name
        for name, accepted_headers in HEADERS_BY_FORMAT[file_format].items()
    }
    fields_by_index: dict[int, str] = {}
    for index, header in enumerate(normalized_headers):
        field_name = fields_by_header.get(header) or find_qualified_field(header)
        if field_name in fields_by_index.values():
            raise DuplicateColumnError(headers[index])
        if field_name:
            fields_by_index[index] = field_name
    return fields_by_index


def label_outlets(outlets: Sequence[Outlet]) -> dict[UUID, str]:
    """Return the name that a file uses for each outlet. A repeated name gets the outlet's number."""
    labels = {}
    used_names = set()
    for number, outlet in enumerate(outlets, start=1):
        labels[outlet.id] = f"{outlet.name} #{number}" if normalize_header(outlet.name) in used_names else outlet.name
        used_names.add(normalize_header(labels[outlet.id]))
    return labels
