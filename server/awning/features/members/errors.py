from uuid import UUID

from awning.core.access import Role
from awning.core.errors import ConflictError, UnprocessableError


class MemberExistsError(ConflictError):
    code = "member_exists"

    def __init__(self, store_id: UUID) -> None:
        super().__init__(f"email already belongs to an invited or active member of store_id={store_id}")


class LastAdminError(ConflictError):
    code = "last_admin"

    def __init__(self, member_id: UUID) -> None:
        super().__init__(f"member_id={member_id} is the only active admin of the store")


class AgentHasTasksError(ConflictError):
    code = "agent_has_tasks"

    def __init__(self, active_task_count: int) -> None:
        super().__init__(f"outlet_id cannot change while the agent has active_task_count={active_task_count}")


class InviteAcceptedError(ConflictError):
    code = "invite_accepted"

    def __init__(self, member_id: UUID) -> None:
        super().__init__(f"invite of member_id={member_id} is already accepted")


class OutletRequiredError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__("outletId is required for role=manager", params={"fields": ["outletId"]})


class RoleChangeError(UnprocessableError):
    def __init__(self, current_role: Role, requested_role: Role) -> None:
        super().__init__(f"role={current_role} cannot change to role={requested_role}", params={"fields": ["role"]})
