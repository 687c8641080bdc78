from uuid import UUID

from pydantic import Field

from awning.core.access import Permission, Role
from awning.core.schemas import Email, LanguageCode, Schema
from awning.features.stores.schemas import StoreSummary


class SignInCodeRequest(Schema):
    email: Email
    lang: LanguageCode = "en"
    # The storefront that the user is signing in to, which the email is then sent as.
    store_slug: str | None = Field(default=None, max_length=64)


class SignInCodeVerification(Schema):
    email: Email
    code: str = Field(max_length=32)


class UserDetail(Schema):
    id: UUID
    email: str
    name: str
    phone: str


class SignInResult(Schema):
    token: str
    user: UserDetail


class Membership(Schema):
    id: UUID
    store: StoreSummary
    role: Role
    outlet_id: UUID | None
    permissions: list[Permission]


class Account(Schema):
    user: UserDetail
    memberships: list[Membership]
    storefronts: list[StoreSummary]
