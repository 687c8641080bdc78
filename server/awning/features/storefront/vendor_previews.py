"""The photos that stand for each vendor of a marketplace."""

from uuid import UUID

from sqlalchemy import ScalarSelect, Select, column, select, table
from sqlalchemy.orm import Session

from awning.core.column_types import BinaryUuid
from awning.features.storefront.schemas import VendorPreview
from awning.models.catalog import Item
from awning.models.stores import Outlet

PREVIEW_ITEM_COUNT = 3
VENDOR_ITEMS = table("vendor_item_ids", column("id", BinaryUuid), column("outlet_id"), column("lacks_photo"))
ITEM_ID, OWNER_ID, LACKS_PHOTO = VENDOR_ITEMS.columns
SELECT_SHARED_IDS = select(ITEM_ID).where(OWNER_ID.is_(None)).order_by(LACKS_PHOTO, ITEM_ID)
# Unless this sort names `OWNER_ID`, MySQL does not take its order from the index.
SELECT_OWN_IDS = select(ITEM_ID).where(Outlet.id == OWNER_ID).order_by(OWNER_ID, LACKS_PHOTO, ITEM_ID)


def select_first_ids(item_ids: Select[UUID]) -> list[ScalarSelect[UUID]]:
    """Return one column for each of the first `item_ids`, which is NULL if there are too few."""
    return [item_ids.offset(index).limit(1).scalar_subquery() for index in range(PREVIEW_ITEM_COUNT)]


def list_vendor_previews(session: Session, store_id: UUID) -> list[VendorPreview]:
    """Return a preview of each outlet that sells anything. One that owns no item shows the shared items."""
    shared_ids = session.execute(select(*select_first_ids(SELECT_SHARED_IDS))).one()
    rows = session.execute(
        select(Outlet.id, *select_first_ids(SELECT_OWN_IDS)).where(Outlet.store_id == store_id).order_by(Outlet.id)
    )
    ids_by_outlet = {outlet_id: own_ids if any(own_ids) else shared_ids for outlet_id, *own_ids in rows}
    all_ids = {item_id for item_ids in ids_by_outlet.values() for item_id in item_ids if item_id}
    photo_rows = session.execute(select(Item.id, Item.photos).where(Item.id.in_(all_ids)))
    photo_urls = {item_id: photos[0] for item_id, photos in photo_rows if photos}
    return [
        VendorPreview(id=outlet_id, photo_urls=[photo_urls[item_id] for item_id in item_ids if item_id in photo_urls])
        for outlet_id, item_ids in ids_by_outlet.items()
        if any(item_ids)
    ]
