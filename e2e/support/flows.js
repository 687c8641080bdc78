import { SERVER_URL } from "./addresses";
import { fetchSignInCode, signInDemoActor } from "./api";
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

export async function viewNewOrder(page) {
  await getButton(page.getByRole("alert", { name: /^New / }), "View").click();
}

export async function pressButtons(page, names) {
  for (const name of names) await getButton(page, name).click();
}

export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), getButton(page, buttonName).click()]);
  await fileChooser.setFiles(file);
}

/** Waits until the offline cache holds the record `cachedId`, then restarts the app with the server unreachable. */
export async function restartWithoutServer(page, cachedId) {
  await page.waitForFunction((id) => localStorage.getItem("awning.cache")?.includes(id), cachedId);
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.reload();
}

export async function goBack(page) {
  await getButton(page, "Back").click();
}

/** Opens the demo grocer's dashboard as its owner, with the new-order overlay dismissed. */
export async function openDemoDashboard(openApp) {
  const page = await openApp(await signInDemoActor("fern.ashby@example.com"));
  await dismissNewOrders(page);
  return page;
}
