from fastapi import APIRouter

from awning.core.pagination import Page
from awning.features.customers.schemas import AddressDetail, AddressInput, Profile, ProfileUpdate
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PathId
from awning.workflows import customer_profile

router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["customer profile"])


@router.get("/profile")
def get_profile(services: AppServices, caller: CustomerCaller) -> Profile:
    return customer_profile.get_profile(services, caller)


@router.put("/profile")
def update_profile(services: AppServices, caller: CustomerCaller, body: ProfileUpdate) -> Profile:
    return customer_profile.update_profile(services, caller, body)


@router.get("/addresses")
def list_addresses(services: AppServices, caller: CustomerCaller) -> Page[AddressDetail]:
    return Page(items=customer_profile.list_addresses(services, caller))


@router.post("/addresses", status_code=201)
def create_address(services: AppServices, caller: CustomerCaller, body: AddressInput) -> AddressDetail:
    return customer_profile.create_address(services, caller, body)


@router.put("/addresses/{id}")
def update_address(
    services: AppServices, caller: CustomerCaller, address_id: PathId, body: AddressInput
) -> AddressDetail:
    return customer_profile.update_address(services, caller, address_id, body)


@router.delete("/addresses/{id}", status_code=204)
def delete_address(services: AppServices, caller: CustomerCaller, address_id: PathId) -> None:
    customer_profile.delete_address(services, caller, address_id)
