from dataclasses import replace

from awning.core.database import Database
from awning.core.settings import Settings
from awning.services import Services, create_services
from dev.stand_ins.apple import LocalAppleClient
from dev.stand_ins.gateway import SANDBOX_NAME, SandboxGateway
from dev.stand_ins.mailer import RecordingMailer
from dev.stand_ins.push_sender import LoggingPushSender


def create_dev_services(settings: Settings, database: Database | None = None) -> Services:
    services = create_services(settings, database or Database(settings))
    return replace(
        services,
        gateways=services.gateways | {SANDBOX_NAME: SandboxGateway(settings.public_base_url)},
        apple_client=LocalAppleClient(settings),
        mailer=RecordingMailer(),
        push_sender=LoggingPushSender(services.push_sender),
    )
