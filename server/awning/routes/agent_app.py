"""The calls that an agent's own phone makes."""

from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.features.delivery import listing
from awning.features.delivery.agent_schemas import (
    AgentDetail,
    AgentOverview,
    AgentStatus,
    DutyInput,
    LocationPermissionInput,
)
from awning.features.delivery.location_schemas import LocationBatch
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller
from awning.workflows import agent_actions, agent_locations

router = APIRouter(prefix=STAFF_PREFIX + "/agent", tags=["agent app"])


@router.get("")
def get_agent_overview(services: AppServices, caller: StaffCaller) -> AgentOverview:
    with services.database.begin_scoped_read(caller, Permission.PERFORM_DELIVERY) as session:
        return listing.build_agent_overview(session, get_current_time())


@router.put("/duty")
def set_own_duty(services: AppServices, caller: StaffCaller, body: DutyInput) -> AgentDetail:
    return agent_actions.set_own_duty(services, caller, body.on_duty)


@router.put("/location-permission")
def report_location_permission(
    services: AppServices, caller: StaffCaller, body: LocationPermissionInput
) -> AgentDetail:
    return agent_actions.report_location_permission(services, caller, body.granted)


@router.post("/locations")
def upload_locations(services: AppServices, caller: StaffCaller, body: LocationBatch) -> AgentStatus:
    """A batch with an invalid point is refused whole, and `params.fields` names the point, as in `points.3.at`."""
    return agent_locations.upload_locations(services, caller, body)
