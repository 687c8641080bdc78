import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useApiList, useApiMutation, useApiPages } from "./useApi";
import { applyOrderUpdate } from "./useOrders";
import { api } from "../api/client";
import { useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";

// No event reports an accepted invite, a task at another outlet, or a point that has left a trail.
const REFRESH_MS = 60_000;
const TASK_PAGE_SIZE = 100;

export function useAgents(outletId) {
  return useApiList("listAgents", { storeId: useStore().id, outletId }, { persist: true, refetchInterval: REFRESH_MS });
}

export function useAgentTrails(outletId) {
  return useApiList("listAgentTrails", { storeId: useStore().id, outletId }, { refetchInterval: 5 * REFRESH_MS });
}

/** Reads every page of the unresolved tasks, because the map shows them all. */
export function useUnresolvedTasks(outletId) {
  const params = { storeId: useStore().id, outletId, unresolved: true, limit: TASK_PAGE_SIZE };
  const query = useApiPages("listTasks", params, { persist: true });
  const { fetchNextPage } = query;
  const shouldFetchNextPage = query.hasNextPage && query.fetchStatus === "idle" && !query.isError;

  useEffect(() => {
    if (shouldFetchNextPage) fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage]);

  return query;
}

/** A mutation for an operation that takes `{agentId, ...body}`, such as `setAgentDuty`. */
export function useAgentAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ agentId, ...body }) => api[operationId]({ storeId, id: agentId }, body),
    invalidates: ["listAgents"],
  });
}

/** A mutation that assigns `{orderId, agentId}`, or dispatches the order to the nearest agent without an `agentId`. */
export function useAssignAgent() {
  const { t } = useTranslation("staff");
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ orderId, agentId }) =>
      agentId ? api.assignOrder({ storeId, id: orderId }, { agentId }) : api.dispatchOrder({ storeId, id: orderId }),
    invalidates: ["getOrder", "listTasks", "listAgents"],
    onSuccess: (order) => {
      applyOrderUpdate(order);
      if (order.task.agentId) playSuccessHaptic();
      else toast.error(t("delivery.nobodyQualifies"), { id: "nobodyQualifies" });
    },
  });
}
