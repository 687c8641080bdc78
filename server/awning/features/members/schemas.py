from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from awning.core.access import GRANTABLE_PERMISSIONS, Permission, Role
from awning.core.pagination import IdentifiedSchema, PageRequest
from awning.core.schemas import Email, PatchSchema, Phone, Schema, ShortText, define_patch_field
from awning.features.stores.schemas import StoreSummary
from awning.models.members import MemberStatus


def normalize_permissions(permissions: list[Permission]) -> list[Permission]:
    if implied_permissions := set(permissions) - GRANTABLE_PERMISSIONS:
        raise ValueError(f"perms={', '.join(sorted(implied_permissions))} cannot be granted to a manager")
    return sorted(set(permissions))


StaffRole = Literal[Role.ADMIN, Role.MANAGER, Role.AGENT]
GrantedPermissions = Annotated[list[Permission], Field(max_length=20), AfterValidator(normalize_permissions)]


class MemberInvite(Schema):
    """A manager needs `outlet_id`, and gets the default permissions unless `perms` is given."""

    email: Email
    role: StaffRole
    outlet_id: UUID | None = None
    name: ShortText = ""
    phone: Phone = ""
    perms: GrantedPermissions | None = None


class MemberUpdate(PatchSchema):
    role: StaffRole = define_patch_field()
    outlet_id: UUID | None = define_patch_field()
    name: ShortText = define_patch_field()
    phone: Phone = define_patch_field()
    perms: GrantedPermissions = define_patch_field()


class MemberQuery(PageRequest):
    outlet_id: UUID | None = None
    status: Literal[MemberStatus.INVITED, MemberStatus.ACTIVE] | None = None


class MemberDetail(IdentifiedSchema):
    store_id: UUID
    user_id: UUID | None
    outlet_id: UUID | None
    email: str
    name: str
    phone: str
    role: Role
    perms: list[Permission]
    status: MemberStatus
    invited_at: datetime | None


class Invite(IdentifiedSchema):
    """What the invited person sees. `id` is the member's."""

    store: StoreSummary
    outlet_name: str | None
    # None once accepted, so that a forwarded link does not reveal who used it.
    email: str | None
    role: Role
