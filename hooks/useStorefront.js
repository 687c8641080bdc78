import { keepPreviousData } from "@tanstack/react-query";

import { useDestination } from "./useAddresses";
import { useApiQuery } from "./useApi";
import { useStore } from "../state/store";

const OPENING_STATUS_REFRESH_MS = 60_000;

/**
 * Returns `store`, with its outlets ranked for the customer's destination, and the `query` that first loads it.
 * That query has no position, so the store stays open when the request for a new destination fails.
 */
export function useStorefront(slug) {
  const { place } = useDestination(slug);
  const query = useApiQuery("getStorefront", { slug }, { persist: true });
  const rankedQuery = useApiQuery(
    "getStorefront",
    { slug, lat: place?.lat, lon: place?.lon },
    { persist: true, placeholderData: keepPreviousData, refetchInterval: OPENING_STATUS_REFRESH_MS },
  );
  return { store: rankedQuery.data ?? query.data, query };
}

/** Returns whether no outlet covers `place`. It is false while `place` is null or the answer is unknown. */
export function useIsOutsideDeliveryArea(place) {
  const params = { slug: useStore().slug, lat: place?.lat, lon: place?.lon };
  // A separate key keeps each trial position of the pin out of the offline cache.
  const queryKey = ["getStorefront", params, "coverage"];
  const { data: store } = useApiQuery("getStorefront", params, { queryKey, enabled: Boolean(place) });
  return store?.outlets[0]?.coversAddress === false;
}
