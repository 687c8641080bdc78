"""Prices and places the order of one subscription cycle."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError
from awning.features.orders.checkout_schemas import CartLine, QuoteRequest
from awning.features.stores import service as stores
from awning.features.subscriptions.schemas import SubscriptionQuoteRequest
from awning.models.customers import Customer
from awning.models.subscriptions import Subscription, SubscriptionPlan
from awning.workflows.quote import Draft, build_draft


def build_plan_draft(
    session: Session,
    plan: SubscriptionPlan,
    customer: Customer | None,
    terms: SubscriptionQuoteRequest,
    subscription_id: UUID,
    now: datetime,
) -> Draft:
    body = QuoteRequest(
        lines=[CartLine(item_id=plan.item_id, qty=terms.qty, option_ids=terms.option_ids)],
        address_id=terms.address_id,
        payment_method=terms.payment_method,
        slot_start=terms.slot_start,
    )
    draft = build_draft(session, stores.get_store(session, plan.store_id), customer, body, now, plan.price_minor)
    draft.order.subscription_id = subscription_id
    return draft


def build_cycle_draft(
    session: Session, subscription: Subscription, slot_start: datetime | None, now: datetime
) -> Draft:
    """Return the draft of the cycle at `slot_start`, with the customer locked as `save_draft` requires."""
    if subscription.address_id is None:
        raise NotFoundError("address", f"of subscription_id={subscription.id}")
    customer = session.get_one(Customer, subscription.customer_id, with_for_update=True)
    terms = SubscriptionQuoteRequest.build_from_row(subscription, slot_start=slot_start)
    return build_plan_draft(session, subscription.plan, customer, terms, subscription.id, now)
