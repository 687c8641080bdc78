"""The day schedule: the booked slots of one day, in time order."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.clock import convert_local_time
from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import CalendarDate, Schema
from awning.models.delivery import DeliveryTask, TaskKind
from awning.models.orders import Order, OrderLine, OrderStatus, SlotBooking
from awning.models.stores import Outlet, Store

IS_COLLECTION = Order.return_slot_start.is_not(None) & (SlotBooking.starts_at == Order.slot_start)


class ScheduleQuery(Schema):
    date: CalendarDate
    outlet_id: UUID | None = None


class ScheduleEntry(IdentifiedSchema):
    order_id: UUID
    kind: TaskKind
    starts_at: datetime
    ends_at: datetime
    number: int
    status: OrderStatus
    time_zone: str
    customer_name: str
    address_line: str
    item_names: list[str]
    agent_name: str | None


def load_item_names(session: Session, order_ids: Collection[UUID]) -> defaultdict[UUID, list[str]]:
    lines = select(OrderLine.order_id, OrderLine.name).where(OrderLine.order_id.in_(order_ids))
    item_names = defaultdict(list)
    for order_id, name in session.execute(lines.order_by(OrderLine.position)):
        item_names[order_id].append(name)
    return item_names


def load_agent_names(session: Session, order_ids: Collection[UUID]) -> dict[tuple[UUID, TaskKind], str | None]:
    """Return the agent of each order's latest task of each kind."""
    tasks = select(DeliveryTask.order_id, DeliveryTask.kind, DeliveryTask.agent_name)
    rows = session.execute(tasks.where(DeliveryTask.order_id.in_(order_ids)).order_by(DeliveryTask.sequence_number))
    return {(order_id, kind): agent_name for order_id, kind, agent_name in rows}


def list_entries(session: Session, store: Store, local_date: date, outlet_id: UUID | None) -> list[ScheduleEntry]:
    outlet_ids = select(Outlet.id).where(Outlet.id == outlet_id if outlet_id else Outlet.store_id == store.id)
    rows = session.execute(
        select(SlotBooking.id, SlotBooking.order_id, SlotBooking.starts_at, SlotBooking.ends_at)
        .add_columns(Order.number, Order.status, Order.time_zone, Order.customer_name, Order.address_line)
        .add_columns(IS_COLLECTION.label("is_collection"))
        .join_from(SlotBooking, Order, Order.id == SlotBooking.order_id)
        .where(
            SlotBooking.outlet_id.in_(session.scalars(outlet_ids).all()),
            SlotBooking.ends_at > convert_local_time(local_date, store.time_zone),
            SlotBooking.starts_at < convert_local_time(local_date + timedelta(days=1), store.time_zone),
        )
        .order_by(SlotBooking.starts_at, SlotBooking.id)
    ).all()
    order_ids = {row.order_id for row in rows}
    item_names, agent_names = load_item_names(session, order_ids), load_agent_names(session, order_ids)
    entries = []
    for row in rows:
        kind = TaskKind.COLLECTION if row.is_collection else TaskKind.DELIVERY
        agent_name = agent_names.get((row.order_id, kind))
        entries.append(
            ScheduleEntry.build_from_row(row, kind=kind, item_names=item_names[row.order_id], agent_name=agent_name)
        )
    return entries
