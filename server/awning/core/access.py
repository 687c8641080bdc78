"""Who is calling, and which actions their role permits."""

from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from awning.core.errors import ForbiddenError


class PrincipalType(StrEnum):
    STAFF = auto()
    CUSTOMER = auto()


class Role(StrEnum):
    ADMIN = auto()
    MANAGER = auto()
    AGENT = auto()
    CUSTOMER = auto()
    PUBLIC = auto()


class Permission(StrEnum):
    # Granted to a manager individually.
    MANAGE_ORDERS = auto()
    MANAGE_STOCK = auto()
    MANAGE_DELIVERY = auto()
    REPLY_TO_CHAT = auto()
    ISSUE_REFUNDS = auto()
    VIEW_REPORTS = auto()
    MANAGE_CATALOG = auto()
    # Implied by a role.
    MANAGE_STORE = auto()
    VIEW_DASHBOARD = auto()
    PERFORM_DELIVERY = auto()


DEFAULT_MANAGER_PERMISSIONS = frozenset(
    {Permission.MANAGE_ORDERS, Permission.MANAGE_STOCK, Permission.MANAGE_DELIVERY, Permission.REPLY_TO_CHAT}
)
GRANTABLE_PERMISSIONS = DEFAULT_MANAGER_PERMISSIONS | {
    Permission.ISSUE_REFUNDS,
    Permission.VIEW_REPORTS,
    Permission.MANAGE_CATALOG,
}


def resolve_permissions(role: Role, granted_permissions: list[str]) -> frozenset[Permission]:
    match role:
        case Role.ADMIN:
            return GRANTABLE_PERMISSIONS | {Permission.MANAGE_STORE, Permission.VIEW_DASHBOARD}
        case Role.MANAGER:
            return GRANTABLE_PERMISSIONS.intersection(map(Permission, granted_permissions)) | {
                Permission.VIEW_DASHBOARD
            }
        case Role.AGENT:
            return frozenset({Permission.PERFORM_DELIVERY})
        case _:
            return frozenset()


@dataclass(frozen=True)
class Caller:
    """A request's unverified claim. MySQL resolves it to a `Scope`."""

    token_hash: bytes | None
    store_id: UUID
    principal_type: PrincipalType


@dataclass(frozen=True)
class Scope:
    store_id: UUID
    role: Role
    user_id: UUID | None
    member_id: UUID | None
    outlet_id: UUID | None
    customer_id: UUID | None
    permissions: frozenset[Permission]

    def require_permission(self, *accepted_permissions: Permission) -> None:
        """Raise `ForbiddenError` unless the scope holds at least one of `accepted_permissions`."""
        if self.permissions.isdisjoint(accepted_permissions):
            raise ForbiddenError(f"role={self.role} lacks permission {' or '.join(accepted_permissions)}")
