"""Moves a delivery task, and its order with it."""

from uuid import UUID

from awning.core.access import Caller, Permission, Role
from awning.core.clock import get_current_time
from awning.core.database import ScopedSession
from awning.features.alerts import service as alerts
from awning.features.delivery import service as delivery
from awning.features.delivery.errors import ProofPhotoRequiredError
from awning.features.delivery.schemas import TaskSummary
from awning.features.order_emails import outbox
from awning.features.orders import service as orders
from awning.features.orders.errors import OrderActionNotAllowedError
from awning.features.orders.schemas import OrderAction
from awning.models.alerts import AlertKind
from awning.models.delivery import DeliveryTask, TaskKind
from awning.models.orders import Order, OrderStatus
from awning.services import Services
from awning.workflows import dispatch
from awning.workflows.agent_routes import publish_task_change

STAFF_PERMISSIONS = (Permission.MANAGE_ORDERS, Permission.MANAGE_DELIVERY)
TASK_PERMISSIONS = (*STAFF_PERMISSIONS, Permission.PERFORM_DELIVERY)


def require_task_action(order: Order, task_id: UUID, action: OrderAction) -> DeliveryTask:
    """Return the task if it is the current task of `order` and allows `action`."""
    if order.task is None or order.task.id != task_id:
        raise OrderActionNotAllowedError(order, action)
    orders.require_staff_action(order, action)
    return order.task


def lock_task(session: ScopedSession, task_id: UUID, action: OrderAction) -> tuple[Order, DeliveryTask]:
    order = orders.lock_order(session, delivery.get_task_order_id(session, task_id))
    return order, require_task_action(order, task_id, action)


def pick_up_task(services: Services, caller: Caller, task_id: UUID) -> TaskSummary:
    now = get_current_time()
    with services.database.begin_scoped_transaction(caller, *TASK_PERMISSIONS) as session:
        order, task = lock_task(session, task_id, OrderAction.PICKUP)
        delivery.mark_picked(task, now)
        if task.kind is TaskKind.DELIVERY:
            orders.change_status(order, OrderStatus.OUT_FOR_DELIVERY, now)
        order_detail = orders.build_order_detail(order)
    publish_task_change(services, order_detail)
    return TaskSummary.model_validate(order_detail.task)


def authorize_delivery(services: Services, caller: Caller, task_id: UUID) -> None:
    """Raise unless `caller` may deliver the task now, so that a refused request stores no photo."""
    with services.database.begin_scoped_read(caller, *TASK_PERMISSIONS) as session:
        order = orders.get_order(session, delivery.get_task_order_id(session, task_id))
        require_task_action(order, task_id, OrderAction.DELIVER)


def deliver_task(services: Services, caller: Caller, task_id: UUID, proof_photo_url: str | None = None) -> TaskSummary:
    now = get_current_time()
    with services.database.begin_scoped_transaction(caller, *TASK_PERMISSIONS) as session:
        order, task = lock_task(session, task_id, OrderAction.DELIVER)
        if session.scope.role is Role.AGENT and proof_photo_url is None:
            raise ProofPhotoRequiredError
        delivery.mark_delivered(session, task, order, proof_photo_url, now)
        if task.kind is TaskKind.DELIVERY:
            orders.change_status(order, OrderStatus.DELIVERED, now)
            outbox.queue_delivery_receipt(session, order, now)
        order_detail = orders.build_order_detail(order)
    publish_task_change(services, order_detail)
    return TaskSummary.model_validate(order_detail.task)


def fail_task(services: Services, caller: Caller, task_id: UUID, reason: str) -> TaskSummary:
    alert_event = None
    with services.database.begin_scoped_transaction(caller, *TASK_PERMISSIONS) as session:
        order, task = lock_task(session, task_id, OrderAction.FAIL)
        delivery.fail_open_task(session, order, reason, get_current_time())
        if session.scope.role is Role.AGENT:
            params = {"reason": reason, "agentName": task.agent_name}
            alert_event = alerts.create_alert(session, order, AlertKind.DELIVERY_FAILED, params, task.id)
        order_detail = orders.build_order_detail(order)
    publish_task_change(services, order_detail)
    if alert_event:
        services.publisher.publish_event(alert_event)
    return TaskSummary.model_validate(order_detail.task)


def retry_task(services: Services, caller: Caller, task_id: UUID) -> TaskSummary:
    with services.database.begin_scoped_transaction(caller, *STAFF_PERMISSIONS) as session:
        order, failed_task = lock_task(session, task_id, OrderAction.RETRY)
        delivery.create_task(session, order, failed_task.kind)
        order_detail = orders.build_order_detail(order)
    publish_task_change(services, order_detail)
    return TaskSummary.model_validate(dispatch.dispatch_if_due(services, order_detail).task)
