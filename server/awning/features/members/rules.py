from awning.core.access import DEFAULT_MANAGER_PERMISSIONS, Permission, Role, Scope
from awning.core.errors import ForbiddenError
from awning.features.members.errors import OutletRequiredError
from awning.features.members.schemas import MemberInvite
from awning.models.members import Member
from awning.models.stores import StoreMode


def list_default_permissions(mode: StoreMode) -> list[str]:
    """Return a new manager's permissions. A vendor's manager also edits the vendor's own items."""
    vendor_permissions = {Permission.MANAGE_CATALOG} if mode is StoreMode.MULTI else set()
    return sorted(DEFAULT_MANAGER_PERMISSIONS | vendor_permissions)


def require_authority(scope: Scope, member: Member | MemberInvite) -> None:
    """Allow an admin to act on any member, and a manager only on the agents of their own outlet."""
    is_own_agent = member.role is Role.AGENT and member.outlet_id == scope.outlet_id
    if scope.role is not Role.ADMIN and not is_own_agent:
        raise ForbiddenError(f"role={scope.role} may manage only agents of outlet_id={scope.outlet_id}")


def apply_role_constraints(member: Member) -> None:
    """Require an outlet of a manager, and clear the fields that the role of `member` does not use."""
    if member.role is Role.MANAGER and member.outlet_id is None:
        raise OutletRequiredError
    if member.role is not Role.MANAGER:
        member.perms = []
    if member.role is Role.ADMIN:
        member.outlet_id = None
