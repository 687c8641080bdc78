import pytest

from tests.support.website import Browser


@pytest.fixture
def browser(factory):
    return Browser(factory)


@pytest.fixture
def customer_browser(factory, customer):
    return Browser(factory, customer.token)
