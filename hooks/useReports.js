import { keepPreviousData } from "@tanstack/react-query";

import { useApiQuery } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";

export function useSalesReport(filters) {
  useLiveEvent("order.updated", (order) => order.status !== "placed" && invalidateOperations(["getSalesReport"]));
  return useApiQuery("getSalesReport", { storeId: useStore().id, ...filters }, { placeholderData: keepPreviousData });
}
