"""A real SMTP server on loopback. It answers `refused@…` with 550 and `deferred@…` with 451."""

import email
import email.policy
import json
import signal
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr

from awning.integrations.mailer import SmtpMailer

SCRIPT_PATH = Path(__file__).with_name("smtp_server.mjs")
SMTP_USERNAME = "awning"
SMTP_PASSWORD = "smtp-test-password"


@dataclass
class SmtpServer:
    port: int
    output_directory: Path
    process: subprocess.Popen

    @contextmanager
    def suspend_process(self):
        """Accept connections without answering them."""
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)

    def create_mailer(self, settings, **setting_overrides):
        smtp_settings = {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_username": SMTP_USERNAME,
            "smtp_password": SecretStr(SMTP_PASSWORD),
        }
        return SmtpMailer(settings.model_copy(update=smtp_settings | setting_overrides))

    def read_records(self):
        return [json.loads(path.read_bytes()) for path in sorted(self.output_directory.glob("*.json"))]

    def list_recipients(self):
        """Return the envelope recipients of every accepted message, sorted."""
        return sorted(recipient for record in self.read_records() for recipient in record["recipients"])

    def list_messages(self):
        """Return the accepted messages, oldest first."""
        return [
            email.message_from_bytes(record["source"].encode(), policy=email.policy.default)
            for record in self.read_records()
        ]


@contextmanager
def run_smtp_server(output_directory):
    command = ["node", SCRIPT_PATH, output_directory, SMTP_USERNAME, SMTP_PASSWORD]
    with subprocess.Popen(command, stdout=subprocess.PIPE) as process:
        try:
            yield SmtpServer(int(process.stdout.readline()), output_directory, process)
        finally:
            process.terminate()
