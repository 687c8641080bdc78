import { placeOrder } from "./api";
import { expect, getButton, getTab } from "./fixtures";
import { advanceOrder } from "./tracking";

/** `credentials` may set `payments` to approve, decline or ask, and `refunds` to succeed or fail. */
export function connectSandbox(admin, credentials = {}) {
  return admin.api.put("/gateway-connection", { gateway: "sandbox", credentials });
}

/** Places a card order, pays it in the sandbox and delivers it. */
export async function createDeliveredCardOrder(admin, customer, item, fields) {
  const { id } = await placeOrder(customer, item, { paymentMethod: "card", ...fields });
  await customer.api.post(`/orders/${id}/pay`);
  await advanceOrder(admin, { id }, "delivered");
  return admin.api.get(`/orders/${id}`);
}

export async function openPaymentSettings(page) {
  await getTab(page, "More").click();
  await getButton(page, /^Payments/).click();
}

export async function openRefundSheet(page, orderNumber) {
  await getButton(page, "All").click();
  await getButton(page, new RegExp(`^#${orderNumber}`)).click();
  await getButton(page, "More actions").click();
  await getButton(page, "Refund").click();
  // A click would scroll to a sheet that failed to open, and so would not notice.
  await expect(getButton(page, /^Refund \S*\d/)).toBeInViewport({ ratio: 1 });
}
