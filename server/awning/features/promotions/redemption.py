"""Applies a promo and a gift card to a draft order, and takes them when the order is placed."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from awning.features.orders.rules import recalculate_totals
from awning.features.promotions.codes import normalize_code, normalize_gift_card_code
from awning.features.promotions.errors import GiftCardNotFoundError, PromoAlreadyUsedError, PromoNotFoundError
from awning.features.promotions.queries import ORDER_HOLDS_REDEMPTION
from awning.features.promotions.rules import calculate_gift_card_amount, require_applicable_promo
from awning.models.orders import Order
from awning.models.promotions import GiftCard, Promo, PromoType


def get_promo_by_code(session: Session, store_id: UUID, code: str) -> Promo:
    promo = session.scalar(select(Promo).where(Promo.store_id == store_id, Promo.code == normalize_code(code)))
    if promo is None:
        raise PromoNotFoundError
    return promo


def get_gift_card_by_code(session: Session, store_id: UUID, code: str) -> GiftCard:
    gift_card = session.scalar(
        select(GiftCard).where(GiftCard.store_id == store_id, GiftCard.code == normalize_gift_card_code(code))
    )
    if gift_card is None:
        raise GiftCardNotFoundError
    return gift_card


def has_customer_used_promo(session: Session, customer_id: UUID, promo_id: UUID) -> bool:
    has_order = exists().where(Order.customer_id == customer_id, Order.promo_id == promo_id, ORDER_HOLDS_REDEMPTION)
    return session.scalars(select(has_order)).one()


def apply_promo(session: Session, order: Order, code: str, today: date) -> None:
    promo = get_promo_by_code(session, order.store_id, code)
    if promo.once_per_customer and has_customer_used_promo(session, order.customer_id, promo.id):
        raise PromoAlreadyUsedError(promo.id)
    require_applicable_promo(promo, order.subtotal_minor, today)
    order.promo_id = promo.id
    order.promo_code = promo.code
    order.promo_percent = promo.value if promo.type is PromoType.PERCENT else None
    order.promo_fixed_minor = promo.value if promo.type is PromoType.FIXED else None
    recalculate_totals(order)


def apply_gift_card(session: Session, order: Order, code: str, today: date) -> None:
    gift_card = get_gift_card_by_code(session, order.store_id, code)
    order.gift_card_id = gift_card.id
    order.gift_card_minor = calculate_gift_card_amount(gift_card, order.total_minor, today)


def consume_promo(session: Session, order: Order, today: date) -> None:
    if order.promo_id is None:
        return
    promo = session.get_one(Promo, order.promo_id, with_for_update=True, populate_existing=True)
    require_applicable_promo(promo, order.subtotal_minor, today)
    promo.used += 1


def debit_gift_card(session: Session, order: Order, today: date) -> None:
    """Take the gift card amount, which is lower than the draft's if another order has spent the card since."""
    if order.gift_card_id is None:
        return
    gift_card = session.get_one(GiftCard, order.gift_card_id, with_for_update=True, populate_existing=True)
    order.gift_card_minor = calculate_gift_card_amount(gift_card, order.total_minor, today)
    gift_card.balance_minor -= order.gift_card_minor


def release_promo(session: Session, order: Order) -> None:
    """Return the use that `order` holds, if any. Call it once, when the order is rejected, cancelled or removed."""
    if order.promo_id:
        session.execute(update(Promo).where(Promo.id == order.promo_id).values(used=Promo.used - 1))
