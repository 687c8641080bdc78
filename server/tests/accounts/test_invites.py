from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest

from awning.core.clock import get_current_time
from awning.integrations.mailer import MailUnavailableError
from awning.models.members import Member
from tests.support.accounts import read_invite_token, sign_in
from tests.support.concurrency import run_concurrently

EMAIL = "imogen@example.com"


def send_invite(factory, sender=None, **fields):
    body = {"email": EMAIL, "role": "manager", "outletId": str(factory.outlet.id)} | fields
    return (sender or factory.admin).client.post("/members/invite", json=body)


def create_user_client(factory):
    return factory.build_client(factory.create_user()[1])


def list_memberships(user_client):
    return user_client.get("/account").json()["memberships"]


@pytest.fixture
def member_id(factory):
    return UUID(send_invite(factory).json()["id"])


@pytest.fixture
def token(factory, member_id):
    return read_invite_token(factory, EMAIL)


def test_invited_email_joins_its_outlet_at_sign_in(factory, client):
    send_invite(factory, email=" Imogen@Example.com ")

    [membership] = list_memberships(sign_in(factory, client, EMAIL))

    assert (membership["role"], membership["outletId"]) == ("manager", str(factory.outlet.id))


def test_salon_invites_an_agent_as_a_professional(salon, client):
    send_invite(salon, role="agent")

    response = client.get(f"http://testserver/invite/{read_invite_token(salon, EMAIL)}")

    assert "invited you to be a professional" in response.text


@pytest.mark.parametrize(("mode", "expected_permission"), [("single", False), ("multi", True)])
def test_only_a_vendors_manager_edits_the_catalog_by_default(create_factory, mode, expected_permission):
    member = send_invite(create_factory(mode=mode)).json()

    assert ("manage_catalog" in member["perms"]) is expected_permission


@pytest.mark.parametrize("fields", [{"outletId": None}, {"role": "customer"}, {"perms": ["manage_store"]}])
def test_invalid_invite_is_refused(factory, fields):
    assert send_invite(factory, **fields).json()["params"]["fields"] == list(fields)


def test_invite_to_another_stores_outlet_is_not_found(factory, create_factory):
    assert send_invite(factory, outletId=str(create_factory().outlet.id)).status_code == 404


def test_second_invite_to_an_email_is_refused(factory, member_id):
    assert send_invite(factory).json()["code"] == "member_exists"


def test_manager_invites_an_agent_to_their_own_outlet(factory):
    agent = send_invite(factory, factory.create_manager(), role="agent", outletId=None).json()

    assert agent["outletId"] == str(factory.outlet.id)


@pytest.mark.parametrize("role", ["manager", "admin"])
def test_manager_cannot_invite_other_roles(factory, role):
    assert send_invite(factory, factory.create_manager(), role=role).status_code == 403


def test_failed_email_leaves_no_invite(factory, admin_client, services):
    services.mailer.send_email = Mock(side_effect=MailUnavailableError("SMTP delivery failed"))

    send_invite(factory)

    assert admin_client.get("/members", params={"status": "invited"}).json()["items"] == []


def test_link_admits_a_user_with_another_email(factory, admin_client, member_id, token):
    user, session_token = factory.create_user()

    factory.build_client(session_token).post(f"/invites/{token}/accept")

    member = admin_client.get(f"/members/{member_id}").json()
    assert (member["status"], member["email"]) == ("active", user.email)


def test_used_link_does_not_reveal_who_used_it(factory, client, token):
    create_user_client(factory).post(f"/invites/{token}/accept")

    assert client.get(f"/invites/{token}").json()["email"] is None


def test_link_admits_only_one_of_several_simultaneous_users(factory, token):
    clients = [create_user_client(factory) for _ in range(3)]

    responses = run_concurrently(lambda client: client.post(f"/invites/{token}/accept"), clients)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_link_does_not_change_the_role_of_an_existing_member(factory, token):
    response = factory.build_client(factory.admin.token).post(f"/invites/{token}/accept")

    assert response.json()["code"] == "member_exists"


def test_link_expires_after_14_days(factory, member_id, token):
    factory.update_row(Member, member_id, invited_at=get_current_time() - timedelta(days=14))

    assert create_user_client(factory).post(f"/invites/{token}/accept").status_code == 404


def test_resend_replaces_the_link(factory, client, admin_client, member_id, token):
    admin_client.post(f"/members/{member_id}/resend")

    new_token = read_invite_token(factory, EMAIL)
    assert [client.get(f"/invites/{value}").status_code for value in (token, new_token)] == [404, 200]


def test_resends_are_rate_limited(admin_client, member_id):
    statuses = [admin_client.post(f"/members/{member_id}/resend").status_code for _ in range(11)]

    assert 429 in statuses


def test_revoked_invite_grants_nothing_at_sign_in(factory, client, admin_client, member_id):
    admin_client.delete(f"/members/{member_id}")

    assert list_memberships(sign_in(factory, client, EMAIL)) == []


def test_revoked_link_is_not_found(factory, admin_client, member_id, token):
    admin_client.delete(f"/members/{member_id}")

    assert create_user_client(factory).post(f"/invites/{token}/accept").status_code == 404


def test_signed_in_user_accepts_a_waiting_invite(factory, client):
    user_client = sign_in(factory, client, EMAIL)
    send_invite(factory)
    [invite] = user_client.get("/account/invites").json()["items"]

    user_client.post(f"/account/invites/{invite['id']}/accept")

    assert [membership["id"] for membership in list_memberships(user_client)] == [invite["id"]]


def test_invite_page_links_to_the_app(client, token):
    assert f'href="awning://invite/{token}"' in client.get(f"http://testserver/invite/{token}").text


def test_invite_page_explains_an_unknown_link(client):
    response = client.get("http://testserver/invite/unknown")

    assert (response.status_code, "no longer works" in response.text) == (404, True)
