"""Runs the `awning` command from a wheel that is installed outside the checkout."""

import re
import shutil
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import select
from websockets.exceptions import ConnectionClosedError
from websockets.frames import CloseCode
from websockets.sync.client import connect

from awning.models.accounts import SignInCode
from awning.routes.events import MAX_CLIENT_MESSAGE_BYTE_COUNT
from tests.support.database import delete_all_rows
from tests.support.factory import STORE_FIELDS
from tests.support.processes import TIMEOUT_SECONDS, ServerProcess, build_server_environment, wait_until
from tests.support.smtp import run_smtp_server

# One worker builds the wheel for all of these tests.
pytestmark = pytest.mark.xdist_group("production_server")

SERVER_DIRECTORY = Path(__file__).parents[2]
FORWARDED_ADDRESS = "127.0.0.77"


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    ignore_files = shutil.ignore_patterns(".*", "__pycache__", "*.egg-info", "build", "var")
    shutil.copytree(SERVER_DIRECTORY, directory / "source", ignore=ignore_files)
    pip_arguments = [
        "install",
        "--quiet",
        "--no-build-isolation",
        "--no-deps",
        "--no-index",
        "--target=installed",
        "./source",
    ]
    subprocess.run([sys.executable, "-m", "pip", *pip_arguments], cwd=directory, check=True)
    shutil.rmtree(directory / "source")
    return directory / "installed"


@pytest.fixture(scope="module")
def smtp_server(tmp_path_factory):
    with run_smtp_server(tmp_path_factory.mktemp("mail")) as server:
        yield server


@pytest.fixture(scope="module")
def environment(settings, database, smtp_server, install_directory):
    yield build_server_environment(settings, smtp_server) | {"PYTHONPATH": str(install_directory)}
    delete_all_rows(database)


@pytest.fixture(scope="module")
def create_server(install_directory, environment, tmp_path_factory):
    return lambda **variables: ServerProcess(
        [install_directory / "bin/awning", "serve"],
        tmp_path_factory.mktemp("server") / "server.log",
        environment | variables,
    )


@pytest.fixture(scope="class")
def server(create_server):
    with create_server() as server:
        yield server


def send_request(server, method, path, **options):
    return httpx2.request(method, server.url + path, timeout=TIMEOUT_SECONDS, trust_env=False, **options)


def sign_in(server, smtp_server):
    """Return the emailed code and the session token."""
    body = {"email": "maya@example.com"}
    send_request(server, "POST", "/api/v1/auth/code", json=body).raise_for_status()
    code = re.search(r"\d{6}", smtp_server.list_messages()[-1]["Subject"])[0]
    return code, send_request(server, "POST", "/api/v1/auth/verify", json=body | {"code": code}).json()["token"]


def read_log_line(server, response):
    return wait_until(lambda: re.search(rf"request_id={response.headers['X-Request-Id']} .*", server.read_log()))[0]


class TestRunningServer:
    def test_user_signs_in_with_a_code_sent_over_smtp(self, server, smtp_server):
        _, token = sign_in(server, smtp_server)

        response = send_request(server, "GET", "/api/v1/account", headers={"Authorization": f"Bearer {token}"})

        assert response.json()["user"]["email"] == "maya@example.com"

    def test_new_store_has_a_website(self, server, smtp_server):
        headers = {"Authorization": f"Bearer {sign_in(server, smtp_server)[1]}"}

        store = send_request(server, "POST", "/api/v1/stores", json=STORE_FIELDS, headers=headers).json()

        assert store["name"] in send_request(server, "GET", f"/s/{store['slug']}").raise_for_status().text

    @pytest.mark.parametrize(
        ("path", "expected_status_code"), [("/health", 200), ("/ready", 200), ("/dev/emails", 404)]
    )
    def test_only_production_routes_exist(self, server, path, expected_status_code):
        assert send_request(server, "GET", path).status_code == expected_status_code

    def test_log_omits_codes_tokens_and_secrets(self, server, smtp_server, environment):
        private_values = [*sign_in(server, smtp_server), "maya@", "linktoken", "querytext", environment["SECRET_KEY"]]

        log_line = read_log_line(server, send_request(server, "GET", "/invite/linktoken?q=querytext"))

        assert "route=/invite/{token} status_code=404" in log_line
        assert [value for value in private_values if value in server.read_log()] == []

    def test_client_address_is_the_one_that_the_trusted_proxy_appended(self, server):
        response = send_request(server, "GET", "/", headers={"X-Forwarded-For": f"127.0.0.66, {FORWARDED_ADDRESS}"})

        assert read_log_line(server, response).endswith(f"client_address={FORWARDED_ADDRESS}")

    def test_socket_message_above_the_size_limit_closes_the_socket(self, server):
        with connect(server.socket_url, proxy=None) as socket:
            socket.send("a" * (MAX_CLIENT_MESSAGE_BYTE_COUNT + 1))

            with pytest.raises(ConnectionClosedError, match=str(CloseCode.MESSAGE_TOO_BIG.value)):
                socket.recv(TIMEOUT_SECONDS)


def test_wheel_contains_only_the_production_package(install_directory):
    assert {path.relative_to(install_directory).parts[0] for path in install_directory.rglob("*.py")} == {"awning"}


def test_forwarded_address_from_an_untrusted_client_is_ignored(create_server):
    with create_server(TRUSTED_PROXIES="[]") as server:
        response = send_request(server, "GET", "/", headers={"X-Forwarded-For": FORWARDED_ADDRESS})

        assert read_log_line(server, response).endswith("client_address=127.0.0.1")


def test_shutdown_completes_a_request_in_progress(create_server, smtp_server, database):
    body = {"email": "late@example.com"}
    with create_server() as server, ThreadPoolExecutor() as executor, database.owner_engine.connect() as connection:
        with smtp_server.suspend_process():
            future = executor.submit(send_request, server, "POST", "/api/v1/auth/code", json=body)
            wait_until(lambda: connection.scalar(select(SignInCode.email).filter_by(**body)))
            server.process.terminate()
            wait_until(lambda: "Shutting down" in server.read_log())

        assert future.result().status_code == 204
        assert wait_until(lambda: "Application shutdown complete" in server.read_log())
