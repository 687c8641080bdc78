import { buildEmail, createClient, createCustomer, createItem, placeOrder, signInDemoActor } from "../support/api";
import { expect, getButton, getTab, test } from "../support/fixtures";
import { connectSandbox } from "../support/payments";
import { captureScreen } from "../support/screenshots";
import { sendChatMessage } from "../support/tracking";
import { addToWebsiteCart, buildWebsiteUrl, getLink, openWebsite, openWebsiteCheckout } from "../support/website";

const CUSTOMER_EMAIL = "maya.lin@example.com";
const VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

const getStore = (slug) => createClient().get(`/storefronts/${slug}`);

/** Also saves the whole page at each width under screenshots/website/, and expects no horizontal overflow. */
async function capturePage(page, name) {
  await page.waitForLoadState();
  await expect(page).not.toHaveTitle(/That didn’t work/);
  await captureScreen(page, `website-${name}`);
  await page
    .locator("img")
    .evaluateAll((images) => Promise.all(images.map((image) => Object.assign(image, { loading: "eager" }).decode())));
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => globalThis.scrollTo(0, 0));
    await page.screenshot({
      path: `screenshots/website/${name}-${viewport.width}.png`,
      fullPage: true,
      style: "* { content-visibility: visible !important; }",
    });
    const scrollWidth = await page.locator("html").evaluate((html) => html.scrollWidth);
    expect.soft(scrollWidth, `width of ${name}`).toBeLessThanOrEqual(viewport.width);
  }
}

// Playwright injects a stylesheet for each screenshot.
test.use({ bypassCSP: true });

test("browsing", async ({ openApp }) => {
  const store = await getStore("fern-and-fig");
  const page = await openWebsite(openApp, { store });
  await capturePage(page, "01-landing");
  await getLink(page, "Fruit & veg").click();
  await addToWebsiteCart(page, "Ripe avocados");
  await capturePage(page, "02-category");
  await page.goto(buildWebsiteUrl(store, "/search?q=sourdough"));
  await capturePage(page, "26-search");
  await getLink(page, "Sourdough loaf").click();
  await page.getByRole("radio", { name: "Sliced" }).check();
  await capturePage(page, "03-item");
  await getButton(page, "Add").click();
  await getLink(page, "2 View cart").click();
  await capturePage(page, "04-cart");
  await getLink(page, "Checkout").click();
  await capturePage(page, "05-sign-in");
  await page.getByLabel("Email").fill(buildEmail());
  await getButton(page, "Send code").click();
  await page.getByLabel("Sign-in code").fill("000000");
  await getButton(page, "Sign in").click();
  await capturePage(page, "27-refused-code");
});

test("ordering", async ({ openApp }) => {
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const page = await openWebsite(openApp, customer);
  await addToWebsiteCart(page, "Ripe avocados");
  await addToWebsiteCart(page, "Strawberries");
  await openWebsiteCheckout(page);
  await getLink(page, "Add an address").click();
  await page.waitForURL(/addresses/);
  await page.getByLabel("Search for your area or town").fill("Highbury");
  await page.getByRole("radio").first().check();
  await capturePage(page, "06-address");
  await page.goto(buildWebsiteUrl(customer.store, "/checkout"));
  await capturePage(page, "07-checkout");
  await page.getByRole("radio", { name: "Cash on delivery" }).check();
  await getButton(page, "Place order").click();
  await sendChatMessage(page, "Could you pick the ripest ones, please?");
  await capturePage(page, "08-order");
  await getLink(page, "Back").click();
  await capturePage(page, "09-history");
  await getLink(page, "Delivered").click();
  await capturePage(page, "10-delivered");
  await getLink(page, "Account").click();
  await capturePage(page, "11-account");
  await getLink(page, "Every week").click();
  await capturePage(page, "21-subscription");
  await getLink(page, "Edit").click();
  await capturePage(page, "35-subscription-editor");
  await getButton(page, "Language").click();
  await capturePage(page, "22-languages");
});

