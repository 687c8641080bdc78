import * as BackgroundTask from "expo-background-task";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { colors } from "../theme";

export const LOCATION_TASK_NAME = "awning.location-updates";
export const FLUSH_TASK_NAME = "awning.location-flush";
const POINT_INTERVAL_MS = 5000;
// The shortest interval that either platform allows.
const FLUSH_INTERVAL_MINUTES = 15;

/** Returns a filter that keeps one location per interval. iOS ignores `timeInterval` and reports every second. */
function createIntervalFilter() {
  let lastIntervalIndex = null;
  return ({ timestamp }) => {
    const previousIntervalIndex = lastIntervalIndex;
    lastIntervalIndex = Math.floor(timestamp / POINT_INTERVAL_MS);
    return lastIntervalIndex !== previousIntervalIndex;
  };
}

function convertToPoint({ coords, timestamp }) {
  return { lat: coords.latitude, lon: coords.longitude, at: new Date(timestamp).toISOString() };
}

export const locationTracker = {
  /** `handlePoints` gets each batch of `{lat, lon, at}`, and an empty one whenever the system allows a flush. */
  defineTasks(handlePoints) {
    const isFirstInInterval = createIntervalFilter();
    defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
      const points = error ? [] : data.locations.filter(isFirstInInterval).map(convertToPoint);
      if (points.length > 0) await handlePoints(points);
    });
    defineTask(FLUSH_TASK_NAME, async () => {
      await handlePoints([]);
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  async hasPermission() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted && Location.hasServicesEnabledAsync();
  },

  /** Updates that start in the foreground continue in the background, so background permission is optional. */
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return false;
    const { status } = await Location.getBackgroundPermissionsAsync();
    if (status === "undetermined") await Location.requestBackgroundPermissionsAsync();
    return Location.hasServicesEnabledAsync();
  },

  /** Android shows `title` and `body` in a notification for as long as tracking runs. */
  async startTracking({ title, body }) {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: POINT_INTERVAL_MS,
      // With these two, a stationary agent's position stays fresh enough for dispatch.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: colors.primary },
    });
    await BackgroundTask.registerTaskAsync(FLUSH_TASK_NAME, { minimumInterval: FLUSH_INTERVAL_MINUTES });
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
    await BackgroundTask.unregisterTaskAsync(FLUSH_TASK_NAME);
  },

  openSettings,
};
