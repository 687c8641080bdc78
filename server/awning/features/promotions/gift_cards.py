from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from awning.core.clock import get_local_date
from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, PageRequest, SearchRequest, build_page, limit_to_page
from awning.features.promotions.codes import generate_gift_card_code, normalize_code, normalize_gift_card_code
from awning.features.promotions.queries import get_store_date, list_redemptions
from awning.features.promotions.rules import get_gift_card_status
from awning.features.promotions.schemas import GiftCardCreate, GiftCardDetail, Redemption
from awning.models.orders import Order
from awning.models.payments import Refund, RefundCause, RefundDestination
from awning.models.promotions import GiftCard
from awning.models.stores import Store

MIN_VALIDITY_AFTER_CREDIT = timedelta(days=30)


def build_gift_card_detail(session: ScopedSession, gift_card: GiftCard) -> GiftCardDetail:
    return GiftCardDetail.build_from_row(gift_card, status=get_gift_card_status(gift_card, get_store_date(session)))


def list_gift_cards(session: ScopedSession, query: SearchRequest) -> Page[GiftCardDetail]:
    today = get_store_date(session)
    statement = select(GiftCard).where(GiftCard.store_id == session.scope.store_id)
    if query.q:
        statement = statement.where(
            GiftCard.recipient_name.contains(query.q, autoescape=True)
            | GiftCard.code.contains(normalize_code(query.q), autoescape=True)
            | (GiftCard.code == normalize_gift_card_code(query.q))
        )
    gift_cards = session.scalars(limit_to_page(statement, GiftCard.id, query))
    details = [GiftCardDetail.build_from_row(card, status=get_gift_card_status(card, today)) for card in gift_cards]
    return build_page(details, query)


def get_gift_card(session: ScopedSession, gift_card_id: UUID) -> GiftCard:
    gift_card = session.get(GiftCard, gift_card_id)
    if gift_card is None:
        raise NotFoundError("gift_card", gift_card_id)
    return gift_card


def create_gift_card(
    session: Session, store_id: UUID, body: GiftCardCreate, idempotency_key: str | None = None
) -> GiftCard:
    """A repeated `idempotency_key` returns the first gift card."""
    unique_values = {"store_id": store_id, "idempotency_key": idempotency_key}
    gift_card = GiftCard(
        **unique_values, code=generate_gift_card_code(), initial_balance_minor=body.balance_minor, **body.model_dump()
    )
    try:
        with session.begin_nested():
            session.add(gift_card)
    except IntegrityError:
        if idempotency_key is None:
            raise
        return session.scalars(select(GiftCard).filter_by(**unique_values)).one()
    return gift_card


def expire_gift_card(session: ScopedSession, gift_card_id: UUID) -> GiftCardDetail:
    gift_card = get_gift_card(session, gift_card_id)
    gift_card.expires_at = min(gift_card.expires_at or date.max, get_store_date(session) - timedelta(days=1))
    return build_gift_card_detail(session, gift_card)


def list_gift_card_redemptions(session: ScopedSession, gift_card_id: UUID, query: PageRequest) -> Page[Redemption]:
    """List what each order took net of refunds, so that the amounts add up to what the card has spent."""
    refunded_minor = select(func.coalesce(func.sum(Refund.amount_minor), 0)).where(
        Refund.order_id == Order.id,
        Refund.destination == RefundDestination.GIFT_CARD,
        # A line edit has already lowered `gift_card_minor`.
        Refund.cause != RefundCause.LINE_EDIT,
    )
    amount_minor = Order.gift_card_minor - refunded_minor.scalar_subquery()
    return list_redemptions(session, Order.gift_card_id == gift_card_id, amount_minor, query)


def credit_gift_card(session: Session, gift_card_id: UUID, amount_minor: int, now: datetime) -> None:
    """Add `amount_minor` to the balance, and keep the card valid for at least `MIN_VALIDITY_AFTER_CREDIT`."""
    if amount_minor == 0:
        return
    gift_card = session.get_one(GiftCard, gift_card_id, with_for_update=True, populate_existing=True)
    gift_card.balance_minor += amount_minor
    if gift_card.expires_at:
        time_zone = session.get_one(Store, gift_card.store_id).time_zone
        gift_card.expires_at = max(gift_card.expires_at, get_local_date(now, time_zone) + MIN_VALIDITY_AFTER_CREDIT)
