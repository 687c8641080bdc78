from uuid import UUID

from awning.core.errors import ConflictError
from awning.models.subscriptions import Subscription


class PlanExistsError(ConflictError):
    code = "subscription_plan_exists"

    def __init__(self, item_id: UUID, interval_days: int) -> None:
        super().__init__(f"item_id={item_id} already has a plan with interval_days={interval_days}")


class SubscriptionActionNotAllowedError(ConflictError):
    code = "subscription_action_not_allowed"

    def __init__(self, subscription: Subscription, action: str) -> None:
        super().__init__(
            f"action={action} is not allowed with status={subscription.status},"
            f" current_slot_start={subscription.current_slot_start} and next_slot_start={subscription.next_slot_start}"
        )
