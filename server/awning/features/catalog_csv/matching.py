"""Pairs each row with the existing item that it updates: by Awning ID, else by SKU, else by name."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from awning.core.languages import localize_name
from awning.features.catalog.rules import normalize_name
from awning.features.catalog.schemas import ItemCreate, ItemKeys
from awning.features.catalog_csv.parser import ParsedItem
from awning.features.catalog_csv.schemas import ProblemCode
from awning.models.catalog import Item

# The owning outlet and a normalized SKU or name. Two vendors may use the same one.
Key = tuple[UUID | None, str]


class Match(NamedTuple):
    parsed: ParsedItem
    existing_item: Item | None


def build_sku_key(item: Item | ItemCreate) -> Key:
    return item.outlet_id, normalize_name(item.sku or "")


def build_name_key(item: Item | ItemCreate, default_lang: str) -> Key:
    return item.outlet_id, normalize_name(localize_name(item.names, None, default_lang))


def collect_item_keys(parsed_items: Sequence[ParsedItem], default_lang: str) -> ItemKeys:
    return ItemKeys(
        ids=[parsed.item_id for parsed in parsed_items if parsed.item_id],
        skus=[parsed.body.sku for parsed in parsed_items if parsed.body.sku],
        names=[localize_name(parsed.body.names, None, default_lang) for parsed in parsed_items],
    )


def report_duplicates(parsed_items: Sequence[ParsedItem], default_lang: str) -> None:
    first_row_numbers: dict[tuple[str, object], int] = {}
    for parsed in parsed_items:
        keys: dict[str, object] = {}
        if parsed.item_id:
            keys["id"] = parsed.item_id
        if parsed.body.sku:
            keys["sku"] = build_sku_key(parsed.body)
        if not keys:
            keys["name"] = (build_name_key(parsed.body, default_lang), normalize_name(parsed.body.pack_size))
        for field_name, key in keys.items():
            first_row_number = first_row_numbers.setdefault((field_name, key), parsed.row.number)
            if first_row_number != parsed.row.number:
                parsed.row.add_error(ProblemCode.DUPLICATE_ROW, field_name, first_row_number)


def match_by_identifier(parsed_items: Sequence[ParsedItem], existing_items: Sequence[Item]) -> dict[int, Item]:
    """Return the item of each row whose Awning ID or SKU exists, by row number."""
    items_by_id = {item.id: item for item in existing_items}
    items_by_sku = {build_sku_key(item): item for item in existing_items if item.sku}
    row_numbers: dict[Item, int] = {}
    for parsed in parsed_items:
        sku_owner = items_by_sku.get(build_sku_key(parsed.body))
        item = items_by_id.get(parsed.item_id, sku_owner) if parsed.item_id else sku_owner
        if item is None:
            continue
        if parsed.row["vendor"] and item.outlet_id != parsed.body.outlet_id:
            parsed.row.add_error(ProblemCode.VENDOR_CHANGED, "vendor")
        elif sku_owner not in (None, item):
            parsed.row.add_error(ProblemCode.SKU_TAKEN, "sku")
        elif item in row_numbers:
            parsed.row.add_error(ProblemCode.DUPLICATE_ROW, "name", row_numbers[item])
        else:
            row_numbers[item] = parsed.row.number
    return {row_number: item for item, row_number in row_numbers.items()}


def match_same_name_items(parsed_items: list[ParsedItem], items: list[Item]) -> dict[int, Item]:
    """Pair rows and items that all have one name. Where there are several, pack sizes must agree too."""
    is_sole_pair = len(parsed_items) == len(items) == 1
    items_by_pack_size = defaultdict(list)
    for item in items:
        items_by_pack_size[normalize_name(item.pack_size)].append(item)

    items_by_row_number = {}
    for parsed in parsed_items:
        pack_size = normalize_name(parsed.body.pack_size)
        is_pack_size_omitted = not pack_size or not items[0].pack_size
        candidates = items if is_sole_pair and is_pack_size_omitted else items_by_pack_size.get(pack_size, [])
        # A new SKU makes a new item, unless the existing one has no SKU yet.
        if parsed.body.sku and (len(candidates) != 1 or candidates[0].sku):
            continue
        if len(candidates) == 1:
            items_by_row_number[parsed.row.number] = candidates.pop()
        elif candidates or (not pack_size and len(parsed_items) == 1):
            parsed.row.add_error(ProblemCode.AMBIGUOUS_ITEM, "name")
    return items_by_row_number


def match_items(parsed_items: Sequence[ParsedItem], existing_items: Sequence[Item], default_lang: str) -> list[Match]:
    """Return the rows that can be imported. Each of the others gets an error."""
    report_duplicates(parsed_items, default_lang)
    items_by_row_number = match_by_identifier(
        [parsed for parsed in parsed_items if not parsed.row.errors], existing_items
    )

    matched_items = set(items_by_row_number.values())
    unmatched_items = defaultdict(list)
    for item in existing_items:
        if item not in matched_items:
            unmatched_items[build_name_key(item, default_lang)].append(item)
    unmatched_rows = defaultdict(list)
    for parsed in parsed_items:
        if not parsed.row.errors and parsed.row.number not in items_by_row_number:
            unmatched_rows[build_name_key(parsed.body, default_lang)].append(parsed)
    for key in unmatched_rows.keys() & unmatched_items.keys():
        items_by_row_number |= match_same_name_items(unmatched_rows[key], unmatched_items[key])

    return [
        Match(parsed, items_by_row_number.get(parsed.row.number)) for parsed in parsed_items if not parsed.row.errors
    ]
