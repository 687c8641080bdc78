import { keepPreviousData } from "@tanstack/react-query";

import { useApiList, useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { applyCustomerOrderUpdate } from "./useCustomerOrders";
import { useIdempotencyHeader } from "./useIdempotencyHeader";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";

const SUBSCRIPTION_OPERATION_IDS = ["listSubscriptions", "getSubscription"];

/** A renewal reaches the app as a new order or a notice. */
function useRefetchOnRenewal(operationId) {
  useLiveEvent("order.updated", () => invalidateOperations([operationId]));
  useLiveEvent("inbox.message", () => invalidateOperations([operationId]));
}

function cacheSubscription(slug, subscription) {
  queryClient.setQueryData(["getSubscription", { slug, id: subscription.id }], subscription);
}

export function useSubscriptionOffers(itemId) {
  return useApiList("listSubscriptionOffers", { slug: useStore().slug, id: itemId });
}

export function useSubscriptions() {
  useRefetchOnRenewal("listSubscriptions");
  return useApiPages("listSubscriptions", { slug: useStore().slug }, { persist: true });
}

export function useSubscription(subscriptionId) {
  useRefetchOnRenewal("getSubscription");
  return useApiQuery("getSubscription", { slug: useStore().slug, id: subscriptionId }, { persist: true });
}

export function useSubscriptionQuote(body, { enabled }) {
  const { slug } = useStore();
  const queryFn = async () => (await api.quoteSubscription({ slug }, body)).data;
  return useApiQuery(
    "quoteSubscription",
    { slug, body },
    { queryFn, enabled, placeholderData: keepPreviousData, gcTime: 0 },
  );
}

/** A mutation that takes the request body, and the customer's `name` if the profile lacks one. */
export function useCreateSubscription() {
  const { slug } = useStore();
  const idempotencyHeader = useIdempotencyHeader();

  async function submitSubscription({ name, ...body }) {
    if (name) await api.updateProfile({ slug }, { name });
    return api.createSubscription({ slug, ...idempotencyHeader }, body);
  }

  return useApiMutation({
    request: submitSubscription,
    invalidates: [
      "getProfile",
      "getAccount",
      "listSubscriptions",
      "listCustomerOrders",
      "listSlots",
      "quoteSubscription",
    ],
    onSuccess: (subscription) => {
      playSuccessHaptic();
      cacheSubscription(slug, subscription);
    },
  });
}

/** A mutation for an operation that returns the subscription, such as `pauseSubscription`. */
export function useSubscriptionAction(operationId, subscriptionId) {
  const { slug } = useStore();
  return useApiMutation({
    request: (body) => api[operationId]({ slug, id: subscriptionId }, body),
    invalidates: SUBSCRIPTION_OPERATION_IDS,
    onSuccess: (subscription) => cacheSubscription(slug, subscription),
  });
}

/** Places the order of the cycle that awaits payment, and calls `onPlaced` with it. */
export function usePlaceSubscriptionOrder(subscriptionId, onPlaced) {
  const { slug } = useStore();
  return useApiMutation({
    request: () => api.placeSubscriptionOrder({ slug, id: subscriptionId }),
    invalidates: SUBSCRIPTION_OPERATION_IDS,
    onSuccess: (order) => {
      applyCustomerOrderUpdate(order);
      onPlaced(order);
    },
  });
}
