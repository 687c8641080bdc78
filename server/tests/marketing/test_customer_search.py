import pytest

from awning.features.customers import search_index
from tests.support.marketing import list_customer_names
from tests.support.places import build_position


@pytest.fixture(params=[0, 500], ids=["scan", "index"])
def search_strategy(request, monkeypatch):
    monkeypatch.setattr(search_index, "MAX_CANDIDATE_COUNT", request.param)


@pytest.mark.usefixtures("search_strategy")
@pytest.mark.parametrize(
    "search_text",
    ["zoe", "eed", "reed zoë", "ZR@", "zr@fern-and-fig.example", "07700900456", "+44 7700-900456", "٩٠٠٤٥٦"],
)
def test_search_matches_name_email_or_phone(factory, admin_client, search_text):
    factory.create_customer(name="Zoë Reed", email="zr@fern-and-fig.example", phone="+44 7700 900456")
    factory.create_customer(name="Maya Lin")

    assert list_customer_names(admin_client, q=search_text) == ["Zoë Reed"]


@pytest.mark.usefixtures("search_strategy")
@pytest.mark.parametrize(("name", "search_text"), [("王小明", "小明"), ("Zoë🥑", "zoe"), ("Unit 24-7", "24-7")])
def test_search_matches_part_of_a_name(factory, admin_client, name, search_text):
    factory.create_customer(name=name)

    assert list_customer_names(admin_client, q=search_text) == [name]


@pytest.mark.parametrize("search_text", ["%", "_", "maya okafor", "maya@example.org"])
def test_search_needs_all_of_its_text(factory, admin_client, search_text):
    factory.create_customer(name="Maya Lin", email="maya@example.com")

    assert list_customer_names(admin_client, q=search_text) == []


def test_customer_is_found_by_a_changed_name(admin_client, customer):
    customer.client.put("/profile", json={"name": "Amara Okafor"}).raise_for_status()

    assert list_customer_names(admin_client, q="okafor") == ["Amara Okafor"]


def test_customer_is_found_by_a_changed_account_name(factory, admin_client, customer):
    factory.build_client(customer.token).patch("/account", json={"name": "Amara Okafor"}).raise_for_status()

    assert list_customer_names(admin_client, q="okafor") == ["Amara Okafor"]


def test_customer_is_found_by_the_phone_of_their_first_address(factory, admin_client):
    customer = factory.create_customer(name="Maya Lin", phone="")
    body = {"label": "Work", "line": "5 Pine Street", "phone": "07700 900456", **build_position(1)}

    customer.client.post("/addresses", json=body).raise_for_status()

    assert list_customer_names(admin_client, q="900456") == ["Maya Lin"]


def test_new_customer_is_found_by_email(factory, admin_client):
    user, token = factory.create_user()
    client = factory.build_client(token, f"/storefronts/{factory.store.slug}")

    client.post("/addresses", json={"label": "Home", "line": "5 Pine Street", **build_position(1)}).raise_for_status()

    assert len(list_customer_names(admin_client, q=user.email)) == 1


def test_manager_does_not_find_another_outlets_customer(factory):
    factory.create_order(customer=factory.create_customer(name="Omar Haddad"), outlet=factory.outlet)

    assert list_customer_names(factory.create_manager(factory.create_outlet()).client, q="haddad") == []


def create_outlet_customer(factory, name):
    customer = factory.create_customer(name=name)
    factory.create_order(customer=customer, outlet=factory.outlet, status="delivered")
    return customer


def test_managers_page_is_full_despite_a_deleted_account(factory):
    create_outlet_customer(factory, "Ana")
    deleted_customer = create_outlet_customer(factory, "Ben")
    factory.build_client(deleted_customer.token).delete("/account").raise_for_status()

    assert list_customer_names(factory.create_manager(factory.outlet).client, limit=1) == ["Ana"]


def test_managers_list_has_a_customer_once_despite_several_orders(factory):
    customer = create_outlet_customer(factory, "Ana")
    factory.create_order(customer=customer, outlet=factory.outlet)

    assert list_customer_names(factory.create_manager(factory.outlet).client) == ["Ana"]


def test_managers_cursor_selects_the_next_page(factory):
    create_outlet_customer(factory, "Ana")
    create_outlet_customer(factory, "Ben")
    client = factory.create_manager(factory.outlet).client
    cursor = client.get("/customers", params={"limit": 1}).json()["nextCursor"]

    assert list_customer_names(client, cursor=cursor) == ["Ana"]
