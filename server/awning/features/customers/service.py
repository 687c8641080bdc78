from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError, UnauthenticatedError
from awning.features.customers.errors import AddressLimitError
from awning.features.customers.schemas import AddressInput, Profile, ProfileUpdate
from awning.features.customers.search_index import index_customer
from awning.models.accounts import AuthSession, User
from awning.models.customers import Address, Customer
from awning.models.stores import Store

MAX_ADDRESS_COUNT = 50
SELECT_CUSTOMER = select(Customer).filter_by(store_id=bindparam("store_id"), user_id=bindparam("user_id"))
LOCK_CUSTOMER = SELECT_CUSTOMER.with_for_update()
# A subquery, because a join would lock the session's row too.
TOKEN_USER_ID = select(AuthSession.user_id).filter_by(token_hash=bindparam("token_hash")).scalar_subquery()
LOCK_TOKEN_CUSTOMER = (
    select(Customer).filter_by(store_id=bindparam("store_id"), user_id=TOKEN_USER_ID).with_for_update()
)
SELECT_ADDRESS = select(Address).filter_by(customer_id=bindparam("customer_id"), id=bindparam("address_id"))


def build_default_profile(store: Store, user: User) -> Profile:
    return Profile.build_from_row(user, id=None, marketing_opt_in=False, lang=store.default_lang)


def find_customer(session: Session, store_id: UUID, user: User) -> Customer | None:
    return session.scalar(SELECT_CUSTOMER, {"store_id": store_id, "user_id": user.id})


def lock_token_customer(session: Session, store_id: UUID, token_hash: bytes | None) -> Customer | None:
    return session.scalar(LOCK_TOKEN_CUSTOMER, {"store_id": store_id, "token_hash": token_hash})


def lock_or_create_customer(session: Session, store: Store, user: User) -> Customer:
    owner_ids = {"store_id": store.id, "user_id": user.id}
    if customer := session.scalar(LOCK_CUSTOMER, owner_ids):
        return customer
    values = build_default_profile(store, user).model_dump(exclude={"id"})
    try:
        session.execute(insert(Customer).values(owner_ids | values).on_duplicate_key_update(user_id=user.id))
    except IntegrityError as error:
        # The account was deleted after its token was checked.
        raise UnauthenticatedError from error
    customer = session.scalars(LOCK_CUSTOMER, owner_ids).one()
    index_customer(session, customer)
    return customer


def update_profile(session: Session, customer: Customer, body: ProfileUpdate) -> None:
    body.apply_changes(customer)
    index_customer(session, customer)


def list_addresses(session: Session, customer_id: UUID | None) -> Sequence[Address]:
    return session.scalars(select(Address).where(Address.customer_id == customer_id).order_by(Address.id)).all()


def get_address(session: Session, customer_id: UUID | None, address_id: UUID) -> Address:
    address = session.scalar(SELECT_ADDRESS, {"customer_id": customer_id, "address_id": address_id})
    if address is None:
        raise NotFoundError("address", address_id)
    return address


def create_address(session: Session, customer: Customer, body: AddressInput) -> Address:
    """A repeated `body` returns the first address."""
    addresses = list_addresses(session, customer.id)
    if existing_address := next(filter(body.is_saved_in, addresses), None):
        return existing_address
    if len(addresses) >= MAX_ADDRESS_COUNT:
        raise AddressLimitError(MAX_ADDRESS_COUNT)
    # Checkout asks for a phone number only with the address, and staff find and call a customer by the profile's.
    if not customer.phone:
        update_profile(session, customer, ProfileUpdate(phone=body.phone))
    address = Address(store_id=customer.store_id, customer_id=customer.id, **body.model_dump())
    session.add(address)
    session.flush()
    return address
