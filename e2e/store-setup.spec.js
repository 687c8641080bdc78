import { buildEmail, createClient, signInUser } from "./support/api";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { chooseFile, choosePlace, signInByEmail } from "./support/flows";

test("check 1: a new grocery store has one outlet, no orders and a prompt to add items", async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, "Continue with email").click();
  await signInByEmail(page, buildEmail());

  await page.getByRole("textbox", { name: "Store name" }).fill("Corner Shop");
  await getButton(page, "Continue").click();
  await page.getByRole("radio", { name: "Grocery" }).click();
  await choosePlace(page, "Islington");
  await page.getByRole("textbox", { name: "Street and number" }).fill("1 Upper Street");
  await getButton(page, "Continue").click();
  await getButton(page, "Currency: British Pound").waitFor();
  await getButton(page, "Continue").click();
  await getButton(page, "Open my store").click();

  await expect(getVisibleText(page, "Create your store · 1 outlet")).toBeVisible();
  await expect(getVisibleText(page, "No orders yet")).toBeVisible();
  await expect(getButton(page, "Add items")).toBeVisible();
});

test("the wizard uploads a logo", async ({ openApp }) => {
  const page = await openApp(await signInUser());

  await chooseFile(page, "Add logo", "assets/icon.png");

  await expect(page.locator('img[src*="/uploads/"]')).toBeVisible();
});

test("a revoked session returns to sign-in", async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await getVisibleText(page, "No orders yet").waitFor();

  await createClient(admin.token).post("/auth/sign-out");

  await expect(getButton(page, "Send code")).toBeVisible();
});
