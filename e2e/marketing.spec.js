import { createItem } from "./support/api";
import { expect, getButton, getTab, test } from "./support/fixtures";
import { goBack } from "./support/flows";
import { openInbox, openMarketingTab } from "./support/marketing";

async function linkItem(page, itemName) {
  await getButton(page, /^Link to an item/).click();
  await getButton(page, new RegExp(`^${itemName}`)).click();
}

test("a push campaign to a new mailing list reaches the customer's open inbox", async ({
  openApp,
  admin,
  customer,
}) => {
  await createItem(admin);
  const [staffPage, customerPage] = await Promise.all([openApp(admin), openApp(customer)]);
  await openInbox(customerPage);

  await openMarketingTab(staffPage);
  await getButton(staffPage, "New campaign").click();
  await getTab(staffPage, "Push").click();
  await staffPage.getByRole("textbox", { name: "Title" }).fill("Avocados are back");
  await staffPage.getByRole("textbox", { name: "Message" }).fill("Ready to eat today.");
  await linkItem(staffPage, "Ripe avocados");
  await getButton(staffPage, "Send to: All customers").click();
  await getButton(staffPage, "New mailing list").click();
  await getButton(staffPage, "Never ordered").click();
  await getButton(staffPage, "Save list").click();
  await getButton(staffPage, "Send to: Never ordered").waitFor();
  await getButton(staffPage, "Save and preview").click();
  await getButton(staffPage, "Send").click();
  await getButton(staffPage, "Send now").click();

  await expect(staffPage.getByRole("group", { name: "Sent: 1" })).toBeVisible();
  await getButton(customerPage, /Avocados are back.*Open$/).click();
  await expect(customerPage.getByRole("heading", { name: "Ripe avocados" })).toBeVisible();
});

test("a new banner opens its item in the storefront", async ({ openApp, admin, customer }) => {
  await createItem(admin);
  await admin.api.post("/banners", { titles: { en: "Free delivery" } });
  const staffPage = await openApp(admin);

  await openMarketingTab(staffPage);
  await getButton(staffPage, "Banners 1 showing").click();
  await getButton(staffPage, "New banner").click();
  await staffPage.getByRole("textbox", { name: "Headline" }).fill("Avocado week");
  await linkItem(staffPage, "Ripe avocados");
  await getButton(staffPage, "Save banner").click();
  await getButton(staffPage, /^Avocado week.*Showing/).waitFor();
  await goBack(staffPage);
  await expect(getButton(staffPage, "Banners 2 showing")).toBeVisible();

  const customerPage = await openApp(customer);
  await getButton(customerPage, "Avocado week Shop now").click();
  await expect(customerPage.getByRole("heading", { name: "Ripe avocados" })).toBeVisible();
});
