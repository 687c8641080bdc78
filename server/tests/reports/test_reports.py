import csv
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from io import StringIO
from itertools import product
from random import Random

import pytest

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.features.reports import exports
from awning.features.reports.schemas import Grouping
from awning.models.catalog import Category
from awning.models.orders import Order, OrderLine
from awning.models.promotions import Promo
from tests.support.delivery import create_agent, create_picked_order, deliver_order
from tests.support.gateway_simulators import StripeSimulator
from tests.support.payments import connect_sandbox, connect_simulator, create_paid_order, list_refunds, run_payment_jobs
from tests.support.promotions import create_gift_card


def download_rows(client, path="/reports/sales.csv", **params):
    content = client.get(path, params=params).raise_for_status().content
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def get_report(client, **params):
    return client.get("/reports/sales", params=params).raise_for_status().json()


def backdate_sale(factory, order, placed_at):
    factory.update_row(Order, order.id, created_at=placed_at)
    for line in order.lines:
        factory.update_row(OrderLine, line.id, sold_at=placed_at)


def create_sale(factory, price_minor, placed_at=None, **order_fields):
    order = factory.create_order(factory.create_item(price_minor=price_minor), **{"status": "accepted"} | order_fields)
    if placed_at:
        backdate_sale(factory, order, placed_at)
    return order


def create_random_sales(factory, random):
    """Create sales with discounts, fees and refunds, and return every combination of filters on them."""
    factory.update_outlet(region="South", delivery_fee_minor=199)
    outlets = [factory.outlet, factory.create_outlet(region="North", delivery_fee_minor=301)]
    categories = [factory.insert_row(Category, names={"en": name}) for name in ("Fruit", "Bread")]
    items = [
        factory.create_item(price_minor=random.randint(1, 999), category_id=category_id)
        for category_id in (categories[0].id, categories[0].id, categories[1].id, None)
    ]
    factory.insert_row(Promo, code="SAVE", type="percent", value=13)
    for _ in range(8):
        lines = [{"itemId": str(item.id), "qty": random.randint(1, 5)} for item in random.sample(items, 3)]
        order = factory.create_order(
            items[0],
            status="delivered",
            outlet=random.choice(outlets),
            lines=lines,
            promoCode=random.choice(["SAVE", None]),
        )
        refund_body = {"amountMinor": random.randint(1, order.total_minor // 2)}
        factory.admin_client.post(f"/orders/{order.id}/refund", json=refund_body).raise_for_status()
        backdate_sale(factory, order, get_current_time() - timedelta(days=random.randint(0, 9)))
    date_filters = [{}, {"from": (get_current_time() - timedelta(days=4)).date().isoformat()}]
    outlet_filters = [{}, {"region": "North"}, {"outletId": str(outlets[0].id)}]
    category_filters = [{}, {"categoryId": str(categories[0].id)}]
    return [
        dates | outlet | category for dates, outlet, category in product(date_filters, outlet_filters, category_filters)
    ]


@pytest.mark.parametrize("seed", range(2))
def test_every_export_sums_to_the_chart_total(factory, admin_client, seed):
    filters = create_random_sales(factory, Random(seed))

    chart_totals = [
        {sum(bucket["amountMinor"] for bucket in get_report(admin_client, **params)["buckets"])} for params in filters
    ]
    export_totals = [
        {
            sum(Decimal(row["Amount"]) * 100 for row in download_rows(admin_client, groupBy=grouping.value, **params))
            for grouping in Grouping
        }
        for params in filters
    ]

    assert export_totals == chart_totals


def test_sales_are_net_of_refunds(factory, admin_client):
    order = create_sale(factory, 1000, status="delivered")

    admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 300})

    assert get_report(admin_client)["totalMinor"] == 700


def test_refund_for_a_line_edit_lowers_sales_once(factory, admin_client):
    connect_sandbox(factory)
    order = create_paid_order(factory, factory.create_item(price_minor=250), "accepted", qty=3)

    admin_client.post(f"/orders/{order.id}/edit-line", json={"lineId": str(order.lines[0].id), "qty": 2})

    assert get_report(admin_client)["totalMinor"] == 500


def test_cancelled_sale_leaves_the_top_items(factory, admin_client):
    order = create_sale(factory, 1000)

    admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Too busy"})

    assert get_report(admin_client)["topItems"] == []


def test_replacement_line_counts_in_the_top_items(factory, admin_client):
    order = create_sale(factory, 1000)
    replacement = factory.create_item(names={"en": "Limes"}, price_minor=400)

    edit = {"lineId": str(order.lines[0].id), "qty": 1, "replacementItemId": str(replacement.id)}
    admin_client.post(f"/orders/{order.id}/edit-line", json=edit)

    assert get_report(admin_client)["topItems"] == [{"name": "Limes", "amountMinor": 400, "qty": 1}]


def test_region_filter_exports_only_that_region(factory, admin_client):
    create_sale(factory, 100)
    create_sale(factory, 250, outlet=factory.create_outlet(region="North"))

    rows = download_rows(admin_client, region="North")

    assert [(row["Region"], row["Amount"]) for row in rows] == [("North", "2.50")]


