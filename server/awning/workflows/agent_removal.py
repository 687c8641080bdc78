"""Takes an agent off the store's deliveries."""

from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.errors import ConflictError
from awning.features.delivery import agents, locations
from awning.features.delivery import service as delivery
from awning.features.delivery.errors import AgentCarryingGoodsError, AgentHoldingCashError
from awning.features.orders import service as orders
from awning.features.orders.schemas import OrderDetail
from awning.models.delivery import TaskStatus


def release_agent(session: Session, agent_id: UUID) -> list[OrderDetail]:
    """Unassign the agent's tasks, end their duty and erase their positions. Publish the result after the commit.

    The tasks can belong to any outlet, so `session` is a system transaction. It must not have locked the member yet.
    """
    locked_orders = [
        orders.lock_order(session, order_id) for order_id in delivery.list_agent_order_ids(session, agent_id)
    ]
    tasks = [order.tasks[-1] for order in locked_orders]
    delivery.lock_tasks(session, tasks)
    agent = agents.lock_agent(session, agent_id)
    if delivery.list_agent_order_ids(session, agent_id) != [order.id for order in locked_orders]:
        raise ConflictError(f"the tasks of agent_id={agent_id} changed during the removal")
    for order in locked_orders:
        if order.tasks[-1].status is TaskStatus.PICKED:
            raise AgentCarryingGoodsError(agent_id, order.number)
    if agent.cash_in_hand_minor > 0:
        raise AgentHoldingCashError(agent_id, agent.cash_in_hand_minor)
    for task in tasks:
        delivery.unassign_task(session, task)
    locations.erase_positions(session, agent_id)
    return [orders.build_order_detail(order) for order in locked_orders]
