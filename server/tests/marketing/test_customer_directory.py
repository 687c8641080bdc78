def list_customer_names(client, **params):
    return [customer["name"] for customer in client.get("/customers", params=params).json()["items"]]


def test_customer_is_listed_with_their_sales(factory, admin_client):
    factory.create_order(factory.create_item(price_minor=1000), status="accepted")

    [listed_customer] = admin_client.get("/customers").json()["items"]

    assert (listed_customer["orderCount"], listed_customer["spendMinor"]) == (1, 1000)


def test_manager_lists_only_customers_of_own_outlet(factory):
    other_outlet = factory.create_outlet()
    factory.create_order(customer=factory.create_customer(name="Maya Lin"), outlet=factory.outlet)
    factory.create_order(customer=factory.create_customer(name="Tom Reed"), outlet=other_outlet)

    assert list_customer_names(factory.create_manager().client) == ["Maya Lin"]


def test_manager_sees_only_spend_at_own_outlet(factory, customer):
    other_outlet = factory.create_outlet()
    item = factory.create_item(price_minor=1000)
    factory.create_order(item, customer=customer, outlet=factory.outlet, status="accepted")
    factory.create_order(item, customer=customer, outlet=other_outlet, status="accepted")

    assert factory.create_manager().client.get(f"/customers/{customer.id}").json()["spendMinor"] == 1000


def test_saving_a_note_replaces_the_previous_one(admin_client, customer):
    admin_client.put(f"/customers/{customer.id}/note", json={"text": "Ring twice"})

    admin_client.put(f"/customers/{customer.id}/note", json={"text": "Knock"})

    assert admin_client.get(f"/customers/{customer.id}").json()["note"] == "Knock"


def test_note_is_hidden_from_a_manager(factory, admin_client, customer):
    factory.create_order(customer=customer)
    admin_client.put(f"/customers/{customer.id}/note", json={"text": "Ring twice"})

    assert factory.create_manager().client.get(f"/customers/{customer.id}").json()["note"] == ""
