from datetime import date

from awning.core.errors import UnprocessableError


class InvalidDateRangeError(UnprocessableError):
    code = "invalid_date_range"

    def __init__(self, from_date: date, to_date: date, max_day_count: int) -> None:
        super().__init__(
            f"from={from_date} and to={to_date} must span 1 to {max_day_count} days",
            params={"maxDayCount": max_day_count},
        )
