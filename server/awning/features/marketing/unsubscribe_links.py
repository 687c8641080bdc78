"""Unsubscribe URLs. A keyed hash authorises them, so they need no sign-in and never expire."""

import hmac
from uuid import UUID

from sqlalchemy.orm import Session

from awning.core.crypto import compute_keyed_hash
from awning.core.errors import NotFoundError
from awning.core.settings import Settings
from awning.models.customers import Customer

UNSUBSCRIBE_PATH = "/unsubscribe/{customer_id}/{signature}"


def sign_customer_id(settings: Settings, customer_id: UUID) -> str:
    return compute_keyed_hash(settings.secret_key, "unsubscribe", str(customer_id))


def build_unsubscribe_url(settings: Settings, customer_id: UUID) -> str:
    signature = sign_customer_id(settings, customer_id)
    return settings.public_base_url + UNSUBSCRIBE_PATH.format(customer_id=customer_id, signature=signature)


def get_signed_customer(session: Session, settings: Settings, customer_id: UUID, signature: str) -> Customer:
    is_authentic = hmac.compare_digest(signature.encode(), sign_customer_id(settings, customer_id).encode())
    customer = session.get(Customer, customer_id) if is_authentic else None
    if customer is None:
        raise NotFoundError("unsubscribe link", customer_id)
    return customer
