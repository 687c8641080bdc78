from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel, Field, Json

from awning.core.access import Permission, Role
from awning.core.schemas import Email, LanguageCode, Name, PatchSchema, Phone, Schema, ShortText, define_patch_field
from awning.features.stores.schemas import StoreSummary

MAX_NAME_LENGTH = 120


class SignInMethods(Schema):
    apple: bool


class SignInCodeRequest(Schema):
    email: Email
    lang: LanguageCode = "en"
    # The storefront that the user is signing in to, which the email is then sent as.
    store_slug: str | None = Field(default=None, max_length=64)


class SignInCodeVerification(Schema):
    email: Email
    code: str = Field(max_length=32)


class AppleAuthorizationQuery(BaseModel):
    """OAuth's own parameter names, which expo-auth-session sends. `code_challenge` uses the S256 method."""

    state: ShortText
    redirect_uri: ShortText
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")


class AppleName(Schema):
    first_name: str | None = None
    last_name: str | None = None

    def format_full_name(self) -> str:
        return " ".join(filter(None, (self.first_name, self.last_name)))[:MAX_NAME_LENGTH]


class AppleUser(Schema):
    name: AppleName = AppleName()


class AppleCallback(Schema):
    state: ShortText
    code: str = Field(default="", max_length=500)
    error: ShortText = ""
    # Apple sends this only on the user's first authorization.
    user: Json[AppleUser] | None = None


class AppleCodeExchange(Schema):
    code: ShortText
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class UserUpdate(PatchSchema):
    name: Name = define_patch_field()
    phone: Phone = define_patch_field()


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


class BlockerKind(StrEnum):
    OPEN_ORDERS = auto()
    CARRYING_GOODS = auto()
    CASH_IN_HAND = auto()
    LAST_ADMIN = auto()


class DeletionBlocker(Schema):
    kind: BlockerKind
    store_name: str
