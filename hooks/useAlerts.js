import { useMutation } from "@tanstack/react-query";

import { useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useMembership, useStore } from "../state/store";

const ALERT_PERMISSIONS = ["manage_orders", "manage_delivery", "issue_refunds"];

export function useReceivesAlerts() {
  return useMembership().permissions.some((permission) => ALERT_PERMISSIONS.includes(permission));
}

export function useAlerts() {
  return useApiPages("listAlerts", { storeId: useStore().id });
}

export function useUnreadAlertCount() {
  const options = { enabled: useReceivesAlerts(), refetchOnMount: false };
  return useApiQuery("getAlertUnreadCount", { storeId: useStore().id }, options).data?.unreadCount ?? 0;
}

/** Returns a function that marks alerts read up to an id. A failure shows no toast, since no tap caused the call. */
export function useMarkAlertsRead() {
  const storeId = useStore().id;
  return useMutation({
    mutationFn: (lastReadAlertId) => api.markAlertsRead({ storeId }, { lastReadAlertId }),
    onSuccess: () => invalidateOperations(["getAlertUnreadCount"]),
  }).mutate;
}
