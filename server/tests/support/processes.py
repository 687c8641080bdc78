"""Runs servers as child processes on loopback."""

import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

from tests.support.smtp import SMTP_PASSWORD, SMTP_USERNAME

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} is still falsy after timeout_seconds={TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def build_server_environment(settings, smtp_server):
    """Return the whole environment of a production server, so that it inherits no setting from the developer's."""
    return {
        "DATABASE_URL": settings.database_url,
        "SCOPED_DATABASE_PASSWORD": settings.scoped_database_password.get_secret_value(),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_BASE_URL": settings.public_base_url,
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": SMTP_USERNAME,
        "SMTP_PASSWORD": SMTP_PASSWORD,
        "MAIL_FROM_ADDRESS": settings.mail_from_address,
    }


class ServerProcess:
    """A process that takes `--port`, and keeps that port when it is restarted."""

    def __init__(self, command, log_path, environment=None):
        self.port = find_free_port()
        self.url = f"http://{HOST}:{self.port}"
        self.socket_url = f"ws://{HOST}:{self.port}/api/v1/events"
        self.command = [*command, "--port", str(self.port)]
        self.log_path = log_path
        self.environment = environment

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *exception_details):
        self.kill_process()

    def is_listening(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command[0]} exited with status={self.process.returncode}:\n{self.read_log()}")
        with socket.socket() as connection:
            return connection.connect_ex((HOST, self.port)) == 0

    def start_process(self):
        with self.log_path.open("a") as log:
            options = {"env": self.environment, "cwd": self.log_path.parent, "process_group": 0}
            self.process = subprocess.Popen(self.command, stdin=subprocess.DEVNULL, stdout=log, stderr=log, **options)
        wait_until(self.is_listening)

    def kill_process(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text("utf-8")
