"""The live events that follow a change to an order."""

from awning.core.access import Permission
from awning.features.orders.schemas import CustomerOrder, OrderDetail
from awning.integrations import events
from awning.integrations.publisher import Publisher

# Each of these permissions covers work that needs the order's details.
ORDER_READ_PERMISSIONS = (
    Permission.MANAGE_ORDERS,
    Permission.MANAGE_DELIVERY,
    Permission.REPLY_TO_CHAT,
    Permission.ISSUE_REFUNDS,
)


def publish_order_updated(publisher: Publisher, order: OrderDetail) -> None:
    """Publish `order.updated`, and `task.updated` for the order's current task."""
    staff_channels = events.list_staff_channels(order.store_id, order.outlet_id, *ORDER_READ_PERMISSIONS)
    publisher.publish_event(events.build_event("order.updated", order, staff_channels))
    customer_channels = [events.get_customer_channel(order.customer_id)]
    publisher.publish_event(events.build_event("order.updated", CustomerOrder.build_from_row(order), customer_channels))
    if order.task:
        task_channels = events.list_staff_channels(order.store_id, order.outlet_id, Permission.MANAGE_DELIVERY)
        if order.task.agent_id:
            task_channels.append(events.get_member_channel(order.task.agent_id))
        publisher.publish_event(events.build_event("task.updated", order.task, task_channels))
