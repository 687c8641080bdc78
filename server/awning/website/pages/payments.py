"""What a customer does with an unpaid card order."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from awning.core.clock import get_current_time
from awning.core.errors import AppError
from awning.models.payments import ReturnTarget
from awning.website.rendering import redirect_to_page, redirect_to_url, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows import payment

router = APIRouter(prefix="/payments/{order_id}")


def render_payment(visitor: Visitor, order_id: UUID, error: AppError | None = None) -> Response:
    order = payment.get_own_order(visitor.services, visitor.require_caller(), order_id)
    if order.payment_deadline is None:
        return redirect_to_page(visitor, f"/orders/{order_id}")
    held_minutes = max(round((order.payment_deadline - get_current_time()) / timedelta(minutes=1)), 1)
    status_code = error.status_code if error else HTTPStatus.OK
    return render_page(visitor, "payment", status_code, order=order, held_minutes=held_minutes, error=error)


@router.get("")
def show_payment(visitor: CurrentVisitor, order_id: UUID) -> Response:
    return render_payment(visitor, order_id)


@router.post("")
def pay_order(visitor: CurrentVisitor, order_id: UUID) -> Response:
    try:
        payment_start = payment.pay_order(visitor.services, visitor.require_caller(), order_id, ReturnTarget.WEBSITE)
    except AppError as error:
        return render_payment(visitor, order_id, error)
    return redirect_to_url(visitor, payment_start.payment_url or visitor.build_url(f"/orders/{order_id}"))


@router.post("/cash")
def switch_to_cash(visitor: CurrentVisitor, order_id: UUID) -> Response:
    try:
        payment.switch_to_cash(visitor.services, visitor.require_caller(), order_id)
    except AppError as error:
        return render_payment(visitor, order_id, error)
    return redirect_to_page(visitor, f"/orders/{order_id}")
