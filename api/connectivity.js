import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { resolveServerUrl } from "./client";

/** Tells TanStack Query whether the server is reachable and whether the app is in the foreground. */
export function trackConnectivity() {
  configure({
    reachabilityUrl: resolveServerUrl("/health"),
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    addEventListener((state) => setOnline(state.isConnected !== false && state.isInternetReachable !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (status) => {
      // iOS reports `inactive` under every system dialog, while the app is still visible and connected.
      setFocused(status !== "background");
      // NetInfo misses network changes while the app is suspended.
      if (status === "active") refresh();
    });
    return () => subscription.remove();
  });
}
