from dataclasses import replace

from awning.core.settings import Settings
from awning.services import Services, create_services
from dev.stand_ins.mailer import RecordingMailer


def create_dev_services(settings: Settings) -> Services:
    return replace(create_services(settings), mailer=RecordingMailer())
