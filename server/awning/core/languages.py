"""The supported languages, and the fallback rule for per-language names."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from importlib.resources import files


@dataclass(frozen=True)
class Language:
    code: str
    english_name: str
    native_name: str
    direction: str
    plural_categories: list[str]


LANGUAGES = {
    entry["code"]: Language(**entry)
    for entry in json.loads((files("awning.core") / "data/languages.json").read_bytes())
}


def localize_name(names: Mapping[str, str], lang: str | None, default_lang: str) -> str:
    """Return the name in `lang`, else in `default_lang`, else in any language."""
    return names.get(lang or default_lang) or names.get(default_lang) or next(iter(names.values()), "")
