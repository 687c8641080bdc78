import { useApiList, useApiMutation } from "./useApi";
import { api } from "../api/client";
import { useStore } from "../state/store";

export function useSegments() {
  return useApiList("listSegments", { storeId: useStore().id }, { persist: true });
}

/** Takes a segment, and creates it unless it has an `id`. */
export function useSaveSegment() {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ id, ...body }) =>
      id ? api.updateSegment({ storeId, id }, body) : api.createSegment({ storeId }, body),
    invalidates: ["listSegments"],
  });
}

export function useDeleteSegment() {
  const storeId = useStore().id;
  return useApiMutation({ request: (id) => api.deleteSegment({ storeId, id }), invalidates: ["listSegments"] });
}
