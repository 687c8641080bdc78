"""Agents, their duty state and their cash. An agent's location row is locked after the member row."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.access import Role, Scope
from awning.core.errors import ForbiddenError, NotFoundError
from awning.features.delivery.agent_schemas import AgentDetail
from awning.features.delivery.errors import HandoverExceedsBalanceError, LocationPermissionRequiredError
from awning.features.delivery.locations import build_position, find_location
from awning.models.delivery import AgentLocation, CashHandover
from awning.models.members import Member, MemberStatus


def get_member_id(scope: Scope) -> UUID:
    if scope.member_id is None:
        raise ForbiddenError(f"role={scope.role} is not a staff role")
    return scope.member_id


def lock_member(session: Session, member_id: UUID) -> Member | None:
    # Reloaded, because an earlier unlocked read may have cached outdated counters.
    return session.get(Member, member_id, with_for_update=True, populate_existing=True)


def lock_agent(session: Session, agent_id: UUID) -> Member:
    agent = lock_member(session, agent_id)
    if agent is None or agent.role is not Role.AGENT or agent.status is MemberStatus.REMOVED:
        raise NotFoundError("agent", agent_id)
    return agent


def build_agent_detail(agent: Member, location: AgentLocation | None) -> AgentDetail:
    return AgentDetail.build_from_row(
        agent,
        on_duty=location is not None and location.on_duty,
        permission_granted=location is not None and location.permission_granted,
        position=build_position(location),
    )


def get_agent_detail(session: Session, agent_id: UUID) -> AgentDetail:
    return build_agent_detail(session.get_one(Member, agent_id), find_location(session, agent_id))


def list_agents(session: Session, store_id: UUID, outlet_id: UUID | None) -> list[AgentDetail]:
    """Return the invited and active agents who serve `outlet_id`, or all of the store's if it is None."""
    statement = (
        select(Member, AgentLocation)
        .outerjoin(AgentLocation, AgentLocation.agent_id == Member.id)
        .where(Member.store_id == store_id, Member.role == Role.AGENT, Member.status != MemberStatus.REMOVED)
        .order_by(Member.name, Member.id)
    )
    if outlet_id:
        statement = statement.where(Member.outlet_id.is_(None) | (Member.outlet_id == outlet_id))
    return [build_agent_detail(agent, location) for agent, location in session.execute(statement)]


def get_or_create_location(session: Session, agent: Member) -> AgentLocation:
    """The caller holds the lock of `agent`, which serialises the creation."""
    location = find_location(session, agent.id)
    if location is None:
        location = AgentLocation(agent_id=agent.id, store_id=agent.store_id)
        session.add(location)
        session.flush()
    return location


def set_location_permission(session: Session, agent: Member, granted: bool) -> None:
    location = get_or_create_location(session, agent)
    location.permission_granted = granted
    location.on_duty = location.on_duty and granted


def set_duty(session: Session, agent: Member, on_duty: bool) -> None:
    location = get_or_create_location(session, agent)
    if on_duty and not location.permission_granted:
        raise LocationPermissionRequiredError(agent.id)
    location.on_duty = on_duty


def record_cash_handover(session: Session, agent: Member, amount_minor: int, confirmed_by_member_id: UUID) -> None:
    if amount_minor > agent.cash_in_hand_minor:
        raise HandoverExceedsBalanceError(amount_minor, agent.cash_in_hand_minor)
    agent.cash_in_hand_minor -= amount_minor
    session.add(
        CashHandover(
            store_id=agent.store_id,
            agent_id=agent.id,
            confirmed_by_member_id=confirmed_by_member_id,
            amount_minor=amount_minor,
        )
    )
