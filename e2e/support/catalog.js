import { getButton } from "./fixtures";

export async function openCatalog(page) {
  await page.getByRole("tab", { name: /Catalog|Services/ }).click();
}

export async function openCatalogAction(page, actionName) {
  await getButton(page, "Manage catalog").click();
  await getButton(page, new RegExp(`^${actionName}`)).click();
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export function chooseCsvFile(page, lines) {
  const file = { name: "products.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
  return chooseFile(page, "Choose a CSV file", file);
}
