import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { refreshAgentOverview, useAgentOverview } from "./useAgentTasks";
import { useApiMutation } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { startLocationTracking, stopLocationTracking, uploadQueuedPoints } from "../api/locationTracking";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { notifyTaskChanges } from "../api/taskNotifications";
import { useAdapters } from "../state/adapters";
import { showAlertSheet } from "../state/alertSheet";
import { useDutyStore } from "../state/duty";
import { useStore } from "../state/store";

const PERMISSION_QUERY_KEY = ["locationPermission"];
const OVERVIEW_REFRESH_MS = 60_000;

/** Reads the location permission each time the app returns to the foreground, and reports it to the server. */
function useLocationPermission() {
  const { locationTracker } = useAdapters();
  const storeId = useStore().id;
  const { data: granted } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: locationTracker.hasPermission,
    networkMode: "always",
  });
  // A query rather than a mutation, so that the report waits for a connection.
  useQuery({
    queryKey: ["reportLocationPermission", { storeId, granted }],
    queryFn: async () => (await api.reportLocationPermission({ storeId }, { granted })).data,
    enabled: granted !== undefined,
    refetchOnWindowFocus: false,
  });
  return granted;
}

/** Keeps the agent's data live, sounds task notifications, and runs location tracking exactly while on duty. */
export function useDutySync() {
  const adapters = useAdapters();
  const store = useStore();
  const { data: overview, isFetching } = useAgentOverview({ refetchInterval: OVERVIEW_REFRESH_MS });
  const isGranted = useLocationPermission();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isTracking = useDutyStore((state) => state.trackedStoreId === store.id);
  const shouldStart = overview?.onDuty && isGranted && isInForeground;
  const shouldStop = isTracking && (isGranted === false || (overview?.onDuty === false && !isFetching));

  useLiveEvent("agent.updated", refreshAgentOverview);
  useLiveEvent("task.updated", (task) => {
    refreshAgentOverview();
    if (task.completedAt) invalidateOperations(["listTasks"]);
  });
  useLiveEvent("agent.location", ({ lat, lon, at }) =>
    queryClient.setQueriesData(
      { queryKey: ["getAgentOverview", { storeId: store.id }] },
      (cachedOverview) => cachedOverview && { ...cachedOverview, position: { lat, lon, at } },
    ),
  );

  useEffect(() => {
    if (overview) notifyTaskChanges(adapters.notifier, store.id, overview).catch(adapters.crashReporter.recordError);
  }, [adapters, store.id, overview]);

  useEffect(() => {
    if (shouldStart) startLocationTracking(adapters, store).catch(adapters.crashReporter.recordError);
  }, [adapters, store, shouldStart]);

  useEffect(() => {
    if (shouldStop) stopLocationTracking(adapters).catch(adapters.crashReporter.recordError);
  }, [adapters, shouldStop]);
}

/** `setDuty(true)` asks for the permissions first. If location is denied, it offers the phone's settings instead. */
export function useDutySwitch() {
  const { t } = useTranslation("staff");
  const adapters = useAdapters();
  const store = useStore();
  const mutation = useApiMutation({
    request: async (onDuty) => {
      // The server discards points that arrive off duty.
      await uploadQueuedPoints(adapters);
      return api.setOwnDuty({ storeId: store.id }, { onDuty });
    },
    onSuccess: refreshAgentOverview,
  });

  async function startDuty() {
    const isGranted = await adapters.locationTracker.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
    if (isGranted) {
      await adapters.notifier.requestPermission(t("agent.tabs.tasks"));
      mutation.mutate(true);
      return;
    }
    const isConfirmed = await showAlertSheet({
      illustration: "map",
      title: t("agent.permission.title"),
      message: t("agent.permission.message"),
      confirmLabel: t("agent.permission.openSettings"),
      cancelLabel: t("agent.permission.notNow"),
    });
    if (isConfirmed) await adapters.locationTracker.openSettings();
  }

  return { setDuty: (onDuty) => (onDuty ? startDuty() : mutation.mutate(false)), isPending: mutation.isPending };
}
