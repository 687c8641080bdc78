import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { toast } from "sonner-native";

import DeliveryScreen from "./DeliveryScreen";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { buildOutletDetail } from "../../test/accountBuilders";
import { buildMembership, buildOrder, buildPage, buildStore } from "../../test/builders";
import { buildAgent, buildPickedTask, buildPosition, buildTask } from "../../test/deliveryBuilders";
import { freezeClock } from "../../test/freezeClock";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse, waitForRequestBody } from "../../test/stubApi";

const MapView = jest.fn(() => null);
const getMapProps = () => MapView.mock.lastCall[0];
const outlets = [51.53, 51.4].map((lat, index) => buildOutletDetail({ id: `outlet-${index + 1}`, lat }));
const unassignedTask = buildTask({ status: "unassigned", agentId: null, agentName: null });

function renderDelivery({ agents = [buildAgent()], tasks = [], trails = [], store, membership, ...responses }) {
  renderScreen(DeliveryScreen, {
    store,
    membership,
    adapters: { MapView },
    responses: {
      listOutlets: buildPage([]),
      listAgents: buildPage(agents),
      listAgentTrails: buildPage(trails),
      listTasks: buildPage(tasks),
      ...responses,
    },
  });
}

beforeAll(freezeClock);

it("shows the age of a stale position on a grey pin", async () => {
  const position = buildPosition({ at: new Date(Date.now() - 6 * 60_000).toISOString() });

  renderDelivery({ agents: [buildAgent({ position })] });

  await waitFor(() => expect(getMapProps().markers).toMatchObject([{ caption: "6 min", color: "neutral" }]));
});

it("merges late and repeated points into the trail in capture order", async () => {
  const points = [1, 2, 3].map((second) => buildPosition({ lat: second, at: `2027-01-08T10:00:0${second}Z` }));
  renderDelivery({ trails: [{ agentId: "agent-1", points: [points[0], points[2]] }] });
  await waitFor(() => expect(getMapProps().lines).toHaveLength(1));

  const data = { agentId: "agent-1", ...points[2], points: [points[0], points[1]] };
  act(() => dispatchLiveEvent({ type: "agent.location", data }));

  await waitFor(() => expect(getMapProps().lines[0].points).toEqual(points));
});

it("updates an ETA from a live event", async () => {
  renderDelivery({ tasks: [buildPickedTask({ etaMin: 9 })] });
  await screen.findByText("On the way · arrives in 9 min");

  act(() => dispatchLiveEvent({ type: "task.updated", data: buildPickedTask({ etaMin: 6 }) }));

  expect(await screen.findByText("On the way · arrives in 6 min")).toBeOnTheScreen();
});

it("lists a failed task with its reason", async () => {
  renderDelivery({ tasks: [buildTask({ status: "failed", customer: null, failureReason: "Nobody was home" })] });

  expect(await screen.findByText("Nobody was home")).toBeOnTheScreen();
});

it("frames one outlet at first", async () => {
  renderDelivery({ agents: [], listOutlets: buildPage(outlets) });

  await waitFor(() => expect(getMapProps().framedPoints).toEqual([outlets[0]]));
});

it("frames every outlet on request", async () => {
  renderDelivery({ agents: [], listOutlets: buildPage(outlets) });
  await waitFor(() => expect(MapView).toHaveBeenCalled());

  fireEvent.press(screen.getByRole("button", { name: "Show everything on the map" }));

  expect(getMapProps().framedPoints).toEqual(outlets);
});

it("explains a dispatch that finds nobody", async () => {
  renderDelivery({ tasks: [unassignedTask], dispatchOrder: buildOrder({ task: unassignedTask }) });

  fireEvent.press(await screen.findByRole("button", { name: "Auto-dispatch" }));

  await waitFor(() => expect(toast.error.mock.calls[0][0]).toMatch(/^Nobody is on duty and free/));
});

it("assigns the chosen agent", async () => {
  const assignOrder = jest.fn(() => buildOrder({ task: buildTask() }));
  renderDelivery({ tasks: [unassignedTask], assignOrder });

  fireEvent.press(await screen.findByRole("button", { name: "Choose" }));
  fireEvent.press(await screen.findByText("Ravi Nair"));

  expect(await waitForRequestBody(assignOrder)).toEqual({ agentId: "agent-1" });
});

it("confirms a handover of the displayed amount", async () => {
  const confirmCashHandover = jest.fn(() => buildAgent());
  renderDelivery({ agents: [buildAgent({ cashInHandMinor: 5420 })], confirmCashHandover });

  fireEvent.press(screen.getByText("Agents"));
  fireEvent.press(await screen.findByText("£54.20"));
  fireEvent.press(await screen.findByText("Confirm cash handover"));
  fireEvent.press(await screen.findByRole("button", { name: "Confirm handover" }));

  expect(await waitForRequestBody(confirmCashHandover)).toEqual({ amountMinor: 5420 });
});

it("offers a vendor no handover of a store-wide agent's cash", async () => {
  const store = buildStore({ mode: "multi" });
  const membership = buildMembership({ store, role: "manager", outletId: "outlet-1" });
  const agent = buildAgent({ outletId: null, cashInHandMinor: 5420 });
  renderDelivery({ agents: [agent], store, membership });

  fireEvent.press(screen.getByText("Agents"));
  fireEvent.press(await screen.findByText("£54.20"));
  await screen.findByText(agent.email, { exact: false });

  expect(screen.queryByText("Confirm cash handover")).not.toBeOnTheScreen();
});

it("opens an agent's details from their name", async () => {
  const agent = buildAgent();
  renderDelivery({ agents: [agent] });

  fireEvent.press(screen.getByText("Agents"));
  fireEvent.press(await screen.findByText(agent.name));

  expect(await screen.findByText("Remove from the store")).toBeOnTheScreen();
});

it("explains why an agent who carries goods cannot be removed", async () => {
  renderDelivery({ removeMember: buildErrorResponse(409, "agent_carrying_goods", { orderNumber: 1001 }) });

  fireEvent.press(screen.getByText("Agents"));
  fireEvent.press(await screen.findByText("Active tasks"));
  fireEvent.press(await screen.findByText("Remove from the store"));
  fireEvent.press(await screen.findByRole("button", { name: "Remove" }));

  await waitFor(() => expect(toast.error.mock.calls[0][0]).toMatch(/^Order #1001 is still on the way/));
});

it("totals the agents' tasks and cash", async () => {
  const agentFields = { activeTaskCount: 2, cashInHandMinor: 1050 };
  renderDelivery({ agents: [buildAgent(agentFields), buildAgent({ ...agentFields, id: "agent-2" })] });

  fireEvent.press(screen.getByText("Agents"));

  expect(await screen.findByText("4 tasks · £21.00 cash in hand")).toBeOnTheScreen();
});
