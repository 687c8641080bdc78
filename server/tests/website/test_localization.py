from types import SimpleNamespace

import pytest

from awning.core.languages import LANGUAGES
from awning.website.localization import negotiate_lang, parse_accept_language


@pytest.mark.parametrize(
    ("header", "expected_lang"), [("zh-TW,zh", "zh-Hant"), ("zh-CN,zh", "zh-Hans"), ("no", "nb"), ("tl", "fil")]
)
def test_browser_tag_selects_a_language_with_another_code(header, expected_lang):
    store = SimpleNamespace(langs=list(LANGUAGES), default_lang="en")

    assert negotiate_lang(store, parse_accept_language(header)) == expected_lang


def test_landing_page_renders_in_every_language(factory, browser):
    factory.update_store(langs=list(LANGUAGES))

    failing_langs = [
        lang for lang in LANGUAGES if f'<html lang="{lang}"' not in browser.open_page(f"?lang={lang}").text
    ]

    assert failing_langs == []
