"""Banners, mailing lists and campaigns for the grocer."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from awning.core.clock import get_current_time
from awning.features.customer_directory import service as customer_directory
from awning.features.marketing import banners, campaigns, mailing_lists
from awning.features.marketing.schemas import BannerInput, CampaignInput, SegmentFilters, SegmentInput
from awning.models.campaigns import Campaign, InboxMessage
from awning.workflows import campaign_sending
from dev.demo.grocer_translations import translate_names
from dev.demo.images import load_illustration, upload_image
from dev.demo.stores import DemoStore

BANNER_PICTURE_EDGE_PIXELS = 320
LAPSED_CUSTOMERS = SegmentInput(name="Gone quiet", filters=SegmentFilters(min_days_since_order=30))


def get_item_id(demo: DemoStore, item_name: str) -> UUID:
    return next(item.id for item in demo.items if item.names["en"] == item_name)


def add_banner(demo: DemoStore, title: str, theme: str, illustration_name: str, item_name: str) -> None:
    image_url = upload_image(demo.services, load_illustration(illustration_name, BANNER_PICTURE_EDGE_PIXELS))
    body = BannerInput(
        titles=translate_names({"en": title}),
        theme=theme,
        image_url=image_url,
        link_item_id=get_item_id(demo, item_name),
    )
    with demo.services.database.begin_scoped_transaction(demo.admin) as session:
        banners.create_banner(session, body)


def add_mailing_lists(demo: DemoStore) -> None:
    regulars = SegmentInput(name="Regulars", filters=SegmentFilters(min_order_count=10, min_spend_minor=15_000))
    outlet = demo.outlets[-1]
    outlet_customers = SegmentInput(name=f"{outlet.name} locals", filters=SegmentFilters(outlet_id=outlet.id))
    with demo.services.database.begin_scoped_transaction(demo.admin) as session:
        for body in (regulars, outlet_customers, LAPSED_CUSTOMERS):
            mailing_lists.create_segment(session, body)


def add_draft(demo: DemoStore, body: CampaignInput) -> UUID:
    with demo.services.database.begin_scoped_transaction(demo.admin) as session:
        return campaigns.create_draft(session, body).id


def add_sent_campaign(demo: DemoStore, body: CampaignInput, age: timedelta) -> None:
    campaign_id = campaign_sending.start_campaign(demo.services, demo.admin, add_draft(demo, body)).id
    campaign_sending.send_queued_messages(demo.services)
    sent_at = get_current_time() - age
    with demo.services.database.begin_system_transaction() as session:
        session.execute(update(Campaign).where(Campaign.id == campaign_id).values(sent_at=sent_at))
        session.execute(update(InboxMessage).where(InboxMessage.campaign_id == campaign_id).values(created_at=sent_at))


def add_campaigns(demo: DemoStore) -> None:
    bread_push = CampaignInput(
        channel="push",
        title="Warm sourdough",
        body="Order by 10 and we’ll bring you a loaf straight from the oven.",
        link_item_id=get_item_id(demo, "Sourdough loaf"),
    )
    reminder_push = CampaignInput(
        channel="push",
        title="We miss you",
        body="It’s been a while. This week’s fruit is the best we’ve had all winter.",
        segment=LAPSED_CUSTOMERS.filters,
        segment_name=LAPSED_CUSTOMERS.name,
    )
    mango_email = CampaignInput(
        channel="email",
        title="Mango season is here",
        body="The first Alphonso mangoes arrived this morning: rich, buttery and ready to eat.\n\n"
        "They never last long, so order yours while the boxes are full.\n\nSee you soon,\nFern",
        link_item_id=get_item_id(demo, "Alphonso mango"),
    )
    add_sent_campaign(demo, bread_push, timedelta(days=6, hours=5))
    add_draft(demo, reminder_push)
    add_sent_campaign(demo, mango_email, timedelta(days=3, hours=2))


def add_marketing(demo: DemoStore) -> None:
    add_banner(demo, "Baked fresh this morning", "sky", "croissant", "Butter croissants")
    add_banner(demo, "Mango season is\N{NO-BREAK SPACE}here", "peach", "mango", "Alphonso mango")
    add_mailing_lists(demo)
    add_campaigns(demo)
    with demo.services.database.begin_scoped_transaction(demo.admin) as session:
        note_text = "Likes her avocados very ripe. Leave the bag with the concierge if she’s out."
        customer_directory.save_note(session, demo.customers[0].customer.id, note_text)
