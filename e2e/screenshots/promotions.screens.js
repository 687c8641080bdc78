import { signInDemoActor } from "../support/api";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack, openDemoDashboard } from "../support/flows";
import { openMarketingSection } from "../support/promotions";
import { captureScreen } from "../support/screenshots";
import { openItem } from "../support/storefront";

async function openDemoSection(openApp, sectionName) {
  const page = await openDemoDashboard(openApp);
  await openMarketingSection(page, sectionName);
  return page;
}

async function openSubscriptions(page) {
  await getTab(page, "Account").click();
  await getButton(page, /^Subscriptions/).click();
}

test("discount codes", async ({ openApp }) => {
  const page = await openDemoSection(openApp, "Discount codes");
  await getButton(page, /WELCOME/).waitFor();
  await captureScreen(page, "promos-1-list");
  await getButton(page, /WELCOME/).click();
  await page.getByRole("heading", { name: "Orders" }).waitFor();
  await captureScreen(page, "promos-2-detail");
  await getButton(page, "Edit code").click();
  await captureScreen(page, "promos-3-editor");
  await page.getByRole("textbox", { name: "Code" }).fill("FRESH10");
  await getButton(page, "Save changes").click();
  await getVisibleText(page, "You already have this code").waitFor();
  await captureScreen(page, "promos-4-duplicate");
});

test("gift cards", async ({ openApp }) => {
  const page = await openDemoSection(openApp, "Gift cards");
  await getButton(page, /Maya Lin/).waitFor();
  await captureScreen(page, "gift-cards-1-list");
  await getButton(page, /Maya Lin/).click();
  await page.getByRole("heading", { name: "Orders" }).waitFor();
  await captureScreen(page, "gift-cards-2-detail");
  await goBack(page);
  await getButton(page, "New gift card").click();
  await page.getByRole("textbox", { name: "Amount" }).fill("25");
  await page.getByRole("textbox", { name: "Who is it for?" }).fill("Grace Murphy");
  await getButton(page, /^Valid until/).click();
  await getButton(page, "Done").click();
  await captureScreen(page, "gift-cards-3-editor");
});

test("subscription plans", async ({ openApp }) => {
  const page = await openDemoSection(openApp, "Subscriptions");
  await getButton(page, /^Sourdough loaf/).waitFor();
  await captureScreen(page, "plans-1-list");
  await getButton(page, /^Sourdough loaf/).click();
  await page.getByRole("heading", { name: "Subscribers" }).waitFor();
  await captureScreen(page, "plans-2-detail");
  await getButton(page, "Edit plan").click();
  await captureScreen(page, "plans-3-editor");
  await goBack(page);
  await goBack(page);
  await getButton(page, "New plan").click();
  await getButton(page, /^Item: /).click();
  await getButton(page, /^Ripe avocados/).click();
  await captureScreen(page, "plans-4-new");
});

test("customer subscriptions", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("maya.lin@example.com"));
  await getTab(page, "Search").click();
  await page.getByRole("searchbox").fill("Sourdough");
  await openItem(page, "Sourdough loaf");
  await page.getByRole("radio", { name: "Sliced" }).click();
  await captureScreen(page, "subscriptions-1-offer");
  await getButton(page, /^Get it every week/).click();
  await getVisibleText(page, "Subtotal").waitFor();
  await captureScreen(page, "subscriptions-2-subscribe");
  await getVisibleText(page, "Subtotal").scrollIntoViewIfNeeded();
  await captureScreen(page, "subscriptions-3-subscribe-payment");
  await goBack(page);
  await goBack(page);
  await openSubscriptions(page);
  await getButton(page, /Whole milk/).waitFor();
  await captureScreen(page, "subscriptions-4-list");
  await getButton(page, /Whole milk/).click();
  await getButton(page, "Pay now").waitFor();
  await captureScreen(page, "subscriptions-5-payment-due");
  await getButton(page, "Edit").click();
  await captureScreen(page, "subscriptions-6-editor");
  await goBack(page);
  await getButton(page, "Skip").click();
  await captureScreen(page, "subscriptions-7-skip");
});

test("empty and error states", async ({ openApp, admin, customer }) => {
  const page = await openApp(admin);
  await openMarketingSection(page, "Discount codes");
  await captureScreen(page, "promos-5-empty");
  await goBack(page);
  await openMarketingSection(page, "Subscriptions");
  await captureScreen(page, "plans-5-empty");
  await goBack(page);
  await page.route(/\/gift-cards/, (route) => route.fulfill({ status: 500, json: { code: "internal_error" } }));
  await openMarketingSection(page, "Gift cards");
  await captureScreen(page, "gift-cards-4-error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await captureScreen(page, "gift-cards-5-empty");

  const customerPage = await openApp(customer);
  await openSubscriptions(customerPage);
  await captureScreen(customerPage, "subscriptions-8-empty");
});
