from xml.etree import ElementTree

from tests.support.website import find_elements, read_structured_data

STORE_URL = "http://testserver/s/corner-shop"


def list_sitemap_urls(response):
    return [element.text for element in ElementTree.fromstring(response.content).findall(".//{*}loc")]


def test_landing_page_has_the_merchants_title_and_description(factory, browser):
    factory.update_store(seo_title="Groceries in Islington", seo_desc="At your door in 30 minutes")

    response = browser.open_page()

    assert "<title>Groceries in Islington</title>" in response.text
    assert find_elements(response, "meta", name="description", content="At your door in 30 minutes")
    assert find_elements(response, "meta", property="og:title", content="Groceries in Islington")


def test_canonical_link_keeps_the_language_and_drops_other_parameters(factory, browser):
    factory.update_store(langs=["en", "de"])

    [link] = find_elements(browser.open_page("/items?lang=de&utm_source=mail"), "link", rel="canonical")

    assert link["href"] == f"{STORE_URL}/items?lang=de"


def test_page_links_to_each_of_its_languages(factory, browser):
    factory.update_store(langs=["en", "de"])

    links = find_elements(browser.open_page("?lang=de"), "link", rel="alternate")

    expected_urls = {"en": STORE_URL, "de": f"{STORE_URL}?lang=de", "x-default": STORE_URL}
    assert {link["hreflang"]: link["href"] for link in links} == expected_urls


def test_landing_page_describes_a_local_business(factory, browser):
    factory.update_outlet(hours=[{"weekday": 5, "opens_at": "09:00", "closes_at": "17:00"}])

    business = read_structured_data(browser.open_page())

    assert (business["@type"], business["address"]["streetAddress"]) == ("LocalBusiness", "1 Upper Street")
    assert [period["dayOfWeek"] for period in business["openingHoursSpecification"]] == ["Saturday"]


def test_item_page_describes_its_price_and_availability(factory, browser):
    item = factory.create_item(price_minor=250, stock_qty=0)

    offer = read_structured_data(browser.open_page(f"/items/{item.id}"))["offers"]

    assert (offer["price"], offer["priceCurrency"]) == ("2.50", "GBP")
    assert offer["availability"] == "https://schema.org/OutOfStock"


def test_cart_is_not_indexed(browser):
    assert find_elements(browser.open_page("/cart"), "meta", name="robots", content="noindex")


def test_sitemap_lists_only_public_pages(factory, browser):
    item = factory.create_item()
    factory.create_item(active=False)

    urls = list_sitemap_urls(browser.open_page("/sitemap.xml"))

    assert urls == [STORE_URL + path for path in ("", "/items", f"/outlets/{factory.outlet.id}", f"/items/{item.id}")]


def test_robots_file_leads_to_each_stores_sitemap(browser):
    index_url = browser.client.get("/robots.txt").text.partition("Sitemap: ")[2]

    assert list_sitemap_urls(browser.client.get(index_url)) == [f"{STORE_URL}/sitemap.xml"]
