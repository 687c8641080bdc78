import { readFile } from "node:fs/promises";

import { createAdmin, createClient, createCustomer, createItem, listEmails, placeOrder } from "../support/api";
import { test as baseTest, expect, getButton, getVisibleText } from "../support/fixtures";
import { goBack } from "../support/flows";
import { connectSandbox, createDeliveredCardOrder, openPaymentSettings, openRefundSheet } from "../support/payments";
import { captureScreen } from "../support/screenshots";

// These screens change the store's gateway, so they use a store of their own with the demo store's items.
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  admin: async ({}, provide) => provide(await createAdmin({ name: "Green Basket", palette: "green" })),
  items: async ({ admin }, provide) => {
    const { items } = await createClient().get("/storefronts/fern-and-fig/items?limit=3");
    const copyItem = ({ name, packSize, priceMinor, photoUrl }) =>
      createItem(admin, { names: { en: name }, packSize, priceMinor, photos: [photoUrl] });
    await provide(await Promise.all(items.map(copyItem)));
  },
});

const buildLines = (items) => items.map((item, index) => ({ itemId: item.id, qty: 2 - (index % 2) }));

test("paying", async ({ openApp, admin, items }) => {
  await connectSandbox(admin, { payments: "decline" });
  const customer = await createCustomer(admin.store);
  const order = await placeOrder(customer, items[0], { lines: buildLines(items), paymentMethod: "card" });
  const page = await openApp(customer, { path: `/s/${admin.store.slug}/payments/${order.id}` });
  await getVisibleText(page, "Complete your payment").waitFor();
  await captureScreen(page, "payments-01-unpaid");
  await getButton(page, /^Pay £/).click();
  await getButton(page, "Retry payment").waitFor();
  await captureScreen(page, "payments-02-declined");
  await getButton(page, "Cancel order").click();
  await getButton(page.getByRole("dialog"), "Cancel order").click();
  await getVisibleText(page, "This unpaid order was cancelled").waitFor();
  await captureScreen(page, "payments-03-removed");
});

test("settings", async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openPaymentSettings(page);
  await getButton(page, /^Stripe/).waitFor();
  await captureScreen(page, "payments-04-settings");
  await getButton(page, /^Stripe/).click();
  await captureScreen(page, "payments-05-stripe");
  await goBack(page);
  await getButton(page, /^Sandbox/).click();
  await captureScreen(page, "payments-06-sandbox");
});

test("refunds and receipts", async ({ openApp, admin, customer, items }) => {
  await admin.api.patch("", { taxRateBps: 2000 });
  await connectSandbox(admin, { refunds: "fail" });
  const { code: giftCardCode } = await admin.api.post("/gift-cards", { balanceMinor: 500 });
  const order = await createDeliveredCardOrder(admin, customer, items[0], { lines: buildLines(items), giftCardCode });
  const page = await openApp(admin);
  await openRefundSheet(page, order.number);
  await captureScreen(page, "payments-07-refund");
  await expect.poll(async () => (await listEmails(customer.email))[0].subject).toMatch("Receipt");
  const [receiptEmail] = await listEmails(customer.email);
  await getButton(page, /^Refund £/).click();
  await getVisibleText(page, /^A refund for/).waitFor();
  await getVisibleText(page, /^A refund for/).waitFor({ state: "detached" });
  await getButton(page, "Chat with the customer").scrollIntoViewIfNeeded();
  await captureScreen(page, "payments-08-failed-refund");
  await getButton(page, "More actions").click();
  const [receiptFile] = await Promise.all([page.waitForEvent("download"), getButton(page, "Share receipt").click()]);
  const receiptHtml = await readFile(await receiptFile.path(), "utf8");
  await page.reload();
  await openPaymentSettings(page);
  await getButton(page, /Review$/).waitFor();
  await captureScreen(page, "payments-09-connected");
  await getButton(page, /Review$/).click();
  await captureScreen(page, "payments-10-failed-refunds");
  await page.goto("about:blank");
  await page.setContent(receiptHtml);
  await captureScreen(page, "payments-11-receipt");
  await page.setContent(receiptEmail.html);
  await captureScreen(page, "payments-12-receipt-email");
});
