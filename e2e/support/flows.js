import { fetchSignInCode } from "./api";
import { getButton } from "./fixtures";

/** Completes the two sign-in screens, starting on the first. */
export async function signInByEmail(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await getButton(page, "Send code").click();
  const codeInput = page.getByRole("textbox", { name: "Sign-in code" });
  await codeInput.waitFor();
  await codeInput.fill(await fetchSignInCode(email));
}

export async function choosePlace(page, localityName) {
  await page.getByRole("searchbox", { name: "Search for your area or town" }).fill(localityName);
  await getButton(page, new RegExp(`^${localityName} Greater London`)).click();
}

export async function dismissNewOrders(page) {
  await getButton(page, "Dismiss").click();
}
