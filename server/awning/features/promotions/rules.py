"""When a promo or a gift card can be used. `today` is the date in the store's time zone."""

from datetime import date

from sqlalchemy import ColumnElement, func

from awning.features.promotions.errors import (
    GiftCardEmptyError,
    GiftCardExpiredError,
    PromoExhaustedError,
    PromoExpiredError,
    PromoMinimumNotMetError,
    PromoNotStartedError,
)
from awning.features.promotions.schemas import GiftCardStatus, PromoStatus
from awning.models.promotions import GiftCard, Promo

PROMO_HAS_REMAINING_USES = Promo.max_uses.is_(None) | (Promo.used < Promo.max_uses)


def get_promo_status(promo: Promo, today: date) -> PromoStatus:
    if not promo.active or (promo.ends_at and today > promo.ends_at):
        return PromoStatus.ENDED
    if promo.max_uses is not None and promo.used >= promo.max_uses:
        return PromoStatus.EXHAUSTED
    if promo.starts_at and today < promo.starts_at:
        return PromoStatus.SCHEDULED
    return PromoStatus.LIVE


def build_live_promo_condition(today: date) -> ColumnElement[bool]:
    is_within_dates = (func.coalesce(Promo.starts_at, today) <= today) & (func.coalesce(Promo.ends_at, today) >= today)
    return Promo.active & PROMO_HAS_REMAINING_USES & is_within_dates


def require_applicable_promo(promo: Promo, subtotal_minor: int, today: date) -> None:
    match get_promo_status(promo, today):
        case PromoStatus.ENDED:
            raise PromoExpiredError(promo.id)
        case PromoStatus.EXHAUSTED:
            raise PromoExhaustedError(promo.id)
        case PromoStatus.SCHEDULED:
            raise PromoNotStartedError(promo.starts_at)
    if subtotal_minor < promo.min_order_minor:
        raise PromoMinimumNotMetError(subtotal_minor, promo.min_order_minor)


def get_gift_card_status(gift_card: GiftCard, today: date) -> GiftCardStatus:
    if gift_card.balance_minor == 0:
        return GiftCardStatus.EMPTY
    if gift_card.expires_at and today > gift_card.expires_at:
        return GiftCardStatus.EXPIRED
    return GiftCardStatus.ACTIVE


def build_spendable_gift_card_condition(today: date) -> ColumnElement[bool]:
    return (GiftCard.balance_minor > 0) & (func.coalesce(GiftCard.expires_at, today) >= today)


def calculate_gift_card_amount(gift_card: GiftCard, total_minor: int, today: date) -> int:
    """Return the part of `total_minor` that `gift_card` pays, or raise if it cannot be spent."""
    match get_gift_card_status(gift_card, today):
        case GiftCardStatus.EMPTY:
            raise GiftCardEmptyError
        case GiftCardStatus.EXPIRED:
            raise GiftCardExpiredError(gift_card.expires_at)
    return min(gift_card.balance_minor, total_minor)
