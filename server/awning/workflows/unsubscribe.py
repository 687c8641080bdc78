"""The two pages behind an email's unsubscribe link."""

from uuid import UUID

from awning.core.settings import Settings
from awning.core.translation import translate_text
from awning.features.customers.schemas import ProfileUpdate
from awning.features.marketing.unsubscribe_links import get_signed_customer
from awning.features.stores import service as stores
from awning.integrations.page_layout import render_branded_page
from awning.models.stores import Store
from awning.services import Services


def render_page(settings: Settings, store: Store, lang: str, heading_key: str, submit_label: str | None = None) -> str:
    return render_branded_page(
        settings,
        store,
        lang=lang,
        heading=translate_text(store, lang, heading_key, storeName=store.name),
        paragraphs=[translate_text(store, lang, "inbox.unsubscribeHint")],
        submit_label=submit_label,
        store_url=stores.build_store_url(settings, store),
    )


def render_confirmation_page(services: Services, customer_id: UUID, signature: str) -> str:
    with services.database.begin_system_transaction() as session:
        customer = get_signed_customer(session, services.settings, customer_id, signature)
        store = stores.get_store(session, customer.store_id)
    submit_label = translate_text(store, customer.lang, "inbox.unsubscribe")
    return render_page(services.settings, store, customer.lang, "inbox.unsubscribeQuestion", submit_label)


def unsubscribe_customer(services: Services, customer_id: UUID, signature: str) -> str:
    """Turn off the customer's marketing opt-in, and return the page that says so."""
    with services.database.begin_system_transaction() as session:
        customer = get_signed_customer(session, services.settings, customer_id, signature)
        ProfileUpdate(marketing_opt_in=False).apply_changes(customer)
        store = stores.get_store(session, customer.store_id)
    return render_page(services.settings, store, customer.lang, "inbox.unsubscribed")
