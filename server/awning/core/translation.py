"""Reads the customer strings in `awning/locales`, which use i18next's placeholders and plural suffixes."""

import json
import re
from decimal import Decimal
from functools import cache
from importlib.resources import files

from babel import Locale
from babel.numbers import format_currency

from awning.core.money import CURRENCY_EXPONENTS

FALLBACK_LANG = "en"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


@cache
def load_strings(lang: str) -> dict[str, str]:
    """Return the strings of `lang` by `section.key`."""
    path = files("awning") / "locales" / f"{lang}.json"
    sections = json.loads(path.read_bytes()) if path.is_file() else {}
    return {f"{section}.{key}": text for section, strings in sections.items() for key, text in strings.items()}


@cache
def load_locale(lang: str) -> Locale:
    return Locale.parse(lang, sep="-")


def translate_text(lang: str, key: str, **values: str | int) -> str:
    """Return the string `key` in `lang`. A `context` value selects a variant, and a `count` value a plural form."""
    count = values.get("count")
    suffixes = [f"_{values['context']}"] if "context" in values else []
    if isinstance(count, int):
        suffixes += [f"_{load_locale(lang).plural_form(count)}", "_other"]
    for strings in (load_strings(lang), load_strings(FALLBACK_LANG)):
        for suffix in (*suffixes, ""):
            if key + suffix in strings:
                return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), strings[key + suffix])
    raise KeyError(f"key={key} is missing from the locale files")


def format_money(amount_minor: int, currency: str, lang: str) -> str:
    """Format with the ISO 4217 exponent of `currency`, which differs from Babel's for some currencies."""
    exponent = CURRENCY_EXPONENTS[currency]
    locale = load_locale(lang)
    fraction_pattern = f".{'0' * exponent}" if exponent else ""
    pattern = locale.currency_formats["standard"].pattern.replace(".00", fraction_pattern)
    return format_currency(Decimal(amount_minor).scaleb(-exponent), currency, pattern, locale, currency_digits=False)
