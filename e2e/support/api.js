// Arranges test data through the real API.
import { randomUUID } from "node:crypto";

import { SERVER_URL } from "./addresses";
import { KM_PER_LATITUDE_DEGREE } from "../../utils/mapBounds";

export const OUTLET_POSITION = { lat: 51.5362, lon: -0.103 };
// A kept-alive connection fails its next request if the server closes it as idle at that moment.
const COMMON_HEADERS = { Connection: "close", "Content-Type": "application/json" };

/** Returns the position `distanceKm` north of a test store's first outlet. */
export function buildPosition(distanceKm) {
  return { ...OUTLET_POSITION, lat: OUTLET_POSITION.lat + distanceKm / KM_PER_LATITUDE_DEGREE };
}

export function buildEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns `{get, post, put, patch, delete}` for paths under `prefix`. Each resolves to the body, or throws. */
export function createClient(token, prefix = "") {
  const createMethod = (method) => async (path, body) => {
    const response = await fetch(`${SERVER_URL}/api/v1${prefix}${path}`, {
      method: method.toUpperCase(),
      headers: { ...COMMON_HEADERS, ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} gave status=${response.status}: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  };
  return Object.fromEntries(["get", "post", "put", "patch", "delete"].map((method) => [method, createMethod(method)]));
}

export async function listEmails(email) {
  return (await fetch(`${SERVER_URL}/dev/emails?to=${encodeURIComponent(email)}`)).json();
}

export async function fetchSignInCode(email) {
  return (await listEmails(email)).map(({ subject }) => subject.match(/\b\d{6}\b/)?.[0]).find(Boolean);
}

export async function signInUser(email = buildEmail()) {
  await createClient().post("/auth/code", { email });
  const { token } = await createClient().post("/auth/verify", { email, code: await fetchSignInCode(email) });
  return { email, token };
}

export function buildStaffActor(user, store) {
  return {
    ...user,
    store,
    workspace: { type: "staff", storeId: store.id },
    api: createClient(user.token, `/stores/${store.id}`),
  };
}

export function buildCustomerActor(user, store) {
  const workspace = { type: "storefront", slug: store.slug };
  return { ...user, store, workspace, api: createClient(user.token, `/storefronts/${store.slug}`) };
}

/** Signs in as a person of the demo data, in their first staff role or else as a customer of `slug`. */
export async function signInDemoActor(email, slug = "fern-and-fig") {
  const user = await signInUser(email);
  const { memberships } = await createClient(user.token).get("/account");
  if (memberships.length > 0) return buildStaffActor(user, memberships[0].store);
  return buildCustomerActor(user, await createClient().get(`/storefronts/${slug}`));
}

/** Opens a new store, and returns its admin. */
export async function createAdmin(storeFields) {
  const user = await signInUser();
  const store = await createClient(user.token).post("/stores", {
    name: "Corner Shop",
    mode: "single",
    kind: "product",
    businessType: "grocery",
    defaultLang: "en",
    currency: "GBP",
    outlet: { address: "1 Upper Street", ...OUTLET_POSITION },
    ...storeFields,
  });
  const admin = buildStaffActor(user, store);
  return { ...admin, outlet: (await admin.api.get("/outlets")).items[0] };
}

/** Creates an item. Its stock is tracked only if `stockQty` is given. */
export async function createItem(admin, { stockQty, ...fields } = {}) {
  const trackStock = stockQty !== undefined;
  const item = await admin.api.post("/items", {
    names: { en: "Ripe avocados" },
    priceMinor: 250,
    trackStock,
    ...fields,
  });
  if (trackStock) await admin.api.put("/stock", { itemId: item.id, outletId: admin.outlet.id, qty: stockQty });
  return item;
}

export async function createCustomer(store, { distanceKm = 1 } = {}) {
  const customer = buildCustomerActor(await signInUser(), store);
  await customer.api.put("/profile", { name: "Maya Lin", phone: "07700 900123" });
  const address = await customer.api.post("/addresses", {
    label: "Home",
    line: "22 Cedar Lane",
    ...buildPosition(distanceKm),
  });
  return { ...customer, address };
}

export function placeOrder(customer, item, { qty = 1, ...fields } = {}) {
  const lines = [{ itemId: item.id, qty }];
  return customer.api.post("/orders", { lines, addressId: customer.address.id, paymentMethod: "cash", ...fields });
}
