import pytest

from tests.support.concurrency import run_concurrently


@pytest.fixture
def order(factory, customer):
    return factory.create_order(customer=customer, status="delivered")


def rate_order(customer, order, star_count=5, comment=""):
    return customer.client.post(f"/orders/{order.id}/rating", json={"starCount": star_count, "comment": comment})


def create_rating(factory, star_count):
    customer = factory.create_customer()
    return rate_order(customer, factory.create_order(customer=customer, status="delivered"), star_count).json()


def test_unrated_order_has_no_rating(customer, order):
    assert customer.client.get(f"/orders/{order.id}/rating").json() is None


def test_customer_reads_their_rating(customer, order):
    rate_order(customer, order, 4, "Lovely")

    rating = customer.client.get(f"/orders/{order.id}/rating").json()

    assert (rating["starCount"], rating["comment"]) == (4, "Lovely")


def test_order_is_rated_once(customer, order):
    responses = run_concurrently(lambda star_count: rate_order(customer, order, star_count), [1, 3, 5])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_undelivered_order_cannot_be_rated(factory, customer):
    order = factory.create_order(customer=customer, status="out_for_delivery")

    assert rate_order(customer, order).json()["code"] == "order_not_delivered"


@pytest.mark.parametrize(("star_count", "comment_length"), [(0, 0), (6, 0), (4.5, 0), (5, 501)])
def test_rating_outside_the_limits_is_refused(customer, order, star_count, comment_length):
    assert rate_order(customer, order, star_count, "a" * comment_length).status_code == 422


def test_staff_filter_ratings_by_customer(factory, admin_client):
    rating = create_rating(factory, 4)
    create_rating(factory, 5)

    assert admin_client.get("/ratings", params={"customerId": rating["customerId"]}).json()["items"] == [rating]


def test_summary_has_the_count_and_average(factory, admin_client):
    create_rating(factory, 4)
    create_rating(factory, 5)

    assert admin_client.get("/ratings/summary").json() == {"ratingCount": 2, "averageStarCount": 4.5}


def test_summary_omits_other_outlets_for_a_manager(factory):
    create_rating(factory, 5)

    manager = factory.create_manager(factory.create_outlet())

    assert manager.client.get("/ratings/summary").json() == {"ratingCount": 0, "averageStarCount": None}
