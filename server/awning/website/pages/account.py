from fastapi import APIRouter, Response

from awning.core.pagination import MAX_PAGE_SIZE, PageRequest
from awning.website.rendering import render_page
from awning.website.visitor import CurrentVisitor
from awning.workflows import customer_profile, subscriptions

router = APIRouter()


@router.get("/account")
def show_account(visitor: CurrentVisitor) -> Response:
    services, caller = visitor.services, visitor.require_caller()
    return render_page(
        visitor,
        "account",
        profile=customer_profile.get_profile(services, caller),
        addresses=customer_profile.list_addresses(services, caller),
        subscriptions=subscriptions.list_subscriptions(services, caller, PageRequest(limit=MAX_PAGE_SIZE)).items,
    )
