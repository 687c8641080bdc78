import pytest

from awning.features.catalog_csv.errors import CellError
from awning.features.catalog_csv.numbers import detect_decimal_separator, parse_scaled_integer, split_currency


def parse_price(text, exponent=2, decimal_separator=None):
    return parse_scaled_integer(split_currency(text)[0], exponent, decimal_separator)


@pytest.mark.parametrize(
    "text",
    ["2.50", "2,5", "£2.50", "2,50\u00a0€", "GBP 2.50", "Rs. 2.50", "R$ 2,50", "٢٫٥٠", "२.५०", "2.4999999999999996"],
)
def test_price_is_read_in_any_notation(text):
    assert parse_price(text) == 250


@pytest.mark.parametrize(
    "text", ["125,000.00", "125.000,00", "125 000", "125’000.00", "1,25,000", "125000,-", "₹125000/-"]
)
def test_grouped_price_is_read(text):
    assert parse_price(text) == 12_500_000


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("free", "invalid_number"),
        ("-2.50", "invalid_number"),
        ("(2.50)", "invalid_number"),
        ("50p", "invalid_number"),
        ("99¢", "invalid_number"),
        ("2-3", "invalid_number"),
        ("1e3", "invalid_number"),
        ("9" * 5000, "invalid_number"),
        ("1,250", "ambiguous_number"),
        ("2.5051", "too_precise"),
    ],
    ids=lambda value: value[:16],
)
def test_unclear_price_is_refused(text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        parse_price(text)


@pytest.mark.parametrize(("other_price", "expected_minor"), [("2.50", 125_000), ("2,50", 125)])
def test_other_prices_settle_an_ambiguous_one(other_price, expected_minor):
    assert parse_price("1,250", decimal_separator=detect_decimal_separator(["1,250", other_price])) == expected_minor


@pytest.mark.parametrize(("text", "exponent", "expected_minor"), [("¥1,000", 0, 1000), ("1.250", 3, 1250)])
def test_currency_exponent_settles_an_ambiguous_price(text, exponent, expected_minor):
    assert parse_price(text, exponent) == expected_minor