def test_sale_falls_on_its_date_in_the_stores_time_zone(factory, admin_client):
    create_sale(factory, 250, placed_at=datetime(2026, 7, 1, 23, 30, tzinfo=UTC))

    buckets = get_report(admin_client, **{"from": "2026-07-01", "to": "2026-07-02"})["buckets"]

    assert [bucket["amountMinor"] for bucket in buckets] == [0, 250]


def test_previous_period_has_the_same_length(factory, admin_client):
    create_sale(factory, 100, placed_at=datetime(2026, 6, 30, 12, tzinfo=UTC))
    create_sale(factory, 250, placed_at=datetime(2026, 7, 1, 12, tzinfo=UTC))

    assert get_report(admin_client, **{"from": "2026-07-08", "to": "2026-07-14"})["previousTotalMinor"] == 250


def test_on_time_rate_counts_only_delivered_orders(factory, admin_client):
    create_sale(factory, 100)
    create_sale(factory, 100, status="delivered")
    late_order = create_sale(factory, 100, status="delivered")
    factory.update_row(Order, late_order.id, promised_at=late_order.created_at)

    assert get_report(admin_client)["onTimePercent"] == 50


def test_managers_report_covers_only_their_outlet(factory):
    create_sale(factory, 100)
    create_sale(factory, 250, outlet=factory.create_outlet())

    assert get_report(factory.create_manager(perms=[Permission.VIEW_REPORTS]).client)["totalMinor"] == 100


def test_reversed_date_range_is_refused(admin_client):
    response = admin_client.get("/reports/sales", params={"from": "2026-07-02", "to": "2026-07-01"})

    assert response.json()["code"] == "invalid_date_range"


@pytest.mark.parametrize(("name", "expected_cell"), [("=1+1", "'=1+1"), ('आम, "ripe"', 'आम, "ripe"')])
def test_item_name_stays_text_in_the_export(factory, admin_client, name, expected_cell):
    factory.create_order(factory.create_item(names={"en": name}), status="accepted")

    assert download_rows(admin_client)[0]["Item"] == expected_cell


def test_export_batches_repeat_and_skip_no_order_placed_at_the_same_instant(factory, admin_client, monkeypatch):
    monkeypatch.setattr(exports, "ORDER_BATCH_SIZE", 2)
    placed_at = get_current_time()
    numbers = [str(create_sale(factory, 100, placed_at).number) for _ in range(3)]

    assert [row["Order"] for row in download_rows(admin_client)] == numbers


def test_vendor_is_owed_undiscounted_sales_less_commission_and_cash(factory, admin_client):
    factory.update_outlet(commission_rate_bps=1250, delivery_fee_minor=200)
    factory.insert_row(Promo, code="SAVE", type="fixed", value=500)
    create_sale(factory, 1004, status="delivered", promoCode="SAVE")

    [row] = download_rows(admin_client, "/reports/vendors.csv")

    assert (row["Commission"], row["Cash collected"], row["Payable"]) == ("1.26", "7.04", "3.74")


def test_renamed_vendor_has_one_row_under_its_current_name(factory, admin_client):
    factory.update_outlet(name="Taco Van")
    create_sale(factory, 1000)
    factory.update_outlet(name="Casa Taco")
    create_sale(factory, 1000)

    rows = download_rows(admin_client, "/reports/vendors.csv")

    assert [(row["Vendor"], row["Orders"]) for row in rows] == [("Casa Taco", "2")]


def test_cash_refund_is_not_charged_to_the_vendor_twice(factory, admin_client):
    order = create_sale(factory, 1000, status="delivered")

    admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 300})

    assert download_rows(admin_client, "/reports/vendors.csv")[0]["Payable"] == "0.00"


def test_refund_to_a_gift_card_takes_no_cash_from_the_vendor(factory, admin_client):
    order = create_sale(factory, 1000, status="delivered", giftCardCode=create_gift_card(factory, 800)["code"])

    admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 300})

    assert download_rows(admin_client, "/reports/vendors.csv")[0]["Cash collected"] == "0.00"


def test_card_refund_that_the_operator_settles_in_cash_takes_none_from_the_vendor(
    services, factory, admin_client, customer
):
    simulator = StripeSimulator()
    simulator.refund_outcome = "failed"
    connect_simulator(factory, simulator)
    order = create_sale(factory, 1000, status="placed", customer=customer, paymentMethod="card")
    customer.client.post(f"/orders/{order.id}/pay")
    customer.client.post(f"/orders/{order.id}/switch-to-cash")
    factory.advance_order(order, "delivered")
    simulator.pay_page()
    run_payment_jobs(services, days=3)

    admin_client.post(f"/refunds/{list_refunds(factory, order)[0].id}/settle-in-cash").raise_for_status()

    assert download_rows(admin_client, "/reports/vendors.csv")[0]["Cash collected"] == "10.00"


def test_moving_an_agent_to_a_vendor_does_not_charge_the_vendor_for_earlier_cash(factory, admin_client):
    agent = create_agent(factory)
    deliver_order(agent, create_picked_order(factory, agent)).raise_for_status()

    admin_client.patch(f"/members/{agent.id}", json={"outletId": str(factory.outlet.id)}).raise_for_status()

    assert download_rows(admin_client, "/reports/vendors.csv")[0]["Cash collected"] == "0.00"
