import { createItem, placeOrder, signInDemoActor } from "../support/api";
import { createAgent, createOnDutyAgent, openAgentApp, takeProofPhoto } from "../support/delivery";
import { getButton, getTab, getVisibleText, test } from "../support/fixtures";
import { goBack, openDemoDashboard } from "../support/flows";
import { captureScreen } from "../support/screenshots";
import { advanceOrder } from "../support/tracking";

test("delivery tab", async ({ openApp }) => {
  const page = await openDemoDashboard(openApp);
  await getTab(page, "Delivery").click();
  await getVisibleText(page, /active deliveries/).waitFor();
  await captureScreen(page, "delivery-1-map");
  await getButton(page, /^#\d+ · Ravi Nair Heading/).click();
  await getButton(page, "Reassign").waitFor();
  await captureScreen(page, "delivery-2-order");
  await goBack(page);
  await getButton(page, /^Agents/).click();
  await captureScreen(page, "delivery-3-agents");
  await getButton(page, /^Active tasks/)
    .first()
    .click();
  await captureScreen(page, "delivery-4-agent");
});

test("dispatch in a new store", async ({ openApp, admin, customer }) => {
  const page = await openApp(admin);
  await getTab(page, "Delivery").click();
  await getVisibleText(page, "Nothing on the road").waitFor();
  await captureScreen(page, "delivery-5-empty");
  await getButton(page, "Agents").click();
  await captureScreen(page, "delivery-6-no-agents");
  await getButton(page, "Add an agent").click();
  await captureScreen(page, "delivery-7-add-agent");

  await admin.api.patch(`/outlets/${admin.outlet.id}`, { autoDispatch: false });
  await createOnDutyAgent(admin, "Ravi Nair", -0.8);
  await createAgent(admin, "Ada Okafor");
  await advanceOrder(admin, await placeOrder(customer, await createItem(admin)), "ready");
  await goBack(page);
  await getButton(page, "Map").click();
  await getButton(page, "Choose").waitFor();
  await captureScreen(page, "delivery-8-needs-agent");
  await getButton(page, "Choose").click();
  await getButton(page, /^Ada Okafor/).waitFor();
  await captureScreen(page, "delivery-9-choose-agent");
});

test("agent's app", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("ravi.nair@example.com"));
  await getVisibleText(page, "Next stop").waitFor();
  await captureScreen(page, "agent-1-tasks");
  await getButton(page, "Details").click();
  await captureScreen(page, "agent-2-task");
  await goBack(page);
  await getTab(page, "History").click();
  await getVisibleText(page, /^Delivered ·/)
    .first()
    .waitFor();
  await captureScreen(page, "agent-3-history");
});

test("professional's app", async ({ openApp }) => {
  const page = await openApp(await signInDemoActor("zara.malik@example.com"));
  await getVisibleText(page, "Next stop").waitFor();
  await captureScreen(page, "agent-10-visits");
  await getButton(page, "Details").click();
  await captureScreen(page, "agent-11-visit");
});

test("agent without location permission", async ({ openApp, admin }) => {
  // A list of permissions denies those that it leaves out.
  const page = await openApp(await createAgent(admin, "Ravi Nair"), { permissions: [] });
  await getButton(page, "Go on duty").waitFor();
  await captureScreen(page, "agent-4-off-duty");
  await getButton(page, "Go on duty").click();
  await getButton(page, "Open settings").waitFor();
  await captureScreen(page, "agent-5-permission");
});

test("agent completing a task", async ({ openApp, admin, customer }) => {
  const agent = await createOnDutyAgent(admin, "Ravi Nair", -0.8);
  await advanceOrder(admin, await placeOrder(customer, await createItem(admin), { qty: 3 }), "ready");
  const page = await openAgentApp(openApp, agent, -0.8);
  await getButton(page, "Details").click();
  await captureScreen(page, "agent-6-pickup");
  await getButton(page, "Picked up").click();
  await takeProofPhoto(page);
  await captureScreen(page, "agent-7-proof");
  await getButton(page, "Delivered").click();
  await getButton(page, "Back to tasks").waitFor();
  await captureScreen(page, "agent-8-delivered");
  await getButton(page, "Back to tasks").click();
  await captureScreen(page, "agent-9-no-tasks");
});
