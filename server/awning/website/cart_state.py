"""The cart, which is stored in an encrypted cookie so that browsing writes nothing to the database."""

from uuid import UUID, uuid5

from pydantic import Field

from awning.core.errors import ConflictError, PayloadTooLargeError
from awning.core.ids import generate_id
from awning.core.schemas import Schema
from awning.features.orders.checkout_schemas import MAX_LINE_COUNT, MAX_LINE_QTY, CartLine
from awning.website.cookies import CookieJar, CookieName


class CartFullError(ConflictError):
    code = "cart_full"

    def __init__(self, line_count: int) -> None:
        super().__init__(f"cart with line_count={line_count} exceeds the line limit or the cookie size")


class SavedCartLine(CartLine):
    # The vendor that owns the item.
    outlet_id: UUID | None
    # Only for the cart button. Every other amount comes from a quote.
    price_minor: int

    @property
    def id(self) -> UUID:
        return uuid5(self.item_id, f"{sorted(self.option_ids)}{self.note}")


class Cart(Schema):
    # Changes with each edit, so that submitting one cart twice places one order.
    idempotency_key: UUID = Field(default_factory=generate_id)
    lines: list[SavedCartLine] = []

    @property
    def item_count(self) -> int:
        return sum(line.qty for line in self.lines)

    @property
    def subtotal_minor(self) -> int:
        return sum(line.qty * line.price_minor for line in self.lines)

    @property
    def outlet_id(self) -> UUID | None:
        return next((line.outlet_id for line in self.lines if line.outlet_id), None)

    def list_item_lines(self, item_id: UUID) -> list[SavedCartLine]:
        return [line for line in self.lines if line.item_id == item_id]

    def add_line(self, new_line: SavedCartLine) -> None:
        if all(line.id != new_line.id for line in self.lines):
            self.lines.append(new_line.model_copy(update={"qty": 0}))
        self.change_qty(new_line.id, new_line.qty)

    def change_qty(self, line_id: UUID, qty_change: int) -> None:
        for line in self.lines:
            if line.id == line_id:
                line.qty = min(line.qty + qty_change, MAX_LINE_QTY)
        self.lines = [line for line in self.lines if line.qty > 0]
        self.idempotency_key = generate_id()


def save_cart(cookies: CookieJar, cart: Cart) -> None:
    if len(cart.lines) > MAX_LINE_COUNT:
        raise CartFullError(len(cart.lines))
    try:
        cookies.write_model(CookieName.CART, cart)
    except PayloadTooLargeError as error:
        raise CartFullError(len(cart.lines)) from error
