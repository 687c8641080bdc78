import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factory import STORE_FIELDS


@pytest.fixture
def user_client(factory):
    return factory.build_client(factory.create_user()[1])


def test_new_store_makes_its_creator_admin(user_client):
    store = user_client.post("/stores", json=STORE_FIELDS).json()

    [membership] = user_client.get("/account").json()["memberships"]

    assert (membership["store"]["id"], membership["role"]) == (store["id"], "admin")


def test_first_outlet_takes_its_defaults_from_the_nearest_place(admin_client):
    [outlet] = admin_client.get("/outlets").json()["items"]

    assert (outlet["name"], outlet["region"], outlet["timeZone"]) == ("Islington", "Greater London", "Europe/London")


def test_stores_with_the_same_name_get_different_slugs(factory, user_client):
    store = user_client.post("/stores", json=STORE_FIELDS).json()

    assert store["slug"].startswith(f"{factory.store.slug}-")


def create_store_with_key(client):
    return client.post("/stores", json=STORE_FIELDS, headers={"Idempotency-Key": "draft-1"}).json()["id"]


def test_repeated_idempotency_key_creates_one_store(user_client):
    assert len(set(run_concurrently(create_store_with_key, [user_client] * 3))) == 1


def test_idempotency_key_of_another_user_creates_another_store(factory, user_client):
    assert create_store_with_key(user_client) != create_store_with_key(factory.build_client(factory.create_user()[1]))


def test_business_type_must_match_the_kind(user_client):
    response = user_client.post("/stores", json=STORE_FIELDS | {"kind": "service"})

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize(("currency", "expected_exponent"), [("JPY", 0), ("GBP", 2), ("KWD", 3)])
def test_store_reports_its_currency_exponent(user_client, currency, expected_exponent):
    store = user_client.post("/stores", json=STORE_FIELDS | {"currency": currency}).json()

    assert store["currencyExponent"] == expected_exponent


def test_currency_is_fixed_once_the_store_has_an_item(factory, admin_client):
    factory.create_item()

    assert admin_client.patch("", json={"currency": "EUR"}).json()["code"] == "currency_locked"


def test_enabled_languages_always_include_the_default(admin_client):
    assert admin_client.patch("", json={"langs": ["hi"]}).json()["langs"] == ["en", "hi"]


def test_required_field_cannot_be_set_to_null(admin_client):
    assert admin_client.patch("", json={"name": None}).json()["params"] == {"fields": ["name"]}


def test_store_search_matches_part_of_the_name(create_factory, client):
    create_factory(name="Fern & Fig")
    create_factory(name="Corner Shop")

    stores = client.get("/storefronts", params={"q": "fig"}).json()["items"]

    assert [store["name"] for store in stores] == ["Fern & Fig"]
