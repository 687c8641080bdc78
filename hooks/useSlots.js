import { useApiList } from "./useApi";
import { useStore } from "../state/store";

// The first slot stops being bookable through time alone.
const SLOT_REFRESH_MS = 60_000;

export function useSlots({ outletId, durationMin, collectionEnd }, options) {
  return useApiList(
    "listSlots",
    { slug: useStore().slug, outletId, durationMin: durationMin ?? undefined, collectionEnd },
    { refetchInterval: SLOT_REFRESH_MS, gcTime: 0, ...options },
  );
}
