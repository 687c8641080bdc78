"""Arithmetic on integer minor units."""

import json
from collections.abc import Sequence
from importlib.resources import files

CURRENCY_EXPONENTS: dict[str, int] = json.loads((files("awning.core") / "data/currency_exponents.json").read_bytes())
MAX_AMOUNT_MINOR = 10**10
BASIS_POINTS_PER_UNIT = 10_000


def divide_half_up(numerator: int, denominator: int) -> int:
    return (2 * numerator + denominator) // (2 * denominator)


def calculate_included_tax(gross_minor: int, tax_rate_bps: int) -> int:
    """Return the part of the tax-inclusive `gross_minor` that is tax."""
    return divide_half_up(gross_minor * tax_rate_bps, BASIS_POINTS_PER_UNIT + tax_rate_bps)


def allocate_amount(amount_minor: int, weights: Sequence[int]) -> list[int]:
    """Split `amount_minor` in proportion to `weights` by largest remainder. All-zero weights get zero shares."""
    total_weight = sum(weights)
    if total_weight == 0:
        return [0] * len(weights)
    shares = [amount_minor * weight // total_weight for weight in weights]
    indexes_by_remainder = sorted(
        range(len(weights)), key=lambda index: -(amount_minor * weights[index] % total_weight)
    )
    for index in indexes_by_remainder[: amount_minor - sum(shares)]:
        shares[index] += 1
    return shares
