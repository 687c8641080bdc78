"""Delivers queued subscription notices to the customer's inbox and by email."""

from contextlib import suppress
from uuid import UUID

from babel.dates import format_date

from awning.core.clock import get_current_time, get_local_date
from awning.core.languages import localize_name
from awning.core.settings import Settings
from awning.core.translation import format_money, load_locale, translate_text
from awning.features.inbox import service as inbox
from awning.features.inbox.schemas import InboxNotification
from awning.features.stores import service as stores
from awning.features.subscriptions import notices
from awning.integrations.email_layout import EmailLink, build_branded_email
from awning.integrations.mailer import OutgoingEmail, RecipientRefusedError
from awning.models.customers import Customer
from awning.models.stores import Store
from awning.models.subscriptions import Subscription, SubscriptionNotice, SubscriptionNoticeKind
from awning.services import Services
from awning.workflows.batches import process_due_rows


def build_message(
    settings: Settings, store: Store, subscription: Subscription, notice: SubscriptionNotice, lang: str
) -> InboxNotification:
    body = translate_text(
        store,
        lang,
        "subscription.notice",
        context=notice.kind,
        itemName=localize_name(subscription.plan.item_names, lang, store.default_lang),
        price=format_money(subscription.plan.price_minor, store.currency, lang),
        date=format_date(get_local_date(notice.slot_start, subscription.time_zone), "full", load_locale(lang)),
    )
    payment_url = f"{stores.build_store_url(settings, store)}/subscriptions/{subscription.id}"
    return InboxNotification(
        title=translate_text(store, lang, "subscription.detailTitle"),
        body=body,
        link_url=payment_url if notice.kind is SubscriptionNoticeKind.PAYMENT_DUE else None,
    )


def build_email(settings: Settings, store: Store, customer: Customer, message: InboxNotification) -> OutgoingEmail:
    button_label = translate_text(store, customer.lang, "subscription.pay")
    return build_branded_email(
        settings,
        store,
        to=customer.email,
        lang=customer.lang,
        heading=message.title,
        subject=message.body,
        paragraphs=[message.body],
        button=EmailLink(button_label, message.link_url) if message.link_url else None,
    )


def send_notice(services: Services, notice_id: UUID) -> None:
    with services.database.begin_system_transaction() as session:
        notice = notices.claim_due_notice(session, notice_id, get_current_time())
        if notice is None:
            return
        store = stores.get_store(session, notice.store_id)
        subscription = session.get_one(Subscription, notice.subscription_id)
        customer = session.get_one(Customer, subscription.customer_id)
        message = build_message(services.settings, store, subscription, notice, customer.lang)
        inbox_event = None
        if not notice.in_inbox:
            inbox_event = inbox.create_inbox_message(session, store.id, customer.id, **message.model_dump())
            notice.in_inbox = True
    if inbox_event:
        services.publisher.publish_event(inbox_event)
    # A retry would be refused too, and the inbox has the notice.
    with suppress(RecipientRefusedError):
        services.mailer.send_email(build_email(services.settings, store, customer, message))
    with services.database.begin_system_transaction() as session:
        notices.delete_notice(session, notice_id)


def send_subscription_notices(services: Services) -> None:
    with services.database.begin_system_transaction() as session:
        notices.delete_expired_notices(session, get_current_time())
    process_due_rows(services, send_notice, SubscriptionNotice.next_attempt_at)
