from datetime import datetime
from typing import Any
from uuid import UUID

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import Schema
from awning.models.alerts import AlertKind


class AlertDetail(IdentifiedSchema):
    kind: AlertKind
    order_id: UUID
    outlet_id: UUID
    task_id: UUID | None
    # `orderNumber` and `outletName`, and for some kinds `reason`, `agentName`, `amountMinor` or `orderRemoved`.
    params: dict[str, Any]
    read: bool
    created_at: datetime


class AlertReadInput(Schema):
    last_read_alert_id: UUID


class AlertUnreadCount(Schema):
    unread_count: int
