from dataclasses import dataclass
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from awning.core.pagination import PageRequest
from awning.core.schemas import Schema

MAX_STOCK_QTY = 9_999_999
# The highest quantity that counts as low stock.
LOW_STOCK_QTY = 5

StockQty = Annotated[int, Field(ge=0, le=MAX_STOCK_QTY)]
# An item id and an outlet id.
StockKey = tuple[UUID, UUID]
# Keyed by item id, then by outlet key, which is the `hex` of the outlet id.
StockValues = dict[UUID, dict[str, int]]


class StockChange(Schema):
    outlet_id: UUID
    qty: StockQty | None = None
    # The quantity that the client last read. The change is refused if a sale has altered it since.
    expected_qty: int | None = Field(default=None, ge=0)
    marked_sold_out: bool | None = None

    @model_validator(mode="after")
    def validate_change(self) -> Self:
        if self.qty is None and self.marked_sold_out is None:
            raise ValueError("qty or marked_sold_out is required")
        return self


StockChanges = Annotated[list[StockChange], Field(max_length=500)]


class StockUpdate(StockChange):
    item_id: UUID


class OutletStock(Schema):
    outlet_id: UUID
    qty: int
    reserved_qty: int
    marked_sold_out: bool


class StockDetail(OutletStock):
    item_id: UUID


class StockQuery(PageRequest):
    """`limit` and `cursor` count items, so that a page holds all the rows of each of its items."""

    item_id: UUID | None = None
    outlet_id: UUID | None = None


@dataclass(frozen=True)
class StoreStock:
    quantities: StockValues
    # Has only the rows that are marked.
    sold_out_marks: StockValues
