import { openAsBlob } from "node:fs";

import { SERVER_URL } from "../support/addresses";
import { buildPosition, createAdmin, createCustomer, createItem, placeOrder } from "../support/api";
import { createAgent } from "../support/delivery";
import { getButton, getVisibleText, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";
import { advanceOrder, openTracking } from "../support/tracking";

async function createStoreWithCustomer(storeFields) {
  const admin = await createAdmin({ palette: "green", ...storeFields });
  return { admin, customer: await createCustomer(admin.store, { distanceKm: 2 }) };
}

async function assignAgent(admin, order) {
  const agent = await createAgent(admin, "Ravi Nair");
  await agent.api.put("/agent/duty", { onDuty: true });
  await agent.api.post("/agent/locations", { points: [{ ...buildPosition(0.9), lon: -0.118, at: new Date() }] });
  await admin.api.post(`/orders/${order.id}/assign`, { agentId: agent.id });
}

async function deliverWithPhoto(admin, task) {
  const body = new FormData();
  body.append("file", await openAsBlob("assets/illustrations/home.webp"));
  const url = `${SERVER_URL}/api/v1/stores/${admin.store.id}/tasks/${task.id}/deliver`;
  await fetch(url, { method: "POST", headers: { Authorization: `Bearer ${admin.token}` }, body });
}

async function getFirstSlot({ admin, customer }, query) {
  return (await customer.api.get(`/slots?${new URLSearchParams({ outletId: admin.outlet.id, ...query })}`)).items[0];
}

test("tracking a delivery", async ({ openApp }) => {
  const { admin, customer } = await createStoreWithCustomer();
  const order = await placeOrder(customer, await createItem(admin), { qty: 5 });
  const page = await openTracking(openApp, customer, order);
  await getButton(page, "Cancel order").waitFor();
  await captureScreen(page, "tracking-1-placed");

  await advanceOrder(admin, order, "ready");
  await assignAgent(admin, order);
  const { task } = await advanceOrder(admin, order, "out_for_delivery");
  await getVisibleText(page, /^Arrives in/).waitFor();
  await captureScreen(page, "tracking-2-on-the-way");
  await getButton(page, /^Order #/).click();
  await captureScreen(page, "tracking-3-summary");

  await deliverWithPhoto(admin, task);
  await page.getByRole("img", { name: "Delivery photo" }).waitFor();
  await captureScreen(page, "tracking-4-delivered");
  await page.getByRole("radio", { name: "4 out of 5" }).click();
  await captureScreen(page, "tracking-5-rating");
});

test("tracking a visit", async ({ openApp }) => {
  const { admin, customer } = await createStoreWithCustomer({
    name: "Glow at Home",
    kind: "service",
    businessType: "beauty",
    palette: "purple",
  });
  const item = await createItem(admin, { names: { en: "Cut and blow-dry" }, priceMinor: 4500, durationMin: 60 });
  const slot = await getFirstSlot({ admin, customer }, { durationMin: 60 });
  const order = await placeOrder(customer, item, { slotStart: slot.start });
  const page = await openTracking(openApp, customer, order);
  await getButton(page, "Cancel booking").waitFor();
  await captureScreen(page, "tracking-6-visit");

  await admin.api.post(`/orders/${order.id}/reject`, { reason: "Our stylist is unwell today." });
  await getButton(page, "Book again").waitFor();
  await captureScreen(page, "tracking-7-rejected");
});

test("tracking a round trip", async ({ openApp }) => {
  const { admin, customer } = await createStoreWithCustomer({
    name: "Fresh Press",
    kind: "service",
    businessType: "laundry",
    palette: "blue",
  });
  const item = await createItem(admin, { names: { en: "Wash and fold" }, priceMinor: 1800 });
  const slot = await getFirstSlot({ admin, customer });
  const returnSlot = await getFirstSlot({ admin, customer }, { collectionEnd: slot.end });
  const order = await placeOrder(customer, item, { slotStart: slot.start, returnSlotStart: returnSlot.start });
  const { task } = await advanceOrder(admin, order, "accepted");
  await admin.api.post(`/tasks/${task.id}/pickup`);
  const page = await openTracking(openApp, customer, order);
  await getVisibleText(page, "We have your items").waitFor();
  await captureScreen(page, "tracking-8-round-trip");
});
