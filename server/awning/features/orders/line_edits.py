"""Reduces, removes or replaces an unavailable line. No edit raises a line's quantity or unit price."""

from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError
from awning.features.catalog.errors import ItemUnavailableError
from awning.features.catalog.schemas import OptionGroup
from awning.features.orders.checkout_schemas import CartLine
from awning.features.orders.drafts import build_lines
from awning.features.orders.errors import LastLineError, LineQtyError
from awning.features.orders.rules import recalculate_totals
from awning.features.orders.schemas import LineEdit
from awning.models.catalog import Item
from awning.models.orders import Order, OrderLine
from awning.models.stores import Store


def get_editable_line(order: Order, edit: LineEdit) -> OrderLine:
    line = next((line for line in order.lines if line.id == edit.line_id), None)
    if line is None:
        raise NotFoundError("order line", edit.line_id)
    allowed_quantities = range(1, line.qty + 1) if edit.replacement_item_id else range(line.qty)
    if edit.qty not in allowed_quantities:
        raise LineQtyError(edit.qty, allowed_quantities)
    if edit.qty == 0 and len(order.lines) == 1:
        raise LastLineError
    return line


def list_default_option_ids(item: Item) -> list[UUID]:
    """Return the first options of each group, as many as the group requires."""
    groups = map(OptionGroup.model_validate, item.option_groups)
    return [option.id for group in groups for option in group.options[: group.min_selections]]


def build_replacement(session: Session, store: Store, line: OrderLine, item_id: UUID, qty: int) -> OrderLine:
    item = session.get(Item, item_id)
    if item is None or not item.active or item.outlet_id not in (None, line.outlet_id):
        raise ItemUnavailableError(item_id)
    cart_line = CartLine(item_id=item.id, qty=qty, option_ids=list_default_option_ids(item), note=line.note)
    [replacement] = build_lines(store, {item.id: item}, [cart_line])
    replacement.position = line.position
    replacement.sold_at = line.sold_at
    replacement.price_minor = min(replacement.price_minor, line.price_minor)
    return replacement


def apply_edit(order: Order, line: OrderLine, remaining_qty: int, replacement: OrderLine | None) -> None:
    if replacement:
        order.lines[order.lines.index(line)] = replacement
    elif remaining_qty == 0:
        order.lines.remove(line)
    else:
        line.qty = remaining_qty
    recalculate_totals(order)
