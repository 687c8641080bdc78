"""The production server, except that its only gateway is the stand-in on `GATEWAY_PORT`."""

import os
from dataclasses import replace
from typing import Annotated

import typer

from awning.cli import serve_app
from awning.core.database import Database
from awning.core.settings import Settings
from awning.integrations.gateways.stripe import StripeGateway
from awning.main import create_app
from awning.services import create_services
from tests.faults.gateway import LoopbackTransport
from tests.support.processes import HOST


def create_app_with_stand_in(settings, gateway_port):
    gateways = {"stripe": StripeGateway(LoopbackTransport(gateway_port))}
    return create_app(replace(create_services(settings, Database(settings)), gateways=gateways))


def create_server_app():
    return create_app_with_stand_in(Settings(), int(os.environ["GATEWAY_PORT"]))


def main(port: Annotated[int, typer.Option()]):
    serve_app("tests.faults.server:create_server_app", Settings(), HOST, port)


if __name__ == "__main__":
    typer.run(main)
