import re
from datetime import UTC, datetime
from pathlib import Path
from types import SimpleNamespace

import pytest

import awning
from awning.core.languages import LANGUAGES
from awning.core.translation import format_money, load_locale, load_strings, translate_text
from awning.features.order_emails.receipts import format_placement_time
from awning.models.stores import Store

PACKAGE_DIRECTORY = Path(awning.__file__).parent
# These start with the name of a section, and are not keys.
EVENT_TYPES = {"chat.read", "inbox.message", "order.updated", "payment.captured", "payment.failed"}


def list_used_keys():
    sections = "|".join({key.partition(".")[0] for key in load_strings("en")})
    paths = [*PACKAGE_DIRECTORY.rglob("*.py"), *PACKAGE_DIRECTORY.rglob("*.jinja")]
    sources = "\n".join(path.read_text(encoding="utf-8") for path in paths)
    return set(re.findall(rf"[\"']((?:{sections})\.(?!js\b|css\b)\w+)[\"']", sources)) - EVENT_TYPES


def test_every_key_in_the_source_has_a_string():
    used_keys = list_used_keys()

    unsuffixed_keys = {key.partition("_")[0] for key in load_strings("en")}

    assert "auth.emailSubject" in used_keys
    assert used_keys - load_strings("en").keys() - unsuffixed_keys == set()


@pytest.mark.parametrize("lang", LANGUAGES)
def test_language_has_the_plural_categories_of_babel(lang):
    assert load_locale(lang).plural_form.tags | {"other"} == set(LANGUAGES[lang].plural_categories)


@pytest.mark.parametrize("lang", LANGUAGES)
def test_money_is_readable(lang):
    assert re.search(r"12[.,]50", format_money(1250, "USD", lang))


@pytest.mark.parametrize("lang", LANGUAGES)
def test_receipt_time_is_readable(lang):
    order = SimpleNamespace(created_at=datetime(2020, 3, 17, 15, 45, tzinfo=UTC), time_zone="UTC")

    assert re.search(r"17.* · .*(15|3)[:.]45", format_placement_time(order, lang))


@pytest.mark.parametrize(("count", "expected_text"), [(2, "صنفان"), (3, "3 أصناف"), (11, "11 صنفًا")])
def test_count_selects_the_arabic_plural_form(count, expected_text):
    assert translate_text(None, "ar", "common.itemCount", count=count) == expected_text


@pytest.mark.parametrize(
    ("business_type", "expected_text"), [("grocery", "Place order"), ("beauty", "Book"), ("laundry", "Place order")]
)
def test_visit_variant_applies_only_to_a_visit_store(business_type, expected_text):
    assert translate_text(Store(business_type=business_type), "en", "checkout.placeOrder") == expected_text


@pytest.mark.parametrize(
    ("business_type", "expected_text"), [("grocery", "Shop now"), ("beauty", "Book now"), ("laundry", "Book now")]
)
def test_service_variant_applies_to_every_service_store(business_type, expected_text):
    assert translate_text(Store(business_type=business_type), "en", "inbox.shopNow") == expected_text


def test_variant_combines_with_the_plural_form():
    assert translate_text(Store(business_type="beauty"), "ru", "common.itemCount", count=5) == "5 услуг"


def test_variant_combines_with_a_context():
    text = translate_text(Store(business_type="beauty"), "en", "subscription.renewalHint", context="cash")

    assert text == "We make each booking for you the day before."


def test_value_is_isolated_in_a_right_to_left_language():
    assert translate_text(None, "ar", "checkout.applied", code="10-OFF") == "تم تطبيق \u200f\u206810-OFF\u2069"


def test_sign_in_code_has_no_invisible_characters_around_it():
    assert " 012345،" in translate_text(None, "ar", "auth.emailBody", code="012345")


def test_latin_currency_symbol_stays_in_one_piece_right_to_left():
    assert "\u2068US$\u2069" in format_money(1250, "USD", "ar")
