from fastapi import APIRouter

from awning.core.pagination import Page
from awning.features.accounts import service as accounts
from awning.features.accounts import tokens
from awning.features.accounts.deletion_blockers import list_blockers
from awning.features.accounts.schemas import Account, DeletionBlocker, UserUpdate
from awning.routes.dependencies import AppServices, TokenHash
from awning.workflows import account_deletion, customer_profile

router = APIRouter(prefix="/account", tags=["accounts"])


@router.get("")
def get_account(services: AppServices, token_hash: TokenHash) -> Account:
    with services.database.begin_system_transaction() as session:
        return accounts.build_account(session, tokens.get_token_user(session, token_hash))


@router.patch("")
def update_account(services: AppServices, token_hash: TokenHash, body: UserUpdate) -> Account:
    return customer_profile.update_account(services, token_hash, body)


@router.get("/deletion-blockers")
def list_deletion_blockers(services: AppServices, token_hash: TokenHash) -> Page[DeletionBlocker]:
    with services.database.begin_system_transaction() as session:
        return Page(items=list_blockers(session, tokens.get_token_user(session, token_hash)))


@router.delete("", status_code=204)
def delete_account(services: AppServices, token_hash: TokenHash) -> None:
    account_deletion.delete_account(services, token_hash)
