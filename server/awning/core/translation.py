"""Reads the customer strings in `awning/locales`, which use i18next's placeholders and plural suffixes."""

import json
import re
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Protocol

from babel import Locale
from babel.numbers import format_currency

from awning.core.languages import LANGUAGES
from awning.core.money import CURRENCY_EXPONENTS

FALLBACK_LANG = "en"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
LATIN_CURRENCY_SYMBOL_PATTERN = re.compile(r"[A-Z]+[^\s\d]?")
# A later variant overrides an earlier one.
VARIANTS_BY_FULFILLMENT_TYPE = {"delivery": [], "visit": ["service", "visit"], "round_trip": ["service", "round_trip"]}


class HasFulfillmentType(Protocol):
    @property
    def fulfillment_type(self) -> str: ...


@cache
def load_strings(lang: str) -> dict[str, str]:
    """Return the strings of `lang` by `section.key`."""
    sections = json.loads((files("awning") / "locales" / f"{lang}.json").read_bytes())
    return {f"{section}.{key}": text for section, strings in sections.items() for key, text in strings.items()}


@cache
def load_variant_strings(lang: str, fulfillment_type: str) -> dict[str, str]:
    """Return the strings of `lang`, in which each `key_{variant}` of `fulfillment_type` replaces `key`."""
    strings = dict(load_strings(lang))
    for variant in VARIANTS_BY_FULFILLMENT_TYPE[fulfillment_type]:
        suffix_pattern = re.compile(rf"_{variant}(?=(_(zero|one|two|few|many|other))?$)")
        strings |= {suffix_pattern.sub("", key): text for key, text in strings.items() if suffix_pattern.search(key)}
    return strings


@cache
def load_locale(lang: str) -> Locale:
    return Locale.parse(lang, sep="-")


def wrap_in_isolate(text: str) -> str:
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def isolate_text(lang: str, text: str) -> str:
    """In a right-to-left `lang`, stop `text` and the text around it from reordering each other."""
    # Plain digits need no isolation, and a sign-in code must be copied without invisible characters.
    if LANGUAGES[lang].direction == "ltr" or text.isdecimal():
        return text
    # The mark keeps a sentence right to left when it starts with a Latin name.
    return "\N{RIGHT-TO-LEFT MARK}" + wrap_in_isolate(text)


def translate_text(store: HasFulfillmentType | None, lang: str, key: str, **values: str | int) -> str:
    """Return the string `key` in `lang` and in the wording of `store`.

    A `context` value selects `key_{context}` where it exists, and a `count` value selects a plural form.
    """
    fulfillment_type = store.fulfillment_type if store else "delivery"
    count = values.get("count")
    context_suffixes = [f"_{values['context']}", ""] if "context" in values else [""]
    plural_suffixes = [f"_{load_locale(lang).plural_form(count)}", "_other", ""] if isinstance(count, int) else [""]
    suffixes = [context + plural for context in context_suffixes for plural in plural_suffixes]
    for strings_lang in (lang, FALLBACK_LANG):
        strings = load_variant_strings(strings_lang, fulfillment_type)
        for suffix in suffixes:
            if key + suffix in strings:
                return PLACEHOLDER_PATTERN.sub(
                    lambda match: isolate_text(lang, str(values[match[1]])), strings[key + suffix]
                )
    raise KeyError(f"key={key} is missing from the locale files")


def format_money(amount_minor: int, currency: str, lang: str) -> str:
    """Format with the ISO 4217 exponent of `currency`, which differs from Babel's for some currencies."""
    exponent = CURRENCY_EXPONENTS[currency]
    locale = load_locale(lang)
    fraction_pattern = f".{'0' * exponent}" if exponent else ""
    pattern = locale.currency_formats["standard"].pattern.replace(".00", fraction_pattern)
    amount = format_currency(Decimal(amount_minor).scaleb(-exponent), currency, pattern, locale, currency_digits=False)
    if LANGUAGES[lang].direction == "ltr":
        return amount
    # Right to left, a symbol such as "US$" would show as "$US".
    return isolate_text(lang, LATIN_CURRENCY_SYMBOL_PATTERN.sub(lambda match: wrap_in_isolate(match[0]), amount))
