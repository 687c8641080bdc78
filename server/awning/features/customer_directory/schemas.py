from datetime import datetime

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import LongText, Schema


class CustomerSales(Schema):
    order_count: int = 0
    spend_minor: int = 0
    last_order_at: datetime | None = None


class CustomerSummary(IdentifiedSchema, CustomerSales):
    name: str
    email: str
    phone: str
    marketing_opt_in: bool


class CustomerDetail(CustomerSummary):
    lang: str
    created_at: datetime
    # Always empty for a manager, whose scope has no notes.
    note: str


class CustomerNoteInput(Schema):
    text: LongText
