from awning.core.access import Caller
from awning.core.clock import get_current_time
from awning.core.errors import NotFoundError
from awning.features.outlets import service as outlets
from awning.features.scheduling import service as scheduling
from awning.features.scheduling.rules import get_earliest_start
from awning.features.scheduling.schemas import Slot, SlotQuery
from awning.services import Services


def list_slots(services: Services, caller: Caller, query: SlotQuery) -> list[Slot]:
    # Capacity depends on other customers' bookings, which a scoped transaction hides.
    with services.database.begin_system_transaction() as session:
        outlet = outlets.get_outlet(session, caller.store_id, query.outlet_id)
        if not outlet.active:
            raise NotFoundError("outlet", outlet.id)
        earliest = get_earliest_start(outlet, get_current_time(), query.collection_end)
        slots = scheduling.list_available_slots(session, outlet, earliest, query.duration_min)
        return [Slot(start=start, end=end) for start, end in slots]
