import pytest

from awning.core.clock import get_current_time
from awning.features.orders.checkout_schemas import QuoteRequest
from awning.features.scheduling.errors import OutletPausedError
from awning.models.customers import Customer
from awning.workflows.checkout import save_draft
from awning.workflows.quote import build_draft
from tests.support.concurrency import run_concurrently
from tests.support.places import OUTLET_POSITION

OUTLET_BODY = {"name": "Highbury", "address": "3 Highbury Park", "region": "North", **OUTLET_POSITION}


@pytest.fixture
def outlet_path(factory):
    return f"/outlets/{factory.outlet.id}"


def test_new_outlet_takes_the_time_zone_of_the_nearest_place(admin_client):
    outlet = admin_client.post("/outlets", json=OUTLET_BODY | {"lat": -34.85, "lon": 138.7}).json()

    assert outlet["timeZone"] == "Australia/Adelaide"


def test_new_outlet_takes_orders_with_no_further_setup(factory, admin_client, customer):
    outlet = admin_client.post("/outlets", json=OUTLET_BODY).json()

    assert customer.place_order(factory.create_item(), outletId=outlet["id"]).status_code == 201


def test_smaller_radius_excludes_an_address(factory, admin_client, outlet_path):
    admin_client.patch(outlet_path, json={"deliveryRadiusKm": 2})

    response = factory.create_customer(distance_km=3).place_order(factory.create_item())

    assert response.json()["code"] == "outside_delivery_area"


def test_update_keeps_the_omitted_fields(factory, admin_client, outlet_path):
    factory.update_outlet(slot_capacity=4)

    assert admin_client.patch(outlet_path, json={"name": "Angel"}).json()["slotCapacity"] == 4


def test_null_clears_an_optional_field(factory, admin_client, outlet_path):
    factory.update_outlet(slot_capacity=4)

    assert admin_client.patch(outlet_path, json={"slotCapacity": None}).json()["slotCapacity"] is None


def test_closed_dates_are_sorted_and_unique(admin_client, outlet_path):
    outlet = admin_client.patch(outlet_path, json={"closedDates": ["2030-12-26", "2030-12-25", "2030-12-26"]}).json()

    assert outlet["closedDates"] == ["2030-12-25", "2030-12-26"]


@pytest.mark.parametrize(
    "body",
    [
        {"name": None},
        {"deliveryRadiusKm": 0},
        {"slotLengthMin": 0},
        {"commissionRateBps": 10_001},
        {"timeZone": "London"},
        {"closedDates": ["2030-02-30"]},
        {"hours": [{"weekday": 0, "opensAt": "24:00", "closesAt": "10:00"}]},
    ],
)
def test_invalid_update_is_refused(admin_client, outlet_path, body):
    assert admin_client.patch(outlet_path, json=body).status_code == 422


def test_open_orders_block_deactivation(factory, admin_client, outlet_path):
    factory.create_order(status="ready")

    error = admin_client.patch(outlet_path, json={"active": False}).json()

    assert (error["code"], error["params"]) == ("outlet_has_open_orders", {"openOrderCount": 1})


def test_checkout_in_progress_is_refused_once_its_outlet_is_deactivated(factory, admin_client, customer, outlet_path):
    body = QuoteRequest(**customer.build_checkout_body(factory.create_item()))

    with factory.begin_transaction() as session:
        draft = build_draft(session, factory.store, session.get(Customer, customer.id), body, get_current_time())
        admin_client.patch(outlet_path, json={"active": False}).raise_for_status()

        with pytest.raises(OutletPausedError):
            save_draft(session, draft)


def test_deactivated_vendors_items_leave_the_storefront(factory):
    vendor = factory.create_outlet(active=False)
    factory.create_item(outlet_id=vendor.id)

    assert factory.visitor_client.get("/items", params={"outletId": vendor.id}).json()["items"] == []


def test_deactivated_outlet_leaves_the_storefront(factory, admin_client, outlet_path):
    factory.create_order(status="delivered")

    admin_client.patch(outlet_path, json={"active": False})

    assert factory.visitor_client.get("").json()["outlets"] == []


def test_manager_pauses_their_outlet(factory, customer, outlet_path):
    factory.create_manager().client.put(f"{outlet_path}/pause", json={"paused": True})

    assert customer.place_order(factory.create_item()).json()["code"] == "outlet_paused"


def test_time_zones_name_their_country_and_offset(client):
    expected_zone = {"name": "Asia/Kolkata", "countryName": "India", "offset": "GMT+05:30"}

    assert expected_zone in client.get("/time-zones").json()["items"]


def test_simultaneous_retries_create_one_outlet(admin_client):
    body = {"address": "3 Highbury Park", **OUTLET_POSITION}

    responses = run_concurrently(lambda body: admin_client.post("/outlets", json=body), [body] * 4)

    assert len({response.json()["id"] for response in responses}) == 1


def test_vendors_can_share_an_address(admin_client):
    responses = [admin_client.post("/outlets", json=OUTLET_BODY | {"name": name}) for name in ("Tacos", "Noodles")]

    assert [response.json()["name"] for response in responses] == ["Tacos", "Noodles"]
