import pytest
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
def admin_client(factory):
    return factory.admin_client


@pytest.fixture
def customer(factory):
    return factory.create_customer()
