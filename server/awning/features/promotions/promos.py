from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, PageRequest, SearchRequest, build_page, limit_to_page
from awning.features.orders.rules import ORDER_AMOUNT
from awning.features.promotions.codes import normalize_code
from awning.features.promotions.errors import PromoCodeTakenError
from awning.features.promotions.queries import ORDER_HOLDS_REDEMPTION, get_store_date, list_redemptions
from awning.features.promotions.rules import get_promo_status
from awning.features.promotions.schemas import PromoDetail, PromoInput, PromoSummary, Redemption
from awning.models.orders import Order
from awning.models.promotions import Promo


def list_promos(session: ScopedSession, query: SearchRequest) -> Page[PromoSummary]:
    today = get_store_date(session)
    statement = select(Promo).where(Promo.store_id == session.scope.store_id)
    if query.q:
        statement = statement.where(Promo.code.contains(normalize_code(query.q), autoescape=True))
    promos = session.scalars(limit_to_page(statement, Promo.id, query))
    summaries = [PromoSummary.build_from_row(promo, status=get_promo_status(promo, today)) for promo in promos]
    return build_page(summaries, query)


def get_promo(session: ScopedSession, promo_id: UUID) -> Promo:
    promo = session.get(Promo, promo_id)
    if promo is None:
        raise NotFoundError("promo", promo_id)
    return promo


def save_promo(session: Session, promo: Promo, body: PromoInput) -> Promo:
    """Insert or update `promo`. Placed orders keep the terms that they copied."""
    body.copy_to_row(promo)
    session.add(promo)
    try:
        session.flush()
    except IntegrityError as error:
        raise PromoCodeTakenError(body.code) from error
    return promo


def build_promo_detail(session: ScopedSession, promo: Promo) -> PromoDetail:
    order_total_minor, discount_total_minor = session.execute(
        select(func.sum(ORDER_AMOUNT), func.sum(Order.discount_minor)).where(
            Order.store_id == promo.store_id, Order.promo_id == promo.id, ORDER_HOLDS_REDEMPTION
        )
    ).one()
    return PromoDetail.build_from_row(
        promo,
        status=get_promo_status(promo, get_store_date(session)),
        order_total_minor=order_total_minor or 0,
        discount_total_minor=discount_total_minor or 0,
    )


def set_promo_active(session: ScopedSession, promo_id: UUID, *, active: bool) -> PromoDetail:
    promo = get_promo(session, promo_id)
    promo.active = active
    return build_promo_detail(session, promo)


def list_promo_redemptions(session: ScopedSession, promo_id: UUID, query: PageRequest) -> Page[Redemption]:
    return list_redemptions(session, Order.promo_id == promo_id, Order.discount_minor.expression, query)
