from awning.core.access import Caller
from awning.features.accounts import tokens
from awning.features.customers import service as customers
from awning.features.customers.schemas import AddressDetail, AddressInput, Profile, ProfileUpdate
from awning.features.stores import service as stores
from awning.services import Services


def get_profile(services: Services, caller: Caller) -> Profile:
    with services.database.begin_system_transaction() as session:
        user = tokens.get_token_user(session, caller.token_hash)
        store = stores.get_store(session, caller.store_id)
        customer = customers.find_customer(session, store, user)
        return Profile.model_validate(customer) if customer else customers.build_default_profile(store, user)


def update_profile(services: Services, caller: Caller, body: ProfileUpdate) -> Profile:
    with services.database.begin_system_transaction() as session:
        user = tokens.get_token_user(session, caller.token_hash)
        customer = customers.lock_or_create_customer(session, stores.get_store(session, caller.store_id), user)
        body.apply_changes(customer)
        # The account keeps the first name given at any checkout, so that no other screen or store asks for it again.
        user.name = user.name or customer.name
        return Profile.model_validate(customer)


def create_address(services: Services, caller: Caller, body: AddressInput) -> AddressDetail:
    with services.database.begin_system_transaction() as session:
        user = tokens.get_token_user(session, caller.token_hash)
        customer = customers.lock_or_create_customer(session, stores.get_store(session, caller.store_id), user)
        return AddressDetail.model_validate(customers.create_address(session, customer, body))
