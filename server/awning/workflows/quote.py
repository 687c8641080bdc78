"""Prices a cart. Checkout saves the draft that this module builds, so a quote and its order always agree."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.access import Caller
from awning.core.clock import get_current_time, get_local_date
from awning.core.errors import AppError
from awning.features.accounts import tokens
from awning.features.catalog import items
from awning.features.catalog.errors import ItemUnavailableError
from awning.features.customers import service as customers
from awning.features.inventory import reservations
from awning.features.inventory.errors import InsufficientStockError
from awning.features.orders import drafts
from awning.features.orders.checkout_schemas import CartLine, Quote, QuoteLine, QuoteRequest
from awning.features.orders.errors import MinimumOrderNotMetError, MixedVendorsError
from awning.features.outlets import service as outlets
from awning.features.payments.methods import list_payment_methods
from awning.features.promotions import redemption
from awning.features.scheduling import service as scheduling
from awning.features.scheduling.errors import OutletClosedError, OutletPausedError
from awning.features.scheduling.rules import get_earliest_start, get_opening_status
from awning.features.stores import service as stores
from awning.models.catalog import Item
from awning.models.customers import Address, Customer
from awning.models.orders import Order
from awning.models.stores import FulfillmentType, Outlet, Store
from awning.services import Services
from awning.workflows.code_guessing import verify_codes


@dataclass(frozen=True)
class Draft:
    order: Order
    store: Store
    outlet: Outlet
    cart_lines: list[CartLine]
    items: Collection[Item]


def choose_outlet(
    session: Session,
    store: Store,
    cart_items: Collection[Item],
    outlet_id: UUID | None,
    address: Address | None,
    now: datetime,
) -> Outlet:
    required_ids = {value for value in (outlet_id, *(item.outlet_id for item in cart_items)) if value}
    if len(required_ids) > 1:
        raise MixedVendorsError(required_ids)
    return outlets.get_serving_outlet(session, store.id, min(required_ids, default=None), address, now)


def calculate_visit_minutes(order: Order, outlet: Outlet) -> int | None:
    if order.fulfillment_type is not FulfillmentType.VISIT:
        return None
    return sum((line.duration_min or outlet.slot_length_min) * line.qty for line in order.lines)


def schedule_order(session: Session, order: Order, outlet: Outlet, body: QuoteRequest, now: datetime) -> None:
    """Give `order` its slots. A service without a requested slot gets the first available one."""
    if body.slot_start is None and order.fulfillment_type is FulfillmentType.DELIVERY:
        return
    slot = scheduling.get_available_slot(
        session, outlet, get_earliest_start(outlet, now), body.slot_start, calculate_visit_minutes(order, outlet)
    )
    order.slot_start, order.slot_end = slot
    if order.fulfillment_type is FulfillmentType.ROUND_TRIP:
        earliest_return = get_earliest_start(outlet, now, collection_end=slot.end)
        slot = scheduling.get_available_slot(session, outlet, earliest_return, body.return_slot_start)
        order.return_slot_start, order.return_slot_end = slot
    order.promised_at = slot.end


def build_draft(
    session: Session,
    store: Store,
    customer: Customer | None,
    body: QuoteRequest,
    now: datetime,
    unit_price_minor: int | None = None,
) -> Draft:
    """Price `body` without writing. `unit_price_minor` replaces item prices, but not option prices."""
    address = None
    if body.address_id:
        address = customers.get_address(session, customer.id if customer else None, body.address_id)
    items_by_id = items.get_active_items(session, store.id, {line.item_id for line in body.lines})
    outlet = choose_outlet(session, store, items_by_id.values(), body.outlet_id, address, now)
    lines = drafts.build_lines(store, items_by_id, body.lines)
    if unit_price_minor is not None:
        for line in lines:
            line.price_minor += unit_price_minor - items_by_id[line.item_id].price_minor

    order = drafts.build_order(store, outlet, lines, address, now)
    order.payment_method = body.payment_method
    if customer:
        order.customer_id = customer.id
    if customer and address:
        drafts.copy_recipient(order, customer, address)
    today = get_local_date(now, store.time_zone)
    if body.promo_code:
        redemption.apply_promo(session, order, body.promo_code, today)
    if body.gift_card_code:
        redemption.apply_gift_card(session, order, body.gift_card_code, today)
    schedule_order(session, order, outlet, body, now)
    return Draft(order, store, outlet, body.lines, items_by_id.values())


def find_shortfalls(session: Session, draft: Draft, *, for_update: bool = False) -> dict[UUID, int]:
    """Return the available quantity of each item of which `draft` holds more."""
    ordered_quantities: Counter[UUID] = Counter()
    for line in draft.order.lines:
        ordered_quantities[line.item_id] += line.qty
    quantities = reservations.get_available_quantities(session, draft.outlet.id, draft.items, for_update=for_update)
    return {item_id: qty for item_id, qty in quantities.items() if qty < ordered_quantities[item_id]}


def find_blocker(draft: Draft, shortfalls: dict[UUID, int]) -> AppError | None:
    """Return the first reason why `draft` cannot be placed, though it has valid amounts."""
    order, outlet = draft.order, draft.outlet
    available_positions = {line.position for line in order.lines}
    for position, cart_line in enumerate(draft.cart_lines):
        if position not in available_positions:
            return ItemUnavailableError(cart_line.item_id)
    for line in order.lines:
        if line.item_id in shortfalls:
            return InsufficientStockError(line.item_id, line.name, shortfalls[line.item_id])
    if outlet.paused:
        return OutletPausedError()
    if order.subscription_id is None and order.subtotal_minor < outlet.min_order_minor:
        return MinimumOrderNotMetError(order.subtotal_minor, outlet.min_order_minor)
    if order.slot_start is None and not get_opening_status(outlet, order.created_at).open:
        return OutletClosedError()
    return None


def build_quote(session: Session, draft: Draft) -> Quote:
    shortfalls = find_shortfalls(session, draft)
    quote_lines = [
        QuoteLine.build_from_row(cart_line, names={}, price_minor=0, total_minor=0, available_qty=0)
        for cart_line in draft.cart_lines
    ]
    for line in draft.order.lines:
        quote_lines[line.position] = QuoteLine.build_from_row(line, available_qty=shortfalls.get(line.item_id))
    return Quote.build_from_row(
        draft.order,
        lines=quote_lines,
        duration_min=calculate_visit_minutes(draft.order, draft.outlet),
        payment_methods=list_payment_methods(session, draft.store),
        blocker=find_blocker(draft, shortfalls),
    )


def find_caller_customer(session: Session, caller: Caller) -> Customer | None:
    if caller.token_hash is None:
        return None
    return customers.find_customer(session, caller.store_id, tokens.get_token_user(session, caller.token_hash))


def quote_cart(services: Services, caller: Caller, body: QuoteRequest, client_address: str) -> Quote:
    verify_codes(services, caller, body, client_address)
    with services.database.begin_system_transaction() as session:
        store = stores.get_store(session, caller.store_id)
        customer = find_caller_customer(session, caller)
        return build_quote(session, build_draft(session, store, customer, body, get_current_time()))
