"""Chooses a visitor's language, and formats text, money and times in it."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, time
from itertools import groupby
from typing import Any
from zoneinfo import ZoneInfo

from babel import Locale, dates, localedata, numbers
from babel.core import get_global

from awning.core import translation
from awning.core.clock import get_current_time, get_local_date
from awning.core.errors import AppError
from awning.core.languages import localize_name
from awning.core.schemas import ErrorBody
from awning.features.scheduling.schemas import Slot
from awning.features.storefront.schemas import Storefront

LANGUAGE_TAG_PATTERN = re.compile(r"\b[a-z]{2,3}(?:-[A-Z][a-z]{3})?(?:-[A-Z]{2})?\b")
MAX_ACCEPT_LANGUAGE_LENGTH = 200
# Tags that browsers send for a locale which has another name in Babel.
TAG_ALIASES = {"no": "nb", "tl": "fil", "zh-HK": "zh-Hant", "zh-MO": "zh-Hant", "zh-TW": "zh-Hant", "zh-CN": "zh-Hans"}
RELATIVE_DAY_KEYS = {-1: "common.yesterday", 0: "common.today", 1: "common.tomorrow"}
WEBSITE_ERROR_KEYS = {"cart_full": "website.cartFull", "cross_origin_request": "website.formExpired"}


def parse_accept_language(header: str) -> list[Locale]:
    """Return the known locales of `header`, which browsers list in order of preference."""
    tags = [TAG_ALIASES.get(tag, tag) for tag in LANGUAGE_TAG_PATTERN.findall(header[:MAX_ACCEPT_LANGUAGE_LENGTH])]
    known_tags = [tag if localedata.exists(tag.replace("-", "_")) else tag.partition("-")[0] for tag in tags]
    return [translation.load_locale(tag) for tag in known_tags if localedata.exists(tag.replace("-", "_"))]


def negotiate_lang(store: Storefront, browser_locales: list[Locale]) -> str:
    for locale in browser_locales:
        if (lang_with_script := f"{locale.language}-{locale.script}") in store.langs:
            return lang_with_script
        if matching_langs := [lang for lang in store.langs if lang.partition("-")[0] == locale.language]:
            return matching_langs[0]
    return store.default_lang


def choose_date_locale(lang: str, browser_locales: list[Locale]) -> Locale:
    """Return the browser's regional variant of `lang`, which decides between 12-hour and 24-hour times."""
    return next((locale for locale in browser_locales if locale.language == lang), translation.load_locale(lang))


def get_script(lang: str) -> str:
    """Return the ISO 15924 code of the script that `lang` is written in."""
    locale = translation.load_locale(lang)
    return locale.script or str(get_global("likely_subtags")[locale.language].split("_")[1])


@dataclass(frozen=True)
class Formatter:
    store: Storefront
    lang: str
    date_locale: Locale

    def translate_text(self, key: str, **values: Any) -> str:
        return translation.translate_text(self.store, self.lang, key, **values)

    def localize_name(self, names: Mapping[str, str]) -> str:
        return localize_name(names, self.lang, self.store.default_lang)

    def describe_error(self, error: AppError | ErrorBody) -> str:
        """Return the string for `error.code`. A parameter such as `minOrderMinor` becomes the amount `minOrder`."""
        amounts = {
            name.removesuffix("Minor"): self.format_money(value)
            for name, value in error.params.items()
            if name.endswith("Minor")
        }
        try:
            return self.translate_text(
                WEBSITE_ERROR_KEYS.get(error.code, f"errors.{error.code}"), **error.params | amounts
            )
        except KeyError:
            return self.translate_text("errors.unknown")

    def format_money(self, amount_minor: int) -> str:
        return translation.format_money(amount_minor, self.store.currency, self.lang)

    def format_distance(self, distance_km: float) -> str:
        distance = numbers.format_decimal(distance_km, "#,##0.#", self.date_locale)
        return self.translate_text("common.kilometres", distance=distance)

    def format_weekday(self, weekday: int) -> str:
        return str(dates.get_day_names("wide", "stand-alone", self.date_locale)[weekday])

    def format_time_of_day(self, time_of_day: str) -> str:
        text = dates.format_time(time.fromisoformat(time_of_day), "short", locale=self.date_locale)
        return translation.isolate_text(self.lang, text)

    def format_time(self, instant: datetime, time_zone: str) -> str:
        text = dates.format_time(instant, "short", ZoneInfo(time_zone), self.date_locale)
        return translation.isolate_text(self.lang, text)

    def format_day(self, instant: datetime, time_zone: str) -> str:
        local_date, today = get_local_date(instant, time_zone), get_local_date(get_current_time(), time_zone)
        if key := RELATIVE_DAY_KEYS.get((local_date - today).days):
            return self.translate_text(key)
        skeleton = "MMMEd" if local_date.year == today.year else "yMMMd"
        return dates.format_skeleton(skeleton, instant, ZoneInfo(time_zone), locale=self.date_locale)

    def format_day_and_time(self, instant: datetime, time_zone: str) -> str:
        return f"{self.format_day(instant, time_zone)}, {self.format_time(instant, time_zone)}"

    def format_slot(self, start: datetime, end: datetime, time_zone: str) -> str:
        return f"{self.format_day_and_time(start, time_zone)}–{self.format_time(end, time_zone)}"

    def group_slots_by_day(self, sorted_slots: list[Slot], time_zone: str) -> dict[str, list[Slot]]:
        groups = [list(slots) for _, slots in groupby(sorted_slots, lambda slot: get_local_date(slot.start, time_zone))]
        return {self.format_day(slots[0].start, time_zone): slots for slots in groups}
