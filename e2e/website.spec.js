import { buildEmail, buildPosition, createItem, placeOrder } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { connectSandbox } from "./support/payments";
import { sendChatMessage } from "./support/tracking";
import {
  addToWebsiteCart,
  getLink,
  openWebsite,
  openWebsiteCheckout,
  saveWebsiteAddress,
  signInOnWebsite,
} from "./support/website";

test("a new customer's website order appears live in the merchant's app", async ({ openApp, admin }) => {
  await createItem(admin);
  const merchantPage = await openApp(admin);
  await getVisibleText(merchantPage, "No orders yet").waitFor();
  const page = await openWebsite(openApp, { store: admin.store });

  await addToWebsiteCart(page, "Ripe avocados");
  await openWebsiteCheckout(page);
  await signInOnWebsite(page, buildEmail());
  await page.waitForURL(/addresses/);
  await page.getByLabel("Search for your area or town").fill("Islington");
  await page.getByRole("radio", { name: /^Islington, Greater London/ }).check();
  await saveWebsiteAddress(page);
  await page.getByLabel("Name").fill("Maya Lin");
  await getButton(page, "Place order").click();

  await expect(page.getByText("Waiting for Corner Shop to confirm")).toBeVisible();
  await expect(merchantPage.getByRole("alert", { name: /^New order #/ })).toContainText("Maya Lin");
});

test("the order page shows a new status and a chat reply without a reload", async ({ openApp, admin, customer }) => {
  const order = await placeOrder(customer, await createItem(admin));
  const page = await openWebsite(openApp, customer, `/orders/${order.id}`);
  await sendChatMessage(page, "Are they ripe?");
  await page.getByRole("log").getByText("Are they ripe?").waitFor();

  await admin.api.post(`/orders/${order.id}/accept`);
  await admin.api.post(`/orders/${order.id}/messages`, { text: "Perfectly ripe" });

  await expect(page.getByText("We’re getting your order ready")).toBeVisible();
  await expect(page.getByRole("log")).toContainText("Perfectly ripe");
});

test("the chat keeps text that is typed while a message is being sent", async ({ openApp, admin, customer }) => {
  const order = await placeOrder(customer, await createItem(admin));
  const page = await openWebsite(openApp, customer, `/orders/${order.id}`);
  const messageField = page.getByRole("textbox", { name: "Message" });
  await page.route("**/messages", async (route) => {
    await messageField.fill("And are they large?");
    await route.continue();
  });

  await sendChatMessage(page, "Are they ripe?");
  await page.getByRole("log").getByText("Are they ripe?").waitFor();

  await expect(messageField).toHaveValue("And are they large?");
});

test("a discounted card order that is declined offers a retry", async ({ openApp, admin, customer }) => {
  await createItem(admin);
  await connectSandbox(admin, { payments: "decline" });
  await admin.api.post("/promos", { code: "SAVE20", type: "percent", value: 20 });
  const page = await openWebsite(openApp, customer);
  await addToWebsiteCart(page, "Ripe avocados");
  await openWebsiteCheckout(page);

  await page.getByText("Add a discount code").click();
  await page.getByLabel("Discount code").fill("save20");
  await page.keyboard.press("Enter");
  await getButton(page, "Pay £2.00").click();

  await expect(getButton(page, "Retry payment")).toBeVisible();
});

test("an address takes the browser's position", async ({ openApp, customer }) => {
  const { lat, lon } = buildPosition(2);
  const contextOptions = { geolocation: { latitude: lat, longitude: lon }, permissions: ["geolocation"] };
  const page = await openWebsite(openApp, customer, "/addresses/new", contextOptions);

  await getButton(page, "Use my current location").click();
  await page.getByRole("radio", { checked: true }).waitFor();
  await saveWebsiteAddress(page);
  await page.waitForURL(/account/);

  expect((await customer.api.get("/addresses")).items[1]).toMatchObject({ lat, lon, approximate: false });
});

test("each of several quick clicks adds one unit", async ({ openApp, admin }) => {
  await createItem(admin);
  const page = await openWebsite(openApp, { store: admin.store });

  await getButton(page, "Add: Ripe avocados").click({ clickCount: 3 });

  await expect(getLink(page, "View cart")).toContainText("£7.50");
});

test("ordering works without JavaScript", async ({ openApp, admin, customer }) => {
  await createItem(admin);
  const page = await openWebsite(openApp, customer, "", { javaScriptEnabled: false });

  await addToWebsiteCart(page, "Ripe avocados");
  await openWebsiteCheckout(page);
  await getButton(page, "Place order").click();

  await expect(page.getByText("Waiting for Corner Shop to confirm")).toBeVisible();
});
