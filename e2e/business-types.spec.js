import { createAdmin, createCustomer, createItem, placeOrder } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { pressButtons, viewNewOrder } from "./support/flows";
import { addToCart, checkOut, openItem } from "./support/storefront";

async function openNewOrder(openApp, admin) {
  const page = await openApp(admin);
  await viewNewOrder(page);
  return page;
}

test("a restaurant order keeps its options to the end", async ({ openApp }) => {
  const admin = await createAdmin({ businessType: "food" });
  const options = [{ names: { en: "Regular" } }, { names: { en: "Large" }, priceMinor: 300 }];
  await createItem(admin, {
    names: { en: "Pizza" },
    priceMinor: 900,
    optionGroups: [{ names: { en: "Size" }, minSelections: 1, options }],
  });
  const customerPage = await openApp(await createCustomer(admin.store));

  await openItem(customerPage, "Pizza");
  await customerPage.getByRole("radio", { name: /^Large/ }).click();
  await getButton(customerPage, "Add · £12.00").click();
  await checkOut(customerPage);
  const staffPage = await openNewOrder(openApp, admin);
  await pressButtons(staffPage, ["Accept order", "Mark ready", "Mark picked up", "Mark delivered"]);

  await expect(getVisibleText(staffPage, "Large")).toBeVisible();
  await expect(customerPage.getByRole("heading", { name: "Delivered" })).toBeVisible();
});

test("a grocery order is delivered with a replaced line", async ({ openApp, admin, customer }) => {
  const order = await placeOrder(customer, await createItem(admin, { names: { en: "Mango" }, priceMinor: 250 }));
  await createItem(admin, { names: { en: "Papaya" }, priceMinor: 200 });
  const page = await openNewOrder(openApp, admin);

  await pressButtons(page, ["More actions", "Change items", "Replace", /^Papaya/, "Replace item", "Done"]);
  await pressButtons(page, ["Accept order", "Mark ready", "Mark picked up", "Mark delivered"]);

  await expect
    .poll(() => customer.api.get(`/orders/${order.id}`))
    .toMatchObject({ status: "delivered", totalMinor: 200, lines: [{ name: "Papaya" }] });
});

test("a home booking is confirmed and completed", async ({ openApp }) => {
  const admin = await createAdmin({ kind: "service", businessType: "beauty" });
  await createItem(admin, { names: { en: "Manicure" }, durationMin: 45 });
  const customerPage = await openApp(await createCustomer(admin.store));

  await addToCart(customerPage, "Manicure");
  await checkOut(customerPage);
  const staffPage = await openNewOrder(openApp, admin);
  await pressButtons(staffPage, ["Confirm booking", "Mark ready", "Mark on the way", "Mark completed"]);

  await expect(customerPage.getByRole("heading", { name: "Completed" })).toBeVisible();
});

test("laundry is collected and returned", async ({ openApp }) => {
  const admin = await createAdmin({ kind: "service", businessType: "laundry" });
  await createItem(admin, { names: { en: "Mixed wash" } });
  const customerPage = await openApp(await createCustomer(admin.store));

  await addToCart(customerPage, "Mixed wash");
  await checkOut(customerPage);
  const staffPage = await openNewOrder(openApp, admin);
  await pressButtons(staffPage, ["Accept order", "Mark collected"]);
  await expect(getVisibleText(customerPage, "We have your items")).toBeVisible();
  await pressButtons(staffPage, ["Mark received at the store", "Mark ready", "Mark picked up", "Mark returned"]);

  await expect(customerPage.getByRole("heading", { name: "Returned" })).toBeVisible();
});
