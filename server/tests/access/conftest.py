import pytest

from dev.services import create_dev_services
from tests.access.dataset import Dataset
from tests.support.database import delete_all_rows


@pytest.fixture(scope="package")
def dataset(shared_app, settings, database):
    shared_app.state.services = create_dev_services(settings, database)
    try:
        yield Dataset(shared_app)
    finally:
        delete_all_rows(database)


@pytest.fixture
def restore_rows(dataset):
    """Undo the changes that the test commits."""
    yield
    dataset.snapshot.restore_rows()
