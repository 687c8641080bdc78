import { useApiList, useApiMutation, useApiPages } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";

export function useOrderRefunds(orderId) {
  useLiveEvent("order.updated", (order) => order.id === orderId && invalidateOperations(["listOrderRefunds"]));
  return useApiList("listOrderRefunds", { storeId: useStore().id, id: orderId }, { persist: true });
}

export function useFailedRefunds() {
  useLiveEvent("alert.created", () => invalidateOperations(["listFailedRefunds"]));
  return useApiPages("listFailedRefunds", { storeId: useStore().id });
}

/** A mutation for an operation that takes the id of a failed refund: `retryRefund` or `settleRefundInCash`. */
export function useRefundAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (id) => api[operationId]({ storeId, id }),
    invalidates: ["listOrderRefunds", "listFailedRefunds"],
  });
}
