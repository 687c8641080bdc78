from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.order_emails import receipts
from awning.features.order_emails.schemas import Receipt
from awning.features.orders import service as orders
from awning.features.orders.schemas import OrderDetail
from awning.features.payments import refund_records
from awning.features.payments.schemas import RefundDetail, RefundInput
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PageQuery, PathId, StaffCaller
from awning.workflows import refund_actions
from awning.workflows.notifications import ORDER_READ_PERMISSIONS

router = APIRouter(prefix=STAFF_PREFIX, tags=["refunds and receipts"])


@router.post("/orders/{id}/refund")
def refund_order(services: AppServices, caller: StaffCaller, order_id: PathId, body: RefundInput) -> OrderDetail:
    return refund_actions.refund_order(services, caller, order_id, body)


@router.get("/orders/{id}/refunds")
def list_order_refunds(services: AppServices, caller: StaffCaller, order_id: PathId) -> Page[RefundDetail]:
    with services.database.begin_scoped_read(caller, *ORDER_READ_PERMISSIONS) as session:
        return Page(items=refund_records.list_refunds(session, orders.get_order(session, order_id)))


@router.get("/refunds/failed")
def list_failed_refunds(services: AppServices, caller: StaffCaller, page_request: PageQuery) -> Page[RefundDetail]:
    with services.database.begin_scoped_read(caller, Permission.ISSUE_REFUNDS) as session:
        return refund_records.list_failed_refunds(session, page_request)


@router.post("/refunds/{id}/retry")
def retry_refund(services: AppServices, caller: StaffCaller, refund_id: PathId) -> RefundDetail:
    return refund_actions.retry_refund(services, caller, refund_id)


@router.post("/refunds/{id}/settle-in-cash")
def settle_refund_in_cash(services: AppServices, caller: StaffCaller, refund_id: PathId) -> RefundDetail:
    return refund_actions.settle_refund_in_cash(services, caller, refund_id)


@router.get("/orders/{id}/receipt")
def get_receipt(services: AppServices, caller: StaffCaller, order_id: PathId) -> Receipt:
    with services.database.begin_scoped_read(caller, *ORDER_READ_PERMISSIONS) as session:
        return receipts.build_receipt(session, services.settings, orders.get_order(session, order_id))
