import { createAdmin, signInDemoActor } from "../support/api";
import { chooseCsvFile, getField, openCatalog, openCatalogAction } from "../support/catalog";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack, openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";

async function openDemoCatalog(openApp) {
  const page = await openDemoDashboard(openApp);
  await openCatalog(page);
  await getButton(page, /£\d/).first().waitFor();
  return page;
}

test("catalog and item editor", async ({ openApp }) => {
  const page = await openDemoCatalog(openApp);
  await captureScreen(page, "catalog-01-list");
  await getButton(page, /^Low stock/).click();
  await getButton(page, /Edit stock of Strawberries/).click();
  await captureScreen(page, "catalog-02-stock");
  await getButton(page, "Save stock").click();
  await getButton(page, "Bakery").click();
  await getButton(page, /^Salted pretzel/).click();
  await getField(page, "Price").waitFor();
  await captureScreen(page, "catalog-03-editor");
  await page.getByRole("switch", { name: "Show in store" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "catalog-04-editor-details");
  await getButton(page, /^Other languages/).click();
  await captureScreen(page, "catalog-05-editor-languages");
});

test("restaurant menu", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("marcus.bell@example.com"));
  await openCatalog(page);
  await page.getByRole("switch").first().waitFor();
  await captureScreen(page, "catalog-06-menu");
  await getButton(page, /Forno Rosso £/)
    .first()
    .click();
  await getButton(page, /^Options/).click();
  await captureScreen(page, "catalog-07-options");
  await getButton(page, "Done").click();
  await getButton(page, "Delete item").click();
  await captureScreen(page, "catalog-16-delete");
});

test("categories and import", async ({ openApp }) => {
  const page = await openDemoCatalog(openApp);
  await openCatalogAction(page, "Categories");
  await getButton(page, "Move Bakery up").waitFor();
  await captureScreen(page, "catalog-08-categories");
  await goBack(page);
  await openCatalogAction(page, "Import items");
  await captureScreen(page, "catalog-09-import");
  await chooseCsvFile(page, [
    "Name,Price,Stock,Category",
    "Rye loaf,3.80,12,Bakery",
    "Baguette,2.20,30,Bakery",
    "Oat milk,1.95,48,Dairy",
    "Fig jam,ask,6,Pantry",
    "Oat milk,2.05,12,Dairy",
  ]);
  await getButton(page, "Import 3 items").waitFor();
  await captureScreen(page, "catalog-10-import-preview");
});

test("languages", async ({ openApp }) => {
  const page = await openDemoCatalog(openApp);
  await getTab(page, "More").click();
  await getButton(page, /^Languages/).click();
  await getButton(page, /^Hindi/).waitFor();
  await captureScreen(page, "catalog-11-languages");
  await getButton(page, /^Hindi/).click();
  await getButton(page, /^Missing names/).click();
  await getButton(page, /^Salted pretzel/).click();
  await captureScreen(page, "catalog-12-missing-names");
});

test("catalog states", async ({ openApp }) => {
  const page = await openApp(await createAdmin({ kind: "service", businessType: "beauty" }));
  await page.route("**/items?*", (route) => route.fulfill({ status: 500, json: { code: "internal_error" } }));
  await openCatalog(page);
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "catalog-13-error");
  await page.unroute("**/items?*");
  await getButton(page, "Retry").click();
  await getVisibleText(page, "No services yet").waitFor();
  await captureScreen(page, "catalog-14-empty");
  await getButton(page, "Manage services").click();
  await captureScreen(page, "catalog-17-menu");
  await getButton(page, /^Categories/).click();
  await goBack(page);
  await getButton(page, "Add a service").click();
  await getButton(page, "Save service").click();
  await captureScreen(page, "catalog-15-editor-errors");
});
