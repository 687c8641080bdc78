import { notifyTaskChanges } from "./taskNotifications";
import { INITIAL_DUTY_STATE, useDutyStore } from "../state/duty";
import { buildTaskState } from "../test/deliveryBuilders";

const notifier = { showNotification: jest.fn() };

function receiveStatus(epochSeconds, taskStates) {
  return notifyTaskChanges(notifier, "store-1", { checkedAt: new Date(epochSeconds * 1000).toISOString(), taskStates });
}

const listBodies = () => notifier.showNotification.mock.calls.map(([{ body }]) => body);

beforeEach(() => useDutyStore.setState(INITIAL_DUTY_STATE));

it.each([
  ["unchanged", [buildTaskState()], []],
  ["delivered", [buildTaskState({ status: "delivered" })], []],
  ["reassigned", [], ["The store took it off your route."]],
  ["cancelled", [buildTaskState({ status: "failed", cancelled: true })], ["It’s been taken off your route."]],
  [
    "cancelled after pickup",
    [buildTaskState({ status: "failed", cancelled: true, returnRequired: true })],
    ["Please bring it back to the store."],
  ],
])("notifies as expected, and once, of a task that is %s", async (_, taskStates, expectedBodies) => {
  await receiveStatus(1, [buildTaskState()]);

  await receiveStatus(2, taskStates);
  await receiveStatus(3, taskStates);

  expect(listBodies()).toEqual(expectedBodies);
});

it("ignores a status that arrives after a newer one", async () => {
  await receiveStatus(2, [buildTaskState()]);

  await receiveStatus(1, []);

  expect(listBodies()).toEqual([]);
});
