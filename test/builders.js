const ADMIN_PERMISSIONS = [
  "issue_refunds",
  "manage_catalog",
  "manage_delivery",
  "manage_orders",
  "manage_stock",
  "manage_store",
  "reply_to_chat",
  "view_dashboard",
  "view_reports",
];

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function buildStore(fields) {
  return {
    id: "store-1",
    slug: "corner-shop",
    name: "Corner Shop",
    mode: "single",
    kind: "product",
    businessType: "grocery",
    fulfillmentType: "delivery",
    logoUrl: null,
    palette: "purple",
    defaultLang: "en",
    langs: ["en"],
    currency: "GBP",
    currencyExponent: 2,
    timeZone: "Europe/London",
    ...fields,
  };
}

export function buildMembership(fields) {
  return {
    id: "member-1",
    store: buildStore(),
    role: "admin",
    outletId: null,
    permissions: ADMIN_PERMISSIONS,
    ...fields,
  };
}

export function buildOrderLine(fields) {
  return {
    id: "line-1",
    itemId: "item-1",
    name: "Avocados",
    names: { en: "Avocados" },
    packSize: "",
    photoUrl: null,
    options: [],
    note: "",
    durationMin: null,
    qty: 1,
    priceMinor: 250,
    totalMinor: 250,
    ...fields,
  };
}

export function buildOrder(fields) {
  return {
    id: "order-1",
    storeId: "store-1",
    outletId: "outlet-1",
    customerId: "customer-1",
    number: 1001,
    revision: 1,
    status: "placed",
    fulfillmentType: "delivery",
    paymentMethod: "cash",
    paymentState: "pending",
    lastPaymentStatus: null,
    staffActions: ["accept", "reject", "cancel"],
    customerActions: ["cancel"],
    lines: [buildOrderLine()],
    task: null,
    note: "",
    itemCount: 1,
    photoUrls: [],
    subtotalMinor: 250,
    discountMinor: 0,
    deliveryFeeMinor: 0,
    totalMinor: 250,
    taxMinor: 0,
    giftCardMinor: 0,
    amountDueMinor: 250,
    refundedMinor: 0,
    outletName: "Islington",
    customerName: "Maya Lin",
    customerPhone: "07700 900123",
    customerOrderCount: 1,
    addressLine: "22 Cedar Lane",
    addressLat: 51.55,
    addressLon: -0.1,
    addressApproximate: false,
    addressInstructions: "",
    distanceKm: 1,
    timeZone: "Europe/London",
    slotStart: null,
    slotEnd: null,
    createdAt: "2027-01-08T09:40:00Z",
    promisedAt: "2027-01-08T10:15:00Z",
    ...fields,
  };
}
