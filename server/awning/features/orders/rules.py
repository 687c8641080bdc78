"""Which actions an order allows, and how its amounts follow from its lines."""

from awning.core.money import allocate_amount, calculate_included_tax, divide_half_up
from awning.features.delivery.rules import is_being_prepared
from awning.features.orders.schemas import OrderAction
from awning.models.delivery import TaskKind, TaskStatus
from awning.models.orders import OPEN_STATUSES, SALES_STATUSES, Order, OrderStatus, PaymentState

MAX_SUMMARY_PHOTO_COUNT = 4
# What counts as a sale, and its amount, in reports, customer spend and segments alike.
IS_SALE = Order.status.in_(SALES_STATUSES)
ORDER_AMOUNT = Order.total_minor - Order.refunded_minor


def list_task_actions(order: Order) -> list[OrderAction]:
    if order.task is None or order.status not in OPEN_STATUSES:
        return []
    match order.task.status:
        case TaskStatus.UNASSIGNED | TaskStatus.ASSIGNED:
            if is_being_prepared(order.task, order):
                return [OrderAction.ASSIGN]
            return [OrderAction.ASSIGN, OrderAction.PICKUP, OrderAction.FAIL]
        case TaskStatus.PICKED:
            return [OrderAction.DELIVER, OrderAction.FAIL]
        case TaskStatus.FAILED:
            return [OrderAction.RETRY]
        case TaskStatus.DELIVERED:
            return []


def is_awaiting_collection(order: Order) -> bool:
    task = order.task
    return task is not None and task.kind is TaskKind.COLLECTION and task.status is not TaskStatus.DELIVERED


def list_staff_actions(order: Order) -> list[OrderAction]:
    if order.awaiting_payment:
        return []
    actions = []
    if order.status is OrderStatus.PLACED:
        actions += [OrderAction.ACCEPT, OrderAction.REJECT]
    if order.status is OrderStatus.ACCEPTED and not is_awaiting_collection(order):
        actions.append(OrderAction.READY)
    actions += list_task_actions(order)
    if order.status in (OrderStatus.PLACED, OrderStatus.ACCEPTED):
        actions.append(OrderAction.EDIT_LINES)
    if order.status in OPEN_STATUSES:
        actions.append(OrderAction.CANCEL)
    if order.status is OrderStatus.DELIVERED and order.payment_state is PaymentState.PAID and order.total_minor > 0:
        actions.append(OrderAction.REFUND)
    return actions


def list_customer_actions(order: Order) -> list[OrderAction]:
    if order.status is not OrderStatus.PLACED:
        return []
    return [OrderAction.PAY, OrderAction.CANCEL] if order.awaiting_payment else [OrderAction.CANCEL]


def calculate_discount(subtotal_minor: int, percent: int | None, fixed_minor: int | None) -> int:
    """Return `percent` of `subtotal_minor` rounded half up, or `fixed_minor`; never more than `subtotal_minor`."""
    discount_minor = divide_half_up(subtotal_minor * percent, 100) if percent else fixed_minor or 0
    return min(discount_minor, subtotal_minor)


def recalculate_totals(order: Order) -> None:
    """Set every value of `order` that derives from its lines, its promo terms and its delivery fee."""
    line_totals = [line.total_minor for line in order.lines]
    order.subtotal_minor = sum(line_totals)
    order.discount_minor = calculate_discount(order.subtotal_minor, order.promo_percent, order.promo_fixed_minor)
    for line, discount_minor in zip(order.lines, allocate_amount(order.discount_minor, line_totals), strict=True):
        line.discount_minor = discount_minor
    order.total_minor = order.subtotal_minor - order.discount_minor + order.delivery_fee_minor
    order.tax_minor = sum(
        calculate_included_tax(
            sum(line.total_minor - line.discount_minor for line in order.lines if line.tax_rate_bps == rate_bps),
            rate_bps,
        )
        for rate_bps in {line.tax_rate_bps for line in order.lines}
    )
    order.item_count = sum(line.qty for line in order.lines)
    order.photo_urls = [line.photo_url for line in order.lines if line.photo_url][:MAX_SUMMARY_PHOTO_COUNT]
