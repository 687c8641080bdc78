from collections.abc import Sequence
from datetime import datetime
from math import floor
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from awning.core.bound_conditions import match_if_given
from awning.core.distance import KM_PER_LATITUDE_DEGREE, Located
from awning.core.errors import NotFoundError
from awning.features.outlets.errors import OutletHasOpenOrdersError, OutletLimitError, OutsideDeliveryAreaError
from awning.features.outlets.rules import list_serving_outlets
from awning.features.outlets.schemas import OutletCreate, OutletDetail, OutletUpdate
from awning.features.places.schemas import PlaceDetail
from awning.features.scheduling.rules import get_opening_status
from awning.models.orders import OPEN_STATUSES, Order
from awning.models.stores import FulfillmentType, Outlet, Store

MAX_OUTLET_COUNT = 500
SELECT_OUTLETS = select(Outlet).where(Outlet.store_id == bindparam("store_id")).order_by(Outlet.id)
SELECT_CANDIDATES = SELECT_OUTLETS.where(Outlet.active, match_if_given(Outlet.id, "outlet_id"))
SELECT_FIRST_CANDIDATE = SELECT_CANDIDATES.limit(1)
# No distance is shorter than its north-south part, so this keeps every outlet that covers an address at `lat`.
SELECT_NEARBY_CANDIDATES = SELECT_CANDIDATES.where(
    func.abs(Outlet.lat - bindparam("lat")) * floor(KM_PER_LATITUDE_DEGREE) <= Outlet.delivery_radius_km
)


def create_outlet(session: Session, store: Store, body: OutletCreate, nearest_place: PlaceDetail | None) -> Outlet:
    """A repeated `body` returns the first outlet. The caller holds the lock of `store`."""
    defaults = {"name": store.name, "region": store.name, "time_zone": store.time_zone}
    if nearest_place:
        locality_name = nearest_place.label.partition(",")[0]
        defaults = {"name": locality_name, "region": nearest_place.region, "time_zone": nearest_place.time_zone}
    values = defaults | body.model_dump(exclude_none=True)
    outlets = list_active_outlets(session, store.id)
    if existing_outlet := next(filter(body.model_copy(update=values).is_saved_in, outlets), None):
        return existing_outlet
    if session.scalars(select(func.count()).where(Outlet.store_id == store.id)).one() >= MAX_OUTLET_COUNT:
        raise OutletLimitError(MAX_OUTLET_COUNT)
    outlet = Outlet(store_id=store.id, **values)
    if store.fulfillment_type is FulfillmentType.VISIT:
        outlet.slot_capacity = 1
    session.add(outlet)
    session.flush()
    return outlet


def update_outlet(session: Session, outlet: Outlet, body: OutletUpdate) -> None:
    if body.active is False:
        open_order_count = session.scalar(
            select(func.count()).where(
                Order.store_id == outlet.store_id, Order.outlet_id == outlet.id, Order.status.in_(OPEN_STATUSES)
            )
        )
        if open_order_count:
            raise OutletHasOpenOrdersError(open_order_count)
    body.apply_changes(outlet)


def get_outlet(session: Session, store_id: UUID, outlet_id: UUID) -> Outlet:
    outlet = session.scalar(select(Outlet).where(Outlet.store_id == store_id, Outlet.id == outlet_id))
    if outlet is None:
        raise NotFoundError("outlet", outlet_id)
    return outlet


def list_outlets(session: Session, store_id: UUID) -> Sequence[Outlet]:
    return session.scalars(SELECT_OUTLETS, {"store_id": store_id}).all()


def list_active_outlets(session: Session, store_id: UUID) -> list[Outlet]:
    return [outlet for outlet in list_outlets(session, store_id) if outlet.active]


def get_serving_outlet(
    session: Session, store_id: UUID, outlet_id: UUID | None, address: Located | None, now: datetime
) -> Outlet:
    """Return the active outlet that serves `address`, or the first if it is None. `outlet_id` excludes the others."""
    parameters = {"store_id": store_id, "outlet_id": outlet_id}
    if address:
        nearby_outlets = session.scalars(SELECT_NEARBY_CANDIDATES, parameters | {"lat": address.lat}).all()
        if serving_outlets := list_serving_outlets(nearby_outlets, address, now):
            return serving_outlets[0]
    first_outlet = session.scalar(SELECT_FIRST_CANDIDATE, parameters)
    if first_outlet is None:
        raise NotFoundError("outlet", outlet_id)
    if address:
        raise OutsideDeliveryAreaError
    return first_outlet


def build_outlet_detail(outlet: Outlet, now: datetime) -> OutletDetail:
    return OutletDetail.build_from_row(outlet, opening_status=get_opening_status(outlet, now))
