"""Works out what an import changes, without writing."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from awning.core.ids import generate_id
from awning.core.languages import localize_name
from awning.features.catalog.rules import normalize_name
from awning.features.catalog.schemas import ItemCreate
from awning.features.catalog_csv.formats import list_item_rows
from awning.features.catalog_csv.matching import Match, match_items
from awning.features.catalog_csv.parser import ImportTarget, ParsedItem, ParsedStock, RowParser
from awning.features.catalog_csv.schemas import FileFormat, ImportedItem, ImportResult
from awning.features.catalog_csv.table import Table
from awning.models.catalog import Item

MAX_REPORTED_PROBLEM_COUNT = 200
SAMPLE_ITEM_COUNT = 5
ITEM_FIELD_NAMES = list(ItemCreate.model_fields)


@dataclass(frozen=True)
class ImportPlan:
    matches: list[Match]
    # The outlets for which the file has a stock column.
    stock_outlet_ids: list[UUID]
    result: ImportResult


@dataclass
class ImportChanges:
    # The id, the initial `stock_row_count` and the `ItemCreate` fields of each new or changed item.
    item_rows: list[dict[str, Any]] = field(default_factory=list)
    opening_stock_rows: list[dict[str, Any]] = field(default_factory=list)
    # The stock of existing items. Both are keyed by item id and outlet id.
    quantities: dict[tuple[UUID, UUID], int] = field(default_factory=dict)
    sold_out_marks: dict[tuple[UUID, UUID], bool] = field(default_factory=dict)


def build_result(table: Table, matches: list[Match], default_lang: str) -> ImportResult:
    errors = [error for row in table.rows for error in row.errors]
    warnings = [warning for row in (table.header_row, *table.rows) for warning in row.warnings]
    created_count = sum(match.existing_item is None for match in matches)
    return ImportResult(
        format=table.file_format,
        created_count=created_count,
        updated_count=len(matches) - created_count,
        skipped_count=sum(bool(row.errors) for row in table.rows),
        warning_count=len(warnings),
        errors=errors[:MAX_REPORTED_PROBLEM_COUNT],
        warnings=warnings[:MAX_REPORTED_PROBLEM_COUNT],
        sample_items=[
            ImportedItem(
                row=parsed.row.number,
                name=localize_name(parsed.body.names, None, default_lang),
                price_minor=parsed.body.price_minor,
                created=existing_item is None,
            )
            for parsed, existing_item in matches[:SAMPLE_ITEM_COUNT]
        ],
        # Other formats have dozens of columns that no merchant expects to be imported.
        ignored_columns=table.ignored_headers if table.file_format is FileFormat.AWNING else [],
    )


def build_plan(
    table: Table, target: ImportTarget, load_existing_items: Callable[[list[ParsedItem]], Sequence[Item]], today: date
) -> ImportPlan:
    """`load_existing_items` returns at least the items that the parsed rows can match."""
    item_rows = list_item_rows(table, today)
    parser = RowParser(table, target)
    parsed_items = [parsed for row in item_rows if (parsed := parser.parse_row(row))]
    matches = match_items(parsed_items, load_existing_items(parsed_items), target.store.default_lang)
    result = build_result(table, matches, target.store.default_lang)
    return ImportPlan(matches, list(parser.outlet_ids_by_field.values()), result)


def has_opening_stock(plan: ImportPlan) -> bool:
    """Return whether the file gives a quantity to an item that it creates."""
    return any(item is None and parsed.stock and parsed.stock.quantities for parsed, item in plan.matches)


def list_new_category_names(plan: ImportPlan, category_names: Mapping[UUID, str]) -> list[str]:
    known_names = {"", *map(normalize_name, category_names.values())}
    new_names = []
    for name in dict.fromkeys(match.parsed.row["category"] for match in plan.matches):
        if normalize_name(name) not in known_names:
            known_names.add(normalize_name(name))
            new_names.append(name)
    return new_names


def build_item_row(match: Match) -> dict[str, Any]:
    """Return the item's fields after the import. An empty cell leaves the existing value."""
    parsed, item = match
    if item is None:
        return parsed.body.model_dump() | {"id": generate_id(), "track_stock": False}
    return (
        {name: getattr(item, name) for name in ITEM_FIELD_NAMES}
        | parsed.body.model_dump(include=parsed.body.model_fields_set - {"outlet_id"})
        | {"id": item.id, "names": item.names | parsed.body.names}
    )


def list_opening_stock_rows(item_id: UUID, stock: ParsedStock) -> list[dict[str, Any]]:
    return [
        {
            "item_id": item_id,
            "outlet_id": outlet_id,
            "qty": qty,
            "marked_sold_out": outlet_id in stock.sold_out_outlet_ids,
        }
        for outlet_id, qty in (dict.fromkeys(stock.sold_out_outlet_ids, 0) | stock.quantities).items()
    ]


def add_stock_changes(changes: ImportChanges, item: Item, stock: ParsedStock, file_outlet_ids: list[UUID]) -> None:
    if not stock.quantities:
        outlet_ids = [item.outlet_id] if item.outlet_id else file_outlet_ids
        changes.sold_out_marks |= {(item.id, outlet_id): False for outlet_id in outlet_ids}
    changes.sold_out_marks |= {(item.id, outlet_id): True for outlet_id in stock.sold_out_outlet_ids}
    changes.quantities |= {(item.id, outlet_id): qty for outlet_id, qty in stock.quantities.items()}


def list_changes(plan: ImportPlan, category_names: Mapping[UUID, str], *, update_stock: bool) -> ImportChanges:
    category_ids = {normalize_name(name): category_id for category_id, name in category_names.items()}
    changes = ImportChanges()
    for match in plan.matches:
        parsed, item = match
        item_row = build_item_row(match)
        if parsed.row["category"] not in ("", category_names.get(item_row["category_id"])):
            item_row["category_id"] = category_ids.get(normalize_name(parsed.row["category"]))
        if parsed.stock and (item is None or update_stock):
            item_row["track_stock"] = bool(parsed.stock.quantities)
        if parsed.stock and item and update_stock:
            add_stock_changes(changes, item, parsed.stock, plan.stock_outlet_ids)
        opening_rows = list_opening_stock_rows(item_row["id"], parsed.stock) if parsed.stock and item is None else []
        item_row["stock_row_count"] = len(opening_rows)
        changes.opening_stock_rows += opening_rows
        if item is None or any(item_row[name] != getattr(item, name) for name in ITEM_FIELD_NAMES):
            changes.item_rows.append(item_row)
    return changes
