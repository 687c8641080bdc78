from sqlalchemy import ColumnElement, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from awning.core.access import Scope
from awning.core.database import ScopedSession
from awning.core.pagination import Page, build_page, limit_to_page
from awning.features.ratings.errors import OrderAlreadyRatedError, OrderNotDeliveredError
from awning.features.ratings.schemas import RatingDetail, RatingFilter, RatingInput, RatingQuery, RatingSummary
from awning.models.customers import OrderRating
from awning.models.orders import Order, OrderStatus


def build_rating_detail(rating: OrderRating, order_number: int, customer_name: str) -> RatingDetail:
    return RatingDetail.build_from_row(rating, order_number=order_number, customer_name=customer_name)


def find_rating(session: Session, order: Order) -> RatingDetail | None:
    rating = session.scalar(select(OrderRating).where(OrderRating.order_id == order.id))
    return build_rating_detail(rating, order.number, order.customer_name) if rating else None


def create_rating(session: Session, order: Order, body: RatingInput) -> RatingDetail:
    if order.status is not OrderStatus.DELIVERED:
        raise OrderNotDeliveredError(order)
    rating = OrderRating(**order.get_owner_ids(), star_count=body.star_count, comment=body.comment)
    try:
        # The savepoint keeps `order` readable after the unique constraint on order_id refuses the row.
        with session.begin_nested():
            session.add(rating)
    except IntegrityError as error:
        raise OrderAlreadyRatedError(order) from error
    return build_rating_detail(rating, order.number, order.customer_name)


def list_filter_conditions(scope: Scope, rating_filter: RatingFilter) -> list[ColumnElement[bool]]:
    column_values = [
        (OrderRating.store_id, scope.store_id),
        (OrderRating.outlet_id, scope.outlet_id),
        (OrderRating.customer_id, rating_filter.customer_id),
        (OrderRating.outlet_id, rating_filter.outlet_id),
        (OrderRating.order_id, rating_filter.order_id),
    ]
    return [column == value for column, value in column_values if value]


def list_ratings(session: ScopedSession, query: RatingQuery) -> Page[RatingDetail]:
    statement = (
        select(OrderRating, Order.number, Order.customer_name)
        .join(Order, Order.id == OrderRating.order_id)
        .where(*list_filter_conditions(session.scope, query))
    )
    rows = session.execute(limit_to_page(statement, OrderRating.id, query))
    return build_page([build_rating_detail(*row) for row in rows], query)


def summarize_ratings(session: ScopedSession, rating_filter: RatingFilter) -> RatingSummary:
    conditions = list_filter_conditions(session.scope, rating_filter)
    statement = select(func.count(), func.avg(OrderRating.star_count)).where(*conditions)
    rating_count, average_star_count = session.execute(statement).one()
    return RatingSummary(rating_count=rating_count, average_star_count=average_star_count)
