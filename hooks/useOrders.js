import { keepPreviousData } from "@tanstack/react-query";

import { prefetchApiQuery, useApiList, useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { invalidateOperations, keepLaterRevision, queryClient } from "../api/queryClient";
import { useSelectedOutletId } from "../state/outlet";
import { useMembership, usePermission, useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";
import { isAwaitingAnswer } from "../utils/orders";

const ORDER_LIST_OPERATION_IDS = ["listOrders", "listScheduleEntries", "getDashboard"];
const TASK_PERMISSIONS = ["manage_orders", "manage_delivery"];
const ACTION_PERMISSIONS = {
  assign: ["manage_delivery"],
  pickup: TASK_PERMISSIONS,
  deliver: TASK_PERMISSIONS,
  fail: TASK_PERMISSIONS,
  retry: TASK_PERMISSIONS,
  refund: ["issue_refunds"],
};
// An order becomes late through time alone, with no event.
const DASHBOARD_REFRESH_MS = 60_000;
// Live events keep a cached order current, so one that was just fetched is not requested again when it opens.
const ORDER_STALE_TIME_MS = 30_000;

export function useDashboard() {
  return useApiQuery(
    "getDashboard",
    { storeId: useStore().id, outletId: useSelectedOutletId() },
    { persist: true, refetchInterval: DASHBOARD_REFRESH_MS },
  );
}

export function useOrders(filters) {
  return useApiPages(
    "listOrders",
    { storeId: useStore().id, outletId: useSelectedOutletId(), ...filters },
    filters.q ? { placeholderData: keepPreviousData } : { persist: true },
  );
}

export function useScheduleEntries(date) {
  return useApiList(
    "listScheduleEntries",
    { storeId: useStore().id, outletId: useSelectedOutletId(), date },
    { persist: true },
  );
}

/** Returns the orders that staff have yet to accept or reject, newest first. */
export function useNewOrders() {
  const params = { storeId: useStore().id, outletId: useSelectedOutletId(), status: ["placed"], limit: 100 };
  const { data: placedOrders = [] } = useApiList("listOrders", params, { enabled: usePermission("manage_orders") });
  return placedOrders.filter(isAwaitingAnswer);
}

/** Reads an order. Its `staffActions` are narrowed to those that the member has a permission for. */
export function useOrder(orderId) {
  const { store, permissions } = useMembership();
  const isPermitted = (action) =>
    (ACTION_PERMISSIONS[action] ?? ["manage_orders"]).some((permission) => permissions.includes(permission));
  const select = (order) => ({ ...order, staffActions: order.staffActions.filter(isPermitted) });
  return useApiQuery(
    "getOrder",
    { storeId: store.id, id: orderId },
    { persist: true, select, staleTime: ORDER_STALE_TIME_MS, structuralSharing: keepLaterRevision },
  );
}

export function usePrefetchOrder() {
  const storeId = useStore().id;
  return ({ id }) => prefetchApiQuery("getOrder", { storeId, id }, { structuralSharing: keepLaterRevision });
}

/** Caches an order from a response or a live event, unless a later revision is cached, and refreshes the lists. */
export function applyOrderUpdate(order) {
  queryClient.setQueryData(["getOrder", { storeId: order.storeId, id: order.id }], (cachedOrder) =>
    keepLaterRevision(cachedOrder, order),
  );
  return invalidateOperations(ORDER_LIST_OPERATION_IDS);
}

/** A mutation for an operation that takes `{orderId, ...body}` and returns the order, such as `acceptOrder`. */
export function useOrderAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ orderId, ...body }) => api[operationId]({ storeId, id: orderId }, body),
    invalidates: ["getOrder", ...ORDER_LIST_OPERATION_IDS],
    onSuccess: (order) => {
      playSuccessHaptic();
      applyOrderUpdate(order);
    },
  });
}

/** A mutation for an operation that takes `{taskId, ...body}`, such as `pickUpTask`. */
export function useTaskAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ taskId, ...body }) => api[operationId]({ storeId, id: taskId }, body),
    invalidates: ORDER_LIST_OPERATION_IDS,
    onSuccess: () => {
      playSuccessHaptic();
      return invalidateOperations(["getOrder"]);
    },
  });
}
