import { readFile } from "node:fs/promises";

import { createItem } from "./support/api";
import { chooseCsvFile, getField, openCatalog, openCatalogAction } from "./support/catalog";
import { expect, getButton, getVisibleText, test } from "./support/fixtures";
import { chooseFile, restartWithoutServer } from "./support/flows";

async function fillNewItem(page) {
  await openCatalog(page);
  await getButton(page, "Add an item").click();
  await getField(page, "Name").fill("Ripe avocados");
  await getField(page, "Price").fill("2.50");
  await getField(page, /^Stock at/).fill("4");
}

test("check 2: an item priced 2.50 with stock 4 appears in the storefront", async ({ openApp, admin, customer }) => {
  const page = await openApp(admin);
  await fillNewItem(page);
  await chooseFile(page, "Add photo", "assets/mark.png");
  await getButton(page, "Remove image").waitFor();

  await getButton(page, "Save item").click();

  await expect(getVisibleText(page, "4 left")).toBeVisible();
  await expect(getButton(await openApp(customer), "Ripe avocados, £2.50")).toBeVisible();
});

test("saving again after a lost response creates one item", async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await fillNewItem(page);
  await page.route("**/items", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, "Save item").click();
  await getVisibleText(page, /^We couldn’t connect/).waitFor();

  await getButton(page, "Save item").click();

  await getVisibleText(page, "4 left").waitFor();
  expect((await admin.api.get("/items")).items).toHaveLength(1);
});

test("a spreadsheet is previewed, imported and exported", async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openCatalog(page);
  await getButton(page, "Import from a file").click();

  await chooseCsvFile(page, ["Name;Price;Stock", "Baguette;2,10;24", "Green tea;3,15;", "Mystery box;ask;1"]);
  await expect(getVisibleText(page, "Row 4 · Price")).toBeVisible();
  await getButton(page, "Import 2 items").click();
  await getButton(page, "Done").click();
  await expect(getButton(page, "Baguette £2.10")).toBeVisible();

  const download = page.waitForEvent("download");
  await openCatalogAction(page, "Export items");
  expect(await readFile(await (await download).path(), "utf8")).toContain("Baguette,2.10,24");
});

test("an unopened catalog is readable after a restart without the server", async ({ openApp, admin }) => {
  const item = await createItem(admin);
  const page = await openApp(admin);

  await restartWithoutServer(page, item.id);
  await openCatalog(page);

  await expect(getButton(page, "Ripe avocados £2.50")).toBeVisible();
});
