from uuid import uuid4

import pytest

from awning.core.languages import LANGUAGES
from awning.models.catalog import Category
from awning.website.pages.catalog import LANDING_CATEGORY_COUNT, PAGE_SIZE
from tests.support.delivery import list_slots
from tests.support.website import find_elements


def test_landing_page_shows_the_merchants_text(factory, browser):
    factory.update_store(landing_text="Fresh every morning")

    assert "<bdi>Fresh every morning</bdi>" in browser.open_page().text


def test_landing_page_shows_prices(factory, browser):
    factory.create_item(price_minor=250)

    assert "£2.50" in browser.open_page().text


def test_landing_page_shows_only_the_first_categories(factory, browser):
    categories = [factory.insert_row(Category, names={"en": "Aisle"}) for _ in range(LANDING_CATEGORY_COUNT + 1)]
    items = [factory.create_item(category_id=category.id) for category in categories]

    page = browser.open_page().text

    assert [str(item.category_id) in page for item in items[-2:]] == [True, False]


def test_store_without_items_says_so(browser):
    assert "Nothing here yet" in browser.open_page().text


@pytest.mark.parametrize("outlet_fields", [{"paused": True}, {"active": False}])
def test_store_that_takes_no_orders_says_so(factory, browser, outlet_fields):
    factory.update_outlet(**outlet_fields)

    assert "Not taking orders right now." in browser.open_page().text


def test_category_page_lists_only_its_items(factory, browser):
    category = factory.insert_row(Category, names={"en": "Bakery"})
    factory.create_item(names={"en": "Sourdough"}, category_id=category.id)
    factory.create_item(names={"en": "Avocados"})

    page = browser.open_page(f"/categories/{category.id}").text

    assert "Sourdough" in page
    assert "Avocados" not in page


def test_search_lists_only_matching_items(factory, browser):
    factory.create_item(names={"en": "Sourdough"})
    factory.create_item(names={"en": "Avocados"})

    page = browser.open_page("/search?q=dough").text

    assert "Sourdough" in page
    assert "Avocados" not in page


def test_next_page_continues_the_list(factory, browser):
    items = [factory.create_item() for _ in range(PAGE_SIZE + 1)]
    [next_link] = find_elements(browser.open_page("/items"), "a", rel="next")

    forms = find_elements(browser.client.get(next_link["href"]), "form", method="post")

    assert [form["action"] for form in forms] == [f"/s/corner-shop/items/{items[-1].id}"]


def test_item_page_shows_the_stock_of_the_outlet_last_viewed(factory, browser):
    item = factory.create_item()
    browser.open_page(f"/outlets/{factory.create_outlet().id}")

    assert "Sold out" in browser.open_page(f"/items/{item.id}").text


@pytest.mark.parametrize("page_path", ["/nothing", "/items/7", "/items/{}", "/categories/{}", "/outlets/{}"])
def test_unknown_page_gets_the_stores_404_page(browser, page_path):
    response = browser.open_page(page_path.format(uuid4()))

    assert response.status_code == 404
    assert "<title>Page not found · Corner Shop</title>" in response.text


def test_hidden_item_is_not_found(factory, browser):
    assert browser.open_page(f"/items/{factory.create_item(active=False).id}").status_code == 404


def test_unknown_store_gets_a_404_page(browser):
    response = browser.client.get("/s/no-such-store")

    assert response.status_code == 404
    assert "<h1>Store not found</h1>" in response.text


def test_trailing_slash_leads_to_the_page(browser):
    assert browser.open_page("/").url.path == "/s/corner-shop"


@pytest.mark.parametrize(("header", "expected_lang"), [("fr-FR,de-AT;q=0.8", "de"), ("fr", "en"), ("*;;xx-YY", "en")])
def test_language_starts_from_the_browsers(factory, browser, header, expected_lang):
    factory.update_store(langs=["en", "de"])

    response = browser.open_page(headers={"Accept-Language": header})

    assert find_elements(response, "html")[0]["lang"] == expected_lang


def test_chosen_language_is_remembered_with_its_direction(factory, browser):
    factory.update_store(langs=["en", "ar"])

    browser.open_page("?lang=ar")

    assert find_elements(browser.open_page("/cart"), "html", lang="ar", dir="rtl")


def test_item_without_a_translation_shows_its_default_name(factory, browser):
    factory.update_store(langs=["en", "hi"])
    factory.create_item(names={"en": "Avocados"})

    assert "Avocados" in browser.open_page("?lang=hi").text


def test_order_page_renders_in_every_language(factory, customer, customer_browser):
    factory.update_store(langs=list(LANGUAGES))
    slot_start = list_slots(factory)[-1]["start"]
    order = factory.create_order(customer=customer, slotStart=slot_start)

    responses = [customer_browser.open_page(f"/orders/{order.id}?lang={lang}") for lang in LANGUAGES]

    assert [find_elements(response.raise_for_status(), "html")[0]["lang"] for response in responses] == list(LANGUAGES)


def test_landing_page_links_to_the_customers_open_order(factory, customer, customer_browser):
    order = factory.create_order(customer=customer)

    assert f'/orders/{order.id}">Track' in customer_browser.open_page().text


def test_landing_page_offers_to_repeat_the_last_delivered_order(factory, customer, customer_browser):
    order = factory.create_order(customer=customer, status="delivered")

    assert f"/orders/{order.id}/reorder" in customer_browser.open_page().text


def test_landing_page_opens_with_a_revoked_session(factory, customer, customer_browser):
    factory.build_client(customer.token).post("/auth/sign-out")

    assert customer_browser.open_page(follow_redirects=False).status_code == 200
