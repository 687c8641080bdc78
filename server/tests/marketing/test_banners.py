from awning.core.palettes import BANNER_GRADIENTS
from awning.features.marketing.banners import MAX_BANNER_COUNT
from awning.models.banners import BannerTheme


def create_banner(factory, **fields):
    return factory.admin_client.post("/banners", json={"titles": {"en": "Mango season"}} | fields)


def list_storefront_values(factory, field_name, **params):
    return [banner[field_name] for banner in factory.visitor_client.get("/banners", params=params).json()["items"]]


def test_storefront_lists_active_banners_newest_first(factory):
    create_banner(factory, titles={"en": "First"})
    create_banner(factory, titles={"en": "Hidden"}, active=False)
    create_banner(factory, titles={"en": "Latest"})

    assert list_storefront_values(factory, "title") == ["Latest", "First"]


def test_missing_translation_falls_back_to_the_default_language(factory):
    create_banner(factory, titles={"en": "Bread", "fr": ""})
    create_banner(factory, titles={"en": "Mangoes", "fr": "Mangues"})

    assert list_storefront_values(factory, "title", lang="fr") == ["Mangues", "Bread"]


def test_storefront_omits_the_link_to_a_hidden_item(factory):
    item = factory.create_item()
    create_banner(factory, linkItemId=str(factory.create_item(active=False).id))
    create_banner(factory, linkItemId=str(item.id))

    assert list_storefront_values(factory, "linkItemId") == [str(item.id), None]


def test_link_to_another_stores_item_is_refused(factory, create_factory):
    assert create_banner(factory, linkItemId=str(create_factory().create_item().id)).status_code == 404


def test_banner_without_title_or_image_is_refused(factory):
    assert create_banner(factory, titles={"en": " "}).status_code == 422


def test_banner_beyond_the_limit_is_refused(factory):
    responses = [create_banner(factory, titles={"en": f"Week {index}"}) for index in range(MAX_BANNER_COUNT + 1)]

    assert [response.status_code for response in responses[-2:]] == [201, 409]


def test_retried_creation_returns_the_first_banner(factory):
    assert create_banner(factory).json()["id"] == create_banner(factory).json()["id"]


def test_hidden_banner_leaves_the_storefront(factory, admin_client):
    banner = create_banner(factory).json()

    admin_client.put(f"/banners/{banner['id']}", json=banner | {"active": False})

    assert list_storefront_values(factory, "id") == []


def test_deleted_banner_is_not_listed(factory, admin_client):
    admin_client.delete(f"/banners/{create_banner(factory).json()['id']}")

    assert admin_client.get("/banners").json()["items"] == []


def test_every_theme_has_a_gradient():
    assert set(BannerTheme) == set(BANNER_GRADIENTS)
