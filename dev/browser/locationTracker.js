import { toast } from "sonner-native";

import { resolveServerUrl } from "../../api/client";
import { queryClient } from "../../api/queryClient";

const REPEAT_INTERVAL_MS = 15_000;

let handlePoints = null;
let stopWatching = null;

const getPermissionState = async () => (await navigator.permissions.query({ name: "geolocation" })).state;

/** The server's simulator moves the demo agents, so the preview does not prompt them for this computer's position. */
async function isDemoAgent() {
  const response = await fetch(resolveServerUrl("/dev/accounts"));
  const { user } = queryClient.getQueryData(["getAccount", {}]);
  return (await response.json()).some(({ email, role }) => role === "agent" && email === user.email);
}

async function hasPermission() {
  const state = await getPermissionState();
  return state === "granted" || (state === "prompt" && isDemoAgent());
}

/** Reports each new position, and repeats the last one as a stationary phone does. Returns a function that stops. */
function watchPosition() {
  let position = null;
  const reportPosition = () => position && handlePoints([{ ...position, at: new Date().toISOString() }]);
  const timer = setInterval(reportPosition, REPEAT_INTERVAL_MS);
  const watchId = navigator.geolocation.watchPosition(({ coords }) => {
    position = { lat: coords.latitude, lon: coords.longitude };
    reportPosition();
  });
  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(watchId);
  };
}

/** Stands in for `adapters/locationTracker` with the browser's geolocation. */
export const locationTracker = {
  defineTasks(handler) {
    handlePoints = handler;
  },

  hasPermission,

  async requestPermission() {
    if (await hasPermission()) return true;
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve));
    return hasPermission();
  },

  async startTracking() {
    if ((await getPermissionState()) === "granted") stopWatching ??= watchPosition();
  },

  async stopTracking() {
    stopWatching?.();
    stopWatching = null;
  },

  openSettings: async () => toast.info("A phone opens its settings here. Allow location for this site instead."),
};
