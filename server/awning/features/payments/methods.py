from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from awning.models.orders import PaymentMethod
from awning.models.payments import GatewayConnection
from awning.models.stores import Store

SELECT_HAS_GATEWAY = select(
    exists().where(GatewayConnection.store_id == bindparam("store_id"), GatewayConnection.active)
)


def list_payment_methods(session: Session, store: Store) -> list[PaymentMethod]:
    """Return the methods that `store` accepts. Only an admin's or a system session sees gateway connections."""
    has_gateway = session.scalar(SELECT_HAS_GATEWAY, {"store_id": store.id})
    availability = {PaymentMethod.CARD: has_gateway, PaymentMethod.CASH: store.cash_enabled}
    return [method for method, is_available in availability.items() if is_available]
