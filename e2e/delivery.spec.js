import { buildGeolocation, createAgent, createOnDutyAgent, openAgentApp, takeProofPhoto } from "./support/delivery";
import { test as baseTest, expect, getButton, getTab, getVisibleText } from "./support/fixtures";
import { advanceOrder, openTracking } from "./support/tracking";

const test = baseTest.extend({
  order: async ({ admin, order }, provide) => provide(await advanceOrder(admin, order, "accepted")),
});

async function openDeliveryTab(openApp, admin) {
  const page = await openApp(admin);
  await getTab(page, "Delivery").click();
  return page;
}

/** Moves an offline phone, and waits until the position is in its queue. */
async function moveWhileOffline(page, distanceKm) {
  const geolocation = buildGeolocation(distanceKm);
  await page.context().setGeolocation(geolocation);
  await page.waitForFunction(
    ({ latitude }) => Object.values(localStorage).some((value) => value.startsWith(`{"lat":${latitude},`)),
    geolocation,
  );
}

/** Returns the direction of each movement along the trail that the map draws. */
async function listTrailDirections(page, agent) {
  const points = await page.getByTestId(`map-line-trail-${agent.id}`).getAttribute("points");
  const verticalOffsets = points.split(" ").map((point) => Number(point.split(",")[1]));
  const movements = verticalOffsets.slice(1).map((offset, index) => offset - verticalOffsets[index]);
  return movements.filter(Boolean).map((movement) => (movement < 0 ? "north" : "south"));
}

test("check 6: auto-dispatch assigns the agent at 1 km, not the one at 3 km", async ({ openApp, admin, order }) => {
  await createOnDutyAgent(admin, "Ada Okafor", 3);
  await createOnDutyAgent(admin, "Ravi Nair", 1);
  const page = await openApp(admin);

  await getButton(page, new RegExp(`^#${order.number}`)).click();
  await getButton(page, "Auto-dispatch").click();

  await expect(getVisibleText(page, "Ravi Nair")).toBeVisible();
});

test("check 9: points queued offline appear on the map in order", async ({ openApp, admin, order }) => {
  const agent = await createOnDutyAgent(admin, "Ravi Nair", 0);
  await advanceOrder(admin, order, "out_for_delivery");
  const [merchantPage, agentPage] = await Promise.all([
    openDeliveryTab(openApp, admin),
    openAgentApp(openApp, agent, 0),
  ]);
  await getVisibleText(agentPage, "Next stop").waitFor();
  await agentPage.context().setOffline(true);
  await getVisibleText(agentPage, /^Offline\./).waitFor();

  await moveWhileOffline(agentPage, 0.3);
  await moveWhileOffline(agentPage, 0.8);
  await moveWhileOffline(agentPage, 0.5);
  expect(await listTrailDirections(merchantPage, agent)).toEqual([]);
  await agentPage.context().setOffline(false);

  await expect.poll(() => listTrailDirections(merchantPage, agent)).toEqual(["north", "north", "south"]);
});

test("merchant, agent and customer follow one order to the door", async ({ openApp, admin, customer, order }) => {
  const agent = await createAgent(admin, "Ravi Nair");
  const [merchantPage, agentPage, customerPage] = await Promise.all([
    openDeliveryTab(openApp, admin),
    openAgentApp(openApp, agent, 0),
    openTracking(openApp, customer, order),
  ]);

  await getButton(agentPage, "Go on duty").click();
  await expect(merchantPage.getByRole("img", { name: "Ravi Nair" })).toBeVisible();

  await getButton(merchantPage, new RegExp(`^#${order.number} ·`)).click();
  await getButton(merchantPage, "Mark ready").click();
  await getButton(agentPage, "Details").click();
  await getButton(agentPage, "Picked up").click();
  await expect(getVisibleText(customerPage, /^Ravi.* is on the way/)).toBeVisible();

  await agentPage.context().setGeolocation(buildGeolocation(0.6));
  await expect(getVisibleText(customerPage, /0\.4 km away/)).toBeVisible();

  await takeProofPhoto(agentPage);
  await getButton(agentPage, "Delivered").click();
  await expect(customerPage.getByRole("img", { name: "Delivery photo" })).toBeVisible();
  await expect(merchantPage.getByRole("img", { name: "Proof of delivery" })).toBeVisible();
});
