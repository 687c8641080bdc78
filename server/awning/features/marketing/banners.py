from uuid import UUID

from sqlalchemy import select

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.languages import localize_name
from awning.features.marketing.errors import BannerLimitError
from awning.features.marketing.links import require_linked_item
from awning.features.marketing.schemas import BannerDetail, BannerInput, StorefrontBanner
from awning.models.banners import Banner
from awning.models.catalog import Item
from awning.models.stores import Store

MAX_BANNER_COUNT = 12


def list_banners(session: ScopedSession) -> list[BannerDetail]:
    banners = session.scalars(
        select(Banner).where(Banner.store_id == session.scope.store_id).order_by(Banner.id.desc())
    )
    return [BannerDetail.model_validate(banner) for banner in banners]


def get_banner(session: ScopedSession, banner_id: UUID) -> Banner:
    banner = session.get(Banner, banner_id)
    if banner is None:
        raise NotFoundError("banner", banner_id)
    return banner


def create_banner(session: ScopedSession, body: BannerInput) -> BannerDetail:
    """A repeated `body` returns the first banner."""
    banners = list_banners(session)
    if existing_banner := next(filter(body.is_saved_in, banners), None):
        return existing_banner
    if len(banners) >= MAX_BANNER_COUNT:
        raise BannerLimitError(MAX_BANNER_COUNT)
    require_linked_item(session, body.link_item_id)
    banner = Banner(store_id=session.scope.store_id, **body.model_dump())
    session.add(banner)
    session.flush()
    return BannerDetail.model_validate(banner)


def update_banner(session: ScopedSession, banner_id: UUID, body: BannerInput) -> BannerDetail:
    require_linked_item(session, body.link_item_id)
    banner = get_banner(session, banner_id)
    body.copy_to_row(banner)
    return BannerDetail.model_validate(banner)


def list_storefront_banners(session: ScopedSession, store: Store, lang: str | None) -> list[StorefrontBanner]:
    """Return the active banners, newest first. The views hide inactive items, so a link to one is left out."""
    rows = session.execute(
        select(Banner, Item.id, Item.names)
        .outerjoin(Item, Item.id == Banner.link_item_id)
        .where(Banner.store_id == store.id)
        .order_by(Banner.id.desc())
    )
    return [
        StorefrontBanner.build_from_row(
            banner,
            title=localize_name(banner.titles, lang, store.default_lang),
            link_item_id=item_id,
            link_item_name=localize_name(item_names or {}, lang, store.default_lang),
        )
        for banner, item_id, item_names in rows
    ]
