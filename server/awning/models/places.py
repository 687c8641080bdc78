from sqlalchemy import Index, String, true
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import Base, build_exact_string_type


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (Index(None, "search_name", "population", "lat", "lon"), Index(None, "lat", "lon"))

    id: Mapped[int] = mapped_column(primary_key=True)
    search_name: Mapped[str] = mapped_column(build_exact_string_type(120))
    label: Mapped[str] = mapped_column(String(255))
    lat: Mapped[float]
    lon: Mapped[float]
    region: Mapped[str]
    country_code: Mapped[str] = mapped_column(String(2))
    time_zone: Mapped[str] = mapped_column(String(64))
    population: Mapped[int] = mapped_column(default=0)
    # False for a house. Any other place's position is the centre of a locality, street or postcode.
    approximate: Mapped[bool] = mapped_column(server_default=true())
