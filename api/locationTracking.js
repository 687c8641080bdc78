// Runs outside React, because the system can start a background task without mounting the app.
import { refresh as refreshConnectivity } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { t } from "i18next";

import { api, ApiError } from "./client";
import { clearQueue, enqueuePoints, flushQueue } from "./locationQueue";
import { notifyTaskChanges } from "./taskNotifications";
import { INITIAL_DUTY_STATE, useDutyStore } from "../state/duty";
import { setToken, subscribeToSignOut, useSessionStore } from "../state/session";

const getTrackedStoreId = () => useDutyStore.getState().trackedStoreId;

export async function startLocationTracking({ locationTracker }, store) {
  if (getTrackedStoreId() !== store.id) {
    useDutyStore.setState({ trackedStoreId: store.id });
    await clearQueue();
  }
  const options = { ns: "staff", storeName: store.name, returnObjects: true };
  await locationTracker.startTracking(t("agent.notifications.tracking", options));
}

export async function stopLocationTracking({ locationTracker }) {
  useDutyStore.setState({ trackedStoreId: null });
  await Promise.all([locationTracker.stopTracking(), clearQueue()]);
}

async function uploadPoints(adapters, points) {
  const storeId = getTrackedStoreId();
  if (!storeId) return;
  const { data: status } = await api.uploadLocations({ storeId }, { points });
  if (getTrackedStoreId() !== storeId) return;
  if (!status.onDuty) await stopLocationTracking(adapters);
  await notifyTaskChanges(adapters.notifier, storeId, status);
}

/** Uploads the queued points. If the server is unreachable they stay queued for the next attempt. */
export async function uploadQueuedPoints(adapters) {
  try {
    await flushQueue((points) => uploadPoints(adapters, points));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.status === 403) await stopLocationTracking(adapters);
    // NetInfo rechecks the server on a timer, and timers pause in the background.
    if (error.code === "offline" || error.code === "network") await refreshConnectivity();
  }
}

async function reportPoints(adapters, points) {
  if (!useDutyStore.persist.hasHydrated()) await useDutyStore.persist.rehydrate();
  if (!getTrackedStoreId()) return stopLocationTracking(adapters);
  if (!useSessionStore.getState().token) setToken(await adapters.tokenStorage.readToken());
  await enqueuePoints(points);
  await uploadQueuedPoints(adapters);
}

/** An entry point calls this at module scope, which is where background tasks must be defined. */
export function registerLocationTask(adapters) {
  const { recordError } = adapters.crashReporter;
  adapters.locationTracker.defineTasks((points) => reportPoints(adapters, points).catch(recordError));
  onlineManager.subscribe((isOnline) => {
    if (isOnline && getTrackedStoreId()) uploadQueuedPoints(adapters).catch(recordError);
  });
  subscribeToSignOut(() => {
    useDutyStore.setState(INITIAL_DUTY_STATE);
    stopLocationTracking(adapters).catch(recordError);
  });
}
