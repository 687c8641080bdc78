from datetime import datetime

from sqlalchemy import BINARY
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
