"""An order's support chat. `caller.principal_type` says whether the customer or staff is calling."""

from datetime import timedelta
from uuid import UUID

from awning.core.access import Caller, Permission, PrincipalType
from awning.core.clock import get_current_time
from awning.core.database import ScopedSession
from awning.core.pagination import Page, PageRequest
from awning.features.accounts import personal_data
from awning.features.chat import listing
from awning.features.chat import service as chat
from awning.features.chat.schemas import ChatMessageDetail, ChatMessageInput
from awning.features.orders import service as orders
from awning.features.rate_limits.service import RateLimit, record_hit
from awning.models.orders import Order
from awning.services import Services

MESSAGE_LIMIT = RateLimit("chat_messages_per_user", 30, timedelta(minutes=1))


def get_chat_order(session: ScopedSession, caller: Caller, order_id: UUID) -> Order:
    if caller.principal_type is PrincipalType.STAFF:
        session.scope.require_permission(Permission.REPLY_TO_CHAT)
    return orders.get_order(session, order_id)


def list_messages(
    services: Services, caller: Caller, order_id: UUID, page_request: PageRequest
) -> Page[ChatMessageDetail]:
    with services.database.begin_scoped_read(caller) as session:
        return listing.list_messages(session, get_chat_order(session, caller, order_id), page_request)


def send_message(services: Services, caller: Caller, order_id: UUID, body: ChatMessageInput) -> ChatMessageDetail:
    with services.database.begin_scoped_read(caller) as session:
        user_id = session.scope.user_id
    with services.database.begin_system_transaction() as system_session:
        record_hit(system_session, MESSAGE_LIMIT, str(user_id), get_current_time())
    with services.database.begin_scoped_transaction(caller) as session:
        order = get_chat_order(session, caller, order_id)
        message, event = chat.add_message(session, order, caller.principal_type, body.text, body.client_message_id)
        personal_data.require_unerased_customer(session)
    services.publisher.publish_event(event)
    return message


def mark_thread_read(services: Services, caller: Caller, order_id: UUID, last_read_message_id: UUID) -> None:
    with services.database.begin_scoped_transaction(caller) as session:
        order = get_chat_order(session, caller, order_id)
        event = chat.mark_thread_read(session, order, caller.principal_type, last_read_message_id)
    services.publisher.publish_event(event)
