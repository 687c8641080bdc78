import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApiList, useApiMutation } from "./useApi";
import { api } from "../api/client";
import { useStore } from "../state/store";

const BANNER_OPERATION_IDS = ["listBanners", "listStorefrontBanners"];

export function useBanners() {
  return useApiList("listBanners", { storeId: useStore().id }, { persist: true });
}

export function useStorefrontBanners() {
  const { i18n } = useTranslation();
  const params = { slug: useStore().slug, lang: i18n.language };
  return useApiList("listStorefrontBanners", params, { persist: true, placeholderData: keepPreviousData });
}

/** Takes a banner, and creates it unless it has an `id`. */
export function useSaveBanner() {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ id, ...body }) => (id ? api.updateBanner({ storeId, id }, body) : api.createBanner({ storeId }, body)),
    invalidates: BANNER_OPERATION_IDS,
  });
}

export function useDeleteBanner() {
  const storeId = useStore().id;
  return useApiMutation({ request: (id) => api.deleteBanner({ storeId, id }), invalidates: BANNER_OPERATION_IDS });
}
