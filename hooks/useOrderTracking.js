import { useApiMutation, useApiQuery } from "./useApi";
import { applyCustomerOrderUpdate } from "./useCustomerOrders";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

/** Reads the outlet's and the agent's positions, the distance and the ETA of a customer's order, and keeps them live. */
export function useOrderTracking(orderId) {
  const params = { slug: useStore().slug, id: orderId };
  const query = useApiQuery("getOrderTracking", params);

  useLiveEvent("order.updated", (order) => order.id === orderId && invalidateOperations(["getOrderTracking"]));
  useLiveEvent("agent.location", ({ orderId: eventOrderId, lat, lon, at, distanceKm, etaMin }) => {
    if (eventOrderId !== orderId) return;
    queryClient.setQueryData(["getOrderTracking", params], (tracking) => {
      if (!tracking || Date.parse(tracking.agent?.at) > Date.parse(at)) return tracking;
      return { ...tracking, agent: { lat, lon, at }, distanceKm, etaMin };
    });
  });

  return query;
}

/** A mutation that takes the id of one of the customer's orders. */
export function useCancelCustomerOrder() {
  const { slug } = useStore();
  return useApiMutation({
    request: (id) => api.cancelCustomerOrder({ slug, id }),
    invalidates: ["getCustomerOrder"],
    onSuccess: applyCustomerOrderUpdate,
  });
}
