from datetime import date

from awning.models.banners import Banner
from awning.models.promotions import GiftCard, Promo

PAST_DATE = date(2020, 1, 1)


def test_summary_counts_live_promos_and_all_uses(factory, admin_client):
    factory.insert_row(Promo, code="LIVE", type="percent", value=10, used=3)
    factory.insert_row(Promo, code="ENDED", type="percent", value=10, used=4, ends_at=PAST_DATE)

    summary = admin_client.get("/marketing/summary").json()

    assert (summary["livePromoCount"], summary["promoUseCount"]) == (1, 7)


def test_summary_leaves_out_expired_gift_cards(factory, admin_client):
    factory.insert_row(GiftCard, code="A", initial_balance_minor=900, balance_minor=500)
    factory.insert_row(GiftCard, code="B", initial_balance_minor=900, balance_minor=900, expires_at=PAST_DATE)

    assert admin_client.get("/marketing/summary").json()["giftCardBalanceMinor"] == 500


def test_summary_leaves_out_hidden_banners(factory, admin_client):
    factory.insert_row(Banner, active=True)
    factory.insert_row(Banner, active=False)

    assert admin_client.get("/marketing/summary").json()["activeBannerCount"] == 1
