"""An outlet's row lock. Checkouts share it, and a change that must see all of the outlet's orders takes it alone."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from awning.features.scheduling.errors import OutletPausedError
from awning.models.stores import Outlet

SELECT_ACCEPTS_ORDERS = (
    select(Outlet.id)
    .where(Outlet.id == bindparam("outlet_id"), Outlet.active, ~Outlet.paused)
    .with_for_update(read=True)
)


def lock_for_checkout(session: Session, outlet_id: UUID) -> None:
    """Raise if the outlet has stopped taking orders since the draft was built."""
    if session.connection().scalar(SELECT_ACCEPTS_ORDERS, {"outlet_id": outlet_id}) is None:
        raise OutletPausedError


def block_checkouts(session: Session, outlet_id: UUID) -> None:
    """Wait for the outlet's checkouts in progress, and delay new ones until this transaction ends."""
    session.execute(select(Outlet.id).where(Outlet.id == outlet_id).with_for_update())
