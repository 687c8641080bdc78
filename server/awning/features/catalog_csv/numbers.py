"""Reads numbers as spreadsheets of any locale write them, without floating point."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal
from functools import cache, lru_cache

from babel.numbers import get_currency_symbol

from awning.core.money import CURRENCY_EXPONENTS
from awning.features.catalog_csv.errors import CellError
from awning.features.catalog_csv.schemas import ProblemCode

MAX_NUMBER_LENGTH = 40
# A spreadsheet may write a calculated 2.5 as 2.4999999999999996.
FLOAT_TOLERANCE = Decimal("1e-6")
SEPARATOR_TRANSLATION = str.maketrans(
    {"٫": ".", "٬": None, " ": None, "'": None, "’": None, "\u200e": None, "\u200f": None}
)
AMOUNT_PATTERN = re.compile(r"([^\W\d]+\.|[^\d.,]*)([.,]?\d[\d.,]*?)(?:[.,/]-)?((?:[^\d.,]\D*)?)")
NUMBER_PATTERNS = {
    decimal: re.compile(rf"(\d*|(?!0)\d{{1,3}}(?:[{group}]\d{{2,3}})*[{group}]\d{{3}})(?:[{decimal}](\d*))?")
    for decimal, group in (".,", ",.")
}
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E[+-]\d{1,2}", re.IGNORECASE)
CURRENCY_SYMBOL_PATTERN = re.compile(r"[a-z]{0,3}[$£¥৳฿\u20a0-\u20c0]")
CURRENCY_ABBREVIATIONS = {
    "fr",
    "ft",
    "kr",
    "kč",
    "ksh",
    "lei",
    "r",
    "rm",
    "rp",
    "rs",
    "tl",
    "zł",
    "грн",
    "руб",
    "円",
    "元",
    "원",
}


def normalize_number(text: str) -> str:
    """Return `text` without spacing, or an empty string if it is too long to be a number."""
    return (
        unicodedata.normalize("NFKC", text).translate(SEPARATOR_TRANSLATION) if len(text) <= MAX_NUMBER_LENGTH else ""
    )


def is_currency_marker(marker: str) -> bool:
    return marker.upper() in CURRENCY_EXPONENTS or CURRENCY_SYMBOL_PATTERN.fullmatch(marker) is not None


def split_currency(text: str) -> tuple[str, str]:
    """Return the number in `text` and its lower-case currency symbol or code, which is empty if there is none."""
    if match := AMOUNT_PATTERN.fullmatch(normalize_number(text)):
        marker = (match[1] + match[3]).casefold().removesuffix(".")
        if not marker or marker in CURRENCY_ABBREVIATIONS:
            return match[2], ""
        if is_currency_marker(marker):
            return match[2], marker
    return text, ""


@cache
def list_currency_markers(currency: str) -> frozenset[str]:
    symbol = get_currency_symbol(currency, locale="en").casefold()
    return frozenset({currency.casefold(), symbol, symbol[-1]})


def list_readings(text: str) -> dict[str, Decimal]:
    """Return the value of `text` under each decimal separator with which it is a valid number."""
    number = normalize_number(text)
    return {
        separator: Decimal(f"0{match[1].replace(',', '').replace('.', '')}.{match[2] or ''}")
        for separator, pattern in NUMBER_PATTERNS.items()
        if (match := pattern.fullmatch(number)) and (match[1] or match[2])
    }


def detect_decimal_separator(prices: Iterable[str]) -> str | None:
    """Return the separator on which all unambiguous `prices` agree."""
    separators = set()
    for price in set(prices):
        readings = list_readings(split_currency(price)[0])
        if len(readings) == 1:
            separators.add(next(iter(readings)))
    return separators.pop() if len(separators) == 1 else None


def choose_reading(text: str, exponent: int, decimal_separator: str | None) -> Decimal:
    if len(text) <= MAX_NUMBER_LENGTH and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", "."))
    readings = list_readings(text)
    values = set(readings.values())
    if not values:
        raise CellError(ProblemCode.INVALID_NUMBER)
    if len(values) == 1:
        return values.pop()
    # What remains is one separator before exactly three digits, as in 1,250.
    if decimal_separator:
        return readings[decimal_separator]
    if exponent == 0:
        return max(values)
    if exponent == 3 and "." in text:
        return readings["."]
    raise CellError(ProblemCode.AMBIGUOUS_NUMBER)


@lru_cache(maxsize=4096)
def parse_scaled_integer(text: str, exponent: int, decimal_separator: str | None) -> int:
    """Return the number in `text` times 10 to the `exponent`: "2,5" with `exponent` 2 gives 250."""
    value = choose_reading(text, exponent, decimal_separator).scaleb(exponent)
    if abs(value - round(value)) > FLOAT_TOLERANCE:
        raise CellError(ProblemCode.TOO_PRECISE)
    return round(value)
