"""Every API operation: who may call it, and a valid request against the dataset's rows."""

import json
from dataclasses import dataclass, field
from functools import cache
from string import Template
from typing import NamedTuple

from awning.core.access import GRANTABLE_PERMISSIONS, Permission
from tests.access.dataset import CHAT_TEXT, CODE_VERIFIER, FAILURE_REASON
from tests.support.delivery import build_photo
from tests.support.factory import STORE_FIELDS
from tests.support.places import OUTLET_POSITION

OK = "ok"


class Access(NamedTuple):
    """Each caller's outcome: `OK`, or the status code of the refusal."""

    anonymous: int | str
    customer: int | str
    other_customer: int | str
    agent: int | str
    other_agent: int | str
    manager: int | str
    other_manager: int | str
    admin: int | str
    other_admin: int | str


# fmt: off
#                          anonymous   customer    agent       manager     admin
#                                      own  other  own  other  own  other  own  other
PUBLIC =            Access(OK,         OK,  OK,    OK,  OK,    OK,  OK,    OK,  OK)
SIGNED_IN =         Access(401,        OK,  OK,    OK,  OK,    OK,  OK,    OK,  OK)
WITHOUT_BLOCKERS =  Access(401,        409, 409,   409, OK,    OK,  OK,    OK,  409)
NON_MEMBERS =       Access(401,        409, OK,    409, 409,   409, 409,   409, OK)
OWN_CUSTOMER =      Access(401,        OK,  404,   404, 404,   404, 404,   404, 404)
ORDER_PARTIES =     Access(401,        OK,  404,   OK,  404,   OK,  404,   OK,  404)
MEMBERS =           Access(401,        403, 403,   OK,  OK,    OK,  OK,    OK,  403)
AGENTS =            Access(401,        403, 403,   OK,  OK,    403, 403,   403, 403)
TASK_STAFF =        Access(401,        403, 403,   OK,  404,   OK,  404,   OK,  403)
MANAGERS =          Access(401,        403, 403,   403, 403,   OK,  OK,    OK,  403)
OWN_OUTLET =        Access(401,        403, 403,   403, 403,   OK,  403,   OK,  403)
OWN_OUTLET_ROW =    Access(401,        403, 403,   403, 403,   OK,  404,   OK,  403)
ADMIN =             Access(401,        403, 403,   403, 403,   403, 403,   OK,  403)
# fmt: on

ORDERS = frozenset({Permission.MANAGE_ORDERS})
STOCK = frozenset({Permission.MANAGE_STOCK})
DELIVERY = frozenset({Permission.MANAGE_DELIVERY})
CHAT = frozenset({Permission.REPLY_TO_CHAT})
REFUNDS = frozenset({Permission.ISSUE_REFUNDS})
REPORTS = frozenset({Permission.VIEW_REPORTS})
CATALOG = frozenset({Permission.MANAGE_CATALOG})
ORDER_READERS = ORDERS | DELIVERY | CHAT | REFUNDS


@dataclass(frozen=True)
class Operation:
    """`$name` in `id`, `query` or `body` stands for that value of the dataset."""

    access: Access
    # A manager needs any one of these.
    permissions: frozenset = GRANTABLE_PERMISSIONS
    id: str | None = None
    query: dict = field(default_factory=dict)
    body: dict | None = None
    form: dict | None = None
    file: bytes | None = None


ADDRESS = {"label": "Work", "line": "1 Mill Lane", **OUTLET_POSITION}
APPLE_QUERY = {"state": "app", "redirect_uri": "awning://auth/apple", "code_challenge": "c" * 43}
BANNER = {"titles": {"en": "Sale"}}
CAMPAIGN = {"channel": "push", "title": "Sale", "body": "Today only"}
CART = {"lines": [{"itemId": "$item", "qty": 1}]}
CHECKOUT = {"addressId": "$address", "paymentMethod": "cash"}
NAMES = {"names": {"en": "Bread"}}
PROMO = {"code": "NEW10", "type": "percent", "value": 10}
READ_MARKER = {"lastReadMessageId": "$message"}
REASON = {"reason": "Out of stock"}

