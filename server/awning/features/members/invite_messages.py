"""The email and the web page of an invite. Like every staff screen, they are in English."""

from awning.core.access import Role
from awning.core.settings import Settings
from awning.features.members.invites import TOKEN_LIFETIME
from awning.features.members.schemas import Invite
from awning.integrations.email_layout import EmailLink, build_branded_email
from awning.integrations.mailer import OutgoingEmail
from awning.integrations.page_layout import render_branded_page
from awning.models.stores import FulfillmentType, Palette, Store

ROLE_DESCRIPTIONS = {Role.ADMIN: "an admin", Role.MANAGER: "a manager", Role.AGENT: "an agent"}


def describe_role(invite: Invite) -> str:
    if invite.role is Role.AGENT and invite.store.fulfillment_type is FulfillmentType.VISIT:
        return "a professional"
    return ROLE_DESCRIPTIONS[invite.role]


def describe_invite(settings: Settings, invite: Invite) -> list[str]:
    app_name = invite.store.name if invite.store.slug in settings.branded_apps else "Awning"
    outlet_clause = f" at {invite.outlet_name}" if invite.outlet_name else ""
    return [
        f"{invite.store.name} has invited you to be {describe_role(invite)}{outlet_clause}.",
        f"Install the {app_name} app on your phone, then open this invite there.",
    ]


def build_email(settings: Settings, store: Store, invite: Invite, token: str, to: str) -> OutgoingEmail:
    return build_branded_email(
        settings,
        store,
        to=to,
        lang="en",
        heading=f"Join {store.name}",
        paragraphs=[
            *describe_invite(settings, invite),
            f"The link works for {TOKEN_LIFETIME.days} days. You can also just sign in as {to}.",
        ],
        button=EmailLink("Accept the invite", f"{settings.public_base_url}/invite/{token}"),
    )


def render_page(settings: Settings, store: Store, invite: Invite, token: str) -> str:
    return render_branded_page(
        settings,
        store,
        lang="en",
        heading=f"Join {store.name}",
        paragraphs=describe_invite(settings, invite),
        button=EmailLink("Open in the app", f"{settings.get_app_scheme(store.slug)}://invite/{token}"),
    )


def render_expired_page(settings: Settings) -> str:
    return render_branded_page(
        settings,
        Store(name="Awning", palette=Palette.PURPLE),
        lang="en",
        heading="This invite link no longer works",
        paragraphs=["It has expired, or a newer one replaced it. Ask the store to send it again."],
    )
