import { listEmails, placeOrder } from "./support/api";
import { expect, getButton, getTab, getVisibleText, test } from "./support/fixtures";
import { connectSandbox, openPaymentSettings, openRefundSheet } from "./support/payments";
import { addToCart, checkOut } from "./support/storefront";
import { advanceOrder } from "./support/tracking";

const TRACKING_TEXT = "Waiting for Corner Shop to confirm";

async function getOnlyOrder(admin) {
  const { items } = await admin.api.get("/orders");
  expect(items).toHaveLength(1);
  return items[0];
}

test("check 11: a declined payment leaves the order pending with a retry button", async ({
  openApp,
  admin,
  customer,
  item,
}) => {
  const staffPage = await openApp(admin);
  await openPaymentSettings(staffPage);
  await getButton(staffPage, /^Sandbox/).click();
  await staffPage.getByRole("radio", { name: "Always decline" }).click();
  await getButton(staffPage, "Connect Sandbox").click();
  await getVisibleText(staffPage, "You’re taking cards").waitFor();
  const page = await openApp(customer);
  await addToCart(page, item.names.en);

  await checkOut(page);

  await expect(getVisibleText(page, "Your card was declined")).toBeVisible();
  expect(await getOnlyOrder(admin)).toMatchObject({ status: "placed", paymentState: "pending" });

  await connectSandbox(admin, { payments: "approve" });
  await getButton(page, "Retry payment").click();

  await expect(getVisibleText(page, TRACKING_TEXT)).toBeVisible();
  expect((await getOnlyOrder(admin)).paymentState).toBe("paid");
});

test("a payment approved on the gateway's page is partly refunded", async ({ openApp, admin, customer, item }) => {
  await connectSandbox(admin, { payments: "ask" });
  const page = await openApp(customer);
  await addToCart(page, item.names.en);
  const [gatewayPage] = await Promise.all([page.waitForEvent("popup", { timeout: 0 }), checkOut(page)]);
  await getButton(gatewayPage, "Approve").click();
  await getVisibleText(page, TRACKING_TEXT).waitFor();
  const order = await getOnlyOrder(admin);
  await advanceOrder(admin, order, "delivered");
  const staffPage = await openApp(admin);

  await openRefundSheet(staffPage, order.number);
  await getTab(staffPage, "Part of it").click();
  await staffPage.getByRole("textbox", { name: "Amount" }).fill("1");
  await getButton(staffPage, "Refund £1.00").click();

  await expect(getVisibleText(page, "Your refund: £1.00")).toBeVisible();
  await expect
    .poll(async () => (await admin.api.get(`/orders/${order.id}/refunds`)).items)
    .toMatchObject([{ destination: "card", amountMinor: 100, status: "succeeded" }]);
  await expect
    .poll(async () => (await listEmails(customer.email)).map(({ subject }) => subject))
    .toContain(`Refund for order #${order.number}`);
});

test("an unpaid order reopened by its link can switch to cash", async ({ openApp, admin, customer, item }) => {
  await connectSandbox(admin, { payments: "ask" });
  const order = await placeOrder(customer, item, { paymentMethod: "card" });
  const { returnUrl } = await customer.api.post(`/orders/${order.id}/pay`);
  const page = await openApp(customer, { path: returnUrl.replace("awning:/", "") });

  await getButton(page, "Pay cash on delivery").click();

  await expect(getVisibleText(page, TRACKING_TEXT)).toBeVisible();
  expect((await getOnlyOrder(admin)).paymentMethod).toBe("cash");
});
