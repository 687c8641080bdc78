import { getButton } from "./fixtures";

export async function openMarketingSection(page, sectionName) {
  await page.getByRole("tab", { name: "Marketing" }).click();
  await getButton(page, new RegExp(`^${sectionName}`)).click();
}
