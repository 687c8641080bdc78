from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.core.schemas import LanguageCode
from awning.features.marketing import banners
from awning.features.marketing.schemas import BannerDetail, BannerInput, StorefrontBanner
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, STOREFRONT_PREFIX, AppServices, PathId, StaffCaller, VisitorCaller

router = APIRouter(tags=["banners"])


@router.get(STAFF_PREFIX + "/banners")
def list_banners(services: AppServices, caller: StaffCaller) -> Page[BannerDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return Page(items=banners.list_banners(session))


@router.post(STAFF_PREFIX + "/banners", status_code=201)
def create_banner(services: AppServices, caller: StaffCaller, body: BannerInput) -> BannerDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return banners.create_banner(session, body)


@router.put(STAFF_PREFIX + "/banners/{id}")
def update_banner(services: AppServices, caller: StaffCaller, banner_id: PathId, body: BannerInput) -> BannerDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return banners.update_banner(session, banner_id, body)


@router.delete(STAFF_PREFIX + "/banners/{id}", status_code=204)
def delete_banner(services: AppServices, caller: StaffCaller, banner_id: PathId) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        session.delete(banners.get_banner(session, banner_id))


@router.get(STOREFRONT_PREFIX + "/banners")
def list_storefront_banners(
    services: AppServices, caller: VisitorCaller, lang: LanguageCode | None = None
) -> Page[StorefrontBanner]:
    with services.database.begin_scoped_read(caller) as session:
        return Page(items=banners.list_storefront_banners(session, stores.get_store(session, caller.store_id), lang))
