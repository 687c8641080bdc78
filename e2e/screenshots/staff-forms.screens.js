// Merchant forms with errors, and the sheets that the scripts of each area do not open.
import { signInDemoActor } from "../support/api";
import { getButton, test } from "../support/fixtures";
import { dismissNewOrders, goBack, pressButtons } from "../support/flows";
import { captureScreen } from "../support/screenshots";
import { openRoute } from "../support/screenStates";
import { fetchRouteParams } from "../support/staffScreens";

const SUBMIT_LABELS_BY_ROUTE = {
  AddAgent: "Send invite",
  BannerEditor: "Save banner",
  CampaignEditor: "Save and preview",
  GiftCardEditor: "Create gift card",
  ItemEditor: "Save item",
  MemberInvite: "Send invite",
  OutletEditor: "Add outlet",
  PromoEditor: "Create code",
  SegmentEditor: "Save list",
  SubscriptionPlanEditor: "Create plan",
};

const SHEETS = [
  { name: "outlet", route: "Tabs", buttonNames: [/^Fern & Fig/] },
  { name: "cancel-order", route: "OrderDetail", buttonNames: ["More actions", "Cancel order"] },
  { name: "item-picker", route: "BannerEditor", buttonNames: [/^Link to an item/] },
  { name: "category-picker", route: "ItemEditor", buttonNames: [/^Category/] },
  { name: "category", route: "Categories", buttonNames: [/^Bakery/] },
  { name: "language", route: "LanguageSettings", buttonNames: [/^Hindi/] },
  { name: "add-language", route: "LanguageSettings", buttonNames: ["Add a language"] },
  { name: "date", route: "Schedule", buttonNames: ["Choose a date"] },
  { name: "customer-note", route: "Customer", buttonNames: [/^Private note/] },
  { name: "region", route: "Reports", buttonNames: ["All regions"] },
  { name: "deactivate-outlet", route: "Outlet", buttonNames: [/^Deactivate/] },
];

test.slow();

test("forms with errors", async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await page.getByRole("tablist").waitFor();
  for (const [route, submitLabel] of Object.entries(SUBMIT_LABELS_BY_ROUTE)) {
    await openRoute(page, route);
    await getButton(page, submitLabel).click();
    await captureScreen(page, `staff-${route}-invalid`);
    await goBack(page);
  }
});

test("sheets", async ({ openApp }) => {
  const admin = await signInDemoActor("fern.ashby@example.com");
  const params = await fetchRouteParams(admin);
  const page = await openApp(admin);
  await dismissNewOrders(page);
  for (const { name, route, buttonNames } of SHEETS) {
    await openRoute(page, route, params);
    await pressButtons(page, buttonNames);
    await captureScreen(page, `staff-sheet-${name}`);
    await getButton(page, "Close").click({ position: { x: 5, y: 5 } });
    if (route !== "Tabs") await goBack(page);
  }
});

test("an agent's reason for a failed task", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("ravi.nair@example.com"));
  await pressButtons(page, ["Details", /^I couldn’t/, "Tell the store"]);
  await captureScreen(page, "staff-sheet-failed-task");
});
