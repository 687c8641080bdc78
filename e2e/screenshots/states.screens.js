import { inviteManager } from "../support/accounts";
import { SERVER_URL } from "../support/addresses";
import { createAdmin, createCustomer, createItem, placeOrder } from "../support/api";
import { createAgent } from "../support/delivery";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack } from "../support/flows";
import { captureScreen } from "../support/screenshots";
import { ERROR_HANDLERS } from "../support/screenStates";
import { openCart, openItem } from "../support/storefront";

const LONG_NAME = "Wolfeschlegelsteinhausenbergerdorff and Daughters, Purveyors of Exceptionally Fine Provisions";
const STAFF_DATA_PATTERN = /\/api\/v1\/stores\/[^/]+\/(dashboard|orders|items|tasks|marketing|campaigns)/;
const SHOP_DATA_PATTERN = /\/api\/v1\/storefronts\/[^/]+\/(items|orders)/;
const AGENT_DATA_PATTERN = /\/api\/v1\/stores\/[^/]+\/(agent|tasks)/;
// A route that is never answered keeps its request pending.
const ROUTE_HANDLERS = { loading: () => {}, error: ERROR_HANDLERS.error };

async function openInterceptedApp(openApp, actor, urlPattern, handler, path = "/") {
  const page = await openApp(actor, { path: "about:blank" });
  await page.route(urlPattern, handler);
  await page.goto(path);
  return page;
}

async function captureTabs(page, namePrefix, tabNames) {
  for (const tabName of tabNames) {
    await getTab(page, tabName).click();
    await captureScreen(page, `${namePrefix}-${tabName.toLowerCase()}`);
  }
}

for (const [stateName, handler] of Object.entries(ROUTE_HANDLERS)) {
  test(`staff ${stateName} states`, async ({ openApp, admin }) => {
    const page = await openInterceptedApp(openApp, admin, STAFF_DATA_PATTERN, handler);
    await captureTabs(page, `states-${stateName}-staff`, ["Orders", "Catalog", "Delivery"]);
  });

  test(`customer ${stateName} states`, async ({ openApp, customer }) => {
    const page = await openInterceptedApp(openApp, customer, SHOP_DATA_PATTERN, handler);
    await captureTabs(page, `states-${stateName}-customer`, ["Shop", "Orders"]);
  });

  test(`agent ${stateName} states`, async ({ openApp, admin }) => {
    const page = await openInterceptedApp(openApp, await createAgent(admin, "Ravi Nair"), AGENT_DATA_PATTERN, handler);
    await captureTabs(page, `states-${stateName}-agent`, ["Tasks"]);
  });

  test(`start-up ${stateName} states`, async ({ openApp, admin, customer }) => {
    const starts = [
      { name: "account", actor: admin },
      { name: "store", actor: customer },
      { name: "invite", path: (await inviteManager(admin)).path },
    ];
    for (const { name, actor, path } of starts) {
      const page = await openInterceptedApp(openApp, actor, `${SERVER_URL}/api/**`, handler, path);
      await captureScreen(page, `states-${stateName}-start-${name}`);
    }
  });
}

test("not-allowed and offline states", async ({ openApp, admin, customer }) => {
  const order = await placeOrder(customer, await createItem(admin));
  const page = await openInterceptedApp(openApp, admin, `**/orders/${order.id}`, ERROR_HANDLERS.forbidden);
  await getButton(page, "View").click();
  await getVisibleText(page, "Not allowed").waitFor();
  await captureScreen(page, "states-forbidden-order");
  await goBack(page);
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.reload();
  await getVisibleText(page, /^Offline\./).waitFor();
  await getButton(page, "Accept").click();
  await captureTabs(page, "states-offline-staff", ["Orders", "Catalog", "Marketing"]);
});

test("long names", async ({ openApp }) => {
  const admin = await createAdmin({ name: LONG_NAME, currency: "IDR" });
  const customer = await createCustomer(admin.store);
  await customer.api.put("/profile", { name: LONG_NAME });
  await placeOrder(customer, await createItem(admin, { names: { en: LONG_NAME }, priceMinor: 125_000_000 }), {
    qty: 12,
  });

  const staffPage = await openApp(admin);
  await getButton(staffPage, "Dismiss").waitFor();
  await captureScreen(staffPage, "states-long-overlay");
  await getButton(staffPage, "View").click();
  await getButton(staffPage, "Accept order").click();
  await captureScreen(staffPage, "states-long-order");
  await goBack(staffPage);
  await captureTabs(staffPage, "states-long-staff", ["Orders", "Catalog"]);

  const customerPage = await openApp(customer);
  await captureTabs(customerPage, "states-long-customer", ["Orders", "Shop"]);
  await openItem(customerPage, LONG_NAME);
  await captureScreen(customerPage, "states-long-item");
  await getButton(customerPage, /^Add · /).click();
  await openCart(customerPage);
  await captureScreen(customerPage, "states-long-cart");
});
