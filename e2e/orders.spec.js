import { SERVER_URL } from "./support/addresses";
import { createItem, placeOrder } from "./support/api";
import { test as baseTest, expect, getButton, getVisibleText } from "./support/fixtures";
import { dismissNewOrders } from "./support/flows";

const test = baseTest.extend({
  order: async ({ admin, customer }, provide) => provide(await placeOrder(customer, await createItem(admin))),
});

test("a new order shows the overlay without a reload", async ({ openApp, admin, customer }) => {
  const page = await openApp(admin);
  await getVisibleText(page, "No orders yet").waitFor();

  const order = await placeOrder(customer, await createItem(admin));

  await expect(page.getByRole("alert", { name: `New order #${order.number}` })).toBeVisible();
});

test("staff take an order to delivered", async ({ openApp, admin, order }) => {
  const page = await openApp(admin);

  await getButton(page.getByRole("alert", { name: `New order #${order.number}` }), "View").click();
  await getButton(page, "Accept order").click();
  await getButton(page, "Mark ready").click();
  await getButton(page, "Mark picked up").click();
  await getButton(page, "Mark delivered").click();

  await expect(page.getByRole("img", { name: "Delivered" })).toBeVisible();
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
  await page.context().setOffline(false);
  await page.waitForResponse(/\/orders\?/);

  expect((await admin.api.get(`/orders/${order.id}`)).status).toBe("placed");
});

test("the order list stays readable after a restart without the server", async ({ openApp, admin, order }) => {
  const page = await openApp(admin);
  await page.waitForFunction((orderId) => localStorage.getItem("awning.cache")?.includes(orderId), order.id);

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getVisibleText(page, /^Offline\./)).toBeVisible();
  await expect(getButton(page, new RegExp(`^#${order.number}`))).toBeVisible();
});
