import { buildCustomerActor, buildEmail, buildPosition, createItem, signInUser } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { choosePlace, goBack, pressButtons, restartWithoutServer, signInByEmail, viewNewOrder } from "./support/flows";
import { addToCart, checkOut, getSubmitButton, openCheckout } from "./support/storefront";

async function saveAddress(page) {
  await page.getByRole("textbox", { name: "Street and number" }).fill("22 Cedar Lane");
  await page.getByRole("textbox", { name: "Phone number" }).fill("07700 900123");
  await getButton(page, "Save").click();
}

async function acceptNewOrder(merchantPage) {
  await viewNewOrder(merchantPage);
  await getButton(merchantPage, "Accept order").click();
}

test("a visitor places the first order and follows it to delivered", async ({ openApp, admin }) => {
  await createItem(admin);
  const page = await openApp({}, { path: `/s/${admin.store.slug}` });
  await addToCart(page, "Ripe avocados", 2);
  await openCheckout(page);
  await signInByEmail(page, buildEmail());
  await getButton(page, "Add an address").click();
  await choosePlace(page, "Islington");
  await saveAddress(page);
  await page.getByRole("textbox", { name: "Name" }).fill("Maya Lin");
  await getButton(page, "Place order · £5.00").click();

  const merchantPage = await openApp(admin);
  await acceptNewOrder(merchantPage);
  await pressButtons(merchantPage, ["Mark ready", "Mark picked up", "Mark delivered"]);

  await expect(page.getByRole("heading", { name: "Delivered" })).toBeVisible();
});

test("check 3: the last unit shows sold out once its order is accepted", async ({ openApp, admin, customer }) => {
  await createItem(admin, { stockQty: 1 });
  const page = await openApp(customer);
  await addToCart(page, "Ripe avocados");
  await checkOut(page);

  await acceptNewOrder(await openApp(admin));
  await goBack(page);

  await expect(getVisibleText(page, "Sold out")).toBeVisible();
});

test("check 5: an address 8 km from a 5 km outlet blocks checkout", async ({ openApp, admin }) => {
  await createItem(admin);
  const { lat: latitude, lon: longitude } = buildPosition(8);
  const page = await openApp(buildCustomerActor(await signInUser(), admin.store), {
    geolocation: { latitude, longitude },
    permissions: ["geolocation"],
  });
  await addToCart(page, "Ripe avocados");
  await openCheckout(page);

  await getButton(page, "Add an address").click();
  await getButton(page, "Use my current location").click();
  await saveAddress(page);

  await expect(getSubmitButton(page)).toBeDisabled();
  await expect(getVisibleText(page, "Outside delivery area")).toBeVisible();
});

test("check 8: an item with no Hindi name keeps its default-language name", async ({ openApp, admin, customer }) => {
  await admin.api.patch("", { langs: ["en", "hi"] });
  await createItem(admin, { names: { en: "Mango", hi: "आम" } });
  await createItem(admin, { names: { en: "Sourdough loaf" } });
  const page = await openApp(customer);

  await getButton(page, "Language").click();
  await page.getByRole("radio", { name: /^हिन्दी/ }).click();

  await expect(getVisibleText(page, /^आम$/)).toBeVisible();
  await expect(getVisibleText(page, "Sourdough loaf")).toBeVisible();
});

test("the catalog and cart stay readable after a restart without the server", async ({ openApp, admin, customer }) => {
  const item = await createItem(admin);
  const page = await openApp(customer);
  await addToCart(page, "Ripe avocados");

  await restartWithoutServer(page, item.id);

  await expect(getVisibleText(page, /^Offline\./)).toBeVisible();
  await expect(getVisibleText(page, "Ripe avocados")).toBeVisible();
  await expect(getButton(page, "View cart, 1 item, £2.50")).toBeVisible();
});
