import { signInDemoActor } from "../support/api";
import { getButton, test } from "../support/fixtures";
import { dismissNewOrders, openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";

test("orders", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("fern.ashby@example.com"));
  await getButton(page, "Dismiss").waitFor();
  await captureScreen(page, "orders-1-overlay");
  await dismissNewOrders(page);
  await captureScreen(page, "orders-2-list");
  await getButton(page, /^#\d+ New/)
    .first()
    .click();
  await getButton(page, "Accept order").waitFor();
  await captureScreen(page, "orders-3-detail");
  await getButton(page, "Reject").click();
  await captureScreen(page, "orders-4-reject");
});

test("line edits", async ({ openApp }) => {
  const page = await openDemoDashboard(openApp);
  await getButton(page, /^#\d+ Accepted/)
    .first()
    .click();
  await getButton(page, "More actions").click();
  await captureScreen(page, "orders-5-menu");
  await getButton(page, "Change items").click();
  await captureScreen(page, "orders-6-lines");
  await getButton(page, "Replace").first().click();
  await getButton(page.getByRole("dialog"), /^Broccoli/).click();
  await captureScreen(page, "orders-7-replacement");
});

test("schedule", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("imani.cole@example.com"));
  await dismissNewOrders(page);
  await getButton(page, "Schedule").click();
  await captureScreen(page, "orders-8-schedule");
});
