import { createItem, placeOrder } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { dismissNewOrders, pressButtons, restartWithoutServer, viewNewOrder } from "./support/flows";

test("a new order shows the overlay without a reload", async ({ openApp, admin, customer }) => {
  const page = await openApp(admin);
  await getVisibleText(page, "No orders yet").waitFor();

  const order = await placeOrder(customer, await createItem(admin));

  await expect(page.getByRole("alert", { name: `New order #${order.number}` })).toBeVisible();
});

test("staff take an order to delivered", async ({ openApp, admin, order }) => {
  const page = await openApp(admin);

  await viewNewOrder(page);
  await pressButtons(page, ["Accept order", "Mark ready", "Mark picked up", "Mark delivered"]);

  await expect(page.getByRole("img", { name: "Delivered" })).toBeVisible();
  expect((await admin.api.get(`/orders/${order.id}`)).status).toBe("delivered");
});

test("staff reject an order with a typed reason", async ({ openApp, admin, order }) => {
  const page = await openApp(admin);
  await dismissNewOrders(page);

  await getButton(page, "Reject").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("The oven is broken");
  await getButton(page, "Reject order").click();

  await expect.poll(async () => (await admin.api.get(`/orders/${order.id}`)).rejectReason).toBe("The oven is broken");
});

test("an offline edit is blocked and never sent", async ({ openApp, admin, order }) => {
  const page = await openApp(admin);
  await dismissNewOrders(page);
  await page.context().setOffline(true);
  await getVisibleText(page, /^Offline\./).waitFor();

  await getButton(page, "Accept").click();
  await expect(getVisibleText(page, "You can’t make changes while offline.")).toBeVisible();
  await Promise.all([page.waitForResponse(/\/orders\?/), page.context().setOffline(false)]);

  expect((await admin.api.get(`/orders/${order.id}`)).status).toBe("placed");
});

test("the order list stays readable after a restart without the server", async ({ openApp, admin, order }) => {
  const page = await openApp(admin);

  await restartWithoutServer(page, order.id);

  await expect(getVisibleText(page, /^Offline\./)).toBeVisible();
  await expect(getButton(page, new RegExp(`^#${order.number}`))).toBeVisible();
});
