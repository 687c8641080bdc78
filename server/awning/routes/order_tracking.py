from fastapi import APIRouter

from awning.features.delivery import locations
from awning.features.delivery.location_schemas import OrderTracking
from awning.features.orders import service as orders
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PathId

router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["customer orders"])


@router.get("/orders/{id}/tracking")
def get_order_tracking(services: AppServices, caller: CustomerCaller, order_id: PathId) -> OrderTracking:
    with services.database.begin_scoped_read(caller) as session:
        return locations.build_order_tracking(session, orders.get_order(session, order_id))
