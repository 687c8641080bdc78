from tests.support.payments import connect_sandbox
from tests.support.subscriptions import create_plan
from tests.support.website import read_form_fields

SIZE_GROUP = {
    "names": {"en": "Size"},
    "min_selections": 1,
    "max_selections": 1,
    "options": [{"names": {"en": "Large"}, "price_minor": 50}],
}


def select_plan(browser, plan, **fields):
    return browser.submit_form(f"/items/{plan['itemId']}/plans/{plan['id']}", **fields)


def submit_subscribe_form(browser, form_page):
    return browser.submit_form("/subscribe", **read_form_fields(form_page), intent="place")


def list_subscriptions(customer):
    return customer.client.get("/subscriptions").json()["items"]


def test_subscribing_places_the_first_order_at_the_plans_price(factory, customer, customer_browser):
    form_page = select_plan(customer_browser, create_plan(factory, priceMinor=200), qty=3)

    submit_subscribe_form(customer_browser, form_page)

    [subscription] = list_subscriptions(customer)
    assert subscription["currentOrder"]["totalMinor"] == 600


def test_subscribing_by_card_pays_for_the_first_order(factory, customer, customer_browser):
    connect_sandbox(factory)

    submit_subscribe_form(customer_browser, select_plan(customer_browser, create_plan(factory)))

    assert list_subscriptions(customer)[0]["currentOrder"]["paymentState"] == "paid"


def test_selected_option_is_priced(factory, customer_browser):
    item = factory.create_item(option_groups=[SIZE_GROUP])
    option_fields = {"group-size": item.option_groups[0]["options"][0]["id"]}

    form_page = select_plan(customer_browser, create_plan(factory, item, priceMinor=200), **option_fields)

    assert read_form_fields(form_page)["expected_total_minor"] == "250"


def test_missing_required_option_returns_to_the_item(factory, customer_browser):
    plan = create_plan(factory, factory.create_item(option_groups=[SIZE_GROUP]))

    assert select_plan(customer_browser, plan).status_code == 422


def test_changed_price_is_refused_with_the_new_total(factory, customer_browser):
    plan = create_plan(factory, priceMinor=200)
    form_page = select_plan(customer_browser, plan)
    factory.admin_client.patch(f"/subscription-plans/{plan['id']}", json={"priceMinor": 300})

    response = submit_subscribe_form(customer_browser, form_page)

    assert "The total is now £3.00" in response.text


def test_repeated_submission_subscribes_once(factory, customer, customer_browser):
    form_page = select_plan(customer_browser, create_plan(factory))
    submit_subscribe_form(customer_browser, form_page)

    submit_subscribe_form(customer_browser, form_page)

    assert len(list_subscriptions(customer)) == 1


def test_signed_out_visitor_returns_to_the_form_after_sign_in(factory, browser):
    response = select_plan(browser, create_plan(factory))

    assert response.url.params["next"] == f"{browser.store_path}/subscribe"
