import gc
from datetime import UTC, datetime, time
from unittest.mock import patch

import pytest
import time_machine
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient
from sqlalchemy import insert

from awning.main import create_app
from awning.migrations.runner import drop_database, migrate_database
from awning.models.places import Place
from dev.services import create_dev_services
from dev.settings import build_local_settings, get_database_url
from tests.support.database import delete_all_rows
from tests.support.factory import Factory
from tests.support.places import PLACE_ROWS
from tests.support.smtp import run_smtp_server

# Keeps four test workers within MySQL's default limit of 151 connections.
POOL_SIZE = 12
# A run that starts at this time reaches no midnight, no new hourly rate limit window and no new first slot.
START_TIME_OF_DAY = time(12, 11, tzinfo=UTC)


@pytest.fixture(scope="session", autouse=True)
def set_time_of_day():
    """Keep today's date, because MySQL checks a token's expiry by the real clock."""
    with time_machine.travel(datetime.combine(datetime.now(UTC), START_TIME_OF_DAY)):
        yield


@pytest.fixture(scope="session", autouse=True)
def share_event_loop():
    """Without a portal a client starts an event loop per request, and entering a client would start the jobs."""
    with start_blocking_portal() as portal, patch.object(TestClient, "portal", portal):
        yield


@pytest.fixture(scope="session")
def settings(worker_id, tmp_path_factory):
    settings = build_local_settings(
        get_database_url(f"_test_{worker_id}"), "http://testserver", tmp_path_factory.mktemp("uploads")
    ).model_copy(update={"database_pool_size": POOL_SIZE})
    drop_database(settings)
    migrate_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture(scope="session")
def shared_app(settings):
    app = create_app(create_dev_services(settings))
    with app.state.services.database.begin_system_transaction() as session:
        session.execute(insert(Place), PLACE_ROWS)
    # Excludes the modules and the collected tests from garbage collection, which would scan them repeatedly.
    gc.freeze()
    return app


@pytest.fixture(scope="session")
def database(shared_app):
    database = shared_app.state.services.database
    yield database
    database.close()


@pytest.fixture
def services(settings, database):
    """New stand-ins on an empty database. A test module overrides this fixture to hand in its own."""
    yield create_dev_services(settings, database)
    delete_all_rows(database)


@pytest.fixture
def smtp_server(tmp_path):
    with run_smtp_server(tmp_path) as server:
        yield server


@pytest.fixture
def app(shared_app, services):
    shared_app.state.services = services
    return shared_app


@pytest.fixture
def client(app):
    """An anonymous client whose paths are relative to /api/v1."""
    return TestClient(app, base_url="http://testserver/api/v1")


@pytest.fixture
def create_factory(app):
    """Return a function that opens a store with the given `StoreCreate` fields and returns its factory."""
    return lambda **store_fields: Factory(app, **store_fields)


@pytest.fixture
def factory(create_factory):
    return create_factory()


@pytest.fixture
def salon(create_factory):
    return create_factory(kind="service", business_type="beauty")


@pytest.fixture
def laundry(create_factory):
    return create_factory(kind="service", business_type="laundry")


@pytest.fixture
def admin_client(factory):
    return factory.admin_client


@pytest.fixture
def customer(factory):
    return factory.create_customer()
