"""robots.txt, the index of every store's sitemap, and those sitemaps."""

from fastapi import APIRouter, Response
from fastapi.responses import PlainTextResponse
from sqlalchemy import select

from awning.features.storefront import service as storefront_catalog
from awning.models.stores import Store
from awning.routes.dependencies import AppServices
from awning.website.pages.catalog import build_query
from awning.website.rendering import TEMPLATES
from awning.website.visitor import WEBSITE_PREFIX, CurrentVisitor

# The limit of the sitemap protocol, for a sitemap and for an index.
MAX_URL_COUNT = 50_000

router = APIRouter()
root_router = APIRouter()


def render_sitemap(root_tag: str, entry_tag: str, urls: list[str]) -> Response:
    template = TEMPLATES.get_template("sitemap.xml.jinja")
    content = template.render(root_tag=root_tag, entry_tag=entry_tag, urls=urls[:MAX_URL_COUNT])
    return Response(content, media_type="application/xml", headers={"Cache-Control": "public, max-age=3600"})


@root_router.get("/robots.txt")
def get_robots_file(services: AppServices) -> Response:
    return PlainTextResponse(
        TEMPLATES.get_template("robots.txt.jinja").render(origin=services.settings.public_base_url)
    )


@root_router.get("/sitemap.xml")
def get_sitemap_index(services: AppServices) -> Response:
    with services.database.begin_system_transaction() as session:
        slugs = session.scalars(select(Store.slug).order_by(Store.id).limit(MAX_URL_COUNT)).all()
    urls = [f"{services.settings.public_base_url}{WEBSITE_PREFIX}/{slug}/sitemap.xml" for slug in slugs]
    return render_sitemap("sitemapindex", "sitemap", urls)


@router.get("/sitemap.xml")
def get_store_sitemap(visitor: CurrentVisitor) -> Response:
    with visitor.services.database.begin_scoped_read(visitor.anonymous_caller) as session:
        item_ids = storefront_catalog.list_item_ids(session, visitor.store.id, MAX_URL_COUNT)
    categories = visitor.catalog.list_categories(build_query(visitor, visitor.outlet))
    page_paths = [
        "",
        "/items",
        *(f"/outlets/{outlet.id}" for outlet in visitor.store.outlets),
        *(f"/categories/{category.id}" for category in categories),
        *(f"/items/{item_id}" for item_id in item_ids),
    ]
    return render_sitemap("urlset", "url", [visitor.store.url + page_path for page_path in page_paths])
