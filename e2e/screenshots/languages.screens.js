import {
  buildEmail,
  buildPosition,
  createAdmin,
  createCustomer,
  createItem,
  fetchSignInCode,
  placeOrder,
  signInDemoActor,
} from "../support/api";
import { createAgent } from "../support/delivery";
import { expect, getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { loadStrings } from "../support/languages";
import { captureScreen } from "../support/screenshots";
import { openRoute } from "../support/screenStates";
import { advanceOrder } from "../support/tracking";
import { buildWebsiteUrl, openWebsite } from "../support/website";

const DEMO_LANGUAGES = ["en", "hi", "ar", "de"];
const LANGUAGES = process.env.SCREENSHOT_LANGUAGES?.split(",") ?? [
  "hi",
  "ar",
  "de",
  "ur",
  "ta",
  "th",
  "ja",
  "ru",
  "fi",
];

async function enableDemoLanguages(langs) {
  const admin = await signInDemoActor("fern.ashby@example.com");
  await admin.api.patch("", { langs: [...new Set(langs)] });
}

async function captureWebsitePage(page, name) {
  await captureScreen(page, name);
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, width: 320 });
  expect.soft(await page.locator("html").evaluate((html) => html.scrollWidth), `width of ${name}`).toBe(320);
  await page.setViewportSize(viewport);
}

// Playwright injects a stylesheet for each screenshot.
test.use({ bypassCSP: true });
test.describe.configure({ mode: "default" });
test.beforeAll(() => enableDemoLanguages([...DEMO_LANGUAGES, ...LANGUAGES]));
test.afterAll(() => enableDemoLanguages(DEMO_LANGUAGES));

for (const language of LANGUAGES) {
  const { checkout, common, order: orderStrings, shop } = loadStrings(language);

  test(`shopping in ${language}`, async ({ openApp }) => {
    const customer = await createCustomer({ slug: "fern-and-fig" });
    const [item] = (await customer.api.get("/items?q=Sourdough")).items;
    const page = await openApp(customer, { path: `/s/fern-and-fig/items/${item.id}`, locale: language });
    await page.getByRole("radio").last().click();
    await captureScreen(page, `languages-${language}-2-item`);
    await getButton(page, new RegExp(`^${shop.add} · `)).click();
    await captureScreen(page, `languages-${language}-1-shop`);
    await getButton(page, new RegExp(`^${shop.viewCart}`)).click();
    await getButton(page, new RegExp(`^${common.increase}`))
      .first()
      .click({ clickCount: 4, delay: 50 });
    await getVisibleText(page, orderStrings.subtotal).first().waitFor();
    await captureScreen(page, `languages-${language}-3-cart`);
    await getButton(page, checkout.title).click();
    await getVisibleText(page, checkout.addPromo).waitFor();
    await captureScreen(page, `languages-${language}-4-checkout`);
  });

  test(`tracking in ${language}`, async ({ openApp }) => {
    const admin = await createAdmin({ palette: "green", defaultLang: language });
    const customer = await createCustomer(admin.store, { distanceKm: 2 });
    const order = await placeOrder(customer, await createItem(admin, { names: { [language]: "Mango" } }), { qty: 5 });
    const agent = await createAgent(admin, "Ravi Nair");
    await agent.api.put("/agent/duty", { onDuty: true });
    await agent.api.post("/agent/locations", { points: [{ ...buildPosition(0.9), at: new Date() }] });
    await advanceOrder(admin, order, "ready");
    await admin.api.post(`/orders/${order.id}/assign`, { agentId: agent.id });
    await advanceOrder(admin, order, "out_for_delivery");
    const page = await openApp(customer, { path: `/s/${admin.store.slug}/orders/${order.id}` });
    await getVisibleText(page, "Ravi").first().waitFor();
    await captureScreen(page, `languages-${language}-5-tracking`);
    const websitePage = await openWebsite(openApp, customer, `/orders/${order.id}`);
    await captureWebsitePage(websitePage, `languages-${language}-9-website-order`);
  });

  test(`website in ${language}`, async ({ openApp }) => {
    const customer = await createCustomer({ slug: "fern-and-fig" });
    const [item] = (await customer.api.get("/items?q=Sourdough")).items;
    const page = await openWebsite(openApp, customer, `?lang=${language}`);
    await captureWebsitePage(page, `languages-${language}-6-website`);
    await page.goto(buildWebsiteUrl(customer.store, `/items/${item.id}`));
    await page.getByRole("radio").last().check();
    await captureWebsitePage(page, `languages-${language}-7-website-item`);
    await page.getByRole("spinbutton").fill("5");
    await getButton(page, shop.add).last().click();
    await page.getByRole("link", { name: shop.viewCart }).first().click();
    await page.getByRole("link", { name: checkout.title }).click();
    await captureWebsitePage(page, `languages-${language}-8-website-checkout`);
  });
}

