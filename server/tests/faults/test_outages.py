"""What a client observes during each outage, and what holds across processes."""

import signal

import pytest
from sqlalchemy import text

from awning.migrations.runner import migrate_database
from tests.faults.clients import OrderListClient, send_request
from tests.faults.cluster import SIGN_IN_CODES_PER_EMAIL
from tests.support.concurrency import run_concurrently
from tests.support.processes import wait_until


@pytest.fixture
def place_order(cluster, http_client, factory, customer):
    """Return a function that places an order on the first server and returns its id."""
    body = customer.build_checkout_body(factory.create_item())
    return lambda: send_request(http_client, cluster.servers[0], customer, "POST", "/orders", body).json()["id"]


@pytest.fixture
def list_orders(cluster, http_client, factory):
    return lambda: send_request(http_client, cluster.servers[0], factory.admin, "GET", "/orders")


@pytest.fixture
def live_client(cluster, http_client, factory):
    """An admin who is connected to the second server."""
    with OrderListClient(http_client, cluster.servers[1], factory.admin) as client:
        yield client


@pytest.fixture
def unresponsive_redis(cluster, live_client):
    cluster.redis.process.send_signal(signal.SIGSTOP)
    yield
    cluster.redis.process.send_signal(signal.SIGCONT)


def test_event_reaches_a_socket_on_the_other_server(place_order, live_client):
    order_id = place_order()

    assert wait_until(lambda: live_client.event_count) == 1
    assert order_id in live_client.revisions


def test_rate_limit_is_shared_by_the_servers(cluster, http_client):
    servers = [cluster.servers[0]] * SIGN_IN_CODES_PER_EMAIL + [cluster.servers[1]]
    body = {"email": "limited@example.com"}

    status_codes = [http_client.post(f"{server.url}/api/v1/auth/code", json=body).status_code for server in servers]

    assert status_codes == [204] * SIGN_IN_CODES_PER_EMAIL + [429]


def test_client_catches_up_after_a_server_dies_between_commit_and_publication(cluster, factory, live_client):
    with cluster.crash_process(cluster.servers[0]):
        # The factory's events reach neither server.
        order = factory.create_order()

    assert wait_until(lambda: str(order.id) in live_client.revisions)


@pytest.mark.usefixtures("unresponsive_redis")
def test_order_reaches_the_other_server_while_redis_is_unresponsive(place_order, live_client):
    order_id = place_order()

    assert wait_until(lambda: order_id in live_client.revisions)


def test_mysql_outage_gives_503_and_ends_without_a_restart(cluster, http_client, list_orders):
    server_url = cluster.servers[0].url

    with cluster.crash_process(cluster.mysql):
        responses = [list_orders(), http_client.get(f"{server_url}/ready"), http_client.get(f"{server_url}/health")]

    assert [response.status_code for response in responses] == [503, 503, 200]
    assert responses[0].json()["code"] == "database_unavailable"
    assert list_orders().status_code == 200


def test_replacing_the_scoped_schema_under_traffic_gives_only_success_or_503(cluster, list_orders):
    with cluster.database.owner_engine.begin() as connection:
        connection.execute(text("DROP VIEW awning_scoped.scoping_version"))
    tasks = [lambda: {list_orders().status_code for _ in range(300)}, lambda: migrate_database(cluster.settings)]

    status_codes, _ = run_concurrently(lambda run_task: run_task(), tasks)

    assert status_codes <= {200, 503}
    assert list_orders().status_code == 200
