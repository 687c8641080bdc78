import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import TasksScreen from "./TasksScreen";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { useDutySync } from "../../hooks/useDuty";
import {
  buildAgent,
  buildAgentAdapters,
  buildAgentMembership,
  buildAgentOverview,
  buildTask,
  buildTaskState,
} from "../../test/deliveryBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const setOwnDuty = jest.fn(() => buildAgent());

function SyncedTasksScreen() {
  useDutySync();
  return <TasksScreen />;
}

function renderTasks(getAgentOverview, permission) {
  const adapters = buildAgentAdapters(permission);
  const responses = { getAgentOverview, setOwnDuty, reportLocationPermission: buildAgent() };
  renderScreen(SyncedTasksScreen, { responses, adapters, membership: buildAgentMembership() });
  return adapters.locationTracker;
}

it.each([
  ["the first stop as the next one", "1 Upper Street"],
  ["a later stop with its ETA", "14 min · 22 Cedar Lane"],
  ["the length of the route", "Shortest route · 3 km"],
])("shows %s", async (description, expectedText) => {
  const stops = [
    { taskId: "task-1", type: "pickup", atCustomer: false, distanceKm: 1, etaMin: 4 },
    { taskId: "task-1", type: "dropoff", atCustomer: true, distanceKm: 2, etaMin: 14 },
  ];

  renderTasks(buildAgentOverview({ tasks: [buildTask()], stops }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("goes on duty when location is granted", async () => {
  renderTasks(buildAgentOverview({ onDuty: false }));

  fireEvent.press(await screen.findByRole("switch"));

  expect(await waitForRequestBody(setOwnDuty)).toEqual({ onDuty: true });
});

it("stays off duty and offers the settings when location is denied", async () => {
  const locationTracker = renderTasks(buildAgentOverview({ onDuty: false }), { granted: false });

  fireEvent.press(await screen.findByRole("switch"));
  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));

  await waitFor(() => expect(locationTracker.openSettings).toHaveBeenCalled());
  expect(setOwnDuty).not.toHaveBeenCalled();
});

it("stops tracking when staff end the duty", async () => {
  const getAgentOverview = jest.fn(() => buildAgentOverview());
  const locationTracker = renderTasks(getAgentOverview);
  await waitFor(() => expect(locationTracker.startTracking).toHaveBeenCalled());

  getAgentOverview.mockReturnValue(buildAgentOverview({ onDuty: false }));
  act(() => dispatchLiveEvent({ type: "agent.updated" }));

  await waitFor(() => expect(locationTracker.stopTracking).toHaveBeenCalled());
});

it("tells the agent to bring back the goods of a cancelled order", async () => {
  const taskState = buildTaskState({ status: "failed", cancelled: true, returnRequired: true });
  renderTasks(buildAgentOverview({ taskStates: [taskState] }));

  expect(await screen.findByText("#1001 was cancelled. Bring it back to the store.")).toBeOnTheScreen();
});

it("asks once to bring back an order that was attempted twice", async () => {
  const taskState = buildTaskState({ status: "failed", cancelled: true, returnRequired: true });
  renderTasks(buildAgentOverview({ taskStates: [taskState, { ...taskState, id: "task-2" }] }));

  expect(await screen.findAllByText(/Bring it back/)).toHaveLength(1);
});
