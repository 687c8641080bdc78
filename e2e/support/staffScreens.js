// The screens of the merchant navigator, and the records that they show.
import { createAdmin, createCustomer, createItem, OUTLET_POSITION, placeOrder } from "./api";
import { createOnDutyAgent } from "./delivery";
import { advanceOrder } from "./tracking";

const LONG_NAME = "Wolfeschlegelsteinhausen and Daughters, Purveyors of Exceptionally Fine Provisions";
const LARGE_AMOUNT_MINOR = 125_000_000;

const LIST_PATHS_BY_PARAM = {
  bannerId: "/banners",
  campaignId: "/campaigns",
  customerId: "/customers",
  giftCardId: "/gift-cards",
  itemId: "/items",
  memberId: "/members?status=invited",
  orderId: "/orders?status=accepted",
  outletId: "/outlets",
  planId: "/subscription-plans",
  promoId: "/promos",
  segmentId: "/segments",
};
const CONSTANT_PARAMS = { gatewayName: "stripe", lang: "hi" };

export const TAB_NAMES = ["Orders", "Catalog", "Delivery", "Marketing", "More"];

/** The routes that load data, by area. */
export const ROUTE_NAMES = {
  orders: ["OrderDetail", "EditOrderLines", "Schedule", "ChatInbox", "Chat", "Alerts"],
  catalog: ["ItemEditor", "Categories", "LanguageSettings", "MissingNames"],
  marketing: ["Banners", "BannerEditor", "Campaigns", "Campaign", "CampaignEditor", "Segments", "SegmentEditor"],
  promotions: ["Promos", "Promo", "PromoEditor", "GiftCards", "GiftCard", "GiftCardEditor"],
  subscriptions: ["SubscriptionPlans", "SubscriptionPlan", "SubscriptionPlanEditor"],
  customers: ["Customers", "Customer", "Ratings", "Reports"],
  outlets: ["Outlets", "Outlet", "OutletEditor", "OutletArea", "OutletHours", "Member"],
  settings: ["PaymentSettings", "GatewaySetup", "FailedRefunds", "WebsiteSettings", "BrandSettings"],
};

/** Returns params that suit every route: the id of the store's first record of each kind. */
export async function fetchRouteParams(admin) {
  const fetchEntry = async ([paramName, path]) => [paramName, (await admin.api.get(path)).items[0].id];
  const entries = await Promise.all(Object.entries(LIST_PATHS_BY_PARAM).map(fetchEntry));
  return { ...Object.fromEntries(entries), ...CONSTANT_PARAMS };
}

async function createLongMarketingRecords({ api }, item) {
  await api.post("/banners", { titles: { en: LONG_NAME.slice(0, 48) }, linkItemId: item.id });
  await api.post("/campaigns", { channel: "email", title: LONG_NAME, body: LONG_NAME, segmentName: LONG_NAME });
  await api.post("/gift-cards", { balanceMinor: LARGE_AMOUNT_MINOR, recipientName: LONG_NAME });
  await api.post("/promos", { code: "WOLFESCHLEGELSTEINHAUSEN2099", type: "fixed", value: LARGE_AMOUNT_MINOR / 10 });
  await api.post("/segments", { name: LONG_NAME, filters: { minSpendMinor: LARGE_AMOUNT_MINOR } });
  await api.post("/subscription-plans", { itemId: item.id, intervalDays: 7, priceMinor: LARGE_AMOUNT_MINOR / 2 });
}

/** Opens a store with one record of each kind, all with long names and large amounts. Returns `{admin, agent}`. */
export async function createLongNameStore() {
  const outlet = { name: LONG_NAME, address: LONG_NAME, ...OUTLET_POSITION };
  const admin = await createAdmin({ name: LONG_NAME, currency: "IDR", outlet });
  const names = { en: LONG_NAME };
  const category = await admin.api.post("/categories", { names });
  const item = await createItem(admin, {
    names,
    categoryId: category.id,
    priceMinor: LARGE_AMOUNT_MINOR,
    stockQty: 125_000,
  });
  await createLongMarketingRecords(admin, item);
  const email = "wolfeschlegelsteinhausen.and.daughters@example.com";
  await admin.api.post("/members/invite", { email, role: "manager", outletId: admin.outlet.id });

  const customer = await createCustomer(admin.store);
  await customer.api.put("/profile", { name: LONG_NAME, phone: "07700 900123" });
  const deliveredOrder = await advanceOrder(admin, await placeOrder(customer, item, { qty: 12 }), "delivered");
  await customer.api.post(`/orders/${deliveredOrder.id}/rating`, { starCount: 4, comment: LONG_NAME });
  const openOrder = await advanceOrder(admin, await placeOrder(customer, item, { qty: 12 }), "accepted");
  await customer.api.post(`/orders/${openOrder.id}/messages`, { text: LONG_NAME });
  const agent = await createOnDutyAgent(admin, LONG_NAME, -0.8);
  await admin.api.post(`/orders/${openOrder.id}/assign`, { agentId: agent.id });
  return { admin, agent };
}
