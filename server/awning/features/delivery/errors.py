from uuid import UUID

from awning.core.errors import ConflictError, UnprocessableError


class AgentUnavailableError(ConflictError):
    code = "agent_unavailable"

    def __init__(self, agent_id: UUID, outlet_id: UUID) -> None:
        super().__init__(f"agent_id={agent_id} is not an active agent of outlet_id={outlet_id}")


class AgentTaskLimitError(ConflictError):
    code = "agent_task_limit_reached"

    def __init__(self, agent_id: UUID, max_task_count: int) -> None:
        super().__init__(
            f"agent_id={agent_id} already has max_task_count={max_task_count} active tasks",
            params={"maxTaskCount": max_task_count},
        )


class AgentCarryingGoodsError(ConflictError):
    code = "agent_carrying_goods"

    def __init__(self, agent_id: UUID, order_number: int) -> None:
        super().__init__(
            f"agent_id={agent_id} has picked up order_number={order_number}", params={"orderNumber": order_number}
        )


class AgentHoldingCashError(ConflictError):
    code = "agent_holding_cash"

    def __init__(self, agent_id: UUID, cash_in_hand_minor: int) -> None:
        super().__init__(
            f"agent_id={agent_id} has cash_in_hand_minor={cash_in_hand_minor}",
            params={"cashInHandMinor": cash_in_hand_minor},
        )


class HandoverExceedsBalanceError(ConflictError):
    code = "handover_exceeds_balance"

    def __init__(self, amount_minor: int, cash_in_hand_minor: int) -> None:
        super().__init__(
            f"amount_minor={amount_minor} exceeds cash_in_hand_minor={cash_in_hand_minor}",
            params={"cashInHandMinor": cash_in_hand_minor},
        )


class LocationPermissionRequiredError(ConflictError):
    code = "location_permission_required"

    def __init__(self, agent_id: UUID) -> None:
        super().__init__(f"the phone of agent_id={agent_id} has not reported location permission as granted")


class ProofPhotoRequiredError(UnprocessableError):
    code = "proof_photo_required"

    def __init__(self) -> None:
        super().__init__("an agent must send a proof photo in the multipart field `file`")
