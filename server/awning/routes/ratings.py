from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.ratings import service as ratings
from awning.features.ratings.schemas import RatingDetail, RatingFilter, RatingInput, RatingQuery, RatingSummary
from awning.routes.dependencies import STAFF_PREFIX, STOREFRONT_PREFIX, AppServices, CustomerCaller, PathId, StaffCaller
from awning.workflows import order_rating

RATING_READ_PERMISSIONS = (Permission.MANAGE_ORDERS, Permission.REPLY_TO_CHAT, Permission.VIEW_REPORTS)

router = APIRouter(tags=["ratings"])


@router.get(STOREFRONT_PREFIX + "/orders/{id}/rating")
def get_order_rating(services: AppServices, caller: CustomerCaller, order_id: PathId) -> RatingDetail | None:
    return order_rating.find_order_rating(services, caller, order_id)


@router.post(STOREFRONT_PREFIX + "/orders/{id}/rating", status_code=201)
def rate_order(services: AppServices, caller: CustomerCaller, order_id: PathId, body: RatingInput) -> RatingDetail:
    return order_rating.rate_order(services, caller, order_id, body)


@router.get(STAFF_PREFIX + "/ratings")
def list_ratings(
    services: AppServices, caller: StaffCaller, query: Annotated[RatingQuery, Query()]
) -> Page[RatingDetail]:
    with services.database.begin_scoped_read(caller, *RATING_READ_PERMISSIONS) as session:
        return ratings.list_ratings(session, query)


@router.get(STAFF_PREFIX + "/ratings/summary")
def get_rating_summary(
    services: AppServices, caller: StaffCaller, query: Annotated[RatingFilter, Query()]
) -> RatingSummary:
    with services.database.begin_scoped_read(caller, *RATING_READ_PERMISSIONS) as session:
        return ratings.summarize_ratings(session, query)
