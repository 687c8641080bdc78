import { inviteManager } from "../support/accounts";
import { SERVER_URL } from "../support/addresses";
import { createAdmin, signInDemoActor } from "../support/api";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack, openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";

async function openGrocerMoreTab(openApp) {
  const page = await openDemoDashboard(openApp);
  await getTab(page, "More").click();
  return page;
}

async function captureLinkedScreen(page, buttonName, screenshotName) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenshotName);
  await goBack(page);
}

test("outlets and team", async ({ openApp }) => {
  const page = await openGrocerMoreTab(openApp);
  await captureScreen(page, "accounts-01-more");
  await getButton(page, /^Outlets and team/).click();
  await captureScreen(page, "accounts-02-outlets");
  await getButton(page, /^Islington/).click();
  await captureScreen(page, "accounts-03-outlet");
  await captureLinkedScreen(page, /^Details/, "accounts-04-outlet-details");
  await captureLinkedScreen(page, /^Area and fees/, "accounts-05-outlet-area");
  await goBack(page);
  await getTab(page, "Team").click();
  await captureScreen(page, "accounts-06-team");
  await captureLinkedScreen(page, /^Bisi Adeyemi/, "accounts-07-member");
  await captureLinkedScreen(page, "Invite someone", "accounts-08-invite-form");
});

test("brand and account", async ({ openApp }) => {
  const page = await openGrocerMoreTab(openApp);
  await captureLinkedScreen(page, /^Brand/, "accounts-09-brand");
  await getButton(page, /^Account/).click();
  await captureScreen(page, "accounts-10-account");
  await captureLinkedScreen(page, /^Fern Ashby/, "accounts-11-profile");
  await captureLinkedScreen(page, "Delete account", "accounts-12-delete");
});

test("marketplace vendors", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("marcus.bell@example.com"));
  await getTab(page, "More").click();
  await getButton(page, /^Vendors and team/).click();
  await captureScreen(page, "accounts-13-vendors");
  await getButton(page, /^Forno Rosso/).click();
  await captureLinkedScreen(page, /^Details/, "accounts-14-vendor-details");

  const managerPage = await openApp(await signInDemoActor("giulia.conti@example.com"));
  await getTab(managerPage, "More").click();
  await captureScreen(managerPage, "accounts-15-manager-more");
});

test("hours and an invite", async ({ openApp }) => {
  const admin = await createAdmin();
  const hours = [
    ...[1, 2, 3].map((weekday) => ({ weekday, opensAt: "09:00", closesAt: "18:00" })),
    { weekday: 4, opensAt: "09:00", closesAt: "14:00" },
    ...[4, 5].map((weekday) => ({ weekday, opensAt: "17:00", closesAt: "02:00" })),
  ];
  await admin.api.patch(`/outlets/${admin.outlet.id}`, { hours, closedDates: ["2099-12-25", "2099-12-26"] });
  const page = await openApp(admin);
  await getTab(page, "More").click();
  await getButton(page, /^Outlets and team/).click();
  await getButton(page, /^Islington/).click();
  await getButton(page, /^Hours and slots/).click();
  await captureScreen(page, "accounts-16-hours");
  await getButton(page, /^Tuesday/).click();
  await captureScreen(page, "accounts-16-hours-day");
  await page.getByRole("textbox", { name: "Orders per slot" }).fill("6");
  await captureScreen(page, "accounts-17-slots");

  const { path } = await inviteManager(admin);
  const invitePage = await openApp({}, { path });
  await getVisibleText(invitePage, "Join Corner Shop").waitFor();
  await captureScreen(invitePage, "accounts-18-invite");
  await invitePage.goto(SERVER_URL + path);
  await captureScreen(invitePage, "accounts-19-invite-page");
});

test("pause switches, time zones and a customer's account", async ({ openApp }) => {
  const page = await openGrocerMoreTab(openApp);
  await getButton(page, /^Taking orders/).click();
  await captureScreen(page, "accounts-20-pause-switches");

  const brandPage = await openGrocerMoreTab(openApp);
  await getButton(brandPage, /^Brand/).click();
  await getButton(brandPage, /^Time zone/).click();
  await brandPage.getByRole("searchbox").click();
  await brandPage.getByRole("searchbox").fill("Australia");
  await captureScreen(brandPage, "accounts-21-time-zones");

  const customerPage = await openApp(await signInDemoActor("maya.lin@example.com"));
  await getTab(customerPage, "Account").click();
  await getButton(customerPage, "Manage account").click();
  await captureScreen(customerPage, "accounts-22-customer-account");
});
