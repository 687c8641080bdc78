import { keepPreviousData } from "@tanstack/react-query";

import { prefetchApiQuery, useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { useIdempotencyHeader } from "./useIdempotencyHeader";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

const STOCK_OPERATION_IDS = ["listItems", "getItem", "getCatalogSummary"];
export const CATALOG_OPERATION_IDS = [...STOCK_OPERATION_IDS, "listCategories", "listLanguageCoverage", "getDashboard"];
// The largest page, so that as much as possible of the catalog is readable offline.
const PAGE_SIZE = 100;

export function useItems({ q, ...filters } = {}) {
  return useApiPages(
    "listItems",
    { storeId: useStore().id, limit: PAGE_SIZE, q: q || undefined, ...filters },
    q ? { placeholderData: keepPreviousData } : { persist: true },
  );
}

export function useItem(itemId) {
  return useApiQuery("getItem", { storeId: useStore().id, id: itemId }, { enabled: Boolean(itemId), persist: true });
}

export function usePrefetchItem() {
  const storeId = useStore().id;
  return ({ id }) => prefetchApiQuery("getItem", { storeId, id });
}

export function useCatalogSummary(outletId) {
  return useApiQuery("getCatalogSummary", { storeId: useStore().id, outletId }, { persist: true });
}

/** Refetches stock when an order takes or returns units. */
export function useLiveStock() {
  useLiveEvent("order.updated", ({ status }) => {
    if (status === "accepted" || status === "cancelled") invalidateOperations(STOCK_OPERATION_IDS);
  });
}

/** Creates one item while the component is mounted: a repeated call saves over the first. */
export function useCreateItem() {
  const storeId = useStore().id;
  const idempotencyHeader = useIdempotencyHeader();
  return useApiMutation({
    request: (body) => api.createItem({ storeId, ...idempotencyHeader }, body),
    invalidates: CATALOG_OPERATION_IDS,
  });
}

export function useUpdateItem() {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ itemId, ...body }) => api.updateItem({ storeId, id: itemId }, body),
    invalidates: CATALOG_OPERATION_IDS,
    onSuccess: (item) => queryClient.setQueryData(["getItem", { storeId, id: item.id }], item),
  });
}

export function useDeleteItem() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (itemId) => api.deleteItem({ storeId, id: itemId }),
    invalidates: CATALOG_OPERATION_IDS.filter((operationId) => operationId !== "getItem"),
  });
}

/** Takes an `itemId` and its `changes`, each a `StockChange`. */
export function useUpdateStock() {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ itemId, changes }) =>
      Promise.all(changes.map((change) => api.updateStock({ storeId }, { itemId, ...change }))),
    inlineErrorCodes: ["stock_changed"],
    onSuccess: () => invalidateOperations(STOCK_OPERATION_IDS),
  });
}
