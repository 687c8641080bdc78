"""Rewrites the rows of each format as rows of Awning's: one for each item, with a plain-text description."""

import re
from collections import defaultdict
from datetime import date

from awning.features.catalog.schemas import MAX_PHOTO_COUNT
from awning.features.catalog_csv.cells import FALSE_WORDS, SOLD_OUT, TRUE_WORDS, clean_label, convert_html_to_text
from awning.features.catalog_csv.schemas import FileFormat, ProblemCode
from awning.features.catalog_csv.table import Row, Table

DEFAULT_VARIANT_NAMES = {"default title", "regular"}
TOTAL_ROW_NAMES = {"total", "totals", "subtotal", "grand total", "sum"}
LABEL_FIELDS = {"name", "category", "pack_size", "option1", "option2", "option3"}
CATEGORY_SEPARATOR_PATTERN = re.compile(r"(?<!\\),")
# Square appends a category's id to its name if another category has the same name.
SQUARE_CATEGORY_ID_PATTERN = re.compile(r" \([A-Z2-7]{24}\)$")
DEFAULT_CATEGORY_NAMES = {"uncategorized", "uncategorised"}
# Above every field's limit. Each variant repeats its product's cells, so their length must be bounded.
MAX_INHERITED_LENGTH = 10_000


def build_variant_name(product_name: str, row: Row, *, has_siblings: bool) -> str:
    variant_name = ", ".join(filter(None, (row["option1"], row["option2"], row["option3"])))
    is_default = not has_siblings and variant_name.casefold() in DEFAULT_VARIANT_NAMES
    return f"{product_name} - {variant_name}" if product_name and variant_name and not is_default else product_name


def get_leaf_category(path: str) -> str:
    name = path.rpartition(">")[2].strip()
    return "" if name.casefold() in DEFAULT_CATEGORY_NAMES else name


def get_first_category(paths: str) -> str:
    return get_leaf_category(CATEGORY_SEPARATOR_PATTERN.split(paths, maxsplit=1)[0]).replace("\\,", ",")


def inherit_cells(row: Row, product_cells: dict[str, str]) -> None:
    for name, text in product_cells.items():
        row.cells[name] = row[name] or text[:MAX_INHERITED_LENGTH]


def clamp_oversold_stock(row: Row) -> None:
    for name, text in row.cells.items():
        if name.startswith("stock") and text.startswith("-") and text[1:].isdecimal():
            row.cells[name] = "0"


def apply_sale_price(row: Row) -> None:
    row.cells["price"] = row["sale_price"]
    row.headers = row.headers | {"price": row.headers["sale_price"]}


def group_rows(rows: list[Row], field_name: str) -> list[list[Row]]:
    groups: dict[str | int, list[Row]] = defaultdict(list)
    for row in rows:
        groups[row[field_name] or row.number].append(row)
    return list(groups.values())


def convert_shopify_product(rows: list[Row]) -> list[Row]:
    """One row holds the product's cells. The others add a variant, an image or both."""
    product = next((row for row in rows if row["name"]), rows[0])
    product_cells = {
        "name": product["name"],
        "description": product["description"],
        "category": product["category"] or get_leaf_category(product["fallback_category"]),
        "visible": product["visible"] if product["status"].casefold() in ("", "active") else "no",
    }
    photo_urls = [row["photos"][:MAX_INHERITED_LENGTH] for row in rows if row["photos"]][: MAX_PHOTO_COUNT + 1]
    variants = [row for row in rows if row["name"] or row["price"] or row["option1"] or row["sku"]]
    for row in variants:
        inherit_cells(row, product_cells)
        row.cells["name"] = build_variant_name(row["name"], row, has_siblings=len(variants) > 1)
        row.cells["photos"] = " ".join([row["variant_photo"], *photo_urls])[:MAX_INHERITED_LENGTH]
        # Shopify exports a quantity even for a variant whose inventory it does not track.
        if "tracker" in row.headers and not row["tracker"]:
            row.cells["stock"] = ""
    return variants


def is_sale_running(row: Row, today: date) -> bool:
    dates = {"sale_start": today, "sale_end": today}
    for name in row.cells.keys() & dates.keys():
        try:
            dates[name] = date.fromisoformat(row[name][:10])
        except ValueError:
            row.add_error(ProblemCode.INVALID_DATE, name)
    return dates["sale_start"] <= today <= dates["sale_end"]


