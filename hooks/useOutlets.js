import { useApiList } from "./useApi";
import { useStore } from "../state/store";

const OPENING_STATUS_REFRESH_MS = 60_000;

export function useOutlets() {
  const storeId = useStore().id;
  return useApiList("listOutlets", { storeId }, { persist: true, refetchInterval: OPENING_STATUS_REFRESH_MS });
}