test("account pages", async ({ openApp }) => {
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const page = await openWebsite(openApp, customer, "/inbox");
  await capturePage(page, "28-inbox");
  await page.goto(buildWebsiteUrl(customer.store, "/account/profile"));
  await page.getByLabel("Phone number").fill("abc");
  await getButton(page, "Save").click();
  await capturePage(page, "29-profile");
  await page.goto(buildWebsiteUrl(customer.store, "/account/delete"));
  await capturePage(page, "30-delete-account");
  await page.goto(buildWebsiteUrl(customer.store, "/search?q=whole+milk"));
  await getLink(page, "Whole milk").click();
  await getButton(page, /^Get it every/).click();
  await capturePage(page, "31-subscribe");
});

test("marketplace and services", async ({ openApp }) => {
  const page = await openWebsite(openApp, { store: await getStore("canal-street-eats") });
  await capturePage(page, "12-marketplace");
  await getLink(page, "Forno Rosso").click();
  await capturePage(page, "13-vendor");
  await addToWebsiteCart(page, "Marinated olives");
  await getLink(page, "Canal Street Eats").click();
  await getLink(page, "Little Tokyo").click();
  await getButton(page, /^Add: /)
    .first()
    .click();
  await getButton(page, "Start a new cart").waitFor();
  await capturePage(page, "32-replace-cart");

  const laundryPage = await openWebsite(openApp, await createCustomer(await getStore("fresh-fold")));
  await getButton(laundryPage, /^Add: /)
    .first()
    .click();
  await openWebsiteCheckout(laundryPage);
  await capturePage(laundryPage, "14-round-trip-checkout");
});

test("other languages", async ({ openApp }) => {
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const page = await openWebsite(openApp, customer);
  await addToWebsiteCart(page, "Ripe avocados");
  await page.goto(buildWebsiteUrl(customer.store, "?lang=ar"));
  await capturePage(page, "15-arabic-landing");
  await page.goto(buildWebsiteUrl(customer.store, "/checkout"));
  await capturePage(page, "16-arabic-checkout");
  await page.goto(buildWebsiteUrl(customer.store, `/orders/${(await customer.api.get("/orders")).items[0].id}`));
  await capturePage(page, "23-arabic-order");
  await page.goto(buildWebsiteUrl(customer.store, "?lang=hi"));
  await capturePage(page, "24-hindi-landing");
  await page.goto(buildWebsiteUrl(customer.store, "/checkout?lang=de"));
  await page.getByRole("radio", { name: "Morgen" }).check();
  await capturePage(page, "25-german-checkout");
});

test("empty, declined and missing pages", async ({ openApp, admin, customer }) => {
  await admin.api.patch(`/outlets/${admin.outlet.id}`, { paused: true });
  const page = await openWebsite(openApp, customer);
  await capturePage(page, "17-empty-and-closed");
  await page.goto(buildWebsiteUrl(admin.store, "/no-such-page"));
  await capturePage(page, "18-not-found");
  await page.goto(buildWebsiteUrl(admin.store, "/cart"));
  await capturePage(page, "33-empty-cart");
  await page.goto(buildWebsiteUrl(admin.store, "/search?q=mango"));
  await capturePage(page, "34-no-results");

  await admin.api.patch(`/outlets/${admin.outlet.id}`, { paused: false });
  await connectSandbox(admin, { payments: "decline" });
  const order = await placeOrder(customer, await createItem(admin), { paymentMethod: "card" });
  await customer.api.post(`/orders/${order.id}/pay`);
  await page.goto(buildWebsiteUrl(admin.store, `/orders/${order.id}`));
  await capturePage(page, "19-declined");
});

test("account deletion and an unknown store", async ({ openApp, customer }) => {
  const page = await openWebsite(openApp, customer, "/account/delete");
  await getButton(page, "Delete account").click();
  await capturePage(page, "36-confirmation");
  await getButton(page.getByRole("dialog"), "Delete account").click();
  await capturePage(page, "37-account-deleted");
  await page.goto(buildWebsiteUrl({ slug: "no-such-store" }));
  await capturePage(page, "38-unknown-store");
});

test("website settings", async ({ openApp, admin }) => {
  await admin.api.patch("", { landingText: "Fruit, bread and everyday groceries, at your door in half an hour." });
  const page = await openApp(admin);
  await getTab(page, "More").click();
  await getButton(page, /^Website/).click();
  await page.getByLabel("Search title").fill("Corner Shop: grocery delivery in Islington");
  await captureScreen(page, "website-20-settings");
});
