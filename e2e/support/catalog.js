import { getButton, getTab } from "./fixtures";
import { chooseFile } from "./flows";

export async function openCatalog(page) {
  await getTab(page, /Catalog|Services/).click();
}

export async function openCatalogAction(page, actionName) {
  await getButton(page, "Manage catalog").click();
  await getButton(page, new RegExp(`^${actionName}`)).click();
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function chooseCsvFile(page, lines) {
  const file = { name: "products.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
  return chooseFile(page, "Choose a CSV file", file);
}
