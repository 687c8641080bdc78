from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import Field, Json, ValidationError

from awning.core.clock import get_current_time
from awning.core.schemas import AddressLine, Name, Note, Phone, Schema
from awning.features.customers import service as customers
from awning.features.customers.errors import AddressLimitError
from awning.features.customers.schemas import AddressDetail, AddressInput
from awning.features.outlets.errors import OutsideDeliveryAreaError
from awning.features.places import service as places
from awning.features.places.schemas import PlaceQuery, Position
from awning.features.storefront.schemas import StorefrontQuery
from awning.website.checkout_state import CheckoutChoices
from awning.website.cookies import CookieName
from awning.website.forms import FormValues, describe_field_errors, parse_form
from awning.website.rendering import redirect_to_page, redirect_to_url, render_page
from awning.website.visitor import CurrentVisitor, Visitor
from awning.workflows import customer_profile, storefront

MAX_LINE_LENGTH = 255

router = APIRouter(prefix="/addresses")


class PlaceChoice(Position):
    label: str = Field(max_length=500)
    # True for a locality's centre, and false for a street address or the browser's position.
    approximate: bool
    # True for the position of the address being edited, whose label is its line.
    saved: bool


class PlaceSearchForm(Schema):
    place_query: str = Field(default="", max_length=200)
    browser_position: Json[Position] | None = None
    place: Json[PlaceChoice] | None = None


class AddressForm(Schema):
    place: Json[PlaceChoice]
    line: AddressLine
    label: Name
    phone: Phone
    instructions: Note = ""


def find_places(visitor: Visitor, form: PlaceSearchForm) -> tuple[PlaceChoice | None, list[PlaceChoice]]:
    """Return the selected place, and the search results with those near the store first."""
    with visitor.services.database.begin_system_transaction() as session:
        if form.browser_position:
            nearest_place = places.find_nearest_place(session, form.browser_position)
            label = nearest_place.label if nearest_place else visitor.formatter.translate_text("location.useCurrent")
            return PlaceChoice.build_from_row(form.browser_position, label=label, approximate=False, saved=False), []
        store_position = visitor.store.outlets[0].model_dump(include={"lat", "lon"}) if visitor.store.outlets else {}
        results = places.search_places(session, PlaceQuery(q=form.place_query, **store_position))
        return form.place, [PlaceChoice.build_from_row(result, saved=False) for result in results]


def render_form(visitor: Visitor, address_id: UUID | None, values: dict[str, str], errors: dict[str, str]) -> Response:
    selected_place, found_places = find_places(visitor, parse_form(PlaceSearchForm, values))
    return render_page(
        visitor,
        "address",
        HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK,
        address_id=address_id,
        values=values,
        errors=errors,
        selected_place=selected_place,
        found_places=found_places,
    )


def append_locality(line: str, place: PlaceChoice) -> str:
    """Add the name of `place` to a `line` that lacks it, so that an agent can navigate by the text alone."""
    locality_name = place.label.partition(",")[0]
    is_needed = place.approximate and not place.saved and locality_name.casefold() not in line.casefold()
    return f"{line}, {locality_name}"[:MAX_LINE_LENGTH] if is_needed else line


def save_address(visitor: Visitor, address_id: UUID | None, form: AddressForm) -> UUID:
    services, caller, place = visitor.services, visitor.require_caller(), form.place
    position = StorefrontQuery(lat=place.lat, lon=place.lon)
    store = storefront.get_storefront(services, caller.store_id, position, get_current_time())
    if not any(outlet.covers_address for outlet in store.outlets):
        raise OutsideDeliveryAreaError
    body = AddressInput.build_from_row(
        form, line=append_locality(form.line, place), lat=place.lat, lon=place.lon, approximate=place.approximate
    )
    if address_id is None:
        return customer_profile.create_address(services, caller, body).id
    return customer_profile.update_address(services, caller, address_id, body).id


@router.get("/new")
def show_new_address_form(visitor: CurrentVisitor) -> Response:
    profile = customer_profile.get_profile(visitor.services, visitor.require_caller())
    return render_form(
        visitor, None, {"label": visitor.formatter.translate_text("checkout.home"), "phone": profile.phone}, {}
    )


@router.get("/{address_id}")
def show_address_form(visitor: CurrentVisitor, address_id: UUID) -> Response:
    with visitor.services.database.begin_scoped_read(visitor.require_caller()) as session:
        address = AddressDetail.model_validate(customers.get_address(session, session.scope.customer_id, address_id))
    place = PlaceChoice.build_from_row(address, label=address.line, saved=True)
    return render_form(visitor, address_id, address.model_dump() | {"place": place.model_dump_json()}, {})


# Decorators register from the bottom up, so "/new" is matched first.
@router.post("/{address_id}")
@router.post("/new")
def submit_address_form(
    visitor: CurrentVisitor, values: FormValues, address_id: UUID | None = None, next: str = ""
) -> Response:
    if values.get("intent") != "save":
        return render_form(visitor, address_id, values, {})
    try:
        saved_address_id = save_address(visitor, address_id, AddressForm.model_validate(values))
    except ValidationError as error:
        return render_form(visitor, address_id, values, describe_field_errors(visitor.formatter, error))
    except (OutsideDeliveryAreaError, AddressLimitError) as error:
        return render_form(visitor, address_id, values, {"place": visitor.formatter.describe_error(error)})
    choices = visitor.cookies.read_model(CookieName.CHECKOUT, CheckoutChoices)
    choices.address_id = saved_address_id
    visitor.cookies.write_model(CookieName.CHECKOUT, choices)
    return redirect_to_url(visitor, visitor.resolve_return_url(next or visitor.build_url("/account")))


@router.post("/{address_id}/delete")
def delete_address(visitor: CurrentVisitor, address_id: UUID) -> Response:
    customer_profile.delete_address(visitor.services, visitor.require_caller(), address_id)
    return redirect_to_page(visitor, "/account")
