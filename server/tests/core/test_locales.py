"""Checks that each language has a file in `awning/locales` that matches `en.json`."""

import re
from collections import Counter
from functools import cache

import pytest

from awning.core.languages import LANGUAGES
from awning.core.translation import PLACEHOLDER_PATTERN, load_locale, load_strings

PLURAL_SUFFIX_PATTERN = re.compile(r"_(zero|one|two|few|many|other)$")
MAX_ENGLISH_RATIO = 0.15
# Neighbours such as Bosnian and Croatian share many short labels.
MAX_SHARED_RATIO = 0.8

pytestmark = pytest.mark.parametrize("lang", LANGUAGES)


def get_english_text(key):
    return load_strings("en")[PLURAL_SUFFIX_PATTERN.sub("_other", key)]


@cache
def list_single_number_suffixes(lang):
    """Return the suffix of each plural form that one number alone selects, such as the Arabic dual."""
    number_counts = Counter(map(load_locale(lang).plural_form, range(200)))
    return tuple(f"_{category}" for category, number_count in number_counts.items() if number_count == 1)


def list_placeholders(lang, key, text):
    is_count_optional = key.endswith(list_single_number_suffixes(lang))
    return sorted(name for name in PLACEHOLDER_PATTERN.findall(text) if name != "count" or not is_count_optional)


def calculate_shared_ratio(lang, other_lang):
    return len(load_strings(lang).items() & load_strings(other_lang).items()) / len(load_strings(lang))


def test_locale_has_every_english_key_in_its_own_plural_categories(lang):
    expected_keys = {
        PLURAL_SUFFIX_PATTERN.sub(f"_{category}", key)
        for key in load_strings("en")
        for category in LANGUAGES[lang].plural_categories
    }

    assert load_strings(lang).keys() == expected_keys


def test_locale_keeps_the_english_placeholders(lang):
    mismatched_keys = [
        key
        for key, text in load_strings(lang).items()
        if list_placeholders(lang, key, text) != list_placeholders(lang, key, get_english_text(key))
    ]

    assert mismatched_keys == []


def test_locale_has_no_blank_string_or_broken_placeholder(lang):
    malformed_keys = [
        key
        for key, text in load_strings(lang).items()
        if not text.strip() or re.search(r"[{}]", PLACEHOLDER_PATTERN.sub("", text))
    ]

    assert malformed_keys == []


def test_locale_is_no_copy_of_another(lang):
    copied_langs = [
        other_lang
        for other_lang in LANGUAGES
        if calculate_shared_ratio(lang, other_lang) > (MAX_ENGLISH_RATIO if other_lang == "en" else MAX_SHARED_RATIO)
    ]

    assert copied_langs == [lang]
