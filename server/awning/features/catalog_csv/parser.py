"""Validates rows in Awning's format against one store."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError

from awning.features.catalog.schemas import MAX_PHOTO_COUNT, ItemCreate
from awning.features.catalog_csv import cells, numbers
from awning.features.catalog_csv.columns import label_outlets, normalize_header
from awning.features.catalog_csv.errors import CellError
from awning.features.catalog_csv.schemas import ProblemCode
from awning.features.catalog_csv.table import Row, Table
from awning.features.inventory.schemas import MAX_STOCK_QTY
from awning.models.stores import Outlet, Store, StoreKind

MAX_CATEGORY_NAME_LENGTH = 120
SOLD_OUT_WORDS = {cells.SOLD_OUT.casefold(), "out of stock"}
UNTRACKED_WORDS = {"", "-", "n/a", "in stock", "unlimited"}
FIELDS_BY_ATTRIBUTE = {
    "names": "name",
    "price_minor": "price",
    "tax_rate_bps": "tax_rate",
    "duration_min": "duration",
    "option_groups": "options",
}
CODES_BY_VALIDATION_TYPE = {
    "string_too_long": ProblemCode.TOO_LONG,
    "less_than_equal": ProblemCode.OUT_OF_RANGE,
    "greater_than_equal": ProblemCode.OUT_OF_RANGE,
}

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class ImportTarget:
    store: Store
    outlets: Sequence[Outlet]
    stock_outlet_id: UUID
    # The owner of a row that names no vendor; None makes the item shared.
    owner_outlet_id: UUID | None


@dataclass(frozen=True)
class ParsedStock:
    # Empty if stock is not tracked.
    quantities: dict[UUID, int]
    sold_out_outlet_ids: set[UUID]


@dataclass(frozen=True)
class ParsedItem:
    row: Row
    item_id: UUID | None
    # Only the fields of non-empty cells are set, and `outlet_id`.
    body: ItemCreate
    # None if the file has no stock column.
    stock: ParsedStock | None


def parse_cell(row: Row, field_name: str, parse_text: Callable[[str], ValueT]) -> ValueT | None:
    try:
        return parse_text(text) if (text := row[field_name]) else None
    except CellError as error:
        row.add_error(error.code, field_name)
        return None


class RowParser:
    def __init__(self, table: Table, target: ImportTarget) -> None:
        self.target = target
        self.decimal_separator = numbers.detect_decimal_separator(row["price"] for row in table.rows)
        self.outlet_ids_by_label = {
            normalize_header(label): outlet_id for outlet_id, label in label_outlets(target.outlets).items()
        }
        self.outlet_ids_by_field = self.map_stock_fields(table)
        self.seen_currency_markers = {"", *numbers.list_currency_markers(target.store.currency)}

    def map_stock_fields(self, table: Table) -> dict[str, UUID]:
        """A target outlet without a column of its own gets the plain stock column, or else the fullest unknown one."""
        if self.target.store.kind is StoreKind.SERVICE:
            return {}
        labels = {name: name.partition(":")[2] for name in table.header_row.headers if name.startswith("stock")}
        outlet_ids = {
            name: self.outlet_ids_by_label[label] for name, label in labels.items() if label in self.outlet_ids_by_label
        }
        unknown_fields = [name for name in labels if name not in outlet_ids]
        cell_counts = Counter(name for row in table.rows for name in row.cells)
        for name in sorted(unknown_fields, key=lambda name: (name != "stock", -cell_counts[name])):
            if self.target.stock_outlet_id in outlet_ids.values():
                table.header_row.add_warning(ProblemCode.UNKNOWN_OUTLET, name)
            else:
                outlet_ids[name] = self.target.stock_outlet_id
        return outlet_ids

    def parse_price(self, row: Row) -> int | None:
        number, marker = numbers.split_currency(row["price"])
        if marker not in self.seen_currency_markers:
            self.seen_currency_markers.add(marker)
            row.add_warning(ProblemCode.OTHER_CURRENCY, "price")
        return parse_cell(row, "price", lambda _: self.parse_number(number, self.target.store.currency_exponent))

    def parse_number(self, text: str, exponent: int = 0) -> int:
        return numbers.parse_scaled_integer(text, exponent, self.decimal_separator)

    def parse_quantity(self, text: str) -> int:
        qty = self.parse_number(text)
        if qty > MAX_STOCK_QTY:
            raise CellError(ProblemCode.OUT_OF_RANGE)
        return qty

    def parse_vendor(self, text: str) -> UUID:
        if normalize_header(text) not in self.outlet_ids_by_label:
            raise CellError(ProblemCode.UNKNOWN_VENDOR)
        return self.outlet_ids_by_label[normalize_header(text)]

    def parse_names(self, row: Row) -> dict[str, str]:
        names = {self.target.store.default_lang: row["name"]} if row["name"] else {}
        return names | {
            name.removeprefix("name:"): text for name, text in row.cells.items() if name.startswith("name:")
        }

    def parse_photos(self, row: Row) -> list[str]:
        urls = cells.split_photo_urls(row["photos"])
        secure_urls = [url for url in urls if url.startswith(("https://", "/uploads/"))]
        if secure_urls != urls:
            row.add_warning(ProblemCode.INSECURE_PHOTO, "photos")
        if len(secure_urls) > MAX_PHOTO_COUNT:
            row.add_warning(ProblemCode.TOO_MANY_PHOTOS, "photos")
        return secure_urls[:MAX_PHOTO_COUNT]

    def parse_stock(self, row: Row, owner_outlet_id: UUID | None) -> ParsedStock | None:
        if not self.outlet_ids_by_field:
            return None
        stock = ParsedStock({}, set())
        for name in filter(self.outlet_ids_by_field.__contains__, row.cells):
            outlet_id = owner_outlet_id if owner_outlet_id and name == "stock" else self.outlet_ids_by_field[name]
            if owner_outlet_id not in (None, outlet_id) or row[name].casefold() in UNTRACKED_WORDS:
                continue
            if row[name].casefold() in SOLD_OUT_WORDS:
                stock.sold_out_outlet_ids.add(outlet_id)
            else:
                stock.quantities[outlet_id] = parse_cell(row, name, self.parse_quantity) or 0
        if stock.quantities:
            return ParsedStock(dict.fromkeys(stock.sold_out_outlet_ids, 0) | stock.quantities, set())
        return stock

    def parse_fields(self, row: Row) -> dict[str, Any]:
        fields = {
            "names": self.parse_names(row),
            "price_minor": self.parse_price(row),
            "description": row["description"] or None,
            "pack_size": row["pack_size"] or None,
            "sku": parse_cell(row, "sku", cells.parse_sku),
            "photos": self.parse_photos(row) or None,
            "active": parse_cell(row, "visible", cells.parse_boolean),
            "tax_rate_bps": parse_cell(row, "tax_rate", lambda text: self.parse_number(text.removesuffix("%"), 2)),
            "duration_min": parse_cell(row, "duration", lambda text: self.parse_number(text.removesuffix("min"))),
            "option_groups": parse_cell(row, "options", cells.parse_json),
            "outlet_id": parse_cell(row, "vendor", self.parse_vendor) or self.target.owner_outlet_id,
        }
        if not fields["names"]:
            row.add_error(ProblemCode.MISSING_VALUE, "name")
        if not row["price"]:
            row.add_error(ProblemCode.MISSING_VALUE, "price")
        return {name: value for name, value in fields.items() if value is not None}

    def parse_row(self, row: Row) -> ParsedItem | None:
        """Return the row's item, or None after adding its errors to `row`."""
        if row.errors:
            return None
        fields = self.parse_fields(row)
        item_id = parse_cell(row, "id", cells.parse_id)
        stock = self.parse_stock(row, fields.get("outlet_id"))
        if len(row["category"]) > MAX_CATEGORY_NAME_LENGTH:
            row.add_error(ProblemCode.TOO_LONG, "category")
        if row.errors:
            return None
        try:
            return ParsedItem(row, item_id, ItemCreate.model_validate(fields), stock)
        except ValidationError as error:
            detail = error.errors()[0]
            attribute, *keys = map(str, detail["loc"])
            is_translation = attribute == "names" and keys and f"name:{keys[0]}" in row.cells
            field_name = f"name:{keys[0]}" if is_translation else FIELDS_BY_ATTRIBUTE.get(attribute, attribute)
            row.add_error(CODES_BY_VALIDATION_TYPE.get(detail["type"], ProblemCode.INVALID_VALUE), field_name)
            return None
