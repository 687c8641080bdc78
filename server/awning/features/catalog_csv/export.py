"""Lays out a catalog in Awning's format, so that importing the file changes nothing."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import partial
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

# The function that gives each column's cell, by header.
Columns = dict[str, Callable[[Item], Cell]]


@dataclass(frozen=True)
class Catalog:
    store: Store
    outlets: Sequence[Outlet]
    category_names: Mapping[UUID, str]
    items: Sequence[Item]
    stock: StoreStock


def format_name(lang: str, item: Item) -> Cell:
    return item.names.get(lang)


def format_stock(catalog: Catalog, outlet_id: UUID, item: Item) -> Cell:
    if item.outlet_id not in (None, outlet_id):
        return None
    if item.track_stock:
        return catalog.stock.quantities.get(item.id, {}).get(outlet_id.hex, 0)
    return SOLD_OUT if (item.id, outlet_id) in catalog.stock.sold_out_keys else None


def format_option_groups(item: Item) -> Cell:
    groups = OPTION_GROUPS.validate_python(item.option_groups)
    return OPTION_GROUPS.dump_json(groups, by_alias=True).decode() if groups else None


def list_availability_columns(catalog: Catalog, outlet_labels: dict[UUID, str]) -> Columns:
    if catalog.store.kind is StoreKind.SERVICE:
        return {"Duration (min)": lambda item: item.duration_min}
    if len(catalog.outlets) == 1 or all(item.outlet_id for item in catalog.items):
        return {"Stock": lambda item: format_stock(catalog, item.outlet_id or catalog.outlets[0].id, item)}
    return {f"Stock ({label})": partial(format_stock, catalog, outlet_id) for outlet_id, label in outlet_labels.items()}


def list_columns(catalog: Catalog) -> Columns:
    store = catalog.store
    outlet_labels = label_outlets(catalog.outlets)
    langs = dict.fromkeys([*store.langs, *(lang for item in catalog.items for lang in item.names)])
    columns: Columns = {
        "Name": partial(format_name, store.default_lang),
        "Price": lambda item: convert_to_decimal(item.price_minor, store.currency_exponent),
        **list_availability_columns(catalog, outlet_labels),
        "Category": lambda item: catalog.category_names.get(item.category_id) if item.category_id else None,
        "SKU": lambda item: item.sku,
        "Pack size": lambda item: item.pack_size,
        "Description": lambda item: item.description,
        **{f"Name ({lang})": partial(format_name, lang) for lang in langs if lang != store.default_lang},
        "Photos": lambda item: " ".join(item.photos),
        "Visible": lambda item: "Yes" if item.active else "No",
        "Tax rate (%)": lambda item: None if item.tax_rate_bps is None else convert_to_decimal(item.tax_rate_bps, 2),
        "Option groups": format_option_groups,
        "Sold by": lambda item: outlet_labels[item.outlet_id] if item.outlet_id else None,
        "Awning ID": lambda item: str(item.id),
    }
    if not any(item.outlet_id for item in catalog.items):
        del columns["Sold by"]
    return columns


def build_export(catalog: Catalog) -> tuple[list[str], Iterator[list[Cell]]]:
    """Return the header and the rows."""
    columns = list_columns(catalog)
    return list(columns), ([format_cell(item) for format_cell in columns.values()] for item in catalog.items)
