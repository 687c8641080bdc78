import { createAdmin, createCustomer, createItem, placeOrder } from "../support/api";
import { createAgent } from "../support/delivery";
import { getButton, getVisibleText, test } from "../support/fixtures";
import { goBack, openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";
import { advanceOrder, openTracking, sendChatMessage } from "../support/tracking";

test("customer chat", async ({ openApp }) => {
  const admin = await createAdmin({ palette: "green" });
  const customer = await createCustomer(admin.store);
  const order = await placeOrder(customer, await createItem(admin));
  const page = await openTracking(openApp, customer, order);
  await getButton(page, "Help").click();
  await getVisibleText(page, "How can we help?").waitFor();
  await captureScreen(page, "chat-1-empty");

  await sendChatMessage(page, "Hi! Our doorbell is broken. Could you call when you’re outside?");
  await getVisibleText(page, /^\d+:\d\d/).waitFor();
  await admin.api.post(`/orders/${order.id}/messages`, { text: "Of course. I’ve let the team know." });
  await getVisibleText(page, "Of course.").waitFor();
  await page.context().setOffline(true);
  await sendChatMessage(page, "Thank you!");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "chat-2-failed");
});

test("staff chat", async ({ openApp }) => {
  const page = await openDemoDashboard(openApp);
  await getButton(page, /^Messages/).click();
  await getButton(page, /Blue door/).waitFor();
  await captureScreen(page, "chat-3-inbox");
  await getButton(page, /Blue door/).click();
  await getButton(page, "Send").waitFor();
  await captureScreen(page, "chat-4-staff-thread");
});

test("staff alerts", async ({ openApp, admin, customer }) => {
  const order = await advanceOrder(admin, await placeOrder(customer, await createItem(admin)), "ready");
  const page = await openApp(admin);
  await getButton(page, "Messages").click();
  await captureScreen(page, "chat-5-inbox-empty");
  await goBack(page);
  await getButton(page, "Alerts").click();
  await captureScreen(page, "chat-6-alerts-empty");

  await admin.api.post(`/orders/${order.id}/dispatch`);
  const agent = await createAgent(admin, "Ravi Nair");
  await admin.api.post(`/orders/${order.id}/assign`, { agentId: agent.id });
  await agent.api.post(`/tasks/${order.task.id}/fail`, { reason: "Nobody answered the door" });
  await getButton(page, /wasn’t delivered/).waitFor();
  await captureScreen(page, "chat-7-alerts");

  await goBack(page);
  await customer.api.post(`/orders/${order.id}/messages`, { text: "Sorry I missed you! I’m home now." });
  await getButton(page, "Messages, 1").waitFor();
  await captureScreen(page, "chat-8-new-message");
});
