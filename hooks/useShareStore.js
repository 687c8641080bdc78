import { useTranslation } from "react-i18next";

import { useStoreDetail, useUpdateStore } from "./useStores";
import { useAdapters } from "../state/adapters";
import { copyToClipboard } from "../utils/clipboard";

/** Shares or copies the store's link, and records the first time for the getting-started list. */
export function useShareStore() {
  const { t } = useTranslation("staff");
  const { shareLink } = useAdapters();
  const { data: store } = useStoreDetail();
  const updateStore = useUpdateStore();

  function recordShare() {
    if (!store.linkShared) updateStore.mutate({ linkShared: true });
  }

  async function shareStore() {
    if (store && (await shareLink({ url: store.url, message: t("share.message", { storeName: store.name }) })))
      recordShare();
  }

  async function copyStoreLink() {
    if (!store) return;
    await copyToClipboard(store.url, t("share.linkCopied"));
    recordShare();
  }

  return { storeUrl: store?.url, shareStore, copyStoreLink };
}
