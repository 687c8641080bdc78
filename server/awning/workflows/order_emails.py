"""Sends the outbox of order emails. An email whose sending fails stays in the outbox, and is retried."""

import logging
from uuid import UUID

from awning.core.clock import get_current_time
from awning.features.order_emails import messages, outbox
from awning.features.stores import service as stores
from awning.integrations.mailer import RecipientRefusedError
from awning.models.orders import OrderEmail
from awning.services import Services
from awning.workflows.batches import process_due_rows

logger = logging.getLogger(__name__)


def send_order_email(services: Services, email_id: UUID) -> None:
    with services.database.begin_system_transaction() as session:
        order_email = outbox.claim_due_email(session, email_id, get_current_time())
        if order_email is None:
            return
        store = stores.get_store(session, order_email.store_id)
        store_url = stores.build_store_url(services.settings, store)
        outgoing_email = messages.build_email(session, services.settings, store, store_url, order_email)
    if outgoing_email:
        try:
            services.mailer.send_email(outgoing_email)
        except RecipientRefusedError:
            logger.warning("SMTP server refused the recipient of an email for order_id=%s", order_email.order_id)
    with services.database.begin_system_transaction() as session:
        outbox.delete_email(session, email_id)


def send_due_order_emails(services: Services) -> None:
    process_due_rows(services, send_order_email, OrderEmail.next_attempt_at)
