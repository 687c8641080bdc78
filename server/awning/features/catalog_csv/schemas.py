from enum import StrEnum, auto
from uuid import UUID

from awning.core.schemas import Schema


class FileFormat(StrEnum):
    SHOPIFY = auto()
    WOOCOMMERCE = auto()
    SQUARE = auto()
    AWNING = auto()


class ProblemCode(StrEnum):
    # Errors, which keep the row from being imported.
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    INVALID_NUMBER = auto()
    AMBIGUOUS_NUMBER = auto()
    TOO_PRECISE = auto()
    OUT_OF_RANGE = auto()
    TOO_LONG = auto()
    INVALID_BOOLEAN = auto()
    INVALID_DATE = auto()
    ROUNDED_SKU = auto()
    TOO_MANY_CELLS = auto()
    TOTAL_ROW = auto()
    DUPLICATE_ROW = auto()
    AMBIGUOUS_ITEM = auto()
    SKU_TAKEN = auto()
    UNKNOWN_VENDOR = auto()
    VENDOR_CHANGED = auto()
    # Warnings.
    INSECURE_PHOTO = auto()
    TOO_MANY_PHOTOS = auto()
    UNKNOWN_OUTLET = auto()
    OTHER_CURRENCY = auto()


class ImportProblem(Schema):
    # The row number that a spreadsheet shows.
    row: int
    # The column's header as the file spells it; empty for a problem with the whole row.
    column: str
    code: ProblemCode
    value: str
    other_row: int | None = None


class ImportQuery(Schema):
    dry_run: bool = False
    # Whether the file's stock replaces that of existing items.
    update_stock: bool = False
    # The outlet of a stock column that names none and, in a marketplace, the vendor of a row that names none.
    outlet_id: UUID | None = None


class ImportedItem(Schema):
    row: int
    name: str
    price_minor: int
    created: bool


class ImportResult(Schema):
    format: FileFormat
    created_count: int
    updated_count: int
    skipped_count: int
    warning_count: int
    # The three lists hold only the first entries; the counts cover the whole file.
    errors: list[ImportProblem]
    warnings: list[ImportProblem]
    sample_items: list[ImportedItem]
    ignored_columns: list[str]
