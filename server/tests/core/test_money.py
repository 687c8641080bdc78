import pytest

from awning.core.money import allocate_amount, calculate_included_tax
from awning.core.translation import format_money
from awning.features.orders.rules import calculate_discount


@pytest.mark.parametrize(
    ("amount_minor", "weights", "expected_shares"),
    [(100, [1, 1, 1], [34, 33, 33]), (10, [14, 86], [1, 9]), (5, [0, 7], [0, 5]), (0, [0, 0], [0, 0])],
)
def test_amount_is_allocated_by_largest_remainder(amount_minor, weights, expected_shares):
    assert allocate_amount(amount_minor, weights) == expected_shares


def test_included_tax_is_the_tax_share_of_the_gross_amount():
    assert calculate_included_tax(gross_minor=1200, tax_rate_bps=2000) == 200


@pytest.mark.parametrize(
    ("percent", "fixed_minor", "expected_minor"), [(10, None, 11), (150, None, 105), (None, 500, 105), (None, None, 0)]
)
def test_discount_rounds_half_up_and_never_exceeds_the_subtotal(percent, fixed_minor, expected_minor):
    assert calculate_discount(105, percent, fixed_minor) == expected_minor


@pytest.mark.parametrize(
    ("currency", "lang", "expected_text"),
    [("GBP", "en", "£12.50"), ("JPY", "en", "¥1,250"), ("IQD", "en", "IQD1.250"), ("EUR", "de", "12,50\xa0€")],
)
def test_money_is_formatted_with_the_iso_exponent(currency, lang, expected_text):
    assert format_money(1250, currency, lang) == expected_text
