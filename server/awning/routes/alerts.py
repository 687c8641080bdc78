from fastapi import APIRouter

from awning.core.pagination import Page
from awning.features.alerts import service as alerts
from awning.features.alerts.schemas import AlertDetail, AlertReadInput, AlertUnreadCount
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PageQuery, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/alerts", tags=["alerts"])


@router.get("")
def list_alerts(services: AppServices, caller: StaffCaller, query: PageQuery) -> Page[AlertDetail]:
    with services.database.begin_scoped_read(caller) as session:
        return alerts.list_alerts(session, query)


@router.get("/unread-count")
def get_alert_unread_count(services: AppServices, caller: StaffCaller) -> AlertUnreadCount:
    with services.database.begin_scoped_read(caller) as session:
        return AlertUnreadCount(unread_count=alerts.count_unread_alerts(session))


@router.post("/read", status_code=204)
def mark_alerts_read(services: AppServices, caller: StaffCaller, body: AlertReadInput) -> None:
    with services.database.begin_scoped_transaction(caller) as session:
        alerts.mark_alerts_read(session, body.last_read_alert_id)
