import { keepPreviousData } from "@tanstack/react-query";

import { useApiList, useApiPages, useApiQuery } from "./useApi";
import { queryClient } from "../api/queryClient";
import { useCurrentLanguage } from "../state/language";
import { useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";

const ITEM_PAGE_SIZE = 50;

/** Returns the outlet whose catalog is shown: the vendor `vendorId` in a marketplace, else the serving outlet. */
export function useCatalogOutlet(vendorId) {
  const { mode, outlets } = useStore();
  return mode === "multi" ? outlets.find(({ id }) => id === vendorId) : outlets[0];
}

function useCatalogParams(vendorId) {
  return { slug: useStore().slug, outletId: useCatalogOutlet(vendorId)?.id, lang: useCurrentLanguage() };
}

export function useShopCategories(vendorId) {
  const params = useCatalogParams(vendorId);
  return useApiList("listStorefrontCategories", params, { persist: true, placeholderData: keepPreviousData });
}

export function useShopItems({ vendorId, categoryId } = {}, options) {
  const params = { ...useCatalogParams(vendorId), categoryId, limit: ITEM_PAGE_SIZE };
  // Items stay on screen while another outlet's stock or another language loads, but not for another category.
  const placeholderData = (data, previousQuery) =>
    previousQuery?.queryKey[1].categoryId === categoryId ? data : undefined;
  return useApiPages("listStorefrontItems", params, { persist: true, placeholderData, ...options });
}

export function useShopSearch(searchText) {
  const params = { ...useCatalogParams(), q: searchText };
  return useApiPages("listStorefrontItems", params, { placeholderData: keepPreviousData });
}

/** Returns as much of an item's details as a cached list holds. */
function buildItemPlaceholder(itemId, catalogParams) {
  const item = queryClient
    .getQueriesData({ queryKey: ["listStorefrontItems", catalogParams] })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find(({ id }) => id === itemId);
  return item && { ...item, description: "", photos: item.photoUrl ? [item.photoUrl] : [], optionGroups: [] };
}

/** A listed item is the placeholder for its details, so that its screen opens at once and also offline. */
export function useShopItem(itemId, vendorId) {
  const params = useCatalogParams(vendorId);
  const placeholderData = () => buildItemPlaceholder(itemId, params);
  return useApiQuery("getStorefrontItem", { ...params, id: itemId }, { persist: true, placeholderData });
}

export function useOrderedItems() {
  return useApiList("listOrderedItems", useCatalogParams(), { enabled: useIsSignedIn(), persist: true });
}

export function useVendorPreviews() {
  return useApiList("listVendorPreviews", { slug: useStore().slug }, { persist: true });
}
