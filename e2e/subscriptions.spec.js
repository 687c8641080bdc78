import { createItem } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { openMarketingSection } from "./support/promotions";
import { openItem } from "./support/storefront";

test("a customer subscribes to a new plan, then skips, pauses, resumes and cancels", async ({
  openApp,
  admin,
  customer,
}) => {
  const getUpcomingSlotStart = async () => (await customer.api.get("/subscriptions")).items[0].upcomingSlotStart;
  await createItem(admin, { names: { en: "Sourdough loaf" }, priceMinor: 420 });
  const adminPage = await openApp(admin);
  await openMarketingSection(adminPage, "Subscriptions");
  await getButton(adminPage, "New plan").click();
  await getButton(adminPage, /^Item: /).click();
  await getButton(adminPage, /^Sourdough loaf/).click();
  await adminPage.getByRole("textbox", { name: "Subscription price" }).fill("3.80");
  await getButton(adminPage, "Create plan").click();
  await getVisibleText(adminPage, "No subscribers").waitFor();

  const page = await openApp(customer);
  await openItem(page, "Sourdough loaf");
  await getButton(page, /^Get it every week for £3.80/).click();
  await getButton(page, "Increase: Quantity").click();
  await getButton(page, "Subscribe · £7.60").click();
  await expect(getButton(page, /^Order #1001/)).toBeVisible();

  const secondSlotStart = await getUpcomingSlotStart();
  await getButton(page, "Skip").click();
  await getVisibleText(page, "Skip this order?").waitFor();
  await getButton(page, "Skip").last().click();
  await expect.poll(getUpcomingSlotStart).not.toBe(secondSlotStart);

  await getButton(page, "Pause").click();
  await getButton(page, "Resume").click();
  await expect(getVisibleText(page, "Active")).toBeVisible();

  await getButton(page, "Cancel subscription").click();
  await getVisibleText(page, "Cancel this subscription?").waitFor();
  await getButton(page, "Cancel subscription").last().click();
  await expect(getVisibleText(page, "Cancelled")).toBeVisible();
});
