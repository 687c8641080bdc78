"""Invites, as the invited person sees them."""

from typing import Annotated

from fastapi import APIRouter, Path

from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.accounts import tokens
from awning.features.members import invites
from awning.features.members.schemas import Invite
from awning.routes.dependencies import AppServices, PathId, TokenHash

InviteToken = Annotated[str, Path(max_length=128)]

router = APIRouter(tags=["members"])


@router.get("/invites/{token}")
def get_invite(services: AppServices, token: InviteToken) -> Invite:
    with services.database.begin_system_transaction() as session:
        return invites.build_invite(session, invites.lock_by_token(session, token, get_current_time()))


@router.post("/invites/{token}/accept")
def accept_invite(services: AppServices, token_hash: TokenHash, token: InviteToken) -> Invite:
    with services.database.begin_system_transaction() as session:
        user = tokens.lock_token_user(session, token_hash)
        member = invites.lock_by_token(session, token, get_current_time())
        invites.accept_invite(session, member, user)
        return invites.build_invite(session, member)


@router.get("/account/invites")
def list_waiting_invites(services: AppServices, token_hash: TokenHash) -> Page[Invite]:
    with services.database.begin_system_transaction() as session:
        return Page(items=invites.list_waiting_invites(session, tokens.get_token_user(session, token_hash)))


@router.post("/account/invites/{id}/accept")
def accept_waiting_invite(services: AppServices, token_hash: TokenHash, member_id: PathId) -> Invite:
    with services.database.begin_system_transaction() as session:
        user = tokens.lock_token_user(session, token_hash)
        member = invites.lock_waiting_invite(session, user, member_id)
        invites.accept_invite(session, member, user)
        return invites.build_invite(session, member)
