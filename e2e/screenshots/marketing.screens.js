import { listEmails, signInDemoActor } from "../support/api";
import { expect, getButton, getVisibleText, test } from "../support/fixtures";
import { goBack, openDemoDashboard } from "../support/flows";
import { openInbox, openMarketingTab } from "../support/marketing";
import { captureScreen } from "../support/screenshots";

const A4_VIEWPORT = { width: 794, height: 1123 };

async function openDemoMarketingTab(openApp) {
  const page = await openDemoDashboard(openApp);
  await openMarketingTab(page);
  return page;
}

async function pressAndCapture(page, buttonName, screenshotName) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenshotName);
}

test("marketing tab and banners", async ({ openApp }) => {
  const page = await openDemoMarketingTab(openApp);
  await captureScreen(page, "marketing-1-tab");
  await pressAndCapture(page, /^Banners/, "marketing-2-banners");
  await pressAndCapture(page, /^Mango season/, "marketing-3-banner-editor");
  await goBack(page);
  await goBack(page);
  await pressAndCapture(page, /^Mailing lists/, "marketing-4-mailing-lists");
  await pressAndCapture(page, /^Regulars/, "marketing-5-mailing-list-editor");
  await goBack(page);
  await goBack(page);
  await pressAndCapture(page, "QR code", "marketing-6-qr-code");

  const [posterPage] = await Promise.all([page.waitForEvent("popup"), getButton(page, "Print a poster").click()]);
  await posterPage.setViewportSize(A4_VIEWPORT);
  await captureScreen(posterPage, "marketing-6-poster");
});

test("campaigns", async ({ openApp }) => {
  const page = await openDemoMarketingTab(openApp);
  await pressAndCapture(page, /^Mango season/, "campaigns-1-sent");
  await pressAndCapture(page, "Copy to a new draft", "campaigns-2-editor");
  await goBack(page);
  await goBack(page);
  await pressAndCapture(page, /^We miss you/, "campaigns-3-draft");
  await pressAndCapture(page, "Send", "campaigns-4-confirmation");
  await getButton(page, "Cancel").click();
  await getButton(page, "Edit").click();
  await pressAndCapture(page, /^Send to/, "campaigns-5-audience");
});

test("campaign email and unsubscribe pages", async ({ page }) => {
  const admin = await signInDemoActor("fern.ashby@example.com");
  const sentCampaign = (await admin.api.get("/campaigns")).items.find(({ channel }) => channel === "email");
  const draft = await admin.api.post("/campaigns", sentCampaign);
  await admin.api.post(`/campaigns/${draft.id}/send`);
  await expect.poll(async () => (await admin.api.get(`/campaigns/${draft.id}`)).status).toBe("sent");
  const [email] = await listEmails("priya.shah@example.com");

  await page.setContent(email.html);
  await captureScreen(page, "campaigns-6-email");
  await page.getByRole("link", { name: "Unsubscribe" }).click();
  await captureScreen(page, "campaigns-7-unsubscribe");
  await pressAndCapture(page, "Unsubscribe", "campaigns-8-unsubscribed");
});

test("customers", async ({ openApp }) => {
  const page = await openDemoMarketingTab(openApp);
  await pressAndCapture(page, /^Customers/, "customers-1-list");
  await pressAndCapture(page, /^Ratings/, "customers-2-ratings");
  await goBack(page);
  await page.getByRole("searchbox").fill("maya");
  await pressAndCapture(page, /^Maya Lin/, "customers-3-profile");
  await pressAndCapture(page, /^Private note/, "customers-4-note");
});

test("storefront banners and inbox", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("maya.lin@example.com"));
  await getButton(page, /^Mango season/).waitFor();
  await captureScreen(page, "marketing-7-carousel");
  await openInbox(page);
  await captureScreen(page, "marketing-8-inbox");
});

test("marketing empty states", async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openMarketingTab(page);
  await captureScreen(page, "marketing-empty-1-tab");
  await pressAndCapture(page, /^Banners/, "marketing-empty-2-banners");
  await pressAndCapture(page, "New banner", "marketing-empty-3-banner-editor");
  await goBack(page);
  await goBack(page);
  await pressAndCapture(page, /^Mailing lists/, "marketing-empty-4-mailing-lists");
  await pressAndCapture(page, "New mailing list", "marketing-empty-5-mailing-list-editor");
  await goBack(page);
  await goBack(page);
  await pressAndCapture(page, /^Customers/, "marketing-empty-6-customers");
  await goBack(page);
  await pressAndCapture(page, "New campaign", "marketing-empty-7-campaign-editor");
});

test("empty inbox", async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await openInbox(page);
  await getVisibleText(page, "No messages yet").waitFor();
  await captureScreen(page, "marketing-empty-8-inbox");
});
