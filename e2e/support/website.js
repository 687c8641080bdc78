import { SERVER_URL } from "./addresses";
import { fetchSignInCode } from "./api";
import { getButton } from "./fixtures";

export function buildWebsiteUrl(store, pagePath = "") {
  return `${SERVER_URL}/s/${store.slug}${pagePath}`;
}

/** Opens a page of the store's website, signed in if `token` is given. */
export function openWebsite(openApp, { store, token }, pagePath, contextOptions) {
  const cookies = token ? [{ name: "session", value: token, domain: "localhost", path: `/s/${store.slug}` }] : [];
  return openApp({}, { path: buildWebsiteUrl(store, pagePath), storageState: { cookies }, ...contextOptions });
}

export function getLink(scope, name) {
  return scope.getByRole("link", { name }).first();
}

export async function addToWebsiteCart(page, itemName) {
  await getButton(page, `Add: ${itemName}`).click();
  await getButton(page, `Increase: ${itemName}`).waitFor();
}

export async function openWebsiteCheckout(page) {
  await getLink(page, "View cart").click();
  await getLink(page, "Checkout").click();
}

export async function signInOnWebsite(page, email) {
  await page.getByLabel("Email").fill(email);
  await getButton(page, "Send code").click();
  await page.getByLabel("Sign-in code").waitFor();
  await page.getByLabel("Sign-in code").fill(await fetchSignInCode(email));
  await getButton(page, "Sign in").click();
}

export async function saveWebsiteAddress(page) {
  await page.getByLabel("Street and number").fill("22 Cedar Lane");
  await page.getByLabel("Phone number").fill("07700 900123");
  await getButton(page, "Save").click();
}
