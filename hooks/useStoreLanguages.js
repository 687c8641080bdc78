import { useApiList, useApiMutation } from "./useApi";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";

export function useLanguageCoverage() {
  return useApiList("listLanguageCoverage", { storeId: useStore().id }, { persist: true });
}

/** Changes `langs` or `defaultLang`. It is pending until the store is refetched, which the next change builds on. */
export function useUpdateLanguages() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (body) => api.updateStore({ storeId }, body),
    invalidates: ["getStore", "getStorefront", "listItems", "listCategories"],
    onSuccess: () => invalidateOperations(["getAccount", "listLanguageCoverage"]),
  });
}
