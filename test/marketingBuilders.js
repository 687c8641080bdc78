export function buildBanner(fields) {
  return {
    id: "banner-1",
    titles: { en: "Mango season" },
    imageUrl: null,
    theme: "peach",
    linkItemId: null,
    active: true,
    ...fields,
  };
}

export function buildSegment(fields) {
  return { id: "segment-1", name: "Regulars", filters: { minOrderCount: 5 }, ...fields };
}

export function buildCampaign(fields) {
  return {
    id: "campaign-1",
    storeId: "store-1",
    channel: "email",
    title: "Mango season",
    body: "Fresh today.",
    segment: {},
    segmentName: "",
    linkItemId: null,
    status: "draft",
    sentAt: null,
    recipientCount: 0,
    sentCount: 0,
    failedCount: 0,
    skippedCount: 0,
    ...fields,
  };
}

export function buildSentCampaign(fields) {
  return buildCampaign({
    status: "sent",
    sentAt: "2027-01-05T10:00:00Z",
    recipientCount: 10,
    sentCount: 10,
    ...fields,
  });
}

export function buildCustomer(fields) {
  return {
    id: "customer-1",
    name: "Maya Lin",
    email: "maya@example.com",
    phone: "07700 900123",
    marketingOptIn: true,
    lang: "en",
    note: "",
    orderCount: 4,
    spendMinor: 5000,
    lastOrderAt: "2027-01-05T10:00:00Z",
    ...fields,
  };
}
