from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time
from awning.features.outlets import service as outlets
from awning.features.outlets.schemas import OutletCreate, OutletDetail
from awning.features.places import service as places
from awning.features.stores import service as stores
from awning.services import Services


def create_outlet(services: Services, caller: Caller, body: OutletCreate) -> OutletDetail:
    # Places have no scoped view.
    with services.database.begin_system_transaction() as system_session:
        nearest_place = places.find_nearest_place(system_session, body)
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        outlet = outlets.create_outlet(session, stores.lock_store(session, caller.store_id), body, nearest_place)
        return outlets.build_outlet_detail(outlet, get_current_time())
