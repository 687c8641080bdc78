"""The dependencies that an entry point hands to `create_app`."""

import threading
from dataclasses import dataclass

from awning.core.database import Database
from awning.core.settings import Settings
from awning.features.inbox.push_sender import InboxPushSender, PushSender
from awning.integrations.apple import AppleClient, create_apple_client
from awning.integrations.file_storage import FileStorage
from awning.integrations.gateways.interface import Gateway
from awning.integrations.gateways.registry import create_gateways
from awning.integrations.mailer import Mailer, SmtpMailer
from awning.integrations.publisher import Publisher


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    gateways: dict[str, Gateway]
    mailer: Mailer
    # None when Sign in with Apple is not configured.
    apple_client: AppleClient | None
    publisher: Publisher
    public_files: FileStorage
    private_files: FileStorage
    push_sender: PushSender
    # Set at shutdown, so that a running job stops after its current row.
    stop_requested: threading.Event


def create_services(settings: Settings, database: Database) -> Services:
    """Return the production services. Other entry points swap fields with `dataclasses.replace`."""
    publisher = Publisher()
    return Services(
        settings=settings,
        database=database,
        gateways=create_gateways(),
        mailer=SmtpMailer(settings),
        apple_client=create_apple_client(settings),
        publisher=publisher,
        push_sender=InboxPushSender(database, publisher),
        public_files=FileStorage(settings.upload_directory / "public"),
        private_files=FileStorage(settings.upload_directory / "private"),
        stop_requested=threading.Event(),
    )
