import pytest

from awning.features.marketing.unsubscribe_links import build_unsubscribe_url


@pytest.fixture
def customer(factory):
    return factory.create_customer(marketing_opt_in=True)


def is_opted_in(customer):
    return customer.client.get("/profile").json()["marketingOptIn"]


def test_get_only_asks_for_confirmation(client, settings, customer):
    response = client.get(build_unsubscribe_url(settings, customer.id))

    assert '<form method="post"' in response.text
    assert is_opted_in(customer)


def test_page_uses_the_customers_language(client, settings, factory):
    customer = factory.create_customer(lang="ar")

    response = client.post(build_unsubscribe_url(settings, customer.id))

    assert '<html lang="ar" dir="rtl">' in response.text


def test_page_uses_the_stores_variant(client, settings, salon):
    response = client.get(build_unsubscribe_url(settings, salon.create_customer().id))

    assert "emails about your bookings" in response.text


def test_another_customers_signature_is_refused(client, settings, factory, customer):
    other_id = factory.create_customer().id

    response = client.post(build_unsubscribe_url(settings, other_id).replace(str(other_id), str(customer.id)))

    assert response.status_code == 404
    assert is_opted_in(customer)


def test_non_ascii_signature_is_refused(client, customer):
    assert client.post(f"http://testserver/unsubscribe/{customer.id}/é").status_code == 404
