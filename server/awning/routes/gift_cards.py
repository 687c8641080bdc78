from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page, SearchRequest
from awning.features.promotions import gift_cards
from awning.features.promotions.schemas import GiftCardCreate, GiftCardDetail, GiftCardUpdate, Redemption
from awning.routes.dependencies import STAFF_PREFIX, AppServices, IdempotencyKey, PageQuery, PathId, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/gift-cards", tags=["gift cards"])


@router.get("")
def list_gift_cards(
    services: AppServices, caller: StaffCaller, query: Annotated[SearchRequest, Query()]
) -> Page[GiftCardDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return gift_cards.list_gift_cards(session, query)


@router.post("", status_code=201)
def create_gift_card(
    services: AppServices, caller: StaffCaller, body: GiftCardCreate, idempotency_key: IdempotencyKey = None
) -> GiftCardDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        gift_card = gift_cards.create_gift_card(session, caller.store_id, body, idempotency_key)
        return gift_cards.build_gift_card_detail(session, gift_card)


@router.get("/{id}")
def get_gift_card(services: AppServices, caller: StaffCaller, gift_card_id: PathId) -> GiftCardDetail:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return gift_cards.build_gift_card_detail(session, gift_cards.get_gift_card(session, gift_card_id))


@router.patch("/{id}")
def update_gift_card(
    services: AppServices, caller: StaffCaller, gift_card_id: PathId, body: GiftCardUpdate
) -> GiftCardDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        gift_card = gift_cards.get_gift_card(session, gift_card_id)
        body.apply_changes(gift_card)
        return gift_cards.build_gift_card_detail(session, gift_card)


@router.post("/{id}/end")
def end_gift_card(services: AppServices, caller: StaffCaller, gift_card_id: PathId) -> GiftCardDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return gift_cards.expire_gift_card(session, gift_card_id)


@router.get("/{id}/redemptions")
def list_gift_card_redemptions(
    services: AppServices, caller: StaffCaller, gift_card_id: PathId, query: PageQuery
) -> Page[Redemption]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return gift_cards.list_gift_card_redemptions(session, gift_card_id, query)