test("signing in and editing an address right to left", async ({ openApp }) => {
  const { account, auth, location, shop } = loadStrings("ar");
  const email = buildEmail();
  const page = await openApp({}, { path: "/s/fern-and-fig", locale: "ar" });
  await getTab(page, account.title).click();
  await getButton(page, auth.signIn).click();
  await page.getByRole("textbox", { name: auth.email }).fill(email);
  await getButton(page, auth.sendCode).click();
  await page.getByRole("textbox", { name: auth.code }).fill("123");
  await captureScreen(page, "languages-ar-sign-in-code");
  await page.getByRole("textbox", { name: auth.code }).fill(await fetchSignInCode(email));
  await getVisibleText(page, shop.addresses).waitFor();
  await captureScreen(page, "languages-ar-account");
  await getVisibleText(page, shop.addresses).click();
  await captureScreen(page, "languages-ar-delivery-area");
  await page.getByRole("searchbox", { name: location.search }).last().fill("Highbury");
  await getButton(page, /^Highbury/)
    .first()
    .click();
  await captureScreen(page, "languages-ar-address");
  await openRoute(page, "FindStore");
  await captureScreen(page, "languages-ar-find-store");
});

test("the inbox and a subscription right to left", async ({ openApp }) => {
  const customer = await signInDemoActor("maya.lin@example.com");
  const [subscription] = (await customer.api.get("/subscriptions")).items;
  const page = await openApp(customer, { locale: "ar" });
  await page.locator('[dir="rtl"] [role="tablist"]').waitFor({ timeout: 60_000 });
  await openRoute(page, "Inbox");
  await captureScreen(page, "languages-ar-inbox");
  await openRoute(page, "Subscription", { subscriptionId: subscription.id });
  await captureScreen(page, "languages-ar-subscription");
});

test("order history and chat right to left", async ({ openApp }) => {
  const { chat, common, shop } = loadStrings("ar");
  const admin = await createAdmin({ palette: "green", defaultLang: "ar", currency: "AED" });
  await admin.api.post("/promos", { code: "SAVE10", type: "percent", value: 10 });
  const customer = await createCustomer(admin.store);
  await placeOrder(customer, await createItem(admin, { names: { ar: "تمر" } }), { qty: 2, promoCode: "SAVE10" });
  const page = await openApp(customer);
  await getTab(page, shop.orders).click();
  await getButton(page, shop.track).last().waitFor();
  await captureScreen(page, "languages-ar-history");
  await getButton(page, shop.track).last().click();
  await getButton(page, chat.help).click();
  await page.getByRole("textbox", { name: chat.message }).fill("هل يمكن ترك الطلب عند الباب؟");
  await getButton(page, chat.send).click();
  await captureScreen(page, "languages-ar-chat");
  await getButton(page, common.back).click();
  await getButton(page, /1001/).click();
  await captureScreen(page, "languages-ar-summary");
});
