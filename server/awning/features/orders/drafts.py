"""Builds an unsaved order. A quote is a draft's amounts, and checkout saves the same draft."""

from datetime import datetime, timedelta
from uuid import UUID

from awning.core.distance import calculate_distance_km
from awning.core.ids import generate_id
from awning.core.languages import localize_name
from awning.features.catalog.rules import resolve_options
from awning.features.orders.checkout_schemas import CartLine
from awning.features.orders.rules import recalculate_totals
from awning.features.outlets.rules import estimate_delivery_minutes
from awning.models.catalog import Item
from awning.models.customers import Address, Customer
from awning.models.orders import Order, OrderLine
from awning.models.stores import Outlet, Store


def build_line(store: Store, item: Item, cart_line: CartLine) -> OrderLine | None:
    """Return None if the options of `cart_line` are not valid for `item`."""
    options = resolve_options(item, cart_line.option_ids)
    if options is None:
        return None
    return OrderLine(
        # SQLAlchemy inserts rows in one statement only if they already have ids.
        id=generate_id(),
        item_id=item.id,
        name=localize_name(item.names, None, store.default_lang),
        names=item.names,
        pack_size=item.pack_size,
        photo_url=item.photos[0] if item.photos else None,
        category_id=item.category_id,
        category_name=localize_name(item.category_names or {}, None, store.default_lang),
        options=[option.model_dump(mode="json") for option in options],
        note=cart_line.note,
        duration_min=item.duration_min,
        qty=cart_line.qty,
        stock_qty=cart_line.qty if item.track_stock else 0,
        price_minor=item.price_minor + sum(option.price_minor for option in options),
        tax_rate_bps=store.tax_rate_bps if item.tax_rate_bps is None else item.tax_rate_bps,
    )


def build_lines(store: Store, items_by_id: dict[UUID, Item], cart_lines: list[CartLine]) -> list[OrderLine]:
    """Return a line for each cart line that can be ordered. Its `position` is the cart line's index."""
    lines = []
    for position, cart_line in enumerate(cart_lines):
        item = items_by_id.get(cart_line.item_id)
        if item and (line := build_line(store, item, cart_line)):
            line.position = position
            lines.append(line)
    return lines


def calculate_delivery_fee(outlet: Outlet, subtotal_minor: int) -> int:
    threshold_minor = outlet.free_delivery_threshold_minor
    return 0 if threshold_minor is not None and subtotal_minor >= threshold_minor else outlet.delivery_fee_minor


def build_order(store: Store, outlet: Outlet, lines: list[OrderLine], address: Address | None, now: datetime) -> Order:
    """Return an order for delivery as soon as possible, with no promo or gift card."""
    distance_km = calculate_distance_km(outlet, address) if address else 0
    order = Order(
        id=generate_id(now),
        created_at=now,
        store_id=store.id,
        fulfillment_type=store.fulfillment_type,
        outlet_id=outlet.id,
        outlet_name=outlet.name,
        region=outlet.region,
        time_zone=outlet.time_zone,
        commission_rate_bps=outlet.commission_rate_bps,
        delivery_fee_minor=calculate_delivery_fee(outlet, sum(line.total_minor for line in lines)),
        gift_card_minor=0,
        distance_km=distance_km,
        promised_at=now + timedelta(minutes=estimate_delivery_minutes(outlet, distance_km)),
        lines=lines,
        tasks=[],
    )
    recalculate_totals(order)
    return order


def copy_recipient(order: Order, customer: Customer, address: Address) -> None:
    order.customer_name = customer.name or customer.email.partition("@")[0]
    order.customer_phone = address.phone or customer.phone
    order.address_id = address.id
    order.address_line = address.line
    order.address_lat = address.lat
    order.address_lon = address.lon
    order.address_approximate = address.approximate
    order.address_instructions = address.instructions
