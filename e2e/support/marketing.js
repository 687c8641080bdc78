import { getButton } from "./fixtures";

export async function openMarketingTab(page) {
  await page.getByRole("tab", { name: "Marketing" }).click();
  await getButton(page, "New campaign").waitFor();
}

export async function openInbox(page) {
  await page.getByRole("tab", { name: "Account" }).click();
  await getButton(page, /^Inbox/).click();
}
