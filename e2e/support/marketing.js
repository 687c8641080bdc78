import { getButton, getTab } from "./fixtures";

export async function openMarketingTab(page) {
  await getTab(page, "Marketing").click();
  await getButton(page, "New campaign").waitFor();
}

export async function openInbox(page) {
  await getTab(page, "Account").click();
  await getButton(page, /^Inbox/).click();
}
