import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { enqueuePoints } from "./locationQueue";
import { registerLocationTask, startLocationTracking, uploadQueuedPoints } from "./locationTracking";
import { useDutyStore } from "../state/duty";
import { setToken, useSessionStore } from "../state/session";
import { buildStore } from "../test/builders";
import { buildAgentAdapters, buildAgentStatus, buildPosition, buildTaskState } from "../test/deliveryBuilders";
import { buildErrorResponse, stubApi } from "../test/stubApi";

const adapters = buildAgentAdapters();
const firstPoint = buildPosition({ at: "2027-01-08T10:00:00.000Z" });
const secondPoint = buildPosition({ at: "2027-01-08T10:00:05.000Z" });
const uploadLocations = jest.fn();

registerLocationTask(adapters);
const [[handlePoints]] = adapters.locationTracker.defineTasks.mock.calls;

const listUploadedPoints = () => uploadLocations.mock.calls.flatMap(([{ body }]) => body.points);

beforeEach(async () => {
  setToken(null);
  await AsyncStorage.clear();
  setToken("token-1");
  uploadLocations.mockReturnValue(buildAgentStatus());
  stubApi({ uploadLocations });
  await startLocationTracking(adapters, buildStore());
  adapters.locationTracker.stopTracking.mockClear();
});

it("uploads the points queued offline after reconnecting", async () => {
  onlineManager.setOnline(false);
  await handlePoints([firstPoint]);
  await handlePoints([secondPoint]);

  onlineManager.setOnline(true);

  await waitFor(() => expect(listUploadedPoints()).toEqual([firstPoint, secondPoint]));
});

it("restores the token, the store and the queue from disk after a restart", async () => {
  const savedState = await AsyncStorage.getItem("awning.duty");
  setToken(null);
  await waitFor(() => expect(adapters.locationTracker.stopTracking).toHaveBeenCalled());
  await AsyncStorage.setItem("awning.duty", savedState);
  await enqueuePoints([firstPoint]);
  jest.spyOn(useDutyStore.persist, "hasHydrated").mockReturnValueOnce(false);

  await handlePoints([secondPoint]);

  expect(useSessionStore.getState().token).toBe("token-1");
  expect(listUploadedPoints()).toEqual([firstPoint, secondPoint]);
});

it.each([
  ["staff have ended the duty", buildAgentStatus({ onDuty: false })],
  ["the agent has been removed", buildErrorResponse(403, "forbidden")],
])("stops tracking when an upload shows that %s", async (_, response) => {
  uploadLocations.mockReturnValue(response);

  await handlePoints([firstPoint]);

  expect(adapters.locationTracker.stopTracking).toHaveBeenCalled();
});

it("stops tracking at sign-out", () => {
  setToken(null);

  expect(adapters.locationTracker.stopTracking).toHaveBeenCalled();
});

it("clears the queue at sign-out", async () => {
  await enqueuePoints([firstPoint]);

  setToken(null);

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(["awning.duty"]));
});

it("discards a point that arrives after sign-out", async () => {
  setToken(null);

  await handlePoints([firstPoint]);
  await uploadQueuedPoints(adapters);

  expect(uploadLocations).not.toHaveBeenCalled();
});

it("sounds a notification when an upload learns of a new task", async () => {
  await handlePoints([firstPoint]);
  uploadLocations.mockReturnValue(buildAgentStatus({ taskStates: [buildTaskState()], checkedAt: secondPoint.at }));

  await handlePoints([secondPoint]);

  expect(adapters.notifier.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: "New task: #1001" }),
  );
});
