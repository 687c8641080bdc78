import pytest

from tests.support.catalog import list_item_names


def test_hidden_item_is_not_listed(factory):
    factory.create_item(active=False)

    assert list_item_names(factory.visitor_client) == []


@pytest.mark.parametrize(
    ("item_fields", "expected_sold_out"),
    [
        ({"stock_qty": 1}, False),
        ({"stock_qty": 0}, True),
        ({"stock_qty": None}, True),
        ({"stock_qty": None, "track_stock": False}, False),
    ],
)
def test_sold_out_follows_tracked_stock(factory, item_fields, expected_sold_out):
    item = factory.create_item(**item_fields)

    assert factory.visitor_client.get(f"/items/{item.id}").json()["soldOut"] is expected_sold_out


def test_reserved_last_unit_is_not_sold_out(factory):
    item = factory.create_item(stock_qty=1)
    factory.create_order(item)

    assert factory.visitor_client.get(f"/items/{item.id}").json()["soldOut"] is False


def test_missing_translation_falls_back_to_the_default_language(factory):
    factory.create_item(names={"en": "Mango", "hi": "आम"})
    factory.create_item(names={"en": "Bread", "hi": " "})

    assert list_item_names(factory.visitor_client, lang="hi") == ["आम", "Bread"]


def test_search_ignores_case_accents_and_word_order(factory):
    factory.create_item(names={"en": "Crème fraîche"})
    factory.create_item(names={"en": "Bread"})

    assert list_item_names(factory.visitor_client, q="FRAICHE creme") == ["Crème fraîche"]


def test_search_matches_inside_a_name_without_spaces(factory):
    factory.create_item(names={"en": "Green tea", "ja": "静岡県産緑茶葉"})
    factory.create_item(names={"en": "Black tea", "ja": "紅茶"})

    assert list_item_names(factory.visitor_client, q="緑茶") == ["Green tea"]


def test_search_matches_the_last_of_many_long_names(factory):
    long_names = dict.fromkeys(["de", "es", "fr", "it", "nl"], "a" * 120)
    factory.create_item(names=long_names | {"en": "Mango"})
    factory.create_item(names=long_names | {"en": "Bread"})

    assert list_item_names(factory.visitor_client, q="mango") == ["Mango"]


def test_search_continues_on_the_next_page(factory):
    first_item = factory.create_item(names={"en": "Green tea"})
    factory.create_item(names={"en": "Bread"})
    factory.create_item(names={"en": "Black tea"})

    assert list_item_names(factory.visitor_client, q="tea", limit=1, cursor=first_item.id) == ["Black tea"]


def test_cursor_continues_after_the_previous_page(factory):
    factory.create_item(names={"en": "First"})
    factory.create_item(names={"en": "Second"})
    cursor = factory.visitor_client.get("/items", params={"limit": 1}).json()["nextCursor"]

    assert list_item_names(factory.visitor_client, cursor=cursor) == ["Second"]


def test_unknown_slug_is_not_found(client):
    assert client.get("/storefronts/unknown").status_code == 404
