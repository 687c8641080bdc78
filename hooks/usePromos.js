import { keepPreviousData } from "@tanstack/react-query";

import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

export function usePromos(searchText) {
  return useApiPages("listPromos", { storeId: useStore().id, q: searchText }, { placeholderData: keepPreviousData });
}

export function usePromo(promoId) {
  return useApiQuery("getPromo", { storeId: useStore().id, id: promoId }, { enabled: Boolean(promoId) });
}

export function usePromoRedemptions(promoId) {
  return useApiPages("listPromoRedemptions", { storeId: useStore().id, id: promoId });
}

/** A mutation for an operation that returns the promo, such as `createPromo` or `endPromo`. */
export function usePromoAction(operationId, promoId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) => api[operationId]({ storeId, id: promoId }, body),
    invalidates: ["listPromos", "getMarketingSummary"],
    inlineErrorCodes: ["promo_code_taken"],
    onSuccess: (promo) => queryClient.setQueryData(["getPromo", { storeId, id: promo.id }], promo),
  });
}
