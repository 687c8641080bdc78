"""Renders the HTML templates of this package in a store's brand."""

from typing import Any
from urllib.parse import urljoin

from jinja2 import Environment, PackageLoader, StrictUndefined

from awning.core.languages import LANGUAGES
from awning.core.palettes import PALETTES
from awning.core.settings import Settings
from awning.models.stores import Store

TEMPLATES = Environment(
    loader=PackageLoader("awning.integrations"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_branded_html(template_name: str, settings: Settings, store: Store, lang: str, **values: Any) -> str:
    return TEMPLATES.get_template(template_name).render(
        store_name=store.name,
        logo_url=store.logo_url and urljoin(settings.public_base_url, store.logo_url),
        palette=PALETTES[store.palette],
        lang=lang,
        direction=LANGUAGES[lang].direction,
        **values,
    )
