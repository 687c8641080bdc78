from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from awning.features.marketing.schemas import MarketingSummary
from awning.features.promotions.rules import build_live_promo_condition, build_spendable_gift_card_condition
from awning.models.banners import Banner
from awning.models.campaigns import Segment
from awning.models.promotions import GiftCard, Promo
from awning.models.stores import Store
from awning.models.subscriptions import Subscription, SubscriptionStatus


def summarize_marketing(session: Session, store: Store, today: date) -> MarketingSummary:
    statements = {
        "live_promo_count": select(func.count()).where(Promo.store_id == store.id, build_live_promo_condition(today)),
        "promo_use_count": select(func.sum(Promo.used)).where(Promo.store_id == store.id),
        "gift_card_balance_minor": select(func.sum(GiftCard.balance_minor)).where(
            GiftCard.store_id == store.id, build_spendable_gift_card_condition(today)
        ),
        "active_banner_count": select(func.count()).where(Banner.store_id == store.id, Banner.active),
        "subscriber_count": select(func.count(Subscription.customer_id.distinct())).where(
            Subscription.store_id == store.id, Subscription.status == SubscriptionStatus.ACTIVE
        ),
        "segment_count": select(func.count()).where(Segment.store_id == store.id),
    }
    columns = [func.coalesce(statement.scalar_subquery(), 0).label(name) for name, statement in statements.items()]
    return MarketingSummary.model_validate(session.execute(select(*columns)).one())
