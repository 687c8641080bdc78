"""A store's gateway keys, which are encrypted at rest."""

import json
import re
from collections.abc import Mapping, Sequence
from uuid import UUID

from cryptography.fernet import InvalidToken
from pydantic import SecretStr
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from awning.core.catalog_revisions import mark_catalog_changed
from awning.core.crypto import create_cipher
from awning.features.payments.errors import GatewayKeysUnreadableError, InvalidCredentialFieldError
from awning.integrations.gateways.interface import Credentials, GatewayDescriptor
from awning.models.payments import GatewayConnection
from awning.models.stores import Store

CIPHER_PURPOSE = "gateway-credentials"


def validate_credentials(descriptor: GatewayDescriptor, values: Mapping[str, str]) -> Credentials:
    """Return the value of each of the gateway's fields. An omitted choice takes its first option."""
    credentials = {}
    for field in descriptor.credential_fields:
        value = values.get(field.name, next(iter(field.choices), ""))
        if not re.fullmatch(field.pattern, value) or (field.choices and value not in field.choices):
            raise InvalidCredentialFieldError(field.name)
        credentials[field.name] = value
    return credentials


def encrypt_credentials(secret_key: SecretStr, credentials: Credentials) -> str:
    return create_cipher(secret_key, CIPHER_PURPOSE).encrypt(json.dumps(credentials).encode()).decode()


def decrypt_credentials(secret_key: SecretStr, connection: GatewayConnection) -> Credentials:
    try:
        return dict(json.loads(create_cipher(secret_key, CIPHER_PURPOSE).decrypt(connection.encrypted_credentials)))
    except InvalidToken as error:
        raise GatewayKeysUnreadableError(connection.id) from error


def find_active_connection(session: Session, store_id: UUID) -> GatewayConnection | None:
    return session.scalar(
        select(GatewayConnection).where(GatewayConnection.store_id == store_id, GatewayConnection.active)
    )


def list_connections(session: Session, store_id: UUID, gateway_name: str) -> Sequence[GatewayConnection]:
    return session.scalars(
        select(GatewayConnection).where(
            GatewayConnection.store_id == store_id, GatewayConnection.gateway == gateway_name
        )
    ).all()


def deactivate_connections(session: Session, store_id: UUID) -> None:
    # The store's lock keeps two simultaneous changes from leaving two active connections.
    session.execute(select(Store.id).where(Store.id == store_id).with_for_update())
    session.execute(update(GatewayConnection).where(GatewayConnection.store_id == store_id).values(active=False))
    # The cached storefront lists the store's payment methods.
    mark_catalog_changed(session, store_id)


def activate_connection(
    session: Session, store_id: UUID, gateway_name: str, encrypted_credentials: str, reusable_ids: Sequence[UUID]
) -> None:
    """Make the credentials the store's active ones. They also replace those of the connections `reusable_ids`."""
    deactivate_connections(session, store_id)
    connections = [session.get_one(GatewayConnection, connection_id) for connection_id in reusable_ids]
    connections = connections or [GatewayConnection(store_id=store_id, gateway=gateway_name)]
    for connection in connections:
        connection.encrypted_credentials = encrypted_credentials
    connections[0].active = True
    session.add_all(connections)
