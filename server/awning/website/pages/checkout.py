from http import HTTPStatus

from fastapi import APIRouter, Response

from awning.core.errors import AppError, UnprocessableError
from awning.features.customers.schemas import ProfileUpdate
from awning.features.orders.checkout_schemas import CheckoutRequest
from awning.features.orders.schemas import CustomerOrder, OrderAction
from awning.website.checkout_state import CheckoutChoices, resolve_choices
from awning.website.cookies import CookieName
from awning.website.forms import FormValues, parse_form
from awning.website.pages.payments import pay_order
from awning.website.rendering import redirect_to_page, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows import checkout, customer_profile

router = APIRouter(prefix="/checkout")


def render_checkout(visitor: Visitor, choices: CheckoutChoices, error: AppError | None = None) -> Response:
    addresses = customer_profile.list_addresses(visitor.services, visitor.require_caller())
    if not addresses:
        return redirect_to_page(visitor, "/addresses/new", next=visitor.build_url("/checkout"))
    choices.resolve_address(addresses)
    state = resolve_choices(visitor, choices)
    # A refused code is not saved, or each reload would count as another guess.
    visitor.cookies.write_model(CookieName.CHECKOUT, choices.model_copy(update=dict.fromkeys(state.errors_by_field)))
    if state.outlet:
        visitor.cookies.set_value(CookieName.OUTLET, str(state.outlet.id))
    return render_page(
        visitor,
        "checkout",
        error.status_code if error else HTTPStatus.OK,
        profile=customer_profile.get_profile(visitor.services, visitor.require_caller()),
        addresses=addresses,
        choices=choices,
        state=state,
        error=error,
    )


def save_profile(visitor: Visitor, choices: CheckoutChoices) -> None:
    changes = choices.model_dump(include={"name", "marketing_opt_in"}, exclude_defaults=True)
    body = ProfileUpdate(lang=visitor.lang, **changes)
    if not customer_profile.update_profile(visitor.services, visitor.require_caller(), body).name:
        raise UnprocessableError("name is empty and the profile has none")


def place_order(visitor: Visitor, choices: CheckoutChoices, values: dict[str, str]) -> CustomerOrder:
    services, caller = visitor.services, visitor.require_caller()
    body = parse_form(CheckoutRequest, values | {"lines": visitor.cart.lines, "paymentMethod": choices.payment_method})
    save_profile(visitor, choices)
    return checkout.place_order(services, caller, body, str(visitor.cart.idempotency_key), visitor.client_address)


@router.get("")
def show_checkout(visitor: CurrentVisitor) -> Response:
    if not visitor.cart.lines:
        return redirect_to_page(visitor, "/cart")
    return render_checkout(visitor, visitor.cookies.read_model(CookieName.CHECKOUT, CheckoutChoices))


@router.post("")
def submit_checkout(visitor: CurrentVisitor, values: FormValues) -> Response:
    if not visitor.cart.lines:
        return redirect_to_page(visitor, "/orders")
    values.pop(values.get("removed_field", ""), None)
    choices = parse_form(CheckoutChoices, values)
    if values.get("intent") != "place":
        return render_checkout(visitor, choices)
    try:
        order = place_order(visitor, choices, values)
    except AppError as error:
        return render_checkout(visitor, choices, error)

    visitor.cart.lines.clear()
    visitor.cookies.delete_values(CookieName.CART)
    kept_choices = CheckoutChoices(address_id=choices.address_id, payment_method=choices.payment_method)
    visitor.cookies.write_model(CookieName.CHECKOUT, kept_choices)
    if OrderAction.PAY in order.customer_actions:
        return pay_order(visitor, order.id)
    return redirect_to_page(visitor, f"/orders/{order.id}")
