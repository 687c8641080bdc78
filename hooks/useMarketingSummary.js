import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useApiQuery } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";

/** Reads the Marketing tab's figures, again on each return to the tab and on each order change while it shows. */
export function useMarketingSummary() {
  // `useIsFocused` would re-render the whole tab on each visit.
  const { isFocused } = useNavigation();
  const query = useApiQuery("getMarketingSummary", { storeId: useStore().id }, { persist: true, enabled: isFocused });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  useLiveEvent("order.updated", () => invalidateOperations(["getMarketingSummary"]));

  return query;
}
