import { buildCustomerActor, createClient, createCustomer, createItem, signInDemoActor } from "../support/api";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack } from "../support/flows";
import { captureScreen } from "../support/screenshots";
import { addToCart, applyPromoCode, getSubmitButton, openCart, openCheckout, openItem } from "../support/storefront";

const CUSTOMER_EMAIL = "maya.lin@example.com";

async function signInAtDemoStore(matchesStore) {
  const { token } = await signInDemoActor(CUSTOMER_EMAIL);
  const { storefronts } = await createClient(token).get("/account");
  return buildCustomerActor({ token }, storefronts.find(matchesStore));
}

test("shopping", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor(CUSTOMER_EMAIL));
  await getButton(page, "Fruit & veg").click();
  await addToCart(page, "Ripe avocados", 2);
  await addToCart(page, "Strawberries", 2);
  await captureScreen(page, "storefront-02-category");
  await getButton(page, "Bakery").click();
  await openItem(page, "Sourdough loaf");
  await page.getByRole("radio", { name: "Sliced" }).click();
  await captureScreen(page, "storefront-03-item");
  await getButton(page, /^Add · /).click();
  await goBack(page);
  await captureScreen(page, "storefront-01-shop");
  await openCart(page);
  await getVisibleText(page, "Subtotal").waitFor();
  await captureScreen(page, "storefront-04-cart");
  await getButton(page, "Checkout").click();
  await page.getByRole("radio", { name: /^Soonest/ }).waitFor();
  await captureScreen(page, "storefront-05-checkout");
  await applyPromoCode(page, "SUMMER99");
  await getVisibleText(page, "We don’t recognise that code.").waitFor();
  await getButton(page, "Add a note").scrollIntoViewIfNeeded();
  await captureScreen(page, "storefront-06-refused-code");
});

test("search, history and account", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor(CUSTOMER_EMAIL));
  await getTab(page, "Search").click();
  await captureScreen(page, "storefront-07-search");
  await getTab(page, "Orders").click();
  await getButton(page, "Order again").first().waitFor();
  await captureScreen(page, "storefront-08-history");
  await getTab(page, "Account").click();
  await captureScreen(page, "storefront-09-account");
  await getButton(page, /^Addresses/).click();
  await captureScreen(page, "storefront-10-addresses");
  await getButton(page, "Edit: Home").click();
  await captureScreen(page, "storefront-11-address-editor");
});

test("a cart that cannot be ordered", async ({ openApp, admin }) => {
  await admin.api.patch(`/outlets/${admin.outlet.id}`, { minOrderMinor: 1500 });
  await createItem(admin, { stockQty: 1 });
  const page = await openApp(await createCustomer(admin.store, { distanceKm: 8 }));
  await addToCart(page, "Ripe avocados", 2);
  await openCart(page);
  await getVisibleText(page, "Only 1 left").waitFor();
  await captureScreen(page, "storefront-12-blocked-cart");
});

test("empty states", async ({ openApp, admin }) => {
  const page = await openApp({}, { path: `/s/${admin.store.slug}` });
  await getVisibleText(page, "Nothing here yet").waitFor();
  await captureScreen(page, "storefront-13-empty-shop");
  await getTab(page, "Account").click();
  await captureScreen(page, "storefront-14-signed-out");
  await page.goto("/s/no-such-store");
  await getVisibleText(page, "Store not found").waitFor();
  await captureScreen(page, "storefront-15-unknown-store");
});

test("a marketplace", async ({ openApp }) => {
  const page = await openApp(await signInAtDemoStore(({ mode }) => mode === "multi"));
  const vendorCard = getButton(page, /^Forno Rosso/);
  await vendorCard.scrollIntoViewIfNeeded();
  await captureScreen(page, "storefront-16-marketplace");
  await vendorCard.click();
  await getButton(page, "Add: Margherita").waitFor();
  await captureScreen(page, "storefront-17-vendor");
  await openItem(page, "Margherita");
  await getButton(page, /^Add · /).click();
  await captureScreen(page, "storefront-17-vendor-item");
});

for (const type of ["visit", "round_trip"]) {
  test(`booking a ${type}`, async ({ openApp }) => {
    const page = await openApp(await signInAtDemoStore(({ fulfillmentType }) => fulfillmentType === type));
    await getButton(page, /^Add: /)
      .last()
      .click();
    await captureScreen(page, `storefront-18-${type}-services`);
    await openCheckout(page);
    await getSubmitButton(page).click({ trial: true });
    await captureScreen(page, `storefront-19-${type}-checkout`);
  });
}
