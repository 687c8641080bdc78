from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from awning.core.errors import AppError
from awning.features.subscriptions.schemas import CycleSkip, SubscriptionUpdate
from awning.models.subscriptions import SubscriptionStatus
from awning.website.forms import FormValues, parse_form
from awning.website.pages.payments import pay_order
from awning.website.rendering import redirect_to_page, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows import customer_profile, subscriptions

router = APIRouter(prefix="/subscriptions/{subscription_id}")


@router.get("")
def show_subscription(visitor: CurrentVisitor, subscription_id: UUID) -> Response:
    """The page that a payment email links to. Opening it orders nothing, because mail scanners open links too."""
    subscription = subscriptions.get_subscription(visitor.services, visitor.require_caller(), subscription_id)
    return render_page(visitor, "subscription", subscription=subscription)


@router.post("")
def pay_cycle(visitor: CurrentVisitor, subscription_id: UUID) -> Response:
    order = subscriptions.place_cycle_order(visitor.services, visitor.require_caller(), subscription_id)
    return pay_order(visitor, order.id)


def render_editor(
    visitor: Visitor, subscription_id: UUID, submitted_values: dict[str, object], error: AppError | None = None
) -> Response:
    subscription = subscriptions.get_subscription(visitor.services, visitor.require_caller(), subscription_id)
    address_id = subscription.address and subscription.address.id
    saved_values = subscription.model_dump(include={"qty", "payment_method"}) | {"address_id": address_id}
    return render_page(
        visitor,
        "subscription_editor",
        error.status_code if error else HTTPStatus.OK,
        subscription=subscription,
        addresses=customer_profile.list_addresses(visitor.services, visitor.require_caller()),
        values=saved_values | submitted_values,
        error=error,
    )


@router.get("/edit")
def show_editor(visitor: CurrentVisitor, subscription_id: UUID) -> Response:
    return render_editor(visitor, subscription_id, {})


@router.post("/edit")
def submit_editor(visitor: CurrentVisitor, subscription_id: UUID, values: FormValues) -> Response:
    body = parse_form(SubscriptionUpdate, values)
    try:
        subscriptions.update_subscription(visitor.services, visitor.require_caller(), subscription_id, body)
    except AppError as error:
        return render_editor(visitor, subscription_id, body.model_dump(exclude_unset=True), error)
    return redirect_to_page(visitor, f"/subscriptions/{subscription_id}")


@router.post("/skip")
def skip_cycle(visitor: CurrentVisitor, subscription_id: UUID, values: FormValues) -> Response:
    slot_start = parse_form(CycleSkip, values).slot_start
    subscriptions.skip_cycle(visitor.services, visitor.require_caller(), subscription_id, slot_start)
    return redirect_to_page(visitor, f"/subscriptions/{subscription_id}")


@router.post("/status")
def change_status(
    visitor: CurrentVisitor, subscription_id: UUID, status: Annotated[SubscriptionStatus, Form()]
) -> Response:
    subscriptions.change_status(visitor.services, visitor.require_caller(), subscription_id, status)
    return redirect_to_page(visitor, f"/subscriptions/{subscription_id}")
