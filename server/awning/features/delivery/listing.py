from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select
from sqlalchemy.orm import Session, aliased

from awning.core.access import Role
from awning.core.clock import convert_local_time, get_local_date
from awning.core.database import ScopedSession
from awning.core.pagination import Page, build_page, limit_to_page
from awning.features.delivery import agents, locations, routing, rules
from awning.features.delivery.agent_schemas import AgentOverview
from awning.features.delivery.listing_schemas import TaskContact, TaskDetail, TaskListItem, TaskQuery, TaskState
from awning.features.delivery.route_rules import estimate_arrivals
from awning.features.orders.rules import list_task_actions
from awning.features.orders.schemas import OrderAction
from awning.models.delivery import DeliveryTask, TaskStatus
from awning.models.orders import OPEN_STATUSES, Order, OrderStatus
from awning.models.stores import FulfillmentType, Outlet, Store

AGENT_ACTIONS = (OrderAction.PICKUP, OrderAction.DELIVER, OrderAction.FAIL)
RECENT_TASK_DURATION = timedelta(hours=2)
IS_FAILED = DeliveryTask.status == TaskStatus.FAILED
HAS_GOODS = DeliveryTask.picked_at.is_not(None) & (Order.fulfillment_type != FulfillmentType.VISIT)
SELECT_TASK_STATES = (
    select(
        DeliveryTask.id,
        DeliveryTask.status,
        Order.number.label("order_number"),
        (IS_FAILED & (Order.status == OrderStatus.CANCELLED)).label("cancelled"),
        (IS_FAILED & HAS_GOODS).label("return_required"),
    )
    .join(Order, Order.id == DeliveryTask.order_id)
    .where(
        DeliveryTask.agent_id == bindparam("agent_id"),
        DeliveryTask.completed_at.is_(None) | (DeliveryTask.completed_at > bindparam("since")),
    )
)


def build_customer_contact(order: Order) -> TaskContact:
    return TaskContact(
        name=order.customer_name,
        phone=order.customer_phone,
        address=order.address_line,
        lat=order.address_lat,
        lon=order.address_lon,
        approximate=order.address_approximate,
        instructions=order.address_instructions,
    )


def build_list_item(task: DeliveryTask, order: Order, outlet: Outlet | None) -> TaskListItem:
    return TaskListItem.build_from_row(
        task,
        order_number=order.number,
        order_status=order.status,
        fulfillment_type=order.fulfillment_type,
        outlet_name=order.outlet_name,
        customer_name=order.customer_name,
        outlet=outlet,
        customer=None if task.completed_at else build_customer_contact(order),
        item_count=order.item_count,
        photo_urls=order.photo_urls,
        cash_due_minor=rules.calculate_cash_due(task, order),
        time_zone=order.time_zone,
        slot_start=rules.get_slot_start(task, order),
        due_at=rules.get_due_time(task, order),
        ready_at=order.ready_at,
    )


def build_task_detail(task: DeliveryTask, order: Order, outlet: Outlet) -> TaskDetail:
    actions = [action for action in list_task_actions(order) if action in AGENT_ACTIONS]
    list_item = build_list_item(task, order, outlet)
    return TaskDetail.build_from_row(list_item, lines=order.lines, note=order.note, actions=actions)


def build_unresolved_condition(store_id: UUID) -> ColumnElement[bool]:
    later_task = aliased(DeliveryTask)
    is_superseded = exists().where(
        later_task.order_id == DeliveryTask.order_id, later_task.sequence_number > DeliveryTask.sequence_number
    )
    is_open_order = (Order.store_id == store_id) & Order.status.in_(OPEN_STATUSES)
    return is_open_order & (DeliveryTask.status != TaskStatus.DELIVERED) & ~is_superseded


def list_tasks(session: ScopedSession, query: TaskQuery) -> Page[TaskListItem]:
    scope = session.scope
    own_agent_id = scope.member_id if scope.role is Role.AGENT else None
    own_outlet_id = scope.outlet_id if scope.role is Role.MANAGER else None
    # The views apply the scope too; literal ids let MySQL choose an index.
    conditions = [DeliveryTask.store_id == scope.store_id]
    conditions += [DeliveryTask.agent_id == value for value in (own_agent_id, query.agent_id) if value]
    conditions += [DeliveryTask.outlet_id == value for value in (own_outlet_id, query.outlet_id) if value]
    if query.status:
        conditions.append(DeliveryTask.status.in_(query.status))
    if query.unresolved:
        conditions.append(build_unresolved_condition(scope.store_id))
    statement = (
        select(DeliveryTask, Order, Outlet)
        .join(Order, Order.id == DeliveryTask.order_id)
        .outerjoin(Outlet, Outlet.id == DeliveryTask.outlet_id)
        .where(*conditions)
    )
    rows = session.execute(limit_to_page(statement, DeliveryTask.id, query))
    return build_page([build_list_item(*row) for row in rows], query)


def list_task_states(session: Session, agent_id: UUID, now: datetime) -> list[TaskState]:
    rows = session.connection().execute(SELECT_TASK_STATES, {"agent_id": agent_id, "since": now - RECENT_TASK_DURATION})
    return [TaskState.model_validate(row) for row in rows]


def count_delivered_today(session: ScopedSession, agent_id: UUID, now: datetime) -> int:
    time_zone = session.get_one(Store, session.scope.store_id).time_zone
    day_start = convert_local_time(get_local_date(now, time_zone), time_zone)
    return session.scalars(
        select(func.count()).where(
            DeliveryTask.agent_id == agent_id,
            DeliveryTask.completed_at >= day_start,
            DeliveryTask.status == TaskStatus.DELIVERED,
        )
    ).one()


def build_agent_overview(session: ScopedSession, now: datetime) -> AgentOverview:
    agent_id = agents.get_member_id(session.scope)
    location = locations.find_location(session, agent_id)
    active_tasks = routing.list_active_tasks(session, agent_id)
    return AgentOverview.build_from_row(
        agents.get_agent_detail(session, agent_id),
        task_states=list_task_states(session, agent_id, now),
        checked_at=now,
        delivered_today_count=count_delivered_today(session, agent_id, now),
        tasks=[build_task_detail(*active_task) for active_task in active_tasks],
        stops=estimate_arrivals(routing.get_origin(location), routing.plan_route(location, active_tasks), now),
    )
