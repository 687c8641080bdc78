import { useApiPages, useApiQuery } from "./useApi";
import { invalidateOperations, keepLaterRevision, queryClient } from "../api/queryClient";
import { useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";

// An order changes stock as well as the lists that show it.
const DEPENDENT_OPERATION_IDS = ["listCustomerOrders", "listOrderedItems", "listStorefrontItems", "getStorefrontItem"];

// The key has no slug, because a live event does not carry one.
const buildOrderKey = (id) => ["getCustomerOrder", { id }];

export function useCustomerOrders(filters) {
  const params = { slug: useStore().slug, ...filters };
  return useApiPages("listCustomerOrders", params, { enabled: useIsSignedIn(), persist: true });
}

/** Reads one of the customer's orders. The storefront's navigator keeps it live. */
export function useCustomerOrder(orderId) {
  return useApiQuery(
    "getCustomerOrder",
    { slug: useStore().slug, id: orderId },
    { queryKey: buildOrderKey(orderId), enabled: useIsSignedIn(), persist: true, structuralSharing: keepLaterRevision },
  );
}

/** Caches an order from a response or a live event, unless a later revision is cached, and refreshes the lists. */
export function applyCustomerOrderUpdate(order) {
  queryClient.setQueryData(buildOrderKey(order.id), (cachedOrder) => keepLaterRevision(cachedOrder, order));
  invalidateOperations(DEPENDENT_OPERATION_IDS);
}
