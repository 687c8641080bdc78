"""Starts a throwaway deployment: MySQL, Redis, an SMTP server, a gateway stand-in and two servers."""

import getpass
import os
import shutil
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest

from awning.migrations.runner import migrate_database
from dev.settings import build_local_settings
from tests.faults.gateway import run_gateway_server
from tests.faults.server import create_app_with_stand_in
from tests.support.processes import HOST, ServerProcess, build_server_environment
from tests.support.smtp import run_smtp_server

SERVER_DIRECTORY = Path(__file__).parents[2]
SIGN_IN_CODES_PER_EMAIL = 2
CREATE_ACCOUNT = b"""
CREATE USER 'awning'@'%' IDENTIFIED BY 'awning';
GRANT ALL ON `awning%`.* TO 'awning'@'%' WITH GRANT OPTION;
GRANT CREATE USER ON *.* TO 'awning'@'%';
"""


def find_program(name):
    path = shutil.which(name, path=os.environ.get("MYSQL_BIN_DIRECTORY")) or shutil.which(name)
    return path or pytest.exit(f"{name} is not on PATH. MYSQL_BIN_DIRECTORY can name MySQL's directory.", returncode=1)


def run_mysql_client(program_name, mysql, *arguments, standard_input=None):
    options = ["--no-defaults", "--user=root", f"--host={HOST}", f"--port={mysql.port}"]
    return subprocess.check_output([find_program(program_name), *options, *arguments], input=standard_input)


@contextmanager
def run_mysql(directory):
    """Run MySQL with its default durability, so that a commit survives a crash."""
    command = [find_program("mysqld"), "--no-defaults", f"--user={getpass.getuser()}", f"--datadir={directory}/mysql"]
    subprocess.run([*command, "--initialize-insecure", f"--log-error={directory}/mysql.log"], check=True)
    options = [f"--bind-address={HOST}", "--socket=mysql.sock", "--mysqlx=OFF", "--performance-schema=OFF"]
    with ServerProcess([*command, *options], directory / "mysql.log") as mysql:
        run_mysql_client("mysql", mysql, standard_input=CREATE_ACCOUNT)
        yield mysql


def build_cluster_settings(mysql, directory):
    database_url = f"mysql://awning:awning@{HOST}:{mysql.port}/awning"
    return build_local_settings(database_url, f"http://{HOST}", directory / "uploads")


class Cluster:
    """`app` is not served: tests use it to create and read rows. `exit_stack` stops every process."""

    def __init__(self, exit_stack, directory):
        self.mysql = exit_stack.enter_context(run_mysql(directory))
        redis_command = [find_program("redis-server"), "--bind", HOST, "--save", ""]
        self.redis = exit_stack.enter_context(ServerProcess(redis_command, directory / "redis.log"))
        self.smtp = exit_stack.enter_context(run_smtp_server(directory))
        self.gateway = exit_stack.enter_context(run_gateway_server())
        self.settings = build_cluster_settings(self.mysql, directory)
        migrate_database(self.settings)
        self.app = create_app_with_stand_in(self.settings, self.gateway.server_port)
        self.database = self.app.state.services.database
        environment = build_server_environment(self.settings, self.smtp) | {
            "GATEWAY_PORT": str(self.gateway.server_port),
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}",
            "REQUESTS_PER_ADDRESS_PER_MINUTE": "0",
            "SIGN_IN_CODES_PER_EMAIL_PER_HOUR": str(SIGN_IN_CODES_PER_EMAIL),
        }
        command = [sys.executable, "-m", "tests.faults.server"]
        self.servers = [
            exit_stack.enter_context(ServerProcess(command, directory / f"server-{index}.log", environment))
            for index in range(2)
        ]

    @contextmanager
    def crash_process(self, process):
        """Kill `process`, and start it again after the block."""
        process.kill_process()
        try:
            yield
        finally:
            process.start_process()
            self.database.close()
