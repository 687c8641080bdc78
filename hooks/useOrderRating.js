import { useApiMutation, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";

/** Reads the customer's rating of an order. `data` is null until they rate it. */
export function useOrderRating(orderId) {
  return useApiQuery("getOrderRating", { slug: useStore().slug, id: orderId });
}

export function useRateOrder(orderId) {
  const params = { slug: useStore().slug, id: orderId };
  return useApiMutation({
    request: (body) => api.rateOrder(params, body),
    invalidates: ["getOrderRating"],
    inlineErrorCodes: ["order_already_rated"],
    onSuccess: (rating) => {
      playSuccessHaptic();
      queryClient.setQueryData(["getOrderRating", params], rating);
    },
  });
}
