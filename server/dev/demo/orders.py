"""Gives a demo store a trading history, and open orders in every status."""

from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.clock import get_current_time
from awning.features.customer_directory.totals import refresh_customer_total
from awning.features.orders import service as orders
from awning.features.orders.checkout_schemas import CartLine, QuoteRequest
from awning.features.orders.line_edits import list_default_option_ids
from awning.features.orders.schemas import OrderDetail
from awning.features.scheduling import service as scheduling
from awning.features.scheduling.rules import get_earliest_start, get_opening_status
from awning.models.delivery import DeliveryTask, TaskKind, TaskStatus
from awning.models.orders import Order, OrderCounter, OrderStatus
from awning.models.stores import FulfillmentType
from awning.workflows import checkout, order_actions, task_actions
from awning.workflows.quote import Draft, build_draft
from dev.demo.stores import DemoCustomer, DemoStore

HISTORY_DAY_COUNT = 60
# Each open order's status and its age in minutes, oldest first.
OPEN_ORDERS = (
    (OrderStatus.OUT_FOR_DELIVERY, 36),
    (OrderStatus.OUT_FOR_DELIVERY, 14),
    (OrderStatus.READY, 11),
    (OrderStatus.ACCEPTED, 9),
    (OrderStatus.ACCEPTED, 7),
    (OrderStatus.ACCEPTED, 5),
    (OrderStatus.PLACED, 3),
    (OrderStatus.PLACED, 1),
)


def build_random_draft(session: Session, demo: DemoStore, demo_customer: DemoCustomer, placed_at: datetime) -> Draft:
    is_visit = demo.store.fulfillment_type is FulfillmentType.VISIT
    vendor_id = demo.random.choice(demo.items).outlet_id
    vendor_items = [item for item in demo.items if item.outlet_id == vendor_id]
    line_count = 1 if is_visit else demo.random.randint(2, max(2, min(7, len(vendor_items) // 2)))
    lines = [
        CartLine(
            item_id=item.id,
            qty=1 if is_visit else demo.random.choice((1, 1, 2, 2, 3)),
            option_ids=list_default_option_ids(item),
        )
        for item in demo.random.sample(vendor_items, line_count)
    ]
    body = QuoteRequest(lines=lines, address_id=demo_customer.address.id)
    draft = build_draft(session, demo.store, demo_customer.customer, body, placed_at)
    if draft.order.slot_start or get_opening_status(draft.outlet, placed_at).open:
        return draft
    earliest = get_earliest_start(draft.outlet, placed_at)
    body.slot_start = scheduling.get_available_slot(session, draft.outlet, earliest, None).start
    return build_draft(session, demo.store, demo_customer.customer, body, placed_at)


def complete_order(demo: DemoStore, order: Order) -> None:
    answered_at = order.created_at + timedelta(minutes=2)
    outcome = demo.random.random()
    if outcome < 0.02:
        orders.change_status(order, OrderStatus.REJECTED, answered_at, "Too busy right now")
        return
    if outcome < 0.05:
        orders.change_status(order, OrderStatus.CANCELLED, answered_at, "The customer asked to cancel")
        return
    delivered_at = order.promised_at + timedelta(minutes=demo.random.uniform(-8, 0.5))
    picked_at = delivered_at - timedelta(minutes=6)
    orders.change_status(order, OrderStatus.ACCEPTED, answered_at)
    orders.change_status(order, OrderStatus.READY, picked_at - timedelta(minutes=2))
    orders.change_status(order, OrderStatus.DELIVERED, delivered_at)
    order.tasks.append(
        DeliveryTask(
            id=order.id,
            created_at=answered_at,
            sequence_number=1,
            kind=TaskKind.DELIVERY,
            status=TaskStatus.DELIVERED,
            picked_at=picked_at,
            completed_at=delivered_at,
        )
    )


def insert_orders(session: Session, demo: DemoStore, past_orders: list[Order]) -> None:
    """Number the store's first orders, and leave them to one flush, which inserts each table's rows in batches."""
    order_counter = session.get_one(OrderCounter, demo.store.id)
    order_counts: Counter[tuple[UUID, UUID]] = Counter()
    for order in past_orders:
        order_counter.last_number += 1
        order_counts[order.customer_id, order.outlet_id] += 1
        order.number = order_counter.last_number
        order.customer_order_count = order_counts[order.customer_id, order.outlet_id]
    session.add_all(past_orders)


def add_order_history(demo: DemoStore, order_count: int) -> None:
    """Add completed orders at a growing rate. The customers at the end of the list have stopped ordering."""
    now = get_current_time()
    ages = sorted((demo.random.random() ** 1.15 for _ in range(order_count)), reverse=True)
    past_orders = []
    with demo.services.database.begin_system_transaction() as session:
        for age in ages:
            active_customers = demo.customers if age > 0.55 else demo.customers[: len(demo.customers) * 4 // 5]
            placed_at = now - timedelta(days=HISTORY_DAY_COUNT * age, minutes=40)
            order = build_random_draft(session, demo, demo.random.choice(active_customers), placed_at).order
            if order.promised_at < now - timedelta(minutes=1):
                complete_order(demo, order)
                past_orders.append(order)
        insert_orders(session, demo, past_orders)
        last_orders = {(order.customer_id, order.outlet_id): order for order in past_orders}
        for order in last_orders.values():
            refresh_customer_total(session, order)


def advance_order(demo: DemoStore, order: OrderDetail, status: OrderStatus) -> None:
    if status is OrderStatus.PLACED:
        return
    order = order_actions.accept_order(demo.services, demo.admin, order.id)
    if status is OrderStatus.ACCEPTED:
        return
    if order.task and order.task.kind is TaskKind.COLLECTION:
        task_actions.pick_up_task(demo.services, demo.admin, order.task.id)
        task_actions.deliver_task(demo.services, demo.admin, order.task.id)
    order = order_actions.mark_order_ready(demo.services, demo.admin, order.id)
    if order.task and status is OrderStatus.OUT_FOR_DELIVERY:
        task_actions.pick_up_task(demo.services, demo.admin, order.task.id)


def add_open_orders(demo: DemoStore, open_orders: tuple[tuple[OrderStatus, int], ...] = OPEN_ORDERS) -> None:
    for index, (status, age_minutes) in enumerate(open_orders):
        # The first customer, whom the account picker offers, gets the second order and the last of eight.
        demo_customer = demo.customers[(7 - index) % 6]
        with demo.services.database.begin_system_transaction() as session:
            draft = build_random_draft(
                session, demo, demo_customer, get_current_time() - timedelta(minutes=age_minutes)
            )
            checkout.save_draft(session, draft)
            order = orders.build_order_detail(draft.order)
        advance_order(demo, order, status)
