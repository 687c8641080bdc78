from datetime import datetime
from uuid import UUID

from pydantic import Field

from awning.core.pagination import IdentifiedSchema, PageRequest
from awning.core.schemas import Note, Schema


class RatingInput(Schema):
    star_count: int = Field(ge=1, le=5)
    comment: Note = ""


class RatingFilter(Schema):
    customer_id: UUID | None = None
    outlet_id: UUID | None = None
    order_id: UUID | None = None


class RatingQuery(PageRequest, RatingFilter):
    pass


class RatingDetail(IdentifiedSchema):
    order_id: UUID
    order_number: int
    customer_id: UUID
    customer_name: str
    star_count: int
    comment: str
    created_at: datetime


class RatingSummary(Schema):
    rating_count: int
    average_star_count: float | None
