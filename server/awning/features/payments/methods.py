from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from awning.models.orders import PaymentMethod
from awning.models.payments import GatewayConnection
from awning.models.stores import Store

SELECT_HAS_GATEWAY = select(
    exists().where(GatewayConnection.store_id == bindparam("store_id"), GatewayConnection.active)
)


def is_method_accepted(session: Session, store: Store, method: PaymentMethod) -> bool:
    """Only an admin's or a system session sees gateway connections."""
    if method is PaymentMethod.CASH:
        return store.cash_enabled
    return bool(session.connection().scalar(SELECT_HAS_GATEWAY, {"store_id": store.id}))


def list_payment_methods(session: Session, store: Store) -> list[PaymentMethod]:
    return [method for method in PaymentMethod if is_method_accepted(session, store, method)]
