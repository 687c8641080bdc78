import { useApiList, useApiMutation } from "./useApi";
import { CATALOG_OPERATION_IDS } from "./useItems";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useStore } from "../state/store";

// The item editor opens from the catalog, which has just read the same categories.
const CATEGORIES_STALE_TIME_MS = 60_000;

const refetchCategories = () => invalidateOperations(["listCategories"]);

export function useCategories(outletId) {
  return useApiList(
    "listCategories",
    { storeId: useStore().id, outletId },
    { persist: true, staleTime: CATEGORIES_STALE_TIME_MS },
  );
}

/** Reads the categories as customers see them, each with its photo. */
export function usePublishedCategories() {
  return useApiList("listStorefrontCategories", { slug: useStore().slug });
}

/** Renames the category `categoryId`, or creates one if it is undefined. */
export function useSaveCategory() {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ categoryId, names }) =>
      categoryId
        ? api.renameCategory({ storeId, id: categoryId }, { names })
        : api.createCategory({ storeId }, { names }),
    onSuccess: refetchCategories,
  });
}

export function useReorderCategories() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (categories) => api.reorderCategories({ storeId }, { categoryIds: categories.map(({ id }) => id) }),
    // Each request holds the whole order, so the last one must also arrive last.
    scope: { id: "reorderCategories" },
    invalidates: ["listItems"],
    onSuccess: refetchCategories,
  });
}

export function useDeleteCategory() {
  const storeId = useStore().id;
  return useApiMutation({
    request: (categoryId) => api.deleteCategory({ storeId, id: categoryId }),
    invalidates: CATALOG_OPERATION_IDS,
  });
}
