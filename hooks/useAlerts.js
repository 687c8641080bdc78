import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { useMembership, useStore } from "../state/store";

const ALERT_PERMISSIONS = ["manage_orders", "manage_delivery", "issue_refunds"];

export function useReceivesAlerts() {
  return useMembership().permissions.some((permission) => ALERT_PERMISSIONS.includes(permission));
}

export function useAlerts() {
  return useApiPages("listAlerts", { storeId: useStore().id });
}

export function useUnreadAlertCount() {
  const enabled = useReceivesAlerts();
  return useApiQuery("getAlertUnreadCount", { storeId: useStore().id }, { enabled }).data?.unreadCount ?? 0;
}

/** A mutation that takes an alert's id, and marks that alert and every earlier one as read. */
export function useMarkAlertsRead() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (lastReadAlertId) => api.markAlertsRead({ storeId }, { lastReadAlertId }),
    invalidates: ["getAlertUnreadCount"],
    inlineErrorCodes: ["offline", "network"],
  });
}
