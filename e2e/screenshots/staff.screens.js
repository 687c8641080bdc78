// Every merchant and agent screen: in each data state, with long names, and empty.
import { signInDemoActor } from "../support/api";
import { createAgent } from "../support/delivery";
import { test } from "../support/fixtures";
import { dismissNewOrders, goBack, openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";
import { captureScreens, openRoute } from "../support/screenStates";
import { createLongNameStore, fetchRouteParams, ROUTE_NAMES, TAB_NAMES } from "../support/staffScreens";

const EMPTY_ROUTE_NAMES = ["Schedule", "Categories", "Campaigns", "Ratings", "Reports", "FailedRefunds"];

const listTabs = (tabNames) =>
  tabNames.map((screen) => ({ name: `staff-${screen}`, route: "Tabs", params: { screen } }));
const listScreens = (routeNames, params) => routeNames.map((route) => ({ name: `staff-${route}`, route, params }));

async function listAgentScreens(agent) {
  const { tasks } = await agent.api.get("/agent");
  return [...listTabs(["Tasks", "History"]), ...listScreens(["TaskDetail"], { taskId: tasks[0].id })];
}

async function openTabs(openApp, actor) {
  const page = await openApp(actor);
  await page.getByRole("tablist").waitFor();
  return page;
}

async function captureLoadedScreens(page, screens, suffix) {
  for (const { name, route, params } of screens) {
    await openRoute(page, route, params);
    await captureScreen(page, `${name}-${suffix}`);
    if (route !== "Tabs") await goBack(page);
  }
}

test.slow();

test("data states: tabs", async ({ openApp }) => {
  const page = await openDemoDashboard(openApp);
  await captureScreens(page, listTabs(TAB_NAMES));
});

for (const [areaName, routeNames] of Object.entries(ROUTE_NAMES)) {
  test(`data states: ${areaName}`, async ({ openApp }) => {
    const admin = await signInDemoActor("fern.ashby@example.com");
    const page = await openApp(admin);
    await dismissNewOrders(page);
    await captureScreens(page, listScreens(routeNames, await fetchRouteParams(admin)));
  });
}

test("data states: agent", async ({ openApp }) => {
  const agent = await signInDemoActor("ravi.nair@example.com");
  await captureScreens(await openTabs(openApp, agent), await listAgentScreens(agent));
});

test("long names", async ({ openApp }) => {
  const { admin, agent } = await createLongNameStore();
  const screens = listScreens(Object.values(ROUTE_NAMES).flat(), await fetchRouteParams(admin));
  await captureLoadedScreens(await openTabs(openApp, admin), [...listTabs(TAB_NAMES), ...screens], "long");
  await captureLoadedScreens(await openTabs(openApp, agent), await listAgentScreens(agent), "long");
});

test("empty lists", async ({ openApp, admin }) => {
  await captureLoadedScreens(await openTabs(openApp, admin), listScreens(EMPTY_ROUTE_NAMES), "empty");
  const agent = await createAgent(admin, "Ravi Nair");
  await captureLoadedScreens(await openTabs(openApp, agent), listTabs(["History"]), "empty");
});
