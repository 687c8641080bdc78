import { buildStore } from "./builders";
import { buildCartLine } from "../utils/cartLines";

export function buildStorefrontOutlet(fields) {
  return {
    id: "outlet-1",
    name: "Islington",
    description: "",
    imageUrl: null,
    address: "1 Upper Street",
    lat: 51.54,
    lon: -0.1,
    timeZone: "Europe/London",
    deliveryRadiusKm: 5,
    deliveryFeeMinor: 0,
    freeDeliveryThresholdMinor: null,
    minOrderMinor: 0,
    paused: false,
    openingStatus: { open: true },
    coversAddress: true,
    distanceKm: 1,
    deliveryEstimateMin: 30,
    ...fields,
  };
}

export function buildStorefront(fields) {
  const url = "http://server.test/s/corner-shop";
  return buildStore({ url, paymentMethods: ["cash"], outlets: [buildStorefrontOutlet()], ...fields });
}

export function buildShopItem(fields) {
  return {
    id: "item-1",
    outletId: null,
    name: "Avocados",
    description: "",
    packSize: "",
    priceMinor: 250,
    photoUrl: null,
    photos: [],
    durationMin: null,
    hasOptions: false,
    optionGroups: [],
    soldOut: false,
    ...fields,
  };
}

export function buildLine(fields) {
  return buildCartLine({ itemId: "item-1", outletId: null, names: { en: "Avocados" }, priceMinor: 250, ...fields });
}

export function buildProfile(fields) {
  const contact = { name: "Maya Lin", email: "maya.lin@example.com", phone: "07700 900123" };
  return { id: "customer-1", ...contact, marketingOptIn: false, lang: "en", ...fields };
}

export function buildAddress(fields) {
  const position = { lat: 51.55, lon: -0.1, approximate: false };
  return { id: "address-1", label: "Home", line: "22 Cedar Lane", instructions: "", phone: "", ...position, ...fields };
}

export function buildQuoteLine(fields) {
  return { itemId: "item-1", names: { en: "Avocados" }, qty: 1, priceMinor: 250, availableQty: null, ...fields };
}

export function buildQuote(fields) {
  return {
    outletId: "outlet-1",
    lines: [buildQuoteLine()],
    subtotalMinor: 250,
    discountMinor: 0,
    deliveryFeeMinor: 0,
    totalMinor: 250,
    amountDueMinor: 250,
    durationMin: null,
    blocker: null,
    ...fields,
  };
}
