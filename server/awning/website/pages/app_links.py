"""The files with which iOS and Android verify that an app may open this server's links."""

from typing import Any

from fastapi import APIRouter

from awning.routes.dependencies import AppServices
from awning.website.visitor import WEBSITE_PREFIX

root_router = APIRouter(prefix="/.well-known")


def build_apple_entry(app_ids: list[str], *paths: str) -> dict[str, Any]:
    return {"appIDs": app_ids, "components": [{"/": path} for path in paths]}


@root_router.get("/apple-app-site-association")
def get_apple_app_site_association(services: AppServices) -> dict[str, Any]:
    # iOS opens the first installed app that matches, so each store's own app precedes the general one.
    entries = [
        build_apple_entry(app.ios_app_ids, f"{WEBSITE_PREFIX}/{slug}", f"{WEBSITE_PREFIX}/{slug}/*")
        for slug, app in services.settings.branded_apps.items()
    ]
    entries.append(build_apple_entry(services.settings.ios_app_ids, f"{WEBSITE_PREFIX}/*", "/invite/*"))
    return {"applinks": {"details": [entry for entry in entries if entry["appIDs"]]}}


@root_router.get("/assetlinks.json")
def list_android_asset_links(services: AppServices) -> list[dict[str, Any]]:
    fingerprints_by_package = dict(services.settings.android_certificate_fingerprints)
    for app in services.settings.branded_apps.values():
        fingerprints_by_package |= app.android_certificate_fingerprints
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {"namespace": "android_app", "package_name": package, "sha256_cert_fingerprints": fingerprints},
        }
        for package, fingerprints in fingerprints_by_package.items()
    ]
