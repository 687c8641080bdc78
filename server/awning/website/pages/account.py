from http import HTTPStatus

from fastapi import APIRouter, Response
from pydantic import ValidationError

from awning.core.pagination import MAX_PAGE_SIZE, PageRequest
from awning.features.accounts import tokens
from awning.features.accounts.deletion_blockers import list_blockers
from awning.features.accounts.errors import DeletionBlockedError
from awning.features.accounts.schemas import UserUpdate
from awning.features.customers.schemas import ProfileUpdate
from awning.features.inbox import service as inbox
from awning.website.cookies import PERSONAL_COOKIE_NAMES
from awning.website.forms import FormValues, describe_field_errors
from awning.website.rendering import redirect_to_page, render_page
from awning.website.visitor import CurrentVisitor
from awning.workflows import account_deletion, customer_profile, subscriptions

router = APIRouter(prefix="/account")


@router.get("")
def show_account(visitor: CurrentVisitor) -> Response:
    services, caller = visitor.services, visitor.require_caller()
    with services.database.begin_scoped_read(caller) as session:
        unread_count = inbox.count_unread_messages(session)
    return render_page(
        visitor,
        "account",
        profile=customer_profile.get_profile(services, caller),
        unread_count=unread_count,
        addresses=customer_profile.list_addresses(services, caller),
        subscriptions=subscriptions.list_subscriptions(services, caller, PageRequest(limit=MAX_PAGE_SIZE)).items,
    )


@router.get("/profile")
def show_profile_form(visitor: CurrentVisitor) -> Response:
    profile = customer_profile.get_profile(visitor.services, visitor.require_caller())
    return render_page(visitor, "profile", values=profile.model_dump(), errors={})


@router.post("/profile")
def submit_profile_form(visitor: CurrentVisitor, values: FormValues) -> Response:
    services, caller = visitor.services, visitor.require_caller()
    try:
        body = UserUpdate.model_validate({"name": "", "phone": ""} | values)
    except ValidationError as error:
        errors = describe_field_errors(visitor.formatter, error)
        return render_page(visitor, "profile", HTTPStatus.UNPROCESSABLE_ENTITY, values=values, errors=errors)
    customer_profile.update_account(services, caller.token_hash, body)
    profile_update = ProfileUpdate(**body.model_dump(), marketing_opt_in="marketing_opt_in" in values)
    customer_profile.update_profile(services, caller, profile_update)
    return redirect_to_page(visitor, "/account")


@router.get("/delete")
def show_deletion_form(visitor: CurrentVisitor) -> Response:
    with visitor.services.database.begin_system_transaction() as session:
        blockers = list_blockers(session, tokens.get_token_user(session, visitor.require_token_hash()))
    return render_page(visitor, "delete_account", blockers=blockers)


@router.post("/delete")
def delete_account(visitor: CurrentVisitor) -> Response:
    try:
        account_deletion.delete_account(visitor.services, visitor.require_token_hash())
    except DeletionBlockedError:
        return redirect_to_page(visitor, "/account/delete")
    visitor.cookies.delete_values(*PERSONAL_COOKIE_NAMES)
    visitor.cart.lines.clear()
    return render_page(visitor, "account_deleted")
