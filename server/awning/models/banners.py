from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import StoreEntity


class BannerTheme(StrEnum):
    """A key of `BANNER_GRADIENTS`."""

    PEACH = auto()
    LEMON = auto()
    MINT = auto()
    SKY = auto()
    LILAC = auto()
    ROSE = auto()


class Banner(StoreEntity):
    """A headline beside a picture, on the theme's gradient. With no headline, the picture fills the banner."""

    __tablename__ = "banners"

    titles: Mapped[dict[str, str]] = mapped_column(default=dict)
    image_url: Mapped[str | None] = mapped_column(String(1000))
    theme: Mapped[BannerTheme] = mapped_column(default=BannerTheme.PEACH)
    link_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id", ondelete="SET NULL"))
    active: Mapped[bool] = mapped_column(default=True)
