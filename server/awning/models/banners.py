from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import StoreEntity


class Banner(StoreEntity):
    __tablename__ = "banners"

    title: Mapped[str] = mapped_column(default="")
    image_url: Mapped[str] = mapped_column(String(1000))
    link_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id", ondelete="SET NULL"))
    active: Mapped[bool] = mapped_column(default=True)
