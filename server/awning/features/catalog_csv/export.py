"""Lays out a catalog in Awning's format, so that importing the file changes nothing."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter

from awning.core.csv_export import Cell, convert_to_decimal
from awning.features.catalog.schemas import OptionGroup
from awning.features.catalog_csv.cells import SOLD_OUT
from awning.features.catalog_csv.columns import label_outlets
from awning.features.inventory.schemas import StoreStock
from awning.models.catalog import Item
from awning.models.stores import Outlet, Store, StoreKind

OPTION_GROUPS = TypeAdapter(list[OptionGroup])

# The cells of each column, one per item, by header.
Columns = dict[str, Sequence[Cell]]


@dataclass(frozen=True)
class Catalog:
    store: Store
    outlets: Sequence[Outlet]
    category_names: Mapping[UUID, str]
    items: Sequence[Item]
    stock: StoreStock


def list_stock_cells(stock: StoreStock, item: Item, outlet_keys: Sequence[str]) -> list[Cell]:
    """Return the cell of `item` at each of `outlet_keys`. It is empty at an outlet that does not sell the item."""
    cells_by_outlet: Mapping[str, Cell]
    if item.track_stock:
        cells_by_outlet, default_cell = stock.quantities.get(item.id, {}), 0
    else:
        cells_by_outlet, default_cell = dict.fromkeys(stock.sold_out_marks.get(item.id, ()), SOLD_OUT), None
    owner_key = item.outlet_id.hex if item.outlet_id else None
    return [cells_by_outlet.get(key, default_cell) if owner_key in (None, key) else None for key in outlet_keys]


def format_option_groups(item: Item) -> Cell:
    groups = OPTION_GROUPS.validate_python(item.option_groups)
    return OPTION_GROUPS.dump_json(groups, by_alias=True).decode() if groups else None


def list_availability_columns(catalog: Catalog, outlet_labels: dict[UUID, str]) -> Columns:
    items, stock = catalog.items, catalog.stock
    if catalog.store.kind is StoreKind.SERVICE:
        return {"Duration (min)": [item.duration_min for item in items]}
    if len(catalog.outlets) == 1 or all(item.outlet_id for item in items):
        first_outlet_id = catalog.outlets[0].id
        return {
            "Stock": [list_stock_cells(stock, item, [(item.outlet_id or first_outlet_id).hex])[0] for item in items]
        }
    outlet_keys = [outlet_id.hex for outlet_id in outlet_labels]
    stock_rows = [list_stock_cells(stock, item, outlet_keys) for item in items]
    return {
        f"Stock ({label})": [row[index] for row in stock_rows] for index, label in enumerate(outlet_labels.values())
    }


def list_columns(catalog: Catalog) -> Columns:
    store, items = catalog.store, catalog.items
    outlet_labels = label_outlets(catalog.outlets)
    langs = dict.fromkeys([store.default_lang, *store.langs, *(lang for item in items for lang in item.names)])
    names = {lang: [item.names.get(lang) for item in items] for lang in langs}
    columns: Columns = {
        "Name": names[store.default_lang],
        "Price": [convert_to_decimal(item.price_minor, store.currency_exponent) for item in items],
        **list_availability_columns(catalog, outlet_labels),
        "Category": [catalog.category_names.get(item.category_id) if item.category_id else None for item in items],
        "SKU": [item.sku for item in items],
        "Pack size": [item.pack_size for item in items],
        "Description": [item.description for item in items],
        **{f"Name ({lang})": names[lang] for lang in langs if lang != store.default_lang},
        "Photos": [" ".join(item.photos) for item in items],
        "Visible": ["Yes" if item.active else "No" for item in items],
        "Tax rate (%)": [
            None if item.tax_rate_bps is None else convert_to_decimal(item.tax_rate_bps, 2) for item in items
        ],
        "Option groups": [format_option_groups(item) for item in items],
        "Sold by": [outlet_labels[item.outlet_id] if item.outlet_id else None for item in items],
        "Awning ID": [str(item.id) for item in items],
    }
    if not any(item.outlet_id for item in items):
        del columns["Sold by"]
    return columns


def build_export(catalog: Catalog) -> tuple[list[str], Iterator[Sequence[Cell]]]:
    """Return the header and the rows."""
    columns = list_columns(catalog)
    return list(columns), zip(*columns.values(), strict=True)
