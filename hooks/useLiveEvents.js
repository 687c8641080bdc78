import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { resolveServerUrl } from "../api/client";
import { openEventSocket, subscribeToEvent } from "../api/eventSocket";
import { invalidateOperations, invalidateQueries } from "../api/queryClient";
import { useSessionStore } from "../state/session";

/** Calls `handler` with the data of each live event of `type` while the component is mounted. */
export function useLiveEvent(type, handler) {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToEvent(type, (data) => handleEvent(data)), [type]);
}

/** Keeps the workspace's socket open, and refetches after each connection, since events may have been missed. */
export function useLiveConnection({ storeId, principalType, enabled = true }) {
  const token = useSessionStore((state) => state.token);

  useLiveEvent("ready", () => invalidateQueries());

  useEffect(() => {
    if (!token || !enabled) return;
    const socket = openEventSocket({
      url: resolveServerUrl("/api/v1/events").replace(/^http/, "ws"),
      credentials: { token, storeId, principalType },
      onRefused: () => invalidateOperations(["getAccount"]),
    });
    // A socket can die without a close event when the network changes or the app is suspended.
    const reconnectSocket = (isAvailable) => isAvailable && socket.reconnect();
    const unsubscribeFunctions = [onlineManager.subscribe(reconnectSocket), focusManager.subscribe(reconnectSocket)];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      socket.close();
    };
  }, [token, storeId, principalType, enabled]);
}
