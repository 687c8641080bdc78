from contextlib import suppress
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from pydantic import Field

from awning.core.errors import AppError
from awning.core.schemas import Note, Schema
from awning.features.catalog import items
from awning.features.catalog.rules import resolve_options
from awning.features.catalog.schemas import Option, OptionGroup
from awning.features.orders import service as orders
from awning.features.orders.checkout_schemas import MAX_LINE_QTY, Quote, QuoteRequest
from awning.features.storefront.schemas import StorefrontItemDetail
from awning.website.cart_state import Cart, CartFullError, SavedCartLine, save_cart
from awning.website.forms import FormValues, parse_form
from awning.website.pages.catalog import get_item, list_related_items, render_item
from awning.website.rendering import redirect_to_page, redirect_to_url, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows.quote import quote_cart

router = APIRouter()


class CartForm(Schema):
    next: str = Field(default="", max_length=2000)


class NewLineForm(CartForm):
    qty: int = Field(default=1, ge=1, le=MAX_LINE_QTY)
    note: Note = ""
    replaces_cart: bool = False
    option_ids: list[UUID] = Field(default=[], max_length=100)


class QtyChangeForm(CartForm):
    line_id: UUID
    # A difference and not a quantity, so that each of several quick clicks counts.
    qty_change: int = Field(ge=-MAX_LINE_QTY, le=MAX_LINE_QTY)


async def read_new_line_form(request: Request) -> NewLineForm:
    form = await request.form(max_files=0)
    # Each option group has its own field name, because radio buttons that share a name exclude one another.
    option_ids = [value for name, value in form.multi_items() if name.startswith("group-") and value]
    return parse_form(NewLineForm, {**form, "optionIds": option_ids})


NewLine = Annotated[NewLineForm, Depends(read_new_line_form)]


def is_selection_valid(group: OptionGroup, option_ids: list[UUID]) -> bool:
    return group.min_selections <= sum(option.id in option_ids for option in group.options) <= group.max_selections


def load_item(visitor: Visitor, item_id: UUID) -> StorefrontItemDetail:
    with visitor.services.database.begin_scoped_read(visitor.anonymous_caller) as session:
        return get_item(session, visitor, item_id)


def list_selected_options(item: StorefrontItemDetail, option_ids: list[UUID]) -> list[Option]:
    return [option for group in item.option_groups for option in group.options if option.id in option_ids]


def render_refused_line(visitor: Visitor, item: StorefrontItemDetail, form: NewLineForm) -> Response | None:
    """Return the item's page if `item` is sold out or the options of `form` are invalid, and otherwise None."""
    invalid_group_ids = [group.id for group in item.option_groups if not is_selection_valid(group, form.option_ids)]
    if not invalid_group_ids and not item.sold_out:
        return None
    return render_item(
        visitor, item.id, HTTPStatus.UNPROCESSABLE_ENTITY, form=form, invalid_group_ids=invalid_group_ids
    )


@router.post("/items/{item_id}")
def add_to_cart(visitor: CurrentVisitor, item_id: UUID, form: NewLine) -> Response:
    item = load_item(visitor, item_id)
    if refusal := render_refused_line(visitor, item, form):
        return refusal
    cart = Cart() if form.replaces_cart else visitor.cart
    if item.outlet_id and cart.outlet_id not in (None, item.outlet_id):
        return render_page(visitor, "replace_cart", HTTPStatus.CONFLICT, form=form)

    options = list_selected_options(item, form.option_ids)
    cart.add_line(
        SavedCartLine(
            item_id=item.id,
            outlet_id=item.outlet_id,
            qty=form.qty,
            note=form.note,
            option_ids=[option.id for option in options],
            price_minor=item.price_minor + sum(option.price_minor for option in options),
        )
    )
    save_cart(visitor.cookies, cart)
    return redirect_to_url(visitor, visitor.resolve_return_url(form.next))


@router.post("/cart")
def change_line_qty(visitor: CurrentVisitor, values: FormValues) -> Response:
    form = parse_form(QtyChangeForm, values)
    visitor.cart.change_qty(form.line_id, form.qty_change)
    save_cart(visitor.cookies, visitor.cart)
    return redirect_to_url(visitor, visitor.resolve_return_url(form.next))


@router.post("/orders/{order_id}/reorder")
def copy_order_to_cart(visitor: CurrentVisitor, order_id: UUID) -> Response:
    with visitor.services.database.begin_scoped_read(visitor.require_caller()) as session:
        order = orders.build_order_detail(orders.get_order(session, order_id))
        items_by_id = items.get_active_items(session, visitor.store.id, {line.item_id for line in order.lines})
    cart = Cart()
    for line in order.lines:
        outlet_id = items_by_id[line.item_id].outlet_id if line.item_id in items_by_id else None
        option_ids = [option.id for option in line.options]
        cart.add_line(SavedCartLine.build_from_row(line, outlet_id=outlet_id, option_ids=option_ids))
    save_cart(visitor.cookies, cart)
    return redirect_to_page(visitor, "/cart")


def reprice_cart(visitor: Visitor) -> Quote:
    """Quote the cart with no address, slot or code, and save its lines' current prices."""
    cart = visitor.cart
    request = QuoteRequest(lines=cart.lines, outlet_id=cart.outlet_id or (visitor.outlet and visitor.outlet.id))
    quote = quote_cart(visitor.services, visitor.anonymous_caller, request, visitor.client_address)
    for line, quote_line in zip(cart.lines, quote.lines, strict=True):
        line.price_minor = quote_line.price_minor
    # New prices can make a full cart slightly larger. It must still open, so that lines can be removed.
    with suppress(CartFullError):
        save_cart(visitor.cookies, cart)
    return quote


@router.get("/cart")
def show_cart(visitor: CurrentVisitor) -> Response:
    if not visitor.cart.lines:
        return render_page(visitor, "cart")
    with visitor.services.database.begin_scoped_read(visitor.anonymous_caller) as session:
        items_by_id = items.get_active_items(session, visitor.store.id, {line.item_id for line in visitor.cart.lines})
    quote, quote_error = None, None
    try:
        quote = reprice_cart(visitor)
    except AppError as error:
        quote_error = error
    outlet = visitor.find_outlet(visitor.cart.outlet_id) or visitor.outlet
    return render_page(
        visitor,
        "cart",
        items_by_id=items_by_id,
        resolve_options=resolve_options,
        quote=quote,
        quote_error=quote_error,
        suggested_items=list_related_items(visitor, outlet, set(items_by_id)),
    )
