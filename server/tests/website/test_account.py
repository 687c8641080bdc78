import json
import re

from tests.support.places import build_position
from tests.support.website import Browser

EMAIL = "maya@example.com"


def build_address_fields(distance_km=1, **fields):
    place = {"label": "Highbury, London", "approximate": True, "saved": False, **build_position(distance_km)}
    return {
        "intent": "save",
        "place": json.dumps(place),
        "line": "4 Elm Row",
        "label": "Work",
        "phone": "07700 900123",
    } | fields


def test_sign_in_returns_to_the_requested_page(services, browser):
    sign_in_url = browser.open_page("/orders").url
    browser.client.post(sign_in_url, data={"email": EMAIL})
    code = re.search(r"\d{6}", services.mailer.list_emails(EMAIL)[0].subject)[0]

    response = browser.client.post(sign_in_url, data={"intent": "verify", "email": EMAIL, "code": code})

    assert "No orders yet" in response.text


def test_wrong_code_is_explained(browser):
    response = browser.submit_form("/sign-in", intent="verify", email=EMAIL, code="000000")

    assert "That code is wrong or has expired." in response.text


def test_invalid_email_is_explained(browser):
    assert "Enter a valid email address." in browser.submit_form("/sign-in", email="maya@").text


def test_sign_out_revokes_the_session(customer, customer_browser):
    customer_browser.submit_form("/sign-out")

    assert customer.client.get("/profile").status_code == 401


def test_revoked_session_leads_to_sign_in(factory, customer, customer_browser):
    factory.build_client(customer.token).post("/auth/sign-out")

    assert customer_browser.open_page("/account").url.path == "/s/corner-shop/sign-in"


def test_address_line_gains_its_locality(customer_browser):
    assert "4 Elm Row, Highbury" in customer_browser.submit_form("/addresses/new", **build_address_fields()).text


def test_address_outside_the_area_is_refused_and_kept_in_the_form(customer_browser):
    page = customer_browser.submit_form("/addresses/new", **build_address_fields(distance_km=8)).text

    assert "Outside delivery area" in page
    assert 'value="4 Elm Row"' in page


def test_address_needs_a_place(customer_browser):
    assert "Choose a location." in customer_browser.submit_form("/addresses/new", **build_address_fields(place="")).text


def test_edit_changes_the_saved_address(factory, customer, customer_browser):
    customer_browser.submit_form(f"/addresses/{customer.address.id}", **build_address_fields(label="Studio"))

    assert factory.reload_row(customer.address).label == "Studio"


def test_delete_removes_the_address(factory, customer, customer_browser):
    customer_browser.submit_form(f"/addresses/{customer.address.id}/delete")

    assert factory.reload_row(customer.address) is None


def test_profile_form_saves_the_name_and_ends_the_opt_in(factory):
    customer = factory.create_customer(marketing_opt_in=True)

    Browser(factory, customer.token).submit_form("/account/profile", name="Maya Ray")

    profile = customer.client.get("/profile").json()
    assert (profile["name"], profile["marketingOptIn"]) == ("Maya Ray", False)


def test_invalid_profile_phone_is_explained(customer_browser):
    response = customer_browser.submit_form("/account/profile", name="Maya", phone="none")

    assert "Enter a valid phone number." in response.text


def test_deleting_the_account_ends_its_sessions(customer, customer_browser):
    response = customer_browser.submit_form("/account/delete")

    assert "Your account was deleted." in response.text
    assert customer.client.get("/profile").status_code == 401


def test_open_order_blocks_account_deletion(factory, customer, customer_browser):
    factory.create_order(customer=customer)

    assert "Wait until your orders or bookings with Corner Shop" in customer_browser.submit_form("/account/delete").text


def test_only_admin_is_sent_to_the_app_to_delete_the_account(factory):
    response = Browser(factory, factory.admin.token).open_page("/account/delete")

    assert "Use the app to delete your account." in response.text
