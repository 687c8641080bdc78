"""Starts a subscription: the item's page chooses the plan, and this page the address, first slot and payment."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from pydantic import Field

from awning.core.errors import AppError, NotFoundError
from awning.core.ids import generate_id
from awning.core.schemas import Schema
from awning.features.orders.checkout_schemas import CartLine, Quote, QuoteRequest
from awning.features.subscriptions import plans
from awning.features.subscriptions.schemas import SubscriptionCreate, SubscriptionDetail, SubscriptionQuoteRequest
from awning.models.orders import PaymentMethod
from awning.website.checkout_state import CheckoutChoices, CheckoutState, resolve_slots
from awning.website.cookies import CookieName
from awning.website.forms import FormValues, parse_form
from awning.website.pages.cart import NewLine, list_selected_options, load_item, render_refused_line
from awning.website.pages.checkout import save_profile
from awning.website.pages.payments import pay_order
from awning.website.rendering import redirect_to_page, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows import customer_profile, subscriptions

router = APIRouter()


class PlanSelection(CartLine):
    plan_id: UUID
    idempotency_key: UUID = Field(default_factory=generate_id)


class SavedSelection(Schema):
    """A cookie, so that the selection survives signing in and adding an address."""

    selection: PlanSelection | None = None


def read_selection(visitor: CurrentVisitor) -> PlanSelection | None:
    return visitor.cookies.read_model(CookieName.PLAN, SavedSelection).selection


CurrentSelection = Annotated[PlanSelection | None, Depends(read_selection)]


def request_quote(visitor: Visitor, selection: PlanSelection, request: QuoteRequest) -> Quote:
    body = SubscriptionQuoteRequest.build_from_row(
        request, plan_id=selection.plan_id, qty=selection.qty, option_ids=selection.option_ids
    )
    return subscriptions.quote_subscription(visitor.services, visitor.require_caller(), body)


def resolve_choices(visitor: Visitor, selection: PlanSelection, choices: CheckoutChoices) -> CheckoutState:
    state = CheckoutState(QuoteRequest(lines=[selection], address_id=choices.address_id))
    try:
        quote = request_quote(visitor, selection, state.request)
        state.outlet = visitor.find_outlet(quote.outlet_id)
        resolve_slots(visitor, state, choices, quote)
        state.quote = request_quote(visitor, selection, state.request)
        state.blocker = state.quote.blocker
    except AppError as error:
        state.blocker = error
    return state


def render_form(
    visitor: Visitor, selection: PlanSelection, choices: CheckoutChoices, error: AppError | None = None
) -> Response:
    services, caller = visitor.services, visitor.require_caller()
    addresses = customer_profile.list_addresses(services, caller)
    if not addresses:
        return redirect_to_page(visitor, "/addresses/new", next=visitor.build_url("/subscribe"))
    choices.resolve_address(addresses)
    with services.database.begin_scoped_read(visitor.anonymous_caller) as session:
        offers_by_id = {offer.id: offer for offer in plans.list_offers(session, selection.item_id)}
    if selection.plan_id not in offers_by_id:
        raise NotFoundError("subscription_plan", selection.plan_id)
    return render_page(
        visitor,
        "subscribe",
        error.status_code if error else HTTPStatus.OK,
        plan=offers_by_id[selection.plan_id],
        qty=selection.qty,
        options=list_selected_options(load_item(visitor, selection.item_id), selection.option_ids),
        profile=customer_profile.get_profile(services, caller),
        addresses=addresses,
        choices=choices,
        state=resolve_choices(visitor, selection, choices),
        error=error,
    )


def create_subscription(
    visitor: Visitor, selection: PlanSelection, choices: CheckoutChoices, values: dict[str, str]
) -> SubscriptionDetail:
    terms = selection.model_dump(by_alias=True) | {"paymentMethod": choices.payment_method}
    body = parse_form(SubscriptionCreate, values | terms)
    save_profile(visitor, choices)
    return subscriptions.create_subscription(
        visitor.services, visitor.require_caller(), body, str(selection.idempotency_key)
    )


@router.post("/items/{item_id}/plans/{plan_id}")
def select_plan(visitor: CurrentVisitor, item_id: UUID, plan_id: UUID, form: NewLine) -> Response:
    if refusal := render_refused_line(visitor, load_item(visitor, item_id), form):
        return refusal
    selection = PlanSelection(item_id=item_id, plan_id=plan_id, qty=form.qty, option_ids=form.option_ids)
    visitor.cookies.write_model(CookieName.PLAN, SavedSelection(selection=selection))
    return redirect_to_page(visitor, "/subscribe")


@router.get("/subscribe")
def show_subscribe_form(visitor: CurrentVisitor, selection: CurrentSelection) -> Response:
    if selection is None:
        return redirect_to_page(visitor, "/account")
    return render_form(visitor, selection, visitor.cookies.read_model(CookieName.CHECKOUT, CheckoutChoices))


@router.post("/subscribe")
def submit_subscribe_form(visitor: CurrentVisitor, selection: CurrentSelection, values: FormValues) -> Response:
    if selection is None:
        return redirect_to_page(visitor, "/account")
    choices = parse_form(CheckoutChoices, values)
    if values.get("intent") != "place":
        return render_form(visitor, selection, choices)
    try:
        subscription = create_subscription(visitor, selection, choices, values)
    except AppError as error:
        return render_form(visitor, selection, choices, error)

    visitor.cookies.delete_values(CookieName.PLAN)
    order = subscription.current_order
    if order and order.payment_method is PaymentMethod.CARD and order.total_minor:
        return pay_order(visitor, order.id)
    return redirect_to_page(visitor, f"/subscriptions/{subscription.id}")
