"""Gives a demo store its agents, and shares its past and open tasks among them."""

from datetime import timedelta
from itertools import cycle

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from awning.core.access import Role
from awning.core.clock import get_current_time
from awning.core.distance import Point
from awning.features.delivery import service as delivery
from awning.features.delivery.rules import MAX_ASSIGNED_TASK_COUNT
from awning.models.delivery import AgentLocation, DeliveryTask, TaskKind, TaskStatus
from awning.models.members import Member, MemberStatus
from awning.models.orders import Order, PaymentMethod
from awning.models.stores import Store
from awning.workflows.agent_routes import refresh_route
from dev.demo.people import build_email, get_or_create_person
from dev.demo.stores import DemoStore

# Demo stores take these teams in turn. The last agent of each is off duty.
TEAMS = (
    ("Ravi Nair", "Ada Okafor", "Marco Silva", "Jess Park"),
    ("Kofi Boateng", "Lena Fischer", "Omar Haddad", "Tess Byrne"),
    ("Zara Malik", "Ines Duarte", "Chloe Grant", "Mei Tanaka"),
    ("Danny Walsh", "Aisha Bello", "Pavel Novak", "Rosa Vega"),
)
AGENT_EMAILS = tuple(build_email(name) for team in TEAMS for name in team)
CASH_HANDOVER_INTERVAL = timedelta(days=2)
# Each agent's starting point: the index of an outlet, and an offset from it in degrees.
STARTING_POINTS = ((0, 0.004, -0.012), (0, -0.006, 0.01), (-1, 0.008, 0.006), (0, 0.0, 0.0))


def create_agent(session: Session, demo: DemoStore, name: str, position: Point, on_duty: bool) -> Member:
    user = get_or_create_person(session, name)
    agent = Member(
        store_id=demo.store.id,
        user_id=user.id,
        email=user.email,
        name=user.name,
        phone=user.phone,
        role=Role.AGENT,
        status=MemberStatus.ACTIVE,
    )
    session.add(agent)
    session.flush()
    session.add(
        AgentLocation(
            agent_id=agent.id,
            store_id=demo.store.id,
            on_duty=on_duty,
            permission_granted=True,
            lat=position.lat,
            lon=position.lon,
            captured_at=get_current_time(),
        )
    )
    return agent


def assign_past_tasks(session: Session, demo: DemoStore, agents: list[Member]) -> None:
    """Credit the delivered tasks to `agents` in turn. Recent cash has not been handed over yet."""
    last_handover_at = get_current_time() - CASH_HANDOVER_INTERVAL
    rows = session.execute(
        select(DeliveryTask, Order.payment_method, Order.total_minor - Order.gift_card_minor)
        .join(Order, Order.id == DeliveryTask.order_id)
        .where(DeliveryTask.store_id == demo.store.id, DeliveryTask.status == TaskStatus.DELIVERED)
        .order_by(DeliveryTask.id.desc())
    )
    agent_cycles = {payment_method: cycle(agents) for payment_method in PaymentMethod}
    for task, payment_method, amount_due_minor in rows.all():
        agent = next(agent_cycles[payment_method])
        task.agent_id, task.agent_name = agent.id, agent.name
        if payment_method is PaymentMethod.CASH and task.kind is TaskKind.DELIVERY:
            task.cash_collected_minor = amount_due_minor
        if task.completed_at and task.completed_at >= last_handover_at:
            agent.cash_in_hand_minor += task.cash_collected_minor


def assign_open_tasks(session: Session, demo: DemoStore, agents: list[Member]) -> None:
    """Share the picked-up tasks between the first two agents, and give the first agent the newest unassigned one."""
    store_tasks = select(DeliveryTask).where(DeliveryTask.store_id == demo.store.id).order_by(DeliveryTask.id.desc())
    picked_tasks = session.scalars(store_tasks.where(DeliveryTask.status == TaskStatus.PICKED)).all()
    for task, agent in zip(picked_tasks, cycle(agents[:2])):
        delivery.assign_task(session, task, agent.id, MAX_ASSIGNED_TASK_COUNT)
        delivery.mark_picked(task, get_current_time())
    if unassigned_task := session.scalar(store_tasks.where(DeliveryTask.status == TaskStatus.UNASSIGNED).limit(1)):
        delivery.assign_task(session, unassigned_task, agents[0].id, MAX_ASSIGNED_TASK_COUNT)


def add_agents(demo: DemoStore) -> None:
    """Call it after the store's orders have been added."""
    with demo.services.database.begin_system_transaction() as session:
        earlier_store_count = session.scalars(select(func.count()).where(Store.id < demo.store.id)).one()
        team = TEAMS[earlier_store_count % len(TEAMS)]
        agents = []
        for name, (outlet_index, lat_offset, lon_offset) in zip(team, STARTING_POINTS, strict=True):
            outlet = demo.outlets[outlet_index]
            position = Point(outlet.lat + lat_offset, outlet.lon + lon_offset)
            agents.append(create_agent(session, demo, name, position, on_duty=name != team[-1]))
        assign_past_tasks(session, demo, agents)
        assign_open_tasks(session, demo, agents)
    for agent in agents:
        refresh_route(demo.services, agent.id)
