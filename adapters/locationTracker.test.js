import * as BackgroundTask from "expo-background-task";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { FLUSH_TASK_NAME, LOCATION_TASK_NAME, locationTracker } from "./locationTracker";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success" },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { High: "high" },
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const handlePoints = jest.fn();
const buildLocation = (timestamp) => ({ coords: { latitude: 51.5, longitude: -0.1 }, timestamp });

function runTask(taskName, body) {
  locationTracker.defineTasks(handlePoints);
  return Object.fromEntries(defineTask.mock.calls)[taskName](body);
}

function stubPermissions({ granted = true, backgroundStatus = "granted", servicesEnabled = true }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: backgroundStatus });
  Location.hasServicesEnabledAsync.mockResolvedValue(servicesEnabled);
}

it.each([
  [{}, true],
  [{ backgroundStatus: "denied" }, true],
  [{ granted: false }, false],
  [{ servicesEnabled: false }, false],
])("reports the permissions %j as %s", async (permissions, expected) => {
  stubPermissions(permissions);

  expect(await locationTracker.requestPermission()).toBe(expected);
  expect(await locationTracker.hasPermission()).toBe(expected);
});

it.each([
  [{ backgroundStatus: "undetermined" }, 1],
  [{ backgroundStatus: "denied" }, 0],
  [{ backgroundStatus: "undetermined", granted: false }, 0],
])("with the permissions %j asks for background permission %i times", async (permissions, expectedCount) => {
  stubPermissions(permissions);

  await locationTracker.requestPermission();

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

it("starts updates that continue in the background and while stationary", async () => {
  await locationTracker.startTracking({ title: "On duty", body: "Sharing" });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: "On duty", notificationBody: "Sharing" }),
    }),
  );
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(FLUSH_TASK_NAME, { minimumInterval: 15 });
});

it.each([
  [true, 1],
  [false, 0],
])("with started updates %s stops them %i times", async (hasStarted, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await locationTracker.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(FLUSH_TASK_NAME);
});

it("passes on one point for every five seconds, with its capture time", async () => {
  await runTask(LOCATION_TASK_NAME, { data: { locations: [0, 1000, 5000].map(buildLocation) } });

  expect(handlePoints).toHaveBeenCalledWith([
    { lat: 51.5, lon: -0.1, at: "1970-01-01T00:00:00.000Z" },
    { lat: 51.5, lon: -0.1, at: "1970-01-01T00:00:05.000Z" },
  ]);
});

it("passes on nothing when the location task reports an error", async () => {
  await runTask(LOCATION_TASK_NAME, { data: null, error: { message: "location is unknown" } });

  expect(handlePoints).not.toHaveBeenCalled();
});

it("flushes from the background task", async () => {
  expect(await runTask(FLUSH_TASK_NAME)).toBe("success");
  expect(handlePoints).toHaveBeenCalledWith([]);
});
