export function buildPromo(fields) {
  return {
    id: "promo-1",
    code: "FRESH10",
    type: "percent",
    value: 10,
    minOrderMinor: 0,
    startsAt: null,
    endsAt: null,
    maxUses: null,
    oncePerCustomer: false,
    used: 0,
    active: true,
    status: "live",
    orderTotalMinor: 0,
    discountTotalMinor: 0,
    ...fields,
  };
}

export function buildGiftCard(fields) {
  return {
    id: "gift-card-1",
    code: "ABCD-EFGH-JKMN-PQRS",
    recipientName: "Maya Lin",
    initialBalanceMinor: 5000,
    balanceMinor: 5000,
    expiresAt: null,
    status: "active",
    createdAt: "2027-01-08T09:40:00Z",
    ...fields,
  };
}

export function buildPlan(fields) {
  return {
    id: "plan-1",
    itemId: "item-1",
    itemNames: { en: "Sourdough loaf" },
    photoUrl: null,
    intervalDays: 7,
    priceMinor: 380,
    itemPriceMinor: 420,
    active: true,
    subscriberCount: 0,
    ...fields,
  };
}

export function buildSubscription(fields) {
  return {
    id: "subscription-1",
    plan: buildPlan(),
    status: "active",
    qty: 1,
    options: [],
    subtotalMinor: 380,
    address: { id: "address-1", label: "Home", line: "22 Cedar Lane" },
    paymentMethod: "cash",
    timeZone: "Europe/London",
    upcomingSlotStart: "2027-01-15T10:00:00Z",
    laterSlotStarts: ["2027-01-22T10:00:00Z", "2027-01-29T10:00:00Z", "2027-02-05T10:00:00Z"],
    payable: false,
    currentOrder: null,
    ...fields,
  };
}
