import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

const PLAN_LIST_OPERATION_IDS = ["listSubscriptionPlans", "getMarketingSummary"];

export function useSubscriptionPlans() {
  return useApiPages("listSubscriptionPlans", { storeId: useStore().id });
}

export function useSubscriptionPlan(planId) {
  return useApiQuery("getSubscriptionPlan", { storeId: useStore().id, id: planId }, { enabled: Boolean(planId) });
}

export function useSubscribers(planId) {
  return useApiPages("listSubscribers", { storeId: useStore().id, id: planId });
}

/** Updates the plan `planId`, or creates one if it is undefined. */
export function useSavePlan(planId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) =>
      planId
        ? api.updateSubscriptionPlan({ storeId, id: planId }, body)
        : api.createSubscriptionPlan({ storeId }, body),
    invalidates: PLAN_LIST_OPERATION_IDS,
    onSuccess: (plan) => queryClient.setQueryData(["getSubscriptionPlan", { storeId, id: plan.id }], plan),
  });
}

export function useEndPlan(planId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: () => api.endSubscriptionPlan({ storeId, id: planId }),
    invalidates: PLAN_LIST_OPERATION_IDS,
  });
}

export function useEndSubscription() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (subscriptionId) => api.endSubscription({ storeId, id: subscriptionId }),
    invalidates: ["listSubscribers", "getSubscriptionPlan", ...PLAN_LIST_OPERATION_IDS],
  });
}
