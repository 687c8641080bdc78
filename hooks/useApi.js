import { noop, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { toast } from "sonner-native";

import { useErrorMessage } from "./useErrorMessage";
import { api } from "../api/client";
import { invalidateOperations, queryClient, showTimeoutToast } from "../api/queryClient";

/** @typedef {import("../api/schema").OperationMethods} Operations */

export const CONNECTION_ERROR_CODES = ["offline", "network", "timeout"];
const TRANSIENT_LIFETIME_MS = 10 * 60 * 1000;

function buildCacheOptions(persist) {
  return persist ? { meta: { persist } } : { meta: { persist }, gcTime: TRANSIENT_LIFETIME_MS };
}

function buildQueryOptions(operationId, params, { persist = false, ...options } = {}) {
  return {
    queryKey: [operationId, params],
    queryFn: async () => (await api[operationId](params)).data,
    ...buildCacheOptions(persist),
    ...options,
  };
}

/**
 * Reads one operation. Its query key is `[operationId, params]`. With `persist`, the result stays readable offline.
 *
 * @template {keyof Operations} Id
 * @param {Id} operationId
 * @param {Parameters<Operations[Id]>[0]} [params]
 * @returns {import("@tanstack/react-query").UseQueryResult<Awaited<ReturnType<Operations[Id]>>["data"]>}
 */
export function useApiQuery(operationId, params = {}, options) {
  return useQuery(buildQueryOptions(operationId, params, options));
}

/** Caches the result for a later `useApiQuery`, unless one is cached. After a failure, that query requests it again. */
export function prefetchApiQuery(operationId, params, options) {
  return queryClient.query(buildQueryOptions(operationId, params, { staleTime: "static", ...options })).catch(noop);
}

const selectItems = (page) => page.items;
const selectAllItems = ({ pages }) => pages.flatMap(selectItems);

/** Reads a list operation that is not paged. `data` is the array of items. */
export function useApiList(operationId, params, options) {
  return useApiQuery(operationId, params, { select: selectItems, ...options });
}

/** Reads a paged list operation for `PagedList`. `data` is the array of items of every loaded page. */
export function useApiPages(operationId, params = {}, { persist = false, ...options } = {}) {
  return useInfiniteQuery({
    queryKey: [operationId, params, "pages"],
    queryFn: async ({ pageParam }) => (await api[operationId]({ ...params, cursor: pageParam ?? undefined })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectAllItems,
    ...buildCacheOptions(persist),
    ...options,
  });
}

/**
 * Writes through `request`, a function from the mutation's variables to an `api` call.
 * Success refetches the operations in `invalidates`. Failure shows a toast, unless the screen shows that error code
 * itself and lists it in `inlineErrorCodes`. Other options go to `useMutation`.
 */
export function useApiMutation({ request, invalidates = [], inlineErrorCodes = [], onSuccess, ...options }) {
  const lastArgumentsRef = useRef([]);
  const getErrorMessage = useErrorMessage();

  const mutation = useMutation({
    ...options,
    mutationFn: async (variables) => (await request(variables)).data,
    onSuccess: (data, variables) => {
      invalidateOperations(invalidates);
      return onSuccess?.(data, variables);
    },
    onError: (error, variables) => {
      // A conflict means that the screen shows outdated data.
      if (error.status === 409) invalidateOperations(invalidates);
      if (inlineErrorCodes.includes(error.code)) return;
      if (error.code === "timeout") showTimeoutToast(() => mutation.mutate(variables, lastArgumentsRef.current[1]));
      else toast.error(getErrorMessage(error), { id: error.code });
    },
  });

  return {
    ...mutation,
    mutate: (...mutateArguments) => {
      lastArgumentsRef.current = mutateArguments;
      mutation.mutate(...mutateArguments);
    },
  };
}
