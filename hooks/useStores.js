import { keepPreviousData } from "@tanstack/react-query";

import { useApiList, useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { useIdempotencyHeader } from "./useIdempotencyHeader";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";
import { openStaffWorkspace } from "../state/workspace";

export function useStoreSearch(searchText) {
  return useApiPages("searchStores", { q: searchText }, { placeholderData: keepPreviousData });
}

export function useCurrencies() {
  return useApiList("listCurrencies", {}, { staleTime: Infinity });
}

export function useStoreDetail() {
  return useApiQuery("getStore", { storeId: useStore().id }, { persist: true });
}

export function useCreateStore() {
  const idempotencyHeader = useIdempotencyHeader();
  return useApiMutation({
    request: (body) => api.createStore(idempotencyHeader, body),
    onSuccess: async (store) => {
      await invalidateOperations(["getAccount"]);
      openStaffWorkspace(store.id);
    },
  });
}

export function useUpdateStore() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) => api.updateStore({ storeId }, body),
    invalidates: ["getStore", "getAccount", "getStorefront"],
  });
}
