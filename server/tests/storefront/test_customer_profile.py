import pytest

from tests.support.concurrency import run_before_first_write

ADDRESS_BODY = {"label": "Work", "line": "5 Pine Street", "lat": 51.54, "lon": -0.1}


def test_reading_the_profile_creates_no_customer(factory):
    _, token = factory.create_user()

    profile = factory.build_client(token).get(f"/storefronts/{factory.store.slug}/profile").json()

    assert profile["id"] is None


def test_name_given_at_checkout_names_an_unnamed_account(factory):
    _, token = factory.create_user()
    client = factory.build_client(token)

    client.put(f"/storefronts/{factory.store.slug}/profile", json={"name": "Maya Lin"})

    assert client.get("/account").json()["user"]["name"] == "Maya Lin"


@pytest.mark.parametrize(("profile_phone", "expected_phone"), [("", "07700 900456"), ("07700 900123", "07700 900123")])
def test_address_phone_fills_only_an_empty_profile_phone(factory, profile_phone, expected_phone):
    customer = factory.create_customer(phone=profile_phone)

    customer.client.post("/addresses", json=ADDRESS_BODY | {"phone": "07700 900456"})

    assert customer.client.get("/profile").json()["phone"] == expected_phone


def test_saving_the_language_keeps_the_name(customer):
    profile = customer.client.put("/profile", json={"lang": "hi"}).json()

    assert (profile["lang"], profile["name"]) == ("hi", "Maya Lin")


@pytest.mark.parametrize(("changes", "expected_count"), [({}, 2), ({"instructions": "Side door"}, 3)])
def test_only_an_identical_address_is_saved_once(customer, changes, expected_count):
    customer.client.post("/addresses", json=ADDRESS_BODY)

    customer.client.post("/addresses", json=ADDRESS_BODY | changes).raise_for_status()

    assert len(customer.client.get("/addresses").json()["items"]) == expected_count


def test_customer_edits_their_address(customer):
    customer.client.put(f"/addresses/{customer.address.id}", json=ADDRESS_BODY)

    assert [address["line"] for address in customer.client.get("/addresses").json()["items"]] == ["5 Pine Street"]


def test_deleting_an_address_leaves_its_order_unchanged(factory, customer):
    order = factory.create_order(customer=customer)

    response = customer.client.delete(f"/addresses/{customer.address.id}")

    assert response.status_code == 204
    assert factory.get_order(order).address_line == customer.address.line


def test_new_customer_is_not_opted_in_to_marketing(factory):
    _, token = factory.create_user()

    response = factory.build_client(token).put(f"/storefronts/{factory.store.slug}/profile", json={"name": "Sam"})

    assert response.json()["marketingOptIn"] is False


def test_edit_of_an_address_that_is_being_deleted_asks_for_a_retry(customer):
    path = f"/addresses/{customer.address.id}"

    with run_before_first_write(lambda: customer.client.delete(path)):
        response = customer.client.put(path, json=ADDRESS_BODY)

    assert response.status_code == 503
