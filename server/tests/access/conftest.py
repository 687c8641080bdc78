import pytest
from anyio.from_thread import start_blocking_portal

from dev.services import create_dev_services
from tests.access.dataset import Dataset
from tests.support.database import delete_all_rows


@pytest.fixture(scope="module")
def dataset(shared_app, settings, database):
    shared_app.state.services = create_dev_services(settings, database)
    try:
        dataset = Dataset(shared_app)
        # Without a portal the client starts an event loop per request, and entering the client would start the jobs.
        with start_blocking_portal() as portal:
            dataset.client.portal = portal
            yield dataset
    finally:
        delete_all_rows(database)


@pytest.fixture
def restore_rows(dataset):
    """Undo the changes that the test commits."""
    yield
    dataset.snapshot.restore_rows()
