from datetime import datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import get_timezone_gmt

from awning.features.scheduling.schemas import TimeZoneOption


@cache
def load_country_names() -> dict[str, str]:
    """Return the country of each time zone in the IANA database's zone.tab, which omits obsolete names."""
    lines = (files("tzdata") / "zoneinfo/zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {time_zone: Locale("en").territories[country_code] for country_code, _, time_zone, *_ in rows}


def list_time_zones(now: datetime) -> list[TimeZoneOption]:
    return [
        TimeZoneOption(
            name=name, country_name=country_name, offset=get_timezone_gmt(now.astimezone(ZoneInfo(name)), locale="en")
        )
        for name, country_name in sorted(load_country_names().items())
    ]
