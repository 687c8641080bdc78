import { QueryCache, QueryClient, replaceEqualDeep } from "@tanstack/react-query";
import { t } from "i18next";
import { toast } from "sonner-native";

import { CACHE_LIFETIME_MS } from "./offlineCache";

const MAX_RETRY_COUNT = 1;

export function showTimeoutToast(onRetry) {
  toast.error(t("errors.timeout"), {
    id: "timeout",
    duration: 10_000,
    action: {
      label: t("common.retry"),
      onClick: () => {
        toast.dismiss("timeout");
        onRetry();
      },
    },
  });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (error.code !== "timeout" || !query.isActive()) return;
      showTimeoutToast(() => queryClient.refetchQueries({ type: "active" }));
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => error.code === "network" && failureCount < MAX_RETRY_COUNT,
    },
    // The default mode would queue an offline edit and send it later.
    mutations: { networkMode: "always" },
  },
});

/** Marks the queries that match `filters` as stale, and refetches those on screen. */
export async function invalidateQueries(filters) {
  // TanStack Query restarts a refetch but awaits a first fetch, whose response can predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: "fetching" })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

export function invalidateOperations(operationIds) {
  return invalidateQueries({ predicate: ({ queryKey }) => operationIds.includes(queryKey[0]) });
}

/** Returns the later revision of an order, since a fetch, an action's response and a live event can race. */
export function keepLaterRevision(cachedOrder, order) {
  const isOutdated = cachedOrder?.id === order.id && cachedOrder.revision > order.revision;
  return isOutdated ? cachedOrder : replaceEqualDeep(cachedOrder, order);
}
