import { createAdmin, createItem } from "./support/api";
import { expect, getButton, getTab, getVisibleText, test } from "./support/fixtures";
import { loadStrings } from "./support/languages";
import { addToCart } from "./support/storefront";

const arabic = loadStrings("ar");

test("choosing Arabic mirrors the layout, and keeps the cart and the open tab", async ({
  openApp,
  admin,
  customer,
}) => {
  await admin.api.patch("", { langs: ["en", "ar"] });
  await createItem(admin);
  const page = await openApp(customer);
  await addToCart(page, "Ripe avocados", 2);
  await getTab(page, "Account").click();

  await getButton(page, /^Language/).click();
  await page.getByRole("radio", { name: /^العربية/ }).click();

  await expect(getTab(page, arabic.account.title)).toHaveAttribute("aria-selected", "true");
  await expect(page.getByRole("tablist")).toHaveCSS("direction", "rtl");
  await getTab(page, arabic.shop.shop).click();
  await expect(getButton(page, new RegExp(arabic.common.itemCount_two))).toBeVisible();
});

test("an admin follows a link into their Arabic store, and returns to left-to-right English", async ({ openApp }) => {
  const admin = await createAdmin({ defaultLang: "ar" });
  const item = await createItem(admin, { names: { ar: "تمر" } });
  const page = await openApp(admin, { path: `/s/${admin.store.slug}/items/${item.id}` });
  await getButton(page, arabic.common.back).click();
  await getTab(page, arabic.account.title).click();

  await getVisibleText(page, arabic.shop.leaveStore).click();

  await expect(getTab(page, "Catalog")).toHaveCSS("direction", "ltr");
});
