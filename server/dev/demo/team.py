"""Gives a demo store its managers."""

from awning.core.access import Role
from awning.core.clock import get_current_time
from awning.features.members import invites
from awning.features.members.schemas import MemberInvite
from awning.models.stores import Outlet
from dev.demo.people import build_email, get_or_create_person
from dev.demo.stores import DemoStore


def add_manager(demo: DemoStore, name: str, outlet: Outlet, *, has_joined: bool = True) -> None:
    body = MemberInvite(email=build_email(name), name=name, role=Role.MANAGER, outlet_id=outlet.id)
    with demo.services.database.begin_system_transaction() as session:
        member = invites.create_invite(session, demo.store, body)
        invites.issue_token(member, get_current_time())
        if has_joined:
            invites.accept_invite(session, member, get_or_create_person(session, name))


def add_grocer_team(demo: DemoStore) -> None:
    add_manager(demo, "Imogen Hart", demo.outlets[0])
    add_manager(demo, "Callum Boyd", demo.outlets[1])
    add_manager(demo, "Bisi Adeyemi", demo.outlets[2], has_joined=False)
