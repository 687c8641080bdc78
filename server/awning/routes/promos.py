from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page, SearchRequest
from awning.features.promotions import promos
from awning.features.promotions.schemas import PromoDetail, PromoInput, PromoSummary, Redemption
from awning.models.promotions import Promo
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PageQuery, PathId, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/promos", tags=["promos"])


@router.get("")
def list_promos(
    services: AppServices, caller: StaffCaller, query: Annotated[SearchRequest, Query()]
) -> Page[PromoSummary]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return promos.list_promos(session, query)


@router.post("", status_code=201)
def create_promo(services: AppServices, caller: StaffCaller, body: PromoInput) -> PromoDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return promos.build_promo_detail(session, promos.save_promo(session, Promo(store_id=caller.store_id), body))


@router.get("/{id}")
def get_promo(services: AppServices, caller: StaffCaller, promo_id: PathId) -> PromoDetail:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return promos.build_promo_detail(session, promos.get_promo(session, promo_id))


@router.put("/{id}")
def update_promo(services: AppServices, caller: StaffCaller, promo_id: PathId, body: PromoInput) -> PromoDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        promo = promos.save_promo(session, promos.get_promo(session, promo_id), body)
        return promos.build_promo_detail(session, promo)


@router.post("/{id}/end")
def end_promo(services: AppServices, caller: StaffCaller, promo_id: PathId) -> PromoDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return promos.set_promo_active(session, promo_id, active=False)


@router.post("/{id}/restart")
def restart_promo(services: AppServices, caller: StaffCaller, promo_id: PathId) -> PromoDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return promos.set_promo_active(session, promo_id, active=True)


@router.get("/{id}/redemptions")
def list_promo_redemptions(
    services: AppServices, caller: StaffCaller, promo_id: PathId, query: PageQuery
) -> Page[Redemption]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return promos.list_promo_redemptions(session, promo_id, query)
