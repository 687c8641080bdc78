import { keepPreviousData } from "@tanstack/react-query";

import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

export function useCustomers(searchText) {
  return useApiPages("listCustomers", { storeId: useStore().id, q: searchText }, { placeholderData: keepPreviousData });
}

export function useCustomer(customerId) {
  const query = useApiQuery("getCustomer", { storeId: useStore().id, id: customerId });
  useLiveEvent("order.updated", (order) => order.customerId === customerId && invalidateOperations(["getCustomer"]));
  return query;
}

/** Counts the customers who match a segment's `filters`, and those of them who opted in to email. */
export function useCustomerCounts(filters = {}, options) {
  const givenFilters = Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== null));
  return useApiQuery("getCustomerSummary", { storeId: useStore().id, ...givenFilters }, options);
}

export function useUpdateCustomerNote(customerId) {
  const params = { storeId: useStore().id, id: customerId };
  return useApiMutation({
    request: (body) => api.updateCustomerNote(params, body),
    onSuccess: (customer) => queryClient.setQueryData(["getCustomer", params], customer),
  });
}

/** Reads the ratings by `customerId`, or by every customer if it is omitted. */
export function useCustomerRatings(customerId) {
  return useApiPages("listRatings", { storeId: useStore().id, customerId });
}

export function useRatingSummary(customerId) {
  return useApiQuery("getRatingSummary", { storeId: useStore().id, customerId });
}
