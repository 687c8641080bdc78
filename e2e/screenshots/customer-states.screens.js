import {
  buildCustomerActor,
  buildEmail,
  createAdmin,
  createClient,
  createCustomer,
  createItem,
  placeOrder,
  signInDemoActor,
} from "../support/api";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack } from "../support/flows";
import { connectSandbox } from "../support/payments";
import { captureScreen } from "../support/screenshots";
import { captureScreens, openRoute } from "../support/screenStates";
import { addToCart } from "../support/storefront";

const CUSTOMER_EMAIL = "maya.lin@example.com";
const LONG_NAME = "Wolfeschlegelsteinhausen and Daughters, Purveyors of Exceptionally Fine Provisions";

const buildScreen = (name, route, params) => ({ name: `customer-${name}`, route, params });
const buildTab = (name, screen) => buildScreen(name, "Tabs", { screen });

async function openShop(openApp, customer) {
  const page = await openApp(customer);
  await getTab(page, "Shop").waitFor();
  return page;
}

async function getFirstItem(customer, path) {
  return (await customer.api.get(path)).items[0];
}

test("shopping states", async ({ openApp }) => {
  test.slow();
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const category = await getFirstItem(customer, "/categories");
  const item = await getFirstItem(customer, "/items?q=Sourdough");
  const page = await openShop(openApp, customer);
  await captureScreens(page, [buildTab("shop", "Shop")]);
  await addToCart(page, "Ripe avocados", 5);
  await captureScreens(page, [
    buildScreen("item", "Item", { itemId: item.id }),
    buildScreen("cart", "Cart"),
    buildScreen("checkout", "Checkout"),
    buildScreen("category", "Category", { categoryId: category.id }),
    buildTab("search", "Search"),
  ]);
});

test("order states", async ({ openApp }) => {
  test.slow();
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const openOrder = await getFirstItem(
    customer,
    "/orders?status=accepted&status=ready&status=out_for_delivery&status=placed",
  );
  const deliveredOrder = await getFirstItem(customer, "/orders?status=delivered");
  await captureScreens(await openShop(openApp, customer), [
    buildTab("orders", "Orders"),
    buildScreen("tracking", "OrderTracking", { orderId: openOrder.id }),
    buildScreen("delivered", "OrderTracking", { orderId: deliveredOrder.id }),
    buildScreen("chat", "Chat", { orderId: openOrder.id }),
  ]);
});

test("subscription states", async ({ openApp }) => {
  test.slow();
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const { id: subscriptionId, plan } = await getFirstItem(customer, "/subscriptions");
  await captureScreens(await openShop(openApp, customer), [
    buildScreen("subscriptions", "Subscriptions"),
    buildScreen("subscription", "Subscription", { subscriptionId }),
    buildScreen("subscription-editor", "SubscriptionEditor", { subscriptionId }),
    buildScreen("subscribe", "Subscribe", { planId: plan.id, itemId: plan.itemId, qty: 1, optionIds: [] }),
  ]);
});

test("account states", async ({ openApp }) => {
  test.slow();
  const customer = await signInDemoActor(CUSTOMER_EMAIL);
  const address = await getFirstItem(customer, "/addresses");
  await captureScreens(await openShop(openApp, customer), [
    buildTab("account", "CustomerAccount"),
    buildScreen("inbox", "Inbox"),
    buildScreen("find-store", "FindStore"),
    buildScreen("new-address", "AddressEditor"),
    buildScreen("address", "AddressEditor", { addressId: address.id }),
    buildScreen("manage-account", "Account"),
    buildScreen("delete-account", "DeleteAccount"),
  ]);
});

test("marketplace states", async ({ openApp }) => {
  const store = await createClient().get("/storefronts/canal-street-eats");
  const customer = buildCustomerActor(await signInDemoActor(CUSTOMER_EMAIL), store);
  await captureScreens(await openShop(openApp, customer), [
    buildTab("marketplace", "Shop"),
    buildScreen("vendor", "Vendor", { vendorId: (await getFirstItem(customer, "/vendors")).id }),
  ]);
});

