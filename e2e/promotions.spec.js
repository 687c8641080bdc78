import { createItem } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { openMarketingSection } from "./support/promotions";
import {
  addToCart,
  applyGiftCard,
  applyPromoCode,
  getSubmitButton,
  openCheckout,
  submitOrder,
} from "./support/storefront";

test("check 4: a code below its minimum order is refused with the minimum shown", async ({
  openApp,
  admin,
  customer,
}) => {
  await createItem(admin, { names: { en: "Fruit box" }, priceMinor: 1500 });
  const adminPage = await openApp(admin);
  await openMarketingSection(adminPage, "Discount codes");
  await getButton(adminPage, "New code").click();
  await adminPage.getByRole("textbox", { name: "Code" }).fill("fresh10");
  await adminPage.getByRole("textbox", { name: "Percentage off" }).fill("10");
  await adminPage.getByRole("textbox", { name: "Minimum order" }).fill("20.00");
  await getButton(adminPage, "Create code").click();
  await getButton(adminPage, "Copy").waitFor();

  const customerPage = await openApp(customer);
  await addToCart(customerPage, "Fruit box");
  await openCheckout(customerPage);
  await applyPromoCode(customerPage, "FRESH10");

  await expect(getVisibleText(customerPage, "This code needs a minimum order of £20.00.")).toBeVisible();
  await expect(getSubmitButton(customerPage)).toContainText("£15.00");
});

test("a discount code and a gift card together pay for an order", async ({ openApp, admin, customer }) => {
  await createItem(admin, { names: { en: "Fruit box" }, priceMinor: 1500 });
  await admin.api.post("/promos", { code: "FRESH10", type: "percent", value: 10 });
  const giftCard = await admin.api.post("/gift-cards", { balanceMinor: 5000 });
  const page = await openApp(customer);
  await addToCart(page, "Fruit box");
  await openCheckout(page);

  await applyPromoCode(page, "FRESH10");
  await getVisibleText(page, "FRESH10 applied").waitFor();
  await applyGiftCard(page, giftCard.code);
  await expect(getSubmitButton(page)).toContainText("£0.00");
  await submitOrder(page);

  await expect.poll(async () => (await admin.api.get(`/gift-cards/${giftCard.id}`)).balanceMinor).toBe(3650);
});
