"""Resolves what a customer chose at checkout against the current addresses, slots and prices."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic import Field

from awning.core.errors import AppError
from awning.core.schemas import ErrorBody, Note, Schema, ShortText, Timestamp
from awning.features.customers.schemas import AddressDetail
from awning.features.orders.checkout_schemas import Quote, QuoteRequest
from awning.features.scheduling.errors import SlotUnavailableError
from awning.features.scheduling.schemas import Slot, SlotQuery
from awning.features.storefront.schemas import StorefrontOutlet
from awning.models.orders import PaymentMethod
from awning.models.stores import FulfillmentType
from awning.website.visitor import Visitor
from awning.workflows.quote import quote_cart
from awning.workflows.slots import list_slots

CODE_FIELD_NAMES = ("promo_code", "gift_card_code")


class CheckoutChoices(Schema):
    address_id: UUID | None = None
    slot_start: Timestamp | None = None
    return_slot_start: Timestamp | None = None
    payment_method: PaymentMethod = PaymentMethod.CARD
    promo_code: str | None = Field(default=None, max_length=64)
    gift_card_code: str | None = Field(default=None, max_length=64)
    name: ShortText = ""
    note: Note = ""
    marketing_opt_in: bool = False

    def resolve_address(self, addresses: list[AddressDetail]) -> None:
        """Select the first of `addresses` unless one of them is already selected."""
        if all(address.id != self.address_id for address in addresses):
            self.address_id = addresses[0].id

    def get_payment_method(self, offered_methods: list[PaymentMethod]) -> PaymentMethod:
        return self.payment_method if self.payment_method in offered_methods else offered_methods[0]


@dataclass
class CheckoutState:
    # The address, slots and codes that are valid now.
    request: QuoteRequest
    quote: Quote | None = None
    outlet: StorefrontOutlet | None = None
    offers_soonest: bool = False
    slots: list[Slot] = field(default_factory=list)
    return_slots: list[Slot] = field(default_factory=list)
    errors_by_field: dict[str, AppError] = field(default_factory=dict)
    blocker: AppError | ErrorBody | None = None


def request_quote(visitor: Visitor, request: QuoteRequest) -> Quote:
    return quote_cart(visitor.services, visitor.require_caller(), request, visitor.client_address)


def choose_slot(slots: list[Slot], slot_start: datetime | None) -> Slot | None:
    """Return the slot at `slot_start`, or else the first one."""
    return next((slot for slot in slots if slot.start == slot_start), slots[0] if slots else None)


def resolve_slots(visitor: Visitor, state: CheckoutState, choices: CheckoutChoices, quote: Quote) -> None:
    query = SlotQuery(outlet_id=quote.outlet_id, duration_min=quote.duration_min)
    state.slots = list_slots(visitor.services, visitor.anonymous_caller, query)
    slot = choose_slot(state.slots, choices.slot_start)
    is_chosen_slot = slot is not None and slot.start == choices.slot_start
    if choices.slot_start and not is_chosen_slot:
        state.errors_by_field["slot_start"] = SlotUnavailableError(choices.slot_start)
    if slot is None or (state.offers_soonest and not is_chosen_slot):
        return
    state.request.slot_start = slot.start
    if visitor.store.fulfillment_type is FulfillmentType.ROUND_TRIP:
        return_query = SlotQuery(outlet_id=quote.outlet_id, collection_end=slot.end)
        state.return_slots = list_slots(visitor.services, visitor.anonymous_caller, return_query)
        if return_slot := choose_slot(state.return_slots, choices.return_slot_start):
            state.request.return_slot_start = return_slot.start


def resolve_codes(visitor: Visitor, state: CheckoutState, choices: CheckoutChoices) -> None:
    """Quote each code in turn, so that a refused code does not remove the other one."""
    for field_name in CODE_FIELD_NAMES:
        if code := getattr(choices, field_name):
            request = state.request.model_copy(update={field_name: code})
            try:
                state.quote, state.request = request_quote(visitor, request), request
            except AppError as error:
                state.errors_by_field[field_name] = error


def resolve_choices(visitor: Visitor, choices: CheckoutChoices) -> CheckoutState:
    state = CheckoutState(QuoteRequest(lines=visitor.cart.lines, address_id=choices.address_id))
    try:
        state.quote = request_quote(visitor, state.request)
        state.outlet = visitor.find_outlet(state.quote.outlet_id)
        is_open = state.outlet is not None and state.outlet.opening_status.open
        state.offers_soonest = is_open and visitor.store.fulfillment_type is FulfillmentType.DELIVERY
        resolve_slots(visitor, state, choices, state.quote)
        if state.request.slot_start:
            state.quote = request_quote(visitor, state.request)
        resolve_codes(visitor, state, choices)
        state.blocker = state.quote.blocker
    except AppError as error:
        state.blocker = error
    return state
