import { keepPreviousData } from "@tanstack/react-query";

import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { useIdempotencyHeader } from "./useIdempotencyHeader";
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

function useGiftCardMutation(request) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) => request(storeId, body),
    invalidates: ["listGiftCards", "getMarketingSummary"],
    onSuccess: (giftCard) => queryClient.setQueryData(["getGiftCard", { storeId, id: giftCard.id }], giftCard),
  });
}

/** Updates the gift card `giftCardId`, or creates one if it is undefined. */
export function useSaveGiftCard(giftCardId) {
  const idempotencyHeader = useIdempotencyHeader();
  return useGiftCardMutation((storeId, body) =>
    giftCardId
      ? api.updateGiftCard({ storeId, id: giftCardId }, body)
      : api.createGiftCard({ storeId, ...idempotencyHeader }, body),
  );
}

export function useEndGiftCard(giftCardId) {
  return useGiftCardMutation((storeId) => api.endGiftCard({ storeId, id: giftCardId }));
}
