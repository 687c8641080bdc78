"""Changes an agent's duty state and cash balance."""

from uuid import UUID

from awning.core.access import Caller, Permission
from awning.features.delivery import agents
from awning.features.delivery.agent_schemas import AgentDetail
from awning.features.members.rules import require_authority
from awning.features.stores import service as stores
from awning.integrations import events
from awning.models.stores import StoreMode
from awning.services import Services
from awning.workflows.agent_routes import refresh_route


def publish_agent_change(services: Services, agent: AgentDetail) -> None:
    """Publish `agent.updated`, and refresh the ETAs, which exist only while the agent is on duty."""
    channels = events.list_staff_channels(agent.store_id, agent.outlet_id, Permission.MANAGE_DELIVERY)
    channels.append(events.get_member_channel(agent.id))
    services.publisher.publish_event(events.build_event("agent.updated", agent, channels))
    if agent.active_task_count:
        refresh_route(services, agent.id)


def set_own_duty(services: Services, caller: Caller, on_duty: bool) -> AgentDetail:
    with services.database.begin_scoped_transaction(caller, Permission.PERFORM_DELIVERY) as session:
        agent = agents.lock_agent(session, agents.get_member_id(session.scope))
        # The app asks to go on duty only after location permission is granted.
        if on_duty:
            agents.set_location_permission(session, agent, granted=True)
        agents.set_duty(session, agent, on_duty)
        agent_detail = agents.get_agent_detail(session, agent.id)
    publish_agent_change(services, agent_detail)
    return agent_detail


def report_location_permission(services: Services, caller: Caller, granted: bool) -> AgentDetail:
    with services.database.begin_scoped_transaction(caller, Permission.PERFORM_DELIVERY) as session:
        agent = agents.lock_agent(session, agents.get_member_id(session.scope))
        agents.set_location_permission(session, agent, granted)
        agent_detail = agents.get_agent_detail(session, agent.id)
    publish_agent_change(services, agent_detail)
    return agent_detail


def set_agent_duty(services: Services, caller: Caller, agent_id: UUID, on_duty: bool) -> AgentDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_DELIVERY) as session:
        agent = agents.lock_agent(session, agent_id)
        agents.set_duty(session, agent, on_duty)
        agent_detail = agents.get_agent_detail(session, agent.id)
    publish_agent_change(services, agent_detail)
    return agent_detail


def confirm_cash_handover(services: Services, caller: Caller, agent_id: UUID, amount_minor: int) -> AgentDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_DELIVERY) as session:
        agent = agents.lock_agent(session, agent_id)
        # In a marketplace, a store-wide agent's cash is the operator's, so no vendor may take it.
        if stores.get_store(session, caller.store_id).mode is StoreMode.MULTI:
            require_authority(session.scope, agent)
        agents.record_cash_handover(session, agent, amount_minor, agents.get_member_id(session.scope))
        agent_detail = agents.get_agent_detail(session, agent.id)
    publish_agent_change(services, agent_detail)
    return agent_detail
