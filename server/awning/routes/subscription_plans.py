from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.subscriptions import plans
from awning.features.subscriptions import service as subscriptions
from awning.features.subscriptions.schemas import PlanCreate, PlanDetail, PlanUpdate, Subscriber
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PageQuery, PathId, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX, tags=["subscription plans"])


@router.get("/subscription-plans")
def list_subscription_plans(services: AppServices, caller: StaffCaller, query: PageQuery) -> Page[PlanDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return plans.list_plans(session, query)


@router.post("/subscription-plans", status_code=201)
def create_subscription_plan(services: AppServices, caller: StaffCaller, body: PlanCreate) -> PlanDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return plans.build_plan_detail(session, plans.create_plan(session, caller.store_id, body))


@router.get("/subscription-plans/{id}")
def get_subscription_plan(services: AppServices, caller: StaffCaller, plan_id: PathId) -> PlanDetail:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return plans.build_plan_detail(session, plans.get_plan(session, plan_id))


@router.patch("/subscription-plans/{id}")
def update_subscription_plan(
    services: AppServices, caller: StaffCaller, plan_id: PathId, body: PlanUpdate
) -> PlanDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        plan = plans.get_plan(session, plan_id)
        plans.update_plan(session, plan, body)
        return plans.build_plan_detail(session, plan)


@router.delete("/subscription-plans/{id}", status_code=204)
def end_subscription_plan(services: AppServices, caller: StaffCaller, plan_id: PathId) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        plans.end_plan(session, plans.get_plan(session, plan_id))


@router.get("/subscription-plans/{id}/subscribers")
def list_subscribers(services: AppServices, caller: StaffCaller, plan_id: PathId, query: PageQuery) -> Page[Subscriber]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return plans.list_subscribers(session, plan_id, query, get_current_time())


@router.delete("/subscriptions/{id}", status_code=204)
def end_subscription(services: AppServices, caller: StaffCaller, subscription_id: PathId) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        subscriptions.end_subscription(session, subscriptions.lock_subscription(session, subscription_id))