test("a visitor's sheets and sign-in errors", async ({ openApp }) => {
  const page = await openShop(openApp, buildCustomerActor({}, { slug: "fern-and-fig" }));
  await getButton(page, /Choose an address/).click();
  await page.getByRole("searchbox").fill("High");
  await getButton(page, /^Highbury/)
    .first()
    .waitFor();
  await captureScreen(page, "visitor-1-location");
  await getButton(page, /^Highbury/)
    .first()
    .click();
  await getButton(page, "Language").click();
  await captureScreen(page, "visitor-2-language");
  await page.getByRole("radio", { name: "English" }).click();
  await openRoute(page, "Tabs", { screen: "CustomerAccount" });
  await captureScreen(page, "visitor-3-account");
  await getButton(page, "Sign in").click();
  await page.getByRole("textbox", { name: "Email" }).fill("maya@");
  await getButton(page, "Send code").click();
  await captureScreen(page, "visitor-4-invalid-email");
  await page.getByRole("textbox", { name: "Email" }).fill(buildEmail());
  await getButton(page, "Send code").click();
  await page.getByRole("textbox", { name: "Sign-in code" }).fill("000000");
  await getVisibleText(page, "That code is wrong").waitFor();
  await captureScreen(page, "visitor-5-refused-code");
});

test("payment states", async ({ openApp, admin, customer, item }) => {
  await connectSandbox(admin);
  const order = await placeOrder(customer, item, { paymentMethod: "card" });
  await captureScreens(await openShop(openApp, customer), [buildScreen("payment", "Payment", { orderId: order.id })]);
});

test("empty screens, form errors and a store that fails to open", async ({ openApp, customer }) => {
  const page = await openShop(openApp, customer);
  await getTab(page, "Orders").click();
  await captureScreen(page, "customer-empty-orders");
  await getTab(page, "Search").click();
  await page.getByRole("searchbox").fill("mango");
  await getVisibleText(page, "No results").waitFor();
  await captureScreen(page, "customer-empty-search");
  await openRoute(page, "Cart");
  await captureScreen(page, "customer-empty-cart");

  await openRoute(page, "AddressEditor", { addressId: customer.address.id });
  await page.getByRole("textbox", { name: "Street and number" }).fill("");
  await getButton(page, "Save").click();
  await captureScreen(page, "customer-invalid-address");
  await openRoute(page, "Profile");
  await page.getByRole("textbox", { name: "Phone number" }).fill("12");
  await getButton(page, "Save").click();
  await captureScreen(page, "customer-invalid-profile");
  await goBack(page);
  await captureScreen(page, "customer-discard-changes");
  await getButton(page, "Discard").click();

  await page.route("**/storefronts/fresh-fold*", (route) => route.fulfill({ status: 500, json: { code: "unknown" } }));
  await page.goto("/s/fresh-fold");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "customer-store-error");
});

test("long names after the cart", async ({ openApp }) => {
  const admin = await createAdmin({ name: LONG_NAME, currency: "IDR", palette: "blue" });
  const item = await createItem(admin, { names: { en: LONG_NAME }, priceMinor: 125_000_000 });
  const plan = await admin.api.post("/subscription-plans", {
    itemId: item.id,
    intervalDays: 14,
    priceMinor: 120_000_000,
  });
  const customer = await createCustomer(admin.store);
  await customer.api.put("/profile", { name: LONG_NAME });
  const slot = await getFirstItem(customer, `/slots?outletId=${admin.outlet.id}`);
  const { id: subscriptionId, currentOrder } = await customer.api.post("/subscriptions", {
    planId: plan.id,
    qty: 12,
    addressId: customer.address.id,
    slotStart: slot.start,
    paymentMethod: "cash",
  });
  const page = await openShop(openApp, customer);
  await addToCart(page, LONG_NAME);

  for (const { name, route, params } of [
    buildTab("long-account", "CustomerAccount"),
    buildTab("long-orders", "Orders"),
    buildScreen("long-checkout", "Checkout"),
    buildScreen("long-subscription", "Subscription", { subscriptionId }),
    buildScreen("long-chat", "Chat", { orderId: currentOrder.id }),
    buildScreen("long-tracking", "OrderTracking", { orderId: currentOrder.id }),
  ]) {
    await openRoute(page, route, params);
    await captureScreen(page, name);
  }
  await getButton(page, /^Order #/).click();
  await captureScreen(page, "customer-long-summary");
});
