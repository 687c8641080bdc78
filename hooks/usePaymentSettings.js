import { useApiMutation, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

export function usePaymentSettings() {
  return useApiQuery("getPaymentSettings", { storeId: useStore().id });
}

/** A mutation for `connectGateway` or `disconnectGateway`. */
export function useGatewayAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) => api[operationId]({ storeId }, body),
    invalidates: ["getDashboard", "getStore", "getStorefront"],
    onSuccess: (settings) => queryClient.setQueryData(["getPaymentSettings", { storeId }], settings),
  });
}
