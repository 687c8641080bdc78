from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.core.access import Permission, Role, Scope
from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.alerts.schemas import AlertDetail
from awning.integrations import events
from awning.integrations.events import Event
from awning.models.alerts import AlertKind, StaffAlert, StaffAlertRead
from awning.models.orders import Order

# A member receives the kinds that one of their permissions lets them act on.
ALERT_PERMISSIONS = {
    AlertKind.NO_AGENT_AVAILABLE: {Permission.MANAGE_DELIVERY},
    AlertKind.DELIVERY_FAILED: {Permission.MANAGE_DELIVERY, Permission.MANAGE_ORDERS},
    AlertKind.REFUND_FAILED: {Permission.ISSUE_REFUNDS},
    AlertKind.ORDER_EXPIRED: {Permission.MANAGE_ORDERS},
}
MIN_ALERT_ID = UUID(int=0)


def create_alert(
    session: Session, order: Order, kind: AlertKind, params: dict[str, Any] | None = None, task_id: UUID | None = None
) -> Event:
    """Save an alert and return its `alert.created` event. `AlertDetail` lists the keys of `params`."""
    order_params = {"orderNumber": order.number, "outletName": order.outlet_name}
    alert = StaffAlert(**order.get_owner_ids(), task_id=task_id, kind=kind, params=order_params | (params or {}))
    session.add(alert)
    session.flush()
    channels = events.list_staff_channels(order.store_id, order.outlet_id, *ALERT_PERMISSIONS[kind])
    return events.build_event("alert.created", AlertDetail.build_from_row(alert, read=False), channels)


def build_scope_condition(scope: Scope) -> ColumnElement[bool]:
    kinds = [kind for kind, permissions in ALERT_PERMISSIONS.items() if permissions & scope.permissions]
    condition = (StaffAlert.store_id == scope.store_id) & StaffAlert.kind.in_(kinds)
    return condition & (StaffAlert.outlet_id == scope.outlet_id) if scope.role is Role.MANAGER else condition


def get_last_read_alert_id(session: ScopedSession) -> UUID:
    read_state = session.get(StaffAlertRead, session.scope.member_id)
    return read_state.last_read_alert_id if read_state else MIN_ALERT_ID


def list_alerts(session: ScopedSession, page_request: PageRequest) -> Page[AlertDetail]:
    last_read_alert_id = get_last_read_alert_id(session)
    statement = select(StaffAlert).where(build_scope_condition(session.scope))
    alerts = [
        AlertDetail.build_from_row(alert, read=alert.id <= last_read_alert_id)
        for alert in session.scalars(limit_to_page(statement, StaffAlert.id, page_request))
    ]
    return build_page(alerts, page_request)


def count_unread_alerts(session: ScopedSession) -> int:
    is_unread = StaffAlert.id > get_last_read_alert_id(session)
    return session.scalars(select(func.count()).where(build_scope_condition(session.scope), is_unread)).one()


def mark_alerts_read(session: ScopedSession, alert_id: UUID) -> None:
    """Mark `alert_id` and every earlier alert as read by the calling member."""
    if session.get(StaffAlert, alert_id) is None:
        raise NotFoundError("alert", alert_id)
    session.execute(
        insert(StaffAlertRead)
        .values(member_id=session.scope.member_id, store_id=session.scope.store_id, last_read_alert_id=alert_id)
        .on_duplicate_key_update(last_read_alert_id=func.greatest(StaffAlertRead.last_read_alert_id, alert_id.bytes))
    )
