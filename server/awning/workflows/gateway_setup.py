"""Connects a store to a card gateway."""

from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time
from awning.core.errors import NotFoundError
from awning.features.payments import connections, payment_records
from awning.features.payments.errors import GatewayKeysRefusedError, GatewayKeysUnreadableError
from awning.features.payments.schemas import ConnectionDetail, ConnectionInput, GatewayDetail, PaymentSettings
from awning.features.rate_limits import service as rate_limits
from awning.features.stores import service as stores
from awning.features.stores.schemas import StoreUpdate
from awning.integrations.gateways.errors import GatewayCredentialsRefusedError, GatewayRequestRefusedError
from awning.integrations.gateways.interface import Credentials, Gateway
from awning.models.payments import GatewayConnection
from awning.services import Services

KEY_CHECK_LIMIT = rate_limits.RateLimit("gateway_key_checks", max_hit_count=60)


def get_gateway(services: Services, gateway_name: str) -> Gateway:
    if gateway_name not in services.gateways:
        raise NotFoundError("gateway", gateway_name)
    return services.gateways[gateway_name]


def build_connection_detail(services: Services, connection: GatewayConnection) -> ConnectionDetail | None:
    """Return None if the keys are unreadable, so that the admin is asked for them again."""
    descriptor = get_gateway(services, connection.gateway).descriptor
    try:
        credentials = connections.decrypt_credentials(services.settings.secret_key, connection)
    except GatewayKeysUnreadableError:
        return None
    public_names = [field.name for field in descriptor.credential_fields if not field.secret]
    return ConnectionDetail(
        gateway=connection.gateway,
        label=descriptor.label,
        public_credentials={name: credentials[name] for name in public_names},
    )


def get_payment_settings(services: Services, caller: Caller) -> PaymentSettings:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        connection = connections.find_active_connection(session, caller.store_id)
        # The address names no connection, because Stripe issues its webhook secret only after it has the address.
        webhook_prefix = f"{services.settings.public_base_url}/api/v1/webhooks/{caller.store_id}"
        return PaymentSettings(
            gateways=[
                GatewayDetail.build_from_row(gateway.descriptor, name=name, webhook_url=f"{webhook_prefix}/{name}")
                for name, gateway in services.gateways.items()
            ],
            connection=connection and build_connection_detail(services, connection),
        )


def can_read_payment(gateway: Gateway, credentials: Credentials, gateway_ref: str) -> bool:
    try:
        gateway.get_payment(credentials, gateway_ref)
    except GatewayRequestRefusedError:
        return False
    return True


def connect_gateway(services: Services, caller: Caller, body: ConnectionInput) -> PaymentSettings:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        gateway = get_gateway(services, body.gateway)
        latest_refs = {
            connection.id: payment_records.find_latest_gateway_ref(session, connection.id)
            for connection in connections.list_connections(session, caller.store_id, body.gateway)
        }
    credentials = connections.validate_credentials(gateway.descriptor, body.credentials)
    with services.database.begin_system_transaction() as system_session:
        rate_limits.record_hit(system_session, KEY_CHECK_LIMIT, str(caller.store_id), get_current_time())
    try:
        gateway.verify_credentials(credentials)
        # Keys that read a connection's payment belong to the same account, whose old keys may have been revoked.
        reusable_ids = [
            connection_id
            for connection_id, gateway_ref in latest_refs.items()
            if gateway_ref is None or can_read_payment(gateway, credentials, gateway_ref)
        ]
    except GatewayCredentialsRefusedError as error:
        raise GatewayKeysRefusedError(gateway.descriptor.label) from error
    encrypted_credentials = connections.encrypt_credentials(services.settings.secret_key, credentials)
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        connections.activate_connection(session, caller.store_id, body.gateway, encrypted_credentials, reusable_ids)
    return get_payment_settings(services, caller)


def disconnect_gateway(services: Services, caller: Caller) -> PaymentSettings:
    """Stop offering card payments, and switch cash on so that customers can still order."""
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        connections.deactivate_connections(session, caller.store_id)
        stores.update_store(session, stores.get_store(session, caller.store_id), StoreUpdate(cash_enabled=True))
    return get_payment_settings(services, caller)
