"""A customer's rating of their own order."""

from uuid import UUID

from awning.core.access import Caller
from awning.features.accounts import personal_data
from awning.features.orders import service as orders
from awning.features.ratings import service as ratings
from awning.features.ratings.schemas import RatingDetail, RatingInput
from awning.services import Services


def find_order_rating(services: Services, caller: Caller, order_id: UUID) -> RatingDetail | None:
    with services.database.begin_scoped_read(caller) as session:
        return ratings.find_rating(session, orders.get_order(session, order_id))


def rate_order(services: Services, caller: Caller, order_id: UUID, body: RatingInput) -> RatingDetail:
    with services.database.begin_scoped_transaction(caller) as session:
        rating = ratings.create_rating(session, orders.get_order(session, order_id), body)
        personal_data.require_unerased_customer(session)
        return rating
