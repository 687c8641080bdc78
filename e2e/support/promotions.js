import { getButton, getTab } from "./fixtures";

export async function openMarketingSection(page, sectionName) {
  await getTab(page, "Marketing").click();
  await getButton(page, new RegExp(`^${sectionName}`)).click();
}
