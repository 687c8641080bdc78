from contextlib import ExitStack

import httpx2
import pytest

from tests.faults.cluster import Cluster

APP_TIMEOUT_SECONDS = 15


@pytest.fixture(scope="session")
def set_time_of_day():
    """Keep the real clock, which the server processes use."""


@pytest.fixture(scope="session")
def cluster(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Cluster(exit_stack, tmp_path_factory.mktemp("cluster"))


@pytest.fixture(scope="session")
def http_client():
    with httpx2.Client(timeout=APP_TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


@pytest.fixture
def app(cluster):
    return cluster.app
