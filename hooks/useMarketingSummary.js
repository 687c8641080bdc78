import { useIsFocused } from "@react-navigation/native";

import { useApiQuery } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";

/** Reads the Marketing tab's figures, again on each return to the tab and on each order change while it shows. */
export function useMarketingSummary() {
  const isFocused = useIsFocused();
  const query = useApiQuery("getMarketingSummary", { storeId: useStore().id }, { persist: true, enabled: isFocused });
  useLiveEvent("order.updated", () => invalidateOperations(["getMarketingSummary"]));
  return query;
}