def convert_woocommerce_row(row: Row, today: date) -> None:
    description = row["description"] or convert_html_to_text(row["short_description"])
    # WooCommerce exports a line break as a backslash and an n.
    row.cells["description"] = "\n".join(filter(None, map(str.strip, description.split("\\n"))))
    row.cells["name"] = convert_html_to_text(row["name"])
    row.cells["category"] = convert_html_to_text(get_first_category(row["category"]))
    if row["visible"] == "-1" or row["visible"].casefold() in FALSE_WORDS or row["visibility"].casefold() == "hidden":
        row.cells["visible"] = "no"
    # "parent" is stock that the variations share, which separate items cannot.
    if row["stock"] in ("", "parent"):
        row.cells["stock"] = SOLD_OUT if row["in_stock"].casefold() in FALSE_WORDS else ""
    if row["sale_price"] and is_sale_running(row, today):
        apply_sale_price(row)


def convert_woocommerce_rows(rows: list[Row], today: date) -> list[Row]:
    """Variable and grouped products have no price of their own; their variations and members are the items."""
    parents = {}
    item_rows = []
    for row in rows:
        convert_woocommerce_row(row, today)
        if row["type"].casefold().startswith(("variable", "grouped")):
            parents[f"id:{row['product_id']}"] = parents[row["sku"]] = row
        else:
            item_rows.append(row)
    for row in item_rows:
        if row["parent"] and (parent := parents.get(row["parent"])):
            inherit_cells(row, {name: parent[name] for name in ("name", "description", "category", "photos")})
            if row["name"] == parent["name"]:
                row.cells["name"] = build_variant_name(row["name"], row, has_siblings=True)
            if parent["visible"] == "no":
                row.cells["visible"] = "no"
    return item_rows


def convert_square_item(rows: list[Row]) -> list[Row]:
    """`rows` have one item name. They are the variations of an item, or separate items that share the name."""
    item_cells = {name: rows[0][name] for name in ("description", "category", "fallback_category")}
    has_variations = len({row["option1"] for row in rows}) > 1
    for row in rows:
        inherit_cells(row, item_cells)
        row.cells["name"] = build_variant_name(row["name"], row, has_siblings=has_variations)
        category = get_first_category(row["category"]) or get_leaf_category(row["fallback_category"])
        row.cells["category"] = SQUARE_CATEGORY_ID_PATTERN.sub("", category)
        if row["sale_price"]:
            apply_sale_price(row)
    return rows


def convert_square_rows(rows: list[Row]) -> list[Row]:
    # Every item is "unavailable" in the file of a merchant who sells nothing through Square Online.
    sells_online = any(row["visibility"].casefold() == "visible" for row in rows)
    hidden_visibilities = {"hidden", "unavailable"} if sells_online else {"hidden"}
    for row in rows:
        is_off_sale = row["archived"].casefold() in TRUE_WORDS or row["sellable"].casefold() in FALSE_WORDS
        if is_off_sale or row["visibility"].casefold() in hidden_visibilities:
            row.cells["visible"] = "no"
    return [row for group in group_rows(rows, "name") for row in convert_square_item(group)]


def clean_row(row: Row) -> None:
    row.cells["description"] = convert_html_to_text(row["description"].replace("\xa0", " ").replace("\0", ""))
    for name in row.cells.keys() & LABEL_FIELDS:
        row.cells[name] = clean_label(row[name])
    if row["name"].casefold().rstrip(":") in TOTAL_ROW_NAMES and not row["sku"]:
        row.add_error(ProblemCode.TOTAL_ROW, "name")


def list_item_rows(table: Table, today: date) -> list[Row]:
    for row in table.rows:
        # An exported row holds the item's exact text, even where that resembles HTML.
        if not row["id"]:
            clean_row(row)
        if table.file_format is not FileFormat.AWNING:
            clamp_oversold_stock(row)
    match table.file_format:
        case FileFormat.SHOPIFY:
            return [row for group in group_rows(table.rows, "handle") for row in convert_shopify_product(group)]
        case FileFormat.WOOCOMMERCE:
            return convert_woocommerce_rows(table.rows, today)
        case FileFormat.SQUARE:
            return convert_square_rows(table.rows)
        case FileFormat.AWNING:
            return table.rows
