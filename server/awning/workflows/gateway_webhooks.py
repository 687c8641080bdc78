"""A webhook only schedules a query to the gateway, so a late, repeated or reordered event is harmless."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.clock import get_current_time
from awning.core.errors import UnprocessableError
from awning.features.payments import connections, payment_records, refund_records
from awning.features.payments.errors import GatewayKeysUnreadableError
from awning.integrations.gateways.errors import InvalidWebhookSignatureError
from awning.services import Services
from awning.workflows.gateway_setup import get_gateway


def verify_event(
    services: Services, session: Session, store_id: UUID, gateway_name: str, headers: Mapping[str, str], body: bytes
) -> UUID | None:
    """Return the event's reference if any of the store's connections, replaced ones included, signed it."""
    gateway = get_gateway(services, gateway_name)
    for connection in connections.list_connections(session, store_id, gateway_name):
        try:
            credentials = connections.decrypt_credentials(services.settings.secret_key, connection)
            reference = gateway.verify_webhook(credentials, headers, body)
            return UUID(reference) if reference else None
        except (GatewayKeysUnreadableError, InvalidWebhookSignatureError):
            continue
        except (AttributeError, KeyError, RecursionError, TypeError, ValueError) as error:
            raise UnprocessableError(f"body is not an event of gateway={gateway_name}") from error
    raise InvalidWebhookSignatureError


def receive_webhook(
    services: Services, store_id: UUID, gateway_name: str, headers: Mapping[str, str], body: bytes
) -> None:
    now = get_current_time()
    with services.database.begin_system_transaction() as session:
        if reference := verify_event(services, session, store_id, gateway_name, headers, body):
            payment_records.schedule_check(session, store_id, reference, now)
            refund_records.schedule_attempt(session, store_id, reference, now)
