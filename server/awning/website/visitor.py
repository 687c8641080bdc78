"""What every page knows about its request: the store, the language, the cart and the session."""

from dataclasses import dataclass, replace
from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection

from awning.core.access import Caller, PrincipalType
from awning.features.accounts import tokens
from awning.features.storefront.schemas import Storefront, StorefrontOutlet
from awning.models.stores import StoreMode
from awning.routes.dependencies import AppServices, ClientAddress
from awning.services import Services
from awning.website.cached_catalog import CachedCatalog
from awning.website.cart_state import Cart
from awning.website.cookies import CookieJar, CookieName
from awning.website.localization import Formatter, choose_date_locale, negotiate_lang, parse_accept_language

WEBSITE_PREFIX = "/s"


@dataclass(frozen=True)
class Visitor:
    connection: HTTPConnection
    services: Services
    client_address: str
    anonymous_caller: Caller
    catalog: CachedCatalog
    store: Storefront
    cookies: CookieJar
    cart: Cart
    formatter: Formatter

    @property
    def lang(self) -> str:
        return self.formatter.lang

    @property
    def has_session(self) -> bool:
        return bool(self.cookies.get_value(CookieName.SESSION))

    @property
    def page_path(self) -> str:
        """The part of the request's path that follows the store's slug."""
        store_path = f"{WEBSITE_PREFIX}/{self.connection.path_params['slug']}"
        return self.connection.url.path.removeprefix(store_path)

    @property
    def outlet(self) -> StorefrontOutlet | None:
        """The outlet whose stock a single-vendor store shows: the one last viewed or quoted, or else the first."""
        if self.store.mode is StoreMode.MULTI or not self.store.outlets:
            return None
        outlet_id = self.cookies.get_value(CookieName.OUTLET)
        return next((outlet for outlet in self.store.outlets if str(outlet.id) == outlet_id), self.store.outlets[0])

    def find_outlet(self, outlet_id: UUID | None) -> StorefrontOutlet | None:
        return next((outlet for outlet in self.store.outlets if outlet.id == outlet_id), None)

    def require_token_hash(self) -> bytes:
        """Return the session's token hash. Without a session, `UnauthenticatedError` leads to the sign-in page."""
        return tokens.verify_token(self.services.settings.secret_key, self.cookies.get_value(CookieName.SESSION))

    def require_caller(self) -> Caller:
        return replace(self.anonymous_caller, token_hash=self.require_token_hash())

    def build_url(self, page_path: str = "", **parameters: object) -> str:
        """Return the URL of one of the store's pages, in the visitor's language. Empty `parameters` are left out."""
        if self.lang != self.store.default_lang:
            parameters.setdefault("lang", self.lang)
        query = urlencode({name: value for name, value in parameters.items() if value})
        return f"{self.cookies.path}{page_path}?{query}".removesuffix("?")

    def build_current_url(self, **parameters: object) -> str:
        kept_parameters = {name: self.connection.query_params.get(name) for name in ("q", "cursor", "next")}
        return self.build_url(self.page_path, **kept_parameters | parameters)

    def resolve_return_url(self, url: str) -> str:
        """Return `url` if it is a page of this store, and otherwise the landing page."""
        return url if url.startswith((f"{self.cookies.path}/", f"{self.cookies.path}?")) else self.build_url()


def load_visitor(
    connection: HTTPConnection, services: AppServices, client_address: ClientAddress, slug: str
) -> Visitor:
    catalog = CachedCatalog(services, services.database.catalog_cache.query_revision(slug))
    store = catalog.get_storefront()
    caller = Caller(None, store.id, PrincipalType.CUSTOMER)
    cookies = CookieJar(services.settings, f"{WEBSITE_PREFIX}/{store.slug}", connection.cookies)

    browser_locales = parse_accept_language(connection.headers.get("Accept-Language", ""))
    if connection.query_params.get("lang") in store.langs:
        cookies.set_value(CookieName.LANG, connection.query_params["lang"])
    saved_lang = cookies.get_value(CookieName.LANG)
    lang = saved_lang if saved_lang in store.langs else negotiate_lang(store, browser_locales)
    formatter = Formatter(store, lang, choose_date_locale(lang, browser_locales))

    cart = cookies.read_model(CookieName.CART, Cart)
    visitor = Visitor(connection, services, client_address, caller, catalog, store, cookies, cart, formatter)
    # Exception handlers cannot declare dependencies.
    connection.state.visitor = visitor
    return visitor


CurrentVisitor = Annotated[Visitor, Depends(load_visitor)]
