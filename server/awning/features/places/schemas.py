from pydantic import Field

from awning.core.schemas import Latitude, Longitude, Schema, TimeZone


class Position(Schema):
    lat: Latitude
    lon: Longitude


class PlaceQuery(Schema):
    q: str = Field(max_length=200)
    # Results near this position, or else in this time zone, rank first.
    lat: Latitude | None = None
    lon: Longitude | None = None
    time_zone: TimeZone | None = None


class PlaceDetail(Schema):
    label: str
    lat: float
    lon: float
    approximate: bool
    region: str
    time_zone: str
    currency: str | None
