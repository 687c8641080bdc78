import { test as baseTest, expect, getButton, getVisibleText } from "./support/fixtures";
import { advanceOrder, openTracking, sendChatMessage } from "./support/tracking";

const test = baseTest.extend({
  order: async ({ admin, order }, provide) => provide(await advanceOrder(admin, order, "accepted")),
});

test("a customer and staff chat live about an order", async ({ openApp, admin, customer, order }) => {
  const [staffPage, customerPage] = await Promise.all([openApp(admin), openTracking(openApp, customer, order)]);

  await getButton(customerPage, "Help").click();
  await sendChatMessage(customerPage, "Is it on its way?");
  await getButton(staffPage, "Messages, 1").click();
  await getButton(staffPage, /^Maya Lin/).click();
  await sendChatMessage(staffPage, "It leaves in five minutes");

  await expect(getVisibleText(customerPage, "It leaves in five minutes")).toBeVisible();
  await expect.poll(() => admin.api.get("/chat-threads/unread-count")).toEqual({ unreadCount: 0 });
});

test("a customer opens a staff message from its toast", async ({ openApp, admin, customer, order }) => {
  const page = await openTracking(openApp, customer, order);
  await getButton(page, "Help").waitFor();
  await advanceOrder(admin, order, "ready");
  // The live update proves that the socket is open.
  await getVisibleText(page, "Your order is ready").waitFor();

  await admin.api.post(`/orders/${order.id}/messages`, { text: "Which bell should we ring?" });
  await getVisibleText(page, /^View$/).click();

  await expect.poll(() => customer.api.get("/unread-chats")).toMatchObject({ items: [] });
});

test("a customer follows an order to delivered and rates it", async ({ openApp, admin, customer, order }) => {
  const page = await openTracking(openApp, customer, order);
  await getVisibleText(page, "We’re getting your order ready").waitFor();

  await advanceOrder(admin, order, "delivered");
  await page.getByRole("radio", { name: "4 out of 5" }).click();
  await getButton(page, "Send rating").click();

  await expect(getVisibleText(page, "Thanks for your feedback")).toBeVisible();
  expect(await admin.api.get("/ratings/summary")).toEqual({ ratingCount: 1, averageStarCount: 4 });
});
