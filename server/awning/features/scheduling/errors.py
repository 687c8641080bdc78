from datetime import datetime

from awning.core.errors import ConflictError


class OutletPausedError(ConflictError):
    code = "outlet_paused"

    def __init__(self) -> None:
        super().__init__("outlet has paused=True or active=False, and accepts no orders")


class OutletClosedError(ConflictError):
    code = "outlet_closed"

    def __init__(self) -> None:
        super().__init__("outlet is closed, so slot_start is required")


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"

    def __init__(self, slot_start: datetime | None) -> None:
        super().__init__(f"slot_start={slot_start} is full or outside the bookable hours")


class BookingOverlapError(ConflictError):
    code = "booking_overlap"

    def __init__(self, duration_min: int) -> None:
        super().__init__(f"duration_min={duration_min} extends the booking into a time that is at slot_capacity")
