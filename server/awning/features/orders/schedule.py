"""The day schedule: the booked slots of one day, in time order."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only, selectinload

from awning.core.clock import convert_local_time
from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import CalendarDate, Schema
from awning.models.delivery import DeliveryTask, TaskKind
from awning.models.orders import Order, OrderLine, OrderStatus, SlotBooking
from awning.models.stores import Outlet, Store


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


def build_entry(booking: SlotBooking, order: Order) -> ScheduleEntry:
    is_collection = order.return_slot_start is not None and booking.starts_at == order.slot_start
    kind = TaskKind.COLLECTION if is_collection else TaskKind.DELIVERY
    return ScheduleEntry.build_from_row(
        order,
        id=booking.id,
        order_id=order.id,
        kind=kind,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        item_names=[line.name for line in order.lines],
        agent_name=next((task.agent_name for task in reversed(order.tasks) if task.kind is kind), None),
    )


def list_entries(session: Session, store: Store, local_date: date, outlet_id: UUID | None) -> list[ScheduleEntry]:
    outlet_ids = select(Outlet.id).where(Outlet.id == outlet_id if outlet_id else Outlet.store_id == store.id)
    rows = session.execute(
        select(SlotBooking, Order)
        .join(Order, Order.id == SlotBooking.order_id)
        .where(
            SlotBooking.outlet_id.in_(session.scalars(outlet_ids).all()),
            SlotBooking.ends_at > convert_local_time(local_date, store.time_zone),
            SlotBooking.starts_at < convert_local_time(local_date + timedelta(days=1), store.time_zone),
        )
        .order_by(SlotBooking.starts_at, SlotBooking.id)
        .options(
            load_only(
                Order.number,
                Order.status,
                Order.time_zone,
                Order.customer_name,
                Order.address_line,
                Order.slot_start,
                Order.return_slot_start,
            ),
            selectinload(Order.lines).load_only(OrderLine.name),
            selectinload(Order.tasks).load_only(DeliveryTask.kind, DeliveryTask.agent_name),
        )
    )
    return [build_entry(booking, order) for booking, order in rows]
