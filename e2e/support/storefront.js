import { getButton } from "./fixtures";

/** Adds an item that has no options from the shop's grid. */
export async function addToCart(page, itemName, qty = 1) {
  await getButton(page, `Add: ${itemName}`).last().click();
  for (let unitCount = 1; unitCount < qty; unitCount++) await getButton(page, `Increase: ${itemName}`).last().click();
}

export async function openItem(page, itemName) {
  const tile = getButton(page, new RegExp(`^${itemName}, `)).last();
  // The quantity stepper can cover the tile's centre.
  await tile.click({ position: { x: 30, y: 30 } });
}

export async function openCart(page) {
  await getButton(page, /^View cart/).click();
}

export async function openCheckout(page) {
  await openCart(page);
  await getButton(page, "Checkout").click();
}

async function applyCode(page, rowName, fieldName, code) {
  await getButton(page, rowName).click();
  await page.getByRole("textbox", { name: fieldName }).fill(code);
  await page.keyboard.press("Enter");
}

export function applyPromoCode(page, code) {
  return applyCode(page, "Add a discount code", "Discount code", code);
}

export function applyGiftCard(page, code) {
  return applyCode(page, "Use a gift card", "Gift card code", code);
}

export function getSubmitButton(page) {
  return getButton(page, /^(Place order|Book\b|Pay \S*\d)/);
}

export async function submitOrder(page) {
  await getSubmitButton(page).click();
  await page.getByRole("heading", { name: "Checkout" }).waitFor({ state: "hidden" });
}

export async function checkOut(page) {
  await openCheckout(page);
  await submitOrder(page);
}
