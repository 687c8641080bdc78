import { keepPreviousData } from "@tanstack/react-query";

import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

export function useGiftCards(searchText) {
  return useApiPages("listGiftCards", { storeId: useStore().id, q: searchText }, { placeholderData: keepPreviousData });
}

export function useGiftCard(giftCardId) {
  return useApiQuery("getGiftCard", { storeId: useStore().id, id: giftCardId }, { enabled: Boolean(giftCardId) });
}

export function useGiftCardRedemptions(giftCardId) {
  return useApiPages("listGiftCardRedemptions", { storeId: useStore().id, id: giftCardId });
}

/** A mutation for an operation that returns the gift card, such as `createGiftCard` or `endGiftCard`. */
export function useGiftCardAction(operationId, giftCardId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) => api[operationId]({ storeId, id: giftCardId }, body),
    invalidates: ["listGiftCards", "getMarketingSummary"],
    onSuccess: (giftCard) => queryClient.setQueryData(["getGiftCard", { storeId, id: giftCard.id }], giftCard),
  });
}