OPERATIONS = {
    # Accounts
    "getSignInMethods": Operation(PUBLIC),
    "sendSignInCode": Operation(PUBLIC, body={"email": "$sign_in_email"}),
    "verifySignInCode": Operation(PUBLIC, body={"email": "$sign_in_email", "code": "$sign_in_code"}),
    "startAppleSignIn": Operation(PUBLIC, query=APPLE_QUERY),
    "receiveAppleCallback": Operation(PUBLIC, form={"state": "started", "error": "user_cancelled_authorize"}),
    "exchangeAppleCode": Operation(PUBLIC, body={"code": "$apple_code", "codeVerifier": CODE_VERIFIER}),
    "endSession": Operation(SIGNED_IN),
    "getAccount": Operation(SIGNED_IN),
    "updateAccount": Operation(SIGNED_IN, body={"name": "Sam"}),
    "listDeletionBlockers": Operation(SIGNED_IN),
    "deleteAccount": Operation(WITHOUT_BLOCKERS),
    # Reference data and uploads
    "listCurrencies": Operation(PUBLIC),
    "listTimeZones": Operation(PUBLIC),
    "searchPlaces": Operation(PUBLIC, query={"q": "Islington"}),
    "findNearestPlace": Operation(PUBLIC, query=OUTLET_POSITION),
    "uploadImage": Operation(SIGNED_IN, file=build_photo()),
    # Stores and outlets
    "searchStores": Operation(PUBLIC),
    "createStore": Operation(SIGNED_IN, body=STORE_FIELDS),
    "getStore": Operation(MEMBERS),
    "updateStore": Operation(ADMIN, body={"name": "Corner Deli"}),
    "listOutlets": Operation(MANAGERS),
    "createOutlet": Operation(ADMIN, body=STORE_FIELDS["outlet"]),
    "updateOutlet": Operation(ADMIN, id="$outlet", body={"name": "Angel"}),
    "setOutletPaused": Operation(OWN_OUTLET_ROW, ORDERS, id="$outlet", body={"paused": True}),
    # Team
    "listMembers": Operation(ADMIN),
    "getMember": Operation(ADMIN, id="$agent"),
    "updateMember": Operation(ADMIN, id="$agent", body={"name": "Sam"}),
    "inviteMember": Operation(
        OWN_OUTLET, DELIVERY, body={"email": "sam@example.com", "role": "agent", "outletId": "$outlet"}
    ),
    "resendInvite": Operation(OWN_OUTLET, DELIVERY, id="$invited_agent"),
    "removeMember": Operation(OWN_OUTLET, DELIVERY, id="$invited_agent"),
    "getInvite": Operation(PUBLIC),
    # `customer` counts as a member, because another invite is waiting for them.
    "acceptInvite": Operation(NON_MEMBERS),
    "listWaitingInvites": Operation(SIGNED_IN),
    "acceptWaitingInvite": Operation(OWN_CUSTOMER, id="$invite_to_customer"),
    # Catalog
    "getCatalogSummary": Operation(MANAGERS),
    "listLanguageCoverage": Operation(ADMIN),
    "listCategories": Operation(MANAGERS),
    "createCategory": Operation(MANAGERS, CATALOG, body=NAMES),
    "renameCategory": Operation(ADMIN, id="$category", body=NAMES),
    "reorderCategories": Operation(ADMIN, body={"categoryIds": ["$category"]}),
    "deleteCategory": Operation(ADMIN, id="$category"),
    "listItems": Operation(MANAGERS),
    "getItem": Operation(OWN_OUTLET_ROW, id="$outlet_item"),
    "createItem": Operation(OWN_OUTLET, CATALOG, body=NAMES | {"priceMinor": 100, "outletId": "$outlet"}),
    "updateItem": Operation(OWN_OUTLET_ROW, CATALOG, id="$outlet_item", body=NAMES),
    "deleteItem": Operation(OWN_OUTLET_ROW, CATALOG, id="$outlet_item"),
    "importItems": Operation(OWN_OUTLET, CATALOG, query={"outletId": "$outlet"}, file=b"Name,Price\nBread,1.50"),
    "exportItems": Operation(MANAGERS, CATALOG),
    "listStock": Operation(MANAGERS),
    "updateStock": Operation(OWN_OUTLET, STOCK, body={"itemId": "$item", "outletId": "$outlet", "qty": 9}),
    # Storefront
    "getStorefront": Operation(PUBLIC),
    "listStorefrontBanners": Operation(PUBLIC),
    "listStorefrontCategories": Operation(PUBLIC),
    "listStorefrontItems": Operation(PUBLIC),
    "getStorefrontItem": Operation(PUBLIC, id="$item"),
    "listVendorPreviews": Operation(PUBLIC),
    "listSlots": Operation(PUBLIC, query={"outletId": "$outlet"}),
    "quoteCart": Operation(PUBLIC, body=CART),
    "listOrderedItems": Operation(SIGNED_IN),
    "getProfile": Operation(SIGNED_IN),
    "updateProfile": Operation(SIGNED_IN, body={"name": "Sam"}),
    "listAddresses": Operation(SIGNED_IN),
    "createAddress": Operation(SIGNED_IN, body=ADDRESS),
    "updateAddress": Operation(OWN_CUSTOMER, id="$address", body=ADDRESS),
    "deleteAddress": Operation(OWN_CUSTOMER, id="$address"),
    "listInboxMessages": Operation(SIGNED_IN),
    "getInboxSummary": Operation(SIGNED_IN),
    "markInboxRead": Operation(SIGNED_IN, body={"lastMessageId": "$inbox_message"}),
    # A customer's orders
    "placeOrder": Operation(OWN_CUSTOMER, body=CART | CHECKOUT),
    "listCustomerOrders": Operation(SIGNED_IN),
    "getCustomerOrder": Operation(OWN_CUSTOMER, id="$failed_order"),
    "getOrderTracking": Operation(OWN_CUSTOMER, id="$picked_order"),
    "cancelCustomerOrder": Operation(OWN_CUSTOMER, id="$placed_order"),
    "payOrder": Operation(OWN_CUSTOMER, id="$unpaid_order"),
    "refreshOrderPayment": Operation(OWN_CUSTOMER, id="$unpaid_order"),
    "switchToCash": Operation(OWN_CUSTOMER, id="$unpaid_order"),
    "getOrderRating": Operation(OWN_CUSTOMER, id="$delivered_order"),
    "rateOrder": Operation(OWN_CUSTOMER, id="$unrated_order", body={"starCount": 4}),
    "listCustomerChatMessages": Operation(OWN_CUSTOMER, id="$delivered_order"),
    "listUnreadCustomerChats": Operation(SIGNED_IN),
    "sendCustomerChatMessage": Operation(OWN_CUSTOMER, id="$delivered_order", body={"text": CHAT_TEXT}),
    "markCustomerChatRead": Operation(OWN_CUSTOMER, id="$delivered_order", body=READ_MARKER),
    # A customer's subscriptions
    "listSubscriptionOffers": Operation(PUBLIC, id="$item"),
    "quoteSubscription": Operation(PUBLIC, body={"planId": "$plan"}),
    "createSubscription": Operation(OWN_CUSTOMER, body={"planId": "$plan", "slotStart": "$slot_start"} | CHECKOUT),
    "listSubscriptions": Operation(SIGNED_IN),
    "getSubscription": Operation(OWN_CUSTOMER, id="$subscription"),
    "updateSubscription": Operation(OWN_CUSTOMER, id="$subscription", body={"qty": 2}),
    "skipSubscriptionCycle": Operation(OWN_CUSTOMER, id="$subscription", body={"slotStart": "$cycle_slot_start"}),
    "pauseSubscription": Operation(OWN_CUSTOMER, id="$subscription"),
    "resumeSubscription": Operation(OWN_CUSTOMER, id="$subscription"),
    "cancelSubscription": Operation(OWN_CUSTOMER, id="$subscription"),
    "placeSubscriptionOrder": Operation(OWN_CUSTOMER, id="$subscription"),
    # Orders
    "getDashboard": Operation(MANAGERS, ORDERS),
    "listOrders": Operation(MANAGERS, ORDERS),
    "listScheduleEntries": Operation(MANAGERS, ORDERS, query={"date": "$slot_date"}),
    "getOrder": Operation(OWN_OUTLET, ORDER_READERS, id="$delivered_order"),
    "getReceipt": Operation(OWN_OUTLET, ORDER_READERS, id="$delivered_order"),
    "acceptOrder": Operation(OWN_OUTLET, ORDERS, id="$placed_order"),
    "rejectOrder": Operation(OWN_OUTLET, ORDERS, id="$placed_order", body=REASON),
    "editOrderLine": Operation(OWN_OUTLET, ORDERS, id="$placed_order", body={"lineId": "$placed_line", "qty": 1}),
    "markOrderReady": Operation(OWN_OUTLET, ORDERS, id="$accepted_order"),
    "cancelOrder": Operation(OWN_OUTLET, ORDERS, id="$picked_order", body=REASON),
    # Payments and refunds
    "getPaymentSettings": Operation(ADMIN),
    "connectGateway": Operation(ADMIN, body={"gateway": "sandbox", "credentials": {}}),
    "disconnectGateway": Operation(ADMIN),
    "listOrderRefunds": Operation(OWN_OUTLET, ORDER_READERS, id="$delivered_order"),
    "refundOrder": Operation(OWN_OUTLET, REFUNDS, id="$delivered_order", body={"amountMinor": 10}),
    "listFailedRefunds": Operation(MANAGERS, REFUNDS),
    "retryRefund": Operation(OWN_OUTLET_ROW, REFUNDS, id="$failed_refund"),
    "settleRefundInCash": Operation(OWN_OUTLET_ROW, REFUNDS, id="$failed_refund"),
    # Delivery
    "assignOrder": Operation(OWN_OUTLET, DELIVERY, id="$accepted_order", body={"agentId": "$agent"}),
    "dispatchOrder": Operation(OWN_OUTLET, DELIVERY, id="$accepted_order"),
    "listTasks": Operation(MEMBERS, ORDERS | DELIVERY),
    "pickUpTask": Operation(TASK_STAFF, ORDERS | DELIVERY, id="$assigned_task"),
    "deliverTask": Operation(TASK_STAFF, ORDERS | DELIVERY, id="$picked_task", file=build_photo()),
    "failTask": Operation(TASK_STAFF, ORDERS | DELIVERY, id="$picked_task", body={"reason": FAILURE_REASON}),
    "retryTask": Operation(OWN_OUTLET_ROW, ORDERS | DELIVERY, id="$failed_task"),
    "getProofPhoto": Operation(ORDER_PARTIES, ORDER_READERS, id="$delivered_task"),
    "listAgents": Operation(MANAGERS, DELIVERY),
    "listAgentTrails": Operation(MANAGERS, DELIVERY),
    "setAgentDuty": Operation(OWN_OUTLET_ROW, DELIVERY, id="$agent", body={"onDuty": False}),
    "confirmCashHandover": Operation(OWN_OUTLET_ROW, DELIVERY, id="$agent", body={"amountMinor": 10}),
    "getAgentOverview": Operation(AGENTS),
    "setOwnDuty": Operation(AGENTS, body={"onDuty": False}),
    "reportLocationPermission": Operation(AGENTS, body={"granted": True}),
    "uploadLocations": Operation(AGENTS, body={"points": [OUTLET_POSITION | {"at": "$now"}]}),
    # Chat, alerts and ratings
    "listChatThreads": Operation(MANAGERS, CHAT),
    "getChatUnreadCount": Operation(MANAGERS, CHAT),
    "listChatMessages": Operation(OWN_OUTLET, CHAT, id="$delivered_order"),
    "sendChatMessage": Operation(OWN_OUTLET, CHAT, id="$delivered_order", body={"text": CHAT_TEXT}),
    "markChatRead": Operation(OWN_OUTLET, CHAT, id="$delivered_order", body=READ_MARKER),
    "listAlerts": Operation(MEMBERS),
    "getAlertUnreadCount": Operation(MEMBERS),
    "markAlertsRead": Operation(TASK_STAFF, body={"lastReadAlertId": "$alert"}),
    "listRatings": Operation(MANAGERS, ORDERS | CHAT | REPORTS),
    "getRatingSummary": Operation(MANAGERS, ORDERS | CHAT | REPORTS),
    # Promotions
    "listPromos": Operation(ADMIN),
    "createPromo": Operation(ADMIN, body=PROMO),
    "getPromo": Operation(ADMIN, id="$promo"),
    "updatePromo": Operation(ADMIN, id="$promo", body=PROMO),
    "endPromo": Operation(ADMIN, id="$promo"),
    "restartPromo": Operation(ADMIN, id="$promo"),
    "listPromoRedemptions": Operation(ADMIN, id="$promo"),
    "listGiftCards": Operation(ADMIN),
    "createGiftCard": Operation(ADMIN, body={"balanceMinor": 100}),
    "getGiftCard": Operation(ADMIN, id="$gift_card"),
    "updateGiftCard": Operation(ADMIN, id="$gift_card", body={"recipientName": "Sam"}),
    "endGiftCard": Operation(ADMIN, id="$gift_card"),
    "listGiftCardRedemptions": Operation(ADMIN, id="$gift_card"),
    "listSubscriptionPlans": Operation(ADMIN),
    "createSubscriptionPlan": Operation(ADMIN, body={"itemId": "$item", "intervalDays": 30, "priceMinor": 200}),
    "getSubscriptionPlan": Operation(ADMIN, id="$plan"),
    "updateSubscriptionPlan": Operation(ADMIN, id="$plan", body={"active": False}),
    "endSubscriptionPlan": Operation(ADMIN, id="$plan"),
    "listSubscribers": Operation(ADMIN, id="$plan"),
    "endSubscription": Operation(ADMIN, id="$subscription"),
    # Marketing
    "getMarketingSummary": Operation(ADMIN),
    "listCustomers": Operation(MANAGERS, ORDERS),
    "getCustomerSummary": Operation(MANAGERS, ORDERS),
    "getCustomer": Operation(OWN_OUTLET_ROW, ORDERS, id="$customer"),
    "updateCustomerNote": Operation(ADMIN, id="$customer", body={"text": "Regular"}),
    "listBanners": Operation(ADMIN),
    "createBanner": Operation(ADMIN, body=BANNER),
    "updateBanner": Operation(ADMIN, id="$banner", body=BANNER),
    "deleteBanner": Operation(ADMIN, id="$banner"),
    "listSegments": Operation(ADMIN),
    "createSegment": Operation(ADMIN, body={"name": "Regulars"}),
    "updateSegment": Operation(ADMIN, id="$segment", body={"name": "Regulars"}),
    "deleteSegment": Operation(ADMIN, id="$segment"),
    "listCampaigns": Operation(ADMIN),
    "createCampaign": Operation(ADMIN, body=CAMPAIGN),
    "getCampaign": Operation(ADMIN, id="$draft_campaign"),
    "updateCampaign": Operation(ADMIN, id="$draft_campaign", body=CAMPAIGN),
    "deleteCampaign": Operation(ADMIN, id="$draft_campaign"),
    "sendTestEmail": Operation(ADMIN, id="$draft_campaign"),
    "sendCampaign": Operation(ADMIN, id="$draft_campaign"),
    "stopCampaign": Operation(ADMIN, id="$sending_campaign"),
    # Reports
    "getSalesReport": Operation(MANAGERS, REPORTS),
    "exportSales": Operation(MANAGERS, REPORTS),
    "exportVendorStatement": Operation(MANAGERS, REPORTS),
}


@cache
def list_routes(app):
    """Return the method and path of each operation id in the OpenAPI document."""
    return {
        operation["operationId"]: (method, path)
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
    }


def get_outcome(response):
    return response.status_code if response.is_error else OK


def send_operation(dataset, operation_id, actor, store=None):
    """Send the operation's request as `actor`, to the paths of `store` if given, and then undo its changes."""
    operation = OPERATIONS[operation_id]
    store = store or dataset.factory.store
    method, path = list_routes(dataset.factory.app)[operation_id]
    row_id, query, body = json.loads(
        Template(json.dumps([operation.id, operation.query, operation.body])).substitute(dataset.values)
    )
    response = dataset.client.request(
        method,
        path.format(
            storeId=store.id,
            slug=store.slug,
            id=row_id,
            token=dataset.values["invite_token"],
            fileName=dataset.values["proof_file_name"],
        ),
        headers=actor and {"Authorization": f"Bearer {actor.token}"},
        params=query,
        json=body,
        data=operation.form,
        files=operation.file and {"file": operation.file},
    )
    if method != "get" and not response.is_error:
        dataset.snapshot.restore_rows()
    return response
