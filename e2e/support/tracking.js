import { getButton } from "./fixtures";

const NEXT_ACTION_PATHS = {
  placed: (order) => `/orders/${order.id}/accept`,
  accepted: (order) => `/orders/${order.id}/ready`,
  ready: (order) => `/tasks/${order.task.id}/pickup`,
  out_for_delivery: (order) => `/tasks/${order.task.id}/deliver`,
};

/** Takes a one-trip order to `status` through the staff API. */
export async function advanceOrder(admin, { id }, status) {
  const order = await admin.api.get(`/orders/${id}`);
  if (order.status === status) return order;
  await admin.api.post(NEXT_ACTION_PATHS[order.status](order));
  return advanceOrder(admin, order, status);
}

export function openTracking(openApp, customer, order) {
  return openApp(customer, { path: `/s/${customer.store.slug}/orders/${order.id}` });
}

export async function sendChatMessage(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await getButton(page, "Send").click();
}
