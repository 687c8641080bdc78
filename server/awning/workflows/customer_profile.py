from uuid import UUID

from awning.core.access import Caller
from awning.features.accounts import personal_data, tokens
from awning.features.accounts import service as accounts
from awning.features.accounts.schemas import Account, UserUpdate
from awning.features.customers import service as customers
from awning.features.customers.schemas import AddressDetail, AddressInput, Profile, ProfileUpdate
from awning.features.customers.search_index import index_customer
from awning.features.stores import service as stores
from awning.services import Services


def update_account(services: Services, token_hash: bytes | None, body: UserUpdate) -> Account:
    with services.database.begin_system_transaction() as session:
        user = tokens.lock_token_user(session, token_hash)
        for customer in personal_data.update_user(session, user, body):
            index_customer(session, customer)
        return accounts.build_account(session, user)


def get_profile(services: Services, caller: Caller) -> Profile:
    with services.database.begin_system_transaction() as session:
        user = tokens.get_token_user(session, caller.token_hash)
        store = stores.get_store(session, caller.store_id)
        customer = customers.find_customer(session, store.id, user)
        return Profile.model_validate(customer) if customer else customers.build_default_profile(store, user)


def update_profile(services: Services, caller: Caller, body: ProfileUpdate) -> Profile:
    with services.database.begin_system_transaction() as session:
        user = tokens.lock_token_user(session, caller.token_hash)
        customer = customers.lock_or_create_customer(session, stores.get_store(session, caller.store_id), user)
        customers.update_profile(session, customer, body)
        # The account keeps the first name given at any checkout, so that no other screen or store asks for it again.
        user.name = user.name or customer.name
        return Profile.model_validate(customer)


def create_address(services: Services, caller: Caller, body: AddressInput) -> AddressDetail:
    with services.database.begin_system_transaction() as session:
        user = tokens.get_token_user(session, caller.token_hash)
        customer = customers.lock_or_create_customer(session, stores.get_store(session, caller.store_id), user)
        return AddressDetail.model_validate(customers.create_address(session, customer, body))


def list_addresses(services: Services, caller: Caller) -> list[AddressDetail]:
    with services.database.begin_scoped_read(caller) as session:
        addresses = customers.list_addresses(session, session.scope.customer_id)
        return [AddressDetail.model_validate(address) for address in addresses]


def update_address(services: Services, caller: Caller, address_id: UUID, body: AddressInput) -> AddressDetail:
    with services.database.begin_scoped_transaction(caller) as session:
        address = customers.get_address(session, session.scope.customer_id, address_id)
        body.copy_to_row(address)
        return AddressDetail.model_validate(address)


def delete_address(services: Services, caller: Caller, address_id: UUID) -> None:
    with services.database.begin_scoped_transaction(caller) as session:
        session.delete(customers.get_address(session, session.scope.customer_id, address_id))
