from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.delivery import agents, locations
from awning.features.delivery.agent_schemas import AgentDetail, CashHandoverInput, DutyInput
from awning.features.delivery.location_schemas import AgentTrail
from awning.routes.dependencies import STAFF_PREFIX, AppServices, OutletIdQuery, PathId, StaffCaller
from awning.workflows import agent_actions

router = APIRouter(prefix=STAFF_PREFIX + "/agents", tags=["agents"])


@router.get("")
def list_agents(services: AppServices, caller: StaffCaller, outlet_id: OutletIdQuery = None) -> Page[AgentDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_DELIVERY) as session:
        return Page(items=agents.list_agents(session, caller.store_id, outlet_id))


@router.get("/trails")
def list_agent_trails(services: AppServices, caller: StaffCaller, outlet_id: OutletIdQuery = None) -> Page[AgentTrail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_DELIVERY) as session:
        agent_ids = [agent.id for agent in agents.list_agents(session, caller.store_id, outlet_id) if agent.on_duty]
        return Page(items=locations.list_trails(session, agent_ids, get_current_time()))


@router.put("/{id}/duty")
def set_agent_duty(services: AppServices, caller: StaffCaller, agent_id: PathId, body: DutyInput) -> AgentDetail:
    return agent_actions.set_agent_duty(services, caller, agent_id, body.on_duty)


@router.post("/{id}/cash-handovers", status_code=201)
def confirm_cash_handover(
    services: AppServices, caller: StaffCaller, agent_id: PathId, body: CashHandoverInput
) -> AgentDetail:
    return agent_actions.confirm_cash_handover(services, caller, agent_id, body.amount_minor)
