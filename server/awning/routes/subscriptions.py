from fastapi import APIRouter

from awning.core.pagination import Page
from awning.features.orders.checkout_schemas import Quote
from awning.features.orders.schemas import CustomerOrder
from awning.features.subscriptions import plans
from awning.features.subscriptions.schemas import (
    CycleSkip,
    PlanSummary,
    SubscriptionCreate,
    SubscriptionDetail,
    SubscriptionQuoteRequest,
    SubscriptionUpdate,
)
from awning.models.subscriptions import SubscriptionStatus
from awning.routes.dependencies import (
    STOREFRONT_PREFIX,
    AppServices,
    CustomerCaller,
    IdempotencyKey,
    PageQuery,
    PathId,
    VisitorCaller,
)
from awning.workflows import subscriptions

router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["subscriptions"])


@router.get("/items/{id}/subscription-plans")
def list_subscription_offers(services: AppServices, caller: VisitorCaller, item_id: PathId) -> Page[PlanSummary]:
    with services.database.begin_scoped_read(caller) as session:
        return Page(items=plans.list_offers(session, item_id))


@router.post("/subscriptions/quote")
def quote_subscription(services: AppServices, caller: VisitorCaller, body: SubscriptionQuoteRequest) -> Quote:
    return subscriptions.quote_subscription(services, caller, body)


@router.post("/subscriptions", status_code=201)
def create_subscription(
    services: AppServices, caller: CustomerCaller, body: SubscriptionCreate, idempotency_key: IdempotencyKey = None
) -> SubscriptionDetail:
    return subscriptions.create_subscription(services, caller, body, idempotency_key)


@router.get("/subscriptions")
def list_subscriptions(services: AppServices, caller: CustomerCaller, query: PageQuery) -> Page[SubscriptionDetail]:
    return subscriptions.list_subscriptions(services, caller, query)


@router.get("/subscriptions/{id}")
def get_subscription(services: AppServices, caller: CustomerCaller, subscription_id: PathId) -> SubscriptionDetail:
    return subscriptions.get_subscription(services, caller, subscription_id)


@router.patch("/subscriptions/{id}")
def update_subscription(
    services: AppServices, caller: CustomerCaller, subscription_id: PathId, body: SubscriptionUpdate
) -> SubscriptionDetail:
    return subscriptions.update_subscription(services, caller, subscription_id, body)


@router.post("/subscriptions/{id}/skip")
def skip_subscription_cycle(
    services: AppServices, caller: CustomerCaller, subscription_id: PathId, body: CycleSkip
) -> SubscriptionDetail:
    return subscriptions.skip_cycle(services, caller, subscription_id, body.slot_start)


@router.post("/subscriptions/{id}/pause")
def pause_subscription(services: AppServices, caller: CustomerCaller, subscription_id: PathId) -> SubscriptionDetail:
    return subscriptions.change_status(services, caller, subscription_id, SubscriptionStatus.PAUSED)


@router.post("/subscriptions/{id}/resume")
def resume_subscription(services: AppServices, caller: CustomerCaller, subscription_id: PathId) -> SubscriptionDetail:
    return subscriptions.change_status(services, caller, subscription_id, SubscriptionStatus.ACTIVE)


@router.post("/subscriptions/{id}/cancel")
def cancel_subscription(services: AppServices, caller: CustomerCaller, subscription_id: PathId) -> SubscriptionDetail:
    return subscriptions.change_status(services, caller, subscription_id, SubscriptionStatus.CANCELLED)


@router.post("/subscriptions/{id}/order")
def place_subscription_order(services: AppServices, caller: CustomerCaller, subscription_id: PathId) -> CustomerOrder:
    return subscriptions.place_cycle_order(services, caller, subscription_id)
